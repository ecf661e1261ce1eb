import {
  createHttpStandIn,
  formatXml,
  settleAfterAllTimers,
} from '../../../test/support/http-stand-in';
import { discoverReceivers, findReceiverByMac } from './discover-receivers';

const HOST = '192.168.7.20';
const OTHER_HOST = '192.168.7.254';
const MAC_ADDRESS = '0005CD00000A';
const OTHER_MAC_ADDRESS = '0005CD00000B';
const HEOS_RECORD = { serviceType: 'heos-audio', instanceName: 'Den', host: HOST, txt: {} };
const RAOP_RECORD = {
  serviceType: 'raop',
  instanceName: `${MAC_ADDRESS}@Lounge`,
  host: HOST,
  txt: { am: 'SR5008' },
};

/** No traffic leaves the test. A host with an entry in `macAddresses` serves a description. */
function createServices({
  records = [],
  macAddresses = {},
  controlReply = null,
  ipAddress = '192.168.7.5',
}) {
  const http = createHttpStandIn(({ host, body }) => {
    const MacAddress = macAddresses[host];
    if (MacAddress === undefined) return 'silent';
    if (body !== undefined) return formatXml({ rx: { cmd: { friendlyname: 'Cinema' } } });
    return formatXml({ Device_Info: { BrandCode: '0', ModelName: 'AVR-X1', MacAddress } });
  });
  const closeSocket = jest.fn();
  const stopBrowsing = jest.fn();
  return {
    ...http,
    closeSocket,
    stopBrowsing,
    networkStatus: { getNetworkInfo: async () => ({ isOnWifi: true, ipAddress }) },
    discovery: {
      browseServices: (onRecord) => {
        records.forEach((record) => setTimeout(() => onRecord(record), 100));
        return stopBrowsing;
      },
    },
    openSocket: (_, { onOpen, onData, onClose }) => {
      setTimeout(() => (controlReply === null ? onClose('refused') : onOpen()), 10);
      const sendReply = () => onData(new TextEncoder().encode(controlReply));
      return { write: (text) => text === 'PW?\r' && setTimeout(sendReply, 10), close: closeSocket };
    },
  };
}

function startDiscovery(options) {
  const services = createServices(options);
  const controller = new AbortController();
  const receivers = [];
  const completion = discoverReceivers(services, {
    signal: controller.signal,
    onReceiver: (receiver) => receivers.push(receiver),
  });
  const listRequestedHosts = () => [...new Set(services.requests.map(({ host }) => host))];
  return { services, controller, receivers, completion, listRequestedHosts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('mDNS', () => {
  const macAddresses = { [HOST]: MAC_ADDRESS };

  test('reports a receiver with two records once, as soon as it is confirmed', async () => {
    const { receivers } = startDiscovery({ records: [HEOS_RECORD, RAOP_RECORD], macAddresses });
    await jest.advanceTimersByTimeAsync(110);
    expect(receivers).toEqual([
      { host: HOST, name: 'Lounge', brand: 'Denon', modelCode: 'AVR-X1', macAddress: MAC_ADDRESS },
    ]);
  });

  test('does not probe the subnet after finding a receiver', async () => {
    const { completion, listRequestedHosts } = startDiscovery({
      records: [HEOS_RECORD],
      macAddresses,
    });
    await settleAfterAllTimers(completion);
    expect(listRequestedHosts()).toEqual([HOST]);
  });

  test('confirms a receiver without a description on port 23', async () => {
    const { completion, receivers } = startDiscovery({
      records: [RAOP_RECORD],
      controlReply: 'PWSTANDBY\r',
    });
    await settleAfterAllTimers(completion);
    expect(receivers).toEqual([
      {
        host: HOST,
        name: 'Lounge',
        brand: 'Marantz',
        modelCode: 'SR5008',
        macAddress: MAC_ADDRESS,
      },
    ]);
  });

  test.each(['PWON\r', 'login: '])('closes port 23 after the reply %p', async (controlReply) => {
    const { completion, services } = startDiscovery({ records: [RAOP_RECORD], controlReply });
    await settleAfterAllTimers(completion);
    expect(services.closeSocket).toHaveBeenCalledTimes(1);
  });

  test.each([null, 'login: \r'])(
    'omits a device whose port 23 reply is %p',
    async (controlReply) => {
      const { completion, receivers } = startDiscovery({ records: [HEOS_RECORD], controlReply });
      await settleAfterAllTimers(completion);
      expect(receivers).toEqual([]);
    },
  );
});

describe('subnet probe', () => {
  test('does not start during the first 3 s', async () => {
    const { services } = startDiscovery({});
    await jest.advanceTimersByTimeAsync(2999);
    expect(services.requests).toEqual([]);
  });

  test('reaches the last host when mDNS found only a speaker', async () => {
    const macAddresses = { [OTHER_HOST]: MAC_ADDRESS };
    const { completion, receivers } = startDiscovery({ records: [HEOS_RECORD], macAddresses });
    await settleAfterAllTimers(completion);
    expect(receivers).toMatchObject([{ host: OTHER_HOST, name: 'Cinema' }]);
  });

  test('asks the 253 other hosts of the /24', async () => {
    const { completion, listRequestedHosts } = startDiscovery({ ipAddress: '10.1.2.3' });
    await settleAfterAllTimers(completion);
    expect(listRequestedHosts()).toHaveLength(253);
    expect(listRequestedHosts()).not.toContain('10.1.2.3');
  });

  test('has at most 60 open requests', async () => {
    const { services } = startDiscovery({});
    await jest.advanceTimersByTimeAsync(5000);
    expect(services.openRequests.size).toBe(60);
  });

  test.each([null, '203.0.113.5', '172.32.0.5', '100.64.0.5', '169.254.1.5', '127.0.0.1'])(
    'does not run for the phone address %p',
    async (ipAddress) => {
      const { completion, services } = startDiscovery({ ipAddress });
      await settleAfterAllTimers(completion);
      expect(services.requests).toEqual([]);
    },
  );
});

test.each([500, 4000])('an abort after %p ms leaves nothing running', async (elapsedMs) => {
  const { controller, completion, services } = startDiscovery({});
  await jest.advanceTimersByTimeAsync(elapsedMs);
  controller.abort();
  await completion;
  expect(services.stopBrowsing).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

describe('findReceiverByMac', () => {
  const findHost = (macAddresses) =>
    findReceiverByMac(
      createServices({ records: [HEOS_RECORD], macAddresses }),
      MAC_ADDRESS,
      new AbortController().signal,
    );

  test('resolves as soon as an advertised receiver matches', async () => {
    const host = findHost({ [HOST]: MAC_ADDRESS });
    await jest.advanceTimersByTimeAsync(110);
    expect(await host).toBe(HOST);
  });

  test('probes the subnet when mDNS found only another receiver', async () => {
    const host = findHost({ [HOST]: OTHER_MAC_ADDRESS, [OTHER_HOST]: MAC_ADDRESS });
    expect(await settleAfterAllTimers(host)).toBe(OTHER_HOST);
  });

  test('resolves with null when no receiver matches', async () => {
    expect(await settleAfterAllTimers(findHost({ [HOST]: OTHER_MAC_ADDRESS }))).toBeNull();
  });
});
