import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { LabeledAction } from './button';
import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Spinner } from './spinner';
import { useControlColor } from './surface';
import { Text } from './text';
import { TONES } from './tones';
import { useAnnouncement } from './use-announcement';
import { useIsNarrowWindow } from './use-is-narrow-window';

/** Fits a long word at the default text size. With less width, the action wraps below the text. */
const MIN_TEXT_WIDTH = 120;

interface BannerProps {
  tone: 'danger' | 'warning' | 'info';
  /** Announced when it appears or changes; `message` is not, so it may hold a countdown. */
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  action?: LabeledAction;
}

/** `sizes.tile` high for up to three lines of text, so that it can replace Home's tiles in place. */
export function Banner({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  isBusy = false,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const fillColors = {
    danger: colors.dangerSurface,
    warning: colors.accentSurface,
    info: useControlColor(),
  };
  const { color } = TONES[tone];
  // Beside an action, a narrow window has no width for the icon within three lines of text.
  const isIconHidden = useIsNarrowWindow() && action !== undefined;
  useAnnouncement(title);
  return (
    <View style={[styles.banner, action && styles.wrapping, { backgroundColor: fillColors[tone] }]}>
      {isBusy && <Spinner color={color} />}
      {!isBusy && !isIconHidden && <Icon icon={icon} color={color} />}
      <View
        accessible
        role="alert"
        style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary" isTabular>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <PressableBase label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" color={tone === 'danger' ? color : 'accentText'} align="right">
            {action.label}
          </Text>
        </PressableBase>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.tile,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
  title: { lineHeight: 19 },
  action: { justifyContent: 'center', marginLeft: 'auto' },
});
