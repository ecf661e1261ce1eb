import { convertRawToDb } from './volume';

export type VolumeUnit = 'db' | 'raw';

const MINUS_SIGN = '\u2212';

/** A CD receiver has no dB scale, whatever the user prefers. */
export function getVolumeUnit(hasDbScale: boolean, preferredUnit: VolumeUnit): VolumeUnit {
  return hasDbScale ? preferredUnit : 'raw';
}

/** Formats with a plus or a true minus sign; zero has neither. */
export function formatSignedNumber(value: number, fractionDigitCount?: number): string {
  const magnitude = Math.abs(value);
  const digits =
    fractionDigitCount === undefined ? String(magnitude) : magnitude.toFixed(fractionDigitCount);
  if (value === 0) return digits;
  return `${value < 0 ? MINUS_SIGN : '+'}${digits}`;
}

/** The number of a readout, without its unit. It has one decimal where `stepRaw` is 0.5. */
export function formatVolumeReadout(volumeRaw: number, unit: VolumeUnit, stepRaw: number): string {
  const fractionDigitCount = stepRaw < 1 ? 1 : 0;
  if (unit === 'raw') return volumeRaw.toFixed(fractionDigitCount);
  return formatSignedNumber(convertRawToDb(volumeRaw), fractionDigitCount);
}

/** A volume inside a sentence, such as "−27.5 dB" or "35". */
export function formatVolume(volumeRaw: number, unit: VolumeUnit): string {
  return unit === 'db' ? `${formatSignedNumber(convertRawToDb(volumeRaw))} dB` : String(volumeRaw);
}

export function formatSpokenDecibels(valueDb: number): string {
  const sign = valueDb < 0 ? 'minus ' : valueDb > 0 ? 'plus ' : '';
  return `${sign}${Math.abs(valueDb)} decibels`;
}

/** A volume for screen readers, such as "minus 27.5 decibels". */
export function formatSpokenVolume(volumeRaw: number, unit: VolumeUnit): string {
  return unit === 'db' ? formatSpokenDecibels(convertRawToDb(volumeRaw)) : String(volumeRaw);
}
