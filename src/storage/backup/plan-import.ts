import isEqual from 'fast-deep-equal';

import { getNameKey } from '../../domain/name-matching';
import type { Preferences } from '../../domain/preferences';
import type { SceneEntry } from '../../domain/scene-validation';
import { SOUND_FAVORITE_SLOTS } from '../../domain/sound-favorite';
import { mapZones } from '../../domain/zones';
import { createId, type AppStore } from '../app-store';
import { getPreferences } from '../preferences';
import { canBeSameReceiver, getReceiver, hasSameAddress, hasSameMac } from '../receivers';
import { getScene } from '../scenes';
import { listReceiverEntries, type ReceiverEntry } from '../store-document';
import type { Backup, BackupReceiver } from './backup-schema';

export interface ReceiverPlan {
  imported: BackupReceiver;
  /** Null where the phone does not have this receiver yet. */
  stored: ReceiverEntry | null;
  merged: ReceiverEntry;
}

export interface ImportPlan {
  receivers: ReceiverPlan[];
  storedPreferences: Preferences;
  mergedPreferences: Preferences;
}

/** Pairs each imported item with at most one stored item. An earlier matcher has priority. */
function pairItems<Imported, Stored>(
  importedItems: readonly Imported[],
  storedItems: readonly Stored[],
  matchers: ((imported: Imported, stored: Stored) => boolean)[],
): Map<Imported, Stored> {
  const pairs = new Map<Imported, Stored>();
  const unpairedItems = [...storedItems];
  for (const isMatch of matchers) {
    for (const imported of importedItems.filter((item) => !pairs.has(item))) {
      const index = unpairedItems.findIndex((stored) => isMatch(imported, stored));
      const [stored] = index < 0 ? [] : unpairedItems.splice(index, 1);
      if (stored !== undefined) pairs.set(imported, stored);
    }
  }
  return pairs;
}

/** Updated scenes keep their id and index; new ones are appended. */
function mergeScenes(
  store: AppStore,
  storedScenes: SceneEntry[],
  importedScenes: SceneEntry[],
): SceneEntry[] {
  const addNameKey = (scene: SceneEntry): { scene: SceneEntry; nameKey: string } => ({
    scene,
    nameKey: getNameKey(scene.name),
  });
  const importedItems = importedScenes.map(addNameKey);
  const pairs = pairItems(importedItems, storedScenes.map(addNameKey), [
    (imported, stored) => imported.scene.id === stored.scene.id,
    (imported, stored) => imported.nameKey === stored.nameKey,
  ]);
  const scenesById = new Map(storedScenes.map((scene) => [scene.id, scene]));
  for (const item of importedItems) {
    const { scene } = item;
    const id =
      pairs.get(item)?.scene.id ?? (getScene(store, scene.id) === null ? scene.id : createId());
    scenesById.set(id, { ...scene, id });
  }
  return [...scenesById.values()];
}

export function hasSameVolumeScale(first: BackupReceiver, second: BackupReceiver): boolean {
  return first.capabilities.hasDbScale === second.capabilities.hasDbScale;
}

/** Takes what the user set. What the phone has read from the receiver itself stays. */
function mergeReceiver(
  store: AppStore,
  stored: ReceiverEntry,
  imported: BackupReceiver,
): ReceiverEntry {
  const favorites = [...imported.soundFavorites, ...stored.soundFavorites];
  const merged: ReceiverEntry = {
    ...stored,
    name: imported.name,
    zoneNames: mapZones((zone) => imported.zoneNames[zone] ?? stored.zoneNames[zone]),
    inputs: stored.inputs.length > 0 ? stored.inputs : imported.inputs,
    soundFavorites: SOUND_FAVORITE_SLOTS.flatMap(
      (slot) => favorites.find((favorite) => favorite.slot === slot) ?? [],
    ),
  };
  if (!hasSameVolumeScale(stored, imported)) return merged;
  return {
    ...merged,
    ceilingRaw: imported.ceilingRaw,
    nightCeilingRaw: imported.nightCeilingRaw,
    scenes: mergeScenes(store, stored.scenes, imported.scenes),
  };
}

function createReceiverEntry(store: AppStore, imported: BackupReceiver): ReceiverEntry {
  return {
    ...imported,
    id: getReceiver(store, imported.id) === null ? imported.id : createId(),
    lastSeenAt: null,
    lastKnownState: null,
    scenes: mergeScenes(store, [], imported.scenes),
  };
}

function mergePreferences(stored: Preferences, settings: Backup['settings']): Preferences {
  const merged = { ...stored, ...settings };
  const listNightFields = (preferences: Preferences): unknown[] => [
    preferences.isNightModeOn,
    preferences.isNightScheduleOn,
    preferences.nightStartMinute,
    preferences.nightEndMinute,
  ];
  // An override belongs to the switch position and the schedule that it was made with.
  const isOverrideStale = !isEqual(listNightFields(stored), listNightFields(merged));
  return isOverrideStale ? { ...merged, nightOverrideEndsAt: null } : merged;
}

/** What the store would hold after the import. The preview and the import both use it. */
export function planImport(store: AppStore, backup: Backup): ImportPlan {
  const storedReceivers = listReceiverEntries(store);
  const pairs = pairItems(backup.receivers, storedReceivers, [
    (imported, stored) => imported.id === stored.id && canBeSameReceiver(imported, stored),
    (imported, stored) => hasSameMac(imported, stored) && canBeSameReceiver(imported, stored),
    (imported, stored) => hasSameAddress(imported, stored) && canBeSameReceiver(imported, stored),
  ]);
  const receivers = backup.receivers.map((imported) => {
    const stored = pairs.get(imported) ?? null;
    const merged = stored
      ? mergeReceiver(store, stored, imported)
      : createReceiverEntry(store, imported);
    return { imported, stored, merged };
  });

  const storedPreferences = getPreferences(store);
  const importedDefault = receivers.find(
    ({ imported }) => imported.id === backup.settings.defaultReceiverId,
  );
  const hasRealReceiver = storedReceivers.some((receiver) => receiver.mode !== 'demo');
  const defaultReceiverId =
    hasRealReceiver || importedDefault === undefined
      ? storedPreferences.defaultReceiverId
      : importedDefault.merged.id;
  const settings = { ...backup.settings, defaultReceiverId };
  const mergedPreferences = mergePreferences(storedPreferences, settings);
  return { receivers, storedPreferences, mergedPreferences };
}
