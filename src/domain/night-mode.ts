import type { Preferences } from './preferences';

export const MINUTES_PER_DAY = 24 * 60;

export type NightSchedule = Pick<
  Preferences,
  'isNightScheduleOn' | 'nightStartMinute' | 'nightEndMinute'
>;

interface NightRange {
  startsAt: number;
  endsAt: number;
}

/** Yesterday's range can still be open, and a daylight-saving gap can remove tomorrow's. */
const RANGE_DAY_OFFSETS = [-1, 0, 1, 2];

/** A schedule whose start equals its end has no range. */
export function hasNightRange(schedule: NightSchedule): boolean {
  return schedule.isNightScheduleOn && schedule.nightStartMinute !== schedule.nightEndMinute;
}

/** `minute` counts from local midnight on a day without a daylight-saving change. */
export function isMinuteInNightRange(schedule: NightSchedule, minute: number): boolean {
  const getMinutesSinceStart = (laterMinute: number): number =>
    (laterMinute - schedule.nightStartMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return getMinutesSinceStart(minute) < getMinutesSinceStart(schedule.nightEndMinute);
}

/**
 * The ranges around `nowMs`, in order. `Date` resolves a repeated local time to its first
 * occurrence, and moves a skipped one forward by the length of the gap.
 */
function listNightRanges(schedule: NightSchedule, nowMs: number): NightRange[] {
  if (!hasNightRange(schedule)) return [];
  const now = new Date(nowMs);
  const getLocalTime = (dayOffset: number, minute: number): number =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, 0, minute).getTime();
  const endDayOffset = schedule.nightEndMinute < schedule.nightStartMinute ? 1 : 0;
  return RANGE_DAY_OFFSETS.map((dayOffset) => ({
    startsAt: getLocalTime(dayOffset, schedule.nightStartMinute),
    endsAt: getLocalTime(dayOffset + endDayOffset, schedule.nightEndMinute),
  })).filter(({ startsAt, endsAt }) => startsAt < endsAt);
}

export function isNightModeActive(preferences: Preferences, nowMs: number): boolean {
  const { isNightModeOn, nightOverrideEndsAt } = preferences;
  const isOverridden = nightOverrideEndsAt !== null && nowMs < nightOverrideEndsAt;
  if (isOverridden || !hasNightRange(preferences)) return isNightModeOn;
  return listNightRanges(preferences, nowMs).some(
    ({ startsAt, endsAt }) => startsAt <= nowMs && nowMs < endsAt,
  );
}

/** The first start or end after `nowMs`, in epoch milliseconds; null without a range. */
export function getNextNightBoundary(schedule: NightSchedule, nowMs: number): number | null {
  const boundaries = listNightRanges(schedule, nowMs).flatMap((range) => [
    range.startsAt,
    range.endsAt,
  ]);
  return boundaries.find((boundaryMs) => boundaryMs > nowMs) ?? null;
}

/** The manual switch overrides the schedule until the next boundary. */
export function getNightModeSwitchPatch(
  preferences: Preferences,
  isOn: boolean,
  nowMs: number,
): Partial<Preferences> {
  return { isNightModeOn: isOn, nightOverrideEndsAt: getNextNightBoundary(preferences, nowMs) };
}

/**
 * An active Night Mode stays on until the first boundary of the new schedule. Otherwise the new
 * schedule applies at once.
 */
export function getNightSchedulePatch(
  preferences: Preferences,
  scheduleFields: Partial<NightSchedule>,
  nowMs: number,
): Partial<Preferences> {
  const switchPatch = isNightModeActive(preferences, nowMs)
    ? getNightModeSwitchPatch({ ...preferences, ...scheduleFields }, true, nowMs)
    : { isNightModeOn: false, nightOverrideEndsAt: null };
  return { ...scheduleFields, ...switchPatch };
}
