import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { MODELS } from '../../src/demo/models';
import { createSettingsSnapshot } from '../../src/domain/sound-snapshot';
import { saveSoundFavorite } from '../../src/storage/sound-favorites';
import { pressControl } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const SWITCH_DURATION_MS = 1_200;
/** Longer than a step's resends. */
const FAILURE_DURATION_MS = 7_000;
const CURVE_NAME_PATTERN = /Reference|Bypass|MultEQ/;

afterEach(() => jest.restoreAllMocks());

function renderComparison(simulator = {}, faults = {}) {
  return renderConnectedApp({ initialUrl: '/sound-comparison', simulator, faults });
}

/** Starts on Flat. A is Reference and B is L/R Bypass until `random` returns another value. */
async function startCurveComparison() {
  const app = await renderComparison({ initialState: { settings: { multEq: 'FLAT' } } });
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.25);
  await pressControl('button', 'Start');
  return { ...app, random, getCurve: () => app.simulator.getState().settings.multEq };
}

async function playBothLabels() {
  await pressControl('button', 'A Listen', SWITCH_DURATION_MS);
  await pressControl('button', 'B Listen', SWITCH_DURATION_MS);
}

async function castVotes(labels: string) {
  for (const label of labels) {
    await playBothLabels();
    await pressControl('button', `${label} is better`, 0);
  }
}

describe('choosing', () => {
  test('compares two Dirac slots', async () => {
    const { listCommands } = await renderComparison();
    await pressControl('radio', 'Dirac Live');
    await pressControl('button', 'Start');
    await playBothLabels();
    expect(listCommands().sort()).toEqual(['PSDIRAC 1', 'PSDIRAC 2']);
  });

  test('compares two favorites', async () => {
    const { store, receiverId, listCommands } = await renderComparison({ model: MODELS.dra800h });
    act(() => {
      for (const slot of [1, 2]) {
        const snapshot = createSettingsSnapshot({ bass: slot });
        saveSoundFavorite(store, { ...snapshot, receiverId, slot, name: `Bass ${slot}` });
      }
    });
    await pressControl('button', 'Start');
    await playBothLabels();
    expect(listCommands().sort()).toEqual(['PSBAS 51', 'PSBAS 52']);
  });

  test('compares the curves that were chosen', async () => {
    const { listCommands } = await renderComparison();
    await pressControl('checkbox', 'Reference');
    await pressControl('checkbox', 'Flat');
    await pressControl('button', 'Start');
    await playBothLabels();
    expect(listCommands().sort()).toEqual(['PSMULTEQ:BYP.LR', 'PSMULTEQ:FLAT']);
  });

  test('does not start with one choice', async () => {
    await renderComparison();
    await pressControl('checkbox', 'Reference');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test.each([
    { expected: 'Nothing to compare yet', simulator: { model: MODELS.nr1711 } },
    { expected: 'In standby', simulator: { initialState: { zones: { main: { power: false } } } } },
    { expected: 'Another app is controlling the receiver', faults: { isControlPortRefused: true } },
    { expected: 'Receiver unreachable', faults: { isSilent: true } },
  ])('says "$expected" and offers no start', async ({ expected, simulator, faults }) => {
    await renderComparison(simulator, faults);
    await advanceTime(5_000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });
});

describe('rounds', () => {
  test('takes a vote only after both were played', async () => {
    await startCurveComparison();
    await pressControl('button', 'A Listen', SWITCH_DURATION_MS);
    expect(screen.getByRole('button', { name: 'A is better' })).toBeDisabled();
    await pressControl('button', 'B Listen', SWITCH_DURATION_MS);
    expect(screen.getByRole('button', { name: 'A is better' })).toBeEnabled();
  });

  test('shuffles the labels for the next round', async () => {
    const { random, getCurve } = await startCurveComparison();
    random.mockReturnValue(0.75);
    await castVotes('A');
    await pressControl('button', 'B Listen', SWITCH_DURATION_MS);
    expect(getCurve()).toBe('AUDYSSEY');
  });

  test('names no curve in a text or a label, even when a switch fails', async () => {
    const { simulator } = await startCurveComparison();
    await pressControl('button', 'A Listen', SWITCH_DURATION_MS);
    simulator.setFaults({ ignoredCommandPrefixes: ['PSMULTEQ:BYP'] });
    await pressControl('button', 'B Listen', FAILURE_DURATION_MS);
    expect(screen.getByText('Couldn’t switch to B.')).toBeOnTheScreen();
    expect(screen.queryByText(CURVE_NAME_PATTERN)).toBeNull();
    expect(screen.queryByLabelText(CURVE_NAME_PATTERN)).toBeNull();
  });

  test('disables the swipe back, which would show the setting that is playing', async () => {
    await startCurveComparison();
    expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: false })).not.toEqual([]);
  });

  test('retries a failed switch', async () => {
    const { simulator } = await startCurveComparison();
    simulator.setFaults({ ignoredCommandPrefixes: ['PSMULTEQ:BYP'] });
    await pressControl('button', 'B Listen', FAILURE_DURATION_MS);
    simulator.setFaults({ ignoredCommandPrefixes: [] });
    await pressControl('button', 'Retry', SWITCH_DURATION_MS);
    expect(screen.getByRole('button', { name: 'B Playing' })).toBeSelected();
  });

  test.each([
    { votes: 'AAAAAA', expected: 'You prefer Reference' },
    { votes: 'BBBBBA', expected: /^L\/R Bypass is ahead, but guessing gives such a lead 22%/ },
    { votes: 'ABABAB', expected: 'No clear preference' },
  ])('states the result of $votes', async ({ votes, expected }) => {
    await startCurveComparison();
    await castVotes(votes);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test.each([
    { name: 'Keep Reference', expectedCurve: 'AUDYSSEY' },
    { name: 'Restore my settings', expectedCurve: 'FLAT' },
  ])('leaves with $expectedCurve after "$name"', async ({ name, expectedCurve }) => {
    const { getCurve } = await startCurveComparison();
    await castVotes('AAAAAA');
    await pressControl('button', name, 2_000);
    await advanceTime(2_000);
    expect(screen).toHavePathname('/');
    expect(getCurve()).toBe(expectedCurve);
  });

  test('restores when the route is popped, as Android back does', async () => {
    const { getCurve } = await startCurveComparison();
    await playBothLabels();
    act(() => router.back());
    await advanceTime(2_000);
    expect(getCurve()).toBe('FLAT');
  });

  test('keeps the votes when the user continues after Back', async () => {
    await startCurveComparison();
    await castVotes('A');
    await pressControl('button', 'Back');
    await pressControl('button', 'Continue');
    expect(screen.getByText('Round 2 of 6')).toBeOnTheScreen();
  });

  test('restores when the user stops after a vote', async () => {
    const { getCurve } = await startCurveComparison();
    await castVotes('A');
    await pressControl('button', 'Back');
    await pressControl('button', 'Stop', 2_000);
    expect(getCurve()).toBe('FLAT');
  });

  test('restores the first receiver when another is selected', async () => {
    const { runtime, store, standIns, getCurve } = await startCurveComparison();
    await playBothLabels();
    act(() => runtime.selectReceiver(addSimulatedReceiver(store, standIns.study)));
    await advanceTime(2_000);
    expect(getCurve()).toBe('FLAT');
  });

  test('restores in the background, and then closes the sockets', async () => {
    const { standIns, simulator, getCurve } = await startCurveComparison();
    await playBothLabels();
    act(() => standIns.isForeground.setState(false));
    await advanceTime(2_000);
    expect([getCurve(), simulator.getOpenSocketCount()]).toEqual(['FLAT', 0]);
  });

  test('continues the same round after the background', async () => {
    const { standIns, getCurve } = await startCurveComparison();
    await castVotes('A');
    act(() => standIns.isForeground.setState(false));
    await advanceTime(2_000);
    act(() => standIns.isForeground.setState(true));
    await advanceTime(3_000);
    await pressControl('button', 'A Listen', SWITCH_DURATION_MS);
    expect(screen.getByText('Round 2 of 6')).toBeOnTheScreen();
    expect(getCurve()).toBe('AUDYSSEY');
  });

  test('offers a retry when the restore after Back fails', async () => {
    const { simulator, getCurve } = await startCurveComparison();
    await playBothLabels();
    simulator.setFaults({ ignoredCommandPrefixes: ['PSMULTEQ:FLAT'] });
    await pressControl('button', 'Back', FAILURE_DURATION_MS);
    expect(screen.getByText('Your sound settings weren’t restored.')).toBeOnTheScreen();
    simulator.setFaults({ ignoredCommandPrefixes: [] });
    await pressControl('button', 'Retry', 2_000);
    expect(getCurve()).toBe('FLAT');
  });
});
