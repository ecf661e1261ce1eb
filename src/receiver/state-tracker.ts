import type { Receiver } from '../domain/receiver';
import { createReceiverState, type ReceiverState } from '../domain/receiver-state';
import { getGroupOfCommand } from '../domain/sound-modes';
import { ZONE_IDS } from '../domain/zones';
import type { Change } from '../protocol/control/control-message';
import { ListCollector } from '../protocol/control/list-collector';
import { getStateKey, type StateKey } from '../protocol/control/queries';
import { predictState, type ReduceContext, reduceState } from '../protocol/control/reduce-state';
import type { Report } from './confirmation-rules';
import { isPowerOn } from './pending-change';

/** For this long after a group command, a reported mode is taken to be in that group. */
const GROUP_COMMAND_EFFECT_MS = 4_000;

/** Holds the confirmed state, and tracks which parts of it the current connection has reported. */
export class StateTracker {
  state: ReceiverState;
  /** Replaced on each addition, so that subscribers can compare references. */
  reportedKeys: ReadonlySet<StateKey> = new Set();
  private readonly listCollector = new ListCollector();
  private lastGroupCommand: { group: ReduceContext['commandedGroup']; writtenAt: number } | null =
    null;
  private capabilities: Receiver['capabilities'];
  private nowMs = Date.now();

  constructor(
    private readonly getReceiver: () => Receiver,
    private readonly isOverHttp: () => boolean,
  ) {
    const receiver = getReceiver();
    this.state = createReceiverState(receiver.lastKnownState);
    this.capabilities = receiver.capabilities;
  }

  /** Reads the stored receiver and the clock once per chunk, not once per line. */
  beginChunk(): void {
    this.capabilities = this.getReceiver().capabilities;
    this.nowMs = Date.now();
  }

  applyReport(report: Report, key: StateKey): void {
    this.markReported(key);
    const context = this.getContext(this.nowMs);
    this.state = this.listCollector.collectMessage(
      reduceState(this.state, report, context),
      report,
    );
  }

  recordWrite(change: Change): void {
    const group = change.kind === 'soundModeCommand' ? getGroupOfCommand(change.command) : null;
    if (group !== null) this.lastGroupCommand = { group, writtenAt: Date.now() };
  }

  /** Adds what the confirming report omits: the exact end of a timer, or the mode's group. */
  recordConfirmation(change: Change, writtenAt: number): void {
    if (change.kind === 'sleep') {
      this.state = this.predictChange(this.state, change, writtenAt);
    } else if (change.kind === 'soundModeCommand' && !this.hasSoundModeGroupReports()) {
      const { soundModeGroup } = this.predictChange(this.state, change, writtenAt);
      this.state = { ...this.state, soundModeGroup };
    }
  }

  predictChange(state: ReceiverState, change: Change, requestedAt: number): ReceiverState {
    return predictState(state, change, this.getContext(requestedAt));
  }

  markAllStale(): void {
    this.reportedKeys = new Set();
  }

  /** Discards what another receiver at the same address has reported. */
  resetState(): void {
    this.state = createReceiverState(this.getReceiver().lastKnownState);
  }

  hasMainZonePower(): boolean {
    const { hasMainZonePower } = this.capabilities;
    if (hasMainZonePower || !this.reportedKeys.has('main.power')) return hasMainZonePower;
    return !this.getReceiver().isScaleDescribed;
  }

  hasSoundModeGroupReports(): boolean {
    if (this.isOverHttp()) return false;
    return this.capabilities.hasSoundModeGroupReports || this.reportedKeys.has('soundModeGroup');
  }

  isInEffect(change: Change): boolean {
    if (!this.reportedKeys.has(getStateKey(change))) return false;
    return this.predictChange(this.state, change, this.nowMs) === this.state;
  }

  /** Whether `change` starts the period in which the receiver ignores commands. */
  isLeavingStandby(change: Change | Report): boolean {
    if (!isPowerOn(change)) return false;
    const zones = change.kind === 'power' && change.zone !== 'main' ? ZONE_IDS : ['main' as const];
    return zones.every((zone) => this.state.zones[zone].power !== true);
  }

  private markReported(key: StateKey): void {
    if (!this.reportedKeys.has(key)) this.reportedKeys = new Set([...this.reportedKeys, key]);
  }

  private getContext(nowMs: number): ReduceContext {
    const groupCommand = this.lastGroupCommand;
    const isRecent =
      groupCommand !== null && nowMs - groupCommand.writtenAt < GROUP_COMMAND_EFFECT_MS;
    return {
      nowMs,
      hasMainZonePower: this.hasMainZonePower(),
      hasSoundModeGroupReports: this.hasSoundModeGroupReports(),
      commandedGroup: isRecent ? groupCommand.group : null,
    };
  }
}
