import type { ReceiverNetwork } from '../../src/domain/network';
import { ObservableValue } from '../../src/domain/observable';
import type { CoreServices } from '../../src/domain/services';
import { MemoryPersistence } from '../stand-ins/memory-persistence';

/** An app in the foreground with an in-memory store. It has no discovery, so it contacts one host. */
export function createHeadlessServices({
  openSocket,
  sendHttpRequest,
}: ReceiverNetwork): CoreServices {
  return {
    openSocket,
    sendHttpRequest,
    discovery: {
      browseServices: () => () => {},
      checkPermission: () => Promise.resolve('granted'),
    },
    networkStatus: {
      getNetworkInfo: () => Promise.resolve({ isOnWifi: true, ipAddress: null }),
      subscribe: () => () => {},
    },
    persistence: new MemoryPersistence(),
    countdown: { showCountdown: async () => {}, removeCountdown: async () => {} },
    isForeground: new ObservableValue(true),
  };
}
