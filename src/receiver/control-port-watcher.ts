import { parseLine } from '../protocol/control/parse-line';
import { getQuery } from '../protocol/control/queries';
import { type CommandQueue, PRIORITY } from './command-queue';
import { getRetryDelayMs } from './retry-delays';
import type { Transport, TransportHandlers } from './transport';

const QUEUE_KEY = 'controlPortTrial';
const TRIAL_TIMEOUT_MS = 2_000;
/** A receiver may be slow to release the connection that this app has just closed. */
const MIN_TRIAL_DELAY_MS = 300;

export interface ControlPortWatcherOptions {
  queue: CommandQueue;
  openTransport: (handlers: TransportHandlers) => Transport;
  /** Receives the transport that answered, and returns the handlers of its later events. */
  onPortFree: (transport: Transport) => TransportHandlers;
}

/**
 * Tries port 23 while HTTP carries the commands. Only a reply proves that the port is free: a busy
 * receiver may accept the connection and then reset it or stay silent.
 */
export class ControlPortWatcher {
  private failureCount = 0;
  private trialTransport: Transport | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: ControlPortWatcherOptions) {
    this.scheduleTrial();
  }

  startTrial(): void {
    if (this.trialTransport !== null) return;
    clearTimeout(this.timer);
    let finalHandlers: TransportHandlers | null = null;
    const transport = this.options.openTransport({
      onOpen: () => this.enqueueQuery(transport),
      onLines: (lines) => {
        if (finalHandlers === null && lines.some((line) => parseLine(line).kind !== 'unknown')) {
          this.trialTransport = null;
          this.stop();
          finalHandlers = this.options.onPortFree(transport);
        }
        finalHandlers?.onLines(lines);
      },
      onClose: (reason) => (finalHandlers ? finalHandlers.onClose(reason) : this.scheduleTrial()),
    });
    this.trialTransport = transport;
    this.timer = setTimeout(() => this.scheduleTrial(), TRIAL_TIMEOUT_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.options.queue.removeEntry(QUEUE_KEY);
    this.trialTransport?.close();
    this.trialTransport = null;
  }

  private enqueueQuery(transport: Transport): void {
    this.options.queue.enqueueEntry({
      key: QUEUE_KEY,
      priority: PRIORITY.query,
      isHoldable: false,
      write: () => {
        transport.writeLine(getQuery('unitPower'));
        return true;
      },
    });
  }

  private scheduleTrial(): void {
    this.stop();
    this.failureCount += 1;
    const delayMs = Math.max(MIN_TRIAL_DELAY_MS, getRetryDelayMs(this.failureCount));
    this.timer = setTimeout(() => this.startTrial(), delayMs);
  }
}
