const LEVEL_PATTERN = /^(\d{2})(5?)$/;

/** Two zero-padded digits, plus `5` for a half step: 5.5 is `055`, and `55` is 55. */
export function encodeLevel(level: number): string {
  if (!(level >= 0 && level <= 98 && Number.isInteger(level * 2))) {
    throw new RangeError(`level must be a multiple of 0.5 from 0 to 98, got ${level}`);
  }
  const integerDigits = String(Math.floor(level)).padStart(2, '0');
  return Number.isInteger(level) ? integerDigits : `${integerDigits}5`;
}

export function parseLevel(text: string): number | null {
  const match = LEVEL_PATTERN.exec(text);
  if (match === null) return null;
  return Number(match[1]) + (match[2] === '5' ? 0.5 : 0);
}

/** Units from before 2013 report the minimum as `99`, `995` or `--`. */
export function parseVolume(text: string): number | null {
  if (text === '--' || text === '99' || text === '995') return 0;
  const volumeRaw = parseLevel(text);
  return volumeRaw !== null && volumeRaw <= 98 ? volumeRaw : null;
}

/** The wire value of a channel trim of 0 dB. */
export const TRIM_WIRE_OFFSET = 50;
