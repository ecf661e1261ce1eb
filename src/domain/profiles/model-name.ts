import type { DeviceDescription } from '../device-description';
import type { Brand } from '../receiver';

type Category = NonNullable<DeviceDescription['category']>;

/** Tested in order against the result of `normalizeModelName`. */
const CATEGORY_PATTERNS: [RegExp, Category][] = [
  [/^(CEOL|MCR|RCD|DRAN)/, 'cdReceiver'],
  [/^(DRA\d+H|NR1200|STEREO\d)/, 'stereoReceiver'],
  [/^(AVR|AVP|AV\d|SR\d|NR\d|CINEMA\d)/, 'avReceiver'],
];

/** Removes the asterisk and the brand: `*AVR-X2000` and `Denon AVR-X2000` give `AVR-X2000`. */
export function getModelCode(modelName: string): string | null {
  const modelCode = modelName.replace(/^[\s*]*(denon|marantz)?[\s*]*/i, '').trim();
  return modelCode === '' ? null : modelCode;
}

/** The key that all spellings of one model share. AVC is an AVR without a tuner. */
export function normalizeModelName(modelName: string): string {
  return (getModelCode(modelName) ?? '')
    .toUpperCase()
    .replace(/ (E\d|JP)(\/\w+)*$/, '') // The sales region in a `VIALL` reply.
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^AVC/, 'AVR');
}

/** Null for a name outside the receiver series, such as a speaker's or a disc player's. */
export function findCategory(modelName: string): Category | null {
  const key = normalizeModelName(modelName);
  return CATEGORY_PATTERNS.find(([pattern]) => pattern.test(key))?.[1] ?? null;
}

/** The brand that `text`, a manufacturer or a full model name, starts with. */
export function findBrand(text: string): Brand | null {
  if (/^\s*denon/i.test(text)) return 'Denon';
  return /^\s*marantz/i.test(text) ? 'Marantz' : null;
}
