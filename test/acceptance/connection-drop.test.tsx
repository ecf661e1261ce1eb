import { screen } from 'expo-router/testing-library';

import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { pressControl } from '../support/controls';
import { applyOutsideChange, getSpokenVolume, getVolumeControl } from '../support/home-controls';
import { renderConnectedApp } from '../support/render-app';

const BANNER_DEADLINE_MS = 2_000;
/** The first scheduled retry comes after 5 s. */
const RECOVERY_MS = 7_000;

function listControls() {
  return [
    getVolumeControl(),
    ...['Power', 'Mute'].map((name) => screen.getByRole('switch', { name })),
    ...['Volume up', 'Volume down', 'Movie night', 'Sound', 'Sleep', 'Menu'].map((name) =>
      screen.getByRole('button', { name }),
    ),
  ];
}

describe.each([
  {
    name: 'a closed socket',
    setReachable: (simulator: SimulatedReceiver, isReachable: boolean) =>
      simulator.setPluggedIn(isReachable),
  },
  {
    name: 'a silent socket',
    setReachable: (simulator: SimulatedReceiver, isReachable: boolean) =>
      simulator.setFaults({ isSilent: !isReachable }),
  },
])('after $name', ({ setReachable }) => {
  async function renderDisconnectedApp() {
    const app = await renderConnectedApp({ scenes: [{ name: 'Movie night' }] });
    await applyOutsideChange(() => setReachable(app.simulator, false), BANNER_DEADLINE_MS);
    const reconnect = () =>
      applyOutsideChange(() => setReachable(app.simulator, true), RECOVERY_MS);
    return { ...app, reconnect };
  }

  test('the banner replaces the tiles within 2 s', async () => {
    await renderDisconnectedApp();
    expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Input/ })).toBeNull();
  });

  test('the controls are disabled within 2 s', async () => {
    await renderDisconnectedApp();
    listControls().forEach((control) => expect(control).toBeDisabled());
  });

  test('the banner goes and the controls are enabled when the receiver is back', async () => {
    const { reconnect } = await renderDisconnectedApp();
    await reconnect();
    expect(screen.queryByText('Receiver unreachable')).toBeNull();
    listControls().forEach((control) => expect(control).toBeEnabled());
  });

  test('a control reaches the receiver when it is back', async () => {
    const { reconnect, listCommands } = await renderDisconnectedApp();
    await reconnect();
    await pressControl('button', 'Volume up');
    expect(listCommands()).toEqual(['MV53']);
  });

  test('Home shows the volume that was set while the connection was down', async () => {
    const { simulator } = await renderDisconnectedApp();
    await applyOutsideChange(() => {
      simulator.setPluggedIn(true);
      simulator.turnVolumeKnob(40);
      setReachable(simulator, true);
    }, RECOVERY_MS);
    expect(getSpokenVolume()).toBe('minus 40 decibels');
  });
});
