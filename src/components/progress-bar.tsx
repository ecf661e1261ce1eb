import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { durationsMs, radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  spokenValue?: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  spokenValue,
  color = 'accent',
  height = 5,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Number.isFinite(progress) ? Math.max(0, Math.min(1, progress)) * 100 : 0;
  const animatedPercent = useDerivedValue(() =>
    withTiming(percent, { duration: durationsMs.normal }),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      aria-valuetext={spokenValue}
      style={[styles.track, { height, backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.round },
});
