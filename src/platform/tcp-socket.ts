import TcpSocket from 'react-native-tcp-socket';

import type { Socket, SocketAddress, SocketCloseReason, SocketHandlers } from '../domain/network';

/** A whole number of seconds, because iOS truncates it. The library's default is no timeout. */
const CONNECT_TIMEOUT_MS = 4_000;

/** The library's errors have no code, only the platform's message. */
function getCloseReason({ message }: Error): SocketCloseReason {
  if (/refused/i.test(message)) return 'refused';
  return /reset|broken pipe|closed/i.test(message) ? 'closed' : 'unreachable';
}

export function openSocket({ host, port }: SocketAddress, handlers: SocketHandlers): Socket {
  let isConnected = false;
  let isClosed = false;

  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
  const socket = TcpSocket.createConnection(options, () => {
    isConnected = true;
    if (isClosed) {
      socket.destroy();
      return;
    }
    socket.setNoDelay(true);
    handlers.onOpen();
  });

  // On Android, destroy() can execute before a pending connect and is then a no-op, also when repeated.
  // The leaked socket would occupy the receiver's only control connection, so a pending connect is
  // destroyed when it completes. The library itself destroys a socket that fails.
  const closeSocket = (): void => {
    isClosed = true;
    if (isConnected) socket.destroy();
  };
  const reportClose = (reason: SocketCloseReason): void => {
    if (isClosed) return;
    closeSocket();
    handlers.onClose(reason);
  };

  socket.on('data', (data) => {
    // Data is a string only after setEncoding(), which would corrupt split UTF-8 characters.
    if (!isClosed && typeof data !== 'string') handlers.onData(data);
  });
  socket.on('error', (error) => reportClose(getCloseReason(error)));
  socket.on('end', () => reportClose('closed'));
  socket.on('close', () => reportClose(isConnected ? 'closed' : 'unreachable'));

  return {
    write: (text) => {
      if (isConnected && !isClosed) socket.write(text);
    },
    close: closeSocket,
  };
}
