import type { DeviceDescription } from '../domain/device-description';
import { type Observable, ObservableValue } from '../domain/observable';
import type { VolumeLimit } from '../domain/volume';
import { ZONE_IDS, type ZoneId } from '../domain/zones';
import type { Change } from '../protocol/control/control-message';
import { parseLine } from '../protocol/control/parse-line';
import { getChangeKey, getQuery, getStateKey, type StateKey } from '../protocol/control/queries';
import { BackgroundQueries } from './background-queries';
import { ChangeTracker } from './change-tracker';
import type { ClientState } from './client-state';
import { CommandQueue } from './command-queue';
import type { Report } from './confirmation-rules';
import {
  ConnectionSupervisor,
  type HostOptions,
  IDLE_CONNECTION_STATE,
} from './connection-supervisor';
import { LineSender } from './line-sender';
import type { ChangeOptions, ChangeOutcome } from './pending-change';
import { PowerOnDelay, type PowerOnPhase } from './power-on-delay';
import { Prober } from './prober';
import { getStallMs, isPowerReportMissing, listDependentKeys } from './report-effects';
import { StateTracker } from './state-tracker';
import { TrafficLog } from './traffic-log';
import { ValueReader } from './value-reader';
import { VerificationPolicy } from './verification-policy';

export interface ReceiverClientOptions extends HostOptions {
  /** Called at each volume write. */
  getVolumeLimit: (zone: ZoneId) => VolumeLimit;
  onDescription: (description: DeviceDescription) => void;
}

/** The one path to a receiver. It joins the connection, the queue and the trackers of this layer. */
export class ReceiverClient implements Observable<ClientState> {
  readonly trafficLog = new TrafficLog();
  private readonly queue = new CommandQueue(() => this.supervisor.connection?.isBusy() ?? false);
  private readonly powerOnDelay = new PowerOnDelay(this.queue, (phase) =>
    this.handlePowerOnPhase(phase),
  );
  private readonly valueReader = new ValueReader(this.queue, (line) => this.writeLine(line));
  private readonly lineSender = new LineSender(this.queue, (line) => this.writeLine(line));
  private readonly stateTracker: StateTracker;
  private readonly changeTracker: ChangeTracker;
  private readonly prober: Prober;
  private readonly backgroundQueries: BackgroundQueries;
  private readonly supervisor: ConnectionSupervisor;
  private readonly state: ObservableValue<ClientState>;
  private connectionState = IDLE_CONNECTION_STATE;
  private isPublishingPaused = false;
  private isTurningOn = false;

  constructor(private readonly options: ReceiverClientOptions) {
    const sharedOptions = {
      ...options,
      queue: this.queue,
      isOverHttp: () => this.isOverHttp(),
      writeLine: (line: string) => this.writeLine(line),
    };
    this.stateTracker = new StateTracker(options.getReceiver, sharedOptions.isOverHttp);
    this.changeTracker = new ChangeTracker({
      ...sharedOptions,
      stateTracker: this.stateTracker,
      policy: new VerificationPolicy(
        this.stateTracker,
        this.powerOnDelay,
        sharedOptions.isOverHttp,
      ),
      onFirstWrite: (change) => this.handleFirstWrite(change),
      onUnconfirmed: () => this.backgroundQueries.requestResync(),
      onPendingChange: () => this.publishState(),
    });
    this.prober = new Prober({ ...sharedOptions, onStageChange: () => this.publishState() });
    this.backgroundQueries = new BackgroundQueries({
      ...sharedOptions,
      isReported: (key) => this.isReported(key),
      isIdle: () => this.changeTracker.isIdle() && this.powerOnDelay.phase === 'ended',
      writeUnloggedLine: (line) => this.supervisor.connection?.writeLine(line),
    });
    this.supervisor = new ConnectionSupervisor({
      ...sharedOptions,
      onStateStale: () => {
        this.backgroundQueries.postponeResync();
        this.prober.startProbe();
      },
      onLines: (lines) => this.handleLines(lines),
      onPing: (isOverdue) => this.backgroundQueries.enqueuePing(isOverdue),
      onInterruption: (cause) => this.discardWork(cause === 'otherReceiver'),
      onStateChange: (connectionState) => {
        this.connectionState = connectionState;
        this.publishState();
      },
    });
    this.state = new ObservableValue(this.createState());
  }

  readonly getState = (): ClientState => this.state.getState();
  readonly subscribe: Observable<ClientState>['subscribe'] = (listener) =>
    this.state.subscribe(listener);

  connect(): void {
    this.supervisor.start();
  }

  disconnect(): void {
    this.supervisor.stop();
  }

  retryNow(): void {
    this.supervisor.retryNow();
  }

  /** A volume is clamped when it is written. Nothing is kept for a later connection. */
  applyChange(change: Change, options: ChangeOptions = {}): Promise<ChangeOutcome> {
    if (!this.isConnected()) return Promise.resolve({ status: 'disconnected', change });
    if (this.stateTracker.isLeavingStandby(change) && !this.isTurningOn) this.startPowerOnDelay();
    // A subscriber must not see the superseded changes removed before this one is added.
    this.isPublishingPaused = true;
    try {
      return this.changeTracker.applyChange(change, options);
    } finally {
      this.isPublishingPaused = false;
      this.publishState();
    }
  }

  /** Resolves with whether the receiver reported the value in answer to a new query. */
  readValue(key: StateKey, timeoutMs?: number): Promise<boolean> {
    return this.isConnected() ? this.valueReader.readValue(key, timeoutMs) : Promise.resolve(false);
  }

  /** Queries values that may be unsupported or slow, without waiting for them. */
  refreshValues(keys: StateKey[]): void {
    if (!this.isConnected() || this.isOverHttp()) return;
    keys.forEach((key) => this.valueReader.refreshValue(key));
  }

  /** Writes `line` as it is, without the volume clamp. Resolves with whether it was written. */
  sendLine(line: string): Promise<boolean> {
    return this.isConnected() ? this.lineSender.sendLine(line) : Promise.resolve(false);
  }

  isConnected(): boolean {
    return this.getState().connection.status === 'connected';
  }

  isReported(key: StateKey): boolean {
    return this.getState().reportedKeys.has(key);
  }

  hasSoundModeGroupReports(): boolean {
    return this.stateTracker.hasSoundModeGroupReports();
  }

  /** False while a receiver that is turning on may still ignore commands. */
  isAcceptingCommands(): boolean {
    return this.powerOnDelay.isAcceptingCommands;
  }

  /** Whether the receiver has reported this value, and no pending change alters it. */
  isInEffect(change: Change): boolean {
    const { pendingKeys, displayed } = this.getState();
    if (pendingKeys.includes(getChangeKey(change))) return false;
    const isDisplayed =
      this.stateTracker.predictChange(displayed, change, Date.now()) === displayed;
    return isDisplayed && this.stateTracker.isInEffect(change);
  }

  private isOverHttp(): boolean {
    return this.supervisor.connection?.getTransportKind() === 'http';
  }

  private writeLine(line: string): void {
    this.supervisor.connection?.writeLine(line);
    this.backgroundQueries.recordLoggedWrite();
    this.trafficLog.appendLines('out', [line]);
  }

  private handleLines(lines: string[]): boolean {
    const loggedLines: string[] = [];
    const isOverHttp = this.isOverHttp();
    const nowMs = Date.now();
    let hasKnownMessage = false;
    this.isPublishingPaused = true;
    this.stateTracker.beginChunk();
    for (const line of lines) {
      const message = parseLine(line);
      const isChange = message.kind !== 'unknown' && this.handleReport(message);
      const isRoutine = this.backgroundQueries.claimReply(message, nowMs) || isOverHttp;
      if (isChange || !isRoutine) loggedLines.push(line);
      hasKnownMessage ||= message.kind !== 'unknown';
    }
    this.isPublishingPaused = false;
    this.trafficLog.appendLines('in', loggedLines);
    this.publishState();
    return hasKnownMessage;
  }

  /** Returns whether the report changed the state. */
  private handleReport(report: Report): boolean {
    const { stateTracker } = this;
    const key = getStateKey(report);
    const wasReported = stateTracker.reportedKeys.has(key);
    const isLeavingStandby = stateTracker.isLeavingStandby(report);
    const previousState = stateTracker.state;
    stateTracker.applyReport(report, key);
    const isChange = stateTracker.state !== previousState;

    if (isChange && wasReported) {
      this.supervisor.connection?.allowStall(getStallMs(report));
      if (isLeavingStandby && this.powerOnDelay.phase === 'ended') this.startPowerOnDelay();
      this.refreshReportedValues(listDependentKeys(report, stateTracker.state));
    }
    if (isPowerReportMissing(report, stateTracker.state)) {
      this.refreshReportedValues(ZONE_IDS.map((zone) => `${zone}.power` as const));
    }
    this.prober.recordAnswer(key);
    this.valueReader.recordAnswer(key);
    this.changeTracker.handleReport(report);
    return isChange;
  }

  private refreshReportedValues(keys: StateKey[]): void {
    for (const key of keys) {
      const shouldRefresh =
        this.stateTracker.reportedKeys.has(key) && !this.queue.hasEntry(getQuery(key));
      if (shouldRefresh) this.refreshValues([key]);
    }
  }

  private handleFirstWrite(change: Change): void {
    this.stateTracker.recordWrite(change);
    this.supervisor.connection?.allowStall(getStallMs(change));
    // A volume command cancels mute even when it changes nothing else, possibly without a report.
    if (change.kind === 'volume') {
      this.refreshReportedValues(listDependentKeys(change, this.stateTracker.state));
    }
    // The delay started with the request, to hold other commands. It counts from the write.
    if (this.stateTracker.isLeavingStandby(change)) this.startPowerOnDelay();
  }

  private startPowerOnDelay(): void {
    this.isTurningOn = true;
    this.powerOnDelay.start();
  }

  /** Standby hides capabilities and power-on sets the volume, so everything is queried again. */
  private handlePowerOnPhase(phase: PowerOnPhase): void {
    if (phase === 'verifying') this.prober.repeatProbe();
    else this.prober.queryUnansweredKeys();
    this.publishState();
  }

  private discardWork(isOtherReceiver: boolean): void {
    this.queue.clearEntries();
    this.prober.stopProbe();
    this.powerOnDelay.stop();
    this.stateTracker.markAllStale();
    if (isOtherReceiver) this.stateTracker.resetState();
    this.isPublishingPaused = true;
    this.changeTracker.failAllChanges();
    this.isPublishingPaused = false;
    this.valueReader.failAllReads();
    this.lineSender.failUnsentLines();
  }

  private createState(): ClientState {
    const { stateTracker, connectionState } = this;
    const pendingChanges = this.changeTracker.listPendingChanges();
    // The limits of a new receiver are not stored yet, so commands wait until it has been asked.
    const isAwaitingLimits =
      connectionState.status === 'connected' &&
      this.prober.stage === 'started' &&
      this.options.getReceiver().lastSeenAt === null;
    return {
      connection: isAwaitingLimits ? { ...connectionState, status: 'connecting' } : connectionState,
      displayed: pendingChanges.reduce(
        (state, { change, requestedAt }) => stateTracker.predictChange(state, change, requestedAt),
        stateTracker.state,
      ),
      confirmed: stateTracker.state,
      reportedKeys: stateTracker.reportedKeys,
      pendingKeys: pendingChanges.map(({ change }) => getChangeKey(change)),
      probeStage: this.prober.stage,
      isTurningOn: this.isTurningOn,
    };
  }

  private publishState(): void {
    if (this.isPublishingPaused) return;
    const { phase } = this.powerOnDelay;
    const isVerified =
      phase === 'verifying' && this.changeTracker.isIdle() && this.valueReader.isIdle();
    if (phase === 'ended' || isVerified) this.isTurningOn = false;
    this.state.setState(this.createState());
  }
}
