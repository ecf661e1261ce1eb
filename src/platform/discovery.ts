import Zeroconf from 'react-native-zeroconf';

import type { Discovery, LocalNetworkPermission, MdnsRecord } from '../domain/network';
import type { Unsubscribe } from '../domain/observable';

/** Each must also be listed in `NSBonjourServices` in app.json. */
const SERVICE_TYPES: MdnsRecord['serviceType'][] = ['heos-audio', 'raop'];

/** An instance runs one scan. A failed scan finds nothing, and `checkPermission` gives the cause. */
function browseServiceType(
  serviceType: MdnsRecord['serviceType'],
  onRecord: (record: MdnsRecord) => void,
): Unsubscribe {
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({ name, ipv4: [host], txt }) => {
    if (host !== undefined) onRecord({ serviceType, instanceName: name, host, txt: { ...txt } });
  });
  zeroconf.scan({ type: serviceType, protocol: 'tcp' });
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

async function checkPermission(): Promise<LocalNetworkPermission> {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess();
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

export function createDiscovery(): Discovery {
  return {
    browseServices: (onRecord) => {
      const stopFunctions = SERVICE_TYPES.map((type) => browseServiceType(type, onRecord));
      return () => stopFunctions.forEach((stopBrowsing) => stopBrowsing());
    },
    checkPermission,
  };
}
