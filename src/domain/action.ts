import type { PlaybackCommand } from './now-playing';
import type { SettingId, SettingValue } from './receiver-settings';
import type { SoundModeGroup } from './receiver-state';
import type { SoundSnapshot } from './sound-favorite';
import type { ZoneId } from './zones';

export const MENU_KEYS = [
  'up',
  'down',
  'left',
  'right',
  'enter',
  'back',
  'setup',
  'info',
  'option',
] as const;
export type MenuKey = (typeof MENU_KEYS)[number];

/** Everything that a screen, widget, control, voice command or automation can ask for. */
export type Action =
  | { type: 'setPower'; zone: ZoneId; isOn: boolean }
  | { type: 'togglePower'; zone: ZoneId }
  | { type: 'turnAllZonesOff' }
  | { type: 'setVolume'; zone: ZoneId; volumeRaw: number }
  | { type: 'stepVolume'; zone: ZoneId; deltaRaw: number }
  /** A negative `volume` is in dB; any other is the raw value. */
  | { type: 'setSpokenVolume'; zone: ZoneId; volume: number }
  /** Lowers a volume that is above the limit, and keeps the zone muted if it is. */
  | { type: 'lowerToLimit'; zone: ZoneId }
  | { type: 'setMute'; zone: ZoneId; isMuted: boolean }
  | { type: 'toggleMute'; zone: ZoneId }
  | { type: 'selectInput'; zone: ZoneId; inputCode: string }
  | { type: 'selectInputByName'; zone: ZoneId; name: string }
  /** `soundMode` is a command code. With `group`, that group is selected first. */
  | { type: 'selectSoundMode'; soundMode: string; group?: SoundModeGroup }
  | { type: 'runScene'; sceneId: string }
  | { type: 'runSceneByName'; name: string }
  | { type: 'setNightMode'; isOn: boolean }
  | { type: 'toggleNightMode' }
  | { type: 'setCeilings'; ceilingRaw?: number; nightCeilingRaw?: number }
  | { type: 'startSleepTimer'; minutes: number }
  | { type: 'cancelSleepTimer' }
  | { type: 'setSetting'; settingId: SettingId; value: SettingValue }
  | { type: 'setChannelTrim'; channel: string; trimDb: number }
  | { type: 'resetChannelTrims' }
  | { type: 'applySoundFavorite'; slot: number }
  | { type: 'applySoundSnapshot'; snapshot: SoundSnapshot }
  | { type: 'pressMenuKey'; key: MenuKey }
  | { type: 'controlPlayback'; command: PlaybackCommand }
  | { type: 'sendConsoleCommand'; text: string };

export interface ActionResult {
  isSuccess: boolean;
  /** A sentence for the user that says what happened. */
  message: string;
  /** A success whose message the user should see, such as a scene with a missing input. */
  isWarning?: boolean;
  /** A success that a newer action replaced, so its effect may be partial or absent. */
  isSuperseded?: boolean;
}
