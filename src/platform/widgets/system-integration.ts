import type { ActionResult } from '../../domain/action';
import type { Countdown, Widgets } from '../../domain/services';

interface ClaimedRequest {
  id: string;
  /** A `WidgetRequest`. */
  requestJson: string;
}

/** The functions that the Expo modules in native/ios/ and native/android/ both have. */
export interface SystemIntegration {
  /** Returns each submitted request once. */
  claimRequests: () => Promise<ClaimedRequest[]>;
  saveSnapshot: (snapshotJson: string) => Promise<void>;
  /** Takes a `NativeCountdown`. */
  showCountdown: (countdownJson: string) => Promise<void>;
  removeCountdown: (receiverId: string) => Promise<void>;
  /** Keeps the process and its JavaScript timers running in the background for `durationMs`. */
  requestBackgroundTime: (durationMs: number) => Promise<void>;
}

export type RequestHandler = (requestJson: string) => Promise<ActionResult>;

export interface WidgetPlatform {
  widgets: Widgets;
  countdown: Countdown;
  /** Call it from the entry point: a background launch mounts no component. */
  registerRequestHandler: (handleRequest: RequestHandler) => void;
}
