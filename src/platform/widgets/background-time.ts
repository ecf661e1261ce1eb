import { AppState } from 'react-native';

import { WIDGET_REQUEST_LIFETIME_MS } from '../../domain/widget-request';
import { logFailure } from './log-failure';
import type { SystemIntegration } from './system-integration';

/**
 * Keeps JavaScript timers running after the app leaves the screen, for as long as a widget request
 * may take. Otherwise a running scene stops between two commands and keeps port 23 open.
 */
export function startBackgroundTimeRequests(
  nativeModule: Pick<SystemIntegration, 'requestBackgroundTime'>,
): void {
  AppState.addEventListener('change', (status) => {
    if (status !== 'background') return;
    void logFailure(
      'requestBackgroundTime',
      nativeModule.requestBackgroundTime(WIDGET_REQUEST_LIFETIME_MS),
    );
  });
}
