import { useCallback } from 'react';

import { useToast } from '../../components/toast';
import type { Action, ActionResult } from '../../domain/action';
import { useRuntime, useSession } from './runtime-context';

/** Runs an action on the active receiver, and shows a failure or a warning as a toast. */
export function useExecuteAction(): (action: Action) => Promise<ActionResult> {
  const runtime = useRuntime();
  const receiverId = useSession().record.id;
  const showToast = useToast();
  return useCallback(
    async (action) => {
      const result = await runtime.executeAction(action, { receiverId });
      if (!result.isSuccess) showToast({ message: result.message, tone: 'danger' });
      else if (result.isWarning) showToast({ message: result.message, tone: 'warning' });
      return result;
    },
    [runtime, receiverId, showToast],
  );
}
