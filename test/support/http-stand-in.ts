import type { HttpRequest, HttpResponse } from '../../src/domain/network';

/** A body with status 200, a status with an empty body, a network error, or no answer at all. */
export type StandInReply = string | number | 'refused' | 'silent';

/** Answers each request with `getReply` after `latencyMs`, and honors its timeout and signal. */
export function createHttpStandIn(
  getReply: (request: HttpRequest) => StandInReply,
  latencyMs = 10,
) {
  const requests: HttpRequest[] = [];
  const openRequests = new Set<HttpRequest>();

  const sendHttpRequest = (request: HttpRequest) =>
    new Promise<HttpResponse>((resolve, reject) => {
      const reply = getReply(request);
      const finishRequest = () => {
        clearTimeout(timer);
        openRequests.delete(request);
        if (request.signal?.aborted) reject(new Error('The request was aborted'));
        else if (reply === 'refused' || reply === 'silent') reject(new Error(reply));
        else if (typeof reply === 'number') resolve({ status: reply, body: '' });
        else resolve({ status: 200, body: reply });
      };
      const timer = setTimeout(finishRequest, reply === 'silent' ? request.timeoutMs : latencyMs);
      request.signal?.addEventListener('abort', finishRequest);
      requests.push(request);
      openRequests.add(request);
    });

  return { sendHttpRequest, requests, openRequests };
}

/** An XML element for each entry, in order. An array repeats its element. */
export function formatXml(content: object | string): string {
  if (typeof content === 'string') return content;
  return Object.entries(content)
    .flatMap(([name, children]) =>
      [children].flat().map((child) => `<${name}>${formatXml(child)}</${name}>`),
    )
    .join('\n');
}

/** Resolves with the result of `promise` after running every fake timer. */
export async function settleAfterAllTimers<Result>(promise: Promise<Result>) {
  await jest.runAllTimersAsync();
  return promise;
}
