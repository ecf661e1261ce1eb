import {
  getNextNightBoundary,
  isNightModeActive,
  type NightSchedule,
} from '../../domain/night-mode';
import type { Preferences } from '../../domain/preferences';

const MINUTES_PER_HOUR = 60;

export function formatMinuteOfDay(minute: number, is24HourClock: boolean): string {
  return new Date(2000, 0, 1, 0, minute).toLocaleTimeString(undefined, {
    hour: is24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: is24HourClock ? 'h23' : 'h12',
  });
}

export function formatNightRange(schedule: NightSchedule, is24HourClock: boolean): string {
  const startText = formatMinuteOfDay(schedule.nightStartMinute, is24HourClock);
  return `${startText} to ${formatMinuteOfDay(schedule.nightEndMinute, is24HourClock)}`;
}

/** The minute of the day at which Night Mode next switches; null without a schedule. */
export function getNextSwitchMinute(preferences: Preferences, nowMs: number): number | null {
  const firstBoundaryAt = getNextNightBoundary(preferences, nowMs);
  if (firstBoundaryAt === null) return null;
  // After a manual switch, the first boundary only returns control to the schedule.
  const isSwitching =
    isNightModeActive(preferences, firstBoundaryAt) !== isNightModeActive(preferences, nowMs);
  const switchAt = isSwitching
    ? firstBoundaryAt
    : getNextNightBoundary(preferences, firstBoundaryAt);
  if (switchAt === null) return null;
  const switchDate = new Date(switchAt);
  return switchDate.getHours() * MINUTES_PER_HOUR + switchDate.getMinutes();
}
