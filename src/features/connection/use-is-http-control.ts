import { useClientState } from '../runtime/use-client-state';

/** Whether port 23 is taken and the receiver is controlled over HTTP, which has fewer commands. */
export function useIsHttpControl(): boolean {
  return useClientState(
    ({ connection }) => connection.status === 'connected' && connection.transport === 'http',
  );
}
