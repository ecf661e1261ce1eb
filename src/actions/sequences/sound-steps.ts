import { CHANNEL_LABELS } from '../../domain/channels';
import { RECEIVER_SETTINGS, SETTING_IDS } from '../../domain/receiver-settings';
import { getSettingBlockReason, getTrimBlockReason } from '../../domain/setting-blockers';
import type { SoundSnapshot } from '../../domain/sound-favorite';
import type { Change } from '../../protocol/control/control-message';
import { getChangeKey, getStateKey } from '../../protocol/control/queries';
import type { ReceiverClient } from '../../receiver/receiver-client';
import { OPTIONAL_READ_TIMEOUT_MS } from '../../receiver/value-reader';
import { applySoundMode } from './apply-sound-mode';
import type { Step } from './sequence-runner';

/** A step that is skipped when it is already in effect, or when `isApplicable` returns false. */
export function createChangeStep(
  client: ReceiverClient,
  label: string,
  change: Change,
  isApplicable: () => boolean = () => true,
): Step {
  const stateKey = getStateKey(change);
  return {
    label,
    changeKey: getChangeKey(change),
    runStep: async (options) => {
      // A cold request starts before the probe has reported this value.
      if (!client.isReported(stateKey)) await client.readValue(stateKey, OPTIONAL_READ_TIMEOUT_MS);
      if (options.signal?.aborted) return 'superseded';
      if (!client.isConnected()) return 'disconnected';
      if (client.isInEffect(change) || !isApplicable()) return 'confirmed';
      return (await client.applyChange(change, options)).status;
    },
  };
}

export function createSoundModeStep(client: ReceiverClient, command: string): Step {
  return {
    label: 'the sound mode',
    changeKey: 'soundMode',
    runStep: (options) => applySoundMode(client, command, options),
  };
}

/** A setting that an earlier step has blocked has no effect on the sound, so it is skipped. */
export function listSoundSteps(client: ReceiverClient, snapshot: SoundSnapshot): Step[] {
  const modeSteps =
    snapshot.soundMode === null ? [] : [createSoundModeStep(client, snapshot.soundMode)];
  const settingSteps = SETTING_IDS.flatMap((settingId) => {
    const value = snapshot.settings[settingId];
    if (value === undefined) return [];
    const isApplicable = (): boolean =>
      getSettingBlockReason(settingId, client.getState().displayed) === null;
    const { label } = RECEIVER_SETTINGS[settingId];
    return createChangeStep(client, label, { kind: 'setting', settingId, value }, isApplicable);
  });
  const trimSteps = Object.entries(snapshot.channelTrims).map(([channel, trimDb]) => {
    const isApplicable = (): boolean => {
      const { displayed } = client.getState();
      return channel in displayed.channelTrims && getTrimBlockReason(displayed) === null;
    };
    const label = `the ${CHANNEL_LABELS[channel]?.toLowerCase()} level`;
    return createChangeStep(client, label, { kind: 'channelTrim', channel, trimDb }, isApplicable);
  });
  const readSteps = trimSteps.length === 0 ? [] : [createTrimReadStep(client)];
  return [...modeSteps, ...settingSteps, ...readSteps, ...trimSteps];
}

/** The mode decides which channels are active, so they are read after it has changed. */
function createTrimReadStep(client: ReceiverClient): Step {
  return {
    label: 'the channel levels',
    changeKey: 'channelTrims',
    runStep: async () => {
      if (await client.readValue('channelTrims')) return 'confirmed';
      return client.isConnected() ? 'unconfirmed' : 'disconnected';
    },
  };
}
