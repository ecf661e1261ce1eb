import { RECEIVER_SETTINGS, type SettingDefinition } from '../../domain/receiver-settings';
import { COMMON_SOUND_MODE_COMMANDS } from '../../domain/sound-modes';
import { getQuery, STATE_KEYS } from '../../protocol/control/queries';

const MAX_HISTORY_LENGTH = 20;
const MAX_SUGGESTION_COUNT = 12;

/** The commands whose parameter is a name, which keeps its case. */
const NAMING_COMMAND_PATTERN = /^(SSFUN\S+|SSQSNZMA\S+|NSFRN) /i;

/** The most common queries come first. None sets a volume, since the Console applies no limit. */
const KNOWN_COMMANDS = [
  ...['PW?', 'MV?', 'MU?', 'SI?', 'MS?'],
  ...STATE_KEYS.map(getQuery),
  ...['ZMON', 'ZMOFF', 'MUON', 'MUOFF', 'Z2ON', 'Z2OFF', 'SLPOFF'],
  ...COMMON_SOUND_MODE_COMMANDS.map((command) => `MS${command}`),
  ...Object.values<SettingDefinition>(RECEIVER_SETTINGS).flatMap((setting) =>
    setting.type === 'choice' ? setting.options.map(({ value }) => setting.prefix + value) : [],
  ),
];

/** Undoes what a phone's keyboard adds: lower case, smart punctuation and surrounding spaces. */
export function normalizeCommand(text: string): string {
  const plainText = text
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, '-')
    .trim();
  const nameIndex = NAMING_COMMAND_PATTERN.exec(plainText)?.[0].length ?? plainText.length;
  const code = plainText.slice(0, nameIndex).replace(/[a-z]/g, (letter) => letter.toUpperCase());
  return code + plainText.slice(nameIndex);
}

/** The most recent command comes first, and each appears once. */
export function addToHistory(history: string[], command: string): string[] {
  return [...new Set([command, ...history])].slice(0, MAX_HISTORY_LENGTH);
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** Spaces are ignored when matching, because their position differs from command to command. */
export function listSuggestions(text: string, history: string[], inputCodes: string[]): string[] {
  const command = normalizeCommand(text);
  const prefix = removeSpaces(command);
  const candidates = [...history, ...KNOWN_COMMANDS, ...inputCodes.map((code) => `SI${code}`)];
  return [...new Set(candidates)]
    .filter((candidate) => candidate !== command && removeSpaces(candidate).startsWith(prefix))
    .slice(0, history.length + MAX_SUGGESTION_COUNT);
}
