const MAX_CORRECTION_COUNT = 3;
const CORRECTION_WINDOW_MS = 60_000;

/** Rate-limits the volume guard's corrections, so that another controller can override it. */
export class VolumeGuard {
  private correctionTimes: number[] = [];
  private pauseCount = 0;
  private isSuspended = false;

  /** Pauses the guard until the returned function is called. */
  pauseGuard(): () => void {
    this.pauseCount += 1;
    return () => {
      this.pauseCount -= 1;
    };
  }

  /**
   * Called when another controller raises the volume above the limit. A suspended guard resumes
   * when the volume crosses the limit from below after `CORRECTION_WINDOW_MS` has passed.
   */
  decideOnIncrease(wasAboveLimit: boolean): 'correct' | 'suspend' | 'ignore' {
    if (this.pauseCount > 0 || (this.isSuspended && wasAboveLimit)) return 'ignore';
    const nowMs = Date.now();
    this.correctionTimes = this.correctionTimes.filter(
      (time) => nowMs - time < CORRECTION_WINDOW_MS,
    );
    const wasSuspended = this.isSuspended;
    this.isSuspended = this.correctionTimes.length >= MAX_CORRECTION_COUNT;
    if (this.isSuspended) return wasSuspended ? 'ignore' : 'suspend';
    this.correctionTimes.push(nowMs);
    return 'correct';
  }
}
