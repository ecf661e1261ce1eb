import { router } from 'expo-router';

import { useRuntime } from '../runtime/runtime-context';
import { saveReceiver } from './save-receiver';
import type { PassedTest } from './use-connection-test';

/** Saves the receiver and opens it on Home, with Setup removed from the history. */
export function useFinishSetup(): (test: Pick<PassedTest, 'receiver' | 'inputs'>) => void {
  const runtime = useRuntime();
  return ({ receiver, inputs }) => {
    runtime.selectReceiver(saveReceiver(runtime.store, receiver, inputs));
    router.dismissTo('/');
  };
}
