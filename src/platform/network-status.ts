import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { NetworkInfo, NetworkStatus } from '../domain/network';
import type { Unsubscribe } from '../domain/observable';

const LOCAL_NETWORK_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];
/** No Wi-Fi, or a link-local address, which iOS also gives the interface of a USB cable. */
const UNASSIGNED_ADDRESS_PATTERN = /^(0\.0\.0\.0$|169\.254\.)/;

async function getIpAddress(): Promise<string | null> {
  const ipAddress = await getIpAddressAsync().catch(() => null);
  return ipAddress === null || UNASSIGNED_ADDRESS_PATTERN.test(ipAddress) ? null : ipAddress;
}

/** `type` describes the default route, which can be cellular or a VPN while Wi-Fi is joined. */
async function getNetworkInfo(): Promise<NetworkInfo> {
  const [state, ipAddress] = await Promise.all([
    getNetworkStateAsync().catch(() => null),
    getIpAddress(),
  ]);
  const isRouteLocal = LOCAL_NETWORK_TYPES.some((type) => type === state?.type);
  return { isOnWifi: isRouteLocal || ipAddress !== null, ipAddress };
}

/** The library repeats an unchanged state, which must not restart a connection's retry schedule. */
function subscribeToNetworkChanges(onNetworkChange: () => void): Unsubscribe {
  let isSubscribed = true;
  let lastNetworkKey: string | null = null;
  const handleState = async ({ type, isConnected }: NetworkState): Promise<void> => {
    const networkKey = [type, isConnected, await getIpAddress()].join();
    if (!isSubscribed || networkKey === lastNetworkKey) return;
    lastNetworkKey = networkKey;
    onNetworkChange();
  };
  const subscription = addNetworkStateListener((state) => void handleState(state));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

export function createNetworkStatus(): NetworkStatus {
  return { getNetworkInfo, subscribe: subscribeToNetworkChanges };
}
