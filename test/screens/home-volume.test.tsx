import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { VolumeFader } from '../../src/components/volume/volume-fader';
import { MainVolumeControl } from '../../src/features/home/main-volume-control';
import { updatePreferences } from '../../src/storage/preferences';
import { REPLY_DURATION_MS, pressControl } from '../support/controls';
import { applyOutsideChange, getSpokenVolume, getVolumeControl } from '../support/home-controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';

function renderAtVolume(volumeRaw: number) {
  return renderConnectedApp({ simulator: { initialState: { zones: { main: { volumeRaw } } } } });
}

/** Moves a finger along the fader at 60 Hz, without lifting it in between. */
async function dragFader(fromX: number, toX: number) {
  const sendEvent = async (callbackName: string, x: number) => {
    const event = { x, y: 20, velocityX: 500, velocityY: 0 };
    act(() => getByGestureTestId('Volume').handlers[callbackName](event));
    await advanceTime(16);
  };
  await sendEvent('onStart', fromX);
  for (let x = fromX + 5; x <= toX; x += 5) await sendEvent('onUpdate', x);
  await sendEvent('onFinalize', toX);
  await advanceTime(REPLY_DURATION_MS);
}

async function renderWithFader() {
  const app = await renderConnectedApp();
  await applyOutsideChange(() => updatePreferences(app.store, { controlStyle: 'fader' }));
  return app;
}

describe('step buttons', () => {
  test.each([
    { name: 'Volume up', expected: 'MV53' },
    { name: 'Volume down', expected: 'MV52' },
  ])('$name sends $expected', async ({ name, expected }) => {
    const { listCommands } = await renderConnectedApp();
    await pressControl('button', name);
    expect(listCommands()).toEqual([expected]);
  });

  test('a held button repeats until it is released', async () => {
    const { listCommands } = await renderConnectedApp();
    fireEvent(screen.getByRole('button', { name: 'Volume up' }), 'longPress');
    await advanceTime(250);
    fireEvent(screen.getByRole('button', { name: 'Volume up' }), 'pressOut');
    await advanceTime(1_000);
    expect(listCommands()).toEqual(['MV53', 'MV535', 'MV54']);
  });

  test('Volume up sends nothing at the limit', async () => {
    const { listCommands } = await renderAtVolume(70);
    await pressControl('button', 'Volume up');
    expect(listCommands()).toEqual([]);
  });

  test.each([
    { volumeRaw: 50, expected: 'playStep' },
    { volumeRaw: 69.5, expected: 'playLimit' },
  ])('Volume up from $volumeRaw calls $expected', async ({ volumeRaw, expected }) => {
    const { standIns } = await renderAtVolume(volumeRaw);
    const playHaptic = jest.spyOn(standIns.services.haptics, expected);
    await pressControl('button', 'Volume up');
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });
});

describe('dial and fader', () => {
  test.each([
    { actionName: 'increment', expected: 53 },
    { actionName: 'decrement', expected: 52 },
  ])('the $actionName accessibility action sets $expected', async ({ actionName, expected }) => {
    const { simulator } = await renderConnectedApp();
    fireEvent(getVolumeControl(), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime(REPLY_DURATION_MS);
    expect(simulator.getState().zones.main.volumeRaw).toBe(expected);
  });

  test('the preference replaces the dial with the fader', async () => {
    await renderWithFader();
    expect(screen.UNSAFE_queryAllByType(VolumeFader)).toHaveLength(1);
  });

  test('a drag over 9.8 dB of the fader sets the last half step that it passed', async () => {
    const { simulator } = await renderWithFader();
    await dragFader(100, 135);
    expect(simulator.getState().zones.main.volumeRaw).toBe(62);
  });

  test('a drag past the limit ends at the limit', async () => {
    const { listCommands } = await renderWithFader();
    await dragFader(100, 200);
    expect(listCommands().at(-1)).toBe('MV70');
  });

  test('the readout follows the receiver’s own knob', async () => {
    const { simulator } = await renderConnectedApp();
    await applyOutsideChange(() => simulator.turnVolumeKnob(41));
    expect(screen.getByText('−39.0')).toBeOnTheScreen();
  });
});

describe('a change that the receiver ignores', () => {
  async function pressIgnoredStep() {
    const { simulator } = await renderConnectedApp();
    simulator.setFaults({ ignoredCommandPrefixes: ['MV53'] });
    fireEvent.press(screen.getByRole('button', { name: 'Volume up' }));
  }

  test('is shown at once', async () => {
    await pressIgnoredStep();
    await advanceTime(0);
    expect(getSpokenVolume()).toBe('minus 27 decibels');
  });

  test('is still shown just before 2 s', async () => {
    await pressIgnoredStep();
    await advanceTime(1_900);
    expect(getSpokenVolume()).toBe('minus 27 decibels');
  });

  test('is reverted with a toast after 2 s', async () => {
    await pressIgnoredStep();
    await advanceTime(2_100);
    expect(getSpokenVolume()).toBe('minus 27.5 decibels');
    expect(screen.getByText(/didn’t .* the volume/)).toBeOnTheScreen();
  });
});

describe('a volume that another controller set above the limit', () => {
  async function renderAboveLimit() {
    const app = await renderConnectedApp();
    await applyOutsideChange(() => app.simulator.turnVolumeKnob(80));
    await advanceTime(500);
    return app;
  }

  test('is shown as it is, with a warning', async () => {
    await renderAboveLimit();
    expect(getSpokenVolume()).toBe('0 decibels, above the limit');
    expect(screen.getByText('Above your limit')).toBeOnTheScreen();
  });

  test.each([
    { name: 'Volume up', expected: [] },
    { name: 'Volume down', expected: ['MV70'] },
    { name: 'Lower', expected: ['MV70'] },
    { name: 'Mute', expected: ['MUON'] },
  ])('$name sends $expected', async ({ name, expected }) => {
    const { listCommands } = await renderAboveLimit();
    await pressControl('button', name);
    expect(listCommands()).toEqual(expected);
  });

  test('stays muted when it is lowered', async () => {
    const { simulator } = await renderAboveLimit();
    await pressControl('button', 'Mute');
    await pressControl('button', 'Lower', 1_000);
    expect(simulator.getState().zones.main).toMatchObject({ volumeRaw: 70, mute: true });
  });

  test('has no warning once it is lowered', async () => {
    await renderAboveLimit();
    await pressControl('button', 'Lower');
    expect(screen.queryByText('Above your limit')).toBeNull();
  });

  test('leaves the input tile available', async () => {
    await renderAboveLimit();
    expect(screen.getByRole('button', { name: 'Input HEOS Music' })).toBeEnabled();
  });
});

test('a volume change renders only the volume control again', async () => {
  await renderConnectedApp({ scenes: [{ name: 'Movie night' }] });
  const listInstances = (root) => root.findAll(() => true);
  // A component that renders gives each of its children a new props object.
  const previousProps = new Map(
    listInstances(screen.UNSAFE_root).map((instance) => [instance, instance.props]),
  );
  await pressControl('button', 'Volume up');
  // Includes the delayed save of the last known state.
  await advanceTime(5_000);

  const volumeInstances = new Set(listInstances(screen.UNSAFE_getByType(MainVolumeControl)));
  const renderedInstances = listInstances(screen.UNSAFE_root).filter(
    (instance) => previousProps.get(instance) !== instance.props,
  );
  const otherTypes = renderedInstances
    .filter((instance) => !volumeInstances.has(instance))
    .map(({ type }) => type.displayName ?? type.name ?? type);
  expect(renderedInstances.length).toBeGreaterThan(0);
  expect(otherTypes).toEqual([]);
});
