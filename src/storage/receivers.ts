import isEqual from 'fast-deep-equal';

import type { Input } from '../domain/inputs';
import type { Receiver } from '../domain/receiver';
import { runTransaction, type AppStore } from './app-store';
import { applyPatch } from './apply-patch';
import { getPreferences, updatePreferences } from './preferences';
import { replaceScenes } from './scenes';
import { deleteReceiverSoundFavorites } from './sound-favorites';

type ReceiverIdentity = Pick<Receiver, 'host' | 'port' | 'macAddress' | 'mode'>;

export function getReceiver(store: AppStore, id: string): Receiver | null {
  return (store.database.getCell('receivers', id, 'receiver') as Receiver | undefined) ?? null;
}

/** In the order in which they were added. */
export function listReceivers(store: AppStore): Receiver[] {
  return store.database.getRowIds('receivers').flatMap((id) => getReceiver(store, id) ?? []);
}

export function getDefaultReceiver(store: AppStore): Receiver | null {
  const { defaultReceiverId } = getPreferences(store);
  return defaultReceiverId === null ? null : getReceiver(store, defaultReceiverId);
}

/** Does nothing for a removed receiver. */
export function setDefaultReceiver(store: AppStore, id: string): void {
  if (store.database.hasRow('receivers', id)) updatePreferences(store, { defaultReceiverId: id });
}

/** The first receiver becomes the default, and a real one replaces the demo as the default. */
export function addReceiver(store: AppStore, receiver: Receiver, inputs: readonly Input[]): void {
  runTransaction(store, () => {
    const defaultReceiver = getDefaultReceiver(store);
    store.database.setRow('receivers', receiver.id, {
      receiver: { ...receiver },
      inputs: [...inputs],
    });
    if (defaultReceiver === null || (defaultReceiver.mode === 'demo' && receiver.mode !== 'demo')) {
      setDefaultReceiver(store, receiver.id);
    }
  });
}

/** Does nothing for a removed receiver. */
export function updateReceiver(
  store: AppStore,
  id: string,
  patch: Partial<Omit<Receiver, 'id'>>,
): void {
  const current = getReceiver(store, id);
  if (current === null) return;
  const receiver = applyPatch(current, { ...patch, id });
  if (isEqual(receiver, current)) return;
  runTransaction(store, () => store.database.setCell('receivers', id, 'receiver', { ...receiver }));
}

/** If it was the default, the first real receiver becomes the default, else the demo. */
export function removeReceiver(store: AppStore, id: string): void {
  runTransaction(store, () => {
    replaceScenes(store, id, []);
    deleteReceiverSoundFavorites(store, id);
    store.database.delRow('receivers', id);
    if (getPreferences(store).defaultReceiverId !== id) return;
    const receivers = listReceivers(store);
    const nextDefault = receivers.find((receiver) => receiver.mode !== 'demo') ?? receivers[0];
    updatePreferences(store, { defaultReceiverId: nextDefault?.id ?? null });
  });
}

/** False where only one is the demo, or where both have a MAC address and these differ. */
export function canBeSameReceiver(first: ReceiverIdentity, second: ReceiverIdentity): boolean {
  if ((first.mode === 'demo') !== (second.mode === 'demo')) return false;
  return first.macAddress === null || second.macAddress === null || hasSameMac(first, second);
}

export function hasSameMac(first: ReceiverIdentity, second: ReceiverIdentity): boolean {
  return first.macAddress !== null && first.macAddress === second.macAddress;
}

export function hasSameAddress(first: ReceiverIdentity, second: ReceiverIdentity): boolean {
  return first.host === second.host && first.port === second.port;
}

/** Matches by MAC address, else by host and port where either has no MAC address. */
export function findSameReceiver(store: AppStore, receiver: ReceiverIdentity): Receiver | null {
  const candidates = listReceivers(store).filter((stored) => canBeSameReceiver(stored, receiver));
  return (
    candidates.find((stored) => hasSameMac(stored, receiver)) ??
    candidates.find((stored) => hasSameAddress(stored, receiver)) ??
    null
  );
}
