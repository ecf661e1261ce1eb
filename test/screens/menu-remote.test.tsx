import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

function renderSheet(options = {}) {
  return renderConnectedApp({ initialUrl: '/sheets/menu-remote', ...options });
}

function getKey(name) {
  return screen.getByRole('button', { name });
}

test('sends the line of each key', async () => {
  const { listCommands } = await renderSheet();
  for (const name of ['Setup', 'Up', 'Down', 'Left', 'Right', 'Enter', 'Back', 'Info', 'Option']) {
    await pressControl('button', name);
  }
  expect(listCommands()).toEqual([
    'MNMEN ON',
    'MNCUP',
    'MNCDN',
    'MNCLT',
    'MNCRT',
    'MNENT',
    'MNRTN',
    'MNINF',
    'MNOPT',
  ]);
});

test('neither merges nor resends rapid presses of one key', async () => {
  const { listCommands } = await renderSheet();
  for (let pressIndex = 0; pressIndex < 3; pressIndex += 1) fireEvent.press(getKey('Down'));
  await advanceTime(10_000);
  expect(listCommands()).toEqual(['MNCDN', 'MNCDN', 'MNCDN']);
});

test('reports no failure for a key that is lost with the connection', async () => {
  const { simulator } = await renderSheet();
  fireEvent.press(getKey('Down'));
  fireEvent.press(getKey('Down'));
  simulator.closeConnections();
  await advanceTime(2_000);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('repeats an arrow until it is released', async () => {
  const { listCommands } = await renderSheet();
  fireEvent(getKey('Right'), 'longPress');
  await advanceTime(400);
  fireEvent(getKey('Right'), 'pressOut');
  await advanceTime(2_000);
  expect(listCommands()).toEqual(['MNCRT', 'MNCRT', 'MNCRT', 'MNCRT']);
});

test('plays a haptic for a key', async () => {
  const { standIns } = await renderSheet();
  const playStep = jest.spyOn(standIns.services.haptics, 'playStep');
  await pressControl('button', 'Enter');
  expect(playStep).toHaveBeenCalledTimes(1);
});

test('sends keys over HTTP while port 23 is refused', async () => {
  const { simulator, writes } = await renderSheet();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  await pressControl('button', 'Up', 2_000);
  expect(writes.filter(({ line }) => line === 'MNCUP')).toMatchObject([{ via: 'http' }]);
});

test('offers the keys after the receiver is turned on from standby', async () => {
  await renderSheet({ simulator: { initialState: { zones: { main: { power: false } } } } });
  expect(screen.queryByRole('button', { name: 'Up' })).toBeNull();
  await pressControl('button', 'Turn on', 6_000);
  expect(getKey('Up')).toBeEnabled();
});

test('says so when the receiver has no menu', async () => {
  await renderSheet({ faults: { ignoredCommandPrefixes: ['MN'] } });
  expect(screen.getByText('No on-screen menu')).toBeOnTheScreen();
});

test('disables the keys while the receiver is unreachable', async () => {
  const { simulator } = await renderSheet();
  simulator.setPluggedIn(false);
  await advanceTime(3_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  expect(getKey('Up')).toBeDisabled();
});
