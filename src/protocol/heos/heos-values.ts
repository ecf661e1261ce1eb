const CHARACTER_BY_ESCAPE: Record<string, string> = { '%26': '&', '%3D': '=', '%25': '%' };

/** HEOS escapes only these three characters; `decodeURIComponent` would throw on `100% Hits`. */
export function decodeEscapes(text: string): string {
  return text.replace(/%26|%3D|%25/g, (escape) => CHARACTER_BY_ESCAPE[escape] ?? escape);
}

/** Returns the properties of a JSON object, and none for any other value. */
export function readObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

/** Returns the trimmed string, and an empty one for any other value. */
export function readString(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}

/** An integer is a JSON number in a payload and decimal text in a message. */
export function readInteger(value: unknown): number | null {
  const number = typeof value === 'string' && /^-?\d+$/.test(value) ? Number(value) : value;
  return typeof number === 'number' && Number.isSafeInteger(number) ? number : null;
}
