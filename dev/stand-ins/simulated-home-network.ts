import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import type {
  Discovery,
  MdnsRecord,
  NetworkStatus,
  ReceiverNetwork,
} from '../../src/domain/network';
import { ObservableValue } from '../../src/domain/observable';

const MDNS_REPLY_DELAY_MS = 300;
/** An address that no device has fails only after a moment, as on a real network. */
const NO_ROUTE_DELAY_MS = 200;

export interface NetworkConditions {
  isOnWifi: boolean;
  isPermissionDenied: boolean;
  isMdnsBlocked: boolean;
}

function createMdnsRecord(host: string, { options }: SimulatedReceiver): MdnsRecord {
  const instanceName = `${options.macAddress}@${options.friendlyName}`;
  return { serviceType: 'raop', instanceName, host, txt: { am: options.model.modelName } };
}

/** A home network in memory. Its addresses are only map keys: it opens no real connection. */
export class SimulatedHomeNetwork implements ReceiverNetwork, Discovery, NetworkStatus {
  readonly conditions = new ObservableValue<NetworkConditions>({
    isOnWifi: true,
    isPermissionDenied: false,
    isMdnsBlocked: false,
  });
  readonly subscribe = this.conditions.subscribe;
  readonly receiversByHost: Map<string, SimulatedReceiver>;

  constructor(receivers: SimulatedReceiver[]) {
    this.receiversByHost = new Map(receivers.map((receiver) => [receiver.options.host, receiver]));
  }

  readonly openSocket: ReceiverNetwork['openSocket'] = (address, handlers) => {
    const receiver = this.findReceiver(address.host);
    if (receiver !== undefined) return receiver.openSocket(address, handlers);
    const timer = setTimeout(() => handlers.onClose('unreachable'), NO_ROUTE_DELAY_MS);
    return { write: () => {}, close: () => clearTimeout(timer) };
  };

  readonly sendHttpRequest: ReceiverNetwork['sendHttpRequest'] = (request) =>
    this.findReceiver(request.host)?.sendHttpRequest(request) ??
    Promise.reject(new Error(`Host ${request.host} is unreachable`));

  readonly browseServices: Discovery['browseServices'] = (onRecord) => {
    const timer = setTimeout(() => {
      if (!this.isReachable() || this.conditions.getState().isMdnsBlocked) return;
      this.receiversByHost.forEach((receiver, host) => {
        if (receiver.getState().isPluggedIn) onRecord(createMdnsRecord(host, receiver));
      });
    }, MDNS_REPLY_DELAY_MS);
    return () => clearTimeout(timer);
  };

  readonly checkPermission: Discovery['checkPermission'] = () =>
    Promise.resolve(this.conditions.getState().isPermissionDenied ? 'denied' : 'granted');

  readonly getNetworkInfo: NetworkStatus['getNetworkInfo'] = () => {
    const { isOnWifi } = this.conditions.getState();
    return Promise.resolve({ isOnWifi, ipAddress: isOnWifi ? '192.168.1.20' : null });
  };

  setConditions(conditions: Partial<NetworkConditions>): void {
    this.conditions.setState({ ...this.conditions.getState(), ...conditions });
    if (!this.isReachable())
      this.receiversByHost.forEach((receiver) => receiver.closeConnections());
  }

  /** Gives the receiver a new address, as a router restart does. */
  moveReceiver(receiver: SimulatedReceiver, host: string): void {
    this.receiversByHost.delete(receiver.options.host);
    this.receiversByHost.set(host, receiver);
    receiver.options.host = host;
    receiver.closeConnections();
  }

  private isReachable(): boolean {
    const { isOnWifi, isPermissionDenied } = this.conditions.getState();
    return isOnWifi && !isPermissionDenied;
  }

  private findReceiver(host: string): SimulatedReceiver | undefined {
    return this.isReachable() ? this.receiversByHost.get(host) : undefined;
  }
}
