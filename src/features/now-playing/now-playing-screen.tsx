import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { getZoneName } from '../../domain/zone-names';
import { sizes, spacing } from '../../theme/metrics';
import { ConnectionBanner } from '../connection/connection-banner';
import { useReceiver } from '../runtime/use-stored';
import { AlbumArt } from './album-art';
import { ArtBackdrop } from './art-backdrop';
import { IdleStatus } from './idle-status';
import { PlayerControls } from './player-controls';
import { useArtSource } from './use-art-source';
import { type Playback, usePlayback } from './use-playback';

const LANDSCAPE_MAX_WIDTH = 900;
const COMPACT_WINDOW_HEIGHT = 700;
const MIN_ART_SIZE = 140;
/** The height that the art leaves for the header, the margins and any controls below it. */
const RESERVED_HEIGHTS = { landscape: 90, compact: 340, regular: 400 };
/** The height of the text below the art at a font scale of 1. */
const TEXT_HEIGHT = 100;

function closeScreen(): void {
  router.dismissTo('/');
}

function usePlayerLayout(): { isLandscape: boolean; isCompact: boolean; artSize: number } {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const portraitLayout = isCompact ? 'compact' : 'regular';
  const reservedHeight = isLandscape
    ? RESERVED_HEIGHTS.landscape
    : RESERVED_HEIGHTS[portraitLayout] + TEXT_HEIGHT * (fontScale - 1);
  const columnWidth = isLandscape
    ? Math.min(width, LANDSCAPE_MAX_WIDTH) / 2
    : Math.min(width, sizes.maxContentWidth);
  const fittingSize = Math.min(
    columnWidth - 2 * spacing.xl,
    height - insets.top - insets.bottom - reservedHeight,
  );
  return { isLandscape, isCompact, artSize: Math.max(MIN_ART_SIZE, fittingSize) };
}

function PlayerScreen(playback: Playback): ReactElement {
  const { media, zone, inputName } = playback;
  const art = useArtSource(media);
  const { isLandscape, isCompact, artSize } = usePlayerLayout();
  const zoneName = useReceiver((receiver) => getZoneName(receiver, zone));
  const title = zone === 'main' ? inputName : `${inputName} · ${zoneName}`;
  return (
    <Screen
      background={<ArtBackdrop art={art} />}
      header={<CompactHeader title={title} backVariant="close" onBack={closeScreen} />}
      maxWidth={isLandscape ? LANDSCAPE_MAX_WIDTH : undefined}
      contentStyle={isLandscape ? styles.landscapeContent : styles.portraitContent}
    >
      <View style={styles.art}>
        <AlbumArt media={media} art={art} size={artSize} />
      </View>
      <View style={isLandscape && styles.landscapeControls}>
        <PlayerControls {...playback} isCompact={isCompact} />
      </View>
    </Screen>
  );
}

/** HEOS is connected only while the receiver is, so only the idle state needs the banner. */
export function NowPlayingScreen(): ReactElement {
  const playback = usePlayback();
  if (playback !== null) return <PlayerScreen {...playback} />;
  return (
    <Screen header={<CompactHeader title="Now Playing" backVariant="close" onBack={closeScreen} />}>
      <ConnectionBanner />
      <IdleStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({
  portraitContent: { justifyContent: 'space-evenly', gap: spacing.md },
  landscapeContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxxl },
  art: { alignItems: 'center' },
  landscapeControls: { flex: 1 },
});
