import type { HttpRequest, ReceiverNetwork } from '../../domain/network';

export type HttpNetwork = Pick<ReceiverNetwork, 'sendHttpRequest'>;

export interface HttpAddress {
  host: string;
  /** The port that serves `/goform`. */
  httpPort: number;
}

/** Resolves with the parsed body; with null on a network error or any status but 200. */
export async function fetchDocument<Document>(
  network: HttpNetwork,
  request: HttpRequest,
  parseBody: (body: string) => Document | null,
): Promise<Document | null> {
  if (request.signal?.aborted) return null;
  const response = await network.sendHttpRequest(request).catch(() => null);
  return response?.status === 200 ? parseBody(response.body) : null;
}
