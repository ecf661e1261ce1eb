import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { durationsMs } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ART_OPACITIES } from './backdrop-opacity';
import type { ArtSource } from './use-art-source';

const BLUR_RADIUS = 60;
/** Secondary text is laid out only below this fraction of the screen's height. */
const MIDDLE_OFFSET = 0.45;

/** The blurred art, fading into the screen's background towards the bottom. */
export function ArtBackdrop({ art }: { art: ArtSource }): ReactElement | null {
  const { isDark, colors } = useTheme();
  const gradientId = useId();
  const { top, middle } = ART_OPACITIES[isDark ? 'dark' : 'light'];
  if (art.source === null) return null;
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        accessibilityLabel=""
        source={art.source}
        blurRadius={BLUR_RADIUS}
        transition={durationsMs.normal}
        style={styles.image}
      />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={1 - top} />
            <Stop offset={MIDDLE_OFFSET} stopColor={colors.background} stopOpacity={1 - middle} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden' },
  // Larger than the screen, so that the edges, which a blur fades, are cropped.
  image: { position: 'absolute', top: '-15%', bottom: 0, left: '-40%', right: '-40%' },
});
