import type { MdnsRecord, ReceiverNetwork } from '../../domain/network';
import { findBrand, findCategory, getModelCode } from '../../domain/profiles/model-name';
import { findProfile } from '../../domain/profiles/profile';
import type { Brand } from '../../domain/receiver';
import { parseMacAddress } from '../../protocol/http/mac-address';
import { fetchDescription } from '../http/fetch-description';
import { fetchFriendlyName } from '../http/fetch-inputs';
import { probeControlPort } from './probe-control-port';

const ADVERTISED_HOST_TIMEOUT_MS = 2500;
const SUBNET_HOST_TIMEOUT_MS = 1500;
const DEFAULT_NAME = 'Receiver';

export interface DiscoveredReceiver {
  host: string;
  name: string;
  brand: Brand | null;
  modelCode: string | null;
  macAddress: string | null;
}

interface Advertisement {
  name: string | null;
  modelName: string;
  macAddress: string | null;
}

/** A `raop` instance is named `MAC@name`; a `heos-audio` instance has only the name. */
function mergeRecords(records: MdnsRecord[]): Advertisement {
  const heosRecord = records.find(({ serviceType }) => serviceType === 'heos-audio');
  const raopRecord = records.find(({ serviceType }) => serviceType === 'raop');
  const [, macDigits = '', raopName] =
    /^(?:([0-9A-F]{12})@)?(.*)$/i.exec(raopRecord?.instanceName ?? '') ?? [];
  return {
    name: raopName?.trim() || heosRecord?.instanceName.trim() || null,
    modelName: heosRecord?.txt.model ?? raopRecord?.txt.am ?? '',
    macAddress: parseMacAddress(macDigits),
  };
}

/**
 * Confirms a host that mDNS announced; null for a speaker, a TV or any other device. `records` is
 * read after the confirmation, so that records added meanwhile count.
 */
export async function identifyAdvertisedHost(
  network: ReceiverNetwork,
  host: string,
  records: MdnsRecord[],
  signal: AbortSignal,
): Promise<DiscoveredReceiver | null> {
  const timeoutMs = ADVERTISED_HOST_TIMEOUT_MS;
  const description = await fetchDescription(network, host, { timeoutMs, signal });
  if (description === null && !(await probeControlPort(network, host, signal))) return null;

  const { name, modelName, macAddress } = mergeRecords(records);
  // Some units advertise the name of their network module as the model.
  const advertisedCode = findCategory(modelName) === null ? null : getModelCode(modelName);
  const modelCode = description?.modelCode ?? advertisedCode;
  return {
    host,
    name: name ?? modelCode ?? DEFAULT_NAME,
    brand: description?.brand ?? findBrand(modelName) ?? findProfile(modelName)?.brand ?? null,
    modelCode,
    macAddress: description?.macAddress ?? macAddress,
  };
}

/** Confirms a host of the subnet probe, over HTTP only. */
export async function identifySubnetHost(
  network: ReceiverNetwork,
  host: string,
  signal: AbortSignal,
): Promise<DiscoveredReceiver | null> {
  const timeoutMs = SUBNET_HOST_TIMEOUT_MS;
  const description = await fetchDescription(network, host, { timeoutMs, signal });
  if (description === null) return null;

  const { httpPort, brand, modelCode, macAddress } = description;
  const name =
    httpPort === null ? null : await fetchFriendlyName(network, { host, httpPort }, signal);
  return { host, name: name ?? modelCode ?? DEFAULT_NAME, brand, modelCode, macAddress };
}
