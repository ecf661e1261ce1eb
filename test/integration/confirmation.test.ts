import {
  createSelectInput,
  createSetMute,
  createSetPower,
  createSetVolume,
  createStepVolume,
  IN_STANDBY,
} from '../support/actions';
import { createConnectedRuntime } from '../support/connected-runtime';

describe('a command', () => {
  test('is displayed before the receiver confirms it', async () => {
    const { runtime, client } = await createConnectedRuntime();
    void runtime.executeAction(createSetVolume(40));
    expect(client.getState().displayed.zones.main.volumeRaw).toBe(40);
  });

  test('succeeds when it sets the value that is already set', async () => {
    const { runAction } = await createConnectedRuntime({
      initialState: { zones: { main: { mute: true } } },
    });
    expect((await runAction(createSetMute(true))).isSuccess).toBe(true);
  });

  test('is queried 1 s after the write when no report arrives', async () => {
    const { runtime, simulator, writes } = await createConnectedRuntime();
    simulator.setFaults({ ignoredCommandPrefixes: ['MV40'] });
    void runtime.executeAction(createSetVolume(40));
    await jest.advanceTimersByTimeAsync(1_500);
    const [command, query] = writes.filter(({ line }) => line.startsWith('MV'));
    expect([query.line, query.writtenAt - command.writtenAt]).toEqual(['MV?', 1_000]);
  });

  test('is confirmed by the query when its report is lost', async () => {
    const { runAction, simulator } = await createConnectedRuntime();
    let reportCount = 0;
    simulator.setFaults({ shouldDropReply: (line) => line === 'MV40' && reportCount++ === 0 });
    expect((await runAction(createSetVolume(40))).isSuccess).toBe(true);
  });

  test('is reverted 2 s after the write when the receiver ignores it', async () => {
    const { runtime, simulator, client } = await createConnectedRuntime();
    const getVolume = () => client.getState().displayed.zones.main.volumeRaw;
    simulator.setFaults({ ignoredCommandPrefixes: ['MV40'] });
    void runtime.executeAction(createSetVolume(40));
    await jest.advanceTimersByTimeAsync(1_990);
    const volumeBeforeDeadline = getVolume();
    await jest.advanceTimersByTimeAsync(60);
    expect([volumeBeforeDeadline, getVolume()]).toEqual([40, 52.5]);
  });

  test('fails with a message that names the setting when the receiver ignores it', async () => {
    const { runAction, simulator } = await createConnectedRuntime();
    simulator.setFaults({ ignoredCommandPrefixes: ['SIBD'] });
    expect(await runAction(createSelectInput('BD'))).toEqual({
      isSuccess: false,
      message: 'Living Room didn’t change the input. Try again.',
    });
  });

  test('counts as a success when a newer one supersedes it', async () => {
    const { runtime, runAction } = await createConnectedRuntime();
    const firstResult = runtime.executeAction(createSetVolume(40));
    await runAction(createSetVolume(41));
    expect((await firstResult).isSuccess).toBe(true);
  });

  test('fails at once in standby, where the receiver would ignore it', async () => {
    const { runtime } = await createConnectedRuntime(IN_STANDBY);
    expect((await runtime.executeAction(createSetVolume(40))).message).toBe(
      'Living Room is in standby. Turn it on first.',
    );
  });
});

describe('a late report of an older value', () => {
  async function recordDisplayedVolumes(requestedVolumes: number[]) {
    const { runtime, simulator, client } = await createConnectedRuntime();
    const volumes: (number | null)[] = [];
    simulator.setFaults({ extraReplyDelayMs: 300 });
    client.subscribe(() => {
      const { volumeRaw } = client.getState().displayed.zones.main;
      if (volumeRaw !== volumes.at(-1)) volumes.push(volumeRaw);
    });
    for (const volumeRaw of requestedVolumes) {
      void runtime.executeAction(createSetVolume(volumeRaw));
      await jest.advanceTimersByTimeAsync(100);
    }
    await jest.advanceTimersByTimeAsync(3_000);
    return volumes;
  }

  test('does not move the control backwards', async () => {
    expect(await recordDisplayedVolumes([36, 37, 38])).toEqual([36, 37, 38]);
  });

  test('does not confirm a newer request for the same value', async () => {
    expect(await recordDisplayedVolumes([36, 37, 36])).toEqual([36, 37, 36]);
  });

  test('does not lose a step', async () => {
    const { runtime, runAction, simulator, listCommands } = await createConnectedRuntime();
    simulator.setFaults({ extraReplyDelayMs: 100 });
    void runtime.executeAction(createSetVolume(36));
    await jest.advanceTimersByTimeAsync(60);
    void runtime.executeAction(createSetVolume(37));
    await jest.advanceTimersByTimeAsync(100);
    await runAction(createStepVolume(1));
    expect(listCommands()).toEqual(['MV36', 'MV37', 'MV38']);
  });
});

describe('power', () => {
  const BOTH_ZONES_ON = { initialState: { zones: { zone2: { power: true } } } };

  test('turns the main zone off and leaves Zone 2 playing', async () => {
    const { runAction, simulator } = await createConnectedRuntime(BOTH_ZONES_ON);
    await runAction(createSetPower(false));
    expect(simulator.getState().zones).toMatchObject({
      main: { power: false },
      zone2: { power: true },
    });
  });

  test('does not show the main zone as on while only Zone 2 plays', async () => {
    const { runAction, client } = await createConnectedRuntime(BOTH_ZONES_ON);
    await runAction(createSetPower(false));
    await jest.advanceTimersByTimeAsync(3_000);
    expect(client.getState().displayed.zones.main.power).toBe(false);
  });

  test('turns every zone off with one command', async () => {
    const { runAction, client, listCommands } = await createConnectedRuntime(BOTH_ZONES_ON);
    await runAction({ type: 'turnAllZonesOff' });
    expect([listCommands(), client.getState().displayed.zones.zone2.power]).toEqual([
      ['PWSTANDBY'],
      false,
    ]);
  });
});

describe('after power-on', () => {
  test('commands are held for 1.1 s', async () => {
    const { runtime, runAction, writes } = await createConnectedRuntime(IN_STANDBY);
    void runtime.executeAction(createSetPower(true));
    await runAction(createSetMute(true));
    const getWriteTime = (line: string) => writes.find((write) => write.line === line)!.writtenAt;
    expect(getWriteTime('MUON') - getWriteTime('ZMON')).toBeGreaterThanOrEqual(1_100);
  });

  test('a command is resent until the receiver accepts it', async () => {
    const { runtime, runAction, simulator } = await createConnectedRuntime({
      ...IN_STANDBY,
      powerOnDelayMs: 4_000,
    });
    void runtime.executeAction(createSetPower(true));
    await runAction(createSelectInput('BD'));
    expect(simulator.getState().zones.main.inputCode).toBe('BD');
  });

  test('nothing reverts while the receiver ignores commands', async () => {
    const { runtime, client } = await createConnectedRuntime({
      ...IN_STANDBY,
      powerOnDelayMs: 5_000,
    });
    void runtime.executeAction(createSelectInput('BD'));
    await jest.advanceTimersByTimeAsync(4_900);
    expect(client.getState()).toMatchObject({
      connection: { status: 'connected' },
      isTurningOn: true,
      displayed: { zones: { main: { power: true, inputCode: 'BD' } } },
    });
  });

  test('the receiver stops showing as turning on once it answers', async () => {
    const { runAction, client } = await createConnectedRuntime(IN_STANDBY);
    await runAction(createSetPower(true));
    expect(client.getState().isTurningOn).toBe(false);
  });

  test('commands are held too when the physical remote turned it on', async () => {
    const { runAction, simulator } = await createConnectedRuntime({
      ...IN_STANDBY,
      powerOnDelayMs: 3_000,
    });
    simulator.pressRemoteCommand('ZMON');
    await jest.advanceTimersByTimeAsync(100);
    expect((await runAction(createSetVolume(40))).isSuccess).toBe(true);
  });
});

describe('an input that is still queued', () => {
  test('does not turn the zone on again after the user turned it off', async () => {
    const { runtime, runAction, listCommands } = await createConnectedRuntime();
    void runtime.executeAction(createSetVolume(40));
    void runtime.executeAction(createSelectInput('BD'));
    await runAction(createSetPower(false));
    await jest.advanceTimersByTimeAsync(3_000);
    expect(listCommands()).toEqual(['MV40', 'ZMOFF']);
  });

  test('does not turn the zone on again after the physical remote turned it off', async () => {
    const { runtime, simulator } = await createConnectedRuntime();
    void runtime.executeAction(createSetVolume(40));
    void runtime.executeAction(createSelectInput('BD'));
    simulator.pressRemoteCommand('ZMOFF');
    await jest.advanceTimersByTimeAsync(3_000);
    expect(simulator.getState().zones.main.power).toBe(false);
  });
});

test('a lost report of an outside change is repaired by the resync', async () => {
  const { simulator, client } = await createConnectedRuntime();
  simulator.setFaults({ shouldDropReply: () => true });
  simulator.turnVolumeKnob(30);
  simulator.setFaults({ shouldDropReply: () => false });
  await jest.advanceTimersByTimeAsync(15_000);
  expect(client.getState().displayed.zones.main.volumeRaw).toBe(30);
});

test('heartbeats and resyncs stay out of the traffic log', async () => {
  const { client } = await createConnectedRuntime();
  client.trafficLog.clearEntries();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(client.trafficLog.getState()).toEqual([]);
});
