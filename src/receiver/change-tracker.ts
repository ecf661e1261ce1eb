import isEqual from 'fast-deep-equal';

import { clampVolume, type VolumeLimit } from '../domain/volume';
import type { ZoneId } from '../domain/zones';
import type { Change } from '../protocol/control/control-message';
import { encodeChange } from '../protocol/control/encode-change';
import { getChangeKey, getQuery } from '../protocol/control/queries';
import { type CommandQueue, PRIORITY } from './command-queue';
import {
  compareReport,
  getConfirmationKey,
  isGroupChange,
  type Report,
} from './confirmation-rules';
import {
  type ChangeOptions,
  type ChangeOutcome,
  type ChangeStatus,
  createPendingChange,
  getPriority,
  isCancelledBy,
  isPowerOn,
  isReversedBy,
  type PendingChange,
} from './pending-change';
import type { StateTracker } from './state-tracker';
import type { VerificationPolicy } from './verification-policy';

interface ChangeTrackerOptions {
  queue: CommandQueue;
  stateTracker: StateTracker;
  policy: VerificationPolicy;
  getVolumeLimit: (zone: ZoneId) => VolumeLimit;
  writeLine: (line: string) => void;
  onFirstWrite: (change: Change) => void;
  onUnconfirmed: () => void;
  onPendingChange: () => void;
}

/** Takes each change from its request, through its write, to its confirmation or failure. */
export class ChangeTracker {
  private readonly pendingByKey = new Map<string, PendingChange>();

  constructor(private readonly options: ChangeTrackerOptions) {}

  listPendingChanges(): PendingChange[] {
    return [...this.pendingByKey.values()];
  }

  isIdle(): boolean {
    return this.pendingByKey.size === 0;
  }

  applyChange(change: Change, options: ChangeOptions): Promise<ChangeOutcome> {
    if (change.kind === 'mute' && change.isMuted) this.protectMute(change.zone);
    for (const pending of this.listPendingChanges()) {
      if (isCancelledBy(pending.change, change)) this.settleChange(pending, 'superseded');
    }
    return this.trackChange(this.clampChange(change), options);
  }

  handleReport(report: Report): void {
    for (const pending of this.pendingByKey.values()) this.checkReport(pending, report);
  }

  failAllChanges(): void {
    this.listPendingChanges().forEach((pending) => this.settleChange(pending, 'disconnected'));
  }

  private clampChange(change: Change): Change {
    if (change.kind !== 'volume') return change;
    const limit = this.options.getVolumeLimit(change.zone);
    return { ...change, volumeRaw: clampVolume(change.volumeRaw, limit) };
  }

  /** A volume written after a mute would cancel it. One that must still go out mutes again. */
  private protectMute(zone: ZoneId): void {
    const pending = this.pendingByKey.get(`${zone}.volume`);
    if (pending === undefined) return;
    if (pending.firstWrittenAt === null && !pending.options.shouldKeepMute) {
      this.settleChange(pending, 'superseded');
    } else {
      pending.options = { ...pending.options, shouldKeepMute: true };
    }
  }

  private trackChange(change: Change, options: ChangeOptions): Promise<ChangeOutcome> {
    const key = getChangeKey(change);
    const previous = this.pendingByKey.get(key);
    return new Promise((resolve) => {
      options.signal?.addEventListener('abort', () => {
        const current = this.pendingByKey.get(key);
        if (current?.resolve === resolve) this.abortChange(current);
      });
      previous?.resolve({ status: 'superseded', change: previous.change });
      if (previous !== undefined && change.kind !== 'mute' && isEqual(previous.change, change)) {
        // The same value is pending. Repeating a group command would step to another mode.
        Object.assign(previous, { options, resolve });
        return;
      }
      if (previous !== undefined) this.stopVerification(previous);
      const pending = createPendingChange({ change, options, resolve }, previous);
      this.pendingByKey.set(key, pending);
      this.enqueueWrite(pending);
      this.options.onPendingChange();
    });
  }

  /** A written group command stays pending, so that a new request for it does not repeat it. */
  private abortChange(pending: PendingChange): void {
    if (pending.firstWrittenAt === null || !isGroupChange(pending.change)) {
      this.settleChange(pending, 'superseded');
      return;
    }
    this.options.queue.removeEntry(getChangeKey(pending.change));
    pending.resolve({ status: 'superseded', change: pending.change });
  }

  private enqueueWrite(pending: PendingChange): void {
    const { queue, stateTracker } = this.options;
    // A later power-on must not overtake `PWSTANDBY`, which would turn its zone off again.
    const isBeforeHold = pending.change.kind === 'unitPower' && !queue.isHolding();
    queue.enqueueEntry({
      key: getChangeKey(pending.change),
      priority: getPriority(pending.change),
      isHoldable: !isBeforeHold && !stateTracker.isLeavingStandby(pending.change),
      write: () => this.writeChange(pending),
    });
  }

  private writeChange(pending: PendingChange): boolean {
    if (Date.now() > (pending.options.expiresAt ?? Infinity)) {
      this.settleChange(pending, 'expired');
      return false;
    }
    if (this.isInputOfStandbyZone(pending.change)) {
      this.settleChange(pending, 'unconfirmed');
      return false;
    }
    // The limit may have been lowered while the change was queued.
    const requestedChange = pending.change;
    const change = this.clampChange(requestedChange);
    const isMuteRestored = pending.options.shouldKeepMute === true && this.isZoneMuted(change);
    pending.change = change;
    pending.lastWrittenAt = Date.now();
    pending.wasQueried = false;
    pending.previousSoundMode = this.options.stateTracker.state.soundMode;
    this.options.writeLine(encodeChange(change));

    if (pending.firstWrittenAt === null) {
      pending.firstWrittenAt = pending.lastWrittenAt;
      pending.wasInEffect = this.options.stateTracker.isInEffect(change);
      this.options.onFirstWrite(change);
      const timeoutMs = this.options.policy.getTimeoutMs(pending);
      pending.deadlineTimer = setTimeout(
        () => this.settleChange(pending, 'unconfirmed'),
        timeoutMs,
      );
    }
    this.scheduleQuery(pending, this.options.policy.getFirstQueryDelayMs(pending));
    if (isMuteRestored && change.kind === 'volume') {
      void this.trackChange(
        { kind: 'mute', zone: change.zone, isMuted: true },
        { shouldResend: true },
      );
    }
    for (const olderPending of this.listPendingChanges()) {
      if (isReversedBy(olderPending, pending)) this.settleChange(olderPending, 'superseded');
    }
    if (!isEqual(change, requestedChange)) this.options.onPendingChange();
    return true;
  }

  private isZoneMuted(change: Change): boolean {
    if (change.kind !== 'volume') return false;
    const pendingMute = this.pendingByKey.get(`${change.zone}.mute`)?.change;
    if (pendingMute?.kind === 'mute') return pendingMute.isMuted;
    return this.options.stateTracker.state.zones[change.zone].mute === true;
  }

  /** An input command would turn the zone on, at a volume that nothing checks. */
  private isInputOfStandbyZone(change: Change): boolean {
    if (change.kind !== 'input') return false;
    const isTurningOn = this.listPendingChanges().some(
      ({ change: other }) =>
        isPowerOn(other) && ('zone' in other ? other.zone : 'main') === change.zone,
    );
    return !isTurningOn && this.options.stateTracker.state.zones[change.zone].power === false;
  }

  private scheduleQuery(pending: PendingChange, delayMs: number): void {
    clearTimeout(pending.queryTimer);
    const enqueueQuery = (): void =>
      this.options.queue.enqueueEntry({
        key: `verify ${getChangeKey(pending.change)}`,
        priority: PRIORITY.query,
        isHoldable: false,
        write: () => this.writeQuery(pending),
      });
    if (delayMs === 0) enqueueQuery();
    else pending.queryTimer = setTimeout(enqueueQuery, delayMs);
  }

  private writeQuery(pending: PendingChange): boolean {
    const hasGroupReports = this.options.stateTracker.hasSoundModeGroupReports();
    this.options.writeLine(getQuery(getConfirmationKey(pending.change, hasGroupReports)));
    pending.wasQueried = true;
    this.scheduleQuery(pending, this.options.policy.getQueryIntervalMs(pending));
    return true;
  }

  private checkReport(pending: PendingChange, report: Report): void {
    const context = this.options.policy.getConfirmationContext(pending);
    const verdict = compareReport(pending.change, report, context);
    if (verdict === 'unrelated') return;

    const earlierIndex = pending.earlierWrites.findIndex((change) => isEqual(change, report));
    pending.earlierWrites.splice(0, earlierIndex + 1);
    if (pending.lastWrittenAt === null || (earlierIndex !== -1 && !pending.wasQueried)) return;

    if (verdict === 'confirms') {
      if (this.options.policy.isReportInconclusive(pending)) return;
      this.options.policy.recordConfirmation(pending);
      this.options.stateTracker.recordConfirmation(pending.change, pending.lastWrittenAt);
      this.settleChange(pending, 'confirmed');
    } else if (this.options.policy.shouldResend(pending)) {
      this.enqueueWrite(pending);
    }
  }

  private stopVerification(pending: PendingChange): void {
    clearTimeout(pending.queryTimer);
    clearTimeout(pending.deadlineTimer);
    this.options.queue.removeEntry(`verify ${getChangeKey(pending.change)}`);
  }

  private settleChange(pending: PendingChange, status: ChangeStatus): void {
    const key = getChangeKey(pending.change);
    this.stopVerification(pending);
    // A subscriber can replace a change while a list of changes is being settled.
    if (this.pendingByKey.get(key) !== pending) return;
    this.options.queue.removeEntry(key);
    this.pendingByKey.delete(key);
    pending.resolve({ status, change: pending.change });
    if (status === 'unconfirmed') this.options.onUnconfirmed();
    this.options.onPendingChange();
  }
}
