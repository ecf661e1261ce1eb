import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { listReceivers, updateReceiver } from '../../src/storage/receivers';
import { listScenes } from '../../src/storage/scenes';
import { pressButton } from '../support/controls';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';
import {
  CONNECTION_TEST_DURATION_MS,
  DISCOVERY_DURATION_MS,
  startDemo,
  testAddress,
  testDiscoveredReceiver,
  typeAddress,
} from '../support/setup-steps';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('search', () => {
  test('opens the system settings when the permission is denied', async () => {
    const { standIns } = await renderApp();
    act(() => standIns.network.setConditions({ isPermissionDenied: true }));
    await advanceTime(0);
    await pressButton('Open Settings');
    expect(standIns.systemSettingsOpenCount).toBe(1);
  });

  test('asks for Wi-Fi, and lists the receivers once the phone has joined', async () => {
    const { standIns } = await renderApp();
    act(() => standIns.network.setConditions({ isOnWifi: false }));
    await advanceTime(DISCOVERY_DURATION_MS);
    expect(screen.getByText('Join the same Wi-Fi as your receiver.')).toBeOnTheScreen();
    act(() => standIns.network.setConditions({ isOnWifi: true }));
    await advanceTime(DISCOVERY_DURATION_MS);
    expect(screen.getByText('Denon AVC-A10H · 192.168.1.42')).toBeOnTheScreen();
  });

  test('gives hints when nothing is found, and searches again on request', async () => {
    const { standIns, simulator } = await renderApp();
    simulator.setPluggedIn(false);
    standIns.study.setPluggedIn(false);
    await advanceTime(DISCOVERY_DURATION_MS);
    expect(screen.getByText('Set Network Control to Always On')).toBeOnTheScreen();
    simulator.setPluggedIn(true);
    await pressButton('Search again', DISCOVERY_DURATION_MS);
    expect(screen.getByRole('button', { name: /^Living Room/ })).toBeOnTheScreen();
  });

  test.each([
    { operatingSystem: 'ios', expected: 1 },
    { operatingSystem: 'android', expected: 0 },
  ] as const)(
    'has $expected Local Network hints on $operatingSystem',
    async ({ operatingSystem, expected }) => {
      const { standIns, simulator } = await renderApp();
      standIns.services.operatingSystem = operatingSystem;
      simulator.setPluggedIn(false);
      standIns.study.setPluggedIn(false);
      await advanceTime(DISCOVERY_DURATION_MS);
      expect(screen.queryAllByText('Allow Local Network access')).toHaveLength(expected);
    },
  );

  test('offers a backup import on a fresh install', async () => {
    await renderApp();
    await pressButton('Restore from a backup');
    expect(screen).toHavePathname('/backup');
  });

  test('stops when another step opens', async () => {
    const { standIns } = await renderApp();
    const sendHttpRequest = jest.spyOn(standIns.services, 'sendHttpRequest');
    await pressButton('Enter IP address', 0);
    await advanceTime(DISCOVERY_DURATION_MS);
    expect(sendHttpRequest).not.toHaveBeenCalled();
  });
});

describe('connection test', () => {
  test('completes through roles and labels, with Setup gone from the history', async () => {
    const { store } = await renderApp();
    await testDiscoveredReceiver(/^Living Room/);
    await pressButton('Save');
    expect(listReceivers(store)).toMatchObject([{ name: 'Living Room', mode: 'verified' }]);
    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('shows what it read', async () => {
    await renderApp();
    await testDiscoveredReceiver(/^Living Room/);
    expect(screen.getByText('Denon AVC-A10H · Verified')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inputs, 9 of 12 shown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Zones, Main, 2 and 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room correction, Audyssey, Dirac')).toBeOnTheScreen();
  });

  test('keeps Save disabled while it runs', async () => {
    await renderApp();
    await advanceTime(DISCOVERY_DURATION_MS);
    await pressButton(/^Living Room/);
    expect(getSaveButton()).toBeDisabled();
  });

  test('releases the control port on Back', async () => {
    const { simulator } = await renderApp();
    await advanceTime(DISCOVERY_DURATION_MS);
    await pressButton(/^Living Room/);
    await pressButton('Back');
    expect(screen).toHavePathname('/setup');
    expect(simulator.getOpenSocketCount()).toBe(0);
  });

  test('releases the control port in the background, and passes after the return', async () => {
    const { simulator, standIns } = await renderApp();
    await advanceTime(DISCOVERY_DURATION_MS);
    await pressButton(/^Living Room/);
    act(() => standIns.isForeground.setState(false));
    await advanceTime(0);
    expect(simulator.getOpenSocketCount()).toBe(0);
    act(() => standIns.isForeground.setState(true));
    await advanceTime(CONNECTION_TEST_DURATION_MS);
    expect(getSaveButton()).toBeEnabled();
  });

  test('passes over HTTP with a notice when port 23 is refused', async () => {
    const { simulator, store } = await renderApp();
    simulator.setFaults({ isControlPortRefused: true });
    await testDiscoveredReceiver(/^Living Room/);
    expect(screen.getByText(/^Another app is controlling the receiver\. Power/)).toBeOnTheScreen();
    await pressButton('Save');
    expect(listReceivers(store)).toHaveLength(1);
  });

  test.each([
    { faults: { isSilent: true }, expected: 'Receiver unreachable' },
    {
      faults: { isControlPortRefused: true, isHttpDisabled: true },
      expected: 'Another app is controlling the receiver.',
    },
  ])('fails with "$expected" and offers no Save', async ({ faults, expected }) => {
    const { simulator } = await renderApp();
    await advanceTime(DISCOVERY_DURATION_MS);
    simulator.setFaults(faults);
    await pressButton(/^Living Room/, 0);
    await advanceTime(CONNECTION_TEST_DURATION_MS);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('passes on a retry after the receiver returns', async () => {
    const { simulator } = await renderApp();
    await advanceTime(DISCOVERY_DURATION_MS);
    simulator.setPluggedIn(false);
    await pressButton(/^Living Room/, CONNECTION_TEST_DURATION_MS);
    simulator.setPluggedIn(true);
    await pressButton('Try again', CONNECTION_TEST_DURATION_MS);
    expect(getSaveButton()).toBeEnabled();
  });

  test('contacts no host that a link names', async () => {
    const { writes } = await renderApp({ initialUrl: '/setup/connection-test?host=192.168.1.42' });
    await advanceTime(CONNECTION_TEST_DURATION_MS);
    expect(screen).toHavePathname('/setup');
    expect(writes).toEqual([]);
  });
});

describe('manual address', () => {
  const renderAddressStep = () => renderApp({ initialUrl: '/setup/address' });

  test('reads zero-padded octets as decimal', async () => {
    const { store } = await renderAddressStep();
    await testAddress(' 192.168.001.057 ');
    await pressButton('Save');
    expect(listReceivers(store)).toMatchObject([{ name: 'Study', host: '192.168.1.57' }]);
  });

  test('shows the error of an unfinished address only when it is submitted', async () => {
    await renderAddressStep();
    typeAddress('192.168.');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Test connection');
    expect(screen.getByRole('alert')).toHaveTextContent(/four numbers/);
  });

  test('offers no test of an invalid address', async () => {
    await renderApp({ initialUrl: '/setup/address' });
    typeAddress('192.168.1.300');
    expect(screen.getByRole('button', { name: 'Test connection' })).toBeDisabled();
  });

  test('disables Save when the address changes after a pass', async () => {
    await renderAddressStep();
    await testAddress('192.168.1.42');
    typeAddress('192.168.1.43');
    expect(getSaveButton()).toBeDisabled();
  });

  test.each([
    { conditions: { isPermissionDenied: true }, expected: 'Local Network access is off' },
    { conditions: { isOnWifi: false }, expected: 'Join the same Wi-Fi as your receiver.' },
  ])('names the cause "$expected"', async ({ conditions, expected }) => {
    const { standIns } = await renderAddressStep();
    act(() => standIns.network.setConditions(conditions));
    await testAddress('192.168.1.42');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('opens no socket before the permission check ends, and then has its full timeout', async () => {
    const { standIns, writes } = await renderAddressStep();
    jest
      .spyOn(standIns.services.discovery, 'checkPermission')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5_500, 'granted')));
    await testAddress('192.168.1.42');
    expect(writes).toEqual([]);
    await advanceTime(CONNECTION_TEST_DURATION_MS);
    expect(getSaveButton()).toBeEnabled();
  });
});

describe('with a stored receiver', () => {
  async function openSetupFromSettings() {
    const app = await renderConnectedApp({ initialUrl: '/settings', scenes: [{}] });
    await pressButton('Add receiver');
    return app;
  }

  test('returns to Settings on Back', async () => {
    await openSetupFromSettings();
    await pressButton('Back');
    expect(screen).toHavePathname('/settings');
  });

  test('opens the added receiver on Home, with Setup gone from the history', async () => {
    const { runtime } = await openSetupFromSettings();
    await testDiscoveredReceiver(/^Study/);
    await pressButton('Save');
    expect(runtime.activeSession.getState()?.record.getReceiver().name).toBe('Study');
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });

  test('does not report its own connection as another app', async () => {
    await openSetupFromSettings();
    await testDiscoveredReceiver(/^Living Room, Already added/);
    expect(screen.getByLabelText('Connection, Connected')).toBeOnTheScreen();
  });

  test('updates a receiver that moved, and keeps its name, scenes and limit', async () => {
    const { store, standIns, simulator, receiverId } = await renderConnectedApp({ scenes: [{}] });
    act(() => updateReceiver(store, receiverId, { name: 'Cinema', ceilingRaw: 55 }));
    // An active receiver would follow its new address by itself.
    act(() => router.navigate('/setup'));
    await startDemo();
    standIns.network.moveReceiver(simulator, '192.168.1.77');
    act(() => router.navigate('/setup'));
    await testDiscoveredReceiver(/^Cinema, Already added/);
    await pressButton('Save');
    expect(listReceivers(store)).toMatchObject([
      { id: receiverId, host: '192.168.1.77', name: 'Cinema', ceilingRaw: 55 },
      { mode: 'demo' },
    ]);
    expect(listScenes(store, receiverId)).toHaveLength(1);
  });

  test('never adds a second demo', async () => {
    const { store } = await renderApp();
    await startDemo();
    act(() => router.navigate('/setup'));
    await startDemo();
    expect(listReceivers(store)).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });
});
