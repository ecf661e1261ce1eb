import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

interface KnobProps {
  diameter: number;
  children?: ReactNode;
}

/** The shaded disc at the center of the volume dial and of the hero icon. */
export function Knob({ diameter, children }: KnobProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const radius = diameter / 2;
  return (
    <View
      style={[
        styles.knob,
        {
          width: diameter,
          height: diameter,
          borderRadius: radius,
          boxShadow: `0 ${diameter * 0.06}px ${diameter * 0.14}px ${colors.shadow}`,
        },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter}>
          <Defs>
            <LinearGradient id={`${id}face`} x1="0.3" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={colors.knobTop} />
              <Stop offset="1" stopColor={colors.knobBottom} />
            </LinearGradient>
            <LinearGradient id={`${id}edge`} x1="0.4" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={colors.knobEdge} />
              <Stop offset="1" stopColor={colors.border} stopOpacity={0.7} />
            </LinearGradient>
          </Defs>
          <Circle
            cx={radius}
            cy={radius}
            r={radius - 0.5}
            fill={`url(#${id}face)`}
            stroke={`url(#${id}edge)`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ knob: { alignItems: 'center', justifyContent: 'center' } });
