import { Emitter, type Observable } from '../domain/observable';

const MAX_LOG_ENTRY_COUNT = 1_000;

export interface TrafficEntry {
  id: number;
  /** Epoch milliseconds. */
  loggedAt: number;
  direction: 'out' | 'in';
  text: string;
}

/** The most recent lines in both directions, oldest first. */
export class TrafficLog implements Observable<TrafficEntry[]> {
  private readonly emitter = new Emitter();
  readonly subscribe = this.emitter.subscribe;
  private entries: TrafficEntry[] = [];
  private snapshot: TrafficEntry[] | null = null;
  private nextId = 0;

  readonly getState = (): TrafficEntry[] =>
    (this.snapshot ??= this.entries.slice(-MAX_LOG_ENTRY_COUNT));

  appendLines(direction: TrafficEntry['direction'], lines: string[]): void {
    if (lines.length === 0) return;
    const loggedAt = Date.now();
    for (const text of lines.slice(-MAX_LOG_ENTRY_COUNT)) {
      this.entries.push({ id: this.nextId++, loggedAt, direction, text });
    }
    // Trimming in batches keeps the cost per line constant.
    const isOverCapacity = this.entries.length >= 2 * MAX_LOG_ENTRY_COUNT;
    this.replaceEntries(isOverCapacity ? this.entries.slice(-MAX_LOG_ENTRY_COUNT) : this.entries);
  }

  clearEntries(): void {
    this.replaceEntries([]);
  }

  private replaceEntries(entries: TrafficEntry[]): void {
    this.entries = entries;
    this.snapshot = null;
    this.emitter.emit();
  }
}
