import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { PressableBase } from './pressable-base';
import { useControlColor } from './surface';
import { Text } from './text';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Gives each segment a minimum width, for a control that does not fill its container. */
  isInline?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isInline = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBase
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            isSelected={isSelected}
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.segment, isInline && styles.inlineSegment]}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.accent }]}>
              <Text
                variant="smallLabel"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </PressableBase>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.small + SEGMENT_INSET },
  segment: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  inlineSegment: { minWidth: 72 },
  fill: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.small },
});
