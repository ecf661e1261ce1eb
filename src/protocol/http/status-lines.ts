import { listZoneIds, type ZoneId } from '../../domain/zones';
import { encodeLevel } from '../control/level-codec';
import type { HttpStatus, ZoneStatus } from './parse-status';

interface ZonePrefixes {
  power: string;
  volume: string;
  mute: string;
  input: string;
  limit: string;
}

const ZONE_PREFIXES: Record<ZoneId, ZonePrefixes> = {
  main: { power: 'ZM', volume: 'MV', mute: 'MU', input: 'SI', limit: 'SSVCTZMALIM ' },
  zone2: { power: 'Z2', volume: 'Z2', mute: 'Z2MU', input: 'Z2', limit: 'SSVCTZ2SLIM ' },
  zone3: { power: 'Z3', volume: 'Z3', mute: 'Z3MU', input: 'Z3', limit: 'SSVCTZ3SLIM ' },
};

/** Applied in order to the upper-case display text, where port 23 spells a mode differently. */
const SOUND_MODE_REPLACEMENTS: [RegExp, string][] = [
  [/^MULTI CH STEREO$/, 'MCH STEREO'],
  [/^AURO-3D$/, 'AURO3D'],
  [/^AURO-2D SURROUND$/, 'AURO2DSURR'],
  [/^DTS (NEURAL:X|VIRTUAL:X)$/, '$1'],
  [/^DOLBY AUDIO - DOLBY SURROUND$/, 'DOLBY AUDIO-DSUR'],
  [/^(DOLBY )?PLII/, 'DOLBY PL2'],
  [/((?:PL2|NEO:)\w*) (?=CINEMA$|MUSIC$|GAME$)(\w)\w+$/, '$1 $2'],
];

function formatSoundMode(surroundText: string): string {
  return SOUND_MODE_REPLACEMENTS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    surroundText.toUpperCase().replace(/\s+/g, ' '),
  );
}

function formatSwitch(isOn: boolean): string {
  return isOn ? 'ON' : 'OFF';
}

/** A limit is a whole number: `060` is 60. It is not half-step encoded. */
function formatLimit(limitRaw: number | null): string {
  return limitRaw === null ? 'OFF' : String(Math.floor(limitRaw)).padStart(3, '0');
}

function formatZoneLines(status: ZoneStatus, prefixes: ZonePrefixes): string[] {
  const { power, volumeRaw, mute, inputCode, limitRaw, surroundText } = status;
  const lines: string[] = [];
  if (limitRaw !== undefined) lines.push(prefixes.limit + formatLimit(limitRaw));
  if (power !== undefined) lines.push(prefixes.power + formatSwitch(power));
  if (volumeRaw !== undefined) lines.push(prefixes.volume + encodeLevel(volumeRaw));
  if (mute !== undefined) lines.push(prefixes.mute + formatSwitch(mute));
  if (inputCode !== undefined) lines.push(prefixes.input + inputCode);
  if (surroundText) lines.push(`MS${formatSoundMode(surroundText)}`);
  return lines;
}

/** The `PW` line: the unit is on while any zone is. */
export function formatUnitPowerLine(status: HttpStatus): string {
  return Object.values(status).some(({ power }) => power) ? 'PWON' : 'PWSTANDBY';
}

/** The lines with which port 23 would report `status`. */
export function formatStatusLines(
  status: HttpStatus,
  { zoneCount, hasMainZonePower }: { zoneCount: number; hasMainZonePower: boolean },
): string[] {
  const zoneLines = listZoneIds(zoneCount).flatMap((zone) =>
    formatZoneLines(status[zone], ZONE_PREFIXES[zone]),
  );
  return [
    formatUnitPowerLine(status),
    ...zoneLines.filter((line) => hasMainZonePower || !line.startsWith(ZONE_PREFIXES.main.power)),
  ];
}
