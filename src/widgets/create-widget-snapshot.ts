import type { Action } from '../domain/action';
import { getInputName, type Input } from '../domain/inputs';
import type { Receiver } from '../domain/receiver';
import type { SceneIcon } from '../domain/scene';
import { formatSceneSummary } from '../domain/scene-summary';
import { getVolumeStep } from '../domain/volume';
import {
  formatSpokenVolume,
  formatVolume,
  formatVolumeReadout,
  getVolumeUnit,
  type VolumeUnit,
} from '../domain/volume-format';
import { encodeRequestTemplate } from '../domain/widget-request';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetButtons,
  type WidgetResult,
  type WidgetScene,
  type WidgetSnapshot,
  type WidgetState,
} from '../domain/widget-snapshot';
import type { AppStore } from '../storage/app-store';
import { listInputs } from '../storage/inputs';
import { getPreferences } from '../storage/preferences';
import { getDefaultReceiver, listReceivers } from '../storage/receivers';
import { listScenes } from '../storage/scenes';
import { darkColors, lightColors } from '../theme/colors';
import { SCENE_TINTS } from '../theme/scene-tints';

/** Larger than the dial's step, because a widget button cannot be held to repeat. */
const VOLUME_STEP_RAW = 2;
const SEPARATOR = ' · ';

/** Controls and automation choices can display only SF Symbols. */
const SCENE_SYMBOL_NAMES: Record<SceneIcon, string> = {
  popcorn: 'popcorn',
  gamepad: 'gamecontroller',
  disc: 'opticaldisc',
  tv: 'tv',
  music: 'music.note',
  sun: 'sun.max',
  moon: 'moon',
  radio: 'radio',
  party: 'party.popper',
  coffee: 'cup.and.saucer',
  trophy: 'trophy',
  headphones: 'headphones',
  baby: 'teddybear',
  book: 'book',
};

function encodeAction(action: Action): string {
  return encodeRequestTemplate({ action });
}

const BUTTONS: WidgetButtons = {
  togglePower: encodeAction({ type: 'togglePower', zone: 'main' }),
  toggleMute: encodeAction({ type: 'toggleMute', zone: 'main' }),
  increaseVolume: encodeAction({ type: 'stepVolume', zone: 'main', deltaRaw: VOLUME_STEP_RAW }),
  decreaseVolume: encodeAction({ type: 'stepVolume', zone: 'main', deltaRaw: -VOLUME_STEP_RAW }),
  toggleNightMode: encodeAction({ type: 'toggleNightMode' }),
};

function getDisplayUnit(store: AppStore, receiver: Receiver): VolumeUnit {
  return getVolumeUnit(receiver.capabilities.hasDbScale, getPreferences(store).volumeUnit);
}

function createScenes(store: AppStore, receiver: Receiver): WidgetScene[] {
  const inputs = listInputs(store, receiver.id);
  const unit = getDisplayUnit(store, receiver);
  return listScenes(store, receiver.id).map((scene) => ({
    id: scene.id,
    receiverId: receiver.id,
    receiverName: receiver.name,
    name: scene.name,
    icon: scene.icon,
    symbolName: SCENE_SYMBOL_NAMES[scene.icon],
    lightTint: lightColors[SCENE_TINTS[scene.icon]],
    darkTint: darkColors[SCENE_TINTS[scene.icon]],
    summaryText: formatSceneSummary(scene, inputs, unit),
    requestJson: encodeAction({ type: 'runScene', sceneId: scene.id }),
  }));
}

function createState(receiver: Receiver, inputs: Input[], unit: VolumeUnit): WidgetState | null {
  const { lastKnownState, lastSeenAt: updatedAt, capabilities } = receiver;
  if (lastKnownState === null || updatedAt === null) return null;
  const { power, mute, volumeRaw, inputCode } = lastKnownState.zones.main;
  if (power === null && volumeRaw === null && inputCode === null) return null;
  // Some CD receivers report no power state.
  const isOn = power !== false;
  const isMuted = isOn && mute === true;
  const inputName = inputCode === null ? 'On' : getInputName(inputs, inputCode);
  const sourceText = isOn ? inputName : 'Standby';
  const state = { isOn, isMuted, sourceText, unitText: '', updatedAt };

  if (isMuted) {
    const summaryText = `${sourceText}${SEPARATOR}Muted`;
    return { ...state, readoutText: 'Muted', summaryText, spokenText: `${sourceText}, muted` };
  }
  if (!isOn || volumeRaw === null) {
    const readoutText = isOn ? 'On' : 'Off';
    return { ...state, readoutText, summaryText: sourceText, spokenText: sourceText };
  }
  return {
    ...state,
    readoutText: formatVolumeReadout(
      volumeRaw,
      unit,
      getVolumeStep('main', capabilities.hasDbScale),
    ),
    unitText: unit === 'db' ? 'dB' : '',
    summaryText: sourceText + SEPARATOR + formatVolume(volumeRaw, unit),
    spokenText: `${sourceText}, ${formatSpokenVolume(volumeRaw, unit)}`,
  };
}

export function createWidgetSnapshot(
  store: AppStore,
  lastResult: WidgetResult | null = null,
): WidgetSnapshot {
  const snapshot = { version: WIDGET_SNAPSHOT_VERSION, buttons: BUTTONS, lastResult };
  const receiver = getDefaultReceiver(store);
  if (receiver === null) return { ...snapshot, receiver, state: null, scenes: [], inputs: [] };

  const inputs = listInputs(store, receiver.id);
  const otherReceivers = listReceivers(store).filter(({ id }) => id !== receiver.id);
  return {
    ...snapshot,
    receiver: { id: receiver.id, name: receiver.name },
    state: createState(receiver, inputs, getDisplayUnit(store, receiver)),
    scenes: [receiver, ...otherReceivers].flatMap((owner) => createScenes(store, owner)),
    inputs: inputs
      .filter((input) => input.visible)
      .map((input) => ({ code: input.code, name: input.displayName })),
  };
}
