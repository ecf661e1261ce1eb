import { connect } from 'node:net';

import type { ReceiverNetwork, SocketCloseReason } from '../../src/domain/network';

/** `errorCode` is undefined when the peer closed the connection without an error. */
export function getCloseReason(errorCode: string | undefined): SocketCloseReason {
  if (errorCode === 'ECONNREFUSED') return 'refused';
  const isClosedByPeer = errorCode === undefined || ['ECONNRESET', 'EPIPE'].includes(errorCode);
  return isClosedByPeer ? 'closed' : 'unreachable';
}

export const openNodeSocket: ReceiverNetwork['openSocket'] = ({ host, port }, handlers) => {
  // Nagle's algorithm would merge commands that must stay 50 ms apart.
  const socket = connect({ host, port, noDelay: true });
  let isClosedByCaller = false;
  let errorCode: string | undefined;

  socket.on('connect', () => handlers.onOpen());
  socket.on('data', (bytes) => {
    if (!isClosedByCaller) handlers.onData(bytes);
  });
  socket.on('error', (error: NodeJS.ErrnoException) => {
    errorCode = error.code ?? error.name;
  });
  socket.on('close', () => {
    if (!isClosedByCaller) handlers.onClose(getCloseReason(errorCode));
  });

  return {
    write: (text) => {
      if (socket.readyState === 'open') socket.write(text);
    },
    close: () => {
      isClosedByCaller = true;
      socket.destroy();
    },
  };
};
