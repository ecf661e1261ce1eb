import { getQuery, STATE_KEYS } from '../../protocol/control/queries';
import { redactLine } from './redaction';

export interface QueryResult {
  query: string;
  /** The distinct reply lines, redacted. */
  reply: string[] | 'no reply' | 'not sent';
}

export const DIAGNOSTIC_QUERIES = [...new Set(STATE_KEYS.map(getQuery))];

/** The longest real list, that of the sound modes, has about 35 lines. */
const MAX_REPLY_LINE_COUNT = 64;

/** Longest first, so that `Z2MUON` belongs to `Z2MU?` and not to `Z2?`. */
const REPLY_PREFIXES = [
  ...DIAGNOSTIC_QUERIES.map((query) => ({ query, prefix: query.replace(/ ?\?$/, '') })),
  ...['SYSDVIN', 'SYSDVOUT'].map((prefix) => ({ query: getQuery('signal.videoInput'), prefix })),
].sort((first, second) => second.prefix.length - first.prefix.length);

/** Replies have no request id, so the prefix decides. A line that answers no query is left out. */
export function createQueryResults(
  sentQueries: ReadonlySet<string>,
  receivedLines: Iterable<string>,
): QueryResult[] {
  const repliesByQuery = new Map(DIAGNOSTIC_QUERIES.map((query) => [query, new Set<string>()]));
  for (const line of receivedLines) {
    const entry = REPLY_PREFIXES.find(({ prefix }) => line.startsWith(prefix));
    if (entry === undefined) continue;
    repliesByQuery.get(entry.query)?.add(redactLine(line.trimEnd(), entry.prefix));
  }
  return [...repliesByQuery].map(([query, lines]) => {
    if (lines.size > 0) return { query, reply: [...lines].slice(0, MAX_REPLY_LINE_COUNT) };
    return { query, reply: sentQueries.has(query) ? 'no reply' : 'not sent' };
  });
}
