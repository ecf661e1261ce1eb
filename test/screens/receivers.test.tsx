import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { getCeilings } from '../../src/domain/volume-limits';
import { listInputs } from '../../src/storage/inputs';
import {
  getDefaultReceiver,
  getReceiver,
  listReceivers,
  updateReceiver,
} from '../../src/storage/receivers';
import { listScenes } from '../../src/storage/scenes';
import { PROBE_DURATION_MS } from '../support/connected-runtime';
import { adjustControl, pressButton, setSwitch } from '../support/controls';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';
import { restartApp } from '../support/settings-actions';
import { startDemo, testAddress, testDiscoveredReceiver } from '../support/setup-steps';

async function openRoute(href: string) {
  act(() => router.navigate(href));
  await advanceTime(100);
}

/** Living Room is active and the default. */
async function renderTwoReceivers() {
  const app = await renderConnectedApp({ initialUrl: '/settings', scenes: [{}] });
  let studyId = '';
  act(() => void (studyId = addSimulatedReceiver(app.store, app.standIns.study)));
  return { ...app, studyId };
}

async function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function selectReceiver(name: RegExp) {
  await openRoute('/sheets/receivers');
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(PROBE_DURATION_MS);
}

describe('receiver page', () => {
  async function openLivingRoom() {
    const app = await renderConnectedApp({ initialUrl: '/settings', scenes: [{}, { name: 'TV' }] });
    await pressButton(/^Living Room, AVC-A10H/);
    return app;
  }

  test('names the room correction with its MultEQ tier', async () => {
    await openLivingRoom();
    expect(screen.getByText('MultEQ XT32, Dirac')).toBeOnTheScreen();
  });

  test('stores a trimmed name', async () => {
    const { store, receiverId } = await openLivingRoom();
    await pressButton(/^Name/);
    await submitName('  Cinema ');
    expect(getReceiver(store, receiverId)?.name).toBe('Cinema');
  });

  test('sets the default receiver', async () => {
    const { store, studyId } = await renderTwoReceivers();
    await pressButton(/^Study/);
    await pressButton('Set as default');
    expect(getDefaultReceiver(store)?.id).toBe(studyId);
  });

  test('reconnects at a tested new address', async () => {
    const { standIns, simulator, runtime } = await openLivingRoom();
    // Outside the probed subnet and without mDNS, the app cannot follow the receiver by itself.
    act(() => standIns.network.setConditions({ isMdnsBlocked: true }));
    act(() => standIns.network.moveReceiver(simulator, '192.0.2.31'));
    await pressButton(/^IP address/);
    await testAddress('192.000.002.031');
    await pressButton('Save', PROBE_DURATION_MS);
    expect(screen.getByRole('button', { name: 'IP address, 192.0.2.31' })).toBeOnTheScreen();
    expect(runtime.activeSession.getState()?.client.isConnected()).toBe(true);
  });

  test('refuses an address where another receiver answers', async () => {
    await openLivingRoom();
    await pressButton(/^IP address/);
    await testAddress('192.168.1.57');
    expect(screen.getByText('This NR1711 isn’t Living Room.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('says what a removal deletes, and deletes nothing on Cancel', async () => {
    const { store } = await openLivingRoom();
    await pressButton('Remove receiver');
    expect(screen.getByText(/^Its 2 scenes, volume limits and zone names/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(listReceivers(store)).toHaveLength(1);
  });

  test('opens Setup, with no way back, after the last receiver is removed', async () => {
    await openLivingRoom();
    await pressButton('Remove receiver');
    await pressButton('Remove');
    expect(screen).toHavePathname('/setup');
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  test('returns to Settings with the other receiver after the active one is removed', async () => {
    const { runtime, studyId } = await renderTwoReceivers();
    await pressButton(/^Living Room, AVC-A10H/);
    await pressButton('Remove receiver');
    await pressButton('Remove');
    expect(screen).toHavePathname('/settings');
    expect(runtime.activeSession.getState()?.record.id).toBe(studyId);
  });

  test('leads a link to an unknown receiver Home', async () => {
    await renderConnectedApp({ initialUrl: '/receivers/unknown' });
    expect(screen).toHavePathname('/');
  });
});

describe('switcher', () => {
  test('moves the connection to the chosen receiver', async () => {
    const { simulator, standIns } = await renderTwoReceivers();
    await selectReceiver(/^Study/);
    expect(simulator.getOpenSocketCount(23)).toBe(0);
    expect(standIns.study.getOpenSocketCount(23)).toBe(1);
  });

  test('closes before Setup opens, so that Back leads Home', async () => {
    await renderConnectedApp();
    await openRoute('/sheets/receivers');
    await pressButton('Add receiver');
    expect(screen).toHavePathname('/setup');
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });
});

describe('stored data', () => {
  test('is complete after a restart', async () => {
    const app = await renderConnectedApp({ scenes: [{}] });
    const { store, receiverId } = app;
    await openRoute('/setup');
    await testDiscoveredReceiver(/^Study/);
    await pressButton('Save', PROBE_DURATION_MS);
    const studyId = listReceivers(store)[1]!.id;
    act(() => updateReceiver(store, receiverId, { ceilingRaw: 55 }));
    await openRoute(`/receivers/${studyId}`);
    await pressButton('Set as default');
    await pressButton(/^Name/);
    await submitName('Office');

    const restartedApp = await restartApp(app, '/settings');
    expect(screen.getByLabelText('Office, NR1711 · Experimental, Default')).toBeOnTheScreen();
    expect(getReceiver(restartedApp.store, receiverId)?.ceilingRaw).toBe(55);
    expect(listScenes(restartedApp.store, receiverId)).toEqual(listScenes(store, receiverId));
    expect(listInputs(restartedApp.store, receiverId)).toHaveLength(12);
  });

  test('is never shared between two receivers', async () => {
    const { store, simulator, receiverId } = await renderConnectedApp({ scenes: [{}] });
    act(() => updateReceiver(store, receiverId, { ceilingRaw: 55, nightCeilingRaw: 30 }));
    simulator.renameInput('BD', 'Laserdisc');
    await openRoute('/setup');
    await testDiscoveredReceiver(/^Study/);
    await pressButton('Save', PROBE_DURATION_MS);
    const study = listReceivers(store)[1]!;
    const getPlayerName = (id: string) =>
      listInputs(store, id).find(({ code }) => code === 'BD')?.displayName;
    expect(listScenes(store, study.id)).toEqual([]);
    expect(getCeilings(study)).toEqual({ ceilingRaw: 70, nightCeilingRaw: 45 });
    expect([receiverId, study.id].map(getPlayerName)).toEqual(['Laserdisc', 'Blu-ray']);
  });
});

describe('demo panel', () => {
  async function openDemoPanel() {
    const app = await renderApp();
    await startDemo();
    await pressButton('Demo controls');
    return { ...app, session: app.runtime.activeSession.getState()! };
  }

  test('renames an input, and the app reads the new name', async () => {
    const { session } = await openDemoPanel();
    await pressButton('Rename Blu-ray');
    await submitName('Laserdisc');
    expect(session.record.listInputs()).toContainEqual(
      expect.objectContaining({ code: 'BD', displayName: 'Laserdisc' }),
    );
  });

  test('unplugs the receiver', async () => {
    const { session } = await openDemoPanel();
    await setSwitch('Plugged in', false);
    expect(session.client.getState().connection.status).toBe('unreachable');
  });

  test('turns the knob past the limit of the app', async () => {
    const { session, runtime } = await openDemoPanel();
    act(() => runtime.demoReceiver.turnVolumeKnob(70));
    adjustControl('Volume knob', 1);
    await advanceTime(2_000);
    expect(session.client.getState().displayed.zones.main.volumeRaw).toBe(70.5);
  });

  test('switches HEOS to radio', async () => {
    const { runtime } = await openDemoPanel();
    fireEvent.press(screen.getByRole('radio', { name: 'Radio' }));
    await advanceTime(500);
    expect(runtime.demoReceiver.getState().heos.source).toBe('radio');
  });
});
