import { RECEIVER_SETTINGS, type SettingId } from '../../domain/receiver-settings';
import { isDiracActive, isDirectMode } from '../../domain/setting-blockers';
import type { SoundFavorite, SoundSnapshot } from '../../domain/sound-favorite';
import {
  captureSoundSnapshot,
  createSettingsSnapshot,
  type SnapshotState,
} from '../../domain/sound-snapshot';
import { listSettingOptions } from '../sound/setting-presentation';

const UNRESTORABLE_REASON =
  'The app couldn’t bring back the current setting afterward. Choose another one first.';

export interface Candidate {
  name: string;
  snapshot: SoundSnapshot;
}

export type CandidatePair = [Candidate, Candidate];

export interface ComparisonKind {
  label: string;
  candidates: Candidate[];
  /** Why the candidates would sound the same or could not be undone, in the user's words. */
  blockReason: string | null;
}

type CurveSettingId = 'diracSlot' | 'multEq';

function getCurveBlockReason(settingId: CurveSettingId, state: SnapshotState): string | null {
  if (isDirectMode(state)) return 'Direct mode bypasses room correction. Leave it to compare.';
  if (settingId === 'multEq' && isDiracActive(state)) {
    return 'Turn off Dirac Live to compare MultEQ curves.';
  }
  return settingId in captureSoundSnapshot(state).settings ? null : UNRESTORABLE_REASON;
}

function createCurveKind(settingId: CurveSettingId, state: SnapshotState): ComparisonKind {
  const setting = RECEIVER_SETTINGS[settingId];
  const candidates = listSettingOptions(setting, state.diracSlots)
    .filter(({ isEmpty }) => !isEmpty)
    .map(({ value, label }) => ({
      name: value === 'OFF' ? `${setting.label} off` : label,
      snapshot: createSettingsSnapshot({ [settingId]: value }),
    }));
  return { label: setting.label, candidates, blockReason: getCurveBlockReason(settingId, state) };
}

function createFavoriteKind(favorites: SoundFavorite[], state: SnapshotState): ComparisonKind {
  const isModeLost =
    captureSoundSnapshot(state).soundMode === null &&
    favorites.some(({ soundMode }) => soundMode !== null);
  return {
    label: 'Favorites',
    candidates: favorites.map(({ name, soundMode, settings, channelTrims }) => ({
      name,
      snapshot: { soundMode, settings, channelTrims },
    })),
    blockReason: isModeLost
      ? 'Choose another sound mode first. The app couldn’t bring this one back.'
      : null,
  };
}

/** The kinds for which the receiver has at least two candidates. */
export function listComparisonKinds(
  settingIds: SettingId[],
  favorites: SoundFavorite[],
  state: SnapshotState,
): ComparisonKind[] {
  const curveKinds = (['multEq', 'diracSlot'] as const)
    .filter((settingId) => settingIds.includes(settingId))
    .map((settingId) => createCurveKind(settingId, state));
  return [...curveKinds, createFavoriteKind(favorites, state)].filter(
    ({ candidates }) => candidates.length >= 2,
  );
}
