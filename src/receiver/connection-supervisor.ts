import type { ReceiverNetwork } from '../domain/network';
import type { Receiver } from '../domain/receiver';
import type { CommandQueue } from './command-queue';
import {
  type ConnectionFailure,
  ControlConnection,
  type TrafficHandlers,
} from './control-connection';
import { getRetryDelayMs } from './retry-delays';
import type { TransportKind } from './transport';

/** A connection that ends sooner does not reset the backoff, which prevents a reconnect loop. */
const MIN_STABLE_DURATION_MS = 1_000;
/** A search can probe a whole subnet, so it runs less often than the retries. */
const MIN_SEARCH_INTERVAL_MS = 60_000;

export interface ConnectionState {
  /** `idle`: nothing needs the connection. `busy`: port 23 is refused and HTTP fails. */
  status: 'idle' | 'connecting' | 'connected' | 'unreachable' | 'busy';
  transport: TransportKind;
  /** Epoch milliseconds of the next attempt; null while one is running. */
  retryAt: number | null;
  /** Consecutive failed attempts. */
  failureCount: number;
  /** Whether the receiver's MAC address is being looked for at another IP address. */
  isSearching: boolean;
}

export const IDLE_CONNECTION_STATE: ConnectionState = {
  status: 'idle',
  transport: 'tcp',
  retryAt: null,
  failureCount: 0,
  isSearching: false,
};

export interface HostOptions {
  network: ReceiverNetwork;
  getReceiver: () => Receiver;
  /** Resolves with the current address of the receiver with `macAddress`. Never rejects. */
  findHost: (macAddress: string, signal: AbortSignal) => Promise<string | null>;
  onHostChange: (host: string) => void;
}

interface ConnectionSupervisorOptions extends HostOptions, TrafficHandlers {
  queue: CommandQueue;
  /** Queued and unconfirmed commands must be discarded. */
  onInterruption: (cause: ConnectionFailure | 'silence' | 'stopped') => void;
  onStateChange: (state: ConnectionState) => void;
}

/** Keeps a connection open: retries with backoff, and follows the receiver to a new address. */
export class ConnectionSupervisor {
  connection: ControlConnection | null = null;
  private state = IDLE_CONNECTION_STATE;
  private connectedAt: number | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private searchController: AbortController | null = null;
  private nextSearchAt = 0;

  constructor(private readonly options: ConnectionSupervisorOptions) {}

  start(): void {
    if (this.state.status !== 'idle') return;
    this.nextSearchAt = 0;
    this.openConnection({ status: 'connecting' });
  }

  stop(): void {
    if (this.state.status === 'idle') return;
    this.closeConnection();
    this.stopSearch();
    this.options.onInterruption('stopped');
    this.updateState(IDLE_CONNECTION_STATE);
  }

  /** Skips the backoff. A working connection stays, but one over HTTP tries port 23 again. */
  retryNow(): void {
    if (this.state.status === 'connected') {
      this.connection?.retryControlPort();
    } else if (this.state.status === 'unreachable' || this.state.status === 'busy') {
      this.nextSearchAt = 0;
      this.options.onInterruption('stopped');
      this.openConnection({});
    }
  }

  private updateState(fields: Partial<ConnectionState>): void {
    this.state = { ...this.state, ...fields };
    this.options.onStateChange(this.state);
  }

  private closeConnection(): void {
    clearTimeout(this.retryTimer);
    this.connection?.close();
    this.connection = null;
    this.connectedAt = null;
  }

  private openConnection(fields: Partial<ConnectionState>): void {
    this.closeConnection();
    this.connection = new ControlConnection({
      ...this.options,
      onConnected: (transport) => this.handleConnected(transport),
      onSilence: () => this.handleSilence(),
      onFailure: (failure) => this.handleFailure(failure),
    });
    this.updateState({ ...fields, retryAt: null });
  }

  private handleConnected(transport: TransportKind): void {
    this.connectedAt ??= Date.now();
    this.stopSearch();
    this.updateState({ status: 'connected', transport, isSearching: false });
  }

  private handleSilence(): void {
    this.options.onInterruption('silence');
    this.updateState({ status: 'unreachable', failureCount: 0 });
  }

  private handleFailure(failure: ConnectionFailure): void {
    const wasStable =
      this.connectedAt !== null && Date.now() - this.connectedAt >= MIN_STABLE_DURATION_MS;
    const failureCount = wasStable ? 1 : this.state.failureCount + 1;
    const status = failure === 'busy' ? 'busy' : 'unreachable';
    const delayMs = getRetryDelayMs(failureCount);
    this.closeConnection();
    this.options.onInterruption(failure);
    if (delayMs === 0) return this.openConnection({ status, failureCount });

    this.retryTimer = setTimeout(() => this.openConnection({}), delayMs);
    void this.searchForHost();
    const isSearching = this.searchController !== null;
    this.updateState({ status, failureCount, isSearching, retryAt: Date.now() + delayMs });
  }

  private stopSearch(): void {
    this.searchController?.abort();
    this.searchController = null;
  }

  private async searchForHost(): Promise<void> {
    const { macAddress } = this.options.getReceiver();
    if (macAddress === null || this.searchController !== null) return;
    if (Date.now() < this.nextSearchAt) return;
    this.nextSearchAt = Date.now() + MIN_SEARCH_INTERVAL_MS;
    this.searchController = new AbortController();
    const { signal } = this.searchController;

    const host = await this.options.findHost(macAddress, signal);
    if (signal.aborted) return;
    this.searchController = null;
    if (host === null || host === this.options.getReceiver().host) {
      this.updateState({ isSearching: false });
    } else {
      this.options.onHostChange(host);
    }
  }
}
