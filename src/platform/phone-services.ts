import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { Services } from '../domain/services';
import { createHttpRequester } from '../receiver/http/http-requester';
import { copyText } from './clipboard';
import { is24HourClock } from './clock-format';
import { readDeviceInfo } from './device-info';
import { createDiscovery } from './discovery';
import { createFileSharing } from './file-sharing';
import { createForegroundState } from './foreground-state';
import { createHaptics } from './haptics';
import { createNetworkStatus } from './network-status';
import { createSqlitePersistence } from './sqlite-persistence';
import { StoreTipBilling } from './store-tip-billing';
import { openSystemSettings } from './system-settings';
import { openSocket } from './tcp-socket';

/** Opens no socket, database or store connection, so a headless start can call it too. */
export function createPhoneServices(): Omit<Services, 'widgets' | 'countdown'> {
  const tipBilling = new StoreTipBilling();
  return {
    openSocket,
    sendHttpRequest: createHttpRequester(fetch),
    discovery: createDiscovery(),
    networkStatus: createNetworkStatus(),
    persistence: createSqlitePersistence(),
    isForeground: createForegroundState(),
    tipBilling,
    subscribeToDeferredTips: tipBilling.subscribeToDeferredTips,
    fileSharing: createFileSharing(),
    haptics: createHaptics(),
    deviceInfo: readDeviceInfo(),
    operatingSystem: Platform.OS === 'android' ? 'android' : 'ios',
    is24HourClock,
    copyText,
    openSystemSettings,
  };
}
