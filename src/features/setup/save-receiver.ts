import type { Input } from '../../domain/inputs';
import type { Receiver } from '../../domain/receiver';
import type { AppStore } from '../../storage/app-store';
import { addReceiver, findSameReceiver, updateReceiver } from '../../storage/receivers';

/** Changes nothing that the user chose. The next connection refreshes the other facts. */
export function updateReceiverAddress(
  store: AppStore,
  storedReceiver: Receiver,
  { host, port, httpPort, macAddress }: Receiver,
): void {
  updateReceiver(store, storedReceiver.id, {
    host,
    port,
    httpPort: httpPort ?? storedReceiver.httpPort,
    macAddress: macAddress ?? storedReceiver.macAddress,
  });
}

/** Adds a tested receiver, or updates its address if it is stored already. Returns its id. */
export function saveReceiver(store: AppStore, receiver: Receiver, inputs: Input[]): string {
  const storedReceiver = findSameReceiver(store, receiver);
  if (storedReceiver === null) addReceiver(store, receiver, inputs);
  else updateReceiverAddress(store, storedReceiver, receiver);
  return (storedReceiver ?? receiver).id;
}
