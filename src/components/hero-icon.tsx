import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { ColorName } from '../theme/colors';
import { durationsMs, radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Knob } from './knob';

interface HeroIconProps {
  icon: LucideIcon;
  color?: ColorName;
  /** The diameter of the outer ring. */
  size?: number;
  isPulsing?: boolean;
}

function PulseRing({ style }: { style: ViewStyle }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durationsMs.pulse, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.8 * (1 - progress.get()),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  return <Animated.View style={[styles.ring, styles.pulseRing, style, pulseStyle]} />;
}

export function HeroIcon({
  icon,
  color = 'accentText',
  size = 204,
  isPulsing = false,
}: HeroIconProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const borderColor = colors[color];
  const outerRingStyle = { width: size, height: size, borderColor };
  return (
    <View aria-hidden style={[styles.hero, { width: size, height: size }]}>
      <View style={[styles.ring, outerRingStyle, { opacity: 0.14 }]} />
      <View
        style={[
          styles.ring,
          { width: size * 0.75, height: size * 0.75, borderColor, opacity: 0.4 },
        ]}
      />
      {isPulsing && !isMotionReduced && <PulseRing style={outerRingStyle} />}
      <Knob diameter={size / 2}>
        <Icon icon={icon} size={Math.round(size * 0.2)} color={color} />
      </Knob>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.round },
  pulseRing: { borderWidth: 2 },
});
