import { useHasConnectionFailed } from '../connection/connection-banner';
import { useClientState, useDisplayedState } from '../runtime/use-client-state';
import { type UnavailableReason, useUnavailableReason } from './use-unavailable-reason';

/** `stale` has values from before the connection was lost; `disconnected` has none. */
export type SoundStatus = 'ready' | 'stale' | 'loading' | UnavailableReason;

function useIsProbeComplete(): boolean {
  return useClientState(({ probeStage }) => probeStage === 'complete');
}

export function useSoundStatus(): SoundStatus {
  const unavailableReason = useUnavailableReason();
  const hasConnectionFailed = useHasConnectionFailed();
  const isProbeComplete = useIsProbeComplete();
  const hasValues = useDisplayedState(
    ({ settings, channelTrims }) => Object.keys({ ...settings, ...channelTrims }).length > 0,
  );
  if (unavailableReason === 'disconnected') {
    if (hasValues) return 'stale';
    return hasConnectionFailed ? 'disconnected' : 'loading';
  }
  return unavailableReason ?? (hasValues || isProbeComplete ? 'ready' : 'loading');
}

export function hasSoundValues(status: SoundStatus): status is 'ready' | 'stale' {
  return status === 'ready' || status === 'stale';
}

/** A snapshot needs every value, so it also waits for the current connection's probe. */
export function useCanCaptureSound(): boolean {
  const isProbeComplete = useIsProbeComplete();
  return useSoundStatus() === 'ready' && isProbeComplete;
}
