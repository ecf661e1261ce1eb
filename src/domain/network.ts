import type { Unsubscribe } from './observable';

export const CONTROL_PORT = 23;
export const HEOS_PORT = 1255;

export interface SocketAddress {
  host: string;
  port: number;
}

/**
 * `refused`: the host rejected the connection. `closed`: the peer closed or reset it.
 * `unreachable`: any other failure, such as no route or a connect timeout.
 */
export type SocketCloseReason = 'refused' | 'closed' | 'unreachable';

/** Handlers are never called synchronously from `openSocket` or `write`, nor after `close`. */
export interface SocketHandlers {
  onOpen: () => void;
  onData: (bytes: Uint8Array) => void;
  /** Called at most once, with or without a preceding `onOpen`. */
  onClose: (reason: SocketCloseReason) => void;
}

export interface Socket {
  /** Never throws. Text written before `onOpen` or after the socket closed is discarded. */
  write: (text: string) => void;
  close: () => void;
}

export interface HttpRequest extends SocketAddress {
  /** Path and query, already percent-encoded. */
  path: string;
  /** With a body the request is a POST of `text/xml`; without one it is a GET. */
  body?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** The socket and HTTP access to a receiver. The demo receiver implements it too. */
export interface ReceiverNetwork {
  openSocket: (address: SocketAddress, handlers: SocketHandlers) => Socket;
  /** Follows no redirect. Rejects on a network error, timeout, abort or a body over 1 MiB. */
  sendHttpRequest: (request: HttpRequest) => Promise<HttpResponse>;
}

export interface MdnsRecord {
  serviceType: 'heos-audio' | 'raop';
  instanceName: string;
  /** IPv4 address. */
  host: string;
  txt: Record<string, string>;
}

export type LocalNetworkPermission = 'granted' | 'denied' | 'unknown';

export interface Discovery {
  /** Browses both service types until the returned function is called. */
  browseServices: (onRecord: (record: MdnsRecord) => void) => Unsubscribe;
  /** May show the system prompt and take up to 5 s. Never rejects. */
  checkPermission: () => Promise<LocalNetworkPermission>;
}

export interface NetworkInfo {
  /** Chooses a message and never blocks a connection: a VPN can hide a joined Wi-Fi. */
  isOnWifi: boolean;
  /** The phone's IPv4 address on Wi-Fi. */
  ipAddress: string | null;
}

export interface NetworkStatus {
  /** Never rejects. */
  getNetworkInfo: () => Promise<NetworkInfo>;
  subscribe: (onNetworkChange: () => void) => Unsubscribe;
}
