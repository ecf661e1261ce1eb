import { setTimeout as waitMs } from 'node:timers/promises';

import { createHeadlessServices } from '../../dev/headless/headless-services';
import { addSimulatedReceiver } from '../../dev/sample-data';
import { Runtime } from '../../src/actions/runtime';
import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import { CONTROL_PORT, type ReceiverNetwork } from '../../src/domain/network';
import { ObservableValue, waitForState } from '../../src/domain/observable';
import type { ClientState } from '../../src/receiver/client-state';
import { startLoopbackReceiver } from './loopback-receiver';

const WAIT_TIMEOUT_MS = 60_000;
const FRAME_INTERVAL_MS = 1000 / 60;

export interface SocketWrite {
  line: string;
  /** `performance.now()` when the line was handed to the socket. */
  writtenAt: number;
}

function recordWrites(network: ReceiverNetwork, writes: SocketWrite[]): ReceiverNetwork {
  return {
    ...network,
    openSocket: (address, handlers) => {
      const socket = network.openSocket(address, handlers);
      if (address.port !== CONTROL_PORT) return socket;
      const write = (text: string) => {
        writes.push({ line: text.trimEnd(), writtenAt: performance.now() });
        socket.write(text);
      };
      return { write, close: () => socket.close() };
    },
  };
}

export function getMinSpacingMs(writes: SocketWrite[]): number {
  return Math.min(
    ...writes.slice(1).map((write, index) => write.writtenAt - writes[index].writtenAt),
  );
}

/** A runtime on real timers, connected to a probed simulator over real loopback TCP and HTTP. */
export async function startLoopbackRuntime(simulatorOptions?: Partial<SimulatorOptions>) {
  const simulator = new SimulatedReceiver(simulatorOptions);
  const server = await startLoopbackReceiver(simulator);
  const writes: SocketWrite[] = [];
  const isForeground = new ObservableValue(true);
  const services = {
    ...createHeadlessServices(recordWrites(server.network, writes)),
    isForeground,
  };
  const runtime = new Runtime(services);
  await runtime.storage.loadStore();
  const receiverId = addSimulatedReceiver(runtime.store, simulator);
  runtime.attachScreens();
  const { client } = runtime.activeSession.getState()!;

  const waitUntil = async (predicate: (state: ClientState) => boolean) => {
    if ((await waitForState(client, predicate, WAIT_TIMEOUT_MS)) === null) {
      throw new Error(`predicate was not met within ${WAIT_TIMEOUT_MS} ms: ${predicate}`);
    }
  };
  /** Requests a different volume on each frame at 60 Hz, and returns the last one. */
  const dragVolume = async (frameCount: number) => {
    let volumeRaw = 0;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await waitMs(FRAME_INTERVAL_MS);
      volumeRaw = 5 + frameIndex / 2;
      void runtime.executeAction({ type: 'setVolume', zone: 'main', volumeRaw });
    }
    return volumeRaw;
  };
  const close = async () => {
    runtime.dispose();
    await server.close();
    simulator.dispose();
  };

  await waitUntil(
    (state) => state.probeStage === 'complete' && state.connection.status === 'connected',
  );
  writes.length = 0;
  return {
    simulator,
    services,
    runtime,
    receiverId,
    client,
    isForeground,
    writes,
    waitUntil,
    dragVolume,
    close,
  };
}
