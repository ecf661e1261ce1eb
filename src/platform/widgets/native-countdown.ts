import type { Countdown, SleepCountdown } from '../../domain/services';
import { encodeRequestTemplate } from '../../domain/widget-request';
import { logFailure } from './log-failure';
import type { SystemIntegration } from './system-integration';

interface NativeCountdown extends SleepCountdown {
  cancelRequestJson: string;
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
