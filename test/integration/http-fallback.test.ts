import { addSampleScene } from '../../dev/sample-data';
import { testConnection } from '../../src/actions/connection-test';
import type { SimulatorFaults } from '../../src/demo/simulator-faults';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import {
  createSelectInput,
  createSetMute,
  createSetPower,
  createSetVolume,
  IN_STANDBY,
} from '../support/actions';
import {
  createConnectedRuntime,
  createTestRuntime,
  settlePromise,
} from '../support/connected-runtime';

async function createHttpRuntime(
  options?: Partial<SimulatorOptions>,
  faults: Partial<SimulatorFaults> = { isControlPortRefused: true },
) {
  const context = await createConnectedRuntime(options);
  context.simulator.setFaults(faults);
  context.simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(1_000);
  return context;
}

test.each([{ isControlPortRefused: true }, { isControlPortReset: true }])(
  'connects over HTTP with %j',
  async (faults) => {
    const { client } = await createHttpRuntime({}, faults);
    expect(client.getState().connection).toMatchObject({ status: 'connected', transport: 'http' });
  },
);

test('is busy when port 23 is refused and HTTP fails', async () => {
  const { client } = await createHttpRuntime(
    {},
    { isControlPortRefused: true, isHttpDisabled: true },
  );
  expect(client.getState().connection.status).toBe('busy');
});

test.each([
  { action: createSetVolume(98), expected: { main: { volumeRaw: 70 } } },
  { action: createSetMute(true), expected: { main: { mute: true } } },
  { action: createSetPower(false), expected: { main: { power: false } } },
  { action: createSelectInput('SAT/CBL'), expected: { main: { inputCode: 'SAT/CBL' } } },
  { action: createSetPower(true, 'zone2'), expected: { zone2: { power: true } } },
])('confirms $action.type in $action.zone over HTTP', async ({ action, expected }) => {
  const { runAction, simulator } = await createHttpRuntime();
  const { isSuccess } = await runAction(action);
  expect({ isSuccess, zones: simulator.getState().zones }).toMatchObject({
    isSuccess: true,
    zones: expected,
  });
});

test('runs a scene from standby over HTTP', async () => {
  const { runAction, simulator, store, receiverId } = await createHttpRuntime({
    ...IN_STANDBY,
    powerOnDelayMs: 3_000,
  });
  const { id } = addSampleScene(store, receiverId, {
    inputCode: 'GAME1',
    soundMode: 'GAME',
    volumeRaw: 40,
  });
  const { isSuccess } = await runAction({ type: 'runScene', sceneId: id });
  expect({ isSuccess, ...simulator.getState() }).toMatchObject({
    isSuccess: true,
    zones: { main: { power: true, inputCode: 'GAME1', volumeRaw: 40 } },
    soundModeGroup: 'GAM',
  });
});

test('keeps the sound mode when a scene runs twice over HTTP', async () => {
  const { runAction, listCommands, store, receiverId } = await createHttpRuntime();
  const { id } = addSampleScene(store, receiverId, { inputCode: 'BD', soundMode: 'MUSIC' });
  await runAction({ type: 'runScene', sceneId: id });
  await jest.advanceTimersByTimeAsync(10_000);
  await runAction({ type: 'runScene', sceneId: id });
  expect(listCommands()).toEqual(['SIBD', 'MSMUSIC']);
});

test('runs a cold widget request over HTTP', async () => {
  const { runtime, standIns, simulator } = await createHttpRuntime();
  standIns.isForeground.setState(false);
  await settlePromise(
    runtime.executeAction({ type: 'toggleMute', zone: 'main' }, { isExternal: true }),
  );
  expect(simulator.getState().zones.main.mute).toBe(true);
});

test('follows an outside change by polling', async () => {
  const { simulator, client } = await createHttpRuntime();
  simulator.turnVolumeKnob(30);
  await jest.advanceTimersByTimeAsync(1_200);
  expect(client.getState().displayed.zones.main.volumeRaw).toBe(30);
});

test('says why a setting is unavailable', async () => {
  const { runAction } = await createHttpRuntime();
  const { message } = await runAction({ type: 'setSetting', settingId: 'dynamicEq', value: 'OFF' });
  expect(message).toBe('That isn’t available while another app is controlling the receiver.');
});

test('returns to port 23 when it is free', async () => {
  const { simulator, client } = await createHttpRuntime();
  simulator.setFaults({ isControlPortRefused: false });
  await jest.advanceTimersByTimeAsync(6_000);
  expect(client.getState().connection).toMatchObject({ status: 'connected', transport: 'tcp' });
});

test('passes the connection test with the names and visibility that HTTP gives', async () => {
  const { standIns, simulator } = createTestRuntime();
  simulator.setFaults({ isControlPortRefused: true });
  const result = await settlePromise(
    testConnection(standIns.services, { host: simulator.options.host }),
  );
  expect(result).toMatchObject({
    status: 'passed',
    transport: 'http',
    receiver: { name: 'Living Room', modelCode: 'AVC-A10H', capabilities: { zoneCount: 3 } },
    inputs: expect.arrayContaining([
      { code: 'MPLAY', displayName: 'Apple TV', visible: true },
      expect.objectContaining({ code: 'AUX1', visible: false }),
    ]),
  });
});

describe('with a status that lags by 2.5 s', () => {
  const LAGGING = { httpStatusLagMs: 2_500 };

  test('Night Mode lowers a volume that the status does not show yet', async () => {
    const { runtime, runAction, simulator } = await createHttpRuntime({
      ...LAGGING,
      initialState: { zones: { main: { volumeRaw: 40 } } },
    });
    void runtime.executeAction(createSetVolume(65));
    await jest.advanceTimersByTimeAsync(300);
    await runAction({ type: 'setNightMode', isOn: true });
    expect(simulator.getState().zones.main.volumeRaw).toBe(45);
  });

  test('a correction of a muted zone is written once', async () => {
    const { runAction, listCommands } = await createHttpRuntime({
      ...LAGGING,
      initialState: { zones: { main: { mute: true } } },
    });
    await runAction({ type: 'setNightMode', isOn: true });
    expect(listCommands()).toEqual(['MV45', 'MUON']);
  });

  test('the stale status does not confirm a return to the previous volume', async () => {
    const { runtime, client } = await createHttpRuntime(LAGGING);
    void runtime.executeAction(createSetVolume(65));
    await jest.advanceTimersByTimeAsync(1_500);
    void runtime.executeAction(createSetVolume(52.5));
    const volumes = new Set();
    client.subscribe(() => volumes.add(client.getState().displayed.zones.main.volumeRaw));
    await jest.advanceTimersByTimeAsync(6_000);
    expect([...volumes]).toEqual([52.5]);
  });

  test('an input is confirmed after a power-on delay of 5 s', async () => {
    const options = { ...LAGGING, ...IN_STANDBY, powerOnDelayMs: 5_000 };
    const { runAction } = await createHttpRuntime(options);
    expect((await runAction(createSelectInput('BD'))).isSuccess).toBe(true);
  });

  test('a repeated group selection is written once', async () => {
    const { runtime, runAction, listCommands } = await createHttpRuntime(LAGGING);
    const action = { type: 'selectSoundMode', soundMode: 'GAME' } as const;
    void runtime.executeAction(action);
    await jest.advanceTimersByTimeAsync(500);
    await runAction(action);
    expect(listCommands()).toEqual(['MSGAME']);
  });
});
