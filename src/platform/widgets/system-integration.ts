import type { ActionResult } from '../../domain/action';
import { encodeRequestTemplate } from '../../domain/widget-request';
import type { Countdown, SleepCountdown, Widgets } from '../../domain/services';

interface ClaimedRequest {
  id: string;
  /** A `WidgetRequest`. */
  requestJson: string;
}

interface NativeCountdown extends SleepCountdown {
  cancelRequestJson: string;
}

/** The functions that the inline module in native/ has on both platforms. */
export interface SystemIntegration {
  /** Returns each submitted request once. */
  claimRequests: () => Promise<ClaimedRequest[]>;
  saveSnapshot: (snapshotJson: string) => Promise<void>;
  /** Takes a `NativeCountdown`. */
  showCountdown: (countdownJson: string) => Promise<void>;
  removeCountdown: (receiverId: string) => Promise<void>;
}

export type RequestHandler = (requestJson: string) => Promise<ActionResult>;

export interface WidgetPlatform {
  widgets: Widgets;
  countdown: Countdown;
  /** Call it from the entry point: a background launch mounts no component. */
  registerRequestHandler: (handleRequest: RequestHandler) => void;
}

/** A widget or countdown that cannot be updated must not fail the action that changed it. */
export async function logFailure(
  operationName: string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    console.warn(`${operationName} failed`, error);
  }
}

export function createNativeCountdown(nativeModule: SystemIntegration): Countdown {
  // Overlapping calls could leave two Live Activities, or one after its removal.
  let lastCall = Promise.resolve();
  const enqueueCall = (operationName: string, callNative: () => Promise<void>): Promise<void> => {
    lastCall = logFailure(operationName, lastCall.then(callNative));
    return lastCall;
  };
  return {
    showCountdown: (countdown) => {
      const cancelRequestJson = encodeRequestTemplate({
        action: { type: 'cancelSleepTimer' },
        receiverId: countdown.receiverId,
      });
      const json = JSON.stringify({ ...countdown, cancelRequestJson } satisfies NativeCountdown);
      return enqueueCall('showCountdown', () => nativeModule.showCountdown(json));
    },
    removeCountdown: (receiverId) =>
      enqueueCall('removeCountdown', () => nativeModule.removeCountdown(receiverId)),
  };
}
