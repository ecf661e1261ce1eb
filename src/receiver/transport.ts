import type { SocketCloseReason } from '../domain/network';

export type TransportKind = 'tcp' | 'http';

/** Handlers are never called synchronously from `writeLine`, nor after `close`. */
export interface TransportHandlers {
  onOpen: () => void;
  /** The port 23 lines of one received chunk or one HTTP reply, without terminators. */
  onLines: (lines: string[]) => void;
  onClose: (reason: SocketCloseReason) => void;
}

/** Carries port 23 lines. Pacing, the volume clamp and confirmation happen above it. */
export interface Transport {
  readonly kind: TransportKind;
  /** True while a command is in flight. A command written meanwhile is discarded, not queued. */
  isBusy: () => boolean;
  writeLine: (line: string) => void;
  close: () => void;
}
