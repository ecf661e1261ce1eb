import type { ReceiverNetwork } from '../../domain/network';
import { runWithTimeout } from './abort-scope';

const MAX_BODY_BYTE_COUNT = 1024 * 1024;
/** A command is a GET, which the phone's HTTP cache must never answer. */
const GET_HEADERS = { 'Cache-Control': 'no-cache' };
const POST_HEADERS = { 'Content-Type': 'text/xml; charset=utf-8' };

interface FetchOptions {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body: string | undefined;
  credentials: 'omit';
  redirect: 'manual';
  signal: AbortSignal;
}

/** Node's `fetch` or `expo/fetch`. React Native's own has neither `redirect` nor a body stream. */
type FetchFunction = (
  url: string,
  options: FetchOptions,
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

async function readBody(stream: ReadableStream<Uint8Array>, url: string): Promise<string> {
  const reader = stream.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_BODY_BYTE_COUNT) {
      throw new RangeError(`The response body of ${url} exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

export function createHttpRequester(
  fetchFunction: FetchFunction,
): ReceiverNetwork['sendHttpRequest'] {
  return ({ host, port, path, body, timeoutMs, signal }) =>
    runWithTimeout(timeoutMs, signal, async (scope) => {
      const url = `http://${host}:${port}${path}`;
      try {
        const response = await fetchFunction(url, {
          method: body === undefined ? 'GET' : 'POST',
          headers: body === undefined ? GET_HEADERS : POST_HEADERS,
          body,
          credentials: 'omit',
          redirect: 'manual',
          signal: scope.signal,
        });
        const responseBody = response.body === null ? '' : await readBody(response.body, url);
        return { status: response.status, body: responseBody };
      } catch (error) {
        if (scope.signal.aborted && !signal?.aborted) {
          throw new Error(`The request to ${url} timed out after ${timeoutMs} ms`);
        }
        // Ends the download of a body that is too long.
        scope.abort();
        throw error;
      }
    });
}
