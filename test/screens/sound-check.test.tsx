import { act, screen } from 'expo-router/testing-library';

import { MODELS, type SimulatedModel } from '../../src/demo/models';
import type { SimulatedZone } from '../../src/demo/simulator-state';
import { chooseRadio, pressButton } from '../support/controls';
import { reconnectWithFaults } from '../support/receiver-faults';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const ATMOS_QUESTION = 'Why isn’t this Atmos?';
const CHECK_DURATION_MS = 3_000;

async function openSoundCheck(
  main: Partial<SimulatedZone> = {},
  model: SimulatedModel = MODELS.avcA10h,
) {
  const simulator = { model, initialState: { zones: { main } } };
  const app = await renderConnectedApp({ initialUrl: '/sound-check', simulator });
  await advanceTime(CHECK_DURATION_MS);
  return app;
}

/** React applies the end of a fix when `act` returns, and only then starts the next check. */
async function pressAndRecheck(name: string | RegExp) {
  await pressButton(name, 2 * CHECK_DURATION_MS);
  await advanceTime(CHECK_DURATION_MS);
}

test.each(['/signal', '/sheets/sound-modes'])('opens from %s', async (initialUrl) => {
  await renderConnectedApp({ initialUrl });
  await pressButton(/^Sound check/);
  expect(screen).toHavePathname('/sound-check');
});

test('marks the likely cause among the checks', async () => {
  await openSoundCheck({ mute: true });
  expect(screen.getByLabelText('Mute, On, likely cause')).toBeOnTheScreen();
});

test.each([
  { main: { mute: true }, fixLabel: 'Unmute', command: 'MUOFF' },
  { main: { volumeRaw: 5 }, fixLabel: 'Raise to −45 dB', command: 'MV35' },
  { main: { power: false }, fixLabel: 'Turn on', command: 'ZMON' },
])('sends $command for “$fixLabel” and checks again', async ({ main, fixLabel, command }) => {
  const { listCommands } = await openSoundCheck(main);
  await pressAndRecheck(fixLabel);
  expect(listCommands()).toEqual([command]);
  expect(screen.getByText('The receiver looks fine')).toBeOnTheScreen();
});

test('says that the TV is sending stereo', async () => {
  await openSoundCheck({ inputCode: 'TV' });
  chooseRadio(ATMOS_QUESTION);
  expect(screen.getByText('Your TV is sending stereo')).toBeOnTheScreen();
});

test('switches an Atmos signal from Stereo to Dolby', async () => {
  const { simulator } = await openSoundCheck({ inputCode: 'MPLAY' });
  chooseRadio(ATMOS_QUESTION);
  act(() => simulator.pressRemoteCommand('MSSTEREO'));
  await advanceTime(500);
  await advanceTime(CHECK_DURATION_MS);
  await pressAndRecheck('Switch to Dolby');
  expect(screen.getByText('This is Dolby Atmos')).toBeOnTheScreen();
});

test.each([MODELS.avrX2000, MODELS.dra800h, MODELS.mCr610])(
  'has no Atmos question on the $modelName',
  async (model) => {
    await openSoundCheck({}, model);
    expect(screen.getByLabelText('Power, On')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: ATMOS_QUESTION })).toBeNull();
  },
);

test('drops a known value that the receiver no longer answers', async () => {
  const { simulator } = await openSoundCheck();
  simulator.setFaults({ ignoredCommandPrefixes: ['MU?'] });
  await pressAndRecheck('Check again');
  expect(screen.getByLabelText('Mute, Not checked')).toBeOnTheScreen();
  expect(screen.getByText('No cause found')).toBeOnTheScreen();
});

test('checks what it can over HTTP', async () => {
  const { simulator } = await openSoundCheck({ mute: true });
  await reconnectWithFaults(simulator, { isControlPortRefused: true });
  await advanceTime(CHECK_DURATION_MS);
  expect(screen.getByText('The receiver is muted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Incoming sound, Not checked')).toBeOnTheScreen();
});

test('names no cause while the receiver is unreachable', async () => {
  const { simulator } = await openSoundCheck({ mute: true });
  act(() => simulator.setPluggedIn(false));
  await advanceTime(2_000);
  expect(screen.getByText('Nothing can be checked yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check again' })).toBeDisabled();
});
