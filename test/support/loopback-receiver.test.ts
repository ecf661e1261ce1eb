import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { startLoopbackReceiver, type LoopbackReceiver } from './loopback-receiver';
import { openRecordedSocket } from './recorded-socket';

const REQUEST = {
  host: '127.0.0.1',
  port: 8080,
  path: '/goform/Deviceinfo.xml',
  timeoutMs: 60_000,
};

let simulator: SimulatedReceiver;
let loopback: LoopbackReceiver;

beforeEach(async () => {
  simulator = new SimulatedReceiver();
  loopback = await startLoopbackReceiver(simulator);
});

afterEach(() => loopback.close());

function openSocket(port: number) {
  return openRecordedSocket(loopback.network.openSocket, port);
}

async function connectControlClient() {
  const client = openSocket(23);
  await client.waitForEvent('open');
  client.write('PW?\r');
  return { ...client, reply: await client.waitForEvent('data') };
}

test('serves port 23', async () => {
  expect((await connectControlClient()).reply).toBe('PWON\r');
});

test('serves HEOS', async () => {
  const client = openSocket(1255);
  await client.waitForEvent('open');
  client.write('heos://system/heart_beat\r\n');
  expect(JSON.parse(await client.waitForEvent('data')).heos.result).toBe('success');
});

test('serves an HTTP POST', async () => {
  const body = '<tx>\n<cmd id="1">GetFriendlyName</cmd>\n</tx>';
  const request = { ...REQUEST, path: '/goform/AppCommand.xml', body };
  expect((await loopback.network.sendHttpRequest(request)).body).toContain('Living Room');
});

test('resets a second client', async () => {
  await connectControlClient();
  expect(await openSocket(23).waitForEvent('close')).toBe('closed');
});

test('accepts a client that reconnects at once', async () => {
  (await connectControlClient()).close();
  expect((await connectControlClient()).reply).toBe('PWON\r');
});

test('reports a refused control port as refused', async () => {
  simulator.setFaults({ isControlPortRefused: true });
  expect(await openSocket(23).waitForEvent('close')).toBe('refused');
});

test('closes a client when the simulator does', async () => {
  const client = await connectControlClient();
  simulator.closeConnections();
  expect(await client.waitForEvent('close')).toBe('closed');
});

test('refuses a socket to an unmapped port', async () => {
  expect(await openSocket(loopback.controlPort).waitForEvent('close')).toBe('refused');
});

test('refuses an HTTP request to an unmapped port', async () => {
  const request = { ...REQUEST, port: loopback.httpPort };
  await expect(loopback.network.sendHttpRequest(request)).rejects.toThrow('refused');
});

test('fails an HTTP request while HTTP is disabled', async () => {
  simulator.setFaults({ isHttpDisabled: true });
  await expect(loopback.network.sendHttpRequest(REQUEST)).rejects.toThrow('fetch failed');
});

test('releases the simulator’s sockets when it closes', async () => {
  await connectControlClient();
  await loopback.close();
  expect(simulator.getOpenSocketCount()).toBe(0);
});
