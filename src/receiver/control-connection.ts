import type { DeviceDescription } from '../domain/device-description';
import type { ReceiverNetwork, SocketCloseReason } from '../domain/network';
import type { Receiver } from '../domain/receiver';
import type { CommandQueue } from './command-queue';
import { ControlPortWatcher } from './control-port-watcher';
import { Heartbeat, type HeartbeatTiming } from './heartbeat';
import { fetchDescription } from './http/fetch-description';
import { openHttpTransport } from './http/http-transport';
import { openTcpTransport } from './tcp-transport';
import type { Transport, TransportHandlers, TransportKind } from './transport';

const FIRST_REPLY_TIMEOUT_MS = 3_000;
const DESCRIPTION_TIMEOUT_MS = 3_000;
/** A unit that accepts one client frees port 23 shortly after the previous socket has closed. */
const REFUSED_PORT_RETRY_DELAYS_MS = [50, 150];

/** Over HTTP the heartbeat is the state poll, and a receiver's web server is slow. */
const HEARTBEAT_TIMINGS: Record<TransportKind, HeartbeatTiming> = {
  tcp: { idleMs: 800, repeatMs: 500, silenceMs: 1_800, timeoutMs: 6_000 },
  http: { idleMs: 1_000, repeatMs: 1_000, silenceMs: 4_000, timeoutMs: 4_000 },
};

/** `busy`: port 23 was refused and HTTP failed. `otherReceiver`: the MAC address differs. */
export type ConnectionFailure = 'unreachable' | 'busy' | 'otherReceiver';

export interface TrafficHandlers {
  /** The state must be queried: a transport opened, or a period of silence ended. */
  onStateStale: () => void;
  /** Returns whether at least one line is a known message. */
  onLines: (lines: string[]) => boolean;
  onPing: (isOverdue: boolean) => void;
  /** Called only with the description of the expected receiver. */
  onDescription: (description: DeviceDescription) => void;
}

export interface ControlConnectionOptions extends TrafficHandlers {
  network: ReceiverNetwork;
  queue: CommandQueue;
  getReceiver: () => Receiver;
  /** The receiver answers, and nothing contradicts its identity. */
  onConnected: (transport: TransportKind) => void;
  /** The transport stays open, and the next line calls `onConnected` again. */
  onSilence: () => void;
  /** The connection has closed itself. */
  onFailure: (failure: ConnectionFailure) => void;
}

/** One connection attempt and its lifetime: port 23 if it answers, otherwise HTTP. */
export class ControlConnection {
  private readonly abortController = new AbortController();
  private readonly description: Promise<DeviceDescription | null>;
  private transport: Transport | null = null;
  private heartbeat: Heartbeat | null = null;
  private portWatcher: ControlPortWatcher | null = null;
  private firstReplyTimer: ReturnType<typeof setTimeout> | undefined;
  private portRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private portRefusalCount = 0;
  private phase: 'awaitingReply' | 'answering' | 'silent' = 'awaitingReply';
  private isIdentityPending: boolean;

  constructor(private readonly options: ControlConnectionOptions) {
    const { macAddress, lastSeenAt } = options.getReceiver();
    // A new receiver waits too, because its description decides the volume scale.
    this.isIdentityPending = macAddress !== null || lastSeenAt === null;
    this.openTransport((handlers) => this.openControlPort(handlers));
    this.description = this.checkIdentity();
  }

  writeLine(line: string): void {
    this.transport?.writeLine(line);
  }

  isBusy(): boolean {
    return this.transport?.isBusy() ?? false;
  }

  getTransportKind(): TransportKind {
    return this.transport?.kind ?? 'tcp';
  }

  allowStall(durationMs: number): void {
    this.heartbeat?.allowStall(durationMs);
  }

  retryControlPort(): void {
    this.portWatcher?.startTrial();
  }

  close(): void {
    this.abortController.abort();
    this.closeTransport();
  }

  private openControlPort(handlers: TransportHandlers): Transport {
    const { host, port } = this.options.getReceiver();
    return openTcpTransport(this.options.network, { host, port }, handlers);
  }

  private openTransport(createTransport: (handlers: TransportHandlers) => Transport): void {
    this.phase = 'awaitingReply';
    this.transport = createTransport(this.createHandlers());
    this.firstReplyTimer = setTimeout(() => this.handleLoss('unreachable'), FIRST_REPLY_TIMEOUT_MS);
  }

  private closeTransport(): void {
    clearTimeout(this.portRetryTimer);
    clearTimeout(this.firstReplyTimer);
    this.heartbeat?.stop();
    this.portWatcher?.stop();
    this.transport?.close();
    this.heartbeat = null;
    this.portWatcher = null;
    this.transport = null;
  }

  private createHandlers(): TransportHandlers {
    return {
      onOpen: () => this.handleOpen(),
      onLines: (lines) => this.handleLines(lines),
      onClose: (reason) => this.handleLoss(reason),
    };
  }

  private handleOpen(): void {
    this.heartbeat = new Heartbeat(HEARTBEAT_TIMINGS[this.getTransportKind()], {
      onPing: this.options.onPing,
      onSilence: () => this.handleSilence(),
      onTimeout: () => this.handleLoss('unreachable'),
    });
    this.options.onStateStale();
  }

  private handleLines(lines: string[]): void {
    if (lines.length === 0) return;
    if (this.phase === 'silent') this.options.onStateStale();
    const hasKnownMessage = this.options.onLines(lines);
    if (this.transport === null || (this.phase === 'awaitingReply' && !hasKnownMessage)) return;
    this.heartbeat?.recordActivity();
    if (this.phase === 'answering') return;
    clearTimeout(this.firstReplyTimer);
    this.phase = 'answering';
    this.reportIfConnected();
  }

  private handleSilence(): void {
    if (this.phase !== 'answering') return;
    this.phase = 'silent';
    this.options.onSilence();
  }

  private reportIfConnected(): void {
    if (this.phase !== 'answering' || this.isIdentityPending || this.transport === null) return;
    this.options.onConnected(this.transport.kind);
  }

  private async checkIdentity(): Promise<DeviceDescription | null> {
    const { signal } = this.abortController;
    const { host, macAddress } = this.options.getReceiver();
    const fetchOptions = { timeoutMs: DESCRIPTION_TIMEOUT_MS, signal };
    const description = await fetchDescription(this.options.network, host, fetchOptions);
    if (signal.aborted) return null;

    const reportedAddress = description?.macAddress ?? null;
    if (macAddress !== null && reportedAddress !== null && reportedAddress !== macAddress) {
      this.failConnection('otherReceiver');
      return null;
    }
    if (description !== null) this.options.onDescription(description);
    this.isIdentityPending = false;
    this.reportIfConnected();
    return description;
  }

  private handleLoss(reason: SocketCloseReason): void {
    const isControlPortUnusable = this.phase === 'awaitingReply' && this.transport?.kind === 'tcp';
    const isHttpUnusable = this.phase === 'awaitingReply' && this.transport?.kind === 'http';
    this.closeTransport();
    if (!isControlPortUnusable) this.failConnection(isHttpUnusable ? 'busy' : 'unreachable');
    else if (reason === 'unreachable') void this.fallBackToHttp('unreachable');
    else this.handlePortRefusal();
  }

  private handlePortRefusal(): void {
    const delayMs = REFUSED_PORT_RETRY_DELAYS_MS[this.portRefusalCount];
    this.portRefusalCount += 1;
    if (delayMs === undefined) {
      void this.fallBackToHttp('busy');
      return;
    }
    this.portRetryTimer = setTimeout(
      () => this.openTransport((handlers) => this.openControlPort(handlers)),
      delayMs,
    );
  }

  private async fallBackToHttp(failureWithoutHttp: ConnectionFailure): Promise<void> {
    const httpPort = (await this.description)?.httpPort ?? null;
    if (this.abortController.signal.aborted) return;
    if (httpPort === null) return this.failConnection(failureWithoutHttp);

    const { host, capabilities } = this.options.getReceiver();
    const { hasDbScale, hasMainZonePower, zoneCount } = capabilities;
    const target = { host, httpPort, hasDbScale, hasMainZonePower, zoneCount };
    this.openTransport((handlers) => openHttpTransport(this.options.network, target, handlers));
    this.portWatcher = new ControlPortWatcher({
      queue: this.options.queue,
      openTransport: (handlers) => this.openControlPort(handlers),
      onPortFree: (transport) => this.adoptTransport(transport),
    });
  }

  private adoptTransport(transport: Transport): TransportHandlers {
    this.closeTransport();
    this.transport = transport;
    this.phase = 'awaitingReply';
    this.handleOpen();
    return this.createHandlers();
  }

  private failConnection(failure: ConnectionFailure): void {
    this.close();
    this.options.onFailure(failure);
  }
}
