import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import { pressButton } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const ATMOS_SOURCE = { initialState: { zones: { main: { inputCode: 'MPLAY' } } } };

async function openSheet(simulator: Partial<SimulatorOptions> = ATMOS_SOURCE) {
  const app = await renderConnectedApp({ initialUrl: '/sheets/sound-modes', simulator });
  await advanceTime(1_000);
  return app;
}

function getMode(label: string) {
  return screen.getByRole('radio', { name: new RegExp(`^${label},`) });
}

function browseGroup(label: string) {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${label}$`) }));
}

async function selectMode(label: string) {
  fireEvent.press(getMode(label));
  await advanceTime(2_000);
}

test('opens on the active mode, under the name in the receiver’s list', async () => {
  await openSheet();
  expect(getMode('Dolby Atmos')).toBeChecked();
});

test('sends the command of a mode, not its name', async () => {
  const { listCommands } = await openSheet();
  await selectMode('DTS Neural:X');
  expect(listCommands()).toEqual(['MSDTS SURROUND']);
  expect(getMode('DTS Neural:X')).toBeChecked();
});

test('selects the group before a mode of another group', async () => {
  const { listCommands } = await openSheet();
  browseGroup('Music');
  await selectMode('Jazz Club');
  expect(listCommands()).toEqual(['MSMUSIC', 'MSJAZZ CLUB']);
});

test('keeps Auto checked when the receiver reports the decoded format', async () => {
  const { listCommands } = await openSheet();
  browseGroup('Auto');
  await selectMode('Auto');
  expect(listCommands()).toEqual(['MSAUTO']);
  expect(getMode('Auto')).toBeChecked();
});

test('reads the lists again when the input changes', async () => {
  const { simulator } = await openSheet();
  act(() => simulator.pressRemoteCommand('SIBD'));
  await advanceTime(2_000);
  expect(getMode('DTS-HD Master Audio')).toBeOnTheScreen();
});

test('turns All Zone Stereo off before a mode', async () => {
  const { simulator, listCommands } = await openSheet();
  act(() => simulator.pressRemoteCommand('MNZST ON'));
  await advanceTime(500);
  expect(screen.getByText('Choosing a mode turns it off.')).toBeOnTheScreen();
  await selectMode('Stereo');
  expect(listCommands()).toEqual(['MNZST OFF', 'MSSTEREO']);
});

test('offers the profile’s modes on a receiver without lists', async () => {
  const { simulator } = await openSheet({ model: MODELS.avrX2000 });
  await selectMode('DTS');
  expect(simulator.getState().soundMode).toBe('DTS NEO:6 C');
});

test('shows only its three modes on a stereo receiver', async () => {
  await openSheet({ model: MODELS.dra800h });
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('says that a CD receiver has no modes', async () => {
  await openSheet({ model: MODELS.mCr610 });
  expect(screen.getByText('No sound modes')).toBeOnTheScreen();
});

test('offers the modes again after "Turn on" in standby', async () => {
  const { simulator } = await openSheet();
  act(() => simulator.pressRemoteCommand('ZMOFF'));
  await advanceTime(500);
  await pressButton('Turn on', 6_000);
  expect(getMode('Stereo')).toBeEnabled();
});

test('disables the modes while the receiver is unreachable', async () => {
  const { simulator } = await openSheet();
  act(() => simulator.setPluggedIn(false));
  await advanceTime(2_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  expect(getMode('Stereo')).toBeDisabled();
});

test('selects a mode over HTTP', async () => {
  const { simulator, writes } = await openSheet();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  await selectMode('Stereo');
  expect(writes).toContainEqual(expect.objectContaining({ line: 'MSSTEREO', via: 'http' }));
});
