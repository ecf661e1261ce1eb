import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createHaptics } from './haptics';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each([
  { platform: 'ios', playFeedback: selectionAsync },
  { platform: 'android', playFeedback: performAndroidHapticsAsync },
])('handles a rejection of the step feedback on $platform', ({ platform, playFeedback }) => {
  Platform.OS = platform;
  const feedback = Promise.reject(new Error('no haptic engine'));
  const catchSpy = jest.spyOn(feedback, 'catch');
  playFeedback.mockReturnValue(feedback);
  createHaptics().playStep();
  expect(catchSpy).toHaveBeenCalled();
});
