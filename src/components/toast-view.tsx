import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { durationsMs, radii, sizes, spacing } from '../theme/metrics';
import { useStyles, type Theme } from '../theme/theme';
import { Button, type LabeledAction } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export interface Toast {
  message: string;
  tone?: Tone;
  action?: LabeledAction;
}

interface ToastViewProps {
  toast: Toast;
  keyboardHeight: number;
  onDismiss: () => void;
}

export function ToastView({ toast, keyboardHeight, onDismiss }: ToastViewProps): ReactElement {
  const { message, tone = 'info', action } = toast;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(sizes.tabBar, keyboardHeight) + spacing.lg;
  const content = (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.toast, !action && styles.passThrough]}
      >
        <Icon {...TONES[tone]} size={20} />
        <Text role="alert" variant="label" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            label={action.label}
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
  // iOS presents sheets and modals above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      zIndex: 1000,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      minHeight: sizes.row,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderRadius: radii.card,
      borderColor: isDark ? colors.track : colors.border,
      backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
      boxShadow: `0 8px 28px ${colors.shadow}`,
    },
    passThrough: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { maxWidth: '40%' },
  });
