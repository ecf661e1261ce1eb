import type { Change } from '../../protocol/control/control-message';
import { getChangeKey } from '../../protocol/control/queries';
import { isMainPowerOff } from '../../receiver/pending-change';

function listSupersededKeys(change: Change): string[] {
  const changeKey = getChangeKey(change);
  // A volume written after a mute would cancel it.
  if (change.kind === 'mute' && change.isMuted) return [changeKey, `${change.zone}.volume`];
  return isMainPowerOff(change) ? [changeKey, 'soundMode'] : [changeKey];
}

/**
 * Requests that await a reply before they queue their change, such as a toggle or a volume step.
 * A newer request aborts them, so that an older one is never written after it.
 */
export class WaitingRequests {
  private readonly changeKeys = new Map<AbortController, string>();

  async runRequest<Result>(
    changeKey: string,
    run: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const abortController = new AbortController();
    this.changeKeys.set(abortController, changeKey);
    try {
      return await run(abortController.signal);
    } finally {
      this.changeKeys.delete(abortController);
    }
  }

  yieldToChange(change: Change): void {
    this.abortRequests(listSupersededKeys(change));
  }

  abortRequests(supersededKeys: string[]): void {
    for (const [abortController, changeKey] of this.changeKeys) {
      if (supersededKeys.includes(changeKey)) abortController.abort();
    }
  }
}
