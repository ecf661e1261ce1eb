import { useEffect, useState } from 'react';

import type { TrafficEntry } from '../../receiver/traffic-log';
import { useSession } from '../runtime/runtime-context';

/** A flood of lines causes at most one render in this interval. */
const RENDER_INTERVAL_MS = 100;

/** The log's entries, newest first. They stay as they are while `isFollowing` is false. */
export function useTrafficEntries(isFollowing: boolean): TrafficEntry[] {
  const { trafficLog } = useSession().client;
  const [entries, setEntries] = useState(trafficLog.getState);
  useEffect(() => {
    if (!isFollowing) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const scheduleRender = (): void => {
      if (timer !== undefined) return;
      timer = setTimeout(() => {
        timer = undefined;
        setEntries(trafficLog.getState());
      }, RENDER_INTERVAL_MS);
    };
    scheduleRender();
    const unsubscribe = trafficLog.subscribe(scheduleRender);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [trafficLog, isFollowing]);
  return [...entries].reverse();
}
