import { RECEIVER_SETTINGS, SETTING_IDS, type SettingId } from '../../domain/receiver-settings';
import type { SignalState } from '../../domain/receiver-state';
import type { Change, ControlMessage } from './control-message';

/** The spacing before `?` differs per command, and `NSFRN?` without it can break HEOS. */
const FIXED_QUERIES = {
  unitPower: 'PW?',
  'main.power': 'ZM?',
  'main.volume': 'MV?',
  'main.mute': 'MU?',
  'main.input': 'SI?',
  'main.receiverLimit': 'SSVCTZMA ?',
  'zone2.power': 'Z2?',
  'zone2.volume': 'Z2?',
  'zone2.mute': 'Z2MU?',
  'zone2.input': 'Z2?',
  'zone2.receiverLimit': 'SSVCTZ2S ?',
  'zone3.power': 'Z3?',
  'zone3.volume': 'Z3?',
  'zone3.mute': 'Z3MU?',
  'zone3.input': 'Z3?',
  'zone3.receiverLimit': 'SSVCTZ3S ?',
  soundMode: 'MS?',
  soundModeGroup: 'SSSMG ?',
  allSoundModes: 'OPSMLALL ?',
  activeGroupSoundModes: 'OPSML ?',
  allZoneStereo: 'MNZST?',
  sleep: 'SLP?',
  channelTrims: 'CV?',
  diracSlots: 'OPDLS ?',
  inputNames: 'SSFUN ?',
  inputVisibility: 'SSSOD ?',
  menu: 'MNMEN?',
  friendlyName: 'NSFRN ?',
  modelName: 'VIALL?',
  'signal.hasAudioSignal': 'SSINFAISSIG ?',
  'signal.audioFormat': 'SYSDA ?',
  'signal.sampleRateKhz': 'SSINFAISFSV ?',
  'signal.channelFormat': 'SSINFAISFOR ?',
  'signal.inputChannels': 'OPINFINS ?',
  'signal.activeSpeakers': 'OPINFASP ?',
  'signal.videoInput': 'SSINFSIGRES ?',
  'signal.videoOutput': 'SSINFSIGRES ?',
};

/** Names one part of the receiver's state that can be queried. */
export type StateKey = keyof typeof FIXED_QUERIES | `setting.${SettingId}`;

const QUERIES = {
  ...FIXED_QUERIES,
  ...Object.fromEntries(SETTING_IDS.map((id) => [`setting.${id}`, RECEIVER_SETTINGS[id].query])),
} as Record<StateKey, string>;

export const STATE_KEYS = Object.keys(QUERIES) as StateKey[];
export const SIGNAL_KEYS = STATE_KEYS.filter((key) => key.startsWith('signal.'));

export function getQuery(key: StateKey): string {
  return QUERIES[key];
}

/** The part of the state that a message reports or that a change sets. */
export function getStateKey(
  message: Exclude<ControlMessage, { kind: 'unknown' }> | Change,
): StateKey {
  switch (message.kind) {
    case 'power':
    case 'volume':
    case 'mute':
    case 'input':
    case 'receiverLimit':
      return `${message.zone}.${message.kind}`;
    case 'setting':
      return `setting.${message.settingId}`;
    case 'signal':
      return `signal.${Object.keys(message.fields)[0] as keyof SignalState}`;
    case 'soundModeCommand':
      return 'soundMode';
    case 'soundModeListEntry':
      return message.group === null ? 'activeGroupSoundModes' : 'allSoundModes';
    case 'listEnd':
      return message.list;
    case 'channelTrim':
      return 'channelTrims';
    case 'diracSlot':
      return 'diracSlots';
    case 'inputName':
      return 'inputNames';
    default:
      return message.kind;
  }
}

/** Two changes with the same key set the same value, so the newer one replaces the older. */
export function getChangeKey(change: Change): string {
  return change.kind === 'channelTrim' ? `channelTrim.${change.channel}` : getStateKey(change);
}
