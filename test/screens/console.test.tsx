import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { updatePreferences } from '../../src/storage/preferences';
import { pressButton } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

async function openEmptyConsole() {
  const app = await renderConnectedApp({ initialUrl: '/console' });
  await pressButton('Clear');
  return app;
}

function typeCommand(text: string) {
  fireEvent.changeText(screen.getByLabelText('Command'), text);
}

async function sendCommand(text: string) {
  typeCommand(text);
  await pressButton('Send');
}

function scrollLog(y: number) {
  const size = { width: 390, height: 600 };
  fireEvent.scroll(screen.getByLabelText('Log'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

test('sends a command typed in lower case between spaces', async () => {
  const { listCommands } = await openEmptyConsole();
  typeCommand(' muon ');
  fireEvent(screen.getByLabelText('Command'), 'submitEditing');
  await advanceTime(500);
  expect(listCommands()).toEqual(['MUON']);
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('');
});

test('keeps a refused command in the field and says why', async () => {
  const { listCommands } = await openEmptyConsole();
  await sendCommand('MUON\rMV98');
  expect(screen.getByText(/A command is one line/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('MUON\rMV98');
  expect(listCommands()).toEqual([]);
});

test('fills the field from a suggestion that follows the typed text', async () => {
  await openEmptyConsole();
  typeCommand('psdyne');
  await pressButton('PSDYNEQ OFF');
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('PSDYNEQ OFF');
});

test('offers a sent command again', async () => {
  await openEmptyConsole();
  await sendCommand('mv40');
  await pressButton('MV40, sent earlier');
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('MV40');
});

test('discards the typed command when another receiver is selected', async () => {
  const { runtime, store, standIns } = await openEmptyConsole();
  typeCommand('MV85');
  act(() => runtime.selectReceiver(addSimulatedReceiver(store, standIns.study)));
  await advanceTime(3_000);
  expect(screen.getByLabelText('Command')).toHaveDisplayValue('');
});

test('keeps heartbeats out of the log', async () => {
  const { writes } = await openEmptyConsole();
  await advanceTime(10_000);
  expect(writes.map(({ line }) => line)).toContain('PW?');
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('sends a volume above the limit, as it warns', async () => {
  const { listCommands } = await openEmptyConsole();
  await sendCommand('MV85');
  expect(screen.getByText('Your volume limit doesn’t apply here.')).toBeOnTheScreen();
  expect(listCommands()).toEqual(['MV85']);
});

test('pauses the volume guard while it is open', async () => {
  const { store, simulator } = await openEmptyConsole();
  act(() => updatePreferences(store, { isVolumeGuardOn: true }));
  await sendCommand('MV85');
  await advanceTime(3_000);
  expect(simulator.getState().zones.main.volumeRaw).toBe(85);
});

test('resumes the volume guard when it closes', async () => {
  const { store, simulator } = await openEmptyConsole();
  act(() => updatePreferences(store, { isVolumeGuardOn: true }));
  act(() => router.back());
  act(() => simulator.turnVolumeKnob(85));
  await advanceTime(3_000);
  expect(simulator.getState().zones.main.volumeRaw).toBe(70);
});

test('copies the log, oldest line first', async () => {
  const { standIns } = await openEmptyConsole();
  await sendCommand('MU?');
  await pressButton('Copy log');
  expect(standIns.copiedText).toMatch(/^\d\d:\d\d:\d\d > MU\?\n\d\d:\d\d:\d\d < MUOFF$/);
});

test('renders only the newest rows of a flood', async () => {
  const { simulator } = await openEmptyConsole();
  simulator.sendRawText(Array.from({ length: 5_000 }, (_item, index) => `XX${index}\r`).join(''));
  await advanceTime(500);
  expect(screen.getByText('XX4999')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Received/).length).toBeLessThan(50);
});

test('holds the log still from a scroll up until a jump to the latest line', async () => {
  const { simulator } = await openEmptyConsole();
  await sendCommand('MU?');
  scrollLog(300);
  simulator.pressRemoteCommand('MUON');
  await advanceTime(500);
  expect(screen.queryByText('Mute on')).toBeNull();
  await pressButton('Jump to latest');
  expect(screen.getByText('Mute on')).toBeOnTheScreen();
});

test('cannot send while the receiver is unreachable', async () => {
  const { simulator } = await openEmptyConsole();
  typeCommand('MU?');
  act(() => simulator.setPluggedIn(false));
  await advanceTime(2_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('cannot send over HTTP', async () => {
  const { simulator } = await openEmptyConsole();
  typeCommand('MU?');
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  expect(screen.getByText('Commands can’t be sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
