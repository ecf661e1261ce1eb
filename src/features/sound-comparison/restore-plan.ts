import { isAllowedSettingValue, SETTING_IDS, type SettingId } from '../../domain/receiver-settings';
import type { SoundSnapshot } from '../../domain/sound-favorite';
import {
  captureSoundSnapshot,
  createSettingsSnapshot,
  type SnapshotState,
} from '../../domain/sound-snapshot';

export interface StartingSound {
  state: SnapshotState;
  /** Also the channels that a candidate's mode activated, as each was first reported. */
  channelTrims: Record<string, number>;
}

function listChangedSettingIds({ state }: StartingSound, candidate: SoundSnapshot): SettingId[] {
  return SETTING_IDS.filter((settingId) => {
    const startingValue = state.settings[settingId];
    if (startingValue === undefined || !isAllowedSettingValue(settingId, startingValue))
      return false;
    return (candidate.settings[settingId] ?? startingValue) !== startingValue;
  });
}

/**
 * Empty unless `candidate` changed a value that the starting settings block, such as the bass
 * under Dynamic EQ. Such a value can only be set back from the candidate's state, before the
 * settings that block it, which is the reverse of the table's order.
 */
function listUndoSnapshots(start: StartingSound, candidate: SoundSnapshot): SoundSnapshot[] {
  const unblocked = captureSoundSnapshot(start.state);
  const settingIds = listChangedSettingIds(start, candidate);
  const changedTrims = Object.entries(start.channelTrims).filter(
    ([channel, trimDb]) => (candidate.channelTrims[channel] ?? trimDb) !== trimDb,
  );
  const hasBlockedChange =
    settingIds.some((settingId) => !(settingId in unblocked.settings)) ||
    changedTrims.some(([channel]) => !(channel in unblocked.channelTrims));
  if (!hasBlockedChange) return [];
  return [
    { ...candidate, channelTrims: Object.fromEntries(changedTrims) },
    ...settingIds
      .reverse()
      .map((settingId) => createSettingsSnapshot({ [settingId]: start.state.settings[settingId] })),
  ];
}

/** The snapshots that, applied in order, undo every one of `appliedCandidates`. */
export function listRestoreSnapshots(
  start: StartingSound,
  appliedCandidates: SoundSnapshot[],
): SoundSnapshot[] {
  const { soundMode, settings, channelTrims } = captureSoundSnapshot(start.state);
  const hasChangedMode = appliedCandidates.some((candidate) => candidate.soundMode !== null);
  const hasChangedTrims = appliedCandidates.some(
    (candidate) => Object.keys(candidate.channelTrims).length > 0,
  );
  return [
    ...appliedCandidates.flatMap((candidate) => listUndoSnapshots(start, candidate)),
    {
      soundMode: hasChangedMode ? soundMode : null,
      settings,
      channelTrims: hasChangedTrims ? channelTrims : {},
    },
  ];
}
