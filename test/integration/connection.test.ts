import { MODELS } from '../../src/demo/models';
import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { CONTROL_PORT } from '../../src/domain/network';
import { getReceiver } from '../../src/storage/receivers';
import { createSelectInput, createSetMute, createSetVolume } from '../support/actions';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

async function createContext(...parameters: Parameters<typeof createConnectedRuntime>) {
  const context = await createConnectedRuntime(...parameters);
  return { ...context, getStatus: () => context.client.getState().connection.status };
}

test('queries power, volume, mute, input and mode first', async () => {
  const { simulator, writes } = await createContext();
  simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(300);
  expect(writes.slice(0, 5).map(({ line }) => line)).toEqual(['ZM?', 'MV?', 'MU?', 'SI?', 'MS?']);
});

test('is not connected while an open socket gives no valid reply', async () => {
  const { simulator, getStatus } = await createContext();
  simulator.setFaults({ shouldDropReply: () => true });
  simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(500);
  simulator.sendRawText('?\r');
  await jest.advanceTimersByTimeAsync(500);
  expect(getStatus()).toBe('unreachable');
});

describe('a silent receiver', () => {
  async function createSilentContext() {
    const context = await createContext();
    context.simulator.setFaults({ isSilent: true });
    await jest.advanceTimersByTimeAsync(2_000);
    return context;
  }

  test('is unreachable within 2 s', async () => {
    expect((await createSilentContext()).getStatus()).toBe('unreachable');
  });

  test('is connected again by any line', async () => {
    const { simulator, getStatus } = await createSilentContext();
    simulator.sendRawText('OPSTS 0000\r');
    await jest.advanceTimersByTimeAsync(25);
    expect(getStatus()).toBe('connected');
  });

  test('is queried again when it answers', async () => {
    const { simulator, client } = await createSilentContext();
    simulator.turnVolumeKnob(30);
    simulator.setFaults({ isSilent: false });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(client.getState().displayed.zones.main.volumeRaw).toBe(30);
  });

  test('refuses an action instead of running it later', async () => {
    const { runtime, simulator, listCommands } = await createSilentContext();
    const result = await runtime.executeAction(createSetVolume(60));
    simulator.setFaults({ isSilent: false });
    await jest.advanceTimersByTimeAsync(10_000);
    expect([result.isSuccess, listCommands()]).toEqual([false, []]);
  });
});

test('stays connected to a unit that answers no power query', async () => {
  const { simulator, client } = await createContext({ model: MODELS.mCr610 });
  simulator.setFaults({ ignoredCommandPrefixes: ['PW'] });
  simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(500);
  const statuses = new Set<string>();
  client.subscribe(() => statuses.add(client.getState().connection.status));
  await jest.advanceTimersByTimeAsync(20_000);
  expect([...statuses]).toEqual(['connected']);
});

test('stays connected while an input change stalls the receiver', async () => {
  const { runtime, client } = await createContext({ inputSwitchDelayMs: 2_500 });
  const statuses = new Set<string>();
  client.subscribe(() => statuses.add(client.getState().connection.status));
  void runtime.executeAction(createSelectInput('BD'));
  await jest.advanceTimersByTimeAsync(5_000);
  expect([...statuses]).toEqual(['connected']);
});

test('retries at once, and then after 5, 10, 20, 30 and 30 s', async () => {
  const { simulator } = await createContext();
  const startedAt = Date.now();
  const attemptSeconds: number[] = [];
  const { openSocket } = simulator;
  jest.spyOn(simulator, 'openSocket').mockImplementation((address, handlers) => {
    if (address.port === CONTROL_PORT)
      attemptSeconds.push(Math.round((Date.now() - startedAt) / 1000));
    return openSocket(address, handlers);
  });
  simulator.setPluggedIn(false);
  await jest.advanceTimersByTimeAsync(100_000);
  expect(attemptSeconds).toEqual([0, 5, 15, 35, 65, 95]);
});

test('retries at once when the network changes', async () => {
  const { standIns, getStatus } = await createContext();
  standIns.network.setConditions({ isOnWifi: false });
  await jest.advanceTimersByTimeAsync(20_000);
  standIns.network.setConditions({ isOnWifi: true });
  await jest.advanceTimersByTimeAsync(100);
  expect(getStatus()).toBe('connected');
});

test('does not replay a queued command after a reconnect', async () => {
  const { runtime, simulator, listCommands } = await createContext();
  void runtime.executeAction(createSetVolume(50));
  void runtime.executeAction(createSetVolume(60));
  simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listCommands()).toEqual(['MV50']);
});

describe('in the background', () => {
  test('both sockets are closed', async () => {
    const { standIns, simulator } = await createContext();
    const foregroundSocketCount = simulator.getOpenSocketCount();
    standIns.isForeground.setState(false);
    expect([foregroundSocketCount, simulator.getOpenSocketCount()]).toEqual([2, 0]);
  });

  test('no timer runs', async () => {
    const { standIns } = await createContext();
    standIns.isForeground.setState(false);
    await jest.advanceTimersByTimeAsync(100);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('returning to the foreground reconnects at once', async () => {
    const { standIns, getStatus } = await createContext();
    standIns.isForeground.setState(false);
    standIns.isForeground.setState(true);
    await jest.advanceTimersByTimeAsync(50);
    expect(getStatus()).toBe('connected');
  });
});

describe('after an address change', () => {
  const NEW_HOST = '192.168.1.99';

  test('the receiver is found by its MAC address', async () => {
    const { standIns, simulator, store, receiverId, getStatus } = await createContext();
    standIns.network.moveReceiver(simulator, NEW_HOST);
    await jest.advanceTimersByTimeAsync(2_000);
    expect([getReceiver(store, receiverId)?.host, getStatus()]).toEqual([NEW_HOST, 'connected']);
  });

  async function createReassignedAddressContext() {
    const context = await createContext();
    const otherReceiver = new SimulatedReceiver({
      macAddress: '0005CD999999',
      host: '192.168.1.200',
    });
    const otherReceiverLines: string[] = [];
    otherReceiver.subscribeToCommands(({ line }) => otherReceiverLines.push(line));
    otherReceiver.renameInput('BD', 'Other player');
    context.standIns.isForeground.setState(false);
    const oldHost = context.simulator.options.host;
    context.standIns.network.moveReceiver(context.simulator, NEW_HOST);
    context.standIns.network.moveReceiver(otherReceiver, oldHost);
    await settlePromise(context.runtime.executeAction(createSetMute(true), { isExternal: true }));
    return { ...context, otherReceiverLines };
  }

  test('another receiver at the old address gets no command', async () => {
    const { otherReceiverLines } = await createReassignedAddressContext();
    expect(otherReceiverLines.filter((line) => !line.endsWith('?'))).toEqual([]);
  });

  test('a widget request reaches the receiver at its new address', async () => {
    const { simulator } = await createReassignedAddressContext();
    expect(simulator.getState().zones.main.mute).toBe(true);
  });
});

test('connects when the stored identity cannot be checked', async () => {
  const { simulator, getStatus } = await createContext();
  simulator.setFaults({ isHttpDisabled: true });
  simulator.closeConnections();
  await jest.advanceTimersByTimeAsync(100);
  expect(getStatus()).toBe('connected');
});

describe('received data', () => {
  test('is applied when it arrives one byte at a time', async () => {
    const { simulator, client } = await createContext();
    simulator.setFaults({ fragmentByteCount: 1 });
    simulator.sendRawText('MV395\rSIBD\r');
    await jest.advanceTimersByTimeAsync(100);
    expect(client.getState().displayed.zones.main).toMatchObject({
      volumeRaw: 39.5,
      inputCode: 'BD',
    });
  });

  test('is discarded when a line is overlong, and the next line is applied', async () => {
    const { simulator, client } = await createContext();
    simulator.sendRawText(`SI${'A'.repeat(100_000)}MV90\rMUON\r`);
    await jest.advanceTimersByTimeAsync(30);
    expect(client.getState().displayed.zones.main).toEqual({
      power: true,
      volumeRaw: 52.5,
      inputCode: 'NET',
      mute: true,
    });
  });

  test('notifies subscribers once per chunk', async () => {
    const { simulator, client } = await createContext();
    const listener = jest.fn();
    client.subscribe(listener);
    simulator.sendRawText('MV10\rMV20\rMV30\r');
    await jest.advanceTimersByTimeAsync(25);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a unit that frees port 23 late', () => {
  test.each([{ isHttpDisabled: true }, { isHttpDisabled: false }])(
    'takes a request on port 23 just after the socket has closed, with %j',
    async (faults) => {
      const { runtime, standIns, simulator, writes } = await createContext({
        clientReleaseDelayMs: 100,
      });
      simulator.setFaults(faults);
      standIns.isForeground.setState(false);
      await settlePromise(runtime.executeAction(createSetMute(true), { isExternal: true }));
      expect(writes).toContainEqual(expect.objectContaining({ line: 'MUON', via: 'tcp' }));
    },
  );

  test('is queried in the usual order after it has reset a connection', async () => {
    const { simulator, writes } = await createContext();
    simulator.setFaults({ isControlPortReset: true });
    simulator.closeConnections();
    await jest.advanceTimersByTimeAsync(20);
    simulator.setFaults({ isControlPortReset: false });
    await jest.advanceTimersByTimeAsync(300);
    expect(writes.slice(0, 2).map(({ line }) => line)).toEqual(['ZM?', 'MV?']);
  });
});
