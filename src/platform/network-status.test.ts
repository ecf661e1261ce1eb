import { addNetworkStateListener, getIpAddressAsync, getNetworkStateAsync } from 'expo-network';

import { createNetworkStatus } from './network-status';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

async function emitWifiState(ipAddress) {
  getIpAddressAsync.mockResolvedValue(ipAddress);
  addNetworkStateListener.mock.lastCall[0]({ type: 'WIFI', isConnected: true });
  await new Promise(setImmediate);
}

test.each([
  { type: 'WIFI', address: '192.0.2.7', isOnWifi: true, ipAddress: '192.0.2.7' },
  { type: 'VPN', address: '192.0.2.7', isOnWifi: true, ipAddress: '192.0.2.7' },
  { type: 'ETHERNET', address: '0.0.0.0', isOnWifi: true, ipAddress: null },
  { type: 'CELLULAR', address: '0.0.0.0', isOnWifi: false, ipAddress: null },
  { type: 'CELLULAR', address: '169.254.3.4', isOnWifi: false, ipAddress: null },
])('reads $type with $address as isOnWifi $isOnWifi', async ({ type, address, ...expected }) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  getIpAddressAsync.mockResolvedValue(address);
  expect(await createNetworkStatus().getNetworkInfo()).toEqual(expected);
});

test('reports no Wi-Fi when the library rejects', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('unavailable'));
  getIpAddressAsync.mockRejectedValue(new Error('unavailable'));
  const info = await createNetworkStatus().getNetworkInfo();
  expect(info).toEqual({ isOnWifi: false, ipAddress: null });
});

test.each([
  { secondAddress: '192.0.2.7', expectedCount: 1 },
  { secondAddress: '192.0.2.8', expectedCount: 2 },
])(
  'notifies $expectedCount times when $secondAddress follows 192.0.2.7',
  async ({ secondAddress, expectedCount }) => {
    const onNetworkChange = jest.fn();
    createNetworkStatus().subscribe(onNetworkChange);
    await emitWifiState('192.0.2.7');
    await emitWifiState(secondAddress);
    expect(onNetworkChange).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not notify after unsubscribing', async () => {
  const onNetworkChange = jest.fn();
  createNetworkStatus().subscribe(onNetworkChange)();
  await emitWifiState('192.0.2.7');
  expect(onNetworkChange).not.toHaveBeenCalled();
});
