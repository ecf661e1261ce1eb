/** Twelve upper-case hexadecimal digits; null for other text and for the all-zero address. */
export function parseMacAddress(text: string): string | null {
  const digits = text.replace(/[\s:-]/g, '').toUpperCase();
  return /^[0-9A-F]{12}$/.test(digits) && !/^0+$/.test(digits) ? digits : null;
}
