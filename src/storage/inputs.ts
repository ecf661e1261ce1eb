import type { Input } from '../domain/inputs';
import { runTransaction, type AppStore } from './app-store';

/** Far above any real unit. The backup schema has the same bounds. */
export const MAX_STORED_INPUT_COUNT = 256;
export const MAX_STORED_NAME_LENGTH = 1024;

export function listInputs(store: AppStore, receiverId: string): Input[] {
  return (store.database.getCell('receivers', receiverId, 'inputs') ?? []) as Input[];
}

/** Truncates the list and each name to the bounds above. Does nothing for a removed receiver. */
export function replaceInputs(store: AppStore, receiverId: string, inputs: readonly Input[]): void {
  if (!store.database.hasRow('receivers', receiverId)) return;
  const boundedInputs = inputs.slice(0, MAX_STORED_INPUT_COUNT).map((input) => ({
    ...input,
    displayName: input.displayName.slice(0, MAX_STORED_NAME_LENGTH),
  }));
  runTransaction(store, () =>
    store.database.setCell('receivers', receiverId, 'inputs', boundedInputs),
  );
}
