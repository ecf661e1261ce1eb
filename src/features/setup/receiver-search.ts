import { ObservableValue, type Unsubscribe } from '../../domain/observable';
import type { CoreServices } from '../../domain/services';
import {
  type DiscoveredReceiver,
  discoverReceivers,
} from '../../receiver/discovery/discover-receivers';
import { findNetworkProblem, type NetworkProblem } from '../connection/use-network-problem';

export interface SearchState {
  isSearching: boolean;
  receivers: DiscoveredReceiver[];
  /** Chooses a message and never stops the search: a VPN can hide a joined Wi-Fi. */
  networkProblem: NetworkProblem | null;
}

/** Runs one discovery at a time, and only in the foreground. */
export class ReceiverSearch {
  readonly state = new ObservableValue<SearchState>({
    isSearching: true,
    receivers: [],
    networkProblem: null,
  });
  private abortController: AbortController | null = null;

  constructor(private readonly services: CoreServices) {}

  /** Searches now, on each network change and on each return to the foreground, until stopped. */
  readonly startSearch = (): Unsubscribe => {
    const subscriptions = [
      this.services.networkStatus.subscribe(this.restartSearch),
      this.services.isForeground.subscribe(this.restartSearch),
    ];
    this.restartSearch();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.abortController?.abort();
    };
  };

  readonly restartSearch = (): void => {
    this.abortController?.abort();
    if (!this.services.isForeground.getState()) return;
    this.abortController = new AbortController();
    void this.runSearch(this.abortController.signal);
  };

  /** Earlier results stay listed until the search ends, so that no row moves under a finger. */
  private async runSearch(signal: AbortSignal): Promise<void> {
    const foundReceivers: DiscoveredReceiver[] = [];
    const updateState = (fields: Partial<SearchState>): void => {
      if (!signal.aborted) this.state.setState({ ...this.state.getState(), ...fields });
    };
    const addReceiver = (receiver: DiscoveredReceiver): void => {
      foundReceivers.push(receiver);
      const { receivers } = this.state.getState();
      const receiversByHost = new Map([...receivers, receiver].map((item) => [item.host, item]));
      updateState({ receivers: [...receiversByHost.values()] });
    };
    const checkNetwork = async (): Promise<void> => {
      const networkProblem = await findNetworkProblem(this.services);
      updateState({ networkProblem });
      if (networkProblem !== null) updateState({ receivers: [...foundReceivers] });
    };

    updateState({ isSearching: true, networkProblem: null });
    void checkNetwork();
    await discoverReceivers(this.services, { signal, onReceiver: addReceiver });
    // The user may have answered the permission prompt after the first check timed out.
    if (!signal.aborted && foundReceivers.length === 0) await checkNetwork();
    const isFound = ({ host }: DiscoveredReceiver): boolean =>
      foundReceivers.some((receiver) => receiver.host === host);
    updateState({ isSearching: false, receivers: this.state.getState().receivers.filter(isFound) });
  }
}
