import {
  getPositionMs,
  type NowPlayingMedia,
  type NowPlayingState,
  type PlaybackProgress,
  type PlayState,
} from '../../domain/now-playing';

/** The progress of one track is never shown for another. */
export function applyMedia(state: NowPlayingState, media: NowPlayingMedia | null): NowPlayingState {
  const isSameTrack = media?.artCacheKey === state.media?.artCacheKey;
  return { ...state, media, progress: isSameTrack ? state.progress : null };
}

/** Restates the position at `now`, so that time spent paused is not counted as played. */
export function applyPlayState(
  state: NowPlayingState,
  playState: PlayState,
  now: number,
): NowPlayingState {
  if (playState === state.playState) return state;
  if (state.progress === null || playState === 'stop') {
    return { ...state, playState, progress: null };
  }
  const positionMs = getPositionMs(state.progress, state.playState, now);
  return { ...state, playState, progress: { ...state.progress, positionMs, reportedAt: now } };
}

export function applyProgress(state: NowPlayingState, progress: PlaybackProgress): NowPlayingState {
  const { positionMs, durationMs } = progress;
  const isValid = durationMs > 0 && positionMs >= 0 && positionMs <= durationMs;
  return { ...state, progress: isValid && state.media?.hasProgress ? progress : null };
}
