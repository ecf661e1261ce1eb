import { HEOS_PORT, type ReceiverNetwork, type Socket } from '../../domain/network';
import {
  encodeHeosCommand,
  HEOS_ERROR_IDS,
  type HeosCommand,
} from '../../protocol/heos/heos-commands';
import {
  parseHeosLine,
  type HeosReply,
  type HeosReport,
} from '../../protocol/heos/parse-heos-line';
import { LineSplitter } from '../../protocol/line-splitter';
import { Timer } from './timer';

const LINE_FEED = 0x0a;
const MAX_LINE_BYTE_COUNT = 1024 * 1024;
const CONNECT_TIMEOUT_MS = 5_000;
/** The heartbeat interval and the reply timeout are those of pyheos. */
const HEARTBEAT_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 15_000;
const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRY_COUNT = 3;
/** The player did not execute the command, so sending it again cannot repeat its effect. */
const BUSY_ERROR_IDS = [HEOS_ERROR_IDS.previousCommandInProgress, HEOS_ERROR_IDS.queueFull];

interface Request {
  path: string;
  line: string;
  busyRetryCount: number;
  expiryTimer: Timer;
  onReply: (reply: HeosReply | null) => void;
}

interface HeosConnectionHandlers {
  onOpen: () => void;
  onReport: (report: HeosReport, playerId: number | null) => void;
  /** Called at most once, and not after `close`. */
  onClose: () => void;
}

/** One socket to port 1255, with one command in flight and a heartbeat while it is idle. */
export class HeosConnection {
  private readonly socket: Socket;
  private readonly lineSplitter = new LineSplitter(LINE_FEED, MAX_LINE_BYTE_COUNT);
  /** The connect timeout, reply timeout, busy delay or heartbeat; only one applies at a time. */
  private readonly timer = new Timer();
  private queue: Request[] = [];
  private inFlightRequest: Request | null = null;
  private isOpen = false;

  constructor(
    openSocket: ReceiverNetwork['openSocket'],
    host: string,
    private readonly handlers: HeosConnectionHandlers,
  ) {
    this.socket = openSocket(
      { host, port: HEOS_PORT },
      {
        onOpen: () => {
          this.isOpen = true;
          this.writeNextRequest();
          handlers.onOpen();
        },
        onData: (bytes) => this.lineSplitter.pushChunk(bytes).forEach(this.handleLine),
        onClose: this.handleFailure,
      },
    );
    this.timer.start(CONNECT_TIMEOUT_MS, this.handleFailure);
  }

  /** Queues an idempotent command unless an equal one is waiting. `onError` gets its `eid`. */
  sendQuery(command: HeosCommand, onError?: (errorId: number) => void): void {
    const line = encodeHeosCommand(command);
    if (this.queue.some((request) => request.line === line)) return;
    this.enqueueRequest(command, (reply) => {
      if (reply !== null && reply.errorId !== null) onError?.(reply.errorId);
    });
  }

  /**
   * Resolves with null if the connection closes or `timeoutMs` elapses first. The command is never
   * written after that.
   */
  sendCommand(command: HeosCommand, timeoutMs: number): Promise<HeosReply | null> {
    if (!this.isOpen) return Promise.resolve(null);
    return new Promise((resolve) => {
      const request = this.enqueueRequest(command, resolve);
      request.expiryTimer.start(timeoutMs, () => {
        this.queue = this.queue.filter((queuedRequest) => queuedRequest !== request);
        request.busyRetryCount = MAX_BUSY_RETRY_COUNT;
        resolve(null);
      });
    });
  }

  close(): void {
    const requests = this.inFlightRequest ? [this.inFlightRequest, ...this.queue] : this.queue;
    this.isOpen = false;
    this.queue = [];
    this.inFlightRequest = null;
    this.timer.cancel();
    this.socket.close();
    requests.forEach((request) => this.finishRequest(request, null));
  }

  private readonly handleFailure = (): void => {
    this.close();
    this.handlers.onClose();
  };

  private enqueueRequest(command: HeosCommand, onReply: Request['onReply']): Request {
    const line = encodeHeosCommand(command);
    const expiryTimer = new Timer();
    const request = { path: command.path, line, busyRetryCount: 0, expiryTimer, onReply };
    this.queue.push(request);
    if (this.queue.length === 1) this.writeNextRequest();
    return request;
  }

  private finishRequest(request: Request, reply: HeosReply | null): void {
    request.expiryTimer.cancel();
    request.onReply(reply);
  }

  private writeNextRequest(): void {
    if (!this.isOpen || this.inFlightRequest !== null) return;
    this.inFlightRequest = this.queue.shift() ?? null;
    if (this.inFlightRequest === null) {
      this.timer.start(HEARTBEAT_INTERVAL_MS, () => this.sendQuery({ path: 'system/heart_beat' }));
      return;
    }
    this.timer.start(REPLY_TIMEOUT_MS, this.handleFailure);
    this.socket.write(this.inFlightRequest.line);
  }

  private readonly handleLine = (line: string): void => {
    if (!this.isOpen) return;
    const { reply, report, playerId } = parseHeosLine(line);
    if (report !== null) this.handlers.onReport(report, playerId);
    if (reply !== null) this.handleReply(reply);
  };

  private handleReply(reply: HeosReply): void {
    const request = this.inFlightRequest;
    if (request?.path !== reply.path) return;
    this.inFlightRequest = null;
    const isBusy = reply.errorId !== null && BUSY_ERROR_IDS.includes(reply.errorId);
    if (isBusy && request.busyRetryCount < MAX_BUSY_RETRY_COUNT) {
      request.busyRetryCount += 1;
      this.queue.unshift(request);
      this.timer.start(BUSY_RETRY_DELAY_MS, () => this.writeNextRequest());
      return;
    }
    this.finishRequest(request, reply);
    this.writeNextRequest();
  }
}
