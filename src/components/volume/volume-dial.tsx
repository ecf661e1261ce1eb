import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { opacities, radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { Knob } from '../knob';
import { Text } from '../text';
import { DIAL_VIEW_SIZE, DialTicks } from './dial-ticks';
import {
  DIAL_HEIGHT_RATIO,
  DIAL_START_ANGLE_RAD,
  DIAL_SWEEP_RAD,
  getDialTravel,
  getVolumeFraction,
} from './drag-math';
import { useVolumeControl, type VolumeControlProps } from './use-volume-control';
import {
  formatLimitCaption,
  getLevelColor,
  getLimitColor,
  type VolumeState,
} from './volume-appearance';
import { getReadoutContent } from './volume-readout';

/** In units of `DIAL_VIEW_SIZE`. */
const KNOB_DIAMETER = 224;
const INDICATOR_DIAMETER = 10;
const INDICATOR_INSET = 13;

/** Below the touch slop of a scroll view on both platforms, so that the dial takes the drag. */
const ACTIVATION_DISTANCE = 4;

/** The text is sized by the knob and ignores the system text size. */
function DialReadout({ state, scale }: { state: VolumeState; scale: number }): ReactElement {
  const { valueText, unitText, color } = getReadoutContent(state);
  const { fontSize, lineHeight, letterSpacing } = typography.readout;
  const unitFontSize = Math.max(12, 15 * scale);
  return (
    <View style={[styles.readout, { top: 69 * scale }]}>
      <Text
        variant="readout"
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          letterSpacing: letterSpacing * scale,
        }}
      >
        {valueText}
      </Text>
      <Text
        color="textSecondary"
        allowFontScaling={false}
        style={{ fontSize: unitFontSize, lineHeight: unitFontSize + 4, height: 32 * scale }}
      >
        {unitText}
      </Text>
      <Text
        variant="footnote"
        color={getLimitColor(state)}
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, 12 * scale) }}
      >
        {formatLimitCaption(state)}
      </Text>
    </View>
  );
}

interface VolumeDialProps extends VolumeControlProps {
  /** The width, from 180 to 420. */
  size?: number;
}

export function VolumeDial({ size = DIAL_VIEW_SIZE, ...props }: VolumeDialProps): ReactElement {
  const { colors } = useTheme();
  const { state, levelFraction, gesture, adjustableProps } = useVolumeControl(props, (from, to) => {
    'worklet';
    return getDialTravel(from, to, size / 2);
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${DIAL_START_ANGLE_RAD + levelFraction.get() * DIAL_SWEEP_RAD}rad` }],
  }));
  const scale = size / DIAL_VIEW_SIZE;
  const levelColor = getLevelColor(state);
  return (
    <GestureDetector gesture={gesture.minDistance(ACTIVATION_DISTANCE)}>
      <View
        {...adjustableProps}
        style={[
          styles.dial,
          { width: size, height: size * DIAL_HEIGHT_RATIO },
          state.isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.face, { width: size, height: size }]}>
          <Knob diameter={KNOB_DIAMETER * scale}>
            <DialReadout state={state} scale={scale} />
            {state.volumeRaw !== null && (
              <Animated.View style={[styles.rotatingLayer, rotationStyle]}>
                <View
                  style={{
                    marginTop: INDICATOR_INSET * scale,
                    width: INDICATOR_DIAMETER * scale,
                    height: INDICATOR_DIAMETER * scale,
                    borderRadius: radii.round,
                    backgroundColor: colors[levelColor],
                  }}
                />
              </Animated.View>
            )}
          </Knob>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <DialTicks
              size={size}
              levelFraction={levelFraction}
              limitFraction={getVolumeFraction(state.limitRaw, state.maxRaw)}
              levelColor={levelColor}
              limitColor={getLimitColor(state)}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  // The face overflows the dial's bottom edge, where it must not take the neighbors' touches.
  face: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  rotatingLayer: { ...StyleSheet.absoluteFill, alignItems: 'center' },
  disabled: { opacity: opacities.disabled },
});
