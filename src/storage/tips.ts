import type { CompletedTip } from '../domain/services';
import { runTransaction, type AppStore } from './app-store';

export interface TipRecord extends CompletedTip {
  /** Epoch milliseconds. */
  purchasedAt: number;
}

/** Records each transaction once: the billing service can deliver one again after a restart. */
export function recordTip(store: AppStore, tip: CompletedTip, purchasedAt = Date.now()): void {
  if (store.database.hasRow('tips', tip.transactionId)) return;
  runTransaction(store, () =>
    store.database.setRow('tips', tip.transactionId, { productId: tip.productId, purchasedAt }),
  );
}

export function listTips(store: AppStore): TipRecord[] {
  return Object.entries(store.database.getTable('tips')).map(
    ([transactionId, row]) => ({ transactionId, ...row }) as TipRecord,
  );
}

export function countTips(store: AppStore): number {
  return store.database.getRowCount('tips');
}
