import { convertDbToRaw, DB_SCALE_MAX_RAW } from '../../domain/volume';
import { mapZones, ZONE_IDS, type ZoneId } from '../../domain/zones';
import { getInputCode } from './input-code';
import { getChild, getRootName, getText, listChildren, parseElement, readText } from './xml';

/** An undefined field is not stated. */
export interface ZoneStatus {
  power?: boolean;
  volumeRaw?: number;
  mute?: boolean;
  inputCode?: string;
  /** Null when the receiver's own limit is off. */
  limitRaw?: number | null;
  /** Display text, for the main zone only. Empty while the receiver shows no mode. */
  surroundText?: string;
}

export type HttpStatus = Record<ZoneId, ZoneStatus>;

const POWER_VALUES = new Map([
  ['ON', true],
  ['OFF', false],
  ['STANDBY', false],
]);
const MUTE_VALUES = new Map([
  ['on', true],
  ['off', false],
]);

/** CD receivers also report raw - 80, although they display the raw value. `--` is the minimum. */
function parseVolume(text: string): number | undefined {
  if (/^-{2,}$/.test(text)) return 0;
  if (!/^[-+]?\d{1,2}(\.[05])?$/.test(text)) return undefined;
  const volumeRaw = Math.max(0, convertDbToRaw(Number(text)));
  return volumeRaw <= DB_SCALE_MAX_RAW ? volumeRaw : undefined;
}

function parseLimit(text: string): number | null | undefined {
  if (text === 'OFF') return null;
  return /\d/.test(text) ? parseVolume(text) : undefined;
}

/**
 * Reads the reply to `STATUS_REQUEST`. Some units omit the reply to an unsupported command, so
 * each value is found by its form, not its index: power is upper case and mute is lower case.
 */
export function parseStatusReply(xml: string): HttpStatus {
  const replies = listChildren(parseElement(xml, 'rx'), 'cmd');
  const findValue = <Value>(
    path: string[],
    parseText: (text: string) => Value | undefined,
  ): Value | undefined =>
    replies.map((reply) => parseText(getText(reply, ...path))).find((value) => value !== undefined);
  const surroundReply = replies.find((reply) => getChild(reply, 'surround') !== undefined);

  return mapZones((zone) => {
    const zoneName = `zone${ZONE_IDS.indexOf(zone) + 1}`;
    const hasSurround = zone === 'main' && surroundReply !== undefined;
    return {
      power: findValue([zoneName], (text) => POWER_VALUES.get(text)),
      volumeRaw: findValue([zoneName, 'volume'], parseVolume),
      mute: findValue([zoneName], (text) => MUTE_VALUES.get(text)),
      inputCode: findValue([zoneName, 'source'], (text) => getInputCode(text) ?? undefined),
      limitRaw: findValue([zoneName, 'limit'], parseLimit),
      surroundText: hasSurround ? getText(surroundReply, 'surround') : undefined,
    };
  });
}

/** Reads one zone's status page, full or lite; null for any other document. */
export function parseStatusPage(xml: string): ZoneStatus | null {
  if (getRootName(xml) !== 'item') return null;
  const power = POWER_VALUES.get(readText(xml, 'Power', 'value'));
  // The page of a zone that the unit lacks has no power, but has a volume of 0 dB.
  if (power === undefined) return null;
  const surroundMode = parseElement(xml, 'SurrMode');
  return {
    power,
    volumeRaw: parseVolume(readText(xml, 'MasterVolume', 'value')),
    mute: MUTE_VALUES.get(readText(xml, 'Mute', 'value').toLowerCase()),
    inputCode: getInputCode(readText(xml, 'InputFuncSelect', 'value')) ?? undefined,
    surroundText: surroundMode === undefined ? undefined : getText(surroundMode, 'value'),
  };
}
