import { useEffect } from 'react';

import { useToast } from '../../components/toast';
import { recordTip } from '../../storage/tips';
import { useRuntime, useServices } from '../runtime/runtime-context';
import { useSelectedState } from '../runtime/use-observable';

/** Reports what happens without a press: a guard correction, a failed save, an approved tip. */
export function useRuntimeNotices(): void {
  const { sessions, storage, store } = useRuntime();
  const { subscribeToDeferredTips } = useServices();
  const showToast = useToast();
  const hasSaveError = useSelectedState(storage, (state) => state.hasSaveError);

  useEffect(
    () => sessions.notices.subscribe((message) => showToast({ message, tone: 'warning' })),
    [sessions, showToast],
  );
  useEffect(
    () => subscribeToDeferredTips((tip) => recordTip(store, tip)),
    [subscribeToDeferredTips, store],
  );
  useEffect(() => {
    if (!hasSaveError) return;
    showToast({
      message: 'Your changes couldn’t be saved. Free up some space on this phone.',
      tone: 'danger',
      action: { label: 'Retry', onPress: () => void storage.flushChanges() },
    });
  }, [hasSaveError, showToast, storage]);
}
