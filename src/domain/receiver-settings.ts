/** A choice holds its wire token, such as `FLAT`. A level holds a number in display units. */
export type SettingValue = string | number;

interface SettingBase {
  label: string;
  /** The text before the value, in commands and reports alike. */
  prefix: string;
  query: string;
}

export interface ChoiceSetting extends SettingBase {
  type: 'choice';
  options: readonly { value: string; label: string }[];
}

interface LevelRange {
  min: number;
  max: number;
  step: number;
}

export interface LevelSetting extends SettingBase, LevelRange {
  type: 'level';
  /** Replaces the range on a CD receiver. */
  cdRange?: LevelRange;
  /** The wire value that means 0. */
  wireOffset: number;
  isDecibels: boolean;
}

export type SettingDefinition = ChoiceSetting | LevelSetting;

function defineChoice(
  label: string,
  prefix: string,
  options: [value: string, label: string][],
  query = `${prefix}?`,
): ChoiceSetting {
  const namedOptions = options.map(([value, optionLabel]) => ({ value, label: optionLabel }));
  return { type: 'choice', label, prefix, query, options: namedOptions };
}

function defineSwitch(label: string, prefix: string): ChoiceSetting {
  return defineChoice(label, prefix, [
    ['ON', 'On'],
    ['OFF', 'Off'],
  ]);
}

function defineGain(label: string, prefix: string, rangeDb: number, step: number): LevelSetting {
  const range = { min: -rangeDb, max: rangeDb, step };
  const query = `${prefix}?`;
  return { type: 'level', label, prefix, query, ...range, wireOffset: 50, isDecibels: true };
}

/** Source: Denon CEOL control protocol. */
const CD_TONE_RANGE = { min: -10, max: 10, step: 2 };

/**
 * One entry gives a setting its query, parser, encoder and allowed values. A setting comes after
 * those that can block it, because a sound favorite applies them in this order.
 */
export const RECEIVER_SETTINGS = {
  speakerPreset: defineChoice('Speaker preset', 'SPPR ', [
    ['1', 'Preset 1'],
    ['2', 'Preset 2'],
  ]),
  diracSlot: defineChoice('Dirac Live', 'PSDIRAC ', [
    ['1', 'Slot 1'],
    ['2', 'Slot 2'],
    ['3', 'Slot 3'],
    ['OFF', 'Off'],
  ]),
  multEq: defineChoice(
    'MultEQ',
    'PSMULTEQ:',
    [
      ['AUDYSSEY', 'Reference'],
      ['BYP.LR', 'L/R Bypass'],
      ['FLAT', 'Flat'],
      ['OFF', 'Off'],
    ],
    'PSMULTEQ: ?',
  ),
  dynamicEq: defineSwitch('Dynamic EQ', 'PSDYNEQ '),
  referenceOffset: defineChoice('Reference offset', 'PSREFLEV ', [
    ['0', '0 dB'],
    ['5', '5 dB'],
    ['10', '10 dB'],
    ['15', '15 dB'],
  ]),
  dynamicVolume: defineChoice('Dynamic Volume', 'PSDYNVOL ', [
    ['OFF', 'Off'],
    ['LIT', 'Light'],
    ['MED', 'Medium'],
    ['HEV', 'Heavy'],
  ]),
  lfc: defineSwitch('Low Frequency Containment', 'PSLFC '),
  lfcAmount: {
    type: 'level',
    label: 'Containment amount',
    prefix: 'PSCNTAMT ',
    query: 'PSCNTAMT ?',
    min: 1,
    max: 7,
    step: 1,
    wireOffset: 0,
    isDecibels: false,
  },
  toneControl: defineSwitch('Tone control', 'PSTONE CTRL '),
  bass: { ...defineGain('Bass', 'PSBAS ', 6, 1), cdRange: CD_TONE_RANGE },
  treble: { ...defineGain('Treble', 'PSTRE ', 6, 1), cdRange: CD_TONE_RANGE },
  subwooferLevel: defineGain('Subwoofer level', 'PSSWL ', 12, 0.5),
  dialogEnhancer: defineChoice('Dialog enhancer', 'PSDEH ', [
    ['OFF', 'Off'],
    ['LOW', 'Low'],
    ['MED', 'Medium'],
    ['HIGH', 'High'],
  ]),
  hdmiOutput: defineChoice(
    'HDMI output',
    'VSMONI',
    [
      ['AUTO', 'Automatic'],
      ['1', 'Output 1'],
      ['2', 'Output 2'],
    ],
    'VSMONI ?',
  ),
  ecoMode: defineChoice('ECO mode', 'ECO', [
    ['ON', 'On'],
    ['AUTO', 'Automatic'],
    ['OFF', 'Off'],
  ]),
  displayDimmer: defineChoice('Front display', 'DIM ', [
    ['BRI', 'Bright'],
    ['DIM', 'Dim'],
    ['DAR', 'Dark'],
    ['OFF', 'Off'],
  ]),
} satisfies Record<string, SettingDefinition>;

export type SettingId = keyof typeof RECEIVER_SETTINGS;
export type SettingValues = Partial<Record<SettingId, SettingValue>>;

export const SETTING_IDS = Object.keys(RECEIVER_SETTINGS) as SettingId[];

/** The range of every channel trim, in dB. */
export const CHANNEL_TRIM_RANGE = { min: -12, max: 12, step: 0.5 };

export function getLevelRange(setting: LevelSetting, hasDbScale: boolean): LevelRange {
  const { min, max, step } = hasDbScale ? setting : (setting.cdRange ?? setting);
  return { min, max, step };
}

function isInRange(value: number, { min, max, step }: LevelRange): boolean {
  return value >= min && value <= max && Number.isInteger(value / step);
}

/** Without `hasDbScale`, a value is allowed if either kind of receiver takes it. */
export function isAllowedSettingValue(
  settingId: SettingId,
  value: SettingValue,
  hasDbScale?: boolean,
): boolean {
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  if (setting.type === 'choice') return setting.options.some((option) => option.value === value);
  if (typeof value !== 'number') return false;
  const scales = hasDbScale === undefined ? [true, false] : [hasDbScale];
  return scales.some((scale) => isInRange(value, getLevelRange(setting, scale)));
}
