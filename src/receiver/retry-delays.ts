const RETRY_DELAYS_MS = [0, 5_000, 10_000, 20_000];
const MAX_RETRY_DELAY_MS = 30_000;

/** `failureCount` includes the failure that has just happened. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
