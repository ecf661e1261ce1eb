import {
  hasNightRange,
  isMinuteInNightRange,
  isNightModeActive,
  MINUTES_PER_DAY,
} from '../../domain/night-mode';
import type { Preferences } from '../../domain/preferences';
import { getDefaultCeilings, type VolumeCeilings } from '../../domain/volume';
import { formatVolume, getVolumeUnit, type VolumeUnit } from '../../domain/volume-format';
import { getCeilings } from '../../domain/volume-limits';
import type { ImportPlan, ReceiverPlan } from './plan-import';

const CEILING_LABELS: [keyof VolumeCeilings, string][] = [
  ['ceilingRaw', 'volume limit'],
  ['nightCeilingRaw', 'Night Mode limit'],
];

/** A new receiver is compared with the limits that Setup would have given it. */
function listCeilingWarnings(
  { stored, merged }: ReceiverPlan,
  preferredUnit: VolumeUnit,
): string[] {
  const { hasDbScale } = merged.capabilities;
  const unit = getVolumeUnit(hasDbScale, preferredUnit);
  const oldCeilings = stored ? getCeilings(stored) : getDefaultCeilings(hasDbScale);
  const newCeilings = getCeilings(merged);
  return CEILING_LABELS.filter(([key]) => newCeilings[key] > oldCeilings[key]).map(
    ([key, label]) => {
      const oldText = formatVolume(oldCeilings[key], unit);
      const newText = formatVolume(newCeilings[key], unit);
      return stored
        ? `The ${label} of ${stored.name} goes up from ${oldText} to ${newText}.`
        : `The ${label} of ${merged.name} is ${newText}, above the usual ${oldText}.`;
    },
  );
}

function isNightModeOnAtMinute(preferences: Preferences, minute: number): boolean {
  return hasNightRange(preferences)
    ? isMinuteInNightRange(preferences, minute)
    : preferences.isNightModeOn;
}

function listNightModeWarnings(stored: Preferences, merged: Preferences, nowMs: number): string[] {
  const warnings: string[] = [];
  const isSwitchedOff = isNightModeActive(stored, nowMs) && !isNightModeActive(merged, nowMs);
  if (isSwitchedOff) warnings.push('Night Mode turns off.');

  const minutes = Array.from({ length: MINUTES_PER_DAY }, (_, minute) => minute);
  const hasUncoveredMinute = minutes.some(
    (minute) => isNightModeOnAtMinute(stored, minute) && !isNightModeOnAtMinute(merged, minute),
  );
  if (!hasUncoveredMinute) return warnings;
  if (hasNightRange(stored)) {
    warnings.push(
      hasNightRange(merged)
        ? 'The Night Mode schedule leaves out times that it covers now.'
        : 'The Night Mode schedule turns off.',
    );
  } else if (!isSwitchedOff) {
    warnings.push('Night Mode follows a schedule instead of staying on.');
  }
  return warnings;
}

/** One sentence for the user per way in which the import permits a higher volume. */
export function listLimitWarnings(plan: ImportPlan, nowMs: number): string[] {
  const { storedPreferences: stored, mergedPreferences: merged } = plan;
  const isGuardSwitchedOff = stored.isVolumeGuardOn && !merged.isVolumeGuardOn;
  return [
    ...plan.receivers.flatMap((receiver) => listCeilingWarnings(receiver, stored.volumeUnit)),
    ...listNightModeWarnings(stored, merged, nowMs),
    ...(isGuardSwitchedOff ? ['Volume Guard turns off.'] : []),
  ];
}
