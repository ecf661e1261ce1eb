import type { SettingId } from './receiver-settings';
import type { ReceiverState } from './receiver-state';

export type SoundState = Pick<ReceiverState, 'soundMode' | 'settings' | 'diracSlots'>;

interface Blocker {
  settingIds: SettingId[];
  isActive: (state: SoundState) => boolean;
  reason: string;
}

export const TONE_SETTING_IDS: SettingId[] = ['toneControl', 'bass', 'treble'];
const AUDYSSEY_FEATURE_IDS: SettingId[] = [
  'dynamicEq',
  'referenceOffset',
  'dynamicVolume',
  'lfc',
  'lfcAmount',
];
export const AUDYSSEY_SETTING_IDS: SettingId[] = ['multEq', ...AUDYSSEY_FEATURE_IDS];

export function isDirectMode({ soundMode }: Pick<SoundState, 'soundMode'>): boolean {
  return soundMode?.includes('DIRECT') ?? false;
}

export function isDiracActive({ settings }: SoundState): boolean {
  return (settings.diracSlot ?? 'OFF') !== 'OFF';
}

/** The first active entry gives the reason. A blocked setting still answers queries. */
const BLOCKERS: Blocker[] = [
  {
    settingIds: [...AUDYSSEY_SETTING_IDS, ...TONE_SETTING_IDS],
    isActive: isDirectMode,
    reason: 'Leave Direct mode to adjust',
  },
  {
    settingIds: [...AUDYSSEY_FEATURE_IDS, ...TONE_SETTING_IDS],
    isActive: isDiracActive,
    reason: 'Turn off Dirac Live to adjust',
  },
  {
    settingIds: AUDYSSEY_FEATURE_IDS,
    isActive: ({ settings }) => settings.multEq === 'OFF',
    reason: 'Turn on MultEQ to adjust',
  },
  {
    settingIds: TONE_SETTING_IDS,
    // Without MultEQ, Dynamic EQ is inactive, whichever value the receiver still reports.
    isActive: ({ settings }) => settings.dynamicEq === 'ON' && settings.multEq !== 'OFF',
    reason: 'Turn off Dynamic EQ to adjust',
  },
  {
    settingIds: ['bass', 'treble'],
    isActive: ({ settings }) => settings.toneControl === 'OFF',
    reason: 'Turn on tone control to adjust',
  },
  {
    settingIds: ['referenceOffset'],
    isActive: ({ settings }) => settings.dynamicEq === 'OFF',
    reason: 'Turn on Dynamic EQ to adjust',
  },
  {
    settingIds: ['lfcAmount'],
    isActive: ({ settings }) => settings.lfc === 'OFF',
    reason: 'Turn on Low Frequency Containment to adjust',
  },
];

/** Why the receiver would ignore a change of the setting, in the user's words; else null. */
export function getSettingBlockReason(settingId: SettingId, state: SoundState): string | null {
  const blocker = BLOCKERS.find(
    ({ settingIds, isActive }) => settingIds.includes(settingId) && isActive(state),
  );
  return blocker?.reason ?? null;
}

export function getTrimBlockReason({ settings, diracSlots }: SoundState): string | null {
  const isArtActive = diracSlots[String(settings.diracSlot)]?.isArt ?? false;
  return isArtActive ? 'Turn off Dirac Active Room Treatment to adjust' : null;
}
