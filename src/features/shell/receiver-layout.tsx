import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getSheetOptions } from '../../components/sheet';
import { type Theme, useTheme } from '../../theme/theme';
import { SessionContext, useRuntime } from '../runtime/runtime-context';
import { useObservable } from '../runtime/use-observable';

/** A route's directory decides how it is presented. */
function getRouteOptions(routeName: string, theme: Theme): NativeStackNavigationOptions {
  if (routeName.startsWith('sheets/')) return getSheetOptions(theme);
  if (routeName.startsWith('modals/'))
    return { headerShown: false, presentation: 'fullScreenModal' };
  // A swipe back from anywhere but the edge would take the drags of a fader.
  return { headerShown: false, fullScreenGestureEnabled: false };
}

export function ReceiverLayout(): ReactElement | null {
  const theme = useTheme();
  const activeSession = useObservable(useRuntime().activeSession);
  // After the last receiver is removed, these screens render once more before Setup replaces them.
  const [session, setSession] = useState(activeSession);
  if (activeSession !== null && activeSession !== session) setSession(activeSession);
  if (session === null) return null;
  return (
    <SessionContext value={session}>
      <Stack screenOptions={({ route }) => getRouteOptions(route.name, theme)} />
    </SessionContext>
  );
}
