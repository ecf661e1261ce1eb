import { useServices } from '../runtime/runtime-context';
import { useSubscribedValue } from '../runtime/use-observable';

/** Read again on each return to the foreground, because the switch is in the system's settings. */
export function useIs24HourClock(): boolean {
  const { isForeground, is24HourClock } = useServices();
  return useSubscribedValue(isForeground.subscribe, is24HourClock);
}
