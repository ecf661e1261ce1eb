import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { SimulatorOptions } from '../../src/demo/simulator-options';

/** Longer than the default reply latency and input switch delay together. */
const REPLY_WINDOW_MS = 100;

/** A raw line client for the simulator's own tests. It needs fake timers. */
export function connectClient(receiver: SimulatedReceiver, port = 23) {
  const terminator = port === 23 ? '\r' : '\r\n';
  const events: string[] = [];
  const chunks: Uint8Array[] = [];
  const socket = receiver.openSocket(
    { host: '192.0.2.10', port },
    {
      onOpen: () => events.push('open'),
      onData: (bytes) => chunks.push(bytes),
      onClose: (reason) => events.push(reason),
    },
  );
  jest.advanceTimersByTime(0);

  /** Returns the lines that arrived since the last call, after `durationMs` more. */
  const readLines = (durationMs = REPLY_WINDOW_MS) => {
    jest.advanceTimersByTime(durationMs);
    return Buffer.concat(chunks.splice(0)).toString().split(terminator).slice(0, -1);
  };
  const sendLine = (line: string, durationMs?: number) => {
    socket.write(line + terminator);
    return readLines(durationMs);
  };
  return { socket, events, chunks, readLines, sendLine };
}

export function connectToNewReceiver(options: Partial<SimulatorOptions> = {}, port = 23) {
  const receiver = new SimulatedReceiver(options);
  return { receiver, ...connectClient(receiver, port) };
}
