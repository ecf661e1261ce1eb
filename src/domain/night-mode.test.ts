/** @jest-environment <rootDir>/test/support/berlin-time-environment.js */
import {
  getNextNightBoundary,
  getNightModeSwitchPatch,
  getNightSchedulePatch,
  isNightModeActive,
} from './night-mode';
import { DEFAULT_PREFERENCES } from './preferences';

/** 22:00 to 07:00. */
const SCHEDULED = { ...DEFAULT_PREFERENCES, isNightScheduleOn: true };
const SWITCHED_ON = { ...DEFAULT_PREFERENCES, isNightModeOn: true };

const getTime = (dayAndTime) => Date.parse(`2026-01-${dayAndTime}+01:00`);

function switchNightMode(preferences, isOn, dayAndTime) {
  return { ...preferences, ...getNightModeSwitchPatch(preferences, isOn, getTime(dayAndTime)) };
}

function editSchedule(preferences, fields, dayAndTime) {
  return { ...preferences, ...getNightSchedulePatch(preferences, fields, getTime(dayAndTime)) };
}

describe('the schedule', () => {
  test.each([
    { time: '10T21:59:59', expected: false },
    { time: '10T22:00', expected: true },
    { time: '11T00:00', expected: true },
    { time: '11T06:59:59', expected: true },
    { time: '11T07:00', expected: false },
  ])('across midnight is $expected at $time', ({ time, expected }) => {
    expect(isNightModeActive(SCHEDULED, getTime(time))).toBe(expected);
  });

  test.each([
    { time: '10T12:59', expected: false },
    { time: '10T13:00', expected: true },
    { time: '10T15:00', expected: false },
  ])('within one day is $expected at $time', ({ time, expected }) => {
    const preferences = { ...SCHEDULED, nightStartMinute: 13 * 60, nightEndMinute: 15 * 60 };
    expect(isNightModeActive(preferences, getTime(time))).toBe(expected);
  });

  test('has no range when its start equals its end', () => {
    const preferences = { ...SCHEDULED, nightEndMinute: SCHEDULED.nightStartMinute };
    expect(isNightModeActive(preferences, getTime('10T22:00'))).toBe(false);
    expect(getNextNightBoundary(preferences, getTime('10T22:00'))).toBeNull();
  });

  test('has no boundary while it is off', () => {
    expect(getNextNightBoundary(DEFAULT_PREFERENCES, getTime('10T12:00'))).toBeNull();
  });

  test.each([
    { now: '2026-01-10T12:00+01:00', expected: '2026-01-10T22:00+01:00' },
    { now: '2026-01-10T22:00+01:00', expected: '2026-01-11T07:00+01:00' },
    { now: '2026-12-31T23:00+01:00', expected: '2027-01-01T07:00+01:00' },
    { now: '2026-03-28T23:00+01:00', expected: '2026-03-29T07:00+02:00' },
    { now: '2026-10-24T23:00+02:00', expected: '2026-10-25T07:00+01:00' },
  ])('has its first boundary after $now at $expected', ({ now, expected }) => {
    expect(getNextNightBoundary(SCHEDULED, Date.parse(now))).toBe(Date.parse(expected));
  });

  test('ends an hour later by the clock when daylight saving skips its end', () => {
    const preferences = { ...SCHEDULED, nightEndMinute: 150 };
    expect(getNextNightBoundary(preferences, Date.parse('2026-03-29T01:00+01:00'))).toBe(
      Date.parse('2026-03-29T03:30+02:00'),
    );
  });

  test('stays active through the repeated hour in which it started', () => {
    const preferences = { ...SCHEDULED, nightStartMinute: 150 };
    expect(isNightModeActive(preferences, Date.parse('2026-10-25T02:15+01:00'))).toBe(true);
  });
});

describe('the manual switch', () => {
  test('stays on indefinitely without a schedule', () => {
    const preferences = switchNightMode(DEFAULT_PREFERENCES, true, '10T12:00');
    expect(isNightModeActive(preferences, getTime('30T12:00'))).toBe(true);
  });

  test.each([
    { time: '11T06:59', expected: false },
    { time: '11T22:00', expected: true },
  ])('switched off at night gives $expected at $time', ({ time, expected }) => {
    const preferences = switchNightMode(SCHEDULED, false, '10T23:00');
    expect(isNightModeActive(preferences, getTime(time))).toBe(expected);
  });

  test.each([
    { time: '10T12:00', expected: true },
    { time: '11T06:59', expected: true },
    { time: '11T07:00', expected: false },
  ])('switched on by day gives $expected at $time', ({ time, expected }) => {
    const preferences = switchNightMode(SCHEDULED, true, '10T12:00');
    expect(isNightModeActive(preferences, getTime(time))).toBe(expected);
  });
});

describe('changing the schedule', () => {
  test('keeps a manual Night Mode on when the schedule is enabled by day', () => {
    const preferences = editSchedule(SWITCHED_ON, { isNightScheduleOn: true }, '10T12:00');
    expect(isNightModeActive(preferences, getTime('10T12:00'))).toBe(true);
  });

  test('keeps an active Night Mode on when the schedule is disabled', () => {
    const preferences = editSchedule(SCHEDULED, { isNightScheduleOn: false }, '10T23:00');
    expect(isNightModeActive(preferences, getTime('10T23:00'))).toBe(true);
  });

  test('does not revive an expired manual switch when the schedule is disabled', () => {
    const switchedOn = switchNightMode(SCHEDULED, true, '10T12:00');
    const preferences = editSchedule(switchedOn, { isNightScheduleOn: false }, '11T12:00');
    expect(isNightModeActive(preferences, getTime('11T12:00'))).toBe(false);
  });

  test('moves an override to the new boundary', () => {
    const switchedOn = switchNightMode(SCHEDULED, true, '10T23:00');
    const preferences = editSchedule(switchedOn, { nightEndMinute: 5 * 60 }, '10T23:30');
    expect(isNightModeActive(preferences, getTime('11T05:00'))).toBe(false);
  });

  test('drops an override that had switched Night Mode off', () => {
    const switchedOff = switchNightMode(SCHEDULED, false, '10T23:00');
    const preferences = editSchedule(switchedOff, { nightEndMinute: 8 * 60 }, '10T23:30');
    expect(isNightModeActive(preferences, getTime('10T23:30'))).toBe(true);
  });
});
