import Moon from 'lucide-react-native/icons/moon';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Power from 'lucide-react-native/icons/power';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useStyles, useTheme, type Theme } from '../../theme/theme';
import { type PreviewKind, SIRI_PHRASES } from './help-topics';
import {
  DrawnText,
  EXAMPLE_SCENES,
  RemoteDrawing,
  SceneDrawing,
  SceneGridDrawing,
  SceneLabel,
} from './widget-drawings';

const MAX_DRAWING_WIDTH = 300;
const WALLPAPER_OPACITY = 0.3;

const TILES = [
  { label: 'Power', icon: Power },
  { label: 'Mute', icon: VolumeX },
  { label: 'Night Mode', icon: Moon },
];
const CONTROLS = [...TILES, { label: 'Scene', icon: Popcorn }];

/** With `label`, screen readers treat the content as one picture. */
function Wallpaper({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const pictureProps = label && ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <Card style={styles.wallpaper}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wallpaper" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.tintBlue} />
              <Stop offset="0.5" stopColor={colors.tintViolet} />
              <Stop offset="1" stopColor={colors.tintCoral} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wallpaper)" opacity={WALLPAPER_OPACITY} />
        </Svg>
      </View>
      <View {...pictureProps} style={styles.drawing}>
        {children}
      </View>
    </Card>
  );
}

function ControlsPreview({ controls }: { controls: typeof CONTROLS }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Wallpaper label={`Buttons for ${controls.map(({ label }) => label).join(', ')}`}>
      <View style={styles.controls}>
        {controls.map(({ label, icon }) => (
          <View key={label} style={styles.control}>
            <View style={styles.controlButton}>
              <Icon icon={icon} size={24} />
            </View>
            <DrawnText variant="footnote">{label}</DrawnText>
          </View>
        ))}
      </View>
    </Wallpaper>
  );
}

export function TopicPreview({ kind }: { kind: PreviewKind }): ReactElement {
  const styles = useStyles(createStyles);
  switch (kind) {
    case 'iosWidgets':
    case 'androidWidgets':
      return (
        <Wallpaper label="Example widgets with scenes, the volume, power and mute">
          <SceneGridDrawing />
          <View style={styles.smallWidgets}>
            <RemoteDrawing />
            {kind === 'iosWidgets' && <SceneDrawing />}
          </View>
        </Wallpaper>
      );
    case 'controls':
      return <ControlsPreview controls={CONTROLS} />;
    case 'tiles':
      return <ControlsPreview controls={TILES} />;
    case 'shortcuts':
      return (
        <Wallpaper label="The app icon’s menu with four example scenes">
          <View style={styles.menu}>
            {EXAMPLE_SCENES.map((scene) => (
              <SceneLabel key={scene.name} {...scene} />
            ))}
          </View>
        </Wallpaper>
      );
    case 'phrases':
      return (
        <Wallpaper>
          {SIRI_PHRASES.map((phrase) => (
            <View key={phrase} style={styles.phrase}>
              <Text variant="smallLabel" align="center">
                “{phrase}”
              </Text>
            </View>
          ))}
        </Wallpaper>
      );
  }
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    wallpaper: { alignItems: 'center', paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
    drawing: { width: '100%', maxWidth: MAX_DRAWING_WIDTH, gap: spacing.gap },
    smallWidgets: { flexDirection: 'row', justifyContent: 'center', gap: spacing.gap },
    controls: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.md },
    control: { alignItems: 'center', gap: spacing.sm },
    controlButton: {
      width: sizes.button,
      height: sizes.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.background,
    },
    menu: {
      alignSelf: 'center',
      minWidth: '60%',
      gap: spacing.lg,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    phrase: {
      alignSelf: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
  });
