import { AppState, type AppStateStatus } from 'react-native';

import { ObservableValue, type Observable } from '../domain/observable';

/**
 * A headless start reports `background` on both platforms: Android has no resumed activity, and
 * iOS passes on `UIApplication.applicationState`. iOS reports `inactive` under Control Center and
 * system prompts, while the app is still on screen.
 */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === 'active' || status === 'inactive';
}

export function createForegroundState(): Observable<boolean> {
  const isForeground = new ObservableValue(isForegroundStatus(AppState.currentState));
  AppState.addEventListener('change', (status) =>
    isForeground.setState(isForegroundStatus(status)),
  );
  return isForeground;
}
