import * as fc from 'fast-check';

import { connectClient, connectToNewReceiver } from '../../test/support/simulator-client';
import { SimulatedReceiver } from './simulated-receiver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connections', () => {
  test('replies after the latency', () => {
    const { sendLine, readLines } = connectToNewReceiver();
    expect(sendLine('PW?', 19)).toEqual([]);
    expect(readLines(1)).toEqual(['PWON']);
  });

  test('refuses a second client', () => {
    const { receiver } = connectToNewReceiver();
    expect(connectClient(receiver).events).toEqual(['refused']);
  });

  test('frees the slot as soon as a client closes', () => {
    const { receiver, socket } = connectToNewReceiver();
    socket.close();
    expect(connectClient(receiver).events).toEqual(['open']);
  });

  test('sends every reply to all clients', () => {
    const { receiver, sendLine } = connectToNewReceiver({ maxClientCount: 2 });
    const secondClient = connectClient(receiver);
    sendLine('PW?');
    expect(secondClient.readLines()).toEqual(['PWON']);
  });

  test('refuses an unknown port', () => {
    expect(connectToNewReceiver({}, 24).events).toEqual(['refused']);
  });

  test('joins a command that is written in parts', () => {
    const { socket, sendLine } = connectToNewReceiver();
    socket.write('MU');
    expect(sendLine('ON')).toEqual(['MUON']);
  });

  test('ignores the command that follows a line feed', () => {
    const { socket, sendLine } = connectToNewReceiver();
    socket.write('PW?\r\n');
    expect(sendLine('MUON')).toEqual(['PWON']);
  });

  test('leaves no timer after the client closes', () => {
    const { socket } = connectToNewReceiver();
    socket.write('SIBD\rZMOFF\rZMON\r');
    socket.close();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves no sleep timer after dispose', () => {
    const { receiver, sendLine } = connectToNewReceiver();
    sendLine('SLP030');
    receiver.dispose();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps the same snapshot across queries', () => {
    const { receiver, sendLine } = connectToNewReceiver();
    const snapshot = receiver.getState();
    sendLine('MV?');
    expect(receiver.getState()).toBe(snapshot);
  });

  test('reports a command when it is written', () => {
    const { receiver, socket } = connectToNewReceiver();
    const listener = jest.fn();
    receiver.subscribeToCommands(listener);
    socket.write('MV40\r');
    expect(listener.mock.calls).toEqual([[{ line: 'MV40', via: 'tcp' }]]);
  });

  test('never throws and never exceeds its own limit, whatever it receives', () => {
    const prefix = fc.constantFrom('', 'MV', 'Z2', 'SI', 'MS', 'CV', 'SLP', 'PSDIRAC ', 'ZM');
    const parameter = fc.oneof(
      fc.string(),
      fc.nat(999).map(String),
      fc.constantFrom('ON', 'OFF', 'UP', '?', 'constructor'),
    );
    const property = fc.property(fc.array(fc.tuple(prefix, parameter)), (commands) => {
      const { receiver, sendLine } = connectToNewReceiver({ volumeLimitsRaw: { main: 53 } });
      for (const command of commands) sendLine(command.join(''));
      expect(receiver.getState().zones.main.volumeRaw).toBeLessThanOrEqual(53);
    });
    fc.assert(property, { seed: 23 });
  });
});

describe('mains power', () => {
  test('closes open sockets when it is unplugged', () => {
    const { receiver, events, readLines } = connectToNewReceiver();
    receiver.setPluggedIn(false);
    readLines();
    expect(events).toEqual(['open', 'unreachable']);
  });

  test('is unreachable until it is plugged in again', () => {
    const receiver = new SimulatedReceiver();
    receiver.setPluggedIn(false);
    expect(connectClient(receiver).events).toEqual(['unreachable']);
    receiver.setPluggedIn(true);
    expect(connectClient(receiver).events).toEqual(['open']);
  });
});

describe('fault switches', () => {
  test.each([
    { faults: { isControlPortRefused: true }, port: 23, expected: ['refused'] },
    { faults: { isControlPortReset: true }, port: 23, expected: ['open', 'closed'] },
    { faults: { isHeosDisabled: true }, port: 1255, expected: ['refused'] },
    { faults: { isSilent: true }, port: 23, expected: ['open'] },
  ])('$faults gives $expected on port $port', ({ faults, port, expected }) => {
    const receiver = new SimulatedReceiver();
    receiver.setFaults(faults);
    expect(connectClient(receiver, port).events).toEqual(expected);
  });

  test.each([{ isSilent: true }, { ignoredCommandPrefixes: ['MU'] }])(
    'neither applies nor answers a command with %j',
    (faults) => {
      const { receiver, sendLine } = connectToNewReceiver();
      receiver.setFaults(faults);
      expect(sendLine('MUON')).toEqual([]);
      expect(receiver.getState().zones.main.mute).toBe(false);
    },
  );

  test('applies a command whose reply is dropped', () => {
    const { receiver, sendLine } = connectToNewReceiver();
    receiver.setFaults({ shouldDropReply: (line) => line === 'MUON' });
    expect(sendLine('MUON')).toEqual([]);
    expect(receiver.getState().zones.main.mute).toBe(true);
  });

  test('keeps the order of replies when the extra delay ends', () => {
    const { receiver, sendLine, readLines } = connectToNewReceiver();
    receiver.setFaults({ extraReplyDelayMs: 500 });
    sendLine('MU?');
    receiver.setFaults({ extraReplyDelayMs: 0 });
    expect(sendLine('PW?')).toEqual([]);
    expect(readLines(500)).toEqual(['MUOFF', 'PWON']);
  });

  test('splits a reply into fragments', () => {
    const { receiver, socket, chunks } = connectToNewReceiver();
    receiver.setFaults({ fragmentByteCount: 2 });
    socket.write('PW?\r');
    jest.advanceTimersByTime(20);
    expect(chunks.map((chunk) => Buffer.from(chunk).toString())).toEqual(['PW', 'ON', '\r']);
  });

  test('rejects an empty fragment size', () => {
    expect(() => new SimulatedReceiver().setFaults({ fragmentByteCount: 0 })).toThrow(RangeError);
  });

  test('sends raw text unchanged', () => {
    const { receiver, readLines } = connectToNewReceiver();
    receiver.sendRawText('?\rMV99\r');
    expect(readLines()).toEqual(['?', 'MV99']);
  });

  test('closes the connections of one port', () => {
    const { receiver, events } = connectToNewReceiver();
    const heosClient = connectClient(receiver, 1255);
    receiver.closeConnections(23);
    heosClient.readLines();
    expect([events, heosClient.events]).toEqual([['open', 'closed'], ['open']]);
  });
});
