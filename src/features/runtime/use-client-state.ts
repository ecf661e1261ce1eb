import type { ReceiverState } from '../../domain/receiver-state';
import type { ClientState } from '../../receiver/client-state';
import { useSession } from './runtime-context';
import { useSelectedState } from './use-observable';

export function useClientState<Value>(selectValue: (state: ClientState) => Value): Value {
  return useSelectedState(useSession().client, selectValue);
}

/** The confirmed state overlaid with pending values. Select one field where possible. */
export function useDisplayedState<Value>(selectValue: (state: ReceiverState) => Value): Value {
  return useClientState(({ displayed }) => selectValue(displayed));
}

export function useIsConnected(): boolean {
  return useClientState(({ connection }) => connection.status === 'connected');
}
