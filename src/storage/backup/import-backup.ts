import isEqual from 'fast-deep-equal';

import type { AppStore } from '../app-store';
import { writeEntries, type ReceiverEntry } from '../store-document';
import type { Backup } from './backup-schema';
import { listLimitWarnings } from './limit-warnings';
import { hasSameVolumeScale, planImport, type ReceiverPlan } from './plan-import';

export interface ChangeCounts {
  addedCount: number;
  /** Excludes the items that are already as the backup has them. */
  updatedCount: number;
}

export interface ImportPreview {
  receivers: ChangeCounts;
  scenes: ChangeCounts;
  soundFavorites: ChangeCounts;
  hasSettingChanges: boolean;
  /** False where the import would change nothing. */
  hasChanges: boolean;
  /** Sentences for the user, one per way in which a higher volume becomes possible. */
  limitWarnings: string[];
  /** Sentences for the user about what the import leaves out. */
  omissions: string[];
}

function countChanges<Item>(
  plans: ReceiverPlan[],
  listItems: (entry: ReceiverEntry) => Item[],
  getKey: (item: Item) => string | number,
): ChangeCounts {
  const counts = { addedCount: 0, updatedCount: 0 };
  for (const { stored, merged } of plans) {
    const storedItems = new Map(stored && listItems(stored).map((item) => [getKey(item), item]));
    for (const item of listItems(merged)) {
      const storedItem = storedItems.get(getKey(item));
      if (storedItem === undefined) counts.addedCount += 1;
      else if (!isEqual(storedItem, item)) counts.updatedCount += 1;
    }
  }
  return counts;
}

function isChangingReceiver({ stored, merged }: ReceiverPlan): boolean {
  return !isEqual(stored, merged);
}

export function previewImport(store: AppStore, backup: Backup, nowMs = Date.now()): ImportPreview {
  const plan = planImport(store, backup);
  const hasSettingChanges = !isEqual(plan.storedPreferences, plan.mergedPreferences);
  return {
    receivers: countChanges(
      plan.receivers,
      ({ scenes, soundFavorites, ...receiver }) => [receiver],
      (receiver) => receiver.id,
    ),
    scenes: countChanges(
      plan.receivers,
      (entry) => entry.scenes,
      (scene) => scene.id,
    ),
    soundFavorites: countChanges(
      plan.receivers,
      (entry) => entry.soundFavorites,
      (favorite) => favorite.slot,
    ),
    hasSettingChanges,
    hasChanges: hasSettingChanges || plan.receivers.some(isChangingReceiver),
    limitWarnings: listLimitWarnings(plan, nowMs),
    omissions: plan.receivers
      .filter(({ imported, merged }) => !hasSameVolumeScale(imported, merged))
      .map(
        ({ merged }) =>
          `The scenes and volume limits of ${merged.name} are left out, because the backup uses a different volume scale.`,
      ),
  };
}

/** Adds and updates in one transaction, and never deletes. `backup` comes from `parseBackup`. */
export function importBackup(store: AppStore, backup: Backup): void {
  const { receivers, mergedPreferences } = planImport(store, backup);
  const changedEntries = receivers.filter(isChangingReceiver).map(({ merged }) => merged);
  writeEntries(store, changedEntries, mergedPreferences);
}
