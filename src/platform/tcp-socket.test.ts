import { EventEmitter } from 'node:events';

import TcpSocket from 'react-native-tcp-socket';

import { openSocket } from './tcp-socket';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

function createSocket() {
  const nativeSocket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    destroy: jest.fn(),
    setNoDelay: jest.fn(),
  });
  TcpSocket.createConnection.mockImplementation((_options, onConnect) =>
    nativeSocket.once('connect', onConnect),
  );
  const handlers = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const socket = openSocket({ host: '192.0.2.20', port: 23 }, handlers);
  return { socket, nativeSocket, handlers };
}

function createOpenSocket() {
  const fixture = createSocket();
  fixture.nativeSocket.emit('connect');
  return fixture;
}

test('connects with a timeout', () => {
  createSocket();
  expect(TcpSocket.createConnection).toHaveBeenLastCalledWith(
    { host: '192.0.2.20', port: 23, connectTimeout: 4000 },
    expect.any(Function),
  );
});

test('disables the Nagle delay once connected', () => {
  expect(createOpenSocket().nativeSocket.setNoDelay).toHaveBeenCalledWith(true);
});

test('passes received bytes on undecoded', () => {
  const { nativeSocket, handlers } = createOpenSocket();
  nativeSocket.emit('data', Uint8Array.of(0xc3));
  expect(handlers.onData).toHaveBeenCalledWith(Uint8Array.of(0xc3));
});

test.each([
  { message: 'Connection refused', expected: 'refused' },
  { message: 'isConnected failed: ECONNREFUSED (Connection refused)', expected: 'refused' },
  { message: 'Connection reset by peer', expected: 'closed' },
  { message: 'Broken pipe', expected: 'closed' },
  { message: 'Attempt to connect to host timed out', expected: 'unreachable' },
  { message: 'failed to connect to /192.0.2.20 (port 23) after 4000ms', expected: 'unreachable' },
  { message: 'No route to host', expected: 'unreachable' },
])('reports "$message" once, as $expected', ({ message, expected }) => {
  const { nativeSocket, handlers } = createSocket();
  nativeSocket.emit('error', new Error(message));
  nativeSocket.emit('close');
  expect(handlers.onClose.mock.calls).toEqual([[expected]]);
});

test.each(['end', 'close'])('reports the %s event of an open socket as closed', (eventName) => {
  const { nativeSocket, handlers } = createOpenSocket();
  nativeSocket.emit(eventName);
  expect(handlers.onClose.mock.calls).toEqual([['closed']]);
});

test('writes only between the connect and the end of the connection', () => {
  const { socket, nativeSocket } = createSocket();
  socket.write('PW?\r');
  nativeSocket.emit('connect');
  socket.write('MV?\r');
  nativeSocket.emit('end');
  socket.write('MU?\r');
  expect(nativeSocket.write.mock.calls).toEqual([['MV?\r']]);
});

test('destroys an open socket on close', () => {
  const { socket, nativeSocket } = createOpenSocket();
  socket.close();
  expect(nativeSocket.destroy).toHaveBeenCalled();
});

test('destroys a socket that was closed while connecting once it connects', () => {
  const { socket, nativeSocket } = createSocket();
  socket.close();
  expect(nativeSocket.destroy).not.toHaveBeenCalled();
  nativeSocket.emit('connect');
  expect(nativeSocket.destroy).toHaveBeenCalled();
});

test('calls no handler after close', () => {
  const { socket, nativeSocket, handlers } = createSocket();
  socket.close();
  nativeSocket.emit('connect');
  nativeSocket.emit('data', Uint8Array.of(1));
  nativeSocket.emit('error', new Error('Socket closed'));
  expect(Object.values(handlers).flatMap((handler) => handler.mock.calls)).toEqual([]);
});
