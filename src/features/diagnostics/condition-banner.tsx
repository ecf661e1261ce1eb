import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import type { ReceiverCondition } from '../../actions/diagnostics/diagnostic-report';
import { Banner } from '../../components/banner';
import { InlineMessage } from '../../components/inline-message';
import { ConnectionBanner } from '../connection/connection-banner';
import { useClientState } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';

/** Says what the report lacks in `condition`, and how to complete it. */
export function ConditionBanner({
  condition,
}: {
  condition: ReceiverCondition;
}): ReactElement | null {
  const executeAction = useExecuteAction();
  const isTurningOn = useClientState((state) => state.isTurningOn);
  if (isTurningOn) return <Banner tone="info" title="Turning on…" isBusy />;
  switch (condition) {
    case 'on':
      return null;
    case 'standby':
      return (
        <Banner
          tone="warning"
          icon={Power}
          title="Receiver in standby"
          message="Turn it on for a full report."
          action={{
            label: 'Turn on',
            onPress: () => void executeAction({ type: 'setPower', zone: 'main', isOn: true }),
          }}
        />
      );
    case 'http':
      return (
        <>
          <Banner
            tone="warning"
            icon={MonitorSmartphone}
            title="Another app is controlling the receiver."
          />
          <InlineMessage
            tone="info"
            message="The receiver’s answers are missing. Close the other app for a full report."
          />
        </>
      );
    case 'unreachable':
      return (
        <>
          <ConnectionBanner />
          <InlineMessage
            tone="info"
            message="The receiver’s answers and description are missing. You can still share the rest."
          />
        </>
      );
  }
}
