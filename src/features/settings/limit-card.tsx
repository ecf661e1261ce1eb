import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { InlineMessage } from '../../components/inline-message';
import { Text } from '../../components/text';
import { offsetVolume } from '../../components/volume/drag-math';
import { VolumeFader } from '../../components/volume/volume-fader';
import { VolumeReadout } from '../../components/volume/volume-readout';
import { getVolumeStep } from '../../domain/volume';
import { listScenes } from '../../storage/scenes';
import { spacing } from '../../theme/metrics';
import { useServices } from '../runtime/runtime-context';
import { useReceiver, useStored, useVolumeUnit } from '../runtime/use-stored';
import { describeScenesAboveLimit } from './limit-notes';

interface LimitCardProps {
  label: string;
  limitRaw: number;
  isNightLimit?: boolean;
  onChange: (limitRaw: number) => void;
  /** Further notes, below the note about scenes. */
  children?: ReactNode;
}

/** Chooses a limit of the active receiver. Its notes come last, so that no control moves. */
export function LimitCard({
  label,
  limitRaw,
  isNightLimit,
  onChange,
  children,
}: LimitCardProps): ReactElement {
  const { haptics } = useServices();
  const unit = useVolumeUnit();
  const receiverName = useReceiver((receiver) => receiver.name);
  const receiverId = useReceiver((receiver) => receiver.id);
  const maxRaw = useReceiver((receiver) => receiver.capabilities.volumeMaxRaw);
  const stepRaw = useReceiver((receiver) =>
    getVolumeStep('main', receiver.capabilities.hasDbScale),
  );
  const scenes = useStored((store) => listScenes(store, receiverId));
  const sceneNote = describeScenesAboveLimit(scenes, limitRaw);

  function stepLimit(deltaRaw: number): void {
    haptics.playStep();
    onChange(offsetVolume(limitRaw, deltaRaw, maxRaw));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <Text variant="captionStrong" color="textSecondary" align="center">
          {label} for {receiverName}
        </Text>
        <VolumeReadout volumeRaw={limitRaw} unit={unit} stepRaw={stepRaw} size="large" />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          shape="square"
          size={48}
          shouldRepeat
          isDisabled={limitRaw <= 0}
          onPress={() => stepLimit(-stepRaw)}
        />
        <VolumeFader
          label={label}
          volumeRaw={limitRaw}
          maxRaw={maxRaw}
          limitRaw={maxRaw}
          stepRaw={stepRaw}
          unit={unit}
          isNightMode={isNightLimit}
          onChange={onChange}
          onStep={haptics.playStep}
          style={styles.fader}
        />
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          shape="square"
          size={48}
          shouldRepeat
          isDisabled={limitRaw >= maxRaw}
          onPress={() => stepLimit(stepRaw)}
        />
      </View>
      {sceneNote !== undefined && <InlineMessage tone="info" message={sceneNote} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  readout: { alignItems: 'center', paddingTop: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fader: { flex: 1 },
});
