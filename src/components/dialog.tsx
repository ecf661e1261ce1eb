import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, radii, sizes, spacing } from '../theme/metrics';
import { useStyles, type Theme } from '../theme/theme';
import { IsOnSurfaceContext } from './surface';
import { Text } from './text';
import { ModalToastOutlet } from './toast';

interface DialogProps {
  title: string;
  message?: string;
  placement?: 'center' | 'bottom';
  /** Called for Android back, the VoiceOver escape gesture and a press on the backdrop. */
  onClose: () => void;
  shouldCloseOnBackdrop?: boolean;
  /** The buttons. They stay visible while the content scrolls. */
  footer: ReactNode;
  children?: ReactNode;
}

/** Visible while it is mounted. */
export function Dialog({
  title,
  message,
  placement = 'center',
  onClose,
  shouldCloseOnBackdrop = true,
  footer,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAtBottom = placement === 'bottom';
  return (
    // No native animation: iOS refuses to present a dialog while another one is animating out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.container,
              isAtBottom && styles.bottomContainer,
              { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <View
              testID="dialog-backdrop"
              onStartShouldSetResponder={() => shouldCloseOnBackdrop}
              onResponderRelease={onClose}
              style={StyleSheet.absoluteFill}
            />
            <View
              onAccessibilityEscape={onClose}
              style={[styles.panel, isAtBottom && styles.bottomPanel]}
            >
              <IsOnSurfaceContext value>
                <ScrollView
                  alwaysBounceVertical={false}
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  <View style={styles.titles}>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    {message !== undefined && <Text color="textSecondary">{message}</Text>}
                  </View>
                  {children}
                </ScrollView>
                <View style={styles.footer}>{footer}</View>
              </IsOnSurfaceContext>
            </View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
      <ModalToastOutlet />
    </Modal>
  );
}

/** Puts a dialog's buttons side by side where their labels fit, and stacks them otherwise. */
export const DIALOG_BUTTON_STYLE = { flexGrow: 1, flexShrink: 1, minWidth: '45%' } as const;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    container: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
    },
    bottomContainer: { justifyContent: 'flex-end', paddingHorizontal: spacing.gap },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxDialogWidth,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    bottomPanel: { maxWidth: sizes.maxContentWidth },
    content: { gap: spacing.md, paddingTop: spacing.xxl, paddingHorizontal: spacing.xxl },
    titles: { gap: spacing.sm },
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.gap,
      padding: spacing.xxl,
    },
  });
