import Hourglass from 'lucide-react-native/icons/hourglass';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusView } from '../../components/status-view';
import { useReceiver } from '../runtime/use-stored';
import { StandbyStatus } from '../zones/standby-status';
import type { UnavailableReason } from './use-unavailable-reason';

interface UnavailableViewProps {
  reason: UnavailableReason;
  /** What the user came to do, as a verb phrase such as "adjust the sound". */
  purpose: string;
}

export function UnavailableView({ reason, purpose }: UnavailableViewProps): ReactElement {
  const name = useReceiver((receiver) => receiver.name);
  return (
    <View style={styles.centered}>
      {reason === 'standby' && <StandbyStatus message={`Turn on ${name} to ${purpose}.`} />}
      {reason === 'http' && (
        <StatusView
          isCompact
          icon={MonitorSmartphone}
          title="Another app is controlling the receiver"
          message={`Close that app to ${purpose}. Volume, inputs and sound modes still work.`}
        />
      )}
      {reason === 'disconnected' && (
        <StatusView
          isCompact
          icon={Hourglass}
          color="textSecondary"
          title="Waiting for the receiver"
          message={`You can ${purpose} once ${name} answers.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
