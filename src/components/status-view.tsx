import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Button, type LabeledAction } from './button';
import { HeroIcon } from './hero-icon';
import { PressableBase } from './pressable-base';
import { Text } from './text';

const SHORT_WINDOW_HEIGHT = 700;
/** In a shorter window, such as a phone in landscape, the icon would displace the text. */
const MIN_ICON_WINDOW_HEIGHT = 500;

interface StatusViewProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  isPulsing?: boolean;
  /** Smaller rings and title, for a sheet or a part of a screen. */
  isCompact?: boolean;
  /** Takes the remaining height and centers the content in it. */
  isCentered?: boolean;
  /** Makes the icon a button. */
  iconAction?: LabeledAction;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  children?: ReactNode;
}

/** An empty, loading, error or success state: the ringed icon, an explanation and the next step. */
export function StatusView({
  icon,
  color,
  title,
  message,
  isPulsing,
  isCompact = false,
  isCentered = false,
  iconAction,
  action,
  secondaryAction,
  children,
}: StatusViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const size = isCompact || height < SHORT_WINDOW_HEIGHT ? 136 : 204;
  const hero = <HeroIcon icon={icon} color={color} size={size} isPulsing={isPulsing} />;
  return (
    <View style={[styles.status, isCentered && styles.centered]}>
      {iconAction ? (
        <PressableBase {...iconAction} style={styles.iconButton}>
          {hero}
        </PressableBase>
      ) : (
        height >= MIN_ICON_WINDOW_HEIGHT && hero
      )}
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'heading' : 'heroTitle'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {children}
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xl, paddingBottom: spacing.lg },
  centered: { flexGrow: 1, justifyContent: 'center' },
  iconButton: { alignSelf: 'center' },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.md },
  message: { lineHeight: 23 },
  actions: { alignSelf: 'center', minWidth: 220, maxWidth: '100%', gap: spacing.sm },
});
