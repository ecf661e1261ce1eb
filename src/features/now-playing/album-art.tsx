import { Image } from 'expo-image';
import Music from 'lucide-react-native/icons/music';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroIcon } from '../../components/hero-icon';
import { Icon } from '../../components/icon';
import type { NowPlayingMedia } from '../../domain/now-playing';
import { durationsMs, radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { isLiveRadio } from './media-description';
import type { ArtSource } from './use-art-source';

/** Smaller art has no room for the placeholder's rings. */
const MIN_LARGE_SIZE = 96;
const RING_SIZE_RATIO = 0.78;

interface AlbumArtProps {
  media: NowPlayingMedia;
  art: ArtSource;
  size: number;
}

/** Decorative. The placeholder lies under the image, so it also shows while the image loads. */
export function AlbumArt({ media, art, size }: AlbumArtProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = size >= MIN_LARGE_SIZE;
  const icon = isLiveRadio(media) ? RadioTower : Music;
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: isLarge ? radii.card : radii.small,
    backgroundColor: isLarge ? colors.surface : colors.accentSurface,
  };
  const shadowStyle = { boxShadow: `0 ${spacing.md}px ${spacing.xxxl}px ${colors.shadow}` };
  return (
    <View aria-hidden style={[styles.frame, frameStyle, isLarge && shadowStyle]}>
      {isLarge ? (
        <HeroIcon icon={icon} size={size * RING_SIZE_RATIO} />
      ) : (
        <Icon icon={icon} color="accentText" />
      )}
      {art.source !== null && (
        <Image
          key={art.attemptKey}
          testID={isLarge ? 'album-art' : 'album-thumbnail'}
          accessibilityLabel=""
          source={art.source}
          transition={durationsMs.normal}
          onError={art.onError}
          style={[StyleSheet.absoluteFill, { borderRadius: frameStyle.borderRadius }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
