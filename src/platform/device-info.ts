import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';

import type { DeviceInfo } from '../domain/services';

/** Reads no device name and no identifier, because these values go into the diagnostic report. */
export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    phoneModel: getModel(),
    systemVersion: `${getSystemName()} ${getSystemVersion()}`,
  };
}
