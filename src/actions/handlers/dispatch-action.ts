import type { Action, ActionResult } from '../../domain/action';
import { listZoneIds, ZONE_LABELS } from '../../domain/zones';
import { getScene } from '../../storage/scenes';
import { type ActionContext, type ActionOf, createFailure } from './action-context';
import { pressMenuKey, sendConsoleCommand } from './line-handlers';
import {
  selectInput,
  selectInputByName,
  setPower,
  togglePower,
  turnAllZonesOff,
} from './power-handlers';
import { runScene, runSceneByName } from './scene-handlers';
import { cancelSleepTimer, startSleepTimer } from './sleep-handlers';
import {
  applySoundFavorite,
  applySoundSnapshot,
  resetChannelTrims,
  selectSoundMode,
  setChannelTrim,
  setSetting,
} from './sound-handlers';
import {
  lowerToLimit,
  setMute,
  setSpokenVolume,
  setVolume,
  stepVolume,
  toggleMute,
} from './volume-handlers';

/** Changes stored data, so it runs whether or not the receiver is reachable. */
export type LimitAction = ActionOf<'setNightMode' | 'toggleNightMode' | 'setCeilings'>;
export type ReceiverAction = Exclude<Action, LimitAction>;

export const DELETED_SCENE_MESSAGE = 'That scene was deleted. Choose another one.';

/** Runs an action on a connected receiver. */
export async function dispatchAction(
  context: ActionContext,
  action: ReceiverAction,
): Promise<ActionResult> {
  const { record, heos } = context.session;
  const { name, capabilities } = record.getReceiver();
  if ('zone' in action && !listZoneIds(capabilities.zoneCount).includes(action.zone)) {
    return createFailure(`${name} has no ${ZONE_LABELS[action.zone]}.`);
  }
  switch (action.type) {
    case 'setPower':
      return setPower(context, action.zone, action.isOn);
    case 'togglePower':
      return togglePower(context, action.zone);
    case 'turnAllZonesOff':
      return turnAllZonesOff(context);
    case 'setVolume':
      return setVolume(context, action.zone, action.volumeRaw);
    case 'stepVolume':
      return stepVolume(context, action.zone, action.deltaRaw);
    case 'setSpokenVolume':
      return setSpokenVolume(context, action.zone, action.volume);
    case 'lowerToLimit':
      return lowerToLimit(context, action.zone);
    case 'setMute':
      return setMute(context, action.zone, action.isMuted);
    case 'toggleMute':
      return toggleMute(context, action.zone);
    case 'selectInput':
      return selectInput(context, action.zone, action.inputCode);
    case 'selectInputByName':
      return selectInputByName(context, action.zone, action.name);
    case 'selectSoundMode':
      return selectSoundMode(context, action);
    case 'runScene': {
      const scene = getScene(record.store, action.sceneId);
      return scene === null ? createFailure(DELETED_SCENE_MESSAGE) : runScene(context, scene);
    }
    case 'runSceneByName':
      return runSceneByName(context, action.name);
    case 'startSleepTimer':
      return startSleepTimer(context, action.minutes);
    case 'cancelSleepTimer':
      return cancelSleepTimer(context);
    case 'setSetting':
      return setSetting(context, action);
    case 'setChannelTrim':
      return setChannelTrim(context, action.channel, action.trimDb);
    case 'resetChannelTrims':
      return resetChannelTrims(context);
    case 'applySoundFavorite':
      return applySoundFavorite(context, action.slot);
    case 'applySoundSnapshot':
      return applySoundSnapshot(context, action.snapshot);
    case 'pressMenuKey':
      return pressMenuKey(context, action.key);
    case 'controlPlayback':
      return heos.sendPlaybackCommand(action.command);
    case 'sendConsoleCommand':
      return sendConsoleCommand(context, action.text);
  }
}
