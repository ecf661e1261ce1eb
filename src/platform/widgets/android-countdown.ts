import { AppState, PermissionsAndroid } from 'react-native';

import type { Countdown, SleepCountdown } from '../../domain/services';
import { logFailure } from './log-failure';

/** Asks for the notification permission once per launch, when a timer runs in the open app. */
export function addPermissionRequest(countdown: Countdown): Countdown {
  const countdownsByReceiverId = new Map<string, SleepCountdown>();
  let hasRequestedPermission = false;

  const requestPermission = async (): Promise<void> => {
    hasRequestedPermission = true;
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    // A notification that was posted before the grant has been dropped.
    await Promise.all([...countdownsByReceiverId.values()].map(countdown.showCountdown));
  };

  return {
    showCountdown: (sleepCountdown) => {
      countdownsByReceiverId.set(sleepCountdown.receiverId, sleepCountdown);
      if (!hasRequestedPermission && AppState.currentState === 'active') {
        // Not awaited: the action's result must not wait for the system's dialog.
        void logFailure('requestPermission', requestPermission());
      }
      return countdown.showCountdown(sleepCountdown);
    },
    removeCountdown: (receiverId) => {
      countdownsByReceiverId.delete(receiverId);
      return countdown.removeCountdown(receiverId);
    },
  };
}
