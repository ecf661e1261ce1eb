import type { ImageSource } from 'expo-image';
import { useState } from 'react';

import nightDriveArt from '../../../assets/demo-art/night-drive.jpg';
import northernLineArt from '../../../assets/demo-art/northern-line.jpg';
import paperBoatsArt from '../../../assets/demo-art/paper-boats.jpg';
import type { NowPlayingMedia } from '../../domain/now-playing';

/** Only the simulated receiver sends this scheme, which no image loader can fetch. */
const DEMO_ART_URL_PATTERN = /^demo-art:/i;
const DEMO_ART_BY_URL = new Map([
  ['demo-art://night-drive', nightDriveArt],
  ['demo-art://northern-line', northernLineArt],
  ['demo-art://paper-boats', paperBoatsArt],
]);

export interface ArtSource {
  /** Null when the track has no art, or every URL has failed. */
  source: ImageSource | number | null;
  /** Changes with the track and with each attempt. */
  attemptKey: string;
  onError: () => void;
}

function getImageSource(url: string | null, cacheKey: string): ArtSource['source'] {
  if (url === null) return null;
  if (DEMO_ART_URL_PATTERN.test(url)) return DEMO_ART_BY_URL.get(url) ?? null;
  return { uri: url, cacheKey };
}

/** Tries `artUrl`, then `fallbackArtUrl`, once each per track. */
export function useArtSource({ artUrl, fallbackArtUrl, artCacheKey }: NowPlayingMedia): ArtSource {
  const [failures, setFailures] = useState({ artCacheKey, count: 0 });
  const attemptIndex = failures.artCacheKey === artCacheKey ? failures.count : 0;
  const url = [artUrl, fallbackArtUrl][attemptIndex] ?? null;
  const attemptKey = `${artCacheKey}${attemptIndex}`;
  return {
    source: getImageSource(url, attemptKey),
    attemptKey,
    onError: () => setFailures({ artCacheKey, count: attemptIndex + 1 }),
  };
}
