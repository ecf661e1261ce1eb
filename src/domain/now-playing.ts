import { FOLLOW_MAIN_INPUT_CODE } from './inputs';
import { ZONE_IDS, type ZoneId, type ZoneState } from './zones';

export type PlaybackCommand = 'play' | 'pause' | 'stop' | 'next' | 'previous';
export type PlayState = 'play' | 'pause' | 'stop';

/** A null text field is empty, missing or a placeholder in the receiver's report. */
export interface NowPlayingMedia {
  title: string | null;
  artist: string | null;
  album: string | null;
  station: string | null;
  /** An `https:`, local `http:` or `demo-art:` URL. */
  artUrl: string | null;
  /** To try once if `artUrl` fails to load: the same URL without the HEOS escapes, if it has any. */
  fallbackArtUrl: string | null;
  /** Identifies the track and its URL, because some servers reuse one URL for every track. */
  artCacheKey: string;
  supportedCommands: PlaybackCommand[];
  /** False for live radio, Bluetooth and AirPlay, whose reported position is invalid. */
  hasProgress: boolean;
  /** A physical input, which HEOS reports as a station that always plays. */
  isExternalInput: boolean;
}

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
  /** Epoch milliseconds at which `positionMs` held. */
  reportedAt: number;
}

export interface NowPlayingState {
  media: NowPlayingMedia | null;
  playState: PlayState;
  progress: PlaybackProgress | null;
  /** Null until the receiver's own HEOS player is found on the current connection. */
  playerId: number | null;
}

export const EMPTY_NOW_PLAYING_STATE: NowPlayingState = {
  media: null,
  playState: 'stop',
  progress: null,
  playerId: null,
};

const NETWORK_INPUT_CODES = ['NET', 'BT'];
/** A CD receiver plays its disc through HEOS; on an AV receiver `CD` is a physical input. */
const CD_RECEIVER_NETWORK_INPUT_CODES = [...NETWORK_INPUT_CODES, 'CD'];

/** The first zone that is on and plays a network input. */
export function findPlayingZone(
  zones: Record<ZoneId, ZoneState>,
  hasDbScale: boolean,
): ZoneId | null {
  const networkInputCodes = hasDbScale ? NETWORK_INPUT_CODES : CD_RECEIVER_NETWORK_INPUT_CODES;
  const playingZone = ZONE_IDS.find(
    (zone) =>
      zones[zone].power === true &&
      networkInputCodes.includes(getPlayedInputCode(zones, zone) ?? ''),
  );
  return playingZone ?? null;
}

/** Resolves "Same as main zone" to the main zone's input. */
export function getPlayedInputCode(zones: Record<ZoneId, ZoneState>, zone: ZoneId): string | null {
  const { inputCode } = zones[zone];
  return inputCode === FOLLOW_MAIN_INPUT_CODE ? zones.main.inputCode : inputCode;
}

/** HEOS keeps its last track after an input change and in standby, so the zones decide. */
export function isNowPlayingVisible(
  { media }: Pick<NowPlayingState, 'media'>,
  zones: Record<ZoneId, ZoneState>,
  hasDbScale: boolean,
): boolean {
  return media !== null && !media.isExternalInput && findPlayingZone(zones, hasDbScale) !== null;
}

/** The position at the epoch time `now`; it advances between reports only during playback. */
export function getPositionMs(
  { positionMs, durationMs, reportedAt }: PlaybackProgress,
  playState: PlayState,
  now: number,
): number {
  const elapsedMs = playState === 'play' ? Math.max(0, now - reportedAt) : 0;
  return Math.min(positionMs + elapsedMs, durationMs);
}
