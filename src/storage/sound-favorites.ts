import { SOUND_FAVORITE_SLOTS, type SoundFavorite } from '../domain/sound-favorite';
import { runTransaction, type AppStore } from './app-store';

/** A favorite as a file holds it, inside its receiver. */
export type SoundFavoriteEntry = Omit<SoundFavorite, 'receiverId'>;

function getRowId(receiverId: string, slot: number): string {
  return `${receiverId}/${slot}`;
}

function pickEntryFields(favorite: SoundFavorite): SoundFavoriteEntry {
  const { slot, name, soundMode, settings, channelTrims } = favorite;
  return { slot, name, soundMode, settings, channelTrims };
}

export function getSoundFavorite(
  store: AppStore,
  receiverId: string,
  slot: number,
): SoundFavorite | null {
  const cell = store.database.getCell('soundFavorites', getRowId(receiverId, slot), 'favorite');
  return cell === undefined ? null : { receiverId, ...(cell as SoundFavoriteEntry) };
}

/** Ordered by slot, without the empty slots. */
export function listSoundFavorites(store: AppStore, receiverId: string): SoundFavorite[] {
  return SOUND_FAVORITE_SLOTS.flatMap((slot) => getSoundFavorite(store, receiverId, slot) ?? []);
}

export function listSoundFavoriteEntries(
  store: AppStore,
  receiverId: string,
): SoundFavoriteEntry[] {
  return listSoundFavorites(store, receiverId).map(pickEntryFields);
}

/** Replaces the content of the slot. Does nothing for a removed receiver. */
export function saveSoundFavorite(store: AppStore, favorite: SoundFavorite): void {
  if (!store.database.hasRow('receivers', favorite.receiverId)) return;
  const rowId = getRowId(favorite.receiverId, favorite.slot);
  runTransaction(store, () =>
    store.database.setCell('soundFavorites', rowId, 'favorite', pickEntryFields(favorite)),
  );
}

/** Does nothing for an empty slot. */
export function renameSoundFavorite(
  store: AppStore,
  receiverId: string,
  slot: number,
  name: string,
): void {
  const favorite = getSoundFavorite(store, receiverId, slot);
  if (favorite !== null) saveSoundFavorite(store, { ...favorite, name });
}

export function deleteReceiverSoundFavorites(store: AppStore, receiverId: string): void {
  runTransaction(store, () => {
    for (const slot of SOUND_FAVORITE_SLOTS) {
      store.database.delRow('soundFavorites', getRowId(receiverId, slot));
    }
  });
}
