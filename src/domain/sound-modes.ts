import type { SoundModeGroup } from './receiver-state';

/** Every `MS` parameter that the app sends. Quick Select is absent: it also sets the volume. */
const SOUND_MODE_LABELS = new Map([
  ['MOVIE', 'Movie'],
  ['MUSIC', 'Music'],
  ['GAME', 'Game'],
  ['AUTO', 'Auto'],
  ['DIRECT', 'Direct'],
  ['PURE DIRECT', 'Pure Direct'],
  ['STEREO', 'Stereo'],
  ['STANDARD', 'Standard'],
  ['DOLBY DIGITAL', 'Dolby'],
  ['DTS SURROUND', 'DTS'],
  ['AURO3D', 'Auro-3D'],
  ['AURO2DSURR', 'Auro-2D Surround'],
  ['MCH STEREO', 'Multi Channel Stereo'],
  ['ROCK ARENA', 'Rock Arena'],
  ['JAZZ CLUB', 'Jazz Club'],
  ['MONO MOVIE', 'Mono Movie'],
  ['MATRIX', 'Matrix'],
  ['VIDEO GAME', 'Video Game'],
  ['VIRTUAL', 'Virtual'],
]);

export const STEREO_SOUND_MODE_COMMANDS = ['STEREO', 'DIRECT', 'PURE DIRECT'];

/** For an AV receiver whose own commands no source lists. */
export const COMMON_SOUND_MODE_COMMANDS = [
  ...STEREO_SOUND_MODE_COMMANDS,
  ...['MOVIE', 'MUSIC', 'GAME', 'AUTO', 'DOLBY DIGITAL', 'DTS SURROUND', 'MCH STEREO', 'VIRTUAL'],
];

/** A report-only mode, during which the receiver ignores mode commands. */
export const ALL_ZONE_STEREO = 'ALL ZONE STEREO';

/** Repeating one of these commands steps to the next mode of its group. */
const GROUPS_BY_COMMAND = new Map<string, SoundModeGroup>([
  ['MOVIE', 'movie'],
  ['MUSIC', 'music'],
  ['GAME', 'game'],
]);

/** The first match wins. An upmixer decides the command, whatever the format before its `+`. */
const COMMAND_PATTERNS: [pattern: RegExp, command: string][] = [
  [/PURE.DIRECT/, 'PURE DIRECT'],
  [/DIRECT/, 'DIRECT'],
  [/CH(ANNEL)?.STEREO/, 'MCH STEREO'],
  [/AURO.?3D/, 'AURO3D'],
  [/AURO/, 'AURO2DSURR'],
  [/DSUR|DOLBY SURROUND|\+ ?DS$|PL2|PLII/, 'DOLBY DIGITAL'],
  [/NEURAL:X|VIRTUAL:X|NEO:/, 'DTS SURROUND'],
  [/DOLBY|MULTI CH IN/, 'DOLBY DIGITAL'],
  [/DTS/, 'DTS SURROUND'],
];

const GROUP_PATTERNS: [pattern: RegExp, group: SoundModeGroup][] = [
  [/DIRECT/, 'pure'],
  [/MOVIE$| (C|MV|CINEMA)$/, 'movie'],
  [/^(ROCK ARENA|JAZZ CLUB|MATRIX)$|MUSIC$| (M|MS)$/, 'music'],
  [/GAME$| (G|GM)$/, 'game'],
];

/** The `+` before an upmixer. The one in `DD+` is part of the format's name. */
const UPMIXER_SEPARATOR = / ?\+ ?(?=[A-Z])/;

/** Applied in order to the title-case name of a format or an upmixer. */
const WORD_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/^Dolby Audio ?- ?(?=\S)/, ''],
  [/^(Dsur+|Ds)$/, 'Dolby Surround'],
  [/^(Dd|Dolby D)\b/, 'Dolby Digital'],
  [/^Dolby Digital ?\+$/, 'Dolby Digital Plus'],
  [/^(Dolby Hd|(Dolby )?Truehd)\b/, 'Dolby TrueHD'],
  [/^(Dolby )?Pl(?:2|ii)([xz]?)\b/, 'Dolby Pro Logic II$2'],
  [/^(?=Neural:|Virtual:|Neo:)/, 'DTS '],
  [/^Dts Hd\b/, 'DTS-HD'],
  [/\bMstr\b/, 'Master Audio'],
  [/^(Mch|M Ch|Multi Ch|Multi(?= In))\b/, 'Multi Channel'],
  [/^Auro-?3d$/i, 'Auro-3D'],
  [/^Auro(-?2d)? ?Surr(ound)?$/i, 'Auro-2D Surround'],
  [/ C$/, ' Cinema'],
  [/ Mv$/, ' Movie'],
  [/ Ms?$/, ' Music'],
  [/ Gm?$/, ' Game'],
  [/ H$/, ' Height'],
];
const ACRONYM_PATTERN = /\b(Dts|Hd|Imax|Dsd|Aac|Es|Ex|Pcm|Flac|Alac|Wav|Wma|Mp3|Mpeg)\b/g;

export function isSoundModeCommand(text: string): boolean {
  return SOUND_MODE_LABELS.has(text);
}

/** The group that a group command such as `MOVIE` selects; null for any other command. */
export function getGroupOfCommand(command: string): SoundModeGroup | null {
  return GROUPS_BY_COMMAND.get(command) ?? null;
}

/** Null for `pure`, whose modes are selected directly. */
export function getCommandOfGroup(group: SoundModeGroup): string | null {
  return group === 'pure' ? null : group.toUpperCase();
}

/** Whether `command` can result in any mode, so that no reported name identifies it. */
export function canSelectAnyMode(command: string): boolean {
  return command === 'AUTO' || command === 'STANDARD' || GROUPS_BY_COMMAND.has(command);
}

/** The command that selects a reported or listed mode; null where none is known. */
export function getCommandForMode(modeName: string): string | null {
  const upperCaseName = modeName.toUpperCase();
  if (isSoundModeCommand(upperCaseName)) return upperCaseName;
  return COMMAND_PATTERNS.find(([pattern]) => pattern.test(upperCaseName))?.[1] ?? null;
}

/** The group of a reported or listed mode; null for the many modes that are in several groups. */
export function deriveSoundModeGroup(modeName: string): SoundModeGroup | null {
  const upperCaseName = modeName.toUpperCase();
  return GROUP_PATTERNS.find(([pattern]) => pattern.test(upperCaseName))?.[1] ?? null;
}

/** The command that restores the current mode, for saving it in a scene or favorite. */
export function getActiveSoundModeCommand(state: {
  soundMode: string | null;
  soundModeGroup: SoundModeGroup | null;
}): string | null {
  if (state.soundMode === null) return null;
  // Auto is never reported by name: it is the only mode of the Pure group that decodes.
  const isAuto = state.soundModeGroup === 'pure' && !state.soundMode.includes('DIRECT');
  return isAuto && state.soundMode !== ALL_ZONE_STEREO
    ? 'AUTO'
    : getCommandForMode(state.soundMode);
}

/** The label of a command code, such as "Dolby" for `DOLBY DIGITAL`. */
export function getSoundModeCommandLabel(command: string): string {
  return SOUND_MODE_LABELS.get(command) ?? command;
}

function formatNamePart(namePart: string): string {
  const titleCaseName = namePart
    .toLowerCase()
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
  return WORD_SPELLINGS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    titleCaseName,
  ).replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase());
}

/**
 * A mode or an audio format in readable form, such as "Dolby Surround" for `DOLBY AUDIO-DSUR`. The
 * reported name and the listed name of one mode give the same result.
 */
export function formatSoundMode(modeName: string): string {
  const upperCaseName = modeName.toUpperCase().replace(/\s+/g, ' ').trim();
  return upperCaseName.split(UPMIXER_SEPARATOR).map(formatNamePart).join(' + ');
}
