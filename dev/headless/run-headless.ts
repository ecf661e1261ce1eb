import { createNewReceiver, testConnection } from '../../src/actions/connection-test';
import { parseAction } from '../../src/actions/parse-action';
import { Runtime } from '../../src/actions/runtime';
import type { ActionResult } from '../../src/domain/action';
import type { ReceiverNetwork } from '../../src/domain/network';
import { createReceiverState } from '../../src/domain/receiver-state';
import { IDLE_CONNECTION_STATE } from '../../src/receiver/connection-supervisor';
import { subscribeToStore } from '../../src/storage/app-store';
import { addReceiver } from '../../src/storage/receivers';
import { replaceScenes } from '../../src/storage/scenes';
import { createHeadlessServices } from './headless-services';
import type { HeadlessOptions } from './parse-options';
import { createStatusEvent } from './status-event';

export interface HeadlessStreams {
  inputLines: AsyncIterable<string>;
  writeLine: (line: string) => void;
}

/** Prints one status after the current task, so a received chunk gives at most one. */
function printStatusChanges(runtime: Runtime, writeLine: HeadlessStreams['writeLine']): void {
  const session = runtime.activeSession.getState();
  if (session === null) return;
  let lastLine = '';
  let isScheduled = false;
  const printStatus = (): void => {
    isScheduled = false;
    const state = session.client.getState();
    if (state.connection.status === 'idle') return;
    const line = JSON.stringify(
      createStatusEvent(session.record.getReceiver(), session.record.listInputs(), state),
    );
    if (line !== lastLine) writeLine(line);
    lastLine = line;
  };
  const scheduleStatus = (): void => {
    if (!isScheduled) queueMicrotask(printStatus);
    isScheduled = true;
  };
  session.client.subscribe(scheduleStatus);
  subscribeToStore(runtime.store, scheduleStatus);
}

/** A receiver that fails the test is added too, so that the status shows why and it is retried. */
async function addTestedReceiver(
  runtime: Runtime,
  network: ReceiverNetwork,
  { host, port, ceilingRaw, nightCeilingRaw, scenes }: HeadlessOptions,
  signal: AbortSignal,
): Promise<void> {
  await runtime.storage.loadStore();
  const result = await testConnection(network, { host, port }, signal);
  const { receiver, inputs } =
    result.status === 'passed'
      ? result
      : { receiver: createNewReceiver({ host, port }), inputs: [] };
  addReceiver(runtime.store, { ...receiver, ceilingRaw, nightCeilingRaw }, inputs);
  replaceScenes(runtime.store, receiver.id, scenes);
}

async function executeLine(
  runtime: Runtime,
  line: string,
): Promise<{ action: unknown } & ActionResult> {
  let action: unknown;
  try {
    action = JSON.parse(line);
  } catch (error) {
    return { action: null, isSuccess: false, message: `Invalid JSON: ${(error as Error).message}` };
  }
  const parsed = parseAction(action);
  if ('error' in parsed)
    return { action, isSuccess: false, message: `Invalid action: ${parsed.error}` };
  return { action, ...(await runtime.executeAction(parsed.action)) };
}

/** Resolves when the input has ended and every action on it has finished. */
export async function runHeadless(
  network: ReceiverNetwork,
  options: HeadlessOptions,
  { inputLines, writeLine }: HeadlessStreams,
): Promise<void> {
  const runtime = new Runtime(createHeadlessServices(network));
  const unknownState = { connection: IDLE_CONNECTION_STATE, displayed: createReceiverState() };
  writeLine(JSON.stringify(createStatusEvent(createNewReceiver(options), [], unknownState)));

  const setupController = new AbortController();
  const setup = addTestedReceiver(runtime, network, options, setupController.signal).then(() => {
    if (setupController.signal.aborted) return;
    printStatusChanges(runtime, writeLine);
    runtime.attachScreens();
  });
  const runningActions = new Set<Promise<void>>();
  for await (const line of inputLines) {
    if (line.trim() === '') continue;
    const runningAction = setup.then(async () => {
      writeLine(JSON.stringify({ event: 'result', ...(await executeLine(runtime, line.trim())) }));
      runningActions.delete(runningAction);
    });
    runningActions.add(runningAction);
  }
  await Promise.all(runningActions);
  setupController.abort();
  await setup;
  runtime.dispose();
}
