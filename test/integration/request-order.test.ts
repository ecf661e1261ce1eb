import { addSampleScene } from '../../dev/sample-data';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import type { Action } from '../../src/domain/action';
import {
  createSelectInput,
  createSetMute,
  createSetPower,
  createSetVolume,
  createStepVolume,
  IN_STANDBY,
} from '../support/actions';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

const ALL_OFF: Action = { type: 'turnAllZonesOff' };
const MUTED = { initialState: { zones: { main: { mute: true } } } };
const SCENE: Action = { type: 'runSceneByName', name: 'Movie night' };

function createSelectMode(soundMode: string): Action {
  return { type: 'selectSoundMode', soundMode };
}

/** Starts all actions in one task, and returns once the receiver has settled. */
async function runBurst(actions: Action[], options?: Partial<SimulatorOptions>) {
  const context = await createConnectedRuntime(options);
  addSampleScene(context.store, context.receiverId, { inputCode: 'BD', volumeRaw: 60 });
  const results = await settlePromise(
    Promise.all(actions.map((action) => context.runtime.executeAction(action))),
  );
  await jest.advanceTimersByTimeAsync(8_000);
  const { zones, soundMode } = context.simulator.getState();
  return {
    ...zones.main,
    isZone2On: zones.zone2.power,
    soundMode,
    commands: context.listCommands(),
    failures: results.filter((result) => !result.isSuccess),
  };
}

describe('a volume step that waits for power-on', () => {
  test('does not cancel a later mute', async () => {
    const actions = [createSetPower(true), createStepVolume(1), createSetMute(true)];
    expect(await runBurst(actions, IN_STANDBY)).toMatchObject({ mute: true, failures: [] });
  });

  test('is not added to a later volume', async () => {
    const actions = [createSetPower(true), createStepVolume(10), createSetVolume(20)];
    expect(await runBurst(actions, IN_STANDBY)).toMatchObject({ volumeRaw: 20, failures: [] });
  });

  test('is added to another waiting step', async () => {
    const actions = [createSetPower(true), createStepVolume(-1), createStepVolume(-1)];
    expect(await runBurst(actions, IN_STANDBY)).toMatchObject({ volumeRaw: 50.5, failures: [] });
  });
});

test('a cold mute toggle does not reverse a later mute', async () => {
  const { runtime, standIns, simulator } = await createConnectedRuntime();
  standIns.isForeground.setState(false);
  void runtime.executeAction({ type: 'toggleMute', zone: 'main' }, { isExternal: true });
  await settlePromise(runtime.executeAction(createSetMute(true), { isExternal: true }));
  await jest.advanceTimersByTimeAsync(3_000);
  expect(simulator.getState().zones.main.mute).toBe(true);
});

test('a redundant mute does not fail when a later volume cancels it', async () => {
  const actions = [createSetMute(true), createSetVolume(40)];
  expect(await runBurst(actions, MUTED)).toMatchObject({ volumeRaw: 40, failures: [] });
});

describe('a sound mode', () => {
  test('is not replaced by an older group selection', async () => {
    const actions = [createSelectMode('GAME'), createSelectMode('DIRECT')];
    expect(await runBurst(actions)).toMatchObject({ soundMode: 'DIRECT', failures: [] });
  });

  test('waits for an input change that would override it', async () => {
    const actions = [createSelectInput('BD'), createSelectMode('DIRECT')];
    const outcome = await runBurst(actions, { inputSwitchDelayMs: 1_000 });
    expect(outcome).toMatchObject({ soundMode: 'DIRECT', failures: [] });
  });

  test('is not sent after a later power-off', async () => {
    const actions = [createSelectMode('GAME'), createSetPower(false)];
    expect(await runBurst(actions)).toMatchObject({ commands: ['ZMOFF'], failures: [] });
  });
});

describe('a power-on after "All off"', () => {
  test.each([
    { condition: 'the main zone plays', zones: {} },
    { condition: 'the receiver is in standby', zones: { main: { power: false } } },
    { condition: 'only Zone 2 plays', zones: { main: { power: false }, zone2: { power: true } } },
  ])('leaves only the main zone on when $condition', async ({ zones }) => {
    const actions = [{ type: 'pressMenuKey', key: 'up' }, ALL_OFF, createSetPower(true)];
    const outcome = await runBurst(actions, { initialState: { zones } });
    expect(outcome).toMatchObject({ power: true, isZone2On: false, failures: [] });
  });
});

test('a power-off is not confirmed by a unit that reports standby while turning on', async () => {
  const outcome = await runBurst([createSetPower(true), createSetPower(false)], {
    ...IN_STANDBY,
    powerOnDelayMs: 4_000,
    latePowerOnValue: 'power',
    isAnsweringDuringPowerOn: true,
  });
  expect(outcome).toMatchObject({ power: false, failures: [] });
});

test('a volume that cancels a scene keeps the scene’s queued power-on', async () => {
  const actions = [{ type: 'pressMenuKey', key: 'up' }, SCENE, createSetVolume(20)];
  const outcome = await runBurst(actions, IN_STANDBY);
  expect(outcome).toMatchObject({ power: true, volumeRaw: 20, failures: [] });
});

test('a mute at any moment of a cold scene is not canceled by the scene', async () => {
  const unmutedDelaysMs = [];
  for (let delayMs = 0; delayMs < 600; delayMs += 25) {
    const { runtime, standIns, simulator, store, receiverId } = await createConnectedRuntime();
    addSampleScene(store, receiverId, { inputCode: 'NET', soundMode: null, volumeRaw: 30 });
    standIns.isForeground.setState(false);
    void runtime.executeAction(SCENE, { isExternal: true });
    await jest.advanceTimersByTimeAsync(delayMs);
    void runtime.executeAction(createSetMute(true), { isExternal: true });
    await jest.advanceTimersByTimeAsync(2_000);
    if (!simulator.getState().zones.main.mute) unmutedDelaysMs.push(delayMs);
  }
  expect(unmutedDelaysMs).toEqual([]);
});

test('a canceled scene’s mode is not resent after power-on', async () => {
  const { runtime, simulator, store, receiverId, listCommands } =
    await createConnectedRuntime(IN_STANDBY);
  addSampleScene(store, receiverId, { inputCode: 'NET', soundMode: 'GAME', volumeRaw: 60 });
  simulator.setFaults({ ignoredCommandPrefixes: ['MSGAME'] });
  void runtime.executeAction(SCENE);
  await jest.advanceTimersByTimeAsync(1_600);
  void runtime.executeAction(createSetVolume(20));
  await jest.advanceTimersByTimeAsync(8_000);
  expect(listCommands()).toEqual(['ZMON', 'MSGAME', 'MV20']);
});
