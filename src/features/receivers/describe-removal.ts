import type { AppStore } from '../../storage/app-store';
import { listScenes } from '../../storage/scenes';
import { listSoundFavorites } from '../../storage/sound-favorites';

/** Empty for a count of 0. */
function formatCount(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`];
}

/** Tells the user what `removeReceiver` deletes. */
export function describeRemoval(store: AppStore, receiverId: string): string {
  const countedItems = [
    ...formatCount(listScenes(store, receiverId).length, 'scene'),
    ...formatCount(listSoundFavorites(store, receiverId).length, 'sound favorite'),
  ];
  const items = [...countedItems, 'volume limits'].join(', ');
  return `Its ${items} and zone names will be deleted from this phone. The receiver itself doesn’t change.`;
}
