import { isInputCode } from '../../domain/inputs';
import type { ZoneId } from '../../domain/zones';
import type { ControlMessage } from './control-message';
import { parseVolume } from './level-codec';

const OTHER_ZONE_SETTING_PATTERN = /^(SLP|QUICK|SMART|STBY|CV|CS|PS|HPF|HDA|MU|FAVORITE\d)/;
const INPUT_CODE_PATTERN = /^[A-Z0-9][A-Z0-9/ ._:+-]*$/;

export function parseSwitch(text: string): boolean | null {
  if (text === 'ON') return true;
  return text === 'OFF' ? false : null;
}

export function isReportedInputCode(text: string): boolean {
  return INPUT_CODE_PATTERN.test(text) && isInputCode(text);
}

export function parsePower(zone: ZoneId, text: string): ControlMessage | null {
  const isOn = parseSwitch(text);
  return isOn === null ? null : { kind: 'power', zone, isOn };
}

export function parseMute(zone: ZoneId, text: string): ControlMessage | null {
  const isMuted = parseSwitch(text);
  return isMuted === null ? null : { kind: 'mute', zone, isMuted };
}

export function parseZoneVolume(zone: ZoneId, text: string): ControlMessage | null {
  const volumeRaw = parseVolume(text);
  return volumeRaw === null ? null : { kind: 'volume', zone, volumeRaw };
}

export function parseInput(zone: ZoneId, text: string): ControlMessage | null {
  return isReportedInputCode(text) ? { kind: 'input', zone, inputCode: text } : null;
}

/** Classifies the text after `Z2` or `Z3`, which has no prefix for power, volume or input. */
export function parseSecondaryZone(zone: ZoneId, text: string): ControlMessage | null {
  if (text.startsWith('MUO')) return parseMute(zone, text.slice(2));
  if (OTHER_ZONE_SETTING_PATTERN.test(text)) return null;
  return parsePower(zone, text) ?? parseZoneVolume(zone, text) ?? parseInput(zone, text);
}
