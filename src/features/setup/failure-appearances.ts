import type { LucideIcon } from 'lucide-react-native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { FailureCause } from './use-connection-test';

interface FailureAppearance {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const FAILURE_APPEARANCES: Record<FailureCause, FailureAppearance> = {
  unreachable: {
    icon: Unplug,
    title: 'Receiver unreachable',
    message: 'Nothing answered at this address.',
  },
  busy: {
    icon: MonitorSmartphone,
    title: 'The receiver is busy',
    message: 'Another app is controlling the receiver.',
  },
  noWifi: {
    icon: WifiOff,
    title: 'No Wi-Fi',
    message: 'Join the same Wi-Fi as your receiver.',
  },
  permissionDenied: {
    icon: ShieldAlert,
    // The no-break spaces keep "off" from wrapping alone.
    title: 'Local Network access\u00a0is\u00a0off',
    message: 'Turn it on for this app, so that it can reach your receiver.',
  },
};
