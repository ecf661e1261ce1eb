import type { VolumeControlProps } from '../../components/volume/use-volume-control';
import type { ZoneId } from '../../domain/zones';
import { useServices } from './runtime-context';
import { useClientState, useDisplayedState } from './use-client-state';
import { useExecuteAction } from './use-execute-action';
import { useIsNightModeActive, useReceiver, useVolumeLimit, useVolumeUnit } from './use-stored';

/** A relative change needs a volume that the current connection has confirmed. */
export function useIsVolumeAdjustable(zone: ZoneId): boolean {
  return useClientState(
    ({ connection, reportedKeys, isTurningOn }) =>
      connection.status === 'connected' && reportedKeys.has(`${zone}.volume`) && !isTurningOn,
  );
}

/** The props of a dial or fader for `zone`. Call it in a small component: it follows the volume. */
export function useZoneVolume(zone: ZoneId): Omit<VolumeControlProps, 'label'> {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const { limitRaw, stepRaw } = useVolumeLimit(zone);
  return {
    volumeRaw: useDisplayedState((state) => state.zones[zone].volumeRaw),
    isMuted: useDisplayedState((state) => state.zones[zone].mute === true),
    maxRaw: useReceiver((receiver) => receiver.capabilities.volumeMaxRaw),
    limitRaw,
    stepRaw,
    unit: useVolumeUnit(),
    isNightMode: useIsNightModeActive(),
    isDisabled: !useIsVolumeAdjustable(zone),
    onChange: (volumeRaw) => void executeAction({ type: 'setVolume', zone, volumeRaw }),
    onStep: haptics.playStep,
    onLimit: haptics.playLimit,
  };
}
