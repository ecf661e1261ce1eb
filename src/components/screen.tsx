import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface ScreenProps {
  /** Stays above the scrolling content: a `LargeHeader`, a `CompactHeader` or any view. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen behind everything else, safe areas included. */
  background?: ReactNode;
  /** False for content that brings its own list. */
  isScrollable?: boolean;
  maxWidth?: number;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The root of a route that starts at the top of the window: a tab, a push or a full-screen modal. */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  maxWidth = sizes.maxContentWidth,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const columnStyle = [styles.column, { maxWidth }];
  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
      <View
        style={[
          styles.fill,
          {
            paddingTop: Math.max(insets.top, spacing.sm),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header && <View style={columnStyle}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.content,
              { paddingBottom: contentInset + spacing.xl },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View
            style={[
              columnStyle,
              styles.fill,
              styles.content,
              { paddingBottom: contentInset },
              contentStyle,
            ]}
          >
            {children}
          </View>
        )}
        {footer && (
          <View style={[columnStyle, styles.footer, { paddingBottom: bottomInset + spacing.sm }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.xl },
  content: { flexGrow: 1, gap: spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
