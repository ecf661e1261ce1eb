import { findCategory } from '../../domain/profiles/model-name';
import { isProtocolText } from './protocol-words';

// Text is kept only where a rule here recognizes it, so an unforeseen line discloses nothing.

const REMOVED_TEXT = '[removed]';

/** Lines whose values the firmware sets, and that `isProtocolText` would reject. */
const FIRMWARE_LINE_PATTERNS = [
  /^OPINF(INS|ASP) [0-2]{16,48}$/,
  /^SSSOD[A-Z0-9][A-Z/._]{1,12}\d? (USE|DEL)$/,
  /^VIALL(MAIN:\d{8,14}|HEOSVER:\d\.\d{1,3}\.\d{1,3})$/,
  /^SSFUN END$/,
];

/** The text after the first group of these lines is a name that the owner typed. */
const NAME_LINE_PATTERN = /^(NSFRN|SSFUN\S*|OPDLSSL\dNAME)/;
const MODEL_LINE_PATTERN = /^VIALL([A-Z-]{2,7} ?\d{1,4}[A-Z]{0,2}) (E\d|JP)(\/[A-Z0-9]{2})*$/;

const SAFE_ERROR_PATTERN = /^(Action [a-z][A-Za-z]+ failed|Connection status: [a-z]+)$/;
const EXCEPTION_PATTERN =
  /^(executeAction|A screen) threw( (Range|Reference|Syntax|Type)?Error\b)?/;

/** `prefix` is the start of `line` that a query spells, so it is the app's own text. */
export function redactLine(line: string, prefix: string): string {
  if (FIRMWARE_LINE_PATTERNS.some((pattern) => pattern.test(line))) return line;
  if (findCategory(MODEL_LINE_PATTERN.exec(line)?.[1] ?? '') !== null) return line;
  if (line.startsWith('VIALL')) return `VIALL ${REMOVED_TEXT}`;

  const head = NAME_LINE_PATTERN.exec(line)?.[1] ?? line;
  if (!isProtocolText(head.slice(prefix.length))) return `${prefix.trim()} ${REMOVED_TEXT}`;
  return head === line ? line : `${head} ${REMOVED_TEXT}`;
}

/** An exception's message can hold anything, so only its origin and built-in class are kept. */
export function redactError(text: string): string {
  if (SAFE_ERROR_PATTERN.test(text)) return text;
  const origin = EXCEPTION_PATTERN.exec(text)?.[0];
  return origin === undefined ? REMOVED_TEXT : `${origin} ${REMOVED_TEXT}`;
}
