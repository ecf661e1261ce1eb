import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { getZoneName } from '../../domain/zone-names';
import { sizes, spacing } from '../../theme/metrics';
import { useReceiver } from '../runtime/use-stored';
import { AlbumArt } from './album-art';
import { getMediaText } from './media-description';
import { PlaybackButton, PlayPauseButton } from './playback-buttons';
import { useArtSource } from './use-art-source';
import { type Playback, usePlayback } from './use-playback';

/** The bar shares Home with the dial, so it scales less than body text. */
const MAX_FONT_SCALE = 1.4;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

function PlayerBar({ media, zone, inputName }: Playback): ReactElement {
  const art = useArtSource(media);
  const zoneName = useReceiver((receiver) => getZoneName(receiver, zone));
  const { title, details } = getMediaText(media, inputName);
  // Home controls the main zone, which may be playing a film, so any other zone is named.
  const subtitle = [zone !== 'main' && zoneName, details[0]].filter(Boolean).join(' · ');
  return (
    <Card style={styles.bar}>
      <PressableBase
        label={['Now playing', title, subtitle].filter(Boolean).join(', ')}
        onPress={() => router.navigate('/modals/now-playing')}
        style={styles.summary}
      >
        <AlbumArt media={media} art={art} size={sizes.minTarget} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" {...LINE_PROPS}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textSecondary" {...LINE_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
      </PressableBase>
      <PlayPauseButton media={media} />
      <PlaybackButton media={media} command="next" />
    </Card>
  );
}

/** Renders nothing unless a zone is playing through HEOS. */
export function MiniPlayer(): ReactElement | null {
  const playback = usePlayback();
  return playback === null ? null : <PlayerBar {...playback} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
