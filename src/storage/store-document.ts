import Joi from 'joi';

import type { Input } from '../domain/inputs';
import type { Preferences } from '../domain/preferences';
import type { Receiver } from '../domain/receiver';
import type { SceneEntry } from '../domain/scene-validation';
import { runTransaction, type AppStore } from './app-store';
import {
  checkUniqueIds,
  createObjectSchema,
  hasNewerFormatVersion,
  inputSchema,
  preferencesSchema,
  receiverSchema,
  soundFavoriteSchema,
  storedSceneSchema,
  tipSchema,
} from './document-schemas';
import { listInputs } from './inputs';
import { getPreferences, updatePreferences } from './preferences';
import { addReceiver, listReceivers, setDefaultReceiver } from './receivers';
import { listSceneEntries, replaceScenes } from './scenes';
import {
  listSoundFavoriteEntries,
  saveSoundFavorite,
  type SoundFavoriteEntry,
} from './sound-favorites';
import { listTips, recordTip, type TipRecord } from './tips';

/** docs/stored-data.md says when to raise it. */
const STORE_FORMAT_VERSION = 1;

export interface ReceiverEntry extends Receiver {
  inputs: Input[];
  scenes: SceneEntry[];
  soundFavorites: SoundFavoriteEntry[];
}

interface StoreDocument {
  formatVersion: number;
  preferences: Preferences;
  receivers: ReceiverEntry[];
  tips: TipRecord[];
}

const receiverEntrySchema = receiverSchema.append<ReceiverEntry>({
  inputs: Joi.array().items(inputSchema),
  scenes: Joi.array().items(storedSceneSchema),
  soundFavorites: Joi.array().items(soundFavoriteSchema).unique('slot'),
});

const storeDocumentSchema = createObjectSchema<StoreDocument>({
  formatVersion: Joi.valid(STORE_FORMAT_VERSION),
  preferences: preferencesSchema,
  receivers: Joi.array().items(receiverEntrySchema).custom(checkUniqueIds),
  tips: Joi.array().items(tipSchema),
}).prefs({ presence: 'required', allowUnknown: true });

export function listReceiverEntries(store: AppStore): ReceiverEntry[] {
  return listReceivers(store).map((receiver) => ({
    ...receiver,
    inputs: listInputs(store, receiver.id),
    scenes: listSceneEntries(store, receiver.id),
    soundFavorites: listSoundFavoriteEntries(store, receiver.id),
  }));
}

/** Adds or replaces each receiver with its rows, and sets the preferences, in one transaction. */
export function writeEntries(
  store: AppStore,
  entries: readonly ReceiverEntry[],
  { defaultReceiverId, ...preferences }: Preferences,
): void {
  runTransaction(store, () => {
    for (const { inputs, scenes, soundFavorites, ...receiver } of entries) {
      addReceiver(store, receiver, inputs);
      replaceScenes(store, receiver.id, scenes);
      for (const favorite of soundFavorites) {
        saveSoundFavorite(store, { ...favorite, receiverId: receiver.id });
      }
    }
    updatePreferences(store, preferences);
    if (defaultReceiverId !== null) setDefaultReceiver(store, defaultReceiverId);
  });
}

export function serializeStore(store: AppStore): string {
  const document: StoreDocument = {
    formatVersion: STORE_FORMAT_VERSION,
    preferences: getPreferences(store),
    receivers: listReceiverEntries(store),
    tips: listTips(store),
  };
  return JSON.stringify(document);
}

/**
 * Replaces the store's content with the whole document, or changes nothing. Throws where
 * `content` is not JSON or fails validation.
 */
export function deserializeStore(store: AppStore, content: string): 'ready' | 'newerFormat' {
  const json: unknown = JSON.parse(content);
  if (hasNewerFormatVersion(json, STORE_FORMAT_VERSION)) return 'newerFormat';
  const result = storeDocumentSchema.validate(json);
  if (result.error) throw result.error;
  const { receivers, preferences, tips } = result.value;
  runTransaction(store, () => {
    store.database.delTables().delValues();
    writeEntries(store, receivers, preferences);
    tips.forEach((tip) => recordTip(store, tip, tip.purchasedAt));
  });
  return 'ready';
}
