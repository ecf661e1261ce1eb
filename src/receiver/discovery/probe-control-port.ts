import { CONTROL_PORT, type ReceiverNetwork } from '../../domain/network';
import { LineSplitter } from '../../protocol/line-splitter';
import { runWithTimeout, waitForAbort } from '../http/abort-scope';

const REPLY_TIMEOUT_MS = 1500;
const CARRIAGE_RETURN = 0x0d;
const MAX_LINE_BYTE_COUNT = 1024;

/** Whether `host` answers `PW?` on port 23. Many units accept one client, so it closes at once. */
export function probeControlPort(
  network: Pick<ReceiverNetwork, 'openSocket'>,
  host: string,
  signal: AbortSignal,
): Promise<boolean> {
  return runWithTimeout(REPLY_TIMEOUT_MS, signal, async (scope) => {
    if (scope.signal.aborted) return false;
    const lineSplitter = new LineSplitter(CARRIAGE_RETURN, MAX_LINE_BYTE_COUNT);
    let hasReplied = false;
    const socket = network.openSocket(
      { host, port: CONTROL_PORT },
      {
        onOpen: () => socket.write('PW?\r'),
        onData: (bytes) => {
          hasReplied ||= lineSplitter.pushChunk(bytes).some((line) => /^PW(ON|STANDBY)/.test(line));
          if (hasReplied) scope.abort();
        },
        onClose: scope.abort,
      },
    );
    await waitForAbort(scope.signal);
    socket.close();
    return hasReplied;
  });
}
