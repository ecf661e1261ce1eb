import { type Input, mergeInputs, nameHeosInput, type ReportedInputs } from '../../domain/inputs';
import type { ReceiverNetwork } from '../../domain/network';
import { ObservableValue } from '../../domain/observable';
import type { ClientState } from '../../receiver/client-state';
import { fetchInputs } from '../../receiver/http/fetch-inputs';
import { listProfileInputCodes } from '../../receiver/receiver-facts';
import { replaceInputs } from '../../storage/inputs';
import type { ReceiverRecord } from './receiver-record';

type InputList = Omit<ReportedInputs, 'extraCodes'>;

/** The maker's documented codes, for an AV receiver that lists its inputs nowhere. */
const STANDARD_INPUT_CODES = [
  'SAT/CBL',
  'MPLAY',
  'BD',
  'DVD',
  'GAME',
  'TV',
  'CD',
  'PHONO',
  'TUNER',
  'AUX1',
  'NET',
];

function hasEntries({ names, visibility }: InputList): boolean {
  return Object.keys(names).length > 0 || Object.keys(visibility).length > 0;
}

/** Stores the input list from the best source: port 23, HTTP, the description, then `SI` lines. */
export class InputRecorder {
  readonly isFetching = new ObservableValue(false);
  describedCodes: string[] = [];
  private httpList: InputList | null = null;
  private fetchController: AbortController | null = null;

  constructor(
    private readonly record: ReceiverRecord,
    private readonly network: ReceiverNetwork,
    private readonly getClientState: () => ClientState,
  ) {}

  recordInputs(): void {
    const { confirmed, connection, probeStage } = this.getClientState();
    // Until the probe has asked for both lists, a part of one would replace the stored whole.
    if (connection.status !== 'connected' || probeStage === 'started') return;
    const controlList = { names: confirmed.inputNames, visibility: confirmed.inputVisibility };
    if (hasEntries(controlList)) {
      this.saveReportedInputs({
        ...controlList,
        extraCodes: listProfileInputCodes(this.record.getReceiver()),
      });
      return;
    }
    if (this.fetchController === null) void this.fetchHttpList();
    if (this.isFetching.getState()) return;
    if (this.httpList === null) this.addKnownCodes(confirmed.zones.main.inputCode);
    else this.saveReportedInputs({ ...this.httpList, extraCodes: this.describedCodes });
  }

  /** The next connection fetches the list again. */
  stopFetching(): void {
    this.fetchController?.abort();
    this.fetchController = null;
    this.isFetching.setState(false);
  }

  private saveReportedInputs(reportedInputs: ReportedInputs): void {
    this.saveInputs(mergeInputs(reportedInputs));
  }

  private saveInputs(inputs: Input[]): void {
    const { hasHeos } = this.record.getReceiver().capabilities;
    replaceInputs(this.record.store, this.record.id, hasHeos ? nameHeosInput(inputs) : inputs);
  }

  /** Keeps the stored names, which an earlier connection may have read from a better source. */
  private addKnownCodes(currentCode: string | null): void {
    const storedInputs = this.record.listInputs();
    const { hasDbScale } = this.record.getReceiver().capabilities;
    const fallbackCodes = hasDbScale ? STANDARD_INPUT_CODES : [];
    const startingCodes = this.describedCodes.length > 0 ? this.describedCodes : fallbackCodes;
    const knownCodes = [...(storedInputs.length === 0 ? startingCodes : []), currentCode ?? ''];
    const newInputs = mergeInputs({ names: {}, visibility: {}, extraCodes: knownCodes }).filter(
      ({ code }) => !storedInputs.some((input) => input.code === code),
    );
    this.saveInputs([...storedInputs, ...newInputs]);
  }

  private async fetchHttpList(): Promise<void> {
    const { host, httpPort } = this.record.getReceiver();
    if (httpPort === null) return;
    this.fetchController = new AbortController();
    const { signal } = this.fetchController;
    this.isFetching.setState(true);
    const httpList = await fetchInputs(this.network, { host, httpPort }, signal);
    if (signal.aborted) return;
    if (httpList !== null && hasEntries(httpList)) {
      this.httpList = httpList;
      this.saveReportedInputs({ ...httpList, extraCodes: this.describedCodes });
    } else {
      this.addKnownCodes(this.getClientState().confirmed.zones.main.inputCode);
    }
    this.isFetching.setState(false);
  }
}
