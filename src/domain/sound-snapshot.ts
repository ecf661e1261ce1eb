import type { Capabilities } from './receiver';
import { isAllowedSettingValue, type SettingId, type SettingValues } from './receiver-settings';
import type { ReceiverState } from './receiver-state';
import {
  AUDYSSEY_SETTING_IDS,
  getSettingBlockReason,
  getTrimBlockReason,
  type SoundState,
  TONE_SETTING_IDS,
} from './setting-blockers';
import type { SoundSnapshot } from './sound-favorite';
import { getActiveSoundModeCommand } from './sound-modes';

export type SnapshotState = SoundState & Pick<ReceiverState, 'soundModeGroup' | 'channelTrims'>;

const SNAPSHOT_SETTING_IDS: SettingId[] = [
  'diracSlot',
  ...AUDYSSEY_SETTING_IDS,
  ...TONE_SETTING_IDS,
];

export function createSettingsSnapshot(settings: SettingValues): SoundSnapshot {
  return { soundMode: null, settings, channelTrims: {} };
}

/** Omits blocked values, which have no effect on the sound, and values that no command sets. */
export function captureSoundSnapshot(state: SnapshotState): SoundSnapshot {
  const settings: SettingValues = {};
  for (const settingId of SNAPSHOT_SETTING_IDS) {
    const value = state.settings[settingId];
    if (value === undefined || !isAllowedSettingValue(settingId, value)) continue;
    if (getSettingBlockReason(settingId, state) === null) settings[settingId] = value;
  }
  return {
    soundMode: getActiveSoundModeCommand(state),
    settings,
    channelTrims: getTrimBlockReason(state) === null ? state.channelTrims : {},
  };
}

/** The trim of a channel that is inactive in `state` does not count. */
export function isSnapshotInEffect(snapshot: SoundSnapshot, state: SnapshotState): boolean {
  const isModeInEffect =
    snapshot.soundMode === null || snapshot.soundMode === getActiveSoundModeCommand(state);
  const areSettingsInEffect = Object.entries(snapshot.settings).every(
    ([settingId, value]) => state.settings[settingId as SettingId] === value,
  );
  const areTrimsInEffect = Object.entries(snapshot.channelTrims).every(
    ([channel, trimDb]) => (state.channelTrims[channel] ?? trimDb) === trimDb,
  );
  return isModeInEffect && areSettingsInEffect && areTrimsInEffect;
}

export function canCaptureSoundSnapshot({ settingIds, hasChannelTrims }: Capabilities): boolean {
  return hasChannelTrims || settingIds.some((id) => SNAPSHOT_SETTING_IDS.includes(id));
}
