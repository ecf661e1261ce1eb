import { type ConfirmationContext, isGroupChange } from './confirmation-rules';
import { isPowerOn, type PendingChange } from './pending-change';
import type { PowerOnDelay } from './power-on-delay';
import type { StateTracker } from './state-tracker';

const QUERY_DELAY_MS = 1_000;
const REVERT_DELAY_MS = 2_000;
export const RESEND_INTERVAL_MS = 300;
export const RESEND_TIMEOUT_MS = 6_000;
/** The HTTP status can lag this long, so an unchanged value before then proves nothing. */
const HTTP_LAG_MS = 3_000;

function getMsSinceWrite({ lastWrittenAt }: PendingChange): number {
  return Date.now() - (lastWrittenAt ?? Date.now());
}

/** A mode change is slow, and a repeated group command selects the next mode, so it is resent later. */
function getResendDelayMs({ change }: PendingChange): number {
  return change.kind === 'soundModeCommand' ? QUERY_DELAY_MS : RESEND_INTERVAL_MS;
}

/**
 * When a written change is queried, resent and failed. A plain change is queried after 1 s and
 * reverted after 2 s. A scene step, and any change after power-on, is polled and resent for 6 s.
 */
export class VerificationPolicy {
  constructor(
    private readonly stateTracker: StateTracker,
    private readonly powerOnDelay: PowerOnDelay,
    private readonly isOverHttp: () => boolean,
  ) {}

  getTimeoutMs(pending: PendingChange): number {
    if (!this.isPolled(pending)) return REVERT_DELAY_MS;
    const isResentOverHttp = this.isOverHttp() && this.isResendable(pending);
    return RESEND_TIMEOUT_MS + (isResentOverHttp ? HTTP_LAG_MS : 0);
  }

  getFirstQueryDelayMs(pending: PendingChange): number {
    const { change } = pending;
    // The receiver reports nothing for an unchanged value, and a group only when asked.
    const isReportUnlikely =
      change.kind === 'sleep' ||
      (isGroupChange(change) && this.stateTracker.hasSoundModeGroupReports()) ||
      (pending.earlierWrites.length === 0 && this.stateTracker.isInEffect(change));
    if (isReportUnlikely) return 0;
    return this.isPolled(pending) ? getResendDelayMs(pending) : QUERY_DELAY_MS;
  }

  getQueryIntervalMs(pending: PendingChange): number {
    return this.isPolled(pending) ? RESEND_INTERVAL_MS : QUERY_DELAY_MS;
  }

  /** Call when a report shows that the value is unchanged. */
  shouldResend(pending: PendingChange): boolean {
    const isLagging = this.isOverHttp() && this.powerOnDelay.isAcceptingCommands;
    const delayMs = isLagging ? HTTP_LAG_MS : getResendDelayMs(pending);
    return pending.wasQueried && getMsSinceWrite(pending) >= delayMs && this.isResendable(pending);
  }

  /**
   * Whether a matching report may predate an earlier write that `pending` reverses. The HTTP status
   * lags, and some units report standby until they have finished turning on.
   */
  isReportInconclusive(pending: PendingChange): boolean {
    if (!pending.wasInEffect || pending.earlierWrites.length === 0) return false;
    if (this.isOverHttp() && getMsSinceWrite(pending) < HTTP_LAG_MS) return true;
    return pending.earlierWrites.some(isPowerOn) && !this.powerOnDelay.isAcceptingCommands;
  }

  /** Power-on can itself change the mode and cancel mute, so those confirmations prove nothing. */
  recordConfirmation({ change, wasInEffect }: PendingChange): void {
    const isConclusive =
      change.kind === 'mute' ? change.isMuted : ['volume', 'input'].includes(change.kind);
    if (isConclusive && !wasInEffect) this.powerOnDelay.recordAcceptedCommand();
  }

  getConfirmationContext(pending: PendingChange): ConfirmationContext {
    return {
      hasSoundModeGroupReports: this.stateTracker.hasSoundModeGroupReports(),
      previousSoundMode: pending.previousSoundMode,
      canAssumeApplied: this.isOverHttp()
        ? getMsSinceWrite(pending) >= HTTP_LAG_MS
        : !pending.wasQueried || this.powerOnDelay.isAcceptingCommands,
    };
  }

  private isResendable({ change, options }: PendingChange): boolean {
    if (options.signal?.aborted || (this.isOverHttp() && isGroupChange(change))) return false;
    return (
      options.shouldResend === true || isPowerOn(change) || this.powerOnDelay.phase !== 'ended'
    );
  }

  private isPolled(pending: PendingChange): boolean {
    return this.isResendable(pending) || this.isOverHttp();
  }
}
