import isEqual from 'fast-deep-equal';

import type { Runtime } from '../actions/runtime';
import type { ActionResult } from '../domain/action';
import type { Widgets } from '../domain/services';
import type { WidgetResult, WidgetSnapshot } from '../domain/widget-snapshot';
import { subscribeToStore } from '../storage/app-store';
import { createWidgetSnapshot } from './create-widget-snapshot';

/** A snapshot that is created later than this after a result no longer holds it. */
const RESULT_LIFETIME_MS = 60_000;

export interface WidgetPublisher {
  /** Resolves when the widgets have `result` and every change to the store so far. */
  publishResult: (result: ActionResult) => Promise<void>;
  dispose: () => void;
}

/** Changes that arrive during one `publishSnapshot` call are merged into the next one. */
export function startWidgetPublisher(
  { store, storage }: Pick<Runtime, 'store' | 'storage'>,
  widgets: Widgets,
): WidgetPublisher {
  let lastResult: WidgetResult | null = null;
  let publishedSnapshot: WidgetSnapshot | null = null;
  let lastPublish = Promise.resolve();
  let isPublishQueued = false;

  const publishIfChanged = async (): Promise<void> => {
    isPublishQueued = false;
    // A store that has not loaded is empty, and its snapshot would clear the widgets.
    if (storage.getState().status !== 'ready') return;
    if (lastResult && Date.now() - lastResult.finishedAt >= RESULT_LIFETIME_MS) lastResult = null;
    const snapshot = createWidgetSnapshot(store, lastResult);
    if (isEqual(snapshot, publishedSnapshot)) return;
    publishedSnapshot = snapshot;
    await widgets.publishSnapshot(snapshot);
  };

  const queuePublish = (): void => {
    if (isPublishQueued) return;
    isPublishQueued = true;
    lastPublish = lastPublish.then(publishIfChanged);
  };

  const subscriptions = [subscribeToStore(store, queuePublish), storage.subscribe(queuePublish)];
  queuePublish();

  return {
    publishResult: ({ isSuccess, message }) => {
      lastResult = { isSuccess, message, finishedAt: Date.now() };
      queuePublish();
      return lastPublish;
    },
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
