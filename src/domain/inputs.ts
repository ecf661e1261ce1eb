import { findByName, getNameKey, type NameMatch } from './name-matching';

export interface Input {
  /** The port 23 code, for example `SAT/CBL`. */
  code: string;
  displayName: string;
  visible: boolean;
}

export interface ReportedInputs {
  /** By input code. */
  names: Record<string, string>;
  visibility: Record<string, boolean>;
  /** Codes from a source that has neither names nor visibility, such as a profile. */
  extraCodes: readonly string[];
}

/** Valid in Zone 2 and Zone 3 only. */
export const FOLLOW_MAIN_INPUT_CODE = 'SOURCE';

/** No two codes share a name, because the name distinguishes inputs that have the same custom name. */
const DEFAULT_INPUT_NAMES = new Map([
  [FOLLOW_MAIN_INPUT_CODE, 'Same as main zone'],
  ['SAT/CBL', 'CBL/SAT'],
  ['BD', 'Blu-ray'],
  ['TV', 'TV Audio'],
  ['MPLAY', 'Media Player'],
  ['GAME', 'Game'],
  ['GAME1', 'Game 1'],
  ['GAME2', 'Game 2'],
  ['PHONO', 'Phono'],
  ['TUNER', 'Tuner'],
  ['HDRADIO', 'HD Radio'],
  ['NET', 'Network'],
  ['BT', 'Bluetooth'],
  ['USB/IPOD', 'iPod/USB'],
  ['IPOD', 'iPod'],
  ['IRADIO', 'Internet Radio'],
  ['SERVER', 'Media Server'],
  ['FAVORITES', 'Favorites'],
  ['PANDORA', 'Pandora'],
  ['SIRIUSXM', 'SiriusXM'],
  ['SPOTIFY', 'Spotify'],
  ['MXPORT', 'M-XPort'],
  ['AUXB', 'Analog In'],
  ['AUXD', 'Digital In'],
  ['AUXC', 'Analog In 2'],
  ['ANALOG1', 'Analog'],
  ['ANALOGPHONO', 'Turntable'],
  ['OPTICAL1', 'Optical'],
  ['HDMIARC', 'HDMI ARC'],
  ['LASTFM', 'Last.fm'],
  ['FLICKR', 'Flickr'],
  ['NAPSTER', 'Napster'],
  ['PORTABLE_IN', 'Portable In'],
]);

/** 1 to 25 printable ASCII characters. */
const WIRE_PARAMETER = /^[ -~]{1,25}$/;
/** A letter, or one digit and a letter (`8K`). After `Z2`, any other number is a volume. */
const INPUT_CODE_START = /^\d?[A-Z]/i;
const ZONE_KEYWORD = /^(ON|OFF|UP|DOWN|MU|MUON|MUOFF)(?![A-Z])/i;
const ZONE_SETTING_PREFIX = /^(SLP|QUICK|SMART|FAVORITE(?!S$)|STBY|CV|CS|PS|HPF|HDA)/i;
/** A control character, or the replacement character that an invalid byte decodes to. */
const CORRUPT_CHARACTER = /[\u0000-\u001f\u007f-\u009f\ufffd]/;

/** Whether `text` can follow `SI`, `Z2` or `Z3` without forming a query or another command. */
export function isInputCode(text: string): boolean {
  return (
    WIRE_PARAMETER.test(text) &&
    INPUT_CODE_START.test(text) &&
    !text.endsWith(' ') &&
    !text.includes('?') &&
    !ZONE_KEYWORD.test(text) &&
    !ZONE_SETTING_PREFIX.test(text)
  );
}

/** Returns `code` itself where it is unknown or already readable, such as `CD`. */
export function getDefaultInputName(code: string): string {
  return DEFAULT_INPUT_NAMES.get(code) ?? code;
}

/** No port 23 list names `NET`, which a unit with HEOS displays as "HEOS Music". */
export function nameHeosInput(inputs: Input[]): Input[] {
  return inputs.map((input) =>
    input.code === 'NET' && input.displayName === getDefaultInputName('NET')
      ? { ...input, displayName: 'HEOS Music' }
      : input,
  );
}

export function getInputName(inputs: readonly Input[], code: string): string {
  return inputs.find((input) => input.code === code)?.displayName ?? getDefaultInputName(code);
}

function getReadableName(code: string, reportedName = ''): string {
  const name = reportedName.trim();
  return name === '' || CORRUPT_CHARACTER.test(name) ? getDefaultInputName(code) : name;
}

function getNameSuffix(code: string): string {
  return ` (${getDefaultInputName(code)})`;
}

function getBaseName({ code, displayName }: Input): string {
  const suffix = getNameSuffix(code);
  return displayName.endsWith(suffix) ? displayName.slice(0, -suffix.length) : displayName;
}

function addSuffixesToSharedNames(inputs: Input[]): Input[] {
  const visibleNameKeys = inputs
    .filter((input) => input.visible)
    .map((input) => getNameKey(input.displayName));
  return inputs.map((input) => {
    const nameKey = getNameKey(input.displayName);
    const isShared = visibleNameKeys.indexOf(nameKey) !== visibleNameKeys.lastIndexOf(nameKey);
    if (!input.visible || !isShared) return input;
    return { ...input, displayName: input.displayName + getNameSuffix(input.code) };
  });
}

/** The union of the reported codes, in their order, without those that select no input. */
export function mergeInputs({ names, visibility, extraCodes }: ReportedInputs): Input[] {
  const nameByCode = new Map(Object.entries(names));
  const codes = new Set([...nameByCode.keys(), ...Object.keys(visibility), ...extraCodes]);
  const inputs = [...codes]
    .filter((code) => isInputCode(code) && code !== FOLLOW_MAIN_INPUT_CODE)
    .map((code) => ({
      code,
      displayName: getReadableName(code, nameByCode.get(code)),
      visible: visibility[code] !== false,
    }));
  return addSuffixesToSharedNames(inputs);
}

/** Searches the visible inputs by display name, then base name, default name and code. */
export function findInputByName(inputs: readonly Input[], name: string): NameMatch<Input> {
  const visibleInputs = inputs.filter((input) => input.visible);
  const nameGetters: ((input: Input) => string)[] = [
    (input) => input.displayName,
    getBaseName,
    (input) => getDefaultInputName(input.code),
    (input) => input.code,
  ];
  const matches = nameGetters.map((getName) => findByName(visibleInputs, name, getName));
  return matches.find((match) => match.status !== 'none') ?? { status: 'none' };
}
