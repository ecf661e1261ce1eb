import { screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { MODELS } from '../../src/demo/models';
import { listReceivers, updateReceiver } from '../../src/storage/receivers';
import { IN_STANDBY } from '../support/actions';
import { pressControl } from '../support/controls';
import { applyOutsideChange, getSpokenVolume, getVolumeControl } from '../support/home-controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

test('shows the receiver’s name, model, badge and status', async () => {
  await renderConnectedApp();
  expect(queryButton('Living Room AVC-A10H · Verified, Connected')).toBeOnTheScreen();
});

test.each([
  { name: /^Living Room/, expected: '/sheets/receivers' },
  { name: 'Input HEOS Music', expected: '/sheets/inputs' },
  { name: 'Sound mode Stereo', expected: '/sheets/sound-modes' },
  { name: 'Sound', expected: '/sound' },
  { name: 'Sleep', expected: '/sheets/sleep' },
  { name: 'Menu', expected: '/sheets/menu-remote' },
])('$name opens $expected', async ({ name, expected }) => {
  await renderConnectedApp();
  await pressControl('button', name);
  expect(screen).toHavePathname(expected);
});

test.each([
  { name: 'Power', expected: 'ZMOFF' },
  { name: 'Mute', expected: 'MUON' },
  { name: 'Night Mode', expected: 'MV45' },
])('the $name switch sends $expected', async ({ name, expected }) => {
  const { listCommands } = await renderConnectedApp();
  await pressControl('switch', name);
  expect(listCommands()).toEqual([expected]);
});

test('a second press on Mute unmutes', async () => {
  const { listCommands } = await renderConnectedApp();
  await pressControl('switch', 'Mute');
  await pressControl('switch', 'Mute');
  expect(listCommands()).toEqual(['MUON', 'MUOFF']);
});

test.each([
  { line: 'SIMPLAY', expected: 'Apple TV' },
  { line: 'MSMCH STEREO', expected: 'Multi Channel Stereo' },
  { line: 'MNZST ON', expected: 'All Zone Stereo' },
  { line: 'MUON', expected: 'Muted' },
  { line: 'Z2ON', expected: 'Zone 2 is playing' },
  { line: 'ZMOFF', expected: 'In standby' },
])('shows "$expected" after $line from the physical remote', async ({ line, expected }) => {
  const { simulator } = await renderConnectedApp();
  await applyOutsideChange(() => simulator.pressRemoteCommand(line));
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('counts the sleep timer down', async () => {
  const { simulator } = await renderConnectedApp();
  await applyOutsideChange(() => simulator.pressRemoteCommand('SLP030'));
  await advanceTime(5_000);
  expect(queryButton('Sleep, 29:55 left')).toBeOnTheScreen();
});

test('offers the demo’s controls only for the demo receiver', async () => {
  const { runtime, store } = await renderConnectedApp();
  expect(queryButton('Demo controls')).toBeNull();
  await applyOutsideChange(() => {
    const demoId = addSimulatedReceiver(store, runtime.demoReceiver);
    updateReceiver(store, demoId, { mode: 'demo' });
    runtime.selectReceiver(demoId);
  });
  await pressControl('button', 'Demo controls');
  expect(screen).toHavePathname('/sheets/demo-panel');
});

test('shows the Menu shortcut of a new receiver before its probe completes', async () => {
  const { store } = await renderApp();
  await pressControl('button', 'Try demo receiver', 1_000);
  expect(listReceivers(store)[0].capabilities.hasMenu).toBe(false);
  expect(queryButton('Menu')).toBeOnTheScreen();
});

test('has no Menu shortcut for a listed model that does not answer for its menu', async () => {
  await renderConnectedApp({ faults: { ignoredCommandPrefixes: ['MN'] } });
  expect(queryButton('Menu')).toBeNull();
});

test('names a playing zone in the notice about another app', async () => {
  const { simulator } = await renderConnectedApp({
    simulator: { initialState: { zones: { zone2: { power: true } } } },
  });
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  expect(
    queryButton('Another app is controlling the receiver. Zone 2 is playing'),
  ).toBeOnTheScreen();
});

describe('in standby', () => {
  test('offers the scenes instead of the volume', async () => {
    await renderConnectedApp({ simulator: IN_STANDBY, scenes: [{ name: 'Movie night' }] });
    expect(queryButton(/^Movie night/)).toBeEnabled();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('names another zone that is still playing', async () => {
    const { simulator } = await renderConnectedApp({ simulator: IN_STANDBY });
    await applyOutsideChange(() => simulator.pressRemoteCommand('Z2ON'), 2_000);
    await pressControl('button', 'Zone 2 is playing');
    expect(screen).toHavePathname('/zones');
  });

  test('the large button turns the main zone on', async () => {
    const { listCommands } = await renderConnectedApp({ simulator: IN_STANDBY });
    await pressControl('button', 'Turn on');
    expect(listCommands()).toEqual(['ZMON']);
  });

  test('the volume is disabled while the receiver turns on', async () => {
    await renderConnectedApp({ simulator: IN_STANDBY });
    await pressControl('button', 'Turn on');
    expect(screen.getByText('Turning on…')).toBeOnTheScreen();
    expect(getVolumeControl()).toBeDisabled();
  });

  test('the volume is enabled once the receiver is on', async () => {
    await renderConnectedApp({ simulator: IN_STANDBY });
    await pressControl('button', 'Turn on');
    await advanceTime(2_000);
    expect(getVolumeControl()).toBeEnabled();
  });
});

describe('a CD receiver', () => {
  const simulator = { model: MODELS.mCr610 };

  test('shows its volume without decibels', async () => {
    await renderConnectedApp({ simulator });
    expect(getSpokenVolume()).toBe('15');
    expect(screen.queryByText(/dB/)).toBeNull();
  });

  test('steps by whole numbers', async () => {
    const { listCommands } = await renderConnectedApp({ simulator });
    await pressControl('button', 'Volume up');
    expect(listCommands()).toEqual(['MV16']);
  });

  test('turns off with the unit’s power command', async () => {
    const { listCommands } = await renderConnectedApp({ simulator });
    await pressControl('switch', 'Power');
    expect(listCommands()).toEqual(['PWSTANDBY']);
  });

  test('has neither a sound mode nor a menu', async () => {
    await renderConnectedApp({ simulator });
    expect([queryButton(/^Sound mode/), queryButton('Menu')]).toEqual([null, null]);
  });
});

describe('a stereo receiver', () => {
  const simulator = { model: MODELS.dra800h };

  test('shows its volume in decibels', async () => {
    await renderConnectedApp({ simulator });
    expect(getSpokenVolume()).toBe('minus 27.5 decibels');
  });

  test('has the tile of its stereo modes', async () => {
    await renderConnectedApp({ simulator });
    expect(queryButton('Sound mode Stereo')).toBeEnabled();
  });

  test('offers its inputs', async () => {
    await renderConnectedApp({ simulator });
    expect(queryButton('Input HEOS Music')).toBeEnabled();
  });
});
