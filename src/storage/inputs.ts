import type { Input } from '../domain/inputs';
import { runTransaction, type AppStore } from './app-store';

export function listInputs(store: AppStore, receiverId: string): Input[] {
  return (store.database.getCell('receivers', receiverId, 'inputs') ?? []) as Input[];
}

/** Does nothing for a removed receiver. */
export function replaceInputs(store: AppStore, receiverId: string, inputs: readonly Input[]): void {
  if (!store.database.hasRow('receivers', receiverId)) return;
  runTransaction(store, () =>
    store.database.setCell('receivers', receiverId, 'inputs', [...inputs]),
  );
}
