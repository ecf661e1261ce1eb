import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { SIGNALS } from '../../src/demo/signals';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import { pressButton } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const ATMOS_SOURCE = { initialState: { zones: { main: { inputCode: 'MPLAY' } } } };

async function openSignal(
  simulator: Partial<SimulatorOptions> = ATMOS_SOURCE,
  initialUrl = '/signal',
) {
  const app = await renderConnectedApp({ initialUrl, simulator });
  await advanceTime(1_000);
  return app;
}

test('opens from the summary in the Sound Modes sheet', async () => {
  await openSignal(ATMOS_SOURCE, '/sheets/sound-modes');
  await pressButton(/Dolby Atmos in · 7.1.4 out · 48 kHz/);
  expect(screen).toHavePathname('/signal');
});

test('shows the format, the sample rate and the resolution', async () => {
  await openSignal({ initialState: { zones: { main: { inputCode: 'BD' } } } });
  expect(screen.getByText('DTS-HD Master Audio 5.1')).toBeOnTheScreen();
  expect(screen.getByText('48 kHz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Video in, 1080p · 24 Hz')).toBeOnTheScreen();
});

test('names the height speakers among those that play', async () => {
  await openSignal();
  expect(
    screen.getByRole('img', { name: /^Speakers that play.*Top rear right/ }),
  ).toBeOnTheScreen();
});

test('follows a mode change before the next poll', async () => {
  const { simulator } = await openSignal();
  act(() => simulator.pressRemoteCommand('MSSTEREO'));
  await advanceTime(700);
  const name = 'Speakers that play: Front left, Front right, Subwoofer';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('notices by polling that the signal has stopped', async () => {
  const { simulator } = await openSignal();
  simulator.setSignal('MPLAY', SIGNALS.none);
  await advanceTime(4_000);
  expect(screen.getByText('No sound is coming in')).toBeOnTheScreen();
});

test('stops polling under another screen', async () => {
  const { writes } = await openSignal();
  act(() => router.push('/console'));
  await advanceTime(1_000);
  writes.length = 0;
  await advanceTime(7_000);
  expect(writes.map(({ line }) => line)).not.toContain('SYSDA ?');
});

test('shows an older receiver’s channels without guessing its speakers', async () => {
  await openSignal({ model: MODELS.avrX2000 });
  expect(
    screen.getByRole('img', { name: /^Channels that arrive.*Surround right$/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Speakers/ })).toBeNull();
});

test('says that a CD receiver reports no signal', async () => {
  await openSignal({ model: MODELS.mCr610 });
  expect(screen.getByText('No signal details')).toBeOnTheScreen();
});

test('turns the receiver on from standby and then shows the signal', async () => {
  const { simulator } = await openSignal();
  act(() => simulator.pressRemoteCommand('ZMOFF'));
  await advanceTime(500);
  await pressButton('Turn on', 6_000);
  await advanceTime(1_000);
  expect(screen.getByText('Coming in from Apple TV')).toBeOnTheScreen();
});

test('says why there are no details over HTTP', async () => {
  const { simulator } = await openSignal();
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  expect(screen.getByText(/Another app is controlling the receiver/)).toBeOnTheScreen();
});

test('shows no stale details while the receiver is unreachable', async () => {
  const { simulator } = await openSignal();
  act(() => simulator.setPluggedIn(false));
  await advanceTime(2_000);
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
  expect(screen.queryByText('48 kHz')).toBeNull();
});
