import { Linking } from 'react-native';

/** Opens the app's own page, which holds the Local Network switch on iOS. */
export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
