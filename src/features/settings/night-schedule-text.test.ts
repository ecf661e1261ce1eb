import { getNightModeSwitchPatch } from '../../domain/night-mode';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { formatMinuteOfDay, getNextSwitchMinute } from './night-schedule-text';

const SCHEDULED_PREFERENCES = { ...DEFAULT_PREFERENCES, isNightScheduleOn: true };

function getTimeAtHour(hour: number) {
  return new Date(2027, 0, 15, hour).getTime();
}

test.each([
  { minute: 0, is24HourClock: true, expected: /^00.00$/ },
  { minute: 1335, is24HourClock: true, expected: /^22.15$/ },
  { minute: 0, is24HourClock: false, expected: /12.00/ },
  { minute: 1335, is24HourClock: false, expected: /10.15/ },
])('formats minute $minute as $expected', ({ minute, is24HourClock, expected }) => {
  expect(formatMinuteOfDay(minute, is24HourClock)).toMatch(expected);
});

test('has no switch time without a schedule', () => {
  expect(getNextSwitchMinute(DEFAULT_PREFERENCES, getTimeAtHour(12))).toBeNull();
});

test.each([
  { hour: 12, expectedHour: 22 },
  { hour: 23, expectedHour: 7 },
])('at hour $hour the schedule next switches at hour $expectedHour', ({ hour, expectedHour }) => {
  expect(getNextSwitchMinute(SCHEDULED_PREFERENCES, getTimeAtHour(hour))).toBe(expectedHour * 60);
});

test.each([
  { hour: 20, isOn: true, expectedHour: 7 },
  { hour: 23, isOn: false, expectedHour: 22 },
])(
  'a manual $isOn at hour $hour holds until hour $expectedHour',
  ({ hour, isOn, expectedHour }) => {
    const nowMs = getTimeAtHour(hour);
    const patch = getNightModeSwitchPatch(SCHEDULED_PREFERENCES, isOn, nowMs);
    expect(getNextSwitchMinute({ ...SCHEDULED_PREFERENCES, ...patch }, nowMs)).toBe(
      expectedHour * 60,
    );
  },
);
