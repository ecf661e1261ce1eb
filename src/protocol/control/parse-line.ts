import {
  isAllowedSettingValue,
  RECEIVER_SETTINGS,
  SETTING_IDS,
  type SettingDefinition,
  type SettingId,
} from '../../domain/receiver-settings';
import type { ZoneId } from '../../domain/zones';
import type { ControlMessage } from './control-message';
import { parseLevel } from './level-codec';
import {
  parseChannelTrimLine,
  parseDiracSlotLine,
  parseInputNameLine,
  parseInputVisibilityLine,
  parseSoundModeGroup,
  parseSoundModeListLine,
} from './parse-list-line';
import { parseSignalFields } from './parse-signal-line';
import {
  parseInput,
  parseMute,
  parsePower,
  parseSecondaryZone,
  parseSwitch,
  parseZoneVolume,
} from './parse-zone-line';

type PrefixParser = [prefix: string, parseText: (text: string) => ControlMessage | null];

const SOUND_MODE_PATTERN = /^(?!QUICK|SMART|USER)[A-Z0-9][ -~]{2,47}$/;
/** A token that the table does not list, such as `MANUAL`, is shown as it is. */
const CHOICE_TOKEN_PATTERN = /^[A-Z0-9.]{1,12}$/;

function parseUnitPower(text: string): ControlMessage | null {
  if (text !== 'ON' && text !== 'STANDBY') return null;
  return { kind: 'unitPower', isOn: text === 'ON' };
}

function parseSleep(text: string): ControlMessage | null {
  if (text === 'OFF' || text === '000') return { kind: 'sleep', minutes: null };
  return /^\d{3}$/.test(text) ? { kind: 'sleep', minutes: Number(text) } : null;
}

/** The limit is a whole number of two or three digits: `060` is 60, not a half-step encoding. */
function parseReceiverLimit(zone: ZoneId, text: string): ControlMessage | null {
  if (text === 'OFF') return { kind: 'receiverLimit', zone, limitRaw: null };
  return /^0?\d{2}$/.test(text) ? { kind: 'receiverLimit', zone, limitRaw: Number(text) } : null;
}

function parseSetting(settingId: SettingId, text: string): ControlMessage | null {
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  if (setting.type === 'choice') {
    return CHOICE_TOKEN_PATTERN.test(text) ? { kind: 'setting', settingId, value: text } : null;
  }
  const level = parseLevel(text);
  if (level === null) return null;
  // Level 00 means that the feature is off; the minimum is the nearest value that can be shown.
  const value = level === 0 ? setting.min : level - setting.wireOffset;
  return isAllowedSettingValue(settingId, value) ? { kind: 'setting', settingId, value } : null;
}

function parseMenuSwitch(kind: 'menu' | 'allZoneStereo', text: string): ControlMessage | null {
  const isOn = parseSwitch(text);
  if (isOn === null) return null;
  return kind === 'menu' ? { kind, isOpen: isOn } : { kind, isOn };
}

/** Only the first `VIALL` line names the model: `VIALLAVRX3300W E2`. The others have a colon. */
function parseModelName(text: string): ControlMessage | null {
  const name = /^([A-Z]{2,}[A-Z0-9-]*\d[A-Z0-9]*) [A-Z0-9/]+$/.exec(text)?.[1];
  return name === undefined ? null : { kind: 'modelName', name };
}

/** The most frequent lines come first. No prefix is the beginning of another. */
const PREFIX_PARSERS: PrefixParser[] = [
  ['MV', (text) => parseZoneVolume('main', text)],
  ['MU', (text) => parseMute('main', text)],
  ['PW', parseUnitPower],
  ['ZM', (text) => parsePower('main', text)],
  ['SI', (text) => parseInput('main', text)],
  ['MS', (text) => (SOUND_MODE_PATTERN.test(text) ? { kind: 'soundMode', name: text } : null)],
  ['Z2', (text) => parseSecondaryZone('zone2', text)],
  ['Z3', (text) => parseSecondaryZone('zone3', text)],
  ['CV', parseChannelTrimLine],
  ['SLP', parseSleep],
  ['SSSMG ', parseSoundModeGroup],
  ['OPSML', parseSoundModeListLine],
  ['SSFUN', parseInputNameLine],
  ['SSSOD', parseInputVisibilityLine],
  ['SSVCTZMALIM ', (text) => parseReceiverLimit('main', text)],
  ['SSVCTZ2SLIM ', (text) => parseReceiverLimit('zone2', text)],
  ['SSVCTZ3SLIM ', (text) => parseReceiverLimit('zone3', text)],
  ['OPDLSSL', parseDiracSlotLine],
  ['MNMEN ', (text) => parseMenuSwitch('menu', text)],
  ['MNZST ', (text) => parseMenuSwitch('allZoneStereo', text)],
  ['NSFRN ', (text) => ({ kind: 'friendlyName', name: text })],
  ['VIALL', parseModelName],
  ...SETTING_IDS.map((settingId): PrefixParser => [
    RECEIVER_SETTINGS[settingId].prefix,
    (text) => parseSetting(settingId, text),
  ]),
];

/** Never throws: an unrecognized or malformed line is `unknown`. */
export function parseLine(rawLine: string): ControlMessage {
  const line = rawLine.trim();
  const entry = PREFIX_PARSERS.find(([prefix]) => line.startsWith(prefix));
  if (entry !== undefined) {
    const [prefix, parseText] = entry;
    return parseText(line.slice(prefix.length)) ?? { kind: 'unknown' };
  }
  const fields = parseSignalFields(line);
  return fields === null ? { kind: 'unknown' } : { kind: 'signal', fields };
}
