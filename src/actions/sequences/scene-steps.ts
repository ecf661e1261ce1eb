import type { Scene } from '../../domain/scene';
import { isInputMissing } from '../../domain/scene-warnings';
import { clampVolume } from '../../domain/volume';
import { ZONE_LABELS, type ZoneId } from '../../domain/zones';
import { OPTIONAL_READ_TIMEOUT_MS } from '../../receiver/value-reader';
import { getSoundFavorite } from '../../storage/sound-favorites';
import type { ReceiverSession } from '../session/receiver-session';
import { turnZoneOn } from './apply-power';
import type { Step } from './sequence-runner';
import { createChangeStep, createSoundModeStep, listSoundSteps } from './sound-steps';

export interface ScenePlan {
  steps: Step[];
  /** Sentences for the user about the parts of the scene that cannot run. */
  warnings: string[];
}

interface ZoneTarget {
  zone: ZoneId;
  inputCode: string | null;
  volumeRaw: number | null;
  /** Runs between the input and the volume. */
  soundSteps: Step[];
}

function listZoneSteps(session: ReceiverSession, target: ZoneTarget): Step[] {
  const { client, record } = session;
  const { zone, inputCode, volumeRaw } = target;
  const getLabel = (setting: string): string =>
    zone === 'main' ? `the ${setting}` : `the ${ZONE_LABELS[zone]} ${setting}`;
  const powerStep: Step = {
    label: getLabel('power'),
    changeKey: `${zone}.power`,
    runStep: async ({ signal, ...options }) => {
      // The change that cancels a scene needs the main zone on too.
      const powerOptions = zone === 'main' ? options : { ...options, signal };
      return (await turnZoneOn(session, zone, powerOptions)).status;
    },
  };
  const inputSteps =
    inputCode === null
      ? []
      : [createChangeStep(client, getLabel('input'), { kind: 'input', zone, inputCode })];
  if (volumeRaw === null) return [powerStep, ...inputSteps, ...target.soundSteps];

  const getTargetRaw = (): number => clampVolume(volumeRaw, record.getVolumeLimit(zone));
  const getCurrentRaw = (): number => client.getState().displayed.zones[zone].volumeRaw ?? Infinity;
  const createVolumeStep = (isApplicable: () => boolean): Step =>
    createChangeStep(client, getLabel('volume'), { kind: 'volume', zone, volumeRaw }, isApplicable);
  const targetVolumeStep = createVolumeStep(() => getTargetRaw() !== getCurrentRaw());
  const finalVolumeStep: Step = {
    ...targetVolumeStep,
    runStep: async (options) => {
      // The power-on level can be set late and without a report, so a match is queried first.
      const isMatch = getTargetRaw() === getCurrentRaw();
      if (isMatch) await client.readValue(`${zone}.volume`, OPTIONAL_READ_TIMEOUT_MS);
      return targetVolumeStep.runStep(options);
    },
  };
  const isMuted = (): boolean => client.getState().displayed.zones[zone].mute === true;
  return [
    powerStep,
    // A lower volume also goes before the input, so that the new source never starts loud.
    createVolumeStep(() => getTargetRaw() < getCurrentRaw()),
    ...inputSteps,
    ...target.soundSteps,
    finalVolumeStep,
    // A volume command cancels mute, so a scene whose volume was already set does the same.
    createChangeStep(client, getLabel('mute'), { kind: 'mute', zone, isMuted: false }, isMuted),
  ];
}

function planSoundSteps(session: ReceiverSession, scene: Scene, warnings: string[]): Step[] {
  const { client, record } = session;
  const modeSteps = scene.soundMode === null ? [] : [createSoundModeStep(client, scene.soundMode)];
  if (scene.soundFavoriteSlot === null) return modeSteps;
  const favorite = getSoundFavorite(record.store, record.id, scene.soundFavoriteSlot);
  if (favorite === null) {
    warnings.push('Its sound favorite is empty.');
    return modeSteps;
  }
  const soundMode = scene.soundMode ?? favorite.soundMode;
  if (client.getState().connection.transport === 'http') {
    warnings.push('Only the sound mode of its favorite can be set while another app is connected.');
    return listSoundSteps(client, { soundMode, settings: {}, channelTrims: {} });
  }
  return listSoundSteps(client, { ...favorite, soundMode });
}

/** The order is power, input, sound, volume, Zone 2. */
export function planScene(session: ReceiverSession, scene: Scene): ScenePlan {
  const { hasDbScale, zoneCount } = session.record.getReceiver().capabilities;
  const inputs = session.record.listInputs();
  const warnings: string[] = [];
  const checkInput = (inputCode: string | null, subject: string): string | null => {
    if (inputCode === null || !isInputMissing(inputCode, inputs, hasDbScale)) return inputCode;
    warnings.push(`${subject} is no longer on the receiver, so it was skipped.`);
    return null;
  };
  const steps = listZoneSteps(session, {
    zone: 'main',
    inputCode: checkInput(scene.inputCode, 'Its input'),
    volumeRaw: scene.volumeRaw,
    soundSteps: planSoundSteps(session, scene, warnings),
  });

  const hasZone2 = zoneCount >= 2;
  if (scene.zone2Action === 'on' && hasZone2) {
    const inputCode = checkInput(scene.zone2InputCode, 'Its Zone 2 input');
    const volumeRaw = scene.zone2VolumeRaw;
    steps.push(...listZoneSteps(session, { zone: 'zone2', inputCode, volumeRaw, soundSteps: [] }));
  } else if (scene.zone2Action === 'on') {
    warnings.push('This receiver has no Zone 2.');
  } else if (scene.zone2Action === 'off' && hasZone2) {
    const change = { kind: 'power', zone: 'zone2', isOn: false } as const;
    steps.push(createChangeStep(session.client, 'the Zone 2 power', change));
  }
  return { steps, warnings };
}
