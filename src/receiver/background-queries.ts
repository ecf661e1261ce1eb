import type { Receiver } from '../domain/receiver';
import { listZoneIds } from '../domain/zones';
import type { ControlMessage } from '../protocol/control/control-message';
import { getQuery, type StateKey } from '../protocol/control/queries';
import { type CommandQueue, PRIORITY, type Priority } from './command-queue';

const RESYNC_INTERVAL_MS = 15_000;
const REPLY_WINDOW_MS = 400;

interface BackgroundQueriesOptions {
  queue: CommandQueue;
  getReceiver: () => Receiver;
  isOverHttp: () => boolean;
  isReported: (key: StateKey) => boolean;
  /** Whether no command awaits confirmation, so that a reply cannot be mistaken for one. */
  isIdle: () => boolean;
  writeUnloggedLine: (line: string) => void;
}

/**
 * Queries that no action requested: the heartbeat, and a slow resync that repairs the state after
 * a lost report. They and their replies stay out of the traffic log.
 */
export class BackgroundQueries {
  private resyncDueAt = Date.now() + RESYNC_INTERVAL_MS;
  private expectedPingReply: ControlMessage['kind'] | null = null;
  private lastResyncWriteAt = -Infinity;
  private lastLoggedWriteAt = -Infinity;

  constructor(private readonly options: BackgroundQueriesOptions) {}

  /** An overdue ping must not wait behind commands that get no reply. */
  enqueuePing(isOverdue: boolean): void {
    const priority = isOverdue ? PRIORITY.powerOrVolume : PRIORITY.query;
    // A unit that has no power command would otherwise count as silent.
    const { isReported } = this.options;
    const isVolumePing =
      !isReported('unitPower') && !isReported('main.power') && isReported('main.volume');
    this.enqueueQuery(getQuery(isVolumePing ? 'main.volume' : 'unitPower'), priority, () => {
      this.expectedPingReply = isVolumePing ? 'volume' : 'unitPower';
    });
    if (isOverdue) this.requestResync();
    else if (Date.now() >= this.resyncDueAt) this.enqueueResync();
  }

  /** Resyncs with the next ping, because a line was probably lost. */
  requestResync(): void {
    this.resyncDueAt = 0;
  }

  postponeResync(): void {
    this.resyncDueAt = Date.now() + RESYNC_INTERVAL_MS;
  }

  recordLoggedWrite(): void {
    this.lastLoggedWriteAt = Date.now();
  }

  /** Whether `message`, received at `nowMs`, answers a background query. Call it once per line. */
  claimReply(message: ControlMessage, nowMs: number): boolean {
    if (message.kind === this.expectedPingReply) {
      this.expectedPingReply = null;
      return true;
    }
    const isResyncing = nowMs - this.lastResyncWriteAt < REPLY_WINDOW_MS;
    return isResyncing && nowMs - this.lastLoggedWriteAt >= REPLY_WINDOW_MS;
  }

  private enqueueResync(): void {
    if (this.options.isOverHttp() || !this.options.isIdle()) return;
    this.postponeResync();
    const zoneKeys = listZoneIds(this.options.getReceiver().capabilities.zoneCount).flatMap(
      (zone): StateKey[] => [`${zone}.power`, `${zone}.volume`, `${zone}.mute`, `${zone}.input`],
    );
    const keys: StateKey[] = [...zoneKeys, 'soundMode', 'soundModeGroup', 'sleep'];
    for (const query of new Set(keys.map(getQuery))) {
      this.enqueueQuery(query, PRIORITY.probe, () => (this.lastResyncWriteAt = Date.now()));
    }
  }

  private enqueueQuery(query: string, priority: Priority, onWrite: () => void): void {
    this.options.queue.enqueueEntry({
      key: `background ${query}`,
      priority,
      isHoldable: false,
      write: () => {
        this.options.writeUnloggedLine(query);
        onWrite();
        return true;
      },
    });
  }
}
