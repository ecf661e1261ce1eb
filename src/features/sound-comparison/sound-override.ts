import type { Runtime } from '../../actions/runtime';
import type { ReceiverSession } from '../../actions/session/receiver-session';
import type { ActionResult } from '../../domain/action';
import type { SoundSnapshot } from '../../domain/sound-favorite';
import { listRestoreSnapshots, type StartingSound } from './restore-plan';

function isApplied({ isSuccess, isSuperseded }: ActionResult): boolean {
  return isSuccess && isSuperseded !== true;
}

/**
 * Applies sound snapshots temporarily. Calls run one after the other, so that a restore cannot
 * overtake a switch. Each resolves with whether it succeeded, and with no message, because a
 * message names the setting and so could identify the candidate.
 */
export class SoundOverride {
  /** Null while the receiver has the user's own settings. */
  private start: StartingSound | null = null;
  private readonly appliedCandidates = new Set<SoundSnapshot>();
  private releaseSession: (() => void) | null = null;
  private lastCall: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly runtime: Runtime,
    private readonly session: ReceiverSession,
  ) {}

  applyCandidate(candidate: SoundSnapshot): Promise<boolean> {
    return this.enqueueCall(() => this.overrideSound(candidate));
  }

  /** After a success there is nothing left to restore. */
  keepCandidate(candidate: SoundSnapshot): Promise<boolean> {
    return this.enqueueCall(async () => {
      const isSuccess = await this.overrideSound(candidate);
      if (isSuccess) this.discardStart();
      return isSuccess;
    });
  }

  /** After a failure, calling it again retries. */
  restoreSound(): Promise<boolean> {
    return this.enqueueCall(async () => {
      if (this.start === null) return true;
      this.holdSession();
      let isSuccess = true;
      for (const snapshot of listRestoreSnapshots(this.start, [...this.appliedCandidates])) {
        const result = await this.applySnapshot(snapshot);
        isSuccess &&= isApplied(result);
        // The next snapshot would cancel the scene that superseded this one.
        if (result.isSuperseded) break;
      }
      if (isSuccess) this.discardStart();
      else this.releaseSession?.();
      return isSuccess;
    });
  }

  private enqueueCall(call: () => Promise<boolean>): Promise<boolean> {
    const result = this.lastCall.then(call);
    this.lastCall = result;
    return result;
  }

  private async overrideSound(candidate: SoundSnapshot): Promise<boolean> {
    const { confirmed } = this.session.client.getState();
    this.start ??= { state: confirmed, channelTrims: confirmed.channelTrims };
    this.appliedCandidates.add(candidate);
    this.holdSession();
    return isApplied(await this.applySnapshot(candidate));
  }

  private applySnapshot(snapshot: SoundSnapshot): Promise<ActionResult> {
    return this.runtime.executeAction(
      { type: 'applySoundSnapshot', snapshot },
      { receiverId: this.session.record.id },
    );
  }

  /** The lease keeps the socket open for the restore when the screens release theirs. */
  private holdSession(): void {
    if (this.releaseSession !== null) return;
    const releaseLease = this.session.acquireLease('action');
    const unsubscribe = this.session.client.subscribe(() => this.recordStartingTrims());
    this.releaseSession = () => {
      this.releaseSession = null;
      unsubscribe();
      releaseLease();
    };
  }

  private recordStartingTrims(): void {
    if (this.start === null) return;
    const { channelTrims } = this.session.client.getState().confirmed;
    this.start.channelTrims = { ...channelTrims, ...this.start.channelTrims };
  }

  private discardStart(): void {
    this.start = null;
    this.appliedCandidates.clear();
    this.releaseSession?.();
  }
}
