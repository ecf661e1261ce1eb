import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { LabeledAction } from '../../components/button';
import { useToast } from '../../components/toast';
import {
  type BlindLabel,
  castVote,
  type Comparison,
  markLabelPlayed,
  startComparison,
} from '../../domain/blind-comparison';
import { useRuntime, useServices, useSession } from '../runtime/runtime-context';
import type { Candidate, CandidatePair } from './comparison-kinds';
import { SoundOverride } from './sound-override';

/** A switch to the candidate that is already playing is instant, which would identify it. */
const MIN_SWITCH_DURATION_MS = 1_000;
const RESTORE_FAILURE_MESSAGE = 'Your sound settings weren’t restored.';

type Operation = BlindLabel | 'keep' | 'restore';

export interface ComparisonControls {
  comparison: Comparison;
  playingLabel: BlindLabel | null;
  pendingOperation: Operation | null;
  failure: { message: string; retryAction: LabeledAction } | null;
  playLabel: (label: BlindLabel) => void;
  voteForLabel: (label: BlindLabel | null) => void;
  /** Keeps `winner`, or with null restores the starting settings, and then calls `onFinish`. */
  finishComparison: (winner: Candidate | null) => void;
}

/** Covers every way of leaving. The screen is gone by then, so a failure is a toast. */
function useRestoreOnUnmount(override: SoundOverride): void {
  const showToast = useToast();
  useEffect(() => {
    const restoreSound = (): void =>
      void override.restoreSound().then((isSuccess) => {
        if (isSuccess) return;
        const action = { label: 'Retry', onPress: restoreSound };
        showToast({ message: RESTORE_FAILURE_MESSAGE, tone: 'danger', action });
      });
    return restoreSound;
  }, [override, showToast]);
}

export function useComparison(candidates: CandidatePair, onFinish: () => void): ComparisonControls {
  const runtime = useRuntime();
  const session = useSession();
  const { haptics, isForeground } = useServices();
  const [override] = useState(() => new SoundOverride(runtime, session));
  const [comparison, setComparison] = useState(() => startComparison(Math.random));
  const [playingLabel, setPlayingLabel] = useState<BlindLabel | null>(null);
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [failure, setFailure] = useState<ComparisonControls['failure']>(null);
  const latestOperationIdRef = useRef(0);
  useRestoreOnUnmount(override);

  /** Only the latest operation reports its outcome. */
  function runOperation(
    operation: Operation,
    run: () => Promise<boolean>,
    failureMessage: string,
    onSuccess?: () => void,
  ): void {
    latestOperationIdRef.current += 1;
    const operationId = latestOperationIdRef.current;
    setPendingOperation(operation);
    setPlayingLabel(null);
    setFailure(null);
    void run().then((isSuccess) => {
      if (operationId !== latestOperationIdRef.current) return;
      setPendingOperation(null);
      const onPress = (): void => runOperation(operation, run, failureMessage, onSuccess);
      if (isSuccess) onSuccess?.();
      else setFailure({ message: failureMessage, retryAction: { label: 'Retry', onPress } });
    });
  }

  function restoreSound(onSuccess?: () => void): void {
    runOperation('restore', () => override.restoreSound(), RESTORE_FAILURE_MESSAGE, onSuccess);
  }

  function playLabel(label: BlindLabel): void {
    const { snapshot } = candidates[comparison.candidateIndexes[label]];
    const switchSound = async (): Promise<boolean> => {
      const minimumDelay = new Promise((resolve) => setTimeout(resolve, MIN_SWITCH_DURATION_MS));
      const [isSuccess] = await Promise.all([override.applyCandidate(snapshot), minimumDelay]);
      return isSuccess;
    };
    runOperation(label, switchSound, `Couldn’t switch to ${label}.`, () => {
      haptics.playStep();
      setPlayingLabel(label);
      setComparison((current) => markLabelPlayed(current, label));
    });
  }

  function voteForLabel(label: BlindLabel | null): void {
    setComparison(castVote(comparison, label, Math.random));
    setPlayingLabel(null);
    setFailure(null);
  }

  function finishComparison(winner: Candidate | null): void {
    if (winner === null) return restoreSound(onFinish);
    const keepWinner = (): Promise<boolean> => override.keepCandidate(winner.snapshot);
    runOperation('keep', keepWinner, `Couldn’t switch to ${winner.name}.`, onFinish);
  }

  // The votes stay, so the comparison continues on return.
  const handleBackground = useEffectEvent(() => restoreSound());
  useEffect(() => {
    const unsubscribe = isForeground.subscribe(() => {
      if (!isForeground.getState()) handleBackground();
    });
    return () => {
      unsubscribe();
      latestOperationIdRef.current += 1;
    };
  }, [isForeground]);

  return {
    comparison,
    playingLabel,
    pendingOperation,
    failure,
    playLabel,
    voteForLabel,
    finishComparison,
  };
}
