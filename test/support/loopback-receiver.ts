import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server, type Socket as NodeSocket } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { openNodeSocket } from '../../dev/node-network/open-node-socket';
import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { SimulatedSocket } from '../../src/demo/simulated-socket';
import { CONTROL_PORT, HEOS_PORT, type ReceiverNetwork } from '../../src/domain/network';
import { createHttpRequester } from '../../src/receiver/http/http-requester';

const LOOPBACK_HOST = '127.0.0.1';
/** Longer than any client's timeout, so that the client ends a request to a silent receiver. */
const SERVER_TIMEOUT_MS = 600_000;

export interface LoopbackReceiver {
  controlPort: number;
  httpPort: number;
  /** Maps the receiver's ports to the ephemeral ones, whatever the host, and refuses all others. */
  network: ReceiverNetwork;
  close: () => Promise<void>;
}

/** A listener cannot refuse one connection, so a refusal reaches the client as a reset. */
function createSocketServer(simulator: SimulatedReceiver, port: number): Server {
  return createServer({ noDelay: true }, (client) => {
    const socket = simulator.openSocket(
      { host: LOOPBACK_HOST, port },
      {
        onOpen: () => client.setEncoding('utf8').on('data', socket.write),
        onData: (bytes) => client.write(bytes),
        onClose: () => client.resetAndDestroy(),
      },
    );
    for (const eventName of ['end', 'error', 'close']) client.on(eventName, socket.close);
  });
}

function createWebServer(simulator: SimulatedReceiver): Server {
  return createHttpServer(async (request, response) => {
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    try {
      const { status, body } = await simulator.sendHttpRequest({
        host: LOOPBACK_HOST,
        port: simulator.options.model.httpPort,
        path: request.url ?? '/',
        body: request.method === 'POST' ? await readText(request) : undefined,
        timeoutMs: SERVER_TIMEOUT_MS,
        signal: controller.signal,
      });
      response.writeHead(status, { 'Content-Type': 'text/xml', Connection: 'close' }).end(body);
    } catch {
      // The simulator rejects where a real receiver would not answer.
      response.destroy();
    }
  });
}

async function startServer(server: Server, clients: Set<NodeSocket>): Promise<number> {
  server.on('connection', (client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Serves `simulator` over real TCP and HTTP on ephemeral loopback ports. */
export async function startLoopbackReceiver(
  simulator: SimulatedReceiver,
): Promise<LoopbackReceiver> {
  const clients = new Set<NodeSocket>();
  const controlServer = createSocketServer(simulator, CONTROL_PORT);
  const heosServer = createSocketServer(simulator, HEOS_PORT);
  const webServer = createWebServer(simulator);
  const controlPort = await startServer(controlServer, clients);
  const heosPort = await startServer(heosServer, clients);
  const httpPort = await startServer(webServer, clients);
  const sendHttpRequest = createHttpRequester(fetch);
  // After `close`, another process may own the ephemeral ports.
  let isClosed = false;

  const network: ReceiverNetwork = {
    openSocket: ({ port }, handlers) => {
      const failure = isClosed ? 'refused' : simulator.getPortFailure(port);
      if (failure === null) {
        const mappedPort = port === CONTROL_PORT ? controlPort : heosPort;
        return openNodeSocket({ host: LOOPBACK_HOST, port: mappedPort }, handlers);
      }
      const failedSocket = new SimulatedSocket(handlers);
      failedSocket.terminate(failure);
      return failedSocket;
    },
    sendHttpRequest: async (request) => {
      if (isClosed || request.port !== simulator.options.model.httpPort) {
        throw new Error(`Connection to port ${request.port} was refused`);
      }
      return sendHttpRequest({ ...request, host: LOOPBACK_HOST, port: httpPort });
    },
  };

  const close = async (): Promise<void> => {
    isClosed = true;
    const closeEvents = [controlServer, heosServer, webServer].map((server) =>
      once(server.close(), 'close'),
    );
    for (const client of clients) closeEvents.push(once(client.destroy(), 'close'));
    await Promise.all(closeEvents);
  };

  return { controlPort, httpPort, network, close };
}
