import isEqual from 'fast-deep-equal';

import { ObservableValue, type Observable, type Unsubscribe } from '../domain/observable';
import type { Persistence } from '../domain/services';
import { subscribeToStore, type AppStore } from './app-store';
import { deserializeStore, serializeStore } from './store-document';

export type StorageStatus = 'loading' | 'ready' | 'unreadable' | 'newerFormat';

export interface StorageState {
  status: StorageStatus;
  /** Whether the latest save failed. The next change or `flushChanges` tries again. */
  hasSaveError: boolean;
}

/** Loads the store, and from then on saves every change. No method rejects. */
export class StorageController implements Observable<StorageState> {
  private readonly state = new ObservableValue<StorageState>({
    status: 'loading',
    hasSaveError: false,
  });
  readonly getState = this.state.getState;
  readonly subscribe = this.state.subscribe;

  private readonly unsubscribeFromStore: Unsubscribe;
  /** The running or successful load. */
  private loadResult: Promise<boolean> | null = null;
  private lastSaveResult = Promise.resolve(true);
  private isSaveQueued = false;
  private hasUnsavedChanges = false;

  constructor(
    private readonly store: AppStore,
    private readonly persistence: Persistence,
  ) {
    this.unsubscribeFromStore = subscribeToStore(store, () => {
      this.hasUnsavedChanges = true;
      void this.flushChanges();
    });
  }

  /** Resolves with whether the store is ready. Calls share one load until a load fails. */
  loadStore(): Promise<boolean> {
    if (this.loadResult !== null) return this.loadResult;
    const loadResult = this.trackLoad(this.readContent());
    this.updateState({ status: 'loading' });
    return loadResult;
  }

  /**
   * After a failed load, archives the stored data and continues without it. Resolves with whether
   * the store is ready. Data that has loaded is never archived.
   */
  startOver(): Promise<boolean> {
    return this.loadResult ?? this.trackLoad(this.archiveContent());
  }

  /** Resolves with whether every change so far is saved; false until a load has succeeded. */
  flushChanges(): Promise<boolean> {
    if (this.getState().status !== 'ready') return Promise.resolve(false);
    if (!this.isSaveQueued) {
      this.isSaveQueued = true;
      this.lastSaveResult = this.lastSaveResult.then(() => this.saveChanges());
    }
    return this.lastSaveResult;
  }

  /** Stops saving later changes. A save that is already queued still runs. */
  dispose(): void {
    this.unsubscribeFromStore();
  }

  private trackLoad(loadedStatus: Promise<StorageStatus>): Promise<boolean> {
    this.loadResult = loadedStatus.then((status) => {
      if (status !== 'ready') this.loadResult = null;
      this.updateState({ status });
      if (this.hasUnsavedChanges) void this.flushChanges();
      return status === 'ready';
    });
    return this.loadResult;
  }

  private async readContent(): Promise<StorageStatus> {
    try {
      const content = await this.persistence.loadContent();
      if (content === null) return 'ready';
      const status = deserializeStore(this.store, content);
      this.hasUnsavedChanges = false;
      return status;
    } catch {
      return 'unreadable';
    }
  }

  private async archiveContent(): Promise<StorageStatus> {
    try {
      await this.persistence.archiveContent();
      return 'ready';
    } catch {
      return this.getState().status;
    }
  }

  private async saveChanges(): Promise<boolean> {
    this.isSaveQueued = false;
    if (!this.hasUnsavedChanges) return true;
    this.hasUnsavedChanges = false;
    let isSaved = true;
    try {
      await this.persistence.saveContent(serializeStore(this.store));
    } catch {
      this.hasUnsavedChanges = true;
      isSaved = false;
    }
    this.updateState({ hasSaveError: !isSaved });
    return isSaved;
  }

  private updateState(patch: Partial<StorageState>): void {
    const state = { ...this.getState(), ...patch };
    if (!isEqual(state, this.getState())) this.state.setState(state);
  }
}
