import { getProfile } from '../../domain/profiles/profile';
import {
  type ChoiceSetting,
  type LevelSetting,
  RECEIVER_SETTINGS,
  SETTING_IDS,
  type SettingId,
  type SettingValue,
} from '../../domain/receiver-settings';
import type { DiracSlot } from '../../domain/receiver-state';
import { AUDYSSEY_SETTING_IDS, TONE_SETTING_IDS } from '../../domain/setting-blockers';
import { formatSignedNumber, formatSpokenDecibels } from '../../domain/volume-format';

const NAMED_SECTIONS = {
  Audyssey: AUDYSSEY_SETTING_IDS,
  'Dirac Live': ['diracSlot'],
  Tone: TONE_SETTING_IDS,
  Speakers: ['speakerPreset', 'subwooferLevel', 'dialogEnhancer'],
} satisfies Record<string, SettingId[]>;

const NAMED_SETTING_IDS: SettingId[] = Object.values(NAMED_SECTIONS).flat();

/** The last section takes every other setting, so a new table entry needs no change here. */
export const SETTING_SECTIONS = {
  ...NAMED_SECTIONS,
  Receiver: SETTING_IDS.filter((settingId) => !NAMED_SETTING_IDS.includes(settingId)),
};

export const SETTING_DESCRIPTIONS: Partial<Record<SettingId, string>> = {
  multEq: 'The curve that room correction aims for',
  dynamicEq: 'Keeps bass and detail at low volume',
  referenceOffset: 'Use 0 dB for movies, and more for music and TV',
  dynamicVolume: 'Evens out loud and quiet passages',
  lfc: 'Keeps bass out of other rooms',
  dialogEnhancer: 'Makes voices easier to follow',
};

export interface SettingOption {
  value: string;
  label: string;
  /** A Dirac slot that the receiver reports as having no filter. */
  isEmpty: boolean;
}

export function getSettingTitle(settingId: SettingId, profileId: string | null): string {
  if (settingId === 'diracSlot') return 'Filter';
  const tier = settingId === 'multEq' ? getProfile(profileId ?? '')?.multEqTier : null;
  return tier ?? RECEIVER_SETTINGS[settingId].label;
}

export function isSwitchSetting({ options }: ChoiceSetting): boolean {
  return options.every(({ value }) => value === 'ON' || value === 'OFF');
}

export function listSettingOptions(
  setting: ChoiceSetting,
  diracSlots: Record<string, DiracSlot>,
): SettingOption[] {
  return setting.options.map(({ value, label }) => {
    const slot = setting === RECEIVER_SETTINGS.diracSlot ? diracSlots[value] : undefined;
    return { value, label: slot?.name || label, isEmpty: slot?.hasFilter === false };
  });
}

/** Older units report values that the table lacks, such as `PSDYNVOL NGT`. */
export function getOptionLabel(options: SettingOption[], value: SettingValue): string {
  return options.find((option) => option.value === value)?.label ?? 'Other';
}

export function formatLevel(
  { isDecibels, step }: Pick<LevelSetting, 'isDecibels' | 'step'>,
  value: number,
): { valueText: string; spokenValue: string } {
  if (!isDecibels) return { valueText: String(value), spokenValue: String(value) };
  return {
    valueText: `${formatSignedNumber(value, step < 1 ? 1 : 0)} dB`,
    spokenValue: formatSpokenDecibels(value),
  };
}
