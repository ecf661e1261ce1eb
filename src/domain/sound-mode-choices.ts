import type { ReceiverState, SoundModeGroup } from './receiver-state';
import {
  canSelectAnyMode,
  deriveSoundModeGroup,
  formatSoundMode,
  getActiveSoundModeCommand,
  getCommandForMode,
  getCommandOfGroup,
  getSoundModeCommandLabel,
  STEREO_SOUND_MODE_COMMANDS,
} from './sound-modes';

export type SoundModeState = Pick<
  ReceiverState,
  'soundMode' | 'soundModeGroup' | 'listedSoundModes' | 'activeGroupSoundModes' | 'isAllZoneStereo'
>;

interface ModeEntry {
  label: string;
  /** Null for a listed mode that no known command selects. */
  command: string | null;
}

export interface SoundModeChoice extends ModeEntry {
  isActive: boolean;
}

export interface SoundModeSection {
  label: string;
  /** The group to select before the mode; absent where the receiver has no command for it. */
  group?: SoundModeGroup;
  /** Whether the receiver is known to be in this section's group. */
  isCurrent: boolean;
  choices: SoundModeChoice[];
}

const SURROUND_GROUPS = [
  { group: 'movie', label: 'Movie' },
  { group: 'music', label: 'Music' },
  { group: 'game', label: 'Game' },
] as const;
const DIRECT_COMMANDS = ['DIRECT', 'PURE DIRECT'];

/** Virtual:X is one possible result of `DTS SURROUND`, but no command requests it. */
const UNSELECTABLE_MODE_PATTERN = /VIRTUAL:X/i;

function createCommandEntry(command: string): ModeEntry {
  return { label: getSoundModeCommandLabel(command), command };
}

function createListedEntry(modeName: string): ModeEntry {
  const command = UNSELECTABLE_MODE_PATTERN.test(modeName) ? null : getCommandForMode(modeName);
  return { label: formatSoundMode(modeName), command };
}

function canBeInGroup(modeName: string, group: SoundModeGroup): boolean {
  return (deriveSoundModeGroup(modeName) ?? group) === group;
}

/** After a group change, the active group's list is the previous group's until it is read again. */
function listLiveModeNames(state: SoundModeState, group: SoundModeGroup): string[] {
  const { activeGroupSoundModes } = state;
  const isActiveListUsable =
    group === state.soundModeGroup &&
    activeGroupSoundModes.length > 0 &&
    activeGroupSoundModes.every((modeName) => canBeInGroup(modeName, group));
  return isActiveListUsable ? activeGroupSoundModes : (state.listedSoundModes[group] ?? []);
}

function listEntries(
  state: SoundModeState,
  commands: string[],
  group: SoundModeGroup,
): ModeEntry[] {
  const liveModeNames = listLiveModeNames(state, group);
  if (liveModeNames.length > 0) return liveModeNames.map(createListedEntry);
  return commands
    .filter((command) => !canSelectAnyMode(command) && canBeInGroup(command, group))
    .map(createCommandEntry);
}

/** Several entries can share the active mode's command, so its name is compared first. */
function findActiveEntry(entries: ModeEntry[], modeName: string | null): ModeEntry | undefined {
  if (modeName === null) return undefined;
  const label = formatSoundMode(modeName);
  const command = getCommandForMode(modeName);
  return (
    entries.find((entry) => entry.label === label) ??
    entries.find((entry) => entry.command !== null && entry.command === command)
  );
}

/** Keeps the first entry of each command, and the active mode whatever its command. */
function createChoices(entries: ModeEntry[], activeModeName: string | null): SoundModeChoice[] {
  const activeEntry = findActiveEntry(entries, activeModeName);
  const isSelectable = (entry: ModeEntry): boolean =>
    entry.command !== null && entry === entries.find(({ command }) => command === entry.command);
  return entries
    .filter((entry) => entry === activeEntry || isSelectable(entry))
    .map((entry) => ({ ...entry, isActive: entry === activeEntry }));
}

/** The receiver's Pure group holds Auto, which `OPSMLALL` omits or names after the decoded format. */
function createPureSections(
  state: SoundModeState,
  commands: string[],
  activeModeName: string | null,
): SoundModeSection[] {
  const isDirect = ({ command }: ModeEntry): boolean => DIRECT_COMMANDS.includes(command ?? '');
  const liveEntries = listLiveModeNames(state, 'pure').map(createListedEntry);
  const directEntries = (
    liveEntries.some(isDirect) ? liveEntries : commands.map(createCommandEntry)
  ).filter(isDirect);
  const isAutoActive = activeModeName !== null && getActiveSoundModeCommand(state) === 'AUTO';
  const hasAuto =
    isAutoActive ||
    commands.includes('AUTO') ||
    liveEntries.some(({ command }) => command === 'AUTO');
  return [
    {
      label: 'Pure',
      isCurrent: state.soundModeGroup === 'pure' && !isAutoActive,
      choices: createChoices(directEntries, activeModeName),
    },
    {
      label: 'Auto',
      isCurrent: isAutoActive,
      choices: hasAuto ? [{ ...createCommandEntry('AUTO'), isActive: isAutoActive }] : [],
    },
  ];
}

/**
 * The sections that have a mode, out of Movie, Music, Game, Pure and Auto. A stereo receiver has a
 * single section. `commands` serves wherever the receiver has reported no list.
 */
export function listSoundModeSections(
  state: SoundModeState,
  commands: string[],
): SoundModeSection[] {
  if (commands.length === 0) return [];
  const activeModeName = state.isAllZoneStereo ? null : state.soundMode;
  if (commands.every((command) => STEREO_SOUND_MODE_COMMANDS.includes(command))) {
    const stereoCommands = STEREO_SOUND_MODE_COMMANDS.filter((command) =>
      commands.includes(command),
    );
    const choices = createChoices(stereoCommands.map(createCommandEntry), activeModeName);
    return [{ label: 'Stereo', isCurrent: true, choices }];
  }
  const surroundSections = SURROUND_GROUPS.map(({ group, label }): SoundModeSection => {
    const canBeActive = (state.soundModeGroup ?? group) === group;
    const entries = listEntries(state, commands, group);
    return {
      label,
      group: commands.includes(getCommandOfGroup(group) ?? '') ? group : undefined,
      isCurrent: state.soundModeGroup === group,
      choices: createChoices(entries, canBeActive ? activeModeName : null),
    };
  });
  return [...surroundSections, ...createPureSections(state, commands, activeModeName)].filter(
    ({ choices }) => choices.length > 0,
  );
}

/** The section to show first. Where the group is unknown, it is the first with the active mode. */
export function findCurrentSection(sections: SoundModeSection[]): SoundModeSection | undefined {
  return (
    sections.find(({ isCurrent }) => isCurrent) ??
    sections.find(({ choices }) => choices.some(({ isActive }) => isActive)) ??
    sections[0]
  );
}
