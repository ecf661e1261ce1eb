import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';

import { Sheet } from '../../components/sheet';
import { StatusView } from '../../components/status-view';
import { ConnectionBanner } from '../connection/connection-banner';
import { useIsHttpControl } from '../connection/use-is-http-control';
import { useClientState, useIsConnected } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { StandbyStatus, useIsInStandby } from '../zones/standby-status';
import { MenuKeys } from './menu-keys';

const TITLE = 'Menu';

/** Only port 23 can show that a receiver has a menu, so over HTTP the answer is still open. */
function NoMenuStatus(): ReactElement {
  return useIsHttpControl() ? (
    <StatusView
      isCompact
      icon={MonitorSmartphone}
      title="Not available yet"
      message="Another app is controlling the receiver. Close it once, so that this app can find the menu."
    />
  ) : (
    <StatusView
      isCompact
      icon={Move}
      color="textSecondary"
      title="No on-screen menu"
      message="This receiver has no menu that apps can control. Use its own remote instead."
    />
  );
}

export function MenuRemoteSheet(): ReactElement {
  const isConnected = useIsConnected();
  const isInStandby = useIsInStandby();
  const isProbed = useClientState(({ probeStage }) => probeStage === 'complete');
  const hasMenu = useReceiver((receiver) => receiver.capabilities.hasMenu);

  if (isInStandby) {
    return (
      <Sheet title={TITLE}>
        <StandbyStatus message="Turn the receiver on to use its menu." />
      </Sheet>
    );
  }
  if (!hasMenu && isConnected && isProbed) {
    return (
      <Sheet title={TITLE}>
        <NoMenuStatus />
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLE} subtitle="Setup opens the receiver’s menu on your TV.">
      <ConnectionBanner />
      <MenuKeys isDisabled={!isConnected || !hasMenu} />
    </Sheet>
  );
}
