import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../domain/services';

/** A phone without a haptic engine is no error. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

/** On Android only `performAndroidHapticsAsync` follows the system's touch feedback setting. */
export function createHaptics(): Haptics {
  if (Platform.OS === 'android') {
    return {
      playStep: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)),
      playLimit: () => ignoreFailure(performAndroidHapticsAsync(AndroidHaptics.Long_Press)),
    };
  }
  return {
    playStep: () => ignoreFailure(selectionAsync()),
    playLimit: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Heavy)),
  };
}
