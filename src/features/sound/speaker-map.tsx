import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { useSelectableStyle } from '../../components/surface';
import { Text } from '../../components/text';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { CHANNEL_LABELS, CHANNELS } from '../../domain/channels';
import { formatSignedNumber } from '../../domain/volume-format';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createSpeakerLayout, SEAT } from './speaker-layout';

/** Five tiles share a row. The stepper repeats the selected one's texts at full size. */
const MAX_TILE_FONT_SCALE = 1.3;

interface SpeakerTileProps {
  channel: string;
  trimDb: number;
  isSelected: boolean;
  onPress: () => void;
}

function SpeakerTile({ channel, trimDb, isSelected, onPress }: SpeakerTileProps): ReactElement {
  const selectableStyle = useSelectableStyle(isSelected);
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: useIsNarrowWindow() ? 1 : MAX_TILE_FONT_SCALE,
  } as const;
  const shortLabel = CHANNELS[channel]?.shortLabel;
  const trimText = formatSignedNumber(trimDb, 1);
  return (
    <PressableBase
      role="radio"
      label={`${shortLabel} ${trimText} dB, ${CHANNEL_LABELS[channel]}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, selectableStyle]}
    >
      <Text {...textProps} variant="footnote" color={isSelected ? 'accentText' : 'textSecondary'}>
        {shortLabel}
      </Text>
      <Text
        {...textProps}
        variant="captionStrong"
        color={isSelected ? 'accentText' : 'textPrimary'}
        isTabular
      >
        {trimText}
      </Text>
    </PressableBase>
  );
}

interface SpeakerMapProps {
  channelTrims: Record<string, number>;
  selectedChannel: string;
  onSelect: (channel: string) => void;
}

export function SpeakerMap({
  channelTrims,
  selectedChannel,
  onSelect,
}: SpeakerMapProps): ReactElement {
  const layers = createSpeakerLayout(Object.keys(channelTrims));

  function renderCell(cell: string): ReactElement {
    if (cell === SEAT) {
      return (
        <View style={styles.seat}>
          <Icon icon={Armchair} size={40} color="track" />
        </View>
      );
    }
    return (
      <SpeakerTile
        channel={cell}
        trimDb={channelTrims[cell] ?? 0}
        isSelected={cell === selectedChannel}
        onPress={() => onSelect(cell)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Speakers" style={styles.map}>
      {layers.map(({ title, rows }) => (
        <View key={title} style={styles.layer}>
          {layers.length > 1 && (
            <Text variant="footnote" color="textSecondary" align="center">
              {title}
            </Text>
          )}
          {rows.map((row) => (
            <View key={row.join()} style={styles.row}>
              {row.map((cell, columnIndex) => (
                <View key={columnIndex} style={styles.cell}>
                  {cell !== null && renderCell(cell)}
                </View>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: spacing.lg, paddingHorizontal: spacing.gap, paddingVertical: spacing.lg },
  layer: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cell: { flex: 1 },
  tile: { justifyContent: 'center', paddingVertical: spacing.xs, borderRadius: radii.small },
  seat: { alignItems: 'center', justifyContent: 'center', height: sizes.tile + spacing.md },
});
