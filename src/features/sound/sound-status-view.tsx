import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusView } from '../../components/status-view';
import { useReceiver } from '../runtime/use-stored';
import { StandbyStatus } from '../zones/standby-status';
import type { SoundStatus } from './use-sound-status';

interface SoundStatusViewProps {
  status: Exclude<SoundStatus, 'ready' | 'offline'>;
}

/** Replaces the sound controls while they have no values to act on. */
export function SoundStatusView({ status }: SoundStatusViewProps): ReactElement {
  const name = useReceiver((receiver) => receiver.name);
  if (status === 'standby') {
    return (
      <View style={styles.centered}>
        <StandbyStatus message={`Turn on ${name} to adjust its sound.`} />
      </View>
    );
  }
  const viewProps = {
    loading: { icon: SlidersHorizontal, title: 'Reading sound settings…', isPulsing: true },
    http: {
      icon: MonitorSmartphone,
      title: 'Another app is controlling the receiver',
      message: 'Close that app to adjust the sound. Volume, inputs and sound modes still work.',
    },
    unreachable: {
      icon: SlidersHorizontal,
      color: 'textSecondary' as const,
      title: 'Waiting for the receiver',
      message: `Sound settings appear once ${name} answers.`,
    },
  };
  return <StatusView isCompact isCentered {...viewProps[status]} />;
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
