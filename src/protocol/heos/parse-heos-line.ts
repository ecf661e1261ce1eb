import type { NowPlayingMedia, PlayState } from '../../domain/now-playing';
import { HEOS_ERROR_IDS } from './heos-commands';
import { readInteger, readObject, readString } from './heos-values';
import { parseMedia } from './parse-media';

export interface HeosPlayer {
  playerId: number;
  host: string;
  modelName: string;
}

export type HeosReport =
  | { kind: 'players'; players: HeosPlayer[] }
  | { kind: 'playersChanged' }
  | { kind: 'mediaChanged' }
  | { kind: 'playbackError' }
  | { kind: 'media'; media: NowPlayingMedia | null }
  /** `playState` is null while the player is between two states. */
  | { kind: 'playState'; playState: PlayState | null }
  | { kind: 'progress'; positionMs: number; durationMs: number };

export interface HeosReply {
  path: string;
  /** Null on success. */
  errorId: number | null;
}

/** An interim reply, an unknown event and an invalid line have neither `reply` nor `report`. */
export interface HeosMessage {
  /** Present if the line is the final answer to a command. */
  reply: HeosReply | null;
  report: HeosReport | null;
  /** The player that the line names, if any. */
  playerId: number | null;
}

const INTERIM_MESSAGE_PREFIX = 'command under process';
const PLAY_STATES: PlayState[] = ['play', 'pause', 'stop'];

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

function parseParameters(message: string): Map<string, string> {
  return new Map(
    message.split('&').map((pair) => {
      const [key = '', value = ''] = pair.split('=');
      return [key.trim(), value.trim()];
    }),
  );
}

function parsePlayers(payload: unknown): HeosPlayer[] {
  if (!Array.isArray(payload)) return [];
  return payload.flatMap((entry) => {
    const { pid, ip, model } = readObject(entry);
    const playerId = readInteger(pid);
    return playerId === null
      ? []
      : [{ playerId, host: readString(ip), modelName: readString(model) }];
  });
}

function parseReport(
  path: string,
  parameters: Map<string, string>,
  payload: unknown,
): HeosReport | null {
  switch (path) {
    case 'player/get_players':
      return { kind: 'players', players: parsePlayers(payload) };
    case 'player/get_now_playing_media':
      return { kind: 'media', media: parseMedia(payload) };
    case 'player/get_play_state':
    case 'event/player_state_changed': {
      const playState = PLAY_STATES.find((state) => state === parameters.get('state')) ?? null;
      return { kind: 'playState', playState };
    }
    case 'event/player_now_playing_progress':
      return {
        kind: 'progress',
        positionMs: readInteger(parameters.get('cur_pos')) ?? 0,
        durationMs: readInteger(parameters.get('duration')) ?? 0,
      };
    case 'event/player_now_playing_changed':
      return { kind: 'mediaChanged' };
    case 'event/player_playback_error':
      return { kind: 'playbackError' };
    case 'event/players_changed':
      return { kind: 'playersChanged' };
    default:
      return null;
  }
}

/** Never throws. */
export function parseHeosLine(line: string): HeosMessage {
  const { heos, payload } = readObject(parseJson(line));
  const header = readObject(heos);
  const path = readString(header.command);
  const message = readString(header.message);
  const parameters = parseParameters(message);
  const playerId = readInteger(parameters.get('pid'));

  if (path === '' || message.startsWith(INTERIM_MESSAGE_PREFIX)) {
    return { reply: null, report: null, playerId };
  }
  if (path.startsWith('event/')) {
    return { reply: null, report: parseReport(path, parameters, payload), playerId };
  }
  if (readString(header.result) !== 'success') {
    const errorId = readInteger(parameters.get('eid')) ?? HEOS_ERROR_IDS.internalError;
    return { reply: { path, errorId }, report: null, playerId };
  }
  const report = parseReport(path, parameters, payload);
  return { reply: { path, errorId: null }, report, playerId };
}
