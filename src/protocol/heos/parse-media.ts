import type { NowPlayingMedia, PlaybackCommand } from '../../domain/now-playing';
import { normalizeArtUrl } from './art-url';
import { decodeEscapes, readInteger, readObject, readString } from './heos-values';

const SOURCE_IDS = {
  pandora: 1,
  rhapsody: 2,
  tuneIn: 3,
  spotify: 4,
  deezer: 5,
  napster: 6,
  iHeartRadio: 7,
  siriusXm: 8,
  localMedia: 1024,
  externalInput: 1027,
};

const LIVE_COMMANDS: PlaybackCommand[] = ['play', 'stop'];
const FORWARD_COMMANDS: PlaybackCommand[] = ['play', 'pause', 'stop', 'next'];
const ALL_COMMANDS: PlaybackCommand[] = [...FORWARD_COMMANDS, 'previous'];

/** Sources: HEOS CLI Protocol Specification 1.17, section 2.1.3; pyheos for Spotify. */
const STATION_COMMANDS_BY_SOURCE_ID: Record<number, PlaybackCommand[]> = {
  [SOURCE_IDS.pandora]: FORWARD_COMMANDS,
  [SOURCE_IDS.rhapsody]: FORWARD_COMMANDS,
  [SOURCE_IDS.spotify]: FORWARD_COMMANDS,
  [SOURCE_IDS.deezer]: FORWARD_COMMANDS,
  [SOURCE_IDS.napster]: FORWARD_COMMANDS,
  [SOURCE_IDS.tuneIn]: LIVE_COMMANDS,
  [SOURCE_IDS.iHeartRadio]: LIVE_COMMANDS,
  [SOURCE_IDS.siriusXm]: LIVE_COMMANDS,
  [SOURCE_IDS.externalInput]: LIVE_COMMANDS,
};

/** What a stream without metadata reports: `Url Stream`, or a bitrate such as `192 kbps mp3`. */
const PLACEHOLDER_PATTERN = /^(url stream|\d+ ?kbps( \w+)?)$/i;

function readText(value: unknown): string | null {
  // Some DLNA servers leave the XML entity in their titles.
  const text = decodeEscapes(readString(value)).replaceAll('&amp;', '&');
  return text === '' || PLACEHOLDER_PATTERN.test(text) ? null : text;
}

function getSupportedCommands(type: string, sourceId: number | null): PlaybackCommand[] {
  if (type === 'song') return ALL_COMMANDS;
  if (sourceId === null) return [];
  return STATION_COMMANDS_BY_SOURCE_ID[sourceId] ?? ALL_COMMANDS;
}

/** Parses the payload of `player/get_now_playing_media`. Returns null if it describes nothing. */
export function parseMedia(payload: unknown): NowPlayingMedia | null {
  const fields = readObject(payload);
  const type = readString(fields.type);
  const sourceId = readInteger(fields.sid);
  const mediaId = readString(fields.mid);
  const title = readText(fields.song);
  const artist = readText(fields.artist);
  const album = readText(fields.album);
  const station = readText(fields.station);
  if (mediaId === '' && (title ?? artist ?? album ?? station) === null) return null;

  const artUrl = normalizeArtUrl(readString(fields.image_url));
  const decodedArtUrl = normalizeArtUrl(decodeEscapes(readString(fields.image_url)));
  const supportedCommands = getSupportedCommands(type, sourceId);
  const isStation = type === 'station';
  const isBluetooth = mediaId === 'Bluetooth';
  const isAirPlay = isStation && sourceId === SOURCE_IDS.localMedia;
  const isInputSource = sourceId === SOURCE_IDS.externalInput || mediaId.startsWith('inputs/');
  return {
    title,
    artist,
    album,
    station: station === title ? null : station,
    artUrl,
    fallbackArtUrl: decodedArtUrl === artUrl ? null : decodedArtUrl,
    artCacheKey: JSON.stringify([mediaId, title, artist, album, artUrl]),
    supportedCommands,
    hasProgress: supportedCommands !== LIVE_COMMANDS && !isBluetooth && !isAirPlay,
    isExternalInput: isStation && isInputSource && !isBluetooth,
  };
}
