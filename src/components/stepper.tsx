import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacities, sizes, spacing } from '../theme/metrics';
import { createAdjustableProps, type StepDirection } from './adjustable';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  valueText?: string;
  spokenValue?: string;
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText = String(value),
  spokenValue = valueText,
  onChange,
  isDisabled = false,
}: StepperProps): ReactElement {
  function canAdjust(direction: StepDirection): boolean {
    return !isDisabled && (direction === 1 ? value < max : value > min);
  }

  function adjustValue(direction: StepDirection): void {
    if (canAdjust(direction)) onChange(Math.max(min, Math.min(max, value + direction * step)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={`Decrease ${label}`}
        shouldRepeat
        isDisabled={!canAdjust(-1)}
        onPress={() => adjustValue(-1)}
      />
      <View
        {...createAdjustableProps({
          label,
          spokenValue,
          value,
          min,
          max,
          step,
          isDisabled,
          onAdjust: adjustValue,
        })}
        style={[styles.value, isDisabled && styles.disabled]}
      >
        <Text variant="bodyStrong" align="center" isTabular>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        iconSize={18}
        label={`Increase ${label}`}
        shouldRepeat
        isDisabled={!canAdjust(1)}
        onPress={() => adjustValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    flexShrink: 1,
    justifyContent: 'center',
    // Fits "−12.0 dB", so that the buttons stay under the finger as the text changes.
    minWidth: 84,
    minHeight: sizes.minTarget,
    paddingHorizontal: spacing.xs,
  },
  disabled: { opacity: opacities.disabled },
});
