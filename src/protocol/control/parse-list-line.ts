import { CHANNEL_CODES } from '../../domain/channels';
import { CHANNEL_TRIM_RANGE } from '../../domain/receiver-settings';
import type { SoundModeGroup } from '../../domain/receiver-state';
import type { ControlMessage } from './control-message';
import { parseLevel, TRIM_WIRE_OFFSET } from './level-codec';
import { isReportedInputCode } from './parse-zone-line';

const GROUPS_BY_TOKEN = new Map<string, SoundModeGroup>([
  ['MOV', 'movie'],
  ['MUS', 'music'],
  ['GAM', 'game'],
  ['PUR', 'pure'],
]);

/** `SSFUNGDN...` and `SSFUNGAR...` share the prefix of the input names but are not inputs. */
const NON_INPUT_PATTERN = /^(GDN|GAR|END$)/;

function splitAtFirstSpace(text: string): [head: string, tail: string] {
  const index = text.indexOf(' ');
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + 1).trim()];
}

export function parseSoundModeGroup(token: string): ControlMessage | null {
  const group = GROUPS_BY_TOKEN.get(token);
  return group === undefined ? null : { kind: 'soundModeGroup', group };
}

/** Parses the text after `OPSML`: ` 021Stereo` or `ALL MOV010Stereo`. */
export function parseSoundModeListLine(text: string): ControlMessage | null {
  if (text === ' END') return { kind: 'listEnd', list: 'activeGroupSoundModes' };
  if (text === 'ALL END') return { kind: 'listEnd', list: 'allSoundModes' };
  const match = /^(?:ALL (MOV|MUS|GAM|PUR)| )(\d{2})[01](.+)$/.exec(text);
  if (match === null) return null;
  const [, groupToken = '', index, name = ''] = match;
  const group = GROUPS_BY_TOKEN.get(groupToken) ?? null;
  return { kind: 'soundModeListEntry', group, index: Number(index), name };
}

export function parseChannelTrimLine(text: string): ControlMessage | null {
  if (text === 'END') return { kind: 'listEnd', list: 'channelTrims' };
  const [channel, levelText] = splitAtFirstSpace(text);
  const level = parseLevel(levelText);
  if (level === null || !CHANNEL_CODES.includes(channel)) return null;
  // Level 00 switches a subwoofer off; the lowest trim is the nearest value that can be shown.
  const trimDb = level === 0 ? CHANNEL_TRIM_RANGE.min : level - TRIM_WIRE_OFFSET;
  return Math.abs(trimDb) <= CHANNEL_TRIM_RANGE.max
    ? { kind: 'channelTrim', channel, trimDb }
    : null;
}

export function parseDiracSlotLine(text: string): ControlMessage | null {
  const match = /^([1-3])(NAME|IMP|TYP) ?(.*)$/.exec(text);
  if (match === null) return null;
  const [, slot = '', field, value = ''] = match;
  if (field === 'NAME') return { kind: 'diracSlot', slot, fields: { name: value.trim() } };
  const fields = field === 'IMP' ? { hasFilter: value === 'ON' } : { isArt: value === 'ART' };
  return { kind: 'diracSlot', slot, fields };
}

export function parseInputNameLine(text: string): ControlMessage | null {
  const [inputCode, name] = splitAtFirstSpace(text);
  if (!isReportedInputCode(inputCode) || NON_INPUT_PATTERN.test(inputCode)) return null;
  return { kind: 'inputName', inputCode, name };
}

export function parseInputVisibilityLine(text: string): ControlMessage | null {
  const [inputCode, usage] = splitAtFirstSpace(text);
  if (!isReportedInputCode(inputCode) || (usage !== 'USE' && usage !== 'DEL')) return null;
  return { kind: 'inputVisibility', inputCode, isVisible: usage === 'USE' };
}
