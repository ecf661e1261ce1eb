import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { openRecordedSocket } from '../../test/support/recorded-socket';
import { getCloseReason, openNodeSocket } from './open-node-socket';

let server: Server;
let port: number;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = (server.address() as AddressInfo).port;
});

afterEach(() => {
  server.close();
});

async function connectClient(earlyText = '') {
  const client = openRecordedSocket(openNodeSocket, port);
  client.write(earlyText);
  const [[peer]] = await Promise.all([once(server, 'connection'), client.waitForEvent('open')]);
  return { client, peer: peer as Socket };
}

test('delivers the bytes of the peer', async () => {
  const { client, peer } = await connectClient();
  peer.end('PWON\r');
  expect(await client.waitForEvent('data')).toBe('PWON\r');
});

test('sends only the text that is written while the socket is open', async () => {
  const { client, peer } = await connectClient('MV98\r');
  client.write('PW?\r');
  client.close();
  client.write('MV98\r');
  expect(await readText(peer)).toBe('PW?\r');
});

test.each(['end', 'resetAndDestroy'] as const)(
  'reports %s by the peer as closed',
  async (method) => {
    const { client, peer } = await connectClient();
    peer[method]();
    expect(await client.waitForEvent('close')).toBe('closed');
  },
);

test('reports a port without a listener as refused', async () => {
  await once(server.close(), 'close');
  expect(await openRecordedSocket(openNodeSocket, port).waitForEvent('close')).toBe('refused');
});

test('does not report its own close', async () => {
  const { client, peer } = await connectClient();
  const onClose = jest.fn();
  client.events.on('close', onClose);
  client.close();
  await once(peer, 'close');
  expect(onClose).not.toHaveBeenCalled();
});

test.each(['EHOSTUNREACH', 'ENETUNREACH', 'ETIMEDOUT'])('maps %s to unreachable', (errorCode) => {
  expect(getCloseReason(errorCode)).toBe('unreachable');
});
