import type { NowPlayingMedia } from '../../domain/now-playing';

interface MediaText {
  title: string;
  /** The remaining fields, most specific first. */
  details: string[];
}

/** Any field can be null, so the first one present is the title, else `inputName` is. */
export function getMediaText(media: NowPlayingMedia, inputName: string): MediaText {
  const fields = [media.title ?? media.station, media.artist, media.station, media.album];
  const [title = inputName, ...details] = new Set(fields.filter((field) => field !== null));
  return { title, details };
}
