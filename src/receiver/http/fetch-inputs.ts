import { parseDeviceInfo } from '../../protocol/http/parse-description';
import {
  parseFriendlyName,
  parseInputsPage,
  parseInputsReply,
  type InputList,
} from '../../protocol/http/parse-inputs';
import {
  createStatusPageRequest,
  DEVICE_INFO_REQUEST,
  FRIENDLY_NAME_REQUEST,
  INPUTS_REQUEST,
  MAIN_ZONE_PAGE_REQUEST,
  type GoformRequest,
} from '../../protocol/http/requests';
import { fetchDocument, type HttpAddress, type HttpNetwork } from './fetch-document';

const REQUEST_TIMEOUT_MS = 2000;

type GoformFetcher = <Document>(
  request: GoformRequest,
  parseBody: (body: string) => Document | null,
) => Promise<Document | null>;

function createGoformFetcher(
  network: HttpNetwork,
  { host, httpPort }: HttpAddress,
  signal: AbortSignal | undefined,
): GoformFetcher {
  const options = { host, port: httpPort, timeoutMs: REQUEST_TIMEOUT_MS, signal };
  return (request, parseBody) => fetchDocument(network, { ...options, ...request }, parseBody);
}

/**
 * Before 2012, only the main zone's page says which inputs are hidden. It can also list inputs
 * that the unit lacks, so the status page decides which exist.
 */
async function fetchInputsFromPages(fetchGoform: GoformFetcher): Promise<InputList | null> {
  const statusInputs = await fetchGoform(createStatusPageRequest('main'), parseInputsPage);
  if (statusInputs !== null && Object.keys(statusInputs.visibility).length > 0) return statusInputs;
  const pageInputs = await fetchGoform(MAIN_ZONE_PAGE_REQUEST, parseInputsPage);
  if (statusInputs === null) return pageInputs;
  const { names } = statusInputs;
  const visibility = Object.fromEntries(
    Object.keys(names).map((code) => [code, pageInputs?.visibility[code] ?? true]),
  );
  return { names, visibility };
}

function replaceAux2With8k<Value>(record: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).map(([code, value]) => [code === 'AUX2' ? '8K' : code, value]),
  );
}

/** Resolves with the names and visibility by port 23 code, or with null. Never rejects. */
export async function fetchInputs(
  network: HttpNetwork,
  address: HttpAddress,
  signal?: AbortSignal,
): Promise<InputList | null> {
  const fetchGoform = createGoformFetcher(network, address, signal);
  const inputs =
    (await fetchGoform(INPUTS_REQUEST, parseInputsReply)) ??
    (await fetchInputsFromPages(fetchGoform));
  if (inputs === null || !('AUX2' in inputs.names)) return inputs;

  // Models from 2020 list their 8K input as AUX2. Only the description tells the two apart.
  const describedCodes = await fetchGoform(
    DEVICE_INFO_REQUEST,
    (body) => parseDeviceInfo(body, address.httpPort)?.inputCodes ?? null,
  );
  if (!describedCodes?.includes('8K') || describedCodes.includes('AUX2')) return inputs;
  return {
    names: replaceAux2With8k(inputs.names),
    visibility: replaceAux2With8k(inputs.visibility),
  };
}

/** Resolves with the name that the owner gave the receiver, or with null. Never rejects. */
export async function fetchFriendlyName(
  network: HttpNetwork,
  address: HttpAddress,
  signal?: AbortSignal,
): Promise<string | null> {
  const fetchGoform = createGoformFetcher(network, address, signal);
  return (
    (await fetchGoform(FRIENDLY_NAME_REQUEST, parseFriendlyName)) ??
    (await fetchGoform(MAIN_ZONE_PAGE_REQUEST, parseFriendlyName))
  );
}
