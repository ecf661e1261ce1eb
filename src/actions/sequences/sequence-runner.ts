import { ObservableValue } from '../../domain/observable';
import type { Change } from '../../protocol/control/control-message';
import { getChangeKey } from '../../protocol/control/queries';
import {
  type ChangeOptions,
  type ChangeStatus,
  isMainPowerOff,
  isPowerOn,
} from '../../receiver/pending-change';
import type { WaitingRequests } from '../session/waiting-requests';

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
  isCancelled: boolean;
  skippedKeys: Set<string>;
  currentStep: { changeKey: string; abortController: AbortController } | null;
}

function cancelSequence(sequence: RunningSequence): void {
  sequence.isCancelled = true;
  sequence.currentStep?.abortController.abort();
}

function skipSteps(sequence: RunningSequence, changeKey: string): void {
  sequence.skippedKeys.add(changeKey);
  if (sequence.currentStep?.changeKey === changeKey) sequence.currentStep.abortController.abort();
}

/** Runs one scene or sound favorite at a time, and verifies each step before the next. */
export class SequenceRunner {
  readonly progress = new ObservableValue<SequenceProgress | null>(null);
  private running: RunningSequence | null = null;

  constructor(private readonly waitingRequests: WaitingRequests) {}

  async runSteps(sequenceId: string, steps: Step[], expiresAt: number): Promise<SequenceOutcome> {
    if (this.running !== null) cancelSequence(this.running);
    this.waitingRequests.abortRequests(steps.map((step) => step.changeKey));
    const sequence: RunningSequence = {
      steps,
      isCancelled: false,
      skippedKeys: new Set(),
      currentStep: null,
    };
    const failedLabels = new Set<string>();
    this.running = sequence;
    try {
      for (const [index, { changeKey, label, runStep }] of steps.entries()) {
        if (sequence.skippedKeys.has(changeKey)) continue;
        const abortController = new AbortController();
        sequence.currentStep = { changeKey, abortController };
        this.progress.setState({ sequenceId, finishedStepCount: index, stepCount: steps.length });
        const status = await runStep({
          shouldResend: true,
          signal: abortController.signal,
          expiresAt,
        });
        if (sequence.isCancelled) return { status: 'superseded', failedLabels: [] };
        if (status === 'disconnected' || status === 'expired')
          return { status, failedLabels: [label] };
        if (status === 'unconfirmed') failedLabels.add(label);
      }
      return { status: 'finished', failedLabels: [...failedLabels] };
    } finally {
      if (this.running === sequence) {
        this.running = null;
        this.progress.setState(null);
      }
    }
  }

  /** The user's own change takes precedence. A mute skips only the steps that would cancel it. */
  yieldToChange(change: Change): void {
    const sequence = this.running;
    if (sequence === null || isPowerOn(change)) return;
    const changeKey = getChangeKey(change);
    if (change.kind === 'mute') {
      skipSteps(sequence, changeKey);
      if (change.isMuted) skipSteps(sequence, `${change.zone}.volume`);
    } else if (
      isMainPowerOff(change) ||
      sequence.steps.some((step) => step.changeKey === changeKey)
    ) {
      cancelSequence(sequence);
    }
  }
}
