/** Minimum interval between two writes, queries included. Source: Denon AVR control protocol. */
const MIN_COMMAND_INTERVAL_MS = 50;
const BUSY_TRANSPORT_POLL_MS = 10;

/** Lower values are written first. Equal values keep their order. */
export const PRIORITY = { mute: 0, powerOrVolume: 1, command: 2, query: 3, probe: 4 } as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

export interface QueueEntry {
  /** A newer entry with the same key replaces this one, at its index. */
  key: string;
  priority: Priority;
  /** Whether the entry waits for the end of `holdEntries`. */
  isHoldable: boolean;
  /** Builds and writes the line at the last moment. Returns false if it wrote nothing. */
  write: () => boolean;
}

export class CommandQueue {
  private readonly entries = new Map<string, QueueEntry>();
  private nextWriteAt = 0;
  private holdEndsAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isDraining = false;

  constructor(private readonly isTransportBusy: () => boolean) {}

  enqueueEntry(entry: QueueEntry): void {
    this.entries.set(entry.key, entry);
    this.drainEntries();
  }

  hasEntry(key: string): boolean {
    return this.entries.has(key);
  }

  removeEntry(key: string): void {
    this.entries.delete(key);
  }

  holdEntries(durationMs: number): void {
    this.holdEndsAt = performance.now() + durationMs;
  }

  isHolding(): boolean {
    return performance.now() < this.holdEndsAt;
  }

  clearEntries(): void {
    this.entries.clear();
    this.holdEndsAt = 0;
    clearTimeout(this.timer);
  }

  private findNextEntry(): QueueEntry | null {
    const isHolding = this.isHolding();
    let nextEntry: QueueEntry | null = null;
    for (const entry of this.entries.values()) {
      if (isHolding && entry.isHoldable) continue;
      if (nextEntry === null || entry.priority < nextEntry.priority) nextEntry = entry;
    }
    return nextEntry;
  }

  /** Reads the clock instead of trusting the timer, which can fire a millisecond early. */
  private getDelayMs(): number {
    const delayMs = this.nextWriteAt - performance.now();
    if (delayMs > 0) return delayMs;
    return this.isTransportBusy() ? BUSY_TRANSPORT_POLL_MS : 0;
  }

  private drainEntries(): void {
    if (this.isDraining) return;
    this.isDraining = true;
    clearTimeout(this.timer);
    try {
      while (this.entries.size > 0) {
        const delayMs = this.getDelayMs();
        const entry = delayMs > 0 ? null : this.findNextEntry();
        if (entry === null) {
          const waitMs = delayMs > 0 ? delayMs : this.holdEndsAt - performance.now();
          this.timer = setTimeout(() => this.drainEntries(), Math.ceil(waitMs));
          return;
        }
        this.entries.delete(entry.key);
        if (entry.write()) this.nextWriteAt = performance.now() + MIN_COMMAND_INTERVAL_MS;
      }
    } finally {
      this.isDraining = false;
    }
  }
}
