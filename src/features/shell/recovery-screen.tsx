import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useEffect } from 'react';

import { Screen } from '../../components/screen';
import { StatusView } from '../../components/status-view';
import { useRuntime } from '../runtime/runtime-context';

export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { errorLog } = useRuntime();
  useEffect(() => errorLog.appendError(`A screen threw ${String(error)}`), [error, errorLog]);
  return (
    <Screen>
      {/* This screen replaces the root layout, which sets the status bar otherwise. */}
      <StatusBar style="auto" />
      <StatusView
        icon={LifeBuoy}
        isCentered
        title="Something went wrong"
        message="Your scenes and volume limits are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
