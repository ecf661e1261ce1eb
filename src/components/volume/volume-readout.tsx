import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatVolume, formatVolumeReadout } from '../../domain/volume-format';
import type { ColorName } from '../../theme/colors';
import { opacities, spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../text';
import type { VolumeState } from './volume-appearance';

type ReadoutState = Pick<
  VolumeState,
  'volumeRaw' | 'unit' | 'stepRaw' | 'isMuted' | 'isDisabled'
> & {
  /** A volume above it takes the danger color. */
  limitRaw?: number;
};

interface ReadoutContent {
  valueText: string;
  unitText: string;
  color: ColorName;
}

export function getReadoutContent(state: ReadoutState): ReadoutContent {
  const { volumeRaw, unit, stepRaw, limitRaw = Infinity } = state;
  if (volumeRaw === null) return { valueText: '–', unitText: '', color: 'textSecondary' };
  const warningColor = state.isDisabled ? 'textPrimary' : 'danger';
  if (state.isMuted) {
    return { valueText: 'Muted', unitText: formatVolume(volumeRaw, unit), color: warningColor };
  }
  return {
    valueText: formatVolumeReadout(volumeRaw, unit, stepRaw),
    unitText: unit === 'db' ? 'dB' : '',
    color: volumeRaw > limitRaw ? warningColor : 'textPrimary',
  };
}

const TEXT_VARIANTS = {
  large: { value: 'readoutLarge', unit: 'body' },
  medium: { value: 'readoutSmall', unit: 'caption' },
  small: { value: 'label', unit: 'caption' },
} satisfies Record<string, { value: TextVariant; unit: TextVariant }>;

interface VolumeReadoutProps extends ReadoutState {
  size?: keyof typeof TEXT_VARIANTS;
  /** Follows the unit, for example "(70)". */
  suffix?: string;
  /** False inside a control that speaks the volume, where TalkBack would focus both. */
  isAccessible?: boolean;
}

export function VolumeReadout({
  size = 'medium',
  suffix,
  isAccessible = true,
  ...state
}: VolumeReadoutProps): ReactElement {
  const { valueText, unitText, color } = getReadoutContent(state);
  const variants = TEXT_VARIANTS[size];
  // The smaller readouts share a line with other controls, which the muted volume would displace.
  const isUnitShown = size === 'large' || !state.isMuted;
  const trailingText = [isUnitShown && unitText, suffix].filter(Boolean).join(' ');
  return (
    <View
      accessible={isAccessible}
      aria-disabled={state.isDisabled}
      style={[styles.readout, state.isDisabled && styles.disabled]}
    >
      <Text variant={variants.value} color={color} isTabular>
        {valueText}
      </Text>
      {trailingText !== '' && (
        <Text variant={variants.unit} color="textSecondary" maxFontSizeMultiplier={1.4} isTabular>
          {trailingText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  disabled: { opacity: opacities.disabled },
});
