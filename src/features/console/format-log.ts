import type { TrafficEntry } from '../../receiver/traffic-log';

/** The local time as `HH:MM:SS`, which has the same width in every locale. */
export function formatLogTime(loggedAt: number): string {
  return new Date(loggedAt).toTimeString().slice(0, 8);
}

export function formatLog(entries: TrafficEntry[]): string {
  return entries
    .map(
      ({ loggedAt, direction, text }) =>
        `${formatLogTime(loggedAt)} ${direction === 'out' ? '>' : '<'} ${text}`,
    )
    .join('\n');
}
