import Power from 'lucide-react-native/icons/power';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { LargeHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { listZoneIds, ZONE_IDS } from '../../domain/zones';
import { ConnectionBanner } from '../connection/connection-banner';
import { useClientState, useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';
import { listSilentZones } from './zone-availability';
import { SilentZoneCard, ZoneCard } from './zone-card';

function AllOffButton(): ReactElement {
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const isAnyZoneOn = useDisplayedState(({ zones }) => ZONE_IDS.some((zone) => zones[zone].power));
  return (
    <Button
      label="All off"
      icon={Power}
      variant="secondary"
      size="small"
      isDisabled={!isConnected || !isAnyZoneOn}
      onPress={() => void executeAction({ type: 'turnAllZonesOff' })}
    />
  );
}

export function ZonesScreen(): ReactElement {
  const zoneCount = useReceiver((receiver) => receiver.capabilities.zoneCount);
  const isExperimental = useReceiver((receiver) => receiver.mode === 'experimental');
  const hasConnectedBefore = useReceiver((receiver) => receiver.lastSeenAt !== null);
  const silentZones = useClientState((state) => listSilentZones(state, zoneCount));
  // Without a verified profile, a silent zone may not exist at all.
  const zones = listZoneIds(zoneCount).filter(
    (zone) => !(isExperimental && silentZones.includes(zone)),
  );
  return (
    <Screen
      header={<LargeHeader title="Zones">{zones.length > 1 && <AllOffButton />}</LargeHeader>}
    >
      <ConnectionBanner />
      {zones.map((zone) =>
        silentZones.includes(zone) ? (
          <SilentZoneCard key={zone} zone={zone} />
        ) : (
          <ZoneCard key={zone} zone={zone} />
        ),
      )}
      {zones.length === 1 && hasConnectedBefore && (
        <StatusView
          isCompact
          isCentered
          icon={Speaker}
          title="One zone"
          message="This receiver plays in one room, so there are no other zones to control."
        />
      )}
    </Screen>
  );
}
