import { getNextNightBoundary, isNightModeActive } from '../domain/night-mode';
import { ObservableValue } from '../domain/observable';
import type { AppStore } from '../storage/app-store';
import { getPreferences } from '../storage/preferences';

/** Picks up a changed clock or time zone. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/**
 * Publishes to the screens whether Night Mode is active. The volume limit does not depend on it: that is
 * computed from the clock at each write.
 */
export class NightModeClock {
  readonly isActive = new ObservableValue(false);
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: AppStore) {}

  /** With `shouldFollowSchedule`, it also updates itself at each boundary. */
  updateValue(shouldFollowSchedule: boolean): void {
    clearTimeout(this.timer);
    const preferences = getPreferences(this.store);
    const nowMs = Date.now();
    const boundaryAt = getNextNightBoundary(preferences, nowMs);
    if (shouldFollowSchedule && boundaryAt !== null) {
      const delayMs = Math.min(MAX_CHECK_INTERVAL_MS, boundaryAt - nowMs);
      this.timer = setTimeout(() => this.updateValue(true), delayMs);
    }
    this.isActive.setState(isNightModeActive(preferences, nowMs));
  }
}
