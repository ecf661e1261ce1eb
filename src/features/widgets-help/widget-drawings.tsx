import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { getSceneIconAppearance } from '../../components/scene-icons';
import { Text } from '../../components/text';
import type { SceneFields } from '../../domain/scene';
import { radii, spacing } from '../../theme/metrics';
import { useStyles, type Theme } from '../../theme/theme';

type ExampleScene = Pick<SceneFields, 'name' | 'icon'>;

const SMALL_WIDGET_HEIGHT = 124;
const ROUND_BUTTON_SIZE = 30;

export const EXAMPLE_SCENES: ExampleScene[] = [
  { name: 'Movie night', icon: 'popcorn' },
  { name: 'Gaming', icon: 'gamepad' },
  { name: 'Vinyl', icon: 'disc' },
  { name: 'Patio party', icon: 'sun' },
];

/** Text in a drawing, which keeps its proportions at every text size. */
export function DrawnText(props: ComponentProps<typeof Text>): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function SceneLabel({ name, icon }: ExampleScene): ReactElement {
  const styles = useStyles(createStyles);
  const appearance = getSceneIconAppearance(icon);
  return (
    <View style={styles.sceneLabel}>
      <Icon icon={appearance.icon} color={appearance.color} size={16} />
      <DrawnText variant="captionStrong" style={styles.shrinking}>
        {name}
      </DrawnText>
    </View>
  );
}

export function SceneGridDrawing(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.widget}>
      <View style={styles.row}>
        <DrawnText variant="captionStrong">Living Room</DrawnText>
        <DrawnText variant="footnote" color="textSecondary" style={styles.shrinking}>
          −27.5 dB · as of 9:41
        </DrawnText>
      </View>
      <View style={styles.sceneGrid}>
        {EXAMPLE_SCENES.map((scene) => (
          <View key={scene.name} style={styles.sceneTile}>
            <SceneLabel {...scene} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function RemoteDrawing(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.widget, styles.smallWidget]}>
      <View style={styles.row}>
        <DrawnText variant="footnote" color="textSecondary" style={styles.shrinking}>
          Living Room
        </DrawnText>
        <Icon icon={Power} color="accentText" size={15} />
      </View>
      <DrawnText variant="readoutSmall">−27.5</DrawnText>
      <View style={styles.buttons}>
        {[Minus, VolumeX, Plus].map((icon, index) => (
          <View key={index} style={styles.roundButton}>
            <Icon icon={icon} size={15} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function SceneDrawing(): ReactElement {
  const styles = useStyles(createStyles);
  const { icon, color } = getSceneIconAppearance('popcorn');
  return (
    <View style={[styles.widget, styles.smallWidget]}>
      <Icon icon={icon} color={color} size={30} />
      <View>
        <DrawnText variant="bodyStrong">Movie night</DrawnText>
        <DrawnText variant="footnote" color="textSecondary">
          TV · −27.5 dB
        </DrawnText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    widget: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    smallWidget: {
      flex: 1,
      maxWidth: '50%',
      minHeight: SMALL_WIDGET_HEIGHT,
      justifyContent: 'space-between',
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    shrinking: { flexShrink: 1 },
    sceneGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    sceneTile: {
      flexGrow: 1,
      flexBasis: '40%',
      paddingVertical: spacing.gap,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.small,
      backgroundColor: colors.surfaceRaised,
    },
    sceneLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    buttons: { flexDirection: 'row', justifyContent: 'space-between' },
    roundButton: {
      width: ROUND_BUTTON_SIZE,
      height: ROUND_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.surfaceRaised,
    },
  });
