import { EventEmitter, once } from 'node:events';

import type { ReceiverNetwork } from '../../src/domain/network';

/** Opens a socket to the loopback host whose `open`, `data` and `close` events can be awaited. */
export function openRecordedSocket(openSocket: ReceiverNetwork['openSocket'], port: number) {
  const events = new EventEmitter();
  const socket = openSocket(
    { host: '127.0.0.1', port },
    {
      onOpen: () => events.emit('open'),
      onData: (bytes) => events.emit('data', Buffer.from(bytes).toString()),
      onClose: (reason) => events.emit('close', reason),
    },
  );
  const waitForEvent = async (name: 'open' | 'data' | 'close') => (await once(events, name))[0];
  return { ...socket, events, waitForEvent };
}
