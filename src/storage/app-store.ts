import { getUniqueId } from 'tinybase/common';
import { createStore, type Store } from 'tinybase/store/with-schemas';

import { Emitter, type Unsubscribe } from '../domain/observable';

/**
 * A record is one object cell. tinybase silently drops a string cell that starts with U+FFFD,
 * which is what an invalid byte in a reported name decodes to.
 */
const TABLES_SCHEMA = {
  /** By receiver id. */
  receivers: { receiver: { type: 'object' }, inputs: { type: 'array' } },
  /** By scene id. */
  scenes: { receiverId: { type: 'string' }, order: { type: 'number' }, fields: { type: 'object' } },
  /** By receiver id and slot. */
  soundFavorites: { favorite: { type: 'object' } },
  /** By transaction id. */
  tips: { productId: { type: 'string' }, purchasedAt: { type: 'number' } },
} as const;

const VALUES_SCHEMA = { preferences: { type: 'object' } } as const;

/** Only modules in `storage/` use its members. */
export interface AppStore {
  readonly database: Store<[typeof TABLES_SCHEMA, typeof VALUES_SCHEMA]>;
  readonly changeEmitter: Emitter;
  hasUnreportedChange: boolean;
}

export function createAppStore(): AppStore {
  const database = createStore().setSchema(TABLES_SCHEMA, VALUES_SCHEMA);
  const store: AppStore = { database, changeEmitter: new Emitter(), hasUnreportedChange: false };
  const markChanged = (): void => {
    store.hasUnreportedChange = true;
  };
  database.addTablesListener(markChanged);
  database.addValuesListener(markChanged);
  return store;
}

/**
 * Every write goes through here; calls can nest. Subscribers run after the outermost transaction
 * has returned, because tinybase ignores a write made inside one of its own listeners.
 */
export function runTransaction<Result>(store: AppStore, applyChanges: () => Result): Result {
  const result = store.database.transaction(applyChanges);
  if (store.hasUnreportedChange) {
    store.hasUnreportedChange = false;
    store.changeEmitter.emit();
  }
  return result;
}

/** Calls `listener` once per transaction that changed something. It may write to the store. */
export function subscribeToStore(store: AppStore, listener: () => void): Unsubscribe {
  return store.changeEmitter.subscribe(listener);
}

export function createId(): string {
  return getUniqueId();
}
