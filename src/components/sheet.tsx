import { router, type NativeStackNavigationOptions } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../theme/metrics';
import { useStyles, type Theme } from '../theme/theme';
import { IconButton } from './icon-button';
import { IsOnSurfaceContext } from './surface';
import { Text } from './text';

const MAX_WINDOW_FRACTION = 0.85;

/** The stack options of a route that renders a `Sheet`. */
export function getSheetOptions({ colors }: Theme): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: radii.sheet,
    contentStyle: { backgroundColor: colors.surface },
  };
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/**
 * Render it as the route's root. On iOS, react-native-screens sizes a form sheet's scroll view only
 * when it is a direct child, and `fitToContents` needs an intrinsic height rather than `flex: 1`.
 */
export function Sheet({ title, subtitle, accessory, children }: SheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // iOS adds the bottom safe area to the sheet's height, and insets the scroll view by it.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom;
  return (
    <ScrollView
      // Android's sheet takes the drag only after a nested scroll view has reached its top.
      nestedScrollEnabled
      contentInsetAdjustmentBehavior="automatic"
      alwaysBounceVertical={false}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={[styles.sheet, { maxHeight: height * MAX_WINDOW_FRACTION }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {/* `sheetGrabberVisible` has no effect on Android. */}
      {Platform.OS === 'android' && <View style={styles.grabber} />}
      <IsOnSurfaceContext value>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          {accessory}
          {/* An iPhone in landscape shows the sheet full screen, where no swipe dismisses it. */}
          <IconButton icon={X} label="Close" iconSize={20} onPress={() => router.back()} />
        </View>
        {children}
      </IsOnSurfaceContext>
    </ScrollView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: { flexGrow: 0, width: '100%', backgroundColor: colors.surface },
    content: {
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      alignSelf: 'center',
      gap: spacing.lg,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.xl,
    },
    grabber: {
      position: 'absolute',
      top: spacing.sm,
      alignSelf: 'center',
      width: 36,
      height: 5,
      borderRadius: radii.round,
      backgroundColor: colors.track,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1, gap: spacing.xs },
  });
