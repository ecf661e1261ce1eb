import { MODELS } from '../../src/demo/models';
import { createConnectedRuntime } from '../support/connected-runtime';

const ON_FILM = { initialState: { zones: { main: { inputCode: 'MPLAY' } } } };

function createSelectMode(soundMode: string) {
  return { type: 'selectSoundMode', soundMode } as const;
}

test.each(['MUSIC', 'GAME', 'AUTO', 'DTS SURROUND', 'PURE DIRECT', 'MCH STEREO'])(
  'confirms %s, whatever name the receiver reports for it',
  async (command) => {
    const { runAction, client, simulator } = await createConnectedRuntime(ON_FILM);
    const { isSuccess } = await runAction(createSelectMode(command));
    await jest.advanceTimersByTimeAsync(500);
    expect([isSuccess, client.getState().displayed.soundMode]).toEqual([
      true,
      simulator.getState().soundMode,
    ]);
  },
);

test('does not send a group command while its group is active', async () => {
  const { runAction, listCommands } = await createConnectedRuntime(ON_FILM);
  await runAction(createSelectMode('MOVIE'));
  expect(listCommands()).toEqual([]);
});

test('sends a group command once for two quick presses', async () => {
  const { runtime, runAction, listCommands } = await createConnectedRuntime(ON_FILM);
  void runtime.executeAction(createSelectMode('MUSIC'));
  await runAction(createSelectMode('MUSIC'));
  await jest.advanceTimersByTimeAsync(3_000);
  expect(listCommands()).toEqual(['MSMUSIC']);
});

test('remembers the group on a receiver that does not report it', async () => {
  const { runAction, listCommands } = await createConnectedRuntime({ model: MODELS.avrX2000 });
  await runAction(createSelectMode('MUSIC'));
  await jest.advanceTimersByTimeAsync(10_000);
  await runAction(createSelectMode('MUSIC'));
  expect(listCommands()).toEqual(['MSMUSIC']);
});

test('selects the group before a mode of another group', async () => {
  const { runAction, listCommands } = await createConnectedRuntime(ON_FILM);
  await runAction({ ...createSelectMode('MCH STEREO'), group: 'music' });
  expect(listCommands()).toEqual(['MSMUSIC', 'MSMCH STEREO']);
});

test('fails when the receiver ignores the mode', async () => {
  const { runAction, simulator } = await createConnectedRuntime(ON_FILM);
  simulator.setFaults({ ignoredCommandPrefixes: ['MSSTEREO'] });
  expect((await runAction(createSelectMode('STEREO'))).isSuccess).toBe(false);
});

describe('during All Zone Stereo', () => {
  async function selectModeDuringAllZoneStereo() {
    const context = await createConnectedRuntime();
    context.simulator.pressRemoteCommand('MNZST ON');
    await jest.advanceTimersByTimeAsync(500);
    return { ...context, result: await context.runAction(createSelectMode('MOVIE')) };
  }

  test('turns it off before the mode change', async () => {
    const { listCommands } = await selectModeDuringAllZoneStereo();
    expect(listCommands()).toEqual(['MNZST OFF', 'MSMOVIE']);
  });

  test('says that it was turned off', async () => {
    const { result } = await selectModeDuringAllZoneStereo();
    expect(result).toMatchObject({
      isWarning: true,
      message: expect.stringContaining('All Zone Stereo'),
    });
  });
});
