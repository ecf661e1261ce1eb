import { formatDuration } from '../../domain/duration-format';
import { useDisplayedState } from '../runtime/use-client-state';
import { useRemainingSeconds } from '../runtime/use-remaining-seconds';

/** 0 when the timer is off or has run out. Re-renders every second while it runs. */
export function useSleepRemainingSeconds(): number {
  return useRemainingSeconds(useDisplayedState((state) => state.sleepEndsAt));
}

/** For example "28:41"; null when the timer is off or has run out. */
export function useSleepCountdownText(): string | null {
  const remainingSeconds = useSleepRemainingSeconds();
  return remainingSeconds === 0 ? null : formatDuration(remainingSeconds);
}
