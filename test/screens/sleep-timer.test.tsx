import { screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { REPLY_DURATION_MS, adjustControl, pressControl } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const MINUTE_MS = 60_000;

function renderSheet(simulator = {}, faults = {}) {
  return renderConnectedApp({ initialUrl: '/sheets/sleep', simulator, faults });
}

async function pressRemoteCommand(simulator, line) {
  simulator.pressRemoteCommand(line);
  await advanceTime(REPLY_DURATION_MS);
}

test('counts down from a preset', async () => {
  await renderSheet();
  await pressControl('button', '30 minutes');
  await advanceTime(79_000);
  expect(screen.getByText('28:41')).toBeOnTheScreen();
});

test('shows the time at which the receiver turns off', async () => {
  await renderSheet();
  jest.setSystemTime(new Date(2100, 0, 1, 9, 40));
  await pressControl('button', '30 minutes');
  expect(
    screen.getByRole('timer', { name: /^30 minutes left\. Turns off at 10.10/ }),
  ).toBeVisible();
});

test('starts a custom duration', async () => {
  const { listCommands } = await renderSheet();
  adjustControl('Custom time', -1);
  await pressControl('button', 'Start 44 min');
  expect(listCommands()).toEqual(['SLP044']);
});

test('limits the custom duration to the range of the unit', async () => {
  await renderSheet({ model: MODELS.mCr610 });
  adjustControl('Custom time', 50);
  expect(screen.getByRole('button', { name: 'Start 90 min' })).toBeOnTheScreen();
});

test('cancels a running timer', async () => {
  const { simulator } = await renderSheet();
  await pressControl('button', '15 minutes');
  await pressControl('button', 'Cancel timer');
  expect(simulator.getState().sleepEndsAt.main).toBeNull();
  expect(screen.getByRole('timer', { name: /^Off/ })).toBeOnTheScreen();
});

test('follows a timer that the physical remote sets', async () => {
  const { simulator, standIns } = await renderSheet();
  await pressRemoteCommand(simulator, 'SLP060');
  expect(screen.getByRole('timer', { name: /^60 minutes left/ })).toBeOnTheScreen();
  expect(standIns.countdowns.getState()).toHaveLength(1);
});

test('reads back a timer that was set while the app was disconnected', async () => {
  const { simulator } = await renderSheet();
  simulator.closeConnections();
  simulator.pressRemoteCommand('SLP020');
  await advanceTime(5_000);
  expect(screen.getByRole('timer', { name: /^20 minutes left/ })).toBeOnTheScreen();
});

test('clears the timer at power-off', async () => {
  const { simulator, standIns } = await renderSheet();
  await pressControl('button', '15 minutes');
  await pressRemoteCommand(simulator, 'ZMOFF');
  expect(standIns.countdowns.getState()).toEqual([]);
  await pressControl('button', 'Turn on', 5_000);
  expect(screen.getByRole('timer', { name: /^Off/ })).toBeOnTheScreen();
});

test('shows standby when the timer runs out', async () => {
  const { simulator } = await renderSheet();
  await pressRemoteCommand(simulator, 'SLP001');
  await advanceTime(MINUTE_MS);
  expect(screen.getByText('Turn the receiver on to set a timer.')).toBeOnTheScreen();
});

test('shows no timer that the receiver did not accept', async () => {
  const { simulator } = await renderSheet();
  simulator.setFaults({ ignoredCommandPrefixes: ['SLP0'] });
  await pressControl('button', '15 minutes', 4_000);
  expect(screen.getByText(/didn’t change the sleep timer/)).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: /^Off/ })).toBeOnTheScreen();
});

test('says so when the receiver has no sleep timer', async () => {
  const model = { ...MODELS.avrX2000, modelName: 'AVR-9999' };
  await renderSheet(
    { model },
    { shouldDropReply: (line) => line.startsWith('SLP'), isHttpDisabled: true },
  );
  expect(screen.getByText('No sleep timer')).toBeOnTheScreen();
});

test('disables the timer while another app holds port 23', async () => {
  const { simulator } = await renderSheet();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  expect(screen.getByText('Not available right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '15 minutes' })).toBeDisabled();
});

test('does not claim that the timer is off over HTTP, which cannot report it', async () => {
  const { simulator } = await renderSheet();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  expect(screen.getByRole('timer', { name: /^Unknown/ })).toBeOnTheScreen();
});

test('disables the timer while the receiver is unreachable', async () => {
  const { simulator } = await renderSheet();
  simulator.setPluggedIn(false);
  await advanceTime(3_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '15 minutes' })).toBeDisabled();
});
