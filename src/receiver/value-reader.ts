import { getQuery, type StateKey } from '../protocol/control/queries';
import { type CommandQueue, PRIORITY } from './command-queue';
import { RESEND_INTERVAL_MS, RESEND_TIMEOUT_MS } from './verification-policy';

/** For a value that a unit may never report, such as the mute of a stereo receiver's Zone 2. */
export const OPTIONAL_READ_TIMEOUT_MS = 700;

interface PendingRead {
  result: Promise<boolean>;
  resolve: (isReported: boolean) => void;
  isWritten: boolean;
  repeatTimer?: ReturnType<typeof setTimeout>;
  deadlineTimer: ReturnType<typeof setTimeout>;
}

/** Repeats a query until it is answered, since a receiver that is turning on may ignore it. */
export class ValueReader {
  private readonly readsByKey = new Map<StateKey, PendingRead>();

  constructor(
    private readonly queue: CommandQueue,
    private readonly writeLine: (line: string) => void,
  ) {}

  /** Resolves with true when the value is reported after the query, or with false at the timeout. */
  readValue(key: StateKey, timeoutMs = RESEND_TIMEOUT_MS): Promise<boolean> {
    const existingRead = this.readsByKey.get(key);
    if (existingRead !== undefined) return existingRead.result;

    let resolve: PendingRead['resolve'] = () => {};
    const result = new Promise<boolean>((resolveResult) => (resolve = resolveResult));
    const deadlineTimer = setTimeout(() => this.settleRead(key, false), timeoutMs);
    const read = { result, resolve, isWritten: false, deadlineTimer };
    this.readsByKey.set(key, read);
    this.enqueueQuery(key, read);
    return result;
  }

  /** Queries once, at the lowest priority. The queue key is the query. */
  refreshValue(key: StateKey): void {
    const query = getQuery(key);
    const write = (): boolean => {
      this.writeLine(query);
      return true;
    };
    this.queue.enqueueEntry({ key: query, priority: PRIORITY.probe, isHoldable: true, write });
  }

  isIdle(): boolean {
    return this.readsByKey.size === 0;
  }

  recordAnswer(key: StateKey): void {
    if (this.readsByKey.get(key)?.isWritten) this.settleRead(key, true);
  }

  failAllReads(): void {
    [...this.readsByKey.keys()].forEach((key) => this.settleRead(key, false));
  }

  private enqueueQuery(key: StateKey, read: PendingRead): void {
    this.queue.enqueueEntry({
      key: `read ${key}`,
      priority: PRIORITY.query,
      isHoldable: true,
      write: () => {
        this.writeLine(getQuery(key));
        read.isWritten = true;
        read.repeatTimer = setTimeout(() => this.enqueueQuery(key, read), RESEND_INTERVAL_MS);
        return true;
      },
    });
  }

  private settleRead(key: StateKey, isReported: boolean): void {
    const read = this.readsByKey.get(key);
    clearTimeout(read?.repeatTimer);
    clearTimeout(read?.deadlineTimer);
    this.queue.removeEntry(`read ${key}`);
    this.readsByKey.delete(key);
    read?.resolve(isReported);
  }
}
