import isEqual from 'fast-deep-equal';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { runTransaction, type AppStore } from './app-store';
import { applyPatch } from './apply-patch';

export function getPreferences(store: AppStore): Preferences {
  return { ...DEFAULT_PREFERENCES, ...store.database.getValue('preferences') };
}

export function updatePreferences(store: AppStore, patch: Partial<Preferences>): void {
  const current = getPreferences(store);
  const preferences = applyPatch(current, patch);
  if (isEqual(preferences, current)) return;
  runTransaction(store, () => store.database.setValue('preferences', { ...preferences }));
}
