import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import { Banner } from '../../components/banner';
import { Sheet } from '../../components/sheet';
import { StatusView } from '../../components/status-view';
import { getDefaultSleepMaxMinutes } from '../../receiver/receiver-facts';
import { ConnectionBanner } from '../connection/connection-banner';
import { useIsHttpControl } from '../connection/use-is-http-control';
import { useClientState, useIsConnected } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { StandbyStatus, useIsInStandby } from '../zones/standby-status';
import { SleepControls } from './sleep-controls';
import { SleepReadout } from './sleep-readout';

function SleepContent(): ReactElement {
  const isConnected = useIsConnected();
  const isInStandby = useIsInStandby();
  const isHttpControl = useIsHttpControl();
  const isProbed = useClientState(({ probeStage }) => probeStage === 'complete');
  const maxMinutes = useReceiver(({ capabilities }) => capabilities.sleepMaxMinutes);
  const hasDbScale = useReceiver(({ capabilities }) => capabilities.hasDbScale);

  if (isInStandby) return <StandbyStatus message="Turn the receiver on to set a timer." />;
  if (maxMinutes === 0 && isConnected && isProbed && !isHttpControl) {
    return (
      <StatusView
        isCompact
        icon={TimerOff}
        color="textSecondary"
        title="No sleep timer"
        message="This receiver doesn’t let apps set one. Try the Sleep button on its own remote."
      />
    );
  }
  return (
    <>
      <ConnectionBanner />
      {isHttpControl && (
        <Banner
          tone="warning"
          icon={MonitorSmartphone}
          title="Not available right now"
          message="Another app is controlling the receiver."
        />
      )}
      <SleepReadout />
      <SleepControls
        maxMinutes={maxMinutes || getDefaultSleepMaxMinutes(hasDbScale)}
        isDisabled={!isConnected || isHttpControl || maxMinutes === 0}
      />
    </>
  );
}

export function SleepSheet(): ReactElement {
  return (
    <Sheet title="Sleep timer">
      <SleepContent />
    </Sheet>
  );
}
