import { memo, useId, useMemo, type ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { DIAL_START_ANGLE_RAD, DIAL_SWEEP_RAD } from './drag-math';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The side of the SVG view box, in whose units the radii are given. */
export const DIAL_VIEW_SIZE = 300;
const CENTER = DIAL_VIEW_SIZE / 2;
const INTERVAL_COUNT = 60;
const TICK_WIDTH = 3;

type Radii = [inner: number, outer: number];
const AVAILABLE_RADII: Radii = [127, 141];
const UNAVAILABLE_RADII: Radii = [133.5, 136.5];
const LIMIT_RADII: Radii = [122, 148];

/** A path needs at least one command. */
const EMPTY_PATH = 'M0 0';

function createTickPath(fraction: number, radii: Radii): string {
  const angleRad = DIAL_START_ANGLE_RAD + fraction * DIAL_SWEEP_RAD;
  const points = radii.map((radius) => {
    const x = CENTER + radius * Math.sin(angleRad);
    const y = CENTER - radius * Math.cos(angleRad);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

function createTickPaths(limitFraction: number): string[] {
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const fraction = index / INTERVAL_COUNT;
    const isBesideLimitMark =
      limitFraction < 1 && Math.abs(fraction - limitFraction) * INTERVAL_COUNT <= 0.5;
    if (isBesideLimitMark) return '';
    return createTickPath(fraction, fraction > limitFraction ? UNAVAILABLE_RADII : AVAILABLE_RADII);
  });
}

interface DialTicksProps {
  size: number;
  levelFraction: DerivedValue<number>;
  limitFraction: number;
  levelColor: ColorName;
  limitColor: ColorName;
}

/** The ticks are two paths that the UI thread updates, so a volume change does not render them. */
export const DialTicks = memo(function DialTicks({
  size,
  levelFraction,
  limitFraction,
  levelColor,
  limitColor,
}: DialTicksProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const tickPaths = useMemo(() => createTickPaths(limitFraction), [limitFraction]);
  const activeCount = useDerivedValue(() =>
    levelFraction.get() === 0 ? 0 : Math.round(levelFraction.get() * INTERVAL_COUNT) + 1,
  );
  const activeProps = useAnimatedProps(() => ({
    d: EMPTY_PATH + tickPaths.slice(0, activeCount.get()).join(''),
  }));
  const inactiveProps = useAnimatedProps(() => ({
    d: EMPTY_PATH + tickPaths.slice(activeCount.get()).join(''),
  }));
  const strokeProps = { fill: 'none', strokeWidth: TICK_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DIAL_VIEW_SIZE} ${DIAL_VIEW_SIZE}`}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={40}
          y1={245}
          x2={165}
          y2={115}
        >
          <Stop offset="0" stopColor={colors[levelColor]} stopOpacity={0.45} />
          <Stop offset="1" stopColor={colors[levelColor]} />
        </LinearGradient>
      </Defs>
      <AnimatedPath {...strokeProps} animatedProps={inactiveProps} stroke={colors.track} />
      <AnimatedPath {...strokeProps} animatedProps={activeProps} stroke={`url(#${gradientId})`} />
      {limitFraction < 1 && (
        <Path
          {...strokeProps}
          d={createTickPath(limitFraction, LIMIT_RADII)}
          stroke={colors[limitColor]}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
});
