import type { DeviceDescription } from '../../domain/device-description';
import type { ReceiverNetwork } from '../../domain/network';
import type { LastKnownState, ReceiverState } from '../../domain/receiver-state';
import type { ClientState } from '../../receiver/client-state';
import {
  applyAnnouncedModel,
  applyDescribedSoundFeatures,
  applyDescription,
  applyReports,
} from '../../receiver/receiver-facts';
import { InputRecorder } from './input-recorder';
import type { ReceiverRecord } from './receiver-record';

/** Each store change is saved and sent to the widgets, so a drag is stored once, after it ends. */
const STATE_RECORDING_DELAY_MS = 1_000;

function pickLastKnownState(state: ReceiverState): LastKnownState {
  const { zones, soundMode, soundModeGroup, sleepEndsAt } = state;
  return { zones, soundMode, soundModeGroup, sleepEndsAt };
}

/** The values that stored facts derive from. Comparing their references keeps a chunk cheap. */
function listFactSources({
  confirmed,
  reportedKeys,
  probeStage,
  connection,
}: ClientState): unknown[] {
  const { inputNames, inputVisibility, receiverLimits, zones } = confirmed;
  const inputSources = [inputNames, inputVisibility, zones.main.inputCode];
  return [...inputSources, receiverLimits, reportedKeys, probeStage, connection.transport];
}

/** Stores what a receiver reports: identity, capabilities, limits, inputs and the last state. */
export class ReceiverRecorder {
  readonly inputRecorder: InputRecorder;
  private description: DeviceDescription | null = null;
  private announcedModelName = '';
  private factSources: unknown[] = [];
  /** The newest state that was confirmed while connected, if it is not stored yet. */
  private unrecordedState: ReceiverState | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly record: ReceiverRecord,
    network: ReceiverNetwork,
    private readonly getClientState: () => ClientState,
  ) {
    this.inputRecorder = new InputRecorder(record, network, getClientState);
  }

  recordDescription(description: DeviceDescription): void {
    this.description = description;
    this.inputRecorder.describedCodes = description.inputCodes;
    this.record.updateReceiver(applyDescription(this.record.getReceiver(), description));
  }

  /** The model that mDNS or HEOS named. It counts only for a unit whose description has none. */
  recordAnnouncedModel(modelName: string): void {
    this.announcedModelName = modelName;
    const state = this.getClientState();
    if (state.connection.status === 'connected') this.recordFacts(state);
  }

  /** Stores nothing while the identity is unchecked: the replies may be another receiver's. */
  recordClientState(state: ClientState, previousState: ClientState): void {
    const wasConnected = previousState.connection.status === 'connected';
    if (state.connection.status !== 'connected') {
      if (wasConnected) this.handleDisconnection();
      return;
    }
    const factSources = listFactSources(state);
    if (factSources.some((source, index) => source !== this.factSources[index])) {
      this.factSources = factSources;
      this.recordFacts(state);
    }
    if (wasConnected && state.confirmed === previousState.confirmed) return;
    this.unrecordedState = state.confirmed;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.recordLastKnownState(), STATE_RECORDING_DELAY_MS);
  }

  recordLastKnownState(): void {
    clearTimeout(this.timer);
    const { connection, confirmed } = this.getClientState();
    const state = connection.status === 'connected' ? confirmed : this.unrecordedState;
    this.unrecordedState = null;
    if (state === null) return;
    this.record.updateReceiver({
      lastKnownState: pickLastKnownState(state),
      lastSeenAt: Date.now(),
    });
  }

  private recordFacts(state: ClientState): void {
    const namedReceiver = applyAnnouncedModel(this.record.getReceiver(), this.announcedModelName);
    let receiver = applyReports(namedReceiver, state);
    if (state.connection.transport === 'http' && this.description !== null) {
      receiver = applyDescribedSoundFeatures(receiver, this.description);
    }
    this.record.updateReceiver({ ...receiver, lastSeenAt: receiver.lastSeenAt ?? Date.now() });
    this.inputRecorder.recordInputs();
  }

  private handleDisconnection(): void {
    this.factSources = [];
    this.inputRecorder.stopFetching();
    this.recordLastKnownState();
  }
}
