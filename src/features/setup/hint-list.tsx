import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Plug from 'lucide-react-native/icons/plug';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { useServices } from '../runtime/runtime-context';
import type { FailureCause } from './use-connection-test';

const PERMISSION_HINT = {
  icon: ShieldCheck,
  title: 'Allow Local Network access',
  subtitle: 'For this app, in your phone’s settings',
};
const WIFI_HINT = {
  icon: Wifi,
  title: 'Use the receiver’s Wi-Fi',
  subtitle: 'Guest networks and VPNs hide it',
};
const NETWORK_CONTROL_HINT = {
  icon: RadioReceiver,
  title: 'Set Network Control to Always On',
  subtitle: 'On the receiver: Setup › Network',
};
const RESTART_HINT = {
  icon: Plug,
  title: 'Restart the receiver',
  subtitle: 'Unplug it for a minute',
};
const OTHER_APP_HINT = {
  icon: MonitorSmartphone,
  title: 'Close other remote apps',
  subtitle: 'A home automation system counts too',
};
const UNREACHABLE_HINTS = [WIFI_HINT, NETWORK_CONTROL_HINT, RESTART_HINT];

/** What the user can do about `cause`. Renders nothing where its message says it all. */
export function HintList({ cause }: { cause: FailureCause | 'nothingFound' }): ReactElement | null {
  const { openSystemSettings, operatingSystem } = useServices();
  const permissionLink = { ...PERMISSION_HINT, onPress: () => void openSystemSettings() };
  const hintsByCause: Record<typeof cause, ListRowProps[]> = {
    // Android has no Local Network setting for an app that targets an SDK below 37.
    nothingFound:
      operatingSystem === 'ios'
        ? [permissionLink, WIFI_HINT, NETWORK_CONTROL_HINT]
        : UNREACHABLE_HINTS,
    unreachable: UNREACHABLE_HINTS,
    busy: [OTHER_APP_HINT, RESTART_HINT],
    noWifi: [],
    permissionDenied: [],
  };
  const hints = hintsByCause[cause];
  if (hints.length === 0) return null;
  return (
    <ListSection>
      {hints.map((hint) => (
        <ListRow key={hint.title} {...hint} />
      ))}
    </ListSection>
  );
}
