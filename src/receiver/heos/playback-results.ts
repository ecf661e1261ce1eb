import type { ActionResult } from '../../domain/action';
import type { PlaybackCommand } from '../../domain/now-playing';
import { HEOS_ERROR_IDS } from '../../protocol/heos/heos-commands';
import type { HeosReply } from '../../protocol/heos/parse-heos-line';

const MESSAGES: Record<PlaybackCommand, { success: string; phrase: string }> = {
  play: { success: 'Playing.', phrase: 'play' },
  pause: { success: 'Paused.', phrase: 'pause' },
  stop: { success: 'Stopped.', phrase: 'stop' },
  next: { success: 'Skipped to the next track.', phrase: 'skip ahead' },
  previous: { success: 'Went back a track.', phrase: 'skip back' },
};

export const NO_PLAYER_RESULT: ActionResult = {
  isSuccess: false,
  message: "The receiver's music player isn't answering. Try again in a moment.",
};

export function createUnsupportedResult(command: PlaybackCommand): ActionResult {
  return { isSuccess: false, message: `This source can't ${MESSAGES[command].phrase}.` };
}

/** `reply` is null if none arrived. */
export function createPlaybackResult(
  command: PlaybackCommand,
  reply: HeosReply | null,
): ActionResult {
  if (reply === null) return NO_PLAYER_RESULT;
  const { success, phrase } = MESSAGES[command];
  switch (reply.errorId) {
    case null:
      return { isSuccess: true, message: success };
    case HEOS_ERROR_IDS.optionUnsupported:
      return createUnsupportedResult(command);
    case HEOS_ERROR_IDS.skipLimitReached:
      return { isSuccess: false, message: "You've reached this station's skip limit." };
    case HEOS_ERROR_IDS.cannotPlay:
      return { isSuccess: false, message: "The receiver can't play this right now." };
    default:
      return { isSuccess: false, message: `The receiver couldn't ${phrase}. Try again.` };
  }
}
