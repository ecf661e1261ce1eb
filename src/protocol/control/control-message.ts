import type { SettingId, SettingValue } from '../../domain/receiver-settings';
import type { DiracSlot, SignalState, SoundModeGroup } from '../../domain/receiver-state';
import type { ZoneId } from '../../domain/zones';

/** A value that the app can both set and see reported in the same form. */
type WritableValue =
  /** `PW`: on while any zone is on; standby switches every zone off. */
  | { kind: 'unitPower'; isOn: boolean }
  | { kind: 'power'; zone: ZoneId; isOn: boolean }
  | { kind: 'volume'; zone: ZoneId; volumeRaw: number }
  | { kind: 'mute'; zone: ZoneId; isMuted: boolean }
  | { kind: 'input'; zone: ZoneId; inputCode: string }
  | { kind: 'allZoneStereo'; isOn: boolean }
  /** Remaining minutes; null is off. */
  | { kind: 'sleep'; minutes: number | null }
  | { kind: 'setting'; settingId: SettingId; value: SettingValue }
  | { kind: 'channelTrim'; channel: string; trimDb: number };

/** A command. A sound mode has its own kind, because it is reported under another name. */
export type Change = WritableValue | { kind: 'soundModeCommand'; command: string };

/** The meaning of one received line. */
export type ControlMessage =
  | WritableValue
  | { kind: 'soundMode'; name: string }
  | { kind: 'soundModeGroup'; group: SoundModeGroup }
  /** `group` is null in the list of the active group. `index` starts at 1. */
  | { kind: 'soundModeListEntry'; group: SoundModeGroup | null; index: number; name: string }
  | { kind: 'listEnd'; list: 'allSoundModes' | 'activeGroupSoundModes' | 'channelTrims' }
  | { kind: 'diracSlot'; slot: string; fields: Partial<DiracSlot> }
  | { kind: 'signal'; fields: Partial<SignalState> }
  | { kind: 'inputName'; inputCode: string; name: string }
  | { kind: 'inputVisibility'; inputCode: string; isVisible: boolean }
  | { kind: 'receiverLimit'; zone: ZoneId; limitRaw: number | null }
  | { kind: 'menu'; isOpen: boolean }
  | { kind: 'friendlyName'; name: string }
  | { kind: 'modelName'; name: string }
  | { kind: 'unknown' };
