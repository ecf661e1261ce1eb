interface AbortScope {
  signal: AbortSignal;
  abort: () => void;
}

/**
 * Runs `task` with a signal that aborts with `parentSignal`, after `timeoutMs` or on `abort()`.
 * The timer and the listener are removed when `task` settles; the timer of
 * `AbortSignal.timeout` cannot be cancelled.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal | undefined,
  task: (scope: AbortScope) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener('abort', abort);
  try {
    return await task({ signal: controller.signal, abort });
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abort);
  }
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}
