import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, an announcement and VoiceOver's other speech interrupt each other.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/**
 * Has the screen reader speak `message` when it appears or changes; iOS has no live regions. A
 * screen that is mounted but not focused, such as an inactive tab, announces nothing.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message !== undefined && navigation?.isFocused() !== false) announceMessage(message);
  }, [message, navigation]);
}
