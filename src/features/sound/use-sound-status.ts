import type { ClientState } from '../../receiver/client-state';
import { useClientState } from '../runtime/use-client-state';

/** `offline` still has values to show, from before the connection was lost; `unreachable` has none. */
export type SoundStatus = 'ready' | 'offline' | 'unreachable' | 'http' | 'standby' | 'loading';

function getSoundStatus(state: ClientState): SoundStatus {
  const { connection, displayed } = state;
  const hasValues = Object.keys({ ...displayed.settings, ...displayed.channelTrims }).length > 0;
  if (connection.status === 'unreachable' || connection.status === 'busy') {
    return hasValues ? 'offline' : 'unreachable';
  }
  if (connection.status !== 'connected') return hasValues ? 'offline' : 'loading';
  if (connection.transport === 'http') return 'http';
  if (displayed.zones.main.power === false || state.isTurningOn) return 'standby';
  return hasValues || state.probeStage === 'complete' ? 'ready' : 'loading';
}

export function useSoundStatus(): SoundStatus {
  return useClientState(getSoundStatus);
}

/** A snapshot needs every value, so it also waits for the current connection's probe. */
export function useCanCaptureSound(): boolean {
  return useClientState(
    (state) => getSoundStatus(state) === 'ready' && state.probeStage === 'complete',
  );
}
