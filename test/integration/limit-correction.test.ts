import { addSampleScene, addSimulatedReceiver } from '../../dev/sample-data';
import { updatePreferences } from '../../src/storage/preferences';
import { createSetPower, createSetVolume, IN_STANDBY } from '../support/actions';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

const NIGHT_MODE_ON = { type: 'setNightMode', isOn: true } as const;
const MUTED = { initialState: { zones: { main: { mute: true } } } };

describe('a power-on level that is set late and not reported', () => {
  const LATE_LEVEL = {
    ...IN_STANDBY,
    powerOnVolumeRaw: 80,
    powerOnDelayMs: 5_000,
    latePowerOnValue: 'volume',
    isAnsweringDuringPowerOn: true,
  } as const;

  test('is lowered within 1 s', async () => {
    const { runtime, simulator } = await createConnectedRuntime(LATE_LEVEL);
    void runtime.executeAction(createSetPower(true));
    await jest.advanceTimersByTimeAsync(6_000);
    expect(simulator.getState().zones.main.volumeRaw).toBe(70);
  });

  test('is lowered before a widget request ends and closes the socket', async () => {
    const { runtime, standIns, simulator } = await createConnectedRuntime(LATE_LEVEL);
    standIns.isForeground.setState(false);
    await settlePromise(runtime.executeAction(createSetPower(true), { isExternal: true }));
    const { volumeRaw } = simulator.getState().zones.main;
    expect([volumeRaw, simulator.getOpenSocketCount()]).toEqual([70, 0]);
  });

  test('is lowered after the app has gone to the background', async () => {
    const { runAction, standIns, simulator } = await createConnectedRuntime(LATE_LEVEL);
    await runAction(createSetPower(true));
    standIns.isForeground.setState(false);
    await jest.advanceTimersByTimeAsync(6_000);
    const { volumeRaw } = simulator.getState().zones.main;
    expect([volumeRaw, simulator.getOpenSocketCount()]).toEqual([70, 0]);
  });

  test('is replaced by a scene whose volume equals the one before standby', async () => {
    const { runAction, simulator, store, receiverId } = await createConnectedRuntime({
      ...LATE_LEVEL,
      powerOnVolumeRaw: 65,
    });
    const fields = { inputCode: 'BD', soundMode: null, volumeRaw: 52.5 };
    await runAction({ type: 'runScene', sceneId: addSampleScene(store, receiverId, fields).id });
    expect(simulator.getState().zones.main.volumeRaw).toBe(52.5);
  });
});

test('power-on warns when the volume cannot be read', async () => {
  const { runAction, simulator } = await createConnectedRuntime(IN_STANDBY);
  simulator.setFaults({ ignoredCommandPrefixes: ['MV'] });
  expect(await runAction(createSetPower(true))).toEqual({
    isSuccess: true,
    isWarning: true,
    message: 'Living Room is on. Its volume couldn’t be checked against your limit.',
  });
});

test('a correction mutes again although the app goes to the background', async () => {
  const { store, standIns, simulator } = await createConnectedRuntime(MUTED);
  updatePreferences(store, { isNightModeOn: true });
  await jest.advanceTimersByTimeAsync(60);
  standIns.isForeground.setState(false);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(simulator.getState().zones.main).toMatchObject({ volumeRaw: 45, mute: true });
});

test('a volume command that cancels mute without any report is followed by a query', async () => {
  const { runtime, simulator, client, writes } = await createConnectedRuntime(MUTED);
  const isMuteQueried = () => writes.some(({ line }) => line === 'MU?');
  simulator.setFaults({ shouldDropReply: () => !isMuteQueried() });
  void runtime.executeAction(createSetVolume(40));
  await jest.advanceTimersByTimeAsync(300);
  expect(client.getState().displayed.zones.main.mute).toBe(false);
});

describe('Night Mode by voice with a second receiver', () => {
  async function createTwoReceivers() {
    const context = await createConnectedRuntime();
    const { runtime, standIns, store } = context;
    runtime.selectReceiver(addSimulatedReceiver(store, standIns.study));
    await jest.advanceTimersByTimeAsync(3_000);
    standIns.study.turnVolumeKnob(60);
    standIns.isForeground.setState(false);
    return context;
  }

  test('answers within 1 s while the second one is silent', async () => {
    const { runtime, standIns } = await createTwoReceivers();
    standIns.study.setFaults({ isSilent: true });
    const onResult = jest.fn();
    void runtime.executeAction(NIGHT_MODE_ON, { isExternal: true }).then(onResult);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ isSuccess: true }));
  });

  test('answers only after a slow second one has been lowered', async () => {
    const { runtime, standIns } = await createTwoReceivers();
    standIns.study.setFaults({ extraReplyDelayMs: 450 });
    await settlePromise(runtime.executeAction(NIGHT_MODE_ON, { isExternal: true }));
    expect(standIns.study.getState().zones.main.volumeRaw).toBe(45);
  });
});

test('a power-off discards a queued correction', async () => {
  const { runtime, listCommands } = await createConnectedRuntime(MUTED);
  void runtime.executeAction(NIGHT_MODE_ON);
  await jest.advanceTimersByTimeAsync(30);
  void runtime.executeAction(createSetPower(false));
  await jest.advanceTimersByTimeAsync(8_000);
  expect(listCommands()).toEqual(['ZMOFF']);
});
