import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '../../components/banner';
import { useServices, useSession } from '../runtime/runtime-context';
import { useClientState } from '../runtime/use-client-state';
import { useRemainingSeconds } from '../runtime/use-remaining-seconds';
import { useReceiver } from '../runtime/use-stored';
import { useNetworkProblem } from './use-network-problem';

/** Reached about 15 s after the connection is lost. */
const HINT_FAILURE_COUNT = 4;

export function useHasConnectionFailed(): boolean {
  return useClientState(
    ({ connection }) => connection.status === 'unreachable' || connection.status === 'busy',
  );
}

function FailureBanner(): ReactElement {
  const { openSystemSettings } = useServices();
  const { client } = useSession();
  const { status, retryAt, failureCount } = useClientState((state) => state.connection);
  const isDemo = useReceiver((receiver) => receiver.mode === 'demo');
  const networkProblem = useNetworkProblem();
  const remainingSeconds = useRemainingSeconds(retryAt);
  const retryAction = { label: 'Retry', onPress: () => client.retryNow() };
  const retryText =
    remainingSeconds > 0 ? `Trying again in ${remainingSeconds} s` : 'Trying again…';

  if (!isDemo && networkProblem === 'noWifi') {
    return (
      <Banner
        tone="danger"
        icon={WifiOff}
        title="Join the same Wi-Fi as your receiver."
        action={retryAction}
      />
    );
  }
  if (!isDemo && networkProblem === 'permissionDenied') {
    return (
      <Banner
        tone="danger"
        icon={ShieldAlert}
        title="Local Network access is off"
        message="Turn it on for this app"
        action={{ label: 'Allow', onPress: () => void openSystemSettings() }}
      />
    );
  }
  if (status === 'busy') {
    return (
      <Banner
        tone="danger"
        icon={MonitorSmartphone}
        title="Another app is controlling the receiver."
        action={retryAction}
      />
    );
  }
  const hint = 'Restart it, or set its Network Control to Always On.';
  const message = failureCount >= HINT_FAILURE_COUNT && !isDemo ? hint : retryText;
  return (
    <Banner
      tone="danger"
      icon={Unplug}
      title="Receiver unreachable"
      message={message}
      action={retryAction}
    />
  );
}

/** Says why the receiver cannot be controlled; renders nothing while it can, or is connecting. */
export function ConnectionBanner(): ReactElement | null {
  return useHasConnectionFailed() ? <FailureBanner /> : null;
}
