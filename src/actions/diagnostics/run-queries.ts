import { STATE_KEYS } from '../../protocol/control/queries';
import type { ReceiverClient } from '../../receiver/receiver-client';
import { createQueryResults, DIAGNOSTIC_QUERIES, type QueryResult } from './query-results';

/** A reply starts within 200 ms, and the lines of a list are about 70 ms apart. */
const IDLE_TIMEOUT_MS = 600;
/** Ends the run although the receiver never stops sending new lines. */
const RUN_TIMEOUT_MS = 12_000;

export interface RunOptions {
  /** Called with the sent share of the queries, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting ends the run with the results so far. */
  signal?: AbortSignal;
}

/** Sends every query once and collects the replies. It ends early if the connection is lost. */
export function runQueries(
  client: ReceiverClient,
  { onProgress, signal }: RunOptions,
): Promise<QueryResult[]> {
  const { trafficLog } = client;
  const sentQueries = new Set<string>();
  const receivedLines = new Set<string>();
  let lastEntryId = trafficLog.getState().at(-1)?.id ?? -1;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  return new Promise((resolve) => {
    const finishRun = (): void => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signal?.removeEventListener('abort', finishRun);
      clearTimeout(idleTimer);
      clearTimeout(deadlineTimer);
      resolve(createQueryResults(sentQueries, receivedLines));
    };
    const readNewEntries = (): void => {
      for (const { id, direction, text } of trafficLog.getState()) {
        if (id <= lastEntryId) continue;
        lastEntryId = id;
        if (direction === 'in') receivedLines.add(text);
        else if (DIAGNOSTIC_QUERIES.includes(text)) sentQueries.add(text);
      }
      onProgress?.(sentQueries.size / DIAGNOSTIC_QUERIES.length);
      clearTimeout(idleTimer);
      if (sentQueries.size === DIAGNOSTIC_QUERIES.length) {
        idleTimer = setTimeout(finishRun, IDLE_TIMEOUT_MS);
      }
    };
    const deadlineTimer = setTimeout(finishRun, RUN_TIMEOUT_MS);
    const subscriptions = [
      trafficLog.subscribe(readNewEntries),
      client.subscribe(() => {
        if (!client.isConnected()) finishRun();
      }),
    ];
    signal?.addEventListener('abort', finishRun);
    // A receiver that has just turned on ignores queries, so one is repeated until it answers.
    void client.readValue('unitPower').then(() => {
      if (!signal?.aborted) client.refreshValues(STATE_KEYS);
    });
  });
}
