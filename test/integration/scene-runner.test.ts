import { addSampleScene } from '../../dev/sample-data';
import { Runtime } from '../../src/actions/runtime';
import { MODELS } from '../../src/demo/models';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import type { SceneFields } from '../../src/domain/scene';
import { saveSoundFavorite } from '../../src/storage/sound-favorites';
import { createSetMute, createSetPower, createSetVolume, IN_STANDBY } from '../support/actions';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

const GAMING = { name: 'Gaming', inputCode: 'GAME1', volumeRaw: 60, soundMode: 'GAME' };

async function createSceneRuntime(
  fields: Partial<SceneFields>,
  options?: Partial<SimulatorOptions>,
) {
  const context = await createConnectedRuntime(options);
  const scene = addSampleScene(context.store, context.receiverId, { ...GAMING, ...fields });
  const action = { type: 'runScene', sceneId: scene.id } as const;
  return { ...context, action, runScene: () => context.runAction(action) };
}

test('sends power, input, sound mode, volume and Zone 2 in that order', async () => {
  const { runScene, listCommands } = await createSceneRuntime({ zone2Action: 'on' }, IN_STANDBY);
  await runScene();
  expect(listCommands()).toEqual(['ZMON', 'SIGAME1', 'MSGAME', 'MV60', 'Z2ON']);
});

test('sends a lower volume before the input', async () => {
  const { runScene, listCommands } = await createSceneRuntime({ volumeRaw: 30 });
  await runScene();
  expect(listCommands()).toEqual(['MV30', 'SIGAME1', 'MSGAME']);
});

test('compares its volume with the power-on level, not with the volume before standby', async () => {
  const { runScene, listCommands } = await createSceneRuntime(
    {},
    { ...IN_STANDBY, powerOnVolumeRaw: 65 },
  );
  await runScene();
  expect(listCommands()).toEqual(['ZMON', 'MV60', 'SIGAME1', 'MSGAME']);
});

test.each([
  { powerOnDelayMs: 1_000, maxDurationMs: 1_610 },
  { powerOnDelayMs: 4_000, maxDurationMs: 5_810 },
])(
  'ends in the right state within $maxDurationMs ms after a delay of $powerOnDelayMs ms',
  async ({ powerOnDelayMs, maxDurationMs }) => {
    const { runtime, action, simulator } = await createSceneRuntime(
      {},
      { ...IN_STANDBY, powerOnDelayMs },
    );
    const onResult = jest.fn();
    void runtime.executeAction(action).then(onResult);
    await jest.advanceTimersByTimeAsync(maxDurationMs);
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ isSuccess: true }));
    expect(simulator.getState()).toMatchObject({
      zones: { main: { power: true, inputCode: 'GAME1', volumeRaw: 60 } },
      soundModeGroup: 'GAM',
    });
  },
);

test('ends in the right mode when an input change takes 1 s', async () => {
  const { runScene, simulator } = await createSceneRuntime({}, { inputSwitchDelayMs: 1_000 });
  const { isSuccess } = await runScene();
  expect([isSuccess, simulator.getState().soundModeGroup]).toEqual([true, 'GAM']);
});

test.each(['GAME', 'AUTO', 'STEREO', 'DOLBY DIGITAL'])(
  'sends nothing when a scene with %s runs again',
  async (soundMode) => {
    const { runScene, listCommands, writes } = await createSceneRuntime({ soundMode });
    await runScene();
    writes.length = 0;
    const { isSuccess } = await runScene();
    expect([isSuccess, listCommands()]).toEqual([true, []]);
  },
);

test('keeps the mode when it runs again on a receiver that does not report the group', async () => {
  const { runScene, simulator } = await createSceneRuntime(
    { inputCode: 'BD', soundMode: 'MUSIC' },
    { model: MODELS.avrX2000 },
  );
  await runScene();
  const { soundMode } = simulator.getState();
  await jest.advanceTimersByTimeAsync(10_000);
  await runScene();
  expect(simulator.getState().soundMode).toBe(soundMode);
});

test('runs at the limit when its volume exceeds it', async () => {
  const { runScene, runAction } = await createSceneRuntime({});
  await runAction({ type: 'setNightMode', isOn: true });
  expect((await runScene()).message).toBe('Gaming is on at −35 dB, your Night Mode limit.');
});

test('unmutes a receiver that already has its volume', async () => {
  const { runScene, simulator } = await createSceneRuntime(
    { volumeRaw: 52.5 },
    { initialState: { zones: { main: { mute: true } } } },
  );
  await runScene();
  expect(simulator.getState().zones.main.mute).toBe(false);
});

test.each([
  { inputCode: 'DVD', cause: 'unknown' },
  { inputCode: 'AUX1', cause: 'hidden' },
])('warns about an input that is $cause and runs the rest', async ({ inputCode }) => {
  const { runScene, listCommands } = await createSceneRuntime({ inputCode });
  const result = await runScene();
  expect([result.isSuccess, result.isWarning, listCommands()]).toEqual([
    true,
    true,
    ['MSGAME', 'MV60'],
  ]);
});

test('names a failed step and runs the rest', async () => {
  const { runScene, simulator } = await createSceneRuntime({});
  simulator.setFaults({ ignoredCommandPrefixes: ['SIGAME1'] });
  const result = await runScene();
  expect([result.message, simulator.getState().zones.main.volumeRaw]).toEqual([
    'Living Room didn’t change the input. Try again.',
    60,
  ]);
});

test('resends a step that the receiver ignored', async () => {
  const { runtime, action, simulator } = await createSceneRuntime({});
  simulator.setFaults({ ignoredCommandPrefixes: ['SIGAME1'] });
  void runtime.executeAction(action);
  await jest.advanceTimersByTimeAsync(2_000);
  simulator.setFaults({ ignoredCommandPrefixes: [] });
  await jest.advanceTimersByTimeAsync(500);
  expect(simulator.getState().zones.main.inputCode).toBe('GAME1');
});

test('sets Zone 2’s input and volume when it turns it on', async () => {
  const { runScene, simulator } = await createSceneRuntime({
    zone2Action: 'on',
    zone2InputCode: 'NET',
    zone2VolumeRaw: 90,
  });
  await runScene();
  expect(simulator.getState().zones.zone2).toMatchObject({
    power: true,
    inputCode: 'NET',
    volumeRaw: 70,
  });
});

test('applies its sound favorite', async () => {
  const { runScene, simulator, store, receiverId } = await createSceneRuntime({
    soundFavoriteSlot: 1,
  });
  const settings = { dynamicEq: 'OFF', toneControl: 'ON', bass: 3 };
  saveSoundFavorite(store, {
    receiverId,
    slot: 1,
    name: 'Warm',
    soundMode: null,
    settings,
    channelTrims: {},
  });
  await runScene();
  expect(simulator.getState().settings).toMatchObject({
    dynamicEq: 'OFF',
    toneControl: 'ON',
    bass: '53',
  });
});

describe('while a scene is running', () => {
  async function startSlowScene() {
    const context = await createSceneRuntime({}, { inputSwitchDelayMs: 250 });
    const sceneResult = context.runtime.executeAction(context.action);
    await jest.advanceTimersByTimeAsync(100);
    return { ...context, sceneResult };
  }

  test('the user’s own volume cancels the remaining steps', async () => {
    const { runAction, listCommands } = await startSlowScene();
    await runAction(createSetVolume(20));
    await jest.advanceTimersByTimeAsync(7_000);
    expect(listCommands()).toEqual(['SIGAME1', 'MV20']);
  });

  test('the user’s mute is not canceled by its volume', async () => {
    const { runAction, simulator } = await startSlowScene();
    await runAction(createSetMute(true));
    await jest.advanceTimersByTimeAsync(7_000);
    expect(simulator.getState().zones.main.mute).toBe(true);
  });

  test('turning the receiver off cancels the remaining steps', async () => {
    const { runAction, listCommands } = await startSlowScene();
    await runAction(createSetPower(false));
    await jest.advanceTimersByTimeAsync(7_000);
    expect(listCommands()).toEqual(['SIGAME1', 'ZMOFF']);
  });

  test('a new scene replaces it without an error', async () => {
    const { runAction, store, receiverId, sceneResult, listCommands } = await startSlowScene();
    const { id } = addSampleScene(store, receiverId, {
      inputCode: 'BD',
      volumeRaw: 55,
      soundMode: null,
    });
    await runAction({ type: 'runScene', sceneId: id });
    await jest.advanceTimersByTimeAsync(7_000);
    expect([(await sceneResult).isSuccess, listCommands().includes('MV60')]).toEqual([true, false]);
  });

  test('a suspension of over 30 s ends it, so that no step runs late', async () => {
    const { sceneResult, listCommands } = await startSlowScene();
    jest.setSystemTime(Date.now() + 30_000);
    await jest.advanceTimersByTimeAsync(7_000);
    expect([(await sceneResult).isSuccess, listCommands()]).toEqual([false, ['SIGAME1']]);
  });

  test('a lost connection ends it, and the reconnect does not resume it', async () => {
    const { simulator, sceneResult, listCommands } = await startSlowScene();
    simulator.closeConnections();
    await jest.advanceTimersByTimeAsync(10_000);
    expect([(await sceneResult).isSuccess, listCommands()]).toEqual([false, ['SIGAME1']]);
  });
});

test('turns All Zone Stereo off when a cold request needs another mode', async () => {
  const { runtime, action, standIns, simulator } = await createSceneRuntime({ inputCode: 'NET' });
  standIns.isForeground.setState(false);
  simulator.pressRemoteCommand('MNZST ON');
  await settlePromise(runtime.executeAction(action, { isExternal: true }));
  expect(simulator.getState().soundModeGroup).toBe('GAM');
});

test('turns All Zone Stereo off when it was already on before a restart', async () => {
  const { action, standIns, simulator, runtime } = await createSceneRuntime({ inputCode: 'NET' });
  simulator.pressRemoteCommand('MNZST ON');
  await jest.advanceTimersByTimeAsync(2_000);
  runtime.dispose();
  const restartedRuntime = new Runtime(standIns.services);
  await settlePromise(restartedRuntime.executeAction(action, { isExternal: true }));
  expect(simulator.getState().soundModeGroup).toBe('GAM');
});
