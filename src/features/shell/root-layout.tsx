import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '../../components/toast';
import { type Theme, useStyles, useTheme } from '../../theme/theme';
import { useRuntime } from '../runtime/runtime-context';
import { useSelectedState } from '../runtime/use-observable';
import { StorageErrorScreen } from './storage-error-screen';
import { useRuntimeNotices } from './use-runtime-notices';

function RootStack(): ReactElement {
  const runtime = useRuntime();
  const hasReceiver = useSelectedState(runtime.activeSession, (session) => session !== null);
  useRuntimeNotices();
  useEffect(() => runtime.attachScreens(), [runtime]);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasReceiver}>
        <Stack.Screen name="(receiver)" />
      </Stack.Protected>
      <Stack.Screen name="setup" />
    </Stack>
  );
}

/** Renders no route until the store has loaded, so that no screen acts on default limits. */
export function RootLayout(): ReactElement {
  const { storage } = useRuntime();
  const status = useSelectedState(storage, (state) => state.status);
  const styles = useStyles(createStyles);
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.surface,
  };
  useEffect(() => void storage.loadStore(), [storage]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
        <StatusBar style="auto" />
        <ToastProvider>
          {status === 'ready' && <RootStack />}
          {(status === 'unreadable' || status === 'newerFormat') && (
            <StorageErrorScreen status={status} />
          )}
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
