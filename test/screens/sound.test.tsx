import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { adjustControl, pressControl, REPLY_DURATION_MS, setSwitch } from '../support/controls';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';

const STANDBY = { zones: { main: { power: false } } };

function renderSound(simulator = {}, faults = {}) {
  return renderConnectedApp({ initialUrl: '/sound', simulator, faults });
}

async function incrementValue(name: string) {
  adjustControl(name, 1);
  await advanceTime(REPLY_DURATION_MS);
}

async function pressRemoteCommands(simulator, ...lines: string[]) {
  lines.forEach((line) => simulator.pressRemoteCommand(line));
  await advanceTime(1_000);
}

describe('settings', () => {
  test('sends a switch', async () => {
    const { listCommands } = await renderSound();
    await setSwitch('Dynamic EQ', false);
    expect(listCommands()).toEqual(['PSDYNEQ OFF']);
  });

  test('sends a choice from the row that names the MultEQ tier', async () => {
    const { listCommands } = await renderSound();
    await pressControl('button', 'MultEQ XT32, Reference');
    await pressControl('radio', 'Flat');
    expect(listCommands()).toEqual(['PSMULTEQ:FLAT']);
  });

  test('sends a level', async () => {
    const { listCommands } = await renderSound();
    await incrementValue('Subwoofer level');
    expect(listCommands()).toEqual(['PSSWL 505']);
  });

  test('steps the tone of a CD receiver by 2 dB', async () => {
    const { listCommands } = await renderSound({ model: MODELS.mCr610 });
    await incrementValue('Bass');
    expect(listCommands()).toEqual(['PSBAS 52']);
  });

  test('selects a Dirac slot by its name', async () => {
    const { listCommands } = await renderSound();
    await pressControl('button', 'Filter, Off');
    await pressControl('radio', 'Cinema');
    expect(listCommands()).toEqual(['PSDIRAC 1']);
  });

  test('disables an empty Dirac slot', async () => {
    await renderSound();
    await pressControl('button', 'Filter, Off');
    expect(screen.getByRole('radio', { name: 'Slot 3, No filter in this slot' })).toBeDisabled();
  });

  test('disables a blocked control and says why', async () => {
    await renderSound();
    expect(screen.getByLabelText('Bass, Turn off Dynamic EQ to adjust, 0 dB')).toBeDisabled();
  });

  test('adjusts the tone once MultEQ is off', async () => {
    const { simulator } = await renderSound();
    await pressRemoteCommands(simulator, 'PSMULTEQ:OFF', 'PSTONE CTRL ON');
    await incrementValue('Treble');
    expect(simulator.getState().settings.treble).toBe('51');
  });

  test('reverts a change that the receiver ignores, and says so', async () => {
    await renderSound({}, { ignoredCommandPrefixes: ['ECOOFF'] });
    await pressControl('button', 'ECO mode, Automatic');
    await pressControl('radio', 'Off', 2_500);
    expect(screen.getByText(/didn’t change ECO mode/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'ECO mode, Automatic' })).toBeOnTheScreen();
  });

  test('shows a change whose report was lost when the screen opens', async () => {
    const { simulator } = await renderConnectedApp();
    simulator.setFaults({ shouldDropReply: (line) => line.startsWith('PSDYNVOL') });
    await pressRemoteCommands(simulator, 'PSDYNVOL HEV');
    simulator.setFaults({ shouldDropReply: () => false });
    act(() => router.push('/sound'));
    await advanceTime(1_000);
    expect(screen.getByRole('button', { name: 'Dynamic Volume, Heavy' })).toBeOnTheScreen();
  });
});

describe('channel levels', () => {
  test('follows the speakers of the sound mode', async () => {
    const { simulator } = await renderSound();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    await pressRemoteCommands(simulator, 'MSMCH STEREO');
    expect(screen.getAllByRole('radio')).toHaveLength(12);
  });

  test('trims the selected speaker', async () => {
    const { listCommands } = await renderSound();
    await pressControl('radio', /Front right$/);
    await incrementValue('Front right channel');
    expect(listCommands()).toEqual(['CVFR 505']);
  });

  test('resets only the trimmed channels', async () => {
    const { simulator, listCommands } = await renderSound();
    await pressRemoteCommands(simulator, 'CVFL 52', 'CVSW 475');
    await pressControl('button', 'Reset all to 0 dB');
    expect(listCommands()).toEqual(['CVFL 50', 'CVSW 50']);
  });

  test('undoes a reset', async () => {
    const { simulator, listCommands } = await renderSound();
    await pressRemoteCommands(simulator, 'CVFL 52');
    await pressControl('button', 'Reset all to 0 dB');
    await pressControl('button', 'Undo');
    expect(listCommands()).toEqual(['CVFL 50', 'CVFL 52']);
  });

  test('disables the trims under Active Room Treatment and says why', async () => {
    await renderSound({ initialState: { settings: { diracSlot: '2' } } });
    expect(screen.getByText('Turn off Dirac Active Room Treatment to adjust.')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: 'Front left channel' })).toBeDisabled();
  });
});

describe('states', () => {
  test('shows no room correction on a stereo receiver', async () => {
    await renderSound({ model: MODELS.dra800h });
    expect(screen.getByRole('adjustable', { name: 'Bass' })).toBeEnabled();
    expect(screen.queryByText(/Audyssey|Dirac/)).toBeNull();
  });

  test('says when a receiver has nothing to adjust', async () => {
    await renderSound({ model: { ...MODELS.mCr610, settings: {} } });
    await advanceTime(3_000);
    expect(screen.getByText('Nothing to adjust here')).toBeOnTheScreen();
  });

  test('gains the controls of a receiver that was added in standby once it is on', async () => {
    await renderSound({ initialState: STANDBY });
    expect(screen.queryByText('Audyssey')).toBeNull();
    await pressControl('button', 'Turn on', 6_000);
    expect(screen.getByRole('switch', { name: 'Dynamic EQ' })).toBeEnabled();
  });

  test('offers no control while another app holds the control port', async () => {
    await renderSound({}, { isControlPortRefused: true });
    expect(screen.getByText('Another app is controlling the receiver')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('disables the controls when the receiver becomes unreachable', async () => {
    const { simulator } = await renderSound();
    simulator.setFaults({ isSilent: true });
    await advanceTime(3_000);
    expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'MultEQ XT32, Reference' })).toBeDisabled();
  });

  test('shows that it is reading while the first connection is pending', async () => {
    const { persistence, unmount } = await renderSound();
    unmount();
    await renderApp({ initialUrl: '/sound', persistence, simulator: { replyLatencyMs: 1_000 } });
    expect(screen.getByText('Reading sound settings…')).toBeOnTheScreen();
  });

  test('shows no values for a receiver that has not answered since the start', async () => {
    await renderSound({}, { isSilent: true });
    await advanceTime(5_000);
    expect(screen.getByText('Waiting for the receiver')).toBeOnTheScreen();
  });

  test.each([
    { name: /^Signal details/, pathname: '/signal' },
    { name: /^Sound check/, pathname: '/sound-check' },
    { name: /^Blind comparison/, pathname: '/sound-comparison' },
  ])('leads to $pathname', async ({ name, pathname }) => {
    await renderSound();
    await pressControl('button', name);
    expect(screen).toHavePathname(pathname);
  });
});

describe('favorites', () => {
  async function submitName(name: string) {
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)!);
    await advanceTime(0);
  }

  async function renderWithFavorite() {
    const app = await renderSound();
    await pressControl('button', 'Save this sound');
    await submitName(' Films ');
    return app;
  }

  async function chooseFavoriteAction(name: string) {
    await pressControl('button', 'Edit favorites');
    fireEvent.press(screen.getAllByRole('button', { name: 'Films' }).at(-1)!);
    await pressControl('button', name);
  }

  const getFavoriteChip = (name = 'Films') => screen.getByRole('button', { name });

  test('marks a favorite only while the sound matches it', async () => {
    const { simulator } = await renderWithFavorite();
    expect(getFavoriteChip()).toBeSelected();
    await pressRemoteCommands(simulator, 'CVFL 52');
    expect(getFavoriteChip()).not.toBeSelected();
  });

  test('applies its sound after a restart, and no volume, input or device setting', async () => {
    const { persistence, unmount } = await renderWithFavorite();
    await advanceTime(2_000);
    unmount();
    const { simulator, writes, listCommands } = await renderApp({
      initialUrl: '/sound',
      persistence,
    });
    await advanceTime(3_000);
    await pressRemoteCommands(
      simulator,
      'MV40',
      'ECOOFF',
      'MSMCH STEREO',
      'PSDYNVOL HEV',
      'CVFL 52',
    );
    writes.length = 0;
    await pressControl('button', 'Films', 3_000);
    expect(listCommands()).toEqual(['MSSTEREO', 'PSDYNVOL OFF', 'CVFL 50']);
  });

  test('shows that a favorite is being applied', async () => {
    const { simulator } = await renderWithFavorite();
    await pressRemoteCommands(simulator, 'PSDYNVOL HEV');
    simulator.setFaults({ extraReplyDelayMs: 200 });
    await pressControl('button', 'Films', 100);
    expect(getFavoriteChip()).toBeBusy();
  });

  test('overwrites a favorite with the current sound', async () => {
    const { simulator } = await renderWithFavorite();
    await pressRemoteCommands(simulator, 'PSDYNVOL HEV');
    await chooseFavoriteAction('Replace with the current sound');
    expect(getFavoriteChip()).toBeSelected();
  });

  test('undoes an overwrite', async () => {
    const { simulator } = await renderWithFavorite();
    await pressRemoteCommands(simulator, 'PSDYNVOL HEV');
    await chooseFavoriteAction('Replace with the current sound');
    await pressControl('button', 'Undo');
    expect(getFavoriteChip()).not.toBeSelected();
  });

  test('offers no fourth favorite', async () => {
    await renderWithFavorite();
    for (const name of ['Late TV', 'Records']) {
      await pressControl('button', 'Save this sound');
      await submitName(name);
    }
    expect(screen.queryByRole('button', { name: 'Save this sound' })).toBeNull();
  });

  test('renames a favorite', async () => {
    await renderWithFavorite();
    await chooseFavoriteAction('Rename');
    await submitName('Late TV');
    expect(getFavoriteChip('Late TV')).toBeSelected();
  });

  test('refuses the name of another favorite, whatever its case and accents', async () => {
    await renderWithFavorite();
    await pressControl('button', 'Save this sound');
    await submitName('fílms');
    expect(screen.getByText('Another favorite has this name.')).toBeOnTheScreen();
  });
});
