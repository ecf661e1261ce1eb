import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { updateReceiver } from '../../src/storage/receivers';
import { REPLY_DURATION_MS, adjustControl, pressControl } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { restartApp } from '../support/settings-actions';

function renderZones(zones = {}, simulatorOptions = {}) {
  return renderConnectedApp({
    initialUrl: '/zones',
    simulator: { initialState: { zones }, ...simulatorOptions },
  });
}

async function renameZone(currentName, newName) {
  await pressControl('button', new RegExp(`^Rename ${currentName}`));
  fireEvent.changeText(screen.getByLabelText('Zone name'), newName);
  await pressControl('button', 'Save');
}

test('changes Zone 2 through roles, labels and accessibility actions alone', async () => {
  const { simulator } = await renderZones();
  await pressControl('switch', 'Zone 2 power', 2_000);
  await pressControl('button', 'Zone 2 input, Same as main zone');
  await pressControl('radio', /Turntable/);
  adjustControl('Zone 2 volume', 1);
  await advanceTime(REPLY_DURATION_MS);
  await pressControl('switch', 'Mute Zone 2');
  expect(simulator.getState().zones.zone2).toEqual({
    power: true,
    inputCode: 'PHONO',
    volumeRaw: 41,
    mute: true,
  });
});

test('makes Zone 2 follow the main zone', async () => {
  const { listCommands } = await renderZones({ zone2: { power: true, inputCode: 'CD' } });
  await pressControl('button', 'Zone 2 input, CD');
  await pressControl('radio', /Same as main zone/);
  expect(listCommands()).toEqual(['Z2SOURCE']);
});

test('shows the renamed inputs of the main zone in Zone 2', async () => {
  await renderZones({ zone2: { power: true, inputCode: 'MPLAY' } });
  expect(screen.getByRole('button', { name: 'Zone 2 input, Apple TV' })).toBeOnTheScreen();
});

test('raises Zone 2 in whole steps and stops below a half-step limit', async () => {
  const { store, receiverId, listCommands } = await renderZones({
    main: { volumeRaw: 30 },
    zone2: { power: true, volumeRaw: 40 },
  });
  act(() => updateReceiver(store, receiverId, { ceilingRaw: 42.5 }));
  await advanceTime(1_000);
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    adjustControl('Zone 2 volume', 1);
    await advanceTime(REPLY_DURATION_MS);
  }
  expect(listCommands()).toEqual(['Z241', 'Z242']);
});

test('leaves Zone 2 playing when the main zone is turned off', async () => {
  const { simulator } = await renderZones({ zone2: { power: true } });
  await pressControl('switch', 'Living Room power');
  expect(simulator.getState().zones).toMatchObject({
    main: { power: false },
    zone2: { power: true },
  });
});

test('turns every zone off with All off', async () => {
  await renderZones({ zone2: { power: true }, zone3: { power: true } });
  await pressControl('button', 'All off');
  expect(screen.getAllByRole('switch', { name: /power$/, checked: false })).toHaveLength(3);
});

test('keeps a zone name after a restart', async () => {
  const app = await renderZones();
  await renameZone('Zone 2', '  Patio ');
  await advanceTime(5_000);
  await restartApp(app, '/zones');
  expect(screen.getByRole('switch', { name: 'Patio power' })).toBeOnTheScreen();
});

test('stores no name for a zone that is given its default name again', async () => {
  const { runtime } = await renderZones();
  await renameZone('Living Room', 'Cinema');
  await renameZone('Cinema', 'Living Room');
  expect(runtime.activeSession.getState().record.getReceiver().zoneNames.main).toBeNull();
});

test('explains that a one-zone unit has no other rooms', async () => {
  await renderZones({}, { model: MODELS.mCr610 });
  expect(screen.getByText('One zone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'All off' })).toBeNull();
});

test('says that a silent zone of a verified model is not set up', async () => {
  const { simulator } = await renderZones();
  await reconnectWithFaults(simulator, { ignoredCommandPrefixes: ['Z3'] });
  expect(screen.getByText(/Zone 3 isn’t set up on the receiver/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Zone 3 power' })).toBeNull();
});

test('leaves out a silent zone of an experimental model', async () => {
  const { simulator } = await renderZones({}, { model: MODELS.nr1711 });
  expect(screen.getByText('Zone 2')).toBeOnTheScreen();
  await reconnectWithFaults(simulator, { ignoredCommandPrefixes: ['Z2'] });
  expect(screen.queryByText('Zone 2')).toBeNull();
});

test.each([
  { prefix: 'PW', model: MODELS.mCr610, role: 'switch', name: 'Living Room power' },
  { prefix: 'SI', model: MODELS.mCr610, role: 'button', name: /^Living Room input/ },
  { prefix: 'MU', model: MODELS.mCr610, role: 'switch', name: 'Mute Living Room' },
  { prefix: 'Z2MU', model: MODELS.nr1711, role: 'switch', name: 'Mute Zone 2' },
])('leaves out $name on an experimental model that ignores $prefix', async (row) => {
  await renderConnectedApp({
    initialUrl: '/zones',
    simulator: { model: row.model, initialState: { zones: { zone2: { power: true } } } },
    faults: { ignoredCommandPrefixes: [row.prefix], isHttpDisabled: true },
  });
  expect(screen.getByRole('adjustable', { name: 'Living Room volume' })).toBeOnTheScreen();
  expect(screen.queryByRole(row.role, { name: row.name })).toBeNull();
});

test('keeps a zone that is silent in standby', async () => {
  const { simulator } = await renderZones({ main: { power: false } });
  await reconnectWithFaults(simulator, { ignoredCommandPrefixes: ['Z3'] });
  expect(screen.getByRole('switch', { name: 'Zone 3 power' })).toBeEnabled();
});

test('turns Zone 2 on over HTTP while port 23 is refused', async () => {
  const { simulator, writes } = await renderZones();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  await pressControl('switch', 'Zone 2 power', 3_000);
  expect(writes).toContainEqual(expect.objectContaining({ line: 'Z2ON', via: 'http' }));
  expect(screen.getByRole('switch', { name: 'Zone 2 power' })).toBeChecked();
});

test('disables the controls while the receiver is unreachable', async () => {
  const { simulator } = await renderZones({ zone2: { power: true } });
  simulator.setPluggedIn(false);
  await advanceTime(3_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  screen.getAllByRole('switch').forEach((control) => expect(control).toBeDisabled());
  expect(screen.getByRole('adjustable', { name: 'Zone 2 volume' })).toBeDisabled();
});
