import { SimulatedReceiver } from '../demo/simulated-receiver';
import type { Action, ActionResult } from '../domain/action';
import { ObservableValue, type Unsubscribe } from '../domain/observable';
import type { CoreServices } from '../domain/services';
import { createAppStore, subscribeToStore } from '../storage/app-store';
import { getDefaultReceiver, getReceiver } from '../storage/receivers';
import { StorageController } from '../storage/storage-controller';
import { ErrorLog } from './error-log';
import { type ActionOptions, executeAction } from './execute-action';
import { createFailure } from './handlers/action-context';
import { NightModeClock } from './night-mode-clock';
import type { ReceiverSession } from './session/receiver-session';
import { SessionPool } from './session-pool';

/** The app without its screens. The UI and the background executor share one per process. */
export class Runtime {
  readonly store = createAppStore();
  readonly demoReceiver = new SimulatedReceiver();
  readonly nightModeClock = new NightModeClock(this.store);
  readonly errorLog = new ErrorLog();
  readonly storage: StorageController;
  readonly sessions: SessionPool;
  /** The receiver that the screens show: the one chosen on Home, else the default. */
  readonly activeSession = new ObservableValue<ReceiverSession | null>(null);
  private readonly subscriptions: Unsubscribe[];
  private selectedReceiverId: string | null = null;
  private hasScreens = false;
  private screenLease: { session: ReceiverSession; release: () => void } | null = null;

  constructor(private readonly services: CoreServices) {
    this.storage = new StorageController(this.store, services.persistence);
    this.sessions = new SessionPool(this.store, services, this.demoReceiver);
    this.subscriptions = [
      subscribeToStore(this.store, () => this.applyStoredChanges()),
      this.nightModeClock.isActive.subscribe(() => this.sessions.applyStoredChanges()),
    ];
  }

  /** Loads the store if needed, connects, acts and verifies. Never rejects. */
  async executeAction(action: Action, options: ActionOptions = {}): Promise<ActionResult> {
    try {
      const result = await executeAction(this, action, options);
      if (!result.isSuccess) this.errorLog.appendError(`Action ${action.type} failed`);
      return result;
    } catch (error) {
      this.errorLog.appendError(`executeAction threw ${String(error)}`);
      return createFailure('Something went wrong. Try again.');
    }
  }

  selectReceiver(receiverId: string): void {
    this.selectedReceiverId = receiverId;
    this.updateActiveSession();
  }

  /**
   * Keeps the active receiver connected while the app is in the foreground, until the returned
   * function is called. In the background the sockets close, so other controllers can connect.
   */
  attachScreens(): Unsubscribe {
    const subscriptions = [
      this.services.isForeground.subscribe(() => this.applyStoredChanges()),
      this.services.networkStatus.subscribe(() => this.screenLease?.session.client.retryNow()),
    ];
    this.hasScreens = true;
    this.applyStoredChanges();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.hasScreens = false;
      this.applyStoredChanges();
    };
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.hasScreens = false;
    this.screenLease?.release();
    this.screenLease = null;
    this.nightModeClock.updateValue(false);
    this.sessions.dispose();
    this.storage.dispose();
    this.demoReceiver.dispose();
  }

  private isOnScreen(): boolean {
    return this.hasScreens && this.services.isForeground.getState();
  }

  private applyStoredChanges(): void {
    this.sessions.applyStoredChanges();
    this.nightModeClock.updateValue(this.isOnScreen());
    this.updateActiveSession();
  }

  private updateActiveSession(): void {
    const selectedReceiver = getReceiver(this.store, this.selectedReceiverId ?? '');
    const receiver = selectedReceiver ?? getDefaultReceiver(this.store);
    const session = receiver === null ? null : this.sessions.getSession(receiver);
    this.activeSession.setState(session);
    this.leaseSession(this.isOnScreen() ? session : null);
  }

  private leaseSession(session: ReceiverSession | null): void {
    const previousLease = this.screenLease;
    if ((previousLease?.session ?? null) === session) return;
    this.screenLease = session === null ? null : this.createScreenLease(session);
    // Releasing stores the last state, which calls this method again, so it comes last.
    previousLease?.release();
  }

  private createScreenLease(session: ReceiverSession): NonNullable<Runtime['screenLease']> {
    const { client } = session;
    let { status } = client.getState().connection;
    const unsubscribe = client.subscribe(() => {
      const previousStatus = status;
      status = client.getState().connection.status;
      const isFailure = status === 'unreachable' || status === 'busy';
      if (isFailure && status !== previousStatus)
        this.errorLog.appendError(`Connection status: ${status}`);
    });
    const releaseLease = session.acquireLease('screen');
    const release = (): void => {
      unsubscribe();
      releaseLease();
    };
    return { session, release };
  }
}
