import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { MODELS } from '../../src/demo/models';
import { listReceivers } from '../../src/storage/receivers';
import { adjustControl, chooseRadio, pressButton, setSwitch } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { changeLimit, restartApp } from '../support/settings-actions';

function renderSettings(options: Parameters<typeof renderConnectedApp>[0] = {}) {
  return renderConnectedApp({ initialUrl: '/settings', ...options });
}

function renderSettingsAtVolume(volumeRaw: number) {
  return renderSettings({ simulator: { initialState: { zones: { main: { volumeRaw } } } } });
}

describe('after a restart', () => {
  test.each([
    { name: 'Volume limit', expected: 'Volume limit, −11 dB' },
    { name: 'Night limit', expected: 'Night limit, No schedule, −36 dB' },
  ] as const)('keeps the $name', async ({ name, expected }) => {
    const app = await renderSettings();
    await changeLimit(name, -2);
    await restartApp(app, '/settings');
    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  test.each(['Night Mode', 'Volume Guard'])('keeps %s on', async (name) => {
    const app = await renderSettings();
    await setSwitch(name, true);
    await restartApp(app, '/settings');
    expect(screen.getByRole('switch', { name })).toBeChecked();
  });

  test.each(['Fader', '0–98'])('keeps the choice %s', async (name) => {
    const app = await renderSettings();
    fireEvent.press(screen.getByRole('radio', { name }));
    await restartApp(app, '/settings');
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });
});

describe('the display unit', () => {
  test('applies to the limits', async () => {
    await renderSettings();
    fireEvent.press(screen.getByRole('radio', { name: '0–98' }));
    expect(screen.getByRole('button', { name: 'Volume limit, 70' })).toBeOnTheScreen();
  });

  test('is not offered for a receiver without a dB scale', async () => {
    await renderSettings({ simulator: { model: MODELS.mCr610 } });
    expect(screen.queryByRole('radio', { name: 'dB' })).toBeNull();
  });
});

describe('the volume limit', () => {
  test('lowers a playing zone once, on Save', async () => {
    const { listCommands } = await renderSettingsAtVolume(70);
    await changeLimit('Volume limit', -4);
    expect(listCommands()).toEqual(['MV68']);
    expect(screen.getByText(/The volume was lowered to the limit/)).toBeOnTheScreen();
  });

  test('sends nothing for a value that the editor only passed', async () => {
    const { listCommands } = await renderSettingsAtVolume(69);
    await pressButton(/^Volume limit/);
    adjustControl('Volume limit', -6);
    await advanceTime(1_000);
    adjustControl('Volume limit', 5);
    await pressButton('Save');
    expect(listCommands()).toEqual([]);
  });

  test('moves by half a decibel with the step buttons', async () => {
    await renderSettings({ initialUrl: '/volume-limit' });
    await pressButton('Increase Volume limit');
    expect(screen.getByRole('adjustable', { name: 'Volume limit' })).toHaveAccessibilityValue({
      text: 'minus 9.5 decibels',
    });
  });

  test('stays as it was when the user discards a change', async () => {
    await renderSettings();
    await pressButton(/^Volume limit/);
    adjustControl('Volume limit', -2);
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Volume limit, −10 dB' })).toBeOnTheScreen();
  });

  test('drops an unsaved change when another receiver becomes active', async () => {
    const { runtime, store, standIns } = await renderSettings({ initialUrl: '/volume-limit' });
    adjustControl('Volume limit', 4);
    act(() => runtime.selectReceiver(addSimulatedReceiver(store, standIns.study)));
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('counts the scenes above it', async () => {
    const scenes = [70, 70, 60].map((volumeRaw) => ({ volumeRaw }));
    await renderSettings({ initialUrl: '/volume-limit', scenes });
    adjustControl('Volume limit', -1);
    expect(screen.getByText(/^2 scenes are set louder/)).toBeOnTheScreen();
  });

  test('shows the limit of the receiver itself', async () => {
    const simulator = { volumeLimitsRaw: { main: 60 } };
    await renderSettings({ initialUrl: '/volume-limit', simulator });
    expect(screen.getByLabelText(/^Main.*, −20 dB$/)).toBeOnTheScreen();
  });

  test('is saved while the receiver is unreachable', async () => {
    const { simulator } = await renderSettings();
    act(() => simulator.setPluggedIn(false));
    await advanceTime(20_000);
    await changeLimit('Volume limit', -2);
    expect(screen.getByRole('button', { name: 'Volume limit, −11 dB' })).toBeOnTheScreen();
  });

  test('belongs to the named receiver when there are several', async () => {
    const { store, standIns } = await renderSettings();
    act(() => void addSimulatedReceiver(store, standIns.study));
    await changeLimit('Volume limit', -2);
    expect(screen.getByLabelText('Volume limit, Living Room, −11 dB')).toBeOnTheScreen();
    expect(listReceivers(store).find(({ name }) => name === 'Study')?.ceilingRaw).toBeNull();
  });
});

describe('Volume Guard', () => {
  async function turnKnob(simulator, volumeRaw: number) {
    act(() => simulator.turnVolumeKnob(volumeRaw));
    await advanceTime(1_000);
  }

  test('is off at first', async () => {
    const { simulator, listCommands } = await renderSettings();
    await turnKnob(simulator, 75);
    expect(listCommands()).toEqual([]);
  });

  test('lowers a volume that another remote raised, and says so', async () => {
    const { simulator } = await renderSettings();
    await setSwitch('Volume Guard', true);
    await turnKnob(simulator, 75);
    expect(simulator.getState().zones.main.volumeRaw).toBe(70);
    expect(screen.getByText('Volume Guard lowered the volume to −10 dB.')).toBeOnTheScreen();
  });

  test('stops after three corrections in a minute', async () => {
    const { simulator, listCommands } = await renderSettings();
    await setSwitch('Volume Guard', true);
    for (const volumeRaw of [72, 73, 74, 75]) await turnKnob(simulator, volumeRaw);
    expect(listCommands()).toEqual(['MV70', 'MV70', 'MV70']);
    expect(screen.getByText(/Volume Guard has stepped back/)).toBeOnTheScreen();
  });
});

describe('the information pages', () => {
  test('About shows the version', async () => {
    await renderSettings();
    await pressButton('About, 1.0.0');
    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  test('a package opens its copyright line and license text', async () => {
    await renderSettings({ initialUrl: '/about' });
    await pressButton('Open-source licenses');
    await pressButton('react, MIT');
    expect(screen.getByText(/^Copyright \(c\) Meta.*Permission is hereby/s)).toBeOnTheScreen();
  });

  test.each([
    { operatingSystem: 'ios', topic: 'Controls', expected: 'Control Center' },
    { operatingSystem: 'android', topic: 'Tiles', expected: 'Quick Settings' },
  ] as const)(
    'the widget help for $operatingSystem describes $expected',
    async ({ operatingSystem, topic, expected }) => {
      const { standIns } = await renderSettings();
      standIns.services.operatingSystem = operatingSystem;
      await pressButton(/^Widgets and/);
      chooseRadio(topic);
      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});
