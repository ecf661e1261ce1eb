import type { Receiver } from '../domain/receiver';
import { SETTING_IDS } from '../domain/receiver-settings';
import { getQuery, type StateKey } from '../protocol/control/queries';
import { type CommandQueue, PRIORITY } from './command-queue';

/** A query is answered within 200 ms. Source: Denon AVR control protocol. */
const REPLY_TIMEOUT_MS = 300;

/** `essential`: the volume limits, zones and inputs are known. */
export type ProbeStage = 'started' | 'essential' | 'complete';

const ESSENTIAL_KEYS: StateKey[] = [
  'main.power',
  'main.volume',
  'main.mute',
  'main.input',
  'soundMode',
  'main.receiverLimit',
  'zone2.power',
  'zone3.power',
  'inputNames',
  'inputVisibility',
  'soundModeGroup',
  'unitPower',
  'zone2.receiverLimit',
  'zone3.receiverLimit',
];

const REMAINING_KEYS: StateKey[] = [
  'zone2.mute',
  'zone3.mute',
  'sleep',
  'allSoundModes',
  ...SETTING_IDS.map((settingId) => `setting.${settingId}` as const),
  'channelTrims',
  'activeGroupSoundModes',
  'diracSlots',
  'signal.hasAudioSignal',
  'menu',
  'allZoneStereo',
];

const IDENTIFICATION_KEYS: StateKey[] = ['friendlyName', 'modelName'];

/** One line of a list does not show that the whole list has arrived. */
const LIST_KEYS: StateKey[] = [
  'inputNames',
  'inputVisibility',
  'allSoundModes',
  'activeGroupSoundModes',
  'channelTrims',
  'diracSlots',
];

/** A query is skipped unless the receiver has answered the one that it depends on. */
const PREREQUISITE_KEYS: Partial<Record<StateKey, StateKey>> = {
  'zone2.receiverLimit': 'zone2.power',
  'zone2.mute': 'zone2.power',
  'zone3.receiverLimit': 'zone3.power',
  'zone3.mute': 'zone3.power',
  diracSlots: 'setting.diracSlot',
};

interface ProberOptions {
  queue: CommandQueue;
  getReceiver: () => Receiver;
  isOverHttp: () => boolean;
  writeLine: (line: string) => void;
  onStageChange: () => void;
}

/** Queries the whole state without waiting for replies, because unsupported queries are silent. */
export class Prober {
  stage: ProbeStage = 'started';
  private readonly answeredKeys = new Set<StateKey>();
  private readonly queueKeys = new Set<string>();
  private timers: ReturnType<typeof setTimeout>[] = [];

  constructor(private readonly options: ProberOptions) {}

  startProbe(): void {
    this.stopProbe();
    this.stage = 'started';
    this.repeatProbe();
  }

  /** Queries everything again, and keeps the stage that was reached. */
  repeatProbe(): void {
    this.answeredKeys.clear();
    this.queryUnansweredKeys();
  }

  queryUnansweredKeys(): void {
    const { capabilities, lastSeenAt } = this.options.getReceiver();
    if (this.options.isOverHttp()) {
      // One status request returns every value that HTTP provides.
      this.enqueueStage(['unitPower'], 'complete');
      return;
    }
    const isNew = lastSeenAt === null;
    const firstKeys: StateKey[] = isNew || capabilities.hasMainZonePower ? [] : ['unitPower'];
    this.enqueueStage([...firstKeys, ...ESSENTIAL_KEYS], 'essential');
    this.enqueueStage([...REMAINING_KEYS, ...(isNew ? IDENTIFICATION_KEYS : [])], 'complete');
  }

  recordAnswer(key: StateKey): void {
    this.answeredKeys.add(key);
  }

  /** Also removes the queued queries, so that the next probe keeps its order. */
  stopProbe(): void {
    this.queueKeys.forEach((key) => this.options.queue.removeEntry(key));
    this.timers.forEach(clearTimeout);
    this.timers = [];
  }

  private enqueueStage(keys: StateKey[], stage: ProbeStage): void {
    for (const key of keys) this.enqueueEntry(`probe ${key}`, () => this.writeQuery(key));
    this.options.queue.removeEntry(`probe ${stage}`);
    this.enqueueEntry(`probe ${stage}`, () => {
      this.timers.push(setTimeout(() => this.reachStage(stage), REPLY_TIMEOUT_MS));
      return false;
    });
  }

  private enqueueEntry(key: string, write: () => boolean): void {
    this.queueKeys.add(key);
    this.options.queue.enqueueEntry({ key, priority: PRIORITY.probe, isHoldable: true, write });
  }

  private writeQuery(key: StateKey): boolean {
    const prerequisiteKey = PREREQUISITE_KEYS[key];
    if (prerequisiteKey !== undefined && !this.answeredKeys.has(prerequisiteKey)) return false;
    // One `Z2?` reply has three values, so its power line does not imply the others.
    const hasSingleValue = !LIST_KEYS.includes(key) && !/^zone\d\.power$/.test(key);
    if (hasSingleValue && this.answeredKeys.has(key)) return false;
    this.options.writeLine(getQuery(key));
    return true;
  }

  private reachStage(stage: ProbeStage): void {
    if (this.stage === 'complete' || this.stage === stage) return;
    this.stage = stage;
    this.options.onStageChange();
  }
}
