import { type CaptureUnit, listJsonFiles, listWireFiles } from './capture-unit';

export interface RecordedLine {
  text: string;
  /** The query that preceded the line, where the file states it. */
  query?: string;
  /** Milliseconds since the start of the recording, where the file states it. */
  timeMs?: number;
}

/** What a unit sent on port 23. */
export interface ControlRecording {
  /** One transcript per file, the most detailed kind first. */
  transcripts: RecordedLine[][];
  /** Queries that were recorded without a reply. */
  silentQueries: string[];
}

/** A transcript has several values of these, recorded at different times. */
const SINGLE_VALUE_PATTERNS: Record<string, RegExp> = {
  'PW?': /^PW(ON|STANDBY)/,
  'ZM?': /^ZM(ON|OFF)/,
  'MV?': /^MV\d/,
  'MU?': /^MU(ON|OFF)/,
  'SI?': /^SI/,
  'MS?': /^MS(?!QUICK|SMART)/,
};

/** Reads both query log formats: `queries` by query, and a `results` array. */
function listQueryLogEntries(queryLog): { query: string; lines: string[] }[] {
  if (Array.isArray(queryLog.results)) {
    return queryLog.results.map(({ command, responses }) => ({ query: command, lines: responses }));
  }
  return Object.entries<{ lines?: string[] }>(queryLog.queries ?? {}).map(([query, { lines }]) => ({
    query,
    lines: lines ?? [],
  }));
}

export function readControlRecording(unit: CaptureUnit): ControlRecording {
  const queryLogs = listJsonFiles(unit, /^port23-queries.*\.json$/).map(listQueryLogEntries);
  const transcripts: RecordedLine[][] = [
    ...listJsonFiles(unit, /^port23-timed.*\.json$/).map((entries) =>
      entries.map(({ t, after, line }) => ({ text: line, query: after, timeMs: t * 1000 })),
    ),
    ...queryLogs.map((entries) =>
      entries.flatMap(({ query, lines }) => lines.map((text) => ({ text, query }))),
    ),
    ...listWireFiles(unit, /^port23.*\.txt$/).map((transcript) =>
      (transcript.match(/[^\r\n]+/g) ?? []).map((text) => ({ text })),
    ),
  ];
  return {
    transcripts: transcripts.filter((lines) => lines.length > 0),
    silentQueries: queryLogs
      .flat()
      .flatMap(({ query, lines }) => (lines.length > 0 ? [] : [query])),
  };
}

export function listRecordedLines({ transcripts }: ControlRecording): string[] {
  return transcripts.flat().map(({ text }) => text);
}

function isReplyLine(query: string, line: string): boolean {
  if (query === 'OPSML ?') return line.startsWith('OPSML ');
  return SINGLE_VALUE_PATTERNS[query]?.test(line) ?? line.startsWith(query.replace(/ ?\?$/, ''));
}

/** The reply to `query` in the first transcript that has one, with the lines that came with it. */
export function findReply({ transcripts }: ControlRecording, query: string): RecordedLine[] {
  const transcript = transcripts.find((lines) =>
    lines.some(({ text }) => isReplyLine(query, text)),
  );
  if (transcript === undefined) return [];
  const ownLines = transcript.filter(({ text }) => isReplyLine(query, text));
  const replyLines = new Set(query in SINGLE_VALUE_PATTERNS ? ownLines.slice(0, 1) : ownLines);
  return transcript.filter(
    (line) => replyLines.has(line) || (line.query === query && !isReplyLine(query, line.text)),
  );
}
