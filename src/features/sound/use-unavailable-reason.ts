import { useIsHttpControl } from '../connection/use-is-http-control';
import { useIsConnected } from '../runtime/use-client-state';
import { useIsInStandby } from '../zones/standby-status';

export type UnavailableReason = 'disconnected' | 'http' | 'standby';

/** Why values that need port 23 and a powered main zone cannot be read; null when they can. */
export function useUnavailableReason(): UnavailableReason | null {
  const isConnected = useIsConnected();
  const isHttpControl = useIsHttpControl();
  const isInStandby = useIsInStandby();
  if (!isConnected) return 'disconnected';
  if (isHttpControl) return 'http';
  return isInStandby ? 'standby' : null;
}
