import type { DeviceDescription } from '../../domain/device-description';
import {
  createEmptyDescription,
  parseDeviceInfo,
  parseUpnpDescription,
} from '../../protocol/http/parse-description';
import { parseStatusPage } from '../../protocol/http/parse-status';
import { createStatusPageRequest, DEVICE_INFO_REQUEST } from '../../protocol/http/requests';
import { runWithTimeout } from './abort-scope';
import { fetchDocument, type HttpNetwork } from './fetch-document';

const HEOS_GOFORM_PORT = 8080;
const PRE_HEOS_GOFORM_PORT = 80;
const HEOS_UPNP_LOCATION = { port: 60006, path: '/upnp/desc/aios_device/aios_device.xml' };
const PRE_HEOS_UPNP_LOCATION = { port: 8080, path: '/description.xml' };

interface RequestOptions {
  host: string;
  timeoutMs: number;
  signal: AbortSignal;
}

/** Resolves with the first result that is not null, or with null when all of them are. */
function waitForFirstResult<Result>(promises: Promise<Result | null>[]): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const settlements = promises.map(async (promise) => {
      const result = await promise;
      if (result !== null) resolve(result);
    });
    Promise.all(settlements).then(() => resolve(null), reject);
  });
}

function fetchDeviceInfo(
  network: HttpNetwork,
  options: RequestOptions,
): Promise<DeviceDescription | null> {
  return waitForFirstResult(
    [HEOS_GOFORM_PORT, PRE_HEOS_GOFORM_PORT].map((port) =>
      fetchDocument(network, { ...options, ...DEVICE_INFO_REQUEST, port }, (body) =>
        parseDeviceInfo(body, port),
      ),
    ),
  );
}

/** Units from before 2012 have no `Deviceinfo.xml`, but serve a status page under `/goform`. */
async function fetchFallbackDescription(
  network: HttpNetwork,
  options: RequestOptions,
): Promise<DeviceDescription | null> {
  const pendingStatus = fetchDocument(
    network,
    { ...options, ...createStatusPageRequest('main'), port: PRE_HEOS_GOFORM_PORT },
    parseStatusPage,
  );
  const description = await waitForFirstResult(
    [HEOS_UPNP_LOCATION, PRE_HEOS_UPNP_LOCATION].map((location) =>
      fetchDocument(network, { ...options, ...location }, parseUpnpDescription),
    ),
  );
  const status = description?.hasHeos ? null : await pendingStatus;
  if (status === null) return description;
  // The page names no model, but a CD receiver's page has no sound mode.
  const category = status.surroundText ? 'avReceiver' : null;
  return {
    ...(description ?? { ...createEmptyDescription(), category }),
    httpPort: PRE_HEOS_GOFORM_PORT,
  };
}

/** Resolves with null when `host` describes no receiver within `timeoutMs`. Never rejects. */
export function fetchDescription(
  network: HttpNetwork,
  host: string,
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
): Promise<DeviceDescription | null> {
  return runWithTimeout(timeoutMs, signal, async (scope) => {
    const options = { host, timeoutMs, signal: scope.signal };
    const description =
      (await fetchDeviceInfo(network, options)) ??
      (await fetchFallbackDescription(network, options));
    // Cancels the requests that are still open.
    scope.abort();
    return description;
  });
}
