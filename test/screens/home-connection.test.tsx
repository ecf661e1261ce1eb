import { screen } from 'expo-router/testing-library';

import { CONTROL_PORT } from '../../src/domain/network';
import { pressControl } from '../support/controls';
import { applyOutsideChange, getSpokenVolume, getVolumeControl } from '../support/home-controls';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';

const BUSY_MESSAGE = 'Another app is controlling the receiver.';
const DETECTION_MS = 2_000;

function refuseControlPort({ simulator }, isHttpDisabled: boolean) {
  simulator.setFaults({ isControlPortRefused: true, isHttpDisabled });
  simulator.closeConnections(CONTROL_PORT);
}

function denyPermission({ standIns }) {
  standIns.network.setConditions({ isPermissionDenied: true });
}

async function renderUnpluggedApp() {
  const app = await renderConnectedApp();
  await applyOutsideChange(() => app.simulator.setPluggedIn(false), DETECTION_MS);
  return app;
}

describe.each([
  { name: 'on', power: true },
  { name: 'in standby', power: false },
])('with a receiver that was $name', ({ power }) => {
  test.each([
    { expected: 'Receiver unreachable', causeFailure: (app) => app.simulator.setPluggedIn(false) },
    { expected: BUSY_MESSAGE, causeFailure: (app) => refuseControlPort(app, true) },
    {
      expected: 'Join the same Wi-Fi as your receiver.',
      causeFailure: (app) => app.standIns.network.setConditions({ isOnWifi: false }),
    },
    { expected: 'Local Network access is off', causeFailure: denyPermission },
  ])('says "$expected"', async ({ expected, causeFailure }) => {
    const app = await renderConnectedApp({
      simulator: { initialState: { zones: { main: { power } } } },
    });
    await applyOutsideChange(() => causeFailure(app), DETECTION_MS);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('a denied permission leads to the system settings', async () => {
  const app = await renderConnectedApp();
  await applyOutsideChange(() => denyPermission(app), DETECTION_MS);
  await pressControl('button', 'Allow');
  expect(app.standIns.systemSettingsOpenCount).toBe(1);
});

describe('an unreachable receiver', () => {
  test('gets a countdown to the next attempt', async () => {
    await renderUnpluggedApp();
    expect(screen.getByText(/^Trying again in [34] s$/)).toBeOnTheScreen();
  });

  test('gets the Network Control hint when it stays unreachable', async () => {
    await renderUnpluggedApp();
    await advanceTime(20_000);
    expect(screen.getByText(/Network Control to Always On/)).toBeOnTheScreen();
  });

  test('is connected at once by Retry', async () => {
    const { simulator } = await renderUnpluggedApp();
    simulator.setPluggedIn(true);
    await pressControl('button', 'Retry');
    expect(getVolumeControl()).toBeEnabled();
  });

  test('does not block Night Mode', async () => {
    await renderUnpluggedApp();
    await pressControl('switch', 'Night Mode');
    expect(screen.getByRole('switch', { name: 'Night Mode' })).toBeChecked();
  });
});

describe('in the background', () => {
  async function renderBackgroundApp() {
    const app = await renderConnectedApp();
    await applyOutsideChange(() => app.standIns.isForeground.setState(false));
    return app;
  }

  test('both sockets are released', async () => {
    const { simulator } = await renderBackgroundApp();
    expect(simulator.getOpenSocketCount()).toBe(0);
  });

  test('a change is shown as soon as the app returns', async () => {
    const { simulator, standIns } = await renderBackgroundApp();
    simulator.turnVolumeKnob(30);
    await applyOutsideChange(() => standIns.isForeground.setState(true));
    expect(getSpokenVolume()).toBe('minus 50 decibels');
    expect(getVolumeControl()).toBeEnabled();
  });
});

describe('after a restart', () => {
  /** The restarted app's receiver is back at its initial −27.5 dB. */
  async function restartAtLowerVolume() {
    const { simulator, standIns, persistence, unmount } = await renderConnectedApp();
    await applyOutsideChange(() => simulator.turnVolumeKnob(40));
    await applyOutsideChange(() => standIns.isForeground.setState(false), 2_000);
    unmount();
    await renderApp({ persistence });
  }

  test('the first frame shows the last known state', async () => {
    await restartAtLowerVolume();
    expect(getSpokenVolume()).toBe('minus 40 decibels');
    expect(screen.getByText('HEOS Music')).toBeOnTheScreen();
  });

  test('the first frame is disabled and says that the app is connecting', async () => {
    await restartAtLowerVolume();
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
    expect(getVolumeControl()).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Power' })).toBeDisabled();
  });

  test('the receiver’s reply replaces the last known state', async () => {
    await restartAtLowerVolume();
    await advanceTime(300);
    expect(getSpokenVolume()).toBe('minus 27.5 decibels');
    expect(getVolumeControl()).toBeEnabled();
  });
});

describe('with port 23 refused and HTTP working', () => {
  async function renderHttpApp() {
    const app = await renderConnectedApp();
    await applyOutsideChange(() => refuseControlPort(app, false), DETECTION_MS);
    return app;
  }

  test('a notice names the cause, and the tiles stay', async () => {
    await renderHttpApp();
    expect(screen.getByText(BUSY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Input/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: /^Sound mode/ })).toBeEnabled();
  });

  test('the notice explains what still works', async () => {
    await renderHttpApp();
    await pressControl('button', BUSY_MESSAGE);
    expect(screen.getByText(/zones and scenes still work/)).toBeOnTheScreen();
  });

  test('a volume step is sent over HTTP', async () => {
    const { writes } = await renderHttpApp();
    await pressControl('button', 'Volume up');
    expect(writes).toContainEqual(expect.objectContaining({ line: 'MV53', via: 'http' }));
  });

  test.each(['Sound', 'Sleep'])('%s says why it is unavailable', async (name) => {
    await renderHttpApp();
    await pressControl('button', `${name}, unavailable`);
    expect(screen.getByText(/available while another app is controlling/)).toBeOnTheScreen();
  });

  test('the notice goes when port 23 is free again', async () => {
    const { simulator } = await renderHttpApp();
    await applyOutsideChange(() => simulator.setFaults({ isControlPortRefused: false }), 35_000);
    expect(screen.queryByText(BUSY_MESSAGE)).toBeNull();
  });
});
