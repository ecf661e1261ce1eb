import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepDirection } from '../../components/adjustable';
import { IconButton } from '../../components/icon-button';
import { offsetVolume } from '../../components/volume/drag-math';
import { spacing } from '../../theme/metrics';
import { useServices, useSession } from '../runtime/runtime-context';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useVolumeLimit } from '../runtime/use-stored';
import { useIsVolumeAdjustable } from '../runtime/use-zone-volume';
import { MuteButton } from '../zones/mute-button';
import type { HomeLayout } from './home-layout';
import { MainVolumeControl } from './main-volume-control';

function StepButton({ direction, size }: { direction: StepDirection; size: number }): ReactElement {
  const { haptics } = useServices();
  const { client } = useSession();
  const executeAction = useExecuteAction();
  const isAdjustable = useIsVolumeAdjustable('main');
  const { limitRaw, stepRaw } = useVolumeLimit('main');

  function stepVolume(): void {
    // Read at the press, because a subscription would render the button at each volume change.
    const volumeRaw = client.getState().displayed.zones.main.volumeRaw ?? 0;
    const deltaRaw = direction * stepRaw;
    if (offsetVolume(volumeRaw, deltaRaw, limitRaw) >= limitRaw) haptics.playLimit();
    else haptics.playStep();
    void executeAction({ type: 'stepVolume', zone: 'main', deltaRaw });
  }

  return (
    <IconButton
      shouldRepeat
      icon={direction === 1 ? Plus : Minus}
      label={direction === 1 ? 'Volume up' : 'Volume down'}
      shape="pill"
      size={size}
      isDisabled={!isAdjustable}
      onPress={stepVolume}
    />
  );
}

export function VolumePanel({ layout }: { layout: HomeLayout }): ReactElement {
  return (
    <View style={{ gap: layout.rowGap }}>
      <View style={[styles.control, { minHeight: layout.volumeHeight }]}>
        <MainVolumeControl layout={layout} />
      </View>
      <View style={styles.buttons}>
        <StepButton direction={-1} size={layout.buttonSize} />
        <MuteButton zone="main" label="Mute" shape="pill" size={layout.buttonSize} />
        <StepButton direction={1} size={layout.buttonSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg - spacing.xxs },
});
