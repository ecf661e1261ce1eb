import { isWritableLine } from '../protocol/control/encode-change';
import { type CommandQueue, PRIORITY } from './command-queue';

/** Writes lines that get no confirmation, so they are never merged, resent or reverted. */
export class LineSender {
  private readonly unsentResolvers = new Set<(isWritten: boolean) => void>();
  private nextLineId = 0;

  constructor(
    private readonly queue: CommandQueue,
    private readonly writeLine: (line: string) => void,
  ) {}

  /** Resolves with whether the line was written. */
  sendLine(line: string): Promise<boolean> {
    if (!isWritableLine(line)) {
      throw new RangeError(`line must be short printable ASCII, got ${JSON.stringify(line)}`);
    }
    return new Promise((resolve) => {
      this.unsentResolvers.add(resolve);
      this.queue.enqueueEntry({
        key: `line ${this.nextLineId++}`,
        priority: PRIORITY.command,
        isHoldable: true,
        write: () => {
          this.writeLine(line);
          this.unsentResolvers.delete(resolve);
          resolve(true);
          return true;
        },
      });
    });
  }

  failUnsentLines(): void {
    this.unsentResolvers.forEach((resolve) => resolve(false));
    this.unsentResolvers.clear();
  }
}
