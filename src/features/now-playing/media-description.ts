import type { NowPlayingMedia } from '../../domain/now-playing';

interface MediaText {
  title: string;
  /** The remaining fields, most specific first. */
  details: string[];
}

/** A live station can be stopped but not paused. */
export function isLiveRadio({ supportedCommands }: NowPlayingMedia): boolean {
  return supportedCommands.includes('stop') && !supportedCommands.includes('pause');
}

/** Any field can be null, so the first one present is the title, else `inputName` is. */
export function getMediaText(media: NowPlayingMedia, inputName: string): MediaText {
  const fields = [media.title ?? media.station, media.artist, media.station, media.album];
  const [title = inputName, ...details] = new Set(fields.filter((field) => field !== null));
  return { title, details };
}
