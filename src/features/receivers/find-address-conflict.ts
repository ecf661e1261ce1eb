import { normalizeModelName } from '../../domain/profiles/model-name';
import type { Receiver } from '../../domain/receiver';
import type { AppStore } from '../../storage/app-store';
import { canBeSameReceiver, findSameReceiver, hasSameMac } from '../../storage/receivers';

function areModelsDifferent(first: Receiver, second: Receiver): boolean {
  if (first.modelCode === null || second.modelCode === null) return false;
  return normalizeModelName(first.modelCode) !== normalizeModelName(second.modelCode);
}

/**
 * A sentence for the user if `testedReceiver` is another unit than `editedReceiver`, whose scenes
 * and limits must not move to it. Without both MAC addresses, the model and the address decide.
 */
export function findAddressConflict(
  store: AppStore,
  editedReceiver: Receiver,
  testedReceiver: Receiver,
): string | null {
  if (hasSameMac(editedReceiver, testedReceiver)) return null;
  const storedReceiver = findSameReceiver(store, testedReceiver);
  if (storedReceiver !== null && storedReceiver.id !== editedReceiver.id) {
    return `You’ve already added it as ${storedReceiver.name}.`;
  }
  const isOtherUnit =
    !canBeSameReceiver(editedReceiver, testedReceiver) ||
    areModelsDifferent(editedReceiver, testedReceiver);
  if (!isOtherUnit) return null;
  const model = testedReceiver.modelCode ?? 'receiver';
  return `This ${model} isn’t ${editedReceiver.name}.`;
}
