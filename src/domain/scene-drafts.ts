import { getInputName, type Input } from './inputs';
import { truncateName } from './name-length';
import type { Receiver } from './receiver';
import { MAX_SCENE_NAME_LENGTH, type SceneFields, type SceneIcon } from './scene';
import type { SceneState } from './scene-matching';
import { getActiveSoundModeCommand } from './sound-modes';
import { clampVolume } from './volume';
import { getZoneLimit } from './volume-limits';
import type { ZoneId } from './zones';

const MAX_STARTER_SCENE_COUNT = 4;
/** −35 dB. */
const MODERATE_DB_SCALE_VOLUME_RAW = 45;
const MODERATE_CD_SCALE_VOLUME_RAW = 15;
const FALLBACK_ICON: SceneIcon = 'music';

interface SceneTemplate {
  name: string;
  icon: SceneIcon;
  soundMode: string;
  /** Matches the display name, because owners connect any device to any input and rename it. */
  inputNamePattern: RegExp;
}

/** The first match wins, so product names precede the generic word "TV". */
const SCENE_TEMPLATES: SceneTemplate[] = [
  {
    name: 'Movie night',
    icon: 'popcorn',
    soundMode: 'MOVIE',
    inputNamePattern: /(apple|fire|google) ?tv|roku|shield|chromecast|media ?player|blu.?ray|dvd/i,
  },
  {
    name: 'Gaming',
    icon: 'gamepad',
    soundMode: 'GAME',
    inputNamePattern: /\b(play ?station|ps ?\d|xbox|nintendo|switch|gam(e|ing))/i,
  },
  { name: 'Watch TV', icon: 'tv', soundMode: 'MOVIE', inputNamePattern: /\b(tv|cbl|cable|sat)\b/i },
  {
    name: 'Music',
    icon: 'music',
    soundMode: 'STEREO',
    inputNamePattern: /heos|music|spotify|server/i,
  },
  { name: 'Vinyl', icon: 'disc', soundMode: 'STEREO', inputNamePattern: /turntable|phono|vinyl/i },
  { name: 'Play a CD', icon: 'disc', soundMode: 'STEREO', inputNamePattern: /\bcd\b/i },
  { name: 'Radio', icon: 'radio', soundMode: 'STEREO', inputNamePattern: /tuner|radio/i },
];

function findTemplate(inputName: string): SceneTemplate | undefined {
  return SCENE_TEMPLATES.find(({ inputNamePattern }) => inputNamePattern.test(inputName));
}

/** A whole step on the receiver's own scale, within every limit but Night Mode's. */
export function getModerateVolume(receiver: Receiver, zone: ZoneId): number {
  const volumeRaw = receiver.capabilities.hasDbScale
    ? MODERATE_DB_SCALE_VOLUME_RAW
    : MODERATE_CD_SCALE_VOLUME_RAW;
  return clampVolume(volumeRaw, { ...getZoneLimit(receiver, zone, false), stepRaw: 1 });
}

function createBaseScene(receiver: Receiver, inputCode: string, inputName: string): SceneFields {
  return {
    name: truncateName(inputName, MAX_SCENE_NAME_LENGTH),
    icon: findTemplate(inputName)?.icon ?? FALLBACK_ICON,
    inputCode,
    volumeRaw: getModerateVolume(receiver, 'main'),
    soundMode: null,
    soundFavoriteSlot: null,
    zone2Action: 'none',
    zone2InputCode: null,
    zone2VolumeRaw: null,
  };
}

/** Has no name yet. Its `inputCode` is empty where the receiver lists no input. */
export function createBlankScene(receiver: Receiver, inputs: readonly Input[]): SceneFields {
  const input = inputs.find(({ visible }) => visible);
  return { ...createBaseScene(receiver, input?.code ?? '', input?.displayName ?? ''), name: '' };
}

/** The scene that restores `state`. A Zone 2 that is off is left as it is. */
export function createSceneFromState(
  receiver: Receiver,
  inputs: readonly Input[],
  state: SceneState,
): SceneFields {
  const { main, zone2 } = state.zones;
  const baseScene =
    main.inputCode === null
      ? createBlankScene(receiver, inputs)
      : createBaseScene(receiver, main.inputCode, getInputName(inputs, main.inputCode));
  const volumeRaw = main.volumeRaw ?? baseScene.volumeRaw;
  const scene = { ...baseScene, volumeRaw, soundMode: getActiveSoundModeCommand(state) };
  if (zone2.power !== true) return scene;
  return {
    ...scene,
    zone2Action: 'on',
    zone2InputCode: zone2.inputCode,
    zone2VolumeRaw: zone2.volumeRaw,
  };
}

/** One scene per template that a visible input matches, then one per input that matches none. */
export function createStarterScenes(receiver: Receiver, inputs: readonly Input[]): SceneFields[] {
  const visibleInputs = inputs.filter(({ visible }) => visible);
  const templateScenes = SCENE_TEMPLATES.flatMap((template) => {
    const input = visibleInputs.find(({ displayName }) => findTemplate(displayName) === template);
    if (input === undefined) return [];
    const hasSoundMode = receiver.capabilities.soundModeCommands.includes(template.soundMode);
    return {
      ...createBaseScene(receiver, input.code, input.displayName),
      name: template.name,
      soundMode: hasSoundMode ? template.soundMode : null,
    };
  });
  const otherScenes = visibleInputs
    .filter(({ displayName }) => findTemplate(displayName) === undefined)
    .map(({ code, displayName }) => createBaseScene(receiver, code, displayName));
  return [...templateScenes, ...otherScenes].slice(0, MAX_STARTER_SCENE_COUNT);
}
