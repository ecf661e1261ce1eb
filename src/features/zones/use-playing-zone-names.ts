import { getZoneName } from '../../domain/zone-names';
import { ZONE_IDS } from '../../domain/zones';
import { useDisplayedState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';

/** The names of Zone 2 and Zone 3 while they are on. */
export function usePlayingZoneNames(): string[] {
  const playingZones = useDisplayedState(({ zones }) =>
    ZONE_IDS.filter((zone) => zone !== 'main' && zones[zone].power === true),
  );
  return useReceiver((receiver) => playingZones.map((zone) => getZoneName(receiver, zone)));
}
