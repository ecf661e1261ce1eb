import { addSimulatedReceiver } from '../../dev/sample-data';
import { MemoryPersistence } from '../../dev/stand-ins/memory-persistence';
import { StandIns } from '../../dev/stand-ins/stand-ins';
import { Runtime } from '../../src/actions/runtime';
import type { SimulatorOptions } from '../../src/demo/simulator-options';
import type { Action } from '../../src/domain/action';

/** Long enough for the first connection and its whole probe. */
export const PROBE_DURATION_MS = 3_000;

const cleanups: (() => void)[] = [];
afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/** A runtime on stand-ins with an empty store. Turns fake timers on. */
export function createTestRuntime(
  simulatorOptions?: Partial<SimulatorOptions>,
  persistence = new MemoryPersistence(),
) {
  jest.useFakeTimers();
  const standIns = new StandIns({ simulator: simulatorOptions, persistence });
  const runtime = new Runtime(standIns.services);
  const simulator = standIns.livingRoom;
  /** Every line that the Living Room receiver has been sent. */
  const writes: { line: string; via: string; writtenAt: number }[] = [];
  simulator.subscribeToCommands((command) => writes.push({ ...command, writtenAt: Date.now() }));
  cleanups.push(() => {
    runtime.dispose();
    standIns.dispose();
  });
  return {
    standIns,
    runtime,
    store: runtime.store,
    persistence,
    simulator,
    writes,
    /** The written lines without the queries. */
    listCommands: () => writes.map(({ line }) => line).filter((line) => !line.endsWith('?')),
  };
}

/** Advances fake timers only until `promise` settles, so that a test can inspect that moment. */
export async function settlePromise<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += 10) {
    if (elapsedMs > 60_000) throw new Error(`promise did not settle within ${elapsedMs} ms`);
    await jest.advanceTimersByTimeAsync(10);
  }
  return promise;
}

/** A runtime in the foreground, connected to the probed Living Room receiver, with no writes yet. */
export async function createConnectedRuntime(simulatorOptions?: Partial<SimulatorOptions>) {
  const context = createTestRuntime(simulatorOptions);
  const { runtime, simulator, writes } = context;
  await runtime.storage.loadStore();
  const receiverId = addSimulatedReceiver(runtime.store, simulator);
  runtime.attachScreens();
  await jest.advanceTimersByTimeAsync(PROBE_DURATION_MS);
  writes.length = 0;
  const session = runtime.activeSession.getState()!;
  return {
    ...context,
    receiverId,
    session,
    client: session.client,
    runAction: (action: Action) => settlePromise(runtime.executeAction(action)),
  };
}
