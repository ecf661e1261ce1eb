import { act, screen } from 'expo-router/testing-library';

import { adjustControl, pressButton, setSwitch } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { changeLimit, restartApp } from '../support/settings-actions';

/** The clock is checked once a minute. */
async function setClock(day: number, hour: number) {
  jest.setSystemTime(new Date(2027, 0, day, hour));
  await advanceTime(61_000);
}

async function openScheduleEditor(hour: number) {
  const app = await renderConnectedApp({ initialUrl: '/settings' });
  await setClock(15, hour);
  await pressButton(/^Night limit/);
  await setSwitch('Turn on every night', true);
  return app;
}

/** The default schedule runs from 22:00 to 07:00. */
async function saveDefaultSchedule(hour: number) {
  const app = await openScheduleEditor(hour);
  await pressButton('Save');
  return app;
}

function getNightModeSwitch() {
  return screen.getByRole('switch', { name: 'Night Mode' });
}

test('the switch lowers a playing zone to the night limit', async () => {
  const { listCommands } = await renderConnectedApp({ initialUrl: '/settings' });
  await setSwitch('Night Mode', true);
  expect(listCommands()).toEqual(['MV45']);
});

test('a lower night limit leaves the volume alone while Night Mode is off', async () => {
  const { listCommands } = await renderConnectedApp({ initialUrl: '/settings' });
  await changeLimit('Night limit', -2);
  expect(listCommands()).toEqual([]);
});

test('says when the limit of the receiver is below the night limit', async () => {
  const simulator = { volumeLimitsRaw: { main: 60 } };
  await renderConnectedApp({ initialUrl: '/night-mode', simulator });
  adjustControl('Night limit', 31);
  expect(screen.getByText(/^The receiver’s own limit of −20 dB is lower/)).toBeOnTheScreen();
});

test.each([
  { day: 15, hour: 21, expected: 'Off until 22:00' },
  { day: 15, hour: 22, expected: 'On until 07:00' },
  { day: 16, hour: 1, expected: 'On until 07:00' },
  { day: 16, hour: 7, expected: 'Off until 22:00' },
])('a schedule across midnight is "$expected" at hour $hour', async ({ day, hour, expected }) => {
  await saveDefaultSchedule(12);
  await setClock(day, hour);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the start of the schedule lowers the volume while the app is open', async () => {
  const { listCommands } = await saveDefaultSchedule(12);
  await setClock(15, 22);
  expect(listCommands()).toEqual(['MV45']);
});

test('a limit that is saved with the schedule applies instead of the old one', async () => {
  const { listCommands } = await openScheduleEditor(23);
  adjustControl('Night limit', 4);
  await pressButton('Save');
  expect(listCommands()).toEqual(['MV47']);
});

test('a manual switch overrides the schedule past midnight', async () => {
  await saveDefaultSchedule(23);
  await setSwitch('Night Mode', false);
  await setClock(16, 1);
  expect(getNightModeSwitch()).not.toBeChecked();
});

test('the schedule resumes on the night after a manual switch', async () => {
  await saveDefaultSchedule(23);
  await setSwitch('Night Mode', false);
  await setClock(16, 22);
  expect(getNightModeSwitch()).toBeChecked();
});

test('a time wraps at midnight', async () => {
  await openScheduleEditor(12);
  adjustControl('Start time', 9);
  expect(screen.getByRole('adjustable', { name: 'Start time' })).toHaveAccessibilityValue({
    text: '00:15',
  });
});

test('refuses a schedule that ends when it starts', async () => {
  await openScheduleEditor(12);
  adjustControl('End time', -36);
  expect(screen.getByText(/^Choose an end time that differs/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the schedule after a restart', async () => {
  const app = await openScheduleEditor(12);
  adjustControl('Start time', 2);
  adjustControl('End time', -1);
  await pressButton('Save');
  await restartApp(app, '/settings');
  expect(screen.getByText('22:30 to 06:45')).toBeOnTheScreen();
});

test('follows the 24-hour switch of the phone after a return to the foreground', async () => {
  const { standIns } = await saveDefaultSchedule(12);
  act(() => standIns.isForeground.setState(false));
  standIns.is24HourClock = false;
  act(() => standIns.isForeground.setState(true));
  expect(screen.getByText(/^10:00\sPM to 7:00\sAM$/)).toBeOnTheScreen();
});
