import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/icon-button';
import { InlineMessage } from '../../../components/inline-message';
import { offsetVolume } from '../../../components/volume/drag-math';
import { VolumeFader } from '../../../components/volume/volume-fader';
import { VolumeReadout } from '../../../components/volume/volume-readout';
import { getVolumeStep } from '../../../domain/volume';
import { formatVolume } from '../../../domain/volume-format';
import type { ZoneId } from '../../../domain/zones';
import { spacing } from '../../../theme/metrics';
import { useServices } from '../../runtime/runtime-context';
import { useReceiver } from '../../runtime/use-stored';
import { useSceneEnvironment } from '../use-scenes';

interface VolumeFieldProps {
  label: string;
  zone: ZoneId;
  volumeRaw: number;
  error: string | undefined;
  onChange: (volumeRaw: number) => void;
}

/** Draws the ceiling, and accepts any volume of the receiver's scale. */
export function VolumeField({
  label,
  zone,
  volumeRaw,
  error,
  onChange,
}: VolumeFieldProps): ReactElement {
  const { haptics } = useServices();
  const { ceilingRaw, hasDbScale, unit } = useSceneEnvironment();
  const maxRaw = useReceiver((receiver) => receiver.capabilities.volumeMaxRaw);
  const stepRaw = getVolumeStep(zone, hasDbScale);
  const volumeState = { volumeRaw, unit, stepRaw, limitRaw: ceilingRaw };
  const otherUnitText = `(${formatVolume(volumeRaw, unit === 'db' ? 'raw' : 'db')})`;
  return (
    <View style={styles.field}>
      <View style={styles.readoutRow}>
        <View style={styles.readout}>
          <VolumeReadout {...volumeState} suffix={hasDbScale ? otherUnitText : undefined} />
        </View>
        <IconButton
          icon={Minus}
          iconSize={18}
          label={`Decrease ${label}`}
          shouldRepeat
          isDisabled={volumeRaw <= 0}
          onPress={() => onChange(offsetVolume(volumeRaw, -stepRaw, maxRaw))}
        />
        <IconButton
          icon={Plus}
          iconSize={18}
          label={`Increase ${label}`}
          shouldRepeat
          isDisabled={volumeRaw >= maxRaw}
          onPress={() => onChange(offsetVolume(volumeRaw, stepRaw, maxRaw))}
        />
      </View>
      <VolumeFader
        {...volumeState}
        label={label}
        maxRaw={maxRaw}
        canExceedLimit
        onChange={onChange}
        onStep={haptics.playStep}
        onLimit={haptics.playLimit}
      />
      {error !== undefined && <InlineMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.gap },
  readoutRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  readout: { flexGrow: 1 },
});
