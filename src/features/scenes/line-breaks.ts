const NO_BREAK_SPACE = '\u00a0';

/** Keeps "dB" on the line of its number, and a separator on the line of the part before it. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/ (?=dB\b|·)/g, NO_BREAK_SPACE);
}
