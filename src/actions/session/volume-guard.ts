const MAX_CORRECTION_COUNT = 3;
const CORRECTION_WINDOW_MS = 60_000;

/** Rations the volume guard's corrections, so that it never fights a person with a remote. */
export class VolumeGuard {
  private correctionTimes: number[] = [];
  private pauseCount = 0;
  private hasGivenUp = false;

  /** Pauses the guard until the returned function is called. */
  pauseGuard(): () => void {
    this.pauseCount += 1;
    return () => {
      this.pauseCount -= 1;
    };
  }

  /**
   * Called when another controller raises the volume above the limit. Once the guard has given up,
   * it stays out until the volume crosses the limit from below and the minute has passed.
   */
  decideOnIncrease(wasAboveLimit: boolean): 'correct' | 'giveUp' | 'ignore' {
    if (this.pauseCount > 0 || (this.hasGivenUp && wasAboveLimit)) return 'ignore';
    const nowMs = Date.now();
    this.correctionTimes = this.correctionTimes.filter(
      (time) => nowMs - time < CORRECTION_WINDOW_MS,
    );
    const hadGivenUp = this.hasGivenUp;
    this.hasGivenUp = this.correctionTimes.length >= MAX_CORRECTION_COUNT;
    if (this.hasGivenUp) return hadGivenUp ? 'ignore' : 'giveUp';
    this.correctionTimes.push(nowMs);
    return 'correct';
  }
}
