import type { ReceiverNetwork, SocketAddress } from '../domain/network';
import { LineSplitter } from '../protocol/line-splitter';
import type { Transport, TransportHandlers } from './transport';

const CARRIAGE_RETURN_BYTE = 0x0d;
const MAX_LINE_BYTE_COUNT = 1024;

export function openTcpTransport(
  network: ReceiverNetwork,
  address: SocketAddress,
  handlers: TransportHandlers,
): Transport {
  const splitter = new LineSplitter(CARRIAGE_RETURN_BYTE, MAX_LINE_BYTE_COUNT);
  const socket = network.openSocket(address, {
    onOpen: handlers.onOpen,
    onData: (bytes) => handlers.onLines(splitter.pushChunk(bytes)),
    onClose: handlers.onClose,
  });
  return {
    kind: 'tcp',
    // CR only: an added LF has made receivers stop answering.
    writeLine: (line) => socket.write(`${line}\r`),
    isBusy: () => false,
    close: () => socket.close(),
  };
}
