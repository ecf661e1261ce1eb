import { EventEmitter } from 'node:events';

import Zeroconf from 'react-native-zeroconf';

import { createDiscovery } from './discovery';

jest.mock('react-native-zeroconf', () => jest.fn());

function createFixture(checkLocalNetworkAccess = async () => 'granted') {
  const instances = [];
  Zeroconf.mockImplementation(() => {
    const instance = Object.assign(new EventEmitter(), {
      scan: jest.fn(),
      stop: jest.fn(),
      removeDeviceListeners: jest.fn(),
      checkLocalNetworkAccess,
    });
    instances.push(instance);
    return instance;
  });
  return { discovery: createDiscovery(), instances };
}

test('scans each service type with its own instance', () => {
  const { discovery, instances } = createFixture();
  discovery.browseServices(jest.fn());
  expect(instances.map(({ scan }) => scan.mock.calls)).toEqual([
    [[{ type: 'heos-audio', protocol: 'tcp' }]],
    [[{ type: 'raop', protocol: 'tcp' }]],
  ]);
});

test('reports a resolved service with its IPv4 address', () => {
  const { discovery, instances } = createFixture();
  const onRecord = jest.fn();
  discovery.browseServices(onRecord);
  instances[1].emit('resolved', { name: 'Den', ipv4: ['192.0.2.20'], txt: { am: 'SR6012' } });
  expect(onRecord.mock.calls).toEqual([
    [{ serviceType: 'raop', instanceName: 'Den', host: '192.0.2.20', txt: { am: 'SR6012' } }],
  ]);
});

test('skips a service without an IPv4 address', () => {
  const { discovery, instances } = createFixture();
  const onRecord = jest.fn();
  discovery.browseServices(onRecord);
  instances[0].emit('resolved', { name: 'Den', ipv4: [], txt: {} });
  expect(onRecord).not.toHaveBeenCalled();
});

test('stops both scans and removes their native listeners', () => {
  const { discovery, instances } = createFixture();
  discovery.browseServices(jest.fn())();
  expect(instances.map(({ stop }) => stop.mock.calls.length)).toEqual([1, 1]);
  expect(instances.map((entry) => entry.removeDeviceListeners.mock.calls.length)).toEqual([1, 1]);
});

test('passes a denied permission on', async () => {
  const { discovery } = createFixture(async () => 'denied');
  expect(await discovery.checkPermission()).toBe('denied');
});

test('reports a failed permission check as unknown', async () => {
  const { discovery } = createFixture(() => Promise.reject(new Error('NoAuth')));
  expect(await discovery.checkPermission()).toBe('unknown');
});
