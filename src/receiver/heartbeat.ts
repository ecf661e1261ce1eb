/** A timer that fires later than this shows that the JavaScript thread was blocked. */
const MAX_TIMER_LATENESS_MS = 100;

export interface HeartbeatTiming {
  /** Silence before the first ping. */
  idleMs: number;
  /** Interval of further pings while the silence lasts. */
  repeatMs: number;
  /** Silence after which the receiver counts as unreachable. */
  silenceMs: number;
  /** Silence after which the transport is closed. */
  timeoutMs: number;
}

export interface HeartbeatHandlers {
  /** `isOverdue` is true when an earlier ping of the same silence has no reply yet. */
  onPing: (isOverdue: boolean) => void;
  onSilence: () => void;
  onTimeout: () => void;
}

/** An idle socket reports nothing when the receiver loses power, so silence is probed actively. */
export class Heartbeat {
  private lastActivityAt = performance.now();
  private lastPingAt: number | null = null;
  private stallEndsAt = 0;
  private isSilent = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly timing: HeartbeatTiming,
    private readonly handlers: HeartbeatHandlers,
  ) {
    this.scheduleCheck();
  }

  recordActivity(): void {
    this.lastActivityAt = performance.now();
    this.lastPingAt = null;
    this.isSilent = false;
  }

  /** Suspends both deadlines while a change can keep the receiver from answering. */
  allowStall(durationMs: number): void {
    this.stallEndsAt = Math.max(this.stallEndsAt, performance.now() + durationMs);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private getDeadlines(): { pingAt: number; silenceAt: number; timeoutAt: number } {
    const { idleMs, repeatMs, silenceMs, timeoutMs } = this.timing;
    const silenceAt = Math.max(this.lastActivityAt + silenceMs, this.stallEndsAt);
    return {
      pingAt: this.lastPingAt === null ? this.lastActivityAt + idleMs : this.lastPingAt + repeatMs,
      silenceAt: this.isSilent ? Infinity : silenceAt,
      timeoutAt: silenceAt + timeoutMs - silenceMs,
    };
  }

  private scheduleCheck(): void {
    const nextDeadline = Math.min(...Object.values(this.getDeadlines()));
    const delayMs = Math.ceil(nextDeadline - performance.now());
    this.timer = setTimeout(() => this.checkDeadlines(nextDeadline), delayMs);
  }

  /** Schedules the next check before it calls a handler, so that the handler can stop it. */
  private checkDeadlines(scheduledAt: number): void {
    const nowMs = performance.now();
    const latenessMs = nowMs - scheduledAt;
    // A blocked thread sends no ping and reads no reply, so that time is not the receiver's silence.
    if (latenessMs > MAX_TIMER_LATENESS_MS) {
      this.lastActivityAt = Math.min(nowMs, this.lastActivityAt + latenessMs);
    }
    const { pingAt, silenceAt, timeoutAt } = this.getDeadlines();
    if (nowMs >= timeoutAt) {
      this.handlers.onTimeout();
    } else if (nowMs >= silenceAt) {
      this.isSilent = true;
      this.scheduleCheck();
      this.handlers.onSilence();
    } else if (nowMs >= pingAt) {
      const isOverdue = this.lastPingAt !== null;
      this.lastPingAt = nowMs;
      this.scheduleCheck();
      this.handlers.onPing(isOverdue);
    } else {
      this.scheduleCheck();
    }
  }
}
