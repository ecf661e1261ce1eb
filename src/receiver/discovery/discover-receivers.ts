import type { MdnsRecord } from '../../domain/network';
import type { CoreServices } from '../../domain/services';
import { runWithTimeout, waitForAbort } from '../http/abort-scope';
import {
  identifyAdvertisedHost,
  identifySubnetHost,
  type DiscoveredReceiver,
} from './identify-receiver';
import { listSubnetHosts } from './subnet';

export type { DiscoveredReceiver };

const MDNS_DURATION_MS = 3000;
/** Covers mDNS, its confirmations and a subnet in which every address times out. */
const SEARCH_TIMEOUT_MS = 22_000;
/** Each host gets two parallel requests, and Android's HTTP client runs at most 64. */
const MAX_CONCURRENT_HOST_COUNT = 30;

type DiscoveryServices = Pick<
  CoreServices,
  'discovery' | 'networkStatus' | 'openSocket' | 'sendHttpRequest'
>;

interface SearchOptions {
  signal: AbortSignal;
  onReceiver: (receiver: DiscoveredReceiver) => void;
}

async function probeSubnet(
  services: DiscoveryServices,
  skippedHosts: ReadonlySet<string>,
  { signal, onReceiver }: SearchOptions,
): Promise<void> {
  const { ipAddress } = await services.networkStatus.getNetworkInfo();
  const remainingHosts = listSubnetHosts(ipAddress);
  const probeRemainingHosts = async (workerSignal: AbortSignal): Promise<void> => {
    for (let host = remainingHosts.shift(); host !== undefined; host = remainingHosts.shift()) {
      if (signal.aborted) return;
      if (skippedHosts.has(host)) continue;
      const receiver = await identifySubnetHost(services, host, workerSignal);
      if (receiver !== null) onReceiver(receiver);
    }
  };
  // One signal per worker: Node warns about more than 10 listeners on a signal.
  const workers = Array.from({ length: MAX_CONCURRENT_HOST_COUNT }, () => new AbortController());
  signal.addEventListener('abort', () => workers.forEach((worker) => worker.abort()));
  await Promise.all(workers.map((worker) => probeRemainingHosts(worker.signal)));
}

/** Browses mDNS, then probes the subnet if `shouldProbeSubnet` says so. Reports a host once. */
async function searchNetwork(
  services: DiscoveryServices,
  { signal, onReceiver }: SearchOptions,
  shouldProbeSubnet: (receiverCount: number) => boolean,
): Promise<void> {
  const reportedHosts = new Set<string>();
  const reportReceiver = (receiver: DiscoveredReceiver | null): void => {
    if (receiver === null || signal.aborted || reportedHosts.has(receiver.host)) return;
    reportedHosts.add(receiver.host);
    onReceiver(receiver);
  };

  const recordsByHost = new Map<string, MdnsRecord[]>();
  const confirmations: Promise<void>[] = [];
  const addRecord = (record: MdnsRecord): void => {
    const records = recordsByHost.get(record.host) ?? [];
    records.push(record);
    if (recordsByHost.has(record.host)) return;
    recordsByHost.set(record.host, records);
    confirmations.push(
      identifyAdvertisedHost(services, record.host, records, signal).then(reportReceiver),
    );
  };

  // Browsing goes on during the probe: records can be late, as after iOS's permission prompt.
  const stopBrowsing = services.discovery.browseServices(addRecord);
  try {
    await runWithTimeout(MDNS_DURATION_MS, signal, (scope) => waitForAbort(scope.signal));
    await Promise.all(confirmations);
    if (!signal.aborted && shouldProbeSubnet(reportedHosts.size)) {
      await probeSubnet(services, reportedHosts, { signal, onReceiver: reportReceiver });
    }
  } finally {
    stopBrowsing();
  }
  await Promise.all(confirmations);
}

/** Reports each receiver as soon as it is confirmed. Resolves when the search ends or aborts. */
export function discoverReceivers(
  services: DiscoveryServices,
  { signal, onReceiver }: SearchOptions,
): Promise<void> {
  return runWithTimeout(SEARCH_TIMEOUT_MS, signal, (scope) =>
    searchNetwork(
      services,
      { signal: scope.signal, onReceiver },
      (receiverCount) => receiverCount === 0,
    ),
  );
}

/** Resolves with the current host of the receiver with `macAddress`, or with null. */
export function findReceiverByMac(
  services: DiscoveryServices,
  macAddress: string,
  signal: AbortSignal,
): Promise<string | null> {
  return runWithTimeout(SEARCH_TIMEOUT_MS, signal, async (scope) => {
    let host: string | null = null;
    const onReceiver = (receiver: DiscoveredReceiver): void => {
      if (receiver.macAddress !== macAddress) return;
      host = receiver.host;
      scope.abort();
    };
    await searchNetwork(services, { signal: scope.signal, onReceiver }, () => true);
    return host;
  });
}
