import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { listPlayingSpeakers } from '../../domain/signal-details';
import { SIGNAL_KEYS } from '../../protocol/control/queries';
import { useSession } from '../runtime/runtime-context';
import { useClientState, useDisplayedState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { type UnavailableReason, useUnavailableReason } from '../sound/use-unavailable-reason';

const REFRESH_INTERVAL_MS = 3_000;

type SignalAvailability = 'available' | 'unsupported' | UnavailableReason;

export function useSignalAvailability(): SignalAvailability {
  const hasSignalDetails = useReceiver((receiver) => receiver.capabilities.hasSignalDetails);
  const isProbing = useClientState(({ probeStage }) => probeStage !== 'complete');
  return useUnavailableReason() ?? (hasSignalDetails || isProbing ? 'available' : 'unsupported');
}

/** The receiver does not report every signal change, so a focused screen polls for them. */
export function useSignalRefresh(): void {
  const { client } = useSession();
  const isFocused = useIsFocused();
  const isAvailable = useSignalAvailability() === 'available';
  const inputCode = useClientState(({ confirmed }) => confirmed.zones.main.inputCode);
  const soundMode = useClientState(({ confirmed }) => confirmed.soundMode);
  useEffect(() => {
    if (!isFocused || !isAvailable) return undefined;
    const refreshSignal = (): void => client.refreshValues([...SIGNAL_KEYS, 'channelTrims']);
    refreshSignal();
    const timer = setInterval(refreshSignal, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, isFocused, isAvailable, inputCode, soundMode]);
}

export function usePlayingSpeakers(): string[] | null {
  const hasGroupReports = useReceiver(({ capabilities }) => capabilities.hasSoundModeGroupReports);
  return useDisplayedState(({ signal, channelTrims }) =>
    listPlayingSpeakers(signal.activeSpeakers, Object.keys(channelTrims), hasGroupReports),
  );
}
