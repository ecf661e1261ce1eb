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
  [/DSUR|DOLBY SURROUND|\+ ?DS$/, 'DOLBY DIGITAL'],
  [/NEURAL:X|VIRTUAL:X|NEO:/, 'DTS SURROUND'],
  [/DOLBY|MULTI CH IN/, 'DOLBY DIGITAL'],
  [/DTS/, 'DTS SURROUND'],
];

const GROUP_PATTERNS: [pattern: RegExp, group: SoundModeGroup][] = [
  [/DIRECT/, 'pure'],
  [/^MONO MOVIE$| (C|MV|CINEMA)$/, 'movie'],
  [/^(ROCK ARENA|JAZZ CLUB|MATRIX)$| (M|MS|MUSIC)$/, 'music'],
  [/ (G|GM|GAME)$/, 'game'],
];

const WORD_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/^Dolby Audio ?- ?(?=\S)/, ''],
  [/\bDsur+\b|\bDs$/, 'Dolby Surround'],
  [/\b(M|Multi) Ch In\b/, 'Multi Channel In'],
  [/\bMulti Ch\b/, 'Multi Channel'],
  [/\bDd\+/, 'Dolby Digital Plus'],
  [/\bDd\b|\bDolby D$/, 'Dolby Digital'],
  [/\bMstr\b/, 'Master Audio'],
  [/\bTruehd\b/, 'TrueHD'],
  [/ ?\+ ?/g, ' + '],
];
const ACRONYM_PATTERN = /\b(Dts|Hd|Imax|Dsd|Aac|Es|Ex|Pl2x?|Pcm)\b/g;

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

/** Null for the many modes that are in several groups. */
export function deriveSoundModeGroup(reportedMode: string): SoundModeGroup | null {
  return GROUP_PATTERNS.find(([pattern]) => pattern.test(reportedMode))?.[1] ?? null;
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

/** A reported mode in readable form, such as "Dolby Surround" for `DOLBY AUDIO-DSUR`. */
export function formatSoundMode(reportedMode: string): string {
  if (reportedMode.startsWith('AURO') || reportedMode === 'MCH STEREO') {
    return getSoundModeCommandLabel(getCommandForMode(reportedMode) ?? reportedMode);
  }
  const titleCaseName = reportedMode
    .toLowerCase()
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
  return WORD_SPELLINGS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    titleCaseName,
  ).replace(ACRONYM_PATTERN, (acronym) => acronym.toUpperCase());
}
