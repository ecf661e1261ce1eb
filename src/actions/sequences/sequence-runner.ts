import { ObservableValue } from '../../domain/observable';
import type { Change } from '../../protocol/control/control-message';
import { getChangeKey } from '../../protocol/control/queries';
import { type ChangeOptions, type ChangeStatus, isPowerOn } from '../../receiver/pending-change';

export interface Step {
  /** Names the step in the message about its failure, for example "the input". */
  label: string;
  /** The setting that the step changes, as `getChangeKey` names it. */
  changeKey: string;
  runStep: (options: ChangeOptions) => Promise<ChangeStatus>;
}

export interface SequenceProgress {
  /** A scene's id, or another name for a sequence that is not a scene. */
  sequenceId: string;
  finishedStepCount: number;
  stepCount: number;
}

export interface SequenceOutcome {
  status: 'finished' | 'superseded' | 'disconnected' | 'expired';
  failedLabels: string[];
}

interface RunningSequence {
  steps: Step[];
  abortController: AbortController;
  skippedKeys: Set<string>;
}

/** Runs one scene or sound favorite at a time, and verifies each step before the next. */
export class SequenceRunner {
  readonly progress = new ObservableValue<SequenceProgress | null>(null);
  private running: RunningSequence | null = null;

  async runSteps(sequenceId: string, steps: Step[], expiresAt: number): Promise<SequenceOutcome> {
    this.running?.abortController.abort();
    const sequence = {
      steps,
      abortController: new AbortController(),
      skippedKeys: new Set<string>(),
    };
    const { signal } = sequence.abortController;
    const failedLabels = new Set<string>();
    this.running = sequence;
    try {
      for (const [index, step] of steps.entries()) {
        if (sequence.skippedKeys.has(step.changeKey)) continue;
        this.progress.setState({ sequenceId, finishedStepCount: index, stepCount: steps.length });
        const status = await step.runStep({ shouldResend: true, signal, expiresAt });
        if (signal.aborted) return { status: 'superseded', failedLabels: [] };
        if (status === 'disconnected' || status === 'expired') {
          return { status, failedLabels: [step.label] };
        }
        if (status === 'unconfirmed') failedLabels.add(step.label);
      }
      return { status: 'finished', failedLabels: [...failedLabels] };
    } finally {
      if (this.running === sequence) {
        this.running = null;
        this.progress.setState(null);
      }
    }
  }

  /** The user's own change wins. A mute drops only the steps that would cancel it. */
  yieldToChange(change: Change): void {
    const sequence = this.running;
    if (sequence === null || isPowerOn(change)) return;
    const changeKey = getChangeKey(change);
    if (change.kind === 'mute') {
      sequence.skippedKeys.add(changeKey);
      if (change.isMuted) sequence.skippedKeys.add(`${change.zone}.volume`);
      return;
    }
    const isMainPowerOff = changeKey === 'unitPower' || changeKey === 'main.power';
    if (isMainPowerOff || sequence.steps.some((step) => step.changeKey === changeKey)) {
      sequence.abortController.abort();
    }
  }
}
