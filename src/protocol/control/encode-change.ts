import type { MenuKey } from '../../domain/action';
import {
  RECEIVER_SETTINGS,
  type SettingDefinition,
  type SettingId,
  type SettingValue,
} from '../../domain/receiver-settings';
import type { ZoneId } from '../../domain/zones';
import type { Change } from './control-message';
import { encodeLevel, TRIM_WIRE_OFFSET } from './level-codec';

const ZONE_PREFIXES: Record<ZoneId, Record<'power' | 'volume' | 'mute' | 'input', string>> = {
  main: { power: 'ZM', volume: 'MV', mute: 'MU', input: 'SI' },
  zone2: { power: 'Z2', volume: 'Z2', mute: 'Z2MU', input: 'Z2' },
  zone3: { power: 'Z3', volume: 'Z3', mute: 'Z3MU', input: 'Z3' },
};

export const MENU_KEY_LINES: Record<MenuKey, string> = {
  up: 'MNCUP',
  down: 'MNCDN',
  left: 'MNCLT',
  right: 'MNCRT',
  enter: 'MNENT',
  back: 'MNRTN',
  setup: 'MNMEN ON',
  info: 'MNINF',
  option: 'MNOPT',
};

/** The protocol allows 135 bytes, including the terminator. */
export const MAX_COMMAND_LENGTH = 134;

/** Printable ASCII only, so that CR and LF never reach the wire inside a command. */
export function isWritableLine(line: string): boolean {
  return line.length <= MAX_COMMAND_LENGTH && /^[ -~]+$/.test(line);
}

function encodeSwitch(isOn: boolean): string {
  return isOn ? 'ON' : 'OFF';
}

function encodeSetting(settingId: SettingId, value: SettingValue): string {
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  const text = setting.type === 'level' ? encodeLevel(Number(value) + setting.wireOffset) : value;
  return `${setting.prefix}${text}`;
}

export function encodeChange(change: Change): string {
  switch (change.kind) {
    case 'unitPower':
      return change.isOn ? 'PWON' : 'PWSTANDBY';
    case 'power':
      return ZONE_PREFIXES[change.zone].power + encodeSwitch(change.isOn);
    case 'volume':
      return ZONE_PREFIXES[change.zone].volume + encodeLevel(change.volumeRaw);
    case 'mute':
      return ZONE_PREFIXES[change.zone].mute + encodeSwitch(change.isMuted);
    case 'input':
      return ZONE_PREFIXES[change.zone].input + change.inputCode;
    case 'soundModeCommand':
      return `MS${change.command}`;
    case 'allZoneStereo':
      return `MNZST ${encodeSwitch(change.isOn)}`;
    case 'sleep':
      return change.minutes === null ? 'SLPOFF' : `SLP${String(change.minutes).padStart(3, '0')}`;
    case 'setting':
      return encodeSetting(change.settingId, change.value);
    case 'channelTrim':
      return `CV${change.channel} ${encodeLevel(change.trimDb + TRIM_WIRE_OFFSET)}`;
  }
}
