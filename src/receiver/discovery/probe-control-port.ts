import { CONTROL_PORT, type ReceiverNetwork } from '../../domain/network';
import { runWithTimeout, waitForAbort } from '../http/abort-scope';
import { openTcpTransport } from '../tcp-transport';

const REPLY_TIMEOUT_MS = 1500;

/** Whether `host` answers `PW?` on port 23. Many units accept one client, so it closes at once. */
export function probeControlPort(
  network: ReceiverNetwork,
  host: string,
  signal: AbortSignal,
): Promise<boolean> {
  return runWithTimeout(REPLY_TIMEOUT_MS, signal, async (scope) => {
    if (scope.signal.aborted) return false;
    let hasReplied = false;
    const transport = openTcpTransport(
      network,
      { host, port: CONTROL_PORT },
      {
        onOpen: () => transport.writeLine('PW?'),
        onLines: (lines) => {
          hasReplied ||= lines.some((line) => /^PW(ON|STANDBY)/.test(line));
          if (hasReplied) scope.abort();
        },
        onClose: scope.abort,
      },
    );
    await waitForAbort(scope.signal);
    transport.close();
    return hasReplied;
  });
}
