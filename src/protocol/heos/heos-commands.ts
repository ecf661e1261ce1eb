import type { PlaybackCommand } from '../../domain/now-playing';

/** No parameter holds free text, so none needs escaping. */
export type HeosCommand =
  | { path: 'system/heart_beat' | 'player/get_players' }
  | { path: 'system/register_for_change_events'; enable: 'on' | 'off' }
  | { path: PlayerQueryPath | 'player/play_next' | 'player/play_previous'; pid: number }
  | { path: 'player/set_play_state'; pid: number; state: 'play' | 'pause' | 'stop' };

export type PlayerQueryPath = 'player/get_play_state' | 'player/get_now_playing_media';

/** The `eid` of a failed command. Source: HEOS CLI Protocol Specification 1.17, section 6.2. */
export const HEOS_ERROR_IDS = {
  invalidId: 2,
  dataUnavailable: 4,
  resourceUnavailable: 5,
  internalError: 11,
  previousCommandInProgress: 13,
  cannotPlay: 14,
  optionUnsupported: 15,
  queueFull: 16,
  skipLimitReached: 17,
};

export function createPlaybackCommand(command: PlaybackCommand, pid: number): HeosCommand {
  return command === 'next' || command === 'previous'
    ? { path: `player/play_${command}`, pid }
    : { path: 'player/set_play_state', pid, state: command };
}

/** Returns the request line with its terminator. */
export function encodeHeosCommand({ path, ...parameters }: HeosCommand): string {
  const query = Object.entries<string | number>(parameters)
    .map(([key, value]) => `${key}=${value}`)
    .join('&');
  return `heos://${path}${query === '' ? '' : '?'}${query}\r\n`;
}
