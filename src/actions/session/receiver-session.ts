import type { ReceiverNetwork } from '../../domain/network';
import { waitForState } from '../../domain/observable';
import type { Countdown } from '../../domain/services';
import type { Change } from '../../protocol/control/control-message';
import type { ClientState } from '../../receiver/client-state';
import type { HostOptions } from '../../receiver/connection-supervisor';
import { HeosClient } from '../../receiver/heos/heos-client';
import { ReceiverClient } from '../../receiver/receiver-client';
import { SequenceRunner } from '../sequences/sequence-runner';
import { CountdownPublisher } from './countdown-publisher';
import type { ReceiverRecord } from './receiver-record';
import { ReceiverRecorder } from './receiver-recorder';
import { VolumeSupervisor } from './volume-supervisor';
import { WaitingRequests } from './waiting-requests';

export interface ReceiverSessionOptions {
  record: ReceiverRecord;
  network: ReceiverNetwork;
  countdown: Countdown;
  findHost: HostOptions['findHost'];
  showNotice: (message: string) => void;
}

/** A `screen` lease also opens the HEOS connection. */
type LeaseKind = 'screen' | 'action';

/** Everything that runs for one stored receiver. Its sockets are open while a lease is held. */
export class ReceiverSession {
  readonly record: ReceiverRecord;
  readonly client: ReceiverClient;
  readonly heos: HeosClient;
  readonly recorder: ReceiverRecorder;
  readonly volumeSupervisor: VolumeSupervisor;
  readonly countdownPublisher: CountdownPublisher;
  readonly waitingRequests = new WaitingRequests();
  readonly sequenceRunner = new SequenceRunner(this.waitingRequests);
  private readonly leases = new Set<{ kind: LeaseKind }>();
  private clientState: ClientState;
  private host: string;

  constructor({ record, network, countdown, findHost, showNotice }: ReceiverSessionOptions) {
    this.record = record;
    this.host = record.getReceiver().host;
    this.client = new ReceiverClient({
      network,
      findHost,
      getReceiver: record.getReceiver,
      getVolumeLimit: record.getVolumeLimit,
      onHostChange: (host) => record.updateReceiver({ host }),
      onDescription: (description) => this.recorder.recordDescription(description),
    });
    this.heos = new HeosClient({
      openSocket: network.openSocket,
      getHost: () => this.host,
      onModelName: (modelName) => this.recorder.recordAnnouncedModel(modelName),
    });
    this.recorder = new ReceiverRecorder(record, network, this.client.getState);
    this.volumeSupervisor = new VolumeSupervisor(this.client, record, showNotice, () =>
      this.acquireLease('action'),
    );
    this.countdownPublisher = new CountdownPublisher(record, countdown);
    this.clientState = this.client.getState();
    this.client.subscribe(() => this.handleClientState());
    this.heos.subscribe(() => this.recordHeosPlayer());
  }

  /** Connects, and stays connected at least until the returned function is called. */
  acquireLease(kind: LeaseKind): () => void {
    const lease = { kind };
    this.leases.add(lease);
    this.client.connect();
    this.updateHeosConnection();
    return () => {
      this.leases.delete(lease);
      if (this.leases.size === 0) this.client.disconnect();
      this.updateHeosConnection();
    };
  }

  /** Resolves with false once the immediate retry and any search have failed, or at the timeout. */
  async waitUntilConnected(timeoutMs: number): Promise<boolean> {
    const isDecided = ({ connection }: ClientState): boolean =>
      this.leases.size === 0 ||
      connection.status === 'connected' ||
      (connection.retryAt !== null && !connection.isSearching);
    await waitForState(this.client, isDecided, timeoutMs);
    return this.client.isConnected();
  }

  /** Call before applying a change that the user requested: it supersedes older requests. */
  yieldToChange(change: Change): void {
    this.sequenceRunner.yieldToChange(change);
    this.waitingRequests.yieldToChange(change);
  }

  /** Call when the store changes or the Night Mode schedule passes a boundary. */
  applyStoredChanges(): void {
    const { host } = this.record.getReceiver();
    if (host !== this.host) {
      this.host = host;
      this.client.disconnect();
      if (this.leases.size > 0) this.client.connect();
    }
    this.volumeSupervisor.checkLimits();
  }

  dispose(): void {
    this.leases.clear();
    this.client.disconnect();
    this.heos.disconnect();
  }

  private handleClientState(): void {
    const state = this.client.getState();
    const previousState = this.clientState;
    this.clientState = state;
    this.recorder.recordClientState(state, previousState);
    if (state.connection.status === 'connected') {
      this.countdownPublisher.publishEnd(state.confirmed.sleepEndsAt);
    }
    if (state.connection !== previousState.connection) this.updateHeosConnection();
    this.volumeSupervisor.checkClientState(this.client.getState(), previousState);
  }

  /** Only its reply shows whether an unlisted model has HEOS. */
  private updateHeosConnection(): void {
    const { capabilities, profileId } = this.record.getReceiver();
    const hasScreen = [...this.leases].some((lease) => lease.kind === 'screen');
    const mayHaveHeos = capabilities.hasHeos || profileId === null;
    if (hasScreen && mayHaveHeos && this.client.isConnected()) this.heos.connect();
    else this.heos.disconnect();
  }

  private recordHeosPlayer(): void {
    const { capabilities } = this.record.getReceiver();
    if (capabilities.hasHeos || this.heos.getState().playerId === null) return;
    this.record.updateReceiver({ capabilities: { ...capabilities, hasHeos: true } });
    this.recorder.inputRecorder.recordInputs();
  }
}
