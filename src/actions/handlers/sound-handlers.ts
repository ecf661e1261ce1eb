import type { ActionResult } from '../../domain/action';
import { CHANNEL_LABELS } from '../../domain/channels';
import { isAllowedSettingValue, RECEIVER_SETTINGS } from '../../domain/receiver-settings';
import { getSettingBlockReason, getTrimBlockReason } from '../../domain/setting-blockers';
import type { SoundSnapshot } from '../../domain/sound-favorite';
import { getSoundModeCommandLabel } from '../../domain/sound-modes';
import { getSoundFavorite } from '../../storage/sound-favorites';
import { applyModeSelection } from '../sequences/apply-sound-mode';
import { listSoundSteps } from '../sequences/sound-steps';
import {
  type ActionContext,
  type ActionOf,
  applyUserChange,
  checkControlPort,
  checkMainZoneOn,
  createFailure,
  createSuccess,
  createWarning,
  describeStatus,
} from './action-context';
import { ALL_ZONE_STEREO_NOTE, describeIncompleteSequence } from './scene-handlers';

export async function selectSoundMode(
  context: ActionContext,
  action: ActionOf<'selectSoundMode'>,
): Promise<ActionResult> {
  const { session, expiresAt } = context;
  const standbyFailure = checkMainZoneOn(context);
  if (standbyFailure !== null) return standbyFailure;
  session.yieldToChange({ kind: 'soundModeCommand', command: action.soundMode });

  const { isAllZoneStereo } = session.client.getState().displayed;
  const status = await session.waitingRequests.runRequest('soundMode', (signal) =>
    applyModeSelection(session.client, action, { expiresAt, signal }),
  );
  const message = `Switched to ${getSoundModeCommandLabel(action.soundMode)}.`;
  if (status === 'confirmed' && isAllZoneStereo)
    return createWarning(`${message} ${ALL_ZONE_STEREO_NOTE}`);
  return describeStatus(context, status, 'the sound mode', message);
}

function checkAdjustable(
  context: ActionContext,
  blockReason: string | null = null,
): ActionResult | null {
  const blockFailure = blockReason === null ? null : createFailure(`${blockReason} this.`);
  return checkControlPort(context) ?? checkMainZoneOn(context) ?? blockFailure;
}

export async function setSetting(
  context: ActionContext,
  { settingId, value }: ActionOf<'setSetting'>,
): Promise<ActionResult> {
  const { displayed } = context.session.client.getState();
  const failure = checkAdjustable(context, getSettingBlockReason(settingId, displayed));
  if (failure !== null) return failure;
  const { label } = RECEIVER_SETTINGS[settingId];
  const { name, capabilities } = context.session.record.getReceiver();
  if (!isAllowedSettingValue(settingId, value, capabilities.hasDbScale)) {
    return createFailure(`${name} can’t set ${label} to ${value}.`);
  }
  const { status } = await applyUserChange(context, { kind: 'setting', settingId, value });
  return describeStatus(context, status, label, `${label} is set.`);
}

export async function setChannelTrim(
  context: ActionContext,
  channel: string,
  trimDb: number,
): Promise<ActionResult> {
  const failure = checkAdjustable(
    context,
    getTrimBlockReason(context.session.client.getState().displayed),
  );
  if (failure !== null) return failure;
  const { status } = await applyUserChange(context, { kind: 'channelTrim', channel, trimDb });
  return describeStatus(context, status, 'the channel level', `${CHANNEL_LABELS[channel]} is set.`);
}

export async function resetChannelTrims(context: ActionContext): Promise<ActionResult> {
  const { channelTrims } = context.session.client.getState().displayed;
  const trimmedChannels = Object.keys(channelTrims).filter(
    (channel) => channelTrims[channel] !== 0,
  );
  const results = await Promise.all(
    trimmedChannels.map((channel) => setChannelTrim(context, channel, 0)),
  );
  return results.find((result) => !result.isSuccess) ?? createSuccess('Channel levels are reset.');
}

export async function applySoundSnapshot(
  context: ActionContext,
  snapshot: SoundSnapshot,
  sequenceId = 'soundSnapshot',
): Promise<ActionResult> {
  const { client, sequenceRunner } = context.session;
  const failure = checkAdjustable(context);
  if (failure !== null) return failure;
  const outcome = await sequenceRunner.runSteps(
    sequenceId,
    listSoundSteps(client, snapshot),
    context.expiresAt,
  );
  return (
    describeIncompleteSequence(context, outcome) ?? createSuccess('The sound settings are applied.')
  );
}

/** The `sequenceId` under which `SequenceRunner` reports a favorite's progress. */
export function getFavoriteSequenceId(slot: number): string {
  return `soundFavorite ${slot}`;
}

export async function applySoundFavorite(
  context: ActionContext,
  slot: number,
): Promise<ActionResult> {
  const { store, id } = context.session.record;
  const favorite = getSoundFavorite(store, id, slot);
  if (favorite === null) return createFailure(`Sound favorite ${slot} is empty. Save one first.`);
  return applySoundSnapshot(context, favorite, getFavoriteSequenceId(slot));
}
