import { MODELS } from '../../src/demo/models';
import { getReceiver } from '../../src/storage/receivers';
import {
  createSelectInput,
  createSetMute,
  createSetPower,
  createSetVolume,
  createStepVolume,
  IN_STANDBY,
} from '../support/actions';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

const ZONE2_ON = { initialState: { zones: { zone2: { power: true } } } };

describe('the effective limit', () => {
  test('is 70 by default on the dB scale', async () => {
    const { runAction, listCommands } = await createConnectedRuntime();
    await runAction(createSetVolume(98));
    expect(listCommands()).toEqual(['MV70']);
  });

  test('is 40 by default on a CD receiver', async () => {
    const { runAction, listCommands } = await createConnectedRuntime({ model: MODELS.mCr610 });
    await runAction(createSetVolume(60));
    expect(listCommands()).toEqual(['MV40']);
  });

  test('is the night limit while Night Mode is on', async () => {
    const { runAction, simulator } = await createConnectedRuntime();
    await runAction({ type: 'setNightMode', isOn: true });
    await runAction(createSetVolume(60));
    expect(simulator.getState().zones.main.volumeRaw).toBe(45);
  });

  test('includes the receiver’s own limit for the zone', async () => {
    const { runAction, listCommands } = await createConnectedRuntime({
      ...ZONE2_ON,
      volumeLimitsRaw: { zone2: 60 },
    });
    await runAction(createSetVolume(65, 'zone2'));
    expect(listCommands()).toEqual(['Z260']);
  });

  test('stores the receiver’s own limit for a cold request', async () => {
    const { store, receiverId } = await createConnectedRuntime({ volumeLimitsRaw: { main: 60 } });
    expect(getReceiver(store, receiverId)?.receiverLimits.main).toBe(60);
  });

  test('is not taken from MVMAX', async () => {
    const { runAction, simulator, listCommands } = await createConnectedRuntime();
    simulator.sendRawText('MV395\rMVMAX 645\r');
    await jest.advanceTimersByTimeAsync(100);
    await runAction(createSetVolume(68));
    expect(listCommands()).toEqual(['MV68']);
  });

  test('applies to a command that was queued before it was lowered', async () => {
    const { runtime, runAction, listCommands } = await createConnectedRuntime();
    void runtime.executeAction(createSetVolume(50));
    void runtime.executeAction(createSetVolume(68));
    await runAction({ type: 'setCeilings', ceilingRaw: 55 });
    expect(listCommands()).toEqual(['MV50', 'MV55']);
  });

  test('does not apply to the Console', async () => {
    const { runAction, listCommands } = await createConnectedRuntime();
    await runAction({ type: 'sendConsoleCommand', text: 'MV80' });
    expect(listCommands()).toEqual(['MV80']);
  });
});

describe('rounding', () => {
  test('rounds the main zone to the nearest half step', async () => {
    const { runAction, listCommands } = await createConnectedRuntime();
    await runAction(createSetVolume(5.4));
    expect(listCommands()).toEqual(['MV055']);
  });

  test('rounds Zone 2 down to a whole step', async () => {
    const { runAction, listCommands } = await createConnectedRuntime(ZONE2_ON);
    await runAction(createSetVolume(41.5, 'zone2'));
    expect(listCommands()).toEqual(['Z241']);
  });

  test.each([NaN, Infinity, -Infinity])(
    'rejects the volume %d and sends nothing',
    async (volumeRaw) => {
      const { runAction, listCommands } = await createConnectedRuntime();
      const result = await runAction(createSetVolume(volumeRaw));
      expect([result.isSuccess, listCommands()]).toEqual([false, []]);
    },
  );
});

describe('commands that would change the volume without the clamp', () => {
  test.each([
    createSelectInput('98', 'zone2'),
    createSelectInput('UP', 'zone2'),
    createSelectInput('CD\rMV98'),
    { type: 'selectSoundMode', soundMode: 'QUICK1' } as const,
  ])('refuses %j', async (action) => {
    const { runAction, listCommands } = await createConnectedRuntime(ZONE2_ON);
    const result = await runAction(action);
    expect([result.isSuccess, listCommands()]).toEqual([false, []]);
  });
});

describe('a playing zone above the limit', () => {
  test('is lowered when the app turns it on', async () => {
    const { runAction, simulator } = await createConnectedRuntime({
      ...IN_STANDBY,
      powerOnVolumeRaw: 80,
    });
    await runAction(createSetPower(true));
    expect(simulator.getState().zones.main.volumeRaw).toBe(70);
  });

  test('is lowered when the receiver ignores commands for 5 s after power-on', async () => {
    const options = { ...IN_STANDBY, powerOnVolumeRaw: 80, powerOnDelayMs: 5_000 };
    const { runAction, simulator } = await createConnectedRuntime(options);
    await runAction(createSetPower(true));
    expect(simulator.getState().zones.main.volumeRaw).toBe(70);
  });

  test('is lowered when selecting an input turns it on', async () => {
    const { runAction, simulator } = await createConnectedRuntime({
      ...IN_STANDBY,
      powerOnVolumeRaw: 80,
    });
    await runAction(createSelectInput('BD'));
    expect(simulator.getState().zones.main).toMatchObject({
      power: true,
      inputCode: 'BD',
      volumeRaw: 70,
    });
  });

  test('is lowered when the app turns Zone 2 on', async () => {
    const { runAction, simulator } = await createConnectedRuntime({
      initialState: { zones: { zone2: { volumeRaw: 85 } } },
    });
    await runAction(createSetPower(true, 'zone2'));
    expect(simulator.getState().zones.zone2.volumeRaw).toBe(70);
  });

  test('is lowered in every playing zone when Night Mode starts', async () => {
    const zones = { zone2: { power: true, volumeRaw: 60 }, zone3: { volumeRaw: 60 } };
    const { runAction, listCommands } = await createConnectedRuntime({ initialState: { zones } });
    await runAction({ type: 'setNightMode', isOn: true });
    expect(listCommands()).toEqual(['MV45', 'Z245']);
  });

  test('is lowered when the ceiling is lowered', async () => {
    const { runAction, listCommands } = await createConnectedRuntime();
    await runAction({ type: 'setCeilings', ceilingRaw: 40 });
    expect(listCommands()).toEqual(['MV40']);
  });

  test('is muted again after the correction', async () => {
    const { runAction, simulator } = await createConnectedRuntime({
      initialState: { zones: { main: { mute: true } } },
    });
    await runAction({ type: 'setNightMode', isOn: true });
    expect(simulator.getState().zones.main).toMatchObject({ volumeRaw: 45, mute: true });
  });

  test('is lowered and muted when the user mutes during the correction', async () => {
    const { runtime, simulator } = await createConnectedRuntime();
    void runtime.executeAction({ type: 'setNightMode', isOn: true });
    await jest.advanceTimersByTimeAsync(30);
    void runtime.executeAction(createSetMute(true));
    await jest.advanceTimersByTimeAsync(3_000);
    expect(simulator.getState().zones.main).toMatchObject({ volumeRaw: 45, mute: true });
  });
});

describe('a volume that another controller set above the limit', () => {
  async function createLoudRuntime() {
    const context = await createConnectedRuntime();
    context.simulator.turnVolumeKnob(85);
    await jest.advanceTimersByTimeAsync(500);
    return context;
  }

  test('is displayed as it is', async () => {
    const { client, listCommands } = await createLoudRuntime();
    expect([client.getState().displayed.zones.main.volumeRaw, listCommands()]).toEqual([85, []]);
  });

  test('ignores an increase', async () => {
    const { runAction, listCommands } = await createLoudRuntime();
    await runAction(createStepVolume(0.5));
    expect(listCommands()).toEqual([]);
  });

  test('goes to the limit on a decrease', async () => {
    const { runAction, listCommands } = await createLoudRuntime();
    await runAction(createStepVolume(-0.5));
    expect(listCommands()).toEqual(['MV70']);
  });
});

test('a mute discards the zone’s queued volume', async () => {
  const { runtime, runAction, listCommands } = await createConnectedRuntime();
  void runtime.executeAction(createSetVolume(50));
  void runtime.executeAction(createSetVolume(55));
  await runAction(createSetMute(true));
  await jest.advanceTimersByTimeAsync(3_000);
  expect(listCommands()).toEqual(['MV50', 'MUON']);
});

test('a step starts from the volume of the current connection, not the stored one', async () => {
  const { runtime, standIns, simulator, listCommands } = await createConnectedRuntime();
  standIns.isForeground.setState(false);
  simulator.turnVolumeKnob(20);
  await settlePromise(runtime.executeAction(createStepVolume(1), { isExternal: true }));
  expect(listCommands()).toEqual(['MV21']);
});

describe('a spoken volume', () => {
  test.each([
    { volume: -30, expected: 'MV50' },
    { volume: 30, expected: 'MV30' },
    { volume: 0, expected: 'MV00' },
  ])('sends $expected for $volume', async ({ volume, expected }) => {
    const { runAction, listCommands } = await createConnectedRuntime();
    await runAction({ type: 'setSpokenVolume', zone: 'main', volume });
    expect(listCommands()).toEqual([expected]);
  });

  test('is answered with the volume that was set and the limit that applied', async () => {
    const { runAction } = await createConnectedRuntime();
    await runAction({ type: 'setNightMode', isOn: true });
    const { message } = await runAction({ type: 'setSpokenVolume', zone: 'main', volume: 80 });
    expect(message).toBe('Set to −35 dB, your Night Mode limit.');
  });

  test('is refused in dB on a CD receiver', async () => {
    const { runAction, listCommands } = await createConnectedRuntime({ model: MODELS.mCr610 });
    const result = await runAction({ type: 'setSpokenVolume', zone: 'main', volume: -20 });
    expect([result.isSuccess, listCommands()]).toEqual([false, []]);
  });
});
