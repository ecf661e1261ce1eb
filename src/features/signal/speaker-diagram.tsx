import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Line, RadialGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { BASE_SURROUND_CHANNELS, getChannelLayer } from '../../domain/channels';
import { formatChannelNames } from '../../domain/signal-details';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ChannelMark, type MarkVariant } from './channel-mark';
import { EAR_LEVEL_RADIUS, type Position, SPEAKER_POSITIONS } from './speaker-positions';

const CANVAS = { width: 312, height: 296, listenerX: 156, listenerY: 156 };
const HORIZONTAL_MARGIN = 2 * (spacing.xl + spacing.lg);
const MARK_SIZES = { earLevel: 36, subwoofer: 36, height: 32 };
const LISTENER_SIZE = 26;
const LEGEND_LABELS: [MarkVariant, string][] = [
  ['active', 'Playing'],
  ['height', 'Playing from above'],
  ['inactive', 'Not in use'],
];

interface Mark extends Position {
  channel: string;
  variant: MarkVariant;
}

/** Includes the inactive speakers of a 5.1 layout, so that a stereo pair has a frame of reference. */
function listMarks(playingSpeakers: string[]): Mark[] {
  return Object.entries(SPEAKER_POSITIONS)
    .filter(
      ([channel]) => playingSpeakers.includes(channel) || BASE_SURROUND_CHANNELS.includes(channel),
    )
    .map(([channel, position]) => {
      const playingVariant = getChannelLayer(channel) === 'height' ? 'height' : 'active';
      const variant = playingSpeakers.includes(channel) ? playingVariant : 'inactive';
      return { ...position, channel, variant };
    });
}

function getFrameStyle({ x, y }: Position, size: number): ViewStyle {
  const [left, top] = [CANVAS.listenerX + x - size / 2, CANVAS.listenerY + y - size / 2];
  return { position: 'absolute', left, top, width: size, height: size };
}

/** The television, the speakers' circle, and a beam from each playing speaker on that circle. */
function RoomBackdrop({ marks }: { marks: Mark[] }): ReactElement {
  const { colors } = useTheme();
  const beamMarks = marks.filter(
    ({ channel, variant }) => variant === 'active' && getChannelLayer(channel) === 'earLevel',
  );
  const { width, height, listenerX, listenerY } = CANVAS;
  return (
    <Svg width={width} height={height} viewBox={`${-listenerX} ${-listenerY} ${width} ${height}`}>
      <Defs>
        <RadialGradient id="glow" cx={0} cy={0} r={EAR_LEVEL_RADIUS} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id="beam" cx={0} cy={0} r={EAR_LEVEL_RADIUS} gradientUnits="userSpaceOnUse">
          <Stop offset={0.25} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.7} />
        </RadialGradient>
      </Defs>
      <Rect x={-52} y={-listenerY + 2} width={104} height={5} rx={2.5} fill={colors.track} />
      <Circle r={EAR_LEVEL_RADIUS} fill="url(#glow)" stroke={colors.border} strokeWidth={1.5} />
      {beamMarks.map(({ channel, x, y }) => (
        <Line key={channel} x1={0} y1={0} x2={x} y2={y} stroke="url(#beam)" strokeWidth={1.5} />
      ))}
    </Svg>
  );
}

function Legend({ marks }: { marks: Mark[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {LEGEND_LABELS.filter(([variant]) => marks.some((mark) => mark.variant === variant)).map(
        ([variant, label]) => (
          <View key={variant} style={styles.legendItem}>
            <ChannelMark variant={variant} style={styles.legendMark} />
            <Text variant="footnote" color="textSecondary">
              {label}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

/** The room from above. It shrinks as a whole on a narrow phone, so that no two marks overlap. */
export function SpeakerDiagram({ playingSpeakers }: { playingSpeakers: string[] }): ReactElement {
  const scale = Math.min(1, (useWindowDimensions().width - HORIZONTAL_MARGIN) / CANVAS.width);
  const marks = listMarks(playingSpeakers);
  return (
    <View
      accessible
      role="img"
      aria-label={`Speakers that play: ${formatChannelNames(playingSpeakers)}`}
      style={styles.diagram}
    >
      <View style={[styles.viewport, { height: CANVAS.height * scale }]}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <RoomBackdrop marks={marks} />
          <View style={getFrameStyle({ x: 0, y: 0 }, LISTENER_SIZE)}>
            <Icon icon={Armchair} size={LISTENER_SIZE} color="textSecondary" />
          </View>
          {marks.map((mark) => {
            const layer = getChannelLayer(mark.channel);
            return (
              <ChannelMark
                key={mark.channel}
                variant={mark.variant}
                label={mark.channel}
                style={[
                  getFrameStyle(mark, MARK_SIZES[layer]),
                  layer === 'subwoofer' && styles.subwoofer,
                ]}
              />
            );
          })}
        </View>
      </View>
      <Legend marks={marks} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: spacing.md },
  viewport: { alignItems: 'center', justifyContent: 'center' },
  canvas: { width: CANVAS.width, height: CANVAS.height },
  subwoofer: { borderRadius: radii.small - spacing.xxs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendMark: { width: spacing.md, height: spacing.md },
});
