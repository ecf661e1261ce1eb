import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { applyOpacity } from '../../theme/colors';
import { opacities, radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Text } from '../text';
import { getFaderTravel, getVolumeFraction } from './drag-math';
import { useVolumeControl, type VolumeControlProps } from './use-volume-control';
import {
  formatLimitCaption,
  getLevelColor,
  getLimitColor,
  isAboveLimit,
} from './volume-appearance';
import { VolumeReadout } from './volume-readout';

const TRACK_HEIGHTS = { large: 72, medium: 60, compact: 48 };
/** With the readout and the caption, at the default text size. */
export const LARGE_FADER_HEIGHT = 201;
/** Used until the first layout. */
const DEFAULT_TRACK_WIDTH = 350;
const HATCH_SPACING = 9;
const LIMIT_MARK_WIDTH = 2;

/** A horizontal movement starts the drag; a vertical one is left to the enclosing scroll view. */
const ACTIVATION_OFFSET = 5;
const FAILURE_OFFSET = 12;

interface HatchProps {
  width: number;
  height: number;
  color: string;
}

const Hatch = memo(function Hatch({ width, height, color }: HatchProps): ReactElement {
  const lines = Array.from(
    { length: Math.ceil((width + height) / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING + 1} -1l${-height - 2} ${height + 2}`,
  );
  return (
    <Svg width={width} height={height}>
      <Path d={lines.join('')} stroke={color} strokeWidth={1.2} />
    </Svg>
  );
});

interface VolumeFaderProps extends VolumeControlProps {
  /** `large` and `medium` add the readout and the limit caption; `compact` is the track alone. */
  variant?: keyof typeof TRACK_HEIGHTS;
  style?: StyleProp<ViewStyle>;
}

export function VolumeFader({
  variant = 'compact',
  style,
  ...props
}: VolumeFaderProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(DEFAULT_TRACK_WIDTH);
  const { state, levelFraction, gesture, adjustableProps } = useVolumeControl(props, (from, to) => {
    'worklet';
    return getFaderTravel(from, to, width);
  });
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (levelFraction.get() - 1) * width }],
  }));
  const height = TRACK_HEIGHTS[variant];
  const hasReadout = variant !== 'compact';
  const limitFraction = getVolumeFraction(state.limitRaw, state.maxRaw);
  const limitMarkColor = isAboveLimit(state) ? 'textPrimary' : getLimitColor(state);
  const pan = gesture
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-FAILURE_OFFSET, FAILURE_OFFSET]);
  return (
    <GestureDetector gesture={pan}>
      <View {...adjustableProps} style={[state.isDisabled && styles.disabled, style]}>
        {hasReadout && (
          <View style={styles.readout}>
            <VolumeReadout {...state} size={variant} isDisabled={false} isAccessible={false} />
          </View>
        )}
        <View
          aria-hidden
          onLayout={({ nativeEvent: { layout } }) => {
            // A hidden screen reports a width of 0, which `getFaderTravel` would divide by.
            if (layout.width > 0) setWidth(layout.width);
          }}
          style={[
            styles.track,
            {
              height,
              borderRadius: hasReadout ? radii.card : radii.control,
              backgroundColor: colors.surfaceRaised,
            },
          ]}
        >
          <Animated.View
            style={[styles.fill, { backgroundColor: colors[getLevelColor(state)] }, fillStyle]}
          >
            <View
              style={[styles.grip, { backgroundColor: applyOpacity(colors.background, 0.6) }]}
            />
          </Animated.View>
          {limitFraction < 1 && (
            <View
              style={[
                styles.unavailableRange,
                { left: `${limitFraction * 100}%`, borderColor: colors[limitMarkColor] },
              ]}
            >
              <Hatch width={width} height={height} color={colors.track} />
            </View>
          )}
        </View>
        {hasReadout && (
          <Text
            variant="caption"
            color={getLimitColor(state)}
            align="center"
            style={styles.caption}
          >
            {formatLimitCaption(state)}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', marginBottom: spacing.lg },
  track: { overflow: 'hidden', pointerEvents: 'none' },
  fill: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'center' },
  grip: { width: 4, height: '40%', marginRight: spacing.sm, borderRadius: radii.round },
  unavailableRange: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: LIMIT_MARK_WIDTH,
    overflow: 'hidden',
  },
  caption: { minHeight: 17, marginTop: spacing.md },
  disabled: { opacity: opacities.disabled },
});
