import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '../../components/icon-button';
import type { ZoneId } from '../../domain/zones';
import { useServices } from '../runtime/runtime-context';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';

/** `capabilities` describes only the main zone; a stereo receiver's Zone 2 has no mute. */
function useHasMute(zone: ZoneId): boolean {
  const isMuteKnown = useDisplayedState((state) => state.zones[zone].mute !== null);
  return useReceiver(({ capabilities, mode }) =>
    zone === 'main' ? capabilities.hasMute : isMuteKnown || mode !== 'experimental',
  );
}

interface MuteButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'label' | 'shape' | 'size'
> {
  zone: ZoneId;
}

/** Renders nothing if `zone` has no mute. */
export function MuteButton({ zone, ...buttonProps }: MuteButtonProps): ReactElement | null {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const hasMute = useHasMute(zone);
  const isMuted = useDisplayedState((state) => state.zones[zone].mute === true);
  if (!hasMute) return null;

  function toggleMute(): void {
    haptics.playStep();
    void executeAction({ type: 'setMute', zone, isMuted: !isMuted });
  }

  return (
    <IconButton
      {...buttonProps}
      icon={VolumeX}
      role="switch"
      variant={isMuted && isConnected ? 'danger' : 'filled'}
      isSelected={isMuted}
      isDisabled={!isConnected}
      onPress={toggleMute}
    />
  );
}
