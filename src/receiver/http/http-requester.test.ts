import { createServer } from 'node:http';
import { createHttpRequester } from './http-requester';

const MEBIBYTE = 1024 * 1024;
const REQUEST = { host: '127.0.0.1', port: 80, path: '/page', timeoutMs: 10_000 };

describe('with a loopback server', () => {
  let server;

  async function sendRequest(handleRequest, fields = {}) {
    server = createServer(handleRequest);
    await new Promise((resolve) => server.listen(0, REQUEST.host, resolve));
    return createHttpRequester(fetch)({ ...REQUEST, port: server.address().port, ...fields });
  }

  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  test('posts a body as XML', async () => {
    const response = await sendRequest(
      (request, reply) => {
        reply.write(`${request.method} ${request.url} ${request.headers['content-type']} `);
        request.pipe(reply);
      },
      { body: '<tx/>' },
    );
    expect(response).toEqual({ status: 200, body: 'POST /page text/xml; charset=utf-8 <tx/>' });
  });

  test('forbids a cached reply to a GET', async () => {
    const response = await sendRequest((request, reply) =>
      reply.end(request.headers['cache-control']),
    );
    expect(response.body).toBe('no-cache');
  });

  test('does not follow a redirect', async () => {
    const response = await sendRequest((_, reply) => reply.writeHead(301, { Location: '/' }).end());
    expect(response.status).toBe(301);
  });

  test('accepts a body of 1 MiB', async () => {
    const response = await sendRequest((_, reply) => reply.end('a'.repeat(MEBIBYTE)));
    expect(response.body).toHaveLength(MEBIBYTE);
  });

  test('rejects a longer body without waiting for its end', async () => {
    const response = sendRequest((_, reply) => reply.write('a'.repeat(MEBIBYTE + 1)));
    await expect(response).rejects.toThrow('exceeds 1048576 bytes');
  });
});

describe('with a stand-in for fetch', () => {
  const fetchSilently = (_, { signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const createChunkedFetch = (chunks) => async () => ({
    status: 200,
    body: ReadableStream.from(chunks.map((chunk) => Uint8Array.from(chunk))),
  });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('rejects after timeoutMs', async () => {
    const response = createHttpRequester(fetchSilently)(REQUEST);
    jest.advanceTimersByTime(REQUEST.timeoutMs);
    await expect(response).rejects.toThrow('timed out after 10000 ms');
  });

  test('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const response = createHttpRequester(fetchSilently)({ ...REQUEST, signal: controller.signal });
    controller.abort();
    await expect(response).rejects.toThrow('aborted');
  });

  test('decodes a character that spans two chunks', async () => {
    const response = await createHttpRequester(createChunkedFetch([[0xc3], [0xbc]]))(REQUEST);
    expect(response.body).toBe('ü');
  });

  test('leaves no timer after a response', async () => {
    await createHttpRequester(createChunkedFetch([]))(REQUEST);
    expect(jest.getTimerCount()).toBe(0);
  });
});
