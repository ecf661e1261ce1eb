import { buildSoundFavorite, createStoreWithReceivers } from '../../test/support/stored-records';
import {
  getSoundFavorite,
  listSoundFavorites,
  renameSoundFavorite,
  saveSoundFavorite,
} from './sound-favorites';

test('lists favorites by slot', () => {
  const store = createStoreWithReceivers({});
  [3, 1].forEach((slot) => saveSoundFavorite(store, buildSoundFavorite({ slot })));
  expect(listSoundFavorites(store, 'den').map((favorite) => favorite.slot)).toEqual([1, 3]);
});

test('replaces the whole content of a slot', () => {
  const store = createStoreWithReceivers({});
  const replacement = buildSoundFavorite({ settings: { treble: 1 } });
  saveSoundFavorite(store, buildSoundFavorite());
  saveSoundFavorite(store, replacement);
  expect(getSoundFavorite(store, 'den', 1)).toEqual(replacement);
});

test('keeps the settings of a renamed favorite', () => {
  const store = createStoreWithReceivers({});
  saveSoundFavorite(store, buildSoundFavorite());
  renameSoundFavorite(store, 'den', 1, 'Jazz');
  expect(getSoundFavorite(store, 'den', 1)).toEqual(buildSoundFavorite({ name: 'Jazz' }));
});

test('does not fill an empty slot by renaming it', () => {
  const store = createStoreWithReceivers({});
  renameSoundFavorite(store, 'den', 2, 'Jazz');
  expect(getSoundFavorite(store, 'den', 2)).toBeNull();
});
