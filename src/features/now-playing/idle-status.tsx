import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';

import { StatusView } from '../../components/status-view';
import { useSession } from '../runtime/runtime-context';
import { useIsConnected } from '../runtime/use-client-state';
import { useSelectedState } from '../runtime/use-observable';
import { useReceiver } from '../runtime/use-stored';

function useIdleText(): { title: string; message: string } {
  const isConnected = useIsConnected();
  const hasHeos = useReceiver((receiver) => receiver.capabilities.hasHeos);
  const hasPlayer = useSelectedState(useSession().heos, (state) => state.playerId !== null);
  if (!isConnected) {
    return {
      title: 'Waiting for the receiver',
      message: 'What’s playing appears here once it’s connected.',
    };
  }
  if (!hasHeos) {
    return {
      title: 'No track details',
      message: 'Titles and cover art need a receiver with HEOS. Everything else works as usual.',
    };
  }
  if (!hasPlayer) {
    return {
      title: 'Waiting for HEOS',
      message: 'The receiver’s music player isn’t answering yet. Everything else works as usual.',
    };
  }
  return {
    title: 'Nothing playing',
    message: 'Start some music from the HEOS app, AirPlay, Spotify or Bluetooth.',
  };
}

/** Says why there is no track to show. */
export function IdleStatus(): ReactElement {
  return <StatusView isCentered icon={Music} {...useIdleText()} />;
}
