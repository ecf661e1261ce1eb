import type { Action, ActionResult } from '../domain/action';
import type { Receiver } from '../domain/receiver';
import type { AppStore } from '../storage/app-store';
import { getDefaultReceiver, getReceiver } from '../storage/receivers';
import { getScene } from '../storage/scenes';
import type { StorageController } from '../storage/storage-controller';
import { createFailure, createWarning, EXPIRED_MESSAGE } from './handlers/action-context';
import { DELETED_SCENE_MESSAGE, dispatchAction } from './handlers/dispatch-action';
import { runLimitAction } from './limit-actions';
import { parseAction } from './parse-action';
import type { ReceiverSession } from './session/receiver-session';
import type { SessionPool } from './session-pool';

/** Also stops a scene from resuming long after the phone suspended the app. */
const DEFAULT_LIFETIME_MS = 30_000;
const CONNECT_TIMEOUT_MS = 8_000;

export interface ExecutorDependencies {
  store: AppStore;
  storage: StorageController;
  sessions: SessionPool;
}

export interface ActionOptions {
  /** Defaults to the default receiver. A scene always addresses its own. */
  receiverId?: string;
  /** Epoch milliseconds after which nothing more is written. */
  expiresAt?: number;
  /** A widget or voice request: it skips the retry backoff, and is saved before it resolves. */
  isExternal?: boolean;
}

function findTargetReceiver(
  store: AppStore,
  action: Action,
  receiverId?: string,
): Receiver | string {
  if (action.type === 'runScene') {
    const scene = getScene(store, action.sceneId);
    return (scene === null ? null : getReceiver(store, scene.receiverId)) ?? DELETED_SCENE_MESSAGE;
  }
  if (receiverId !== undefined)
    return getReceiver(store, receiverId) ?? 'That receiver was removed.';
  return getDefaultReceiver(store) ?? 'Open the app and add your receiver first.';
}

function describeConnectionFailure({ client, record }: ReceiverSession): ActionResult {
  if (client.getState().connection.status === 'busy') {
    return createFailure('Another app is controlling the receiver.');
  }
  return createFailure(
    `${record.getReceiver().name} is unreachable. Check that you’re on the same Wi-Fi.`,
  );
}

/**
 * Holds the connection for the duration of `run`. While the screens show the receiver as
 * unreachable, their actions fail at once, so that none runs after a later reconnect.
 */
async function runWhileConnected<Result>(
  session: ReceiverSession,
  { expiresAt, isExternal }: Required<Omit<ActionOptions, 'receiverId'>>,
  run: () => Promise<Result>,
  getFailure: () => Result,
): Promise<Result> {
  const { client } = session;
  const releaseLease = session.acquireLease('action');
  try {
    if (!client.isConnected()) {
      if (isExternal) client.retryNow();
      else if (client.getState().connection.status !== 'connecting') return getFailure();
      const timeoutMs = Math.min(CONNECT_TIMEOUT_MS, expiresAt - Date.now());
      if (!(await session.waitUntilConnected(timeoutMs))) return getFailure();
    }
    const result = await run();
    // The system may suspend the process as soon as an external request has its result.
    if (isExternal) await session.volumeSupervisor.waitForPowerOnPolls();
    return result;
  } finally {
    if (isExternal) session.recorder.recordLastKnownState();
    releaseLease();
  }
}

function runAction(
  { store, sessions }: ExecutorDependencies,
  session: ReceiverSession,
  action: Action,
  options: Required<Omit<ActionOptions, 'receiverId'>>,
): Promise<ActionResult> {
  if (
    action.type === 'setNightMode' ||
    action.type === 'toggleNightMode' ||
    action.type === 'setCeilings'
  ) {
    return runLimitAction(
      {
        store,
        session,
        getSession: (receiver) => sessions.getSession(receiver),
        enforceLimits: (target) =>
          runWhileConnected(
            target,
            options,
            () => target.volumeSupervisor.enforceAllLimits(),
            () => 'unverified',
          ),
      },
      action,
    );
  }
  return runWhileConnected(
    session,
    options,
    () => dispatchAction({ session, expiresAt: options.expiresAt }, action),
    () => describeConnectionFailure(session),
  );
}

/** The one entry point of every screen, widget, control, voice command and automation. */
export async function executeAction(
  dependencies: ExecutorDependencies,
  uncheckedAction: Action,
  { receiverId, isExternal = false, expiresAt = Date.now() + DEFAULT_LIFETIME_MS }: ActionOptions,
): Promise<ActionResult> {
  const { store, storage, sessions } = dependencies;
  const parsed = parseAction(uncheckedAction);
  if ('error' in parsed) return createFailure(`That request isn’t valid: ${parsed.error}.`);
  if (storage.getState().status !== 'ready' && !(await storage.loadStore())) {
    return createFailure('Your settings couldn’t be read, so nothing was sent. Open the app.');
  }
  if (Date.now() > expiresAt) return createFailure(EXPIRED_MESSAGE);
  const receiver = findTargetReceiver(store, parsed.action, receiverId);
  if (typeof receiver === 'string') return createFailure(receiver);

  const session = sessions.getSession(receiver);
  const result = await runAction(dependencies, session, parsed.action, { expiresAt, isExternal });
  if (!isExternal) return result;
  const [isSaved] = await Promise.all([
    storage.flushChanges(),
    session.countdownPublisher.lastCall,
  ]);
  if (isSaved || !result.isSuccess) return result;
  return createWarning(`${result.message} The phone couldn’t save your settings.`);
}
