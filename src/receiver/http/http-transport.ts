import type { HttpResponse } from '../../domain/network';
import { createCommandRequest, type GoformRequest } from '../../protocol/http/requests';
import { formatStatusLines, formatUnitPowerLine } from '../../protocol/http/status-lines';
import type { Transport, TransportHandlers } from '../transport';
import type { HttpAddress, HttpNetwork } from './fetch-document';
import { FORBIDDEN_STATUS, StatusReader, type StatusResult } from './status-reader';

const REQUEST_TIMEOUT_MS = 2000;
const MAX_FAILED_READ_COUNT = 3;
const STATUS_QUERY_PATTERN = /^(PW|ZM|MV|MU|SI|MS|Z[23](MU)?)\?$/;
const VOLUME_OR_MUTE_PATTERN = /^(MV|MU|Z[23](MU|\d+$))/;

interface HttpTransportOptions extends HttpAddress {
  hasDbScale: boolean;
  hasMainZonePower: boolean;
  zoneCount: number;
}

/** What the commands sent since a status read began may have changed. */
interface ReadStaleness {
  isStale: boolean;
  isPowerStale: boolean;
}

class HttpTransport implements Transport {
  readonly kind = 'http';
  private readonly abortController = new AbortController();
  private readonly statusReader: StatusReader;
  private isCommandInFlight = false;
  /** Null while no status read is in flight. */
  private currentRead: ReadStaleness | null = null;
  private failedReadCount = 0;

  constructor(
    private readonly network: HttpNetwork,
    private readonly options: HttpTransportOptions,
    private readonly handlers: TransportHandlers,
  ) {
    this.statusReader = new StatusReader((request) => this.sendRequest(request), options);
    void Promise.resolve().then(() => {
      if (!this.isClosed()) handlers.onOpen();
    });
  }

  isBusy(): boolean {
    return this.isCommandInFlight;
  }

  writeLine(line: string): void {
    if (STATUS_QUERY_PATTERN.test(line)) void this.readStatus();
    else if (!line.endsWith('?')) void this.sendCommand(line);
  }

  close(): void {
    this.abortController.abort();
  }

  private isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  private closeAsUnreachable(): void {
    this.close();
    this.handlers.onClose('unreachable');
  }

  /** Resolves with null on a network error and after `close`. */
  private async sendRequest(request: GoformRequest): Promise<HttpResponse | null> {
    if (this.isClosed()) return null;
    const { host, httpPort: port } = this.options;
    const { signal } = this.abortController;
    return this.network
      .sendHttpRequest({ ...request, host, port, timeoutMs: REQUEST_TIMEOUT_MS, signal })
      .catch(() => null);
  }

  private async sendCommand(line: string): Promise<void> {
    const request = createCommandRequest(line);
    // A command never waits here, where a lowered limit or a mute could not replace it.
    if (request === null || this.isCommandInFlight) return;
    if (this.currentRead !== null) {
      this.currentRead.isStale = true;
      this.currentRead.isPowerStale ||= !VOLUME_OR_MUTE_PATTERN.test(line);
    }
    this.isCommandInFlight = true;
    const response = await this.sendRequest(request);
    this.isCommandInFlight = false;
    if (this.isClosed()) return;
    if (response?.status === FORBIDDEN_STATUS) this.closeAsUnreachable();
    else await this.readStatus();
  }

  /** Does nothing while a read or a command is in flight: either ends in a current status. */
  private async readStatus(): Promise<void> {
    if (this.currentRead !== null || this.isCommandInFlight) return;
    const read = { isStale: false, isPowerStale: false };
    this.currentRead = read;
    const result = await this.statusReader.readStatus();
    this.currentRead = null;
    if (this.isClosed()) return;
    this.reportResult(result, read);
    if (read.isStale) await this.readStatus();
  }

  private reportResult(result: StatusResult, { isStale, isPowerStale }: ReadStaleness): void {
    if (result.kind !== 'status') {
      this.failedReadCount += 1;
      if (result.kind === 'forbidden' || this.failedReadCount >= MAX_FAILED_READ_COUNT) {
        this.closeAsUnreachable();
      }
      return;
    }
    this.failedReadCount = 0;
    if (!isStale) {
      this.handlers.onLines(formatStatusLines(result.status, this.options));
    } else if (!isPowerStale) {
      // Every read is stale during a volume drag. This line keeps the heartbeat answered.
      this.handlers.onLines([formatUnitPowerLine(result.status)]);
    }
  }
}

/** Carries port 23 lines over `/goform`, for a receiver whose port 23 is taken. */
export function openHttpTransport(
  network: HttpNetwork,
  options: HttpTransportOptions,
  handlers: TransportHandlers,
): Transport {
  return new HttpTransport(network, options, handlers);
}
