import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down to `endsAt` (epoch milliseconds), rounding up. Null gives 0 and runs no timer. */
export function useRemainingSeconds(endsAt: number | null): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      if (endsAt === null) return () => {};
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    endsAt === null ? 0 : Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
  );
}
