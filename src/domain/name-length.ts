import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Above the longest emoji sequence. It bounds a letter with thousands of combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 20;

/** Counts grapheme clusters, so that an emoji or an accented letter is one character. */
export function isNameWithinLength(name: string, maxCharacterCount: number): boolean {
  return (
    name.length <= maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER &&
    countGraphemes(name) <= maxCharacterCount
  );
}

export function truncateName(name: string, maxCharacterCount: number): string {
  const boundedName = name.slice(0, maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER);
  return [...splitGraphemes(boundedName)].slice(0, maxCharacterCount).join('').trimEnd();
}
