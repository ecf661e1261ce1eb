import { router, useNavigation } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '../../components/banner';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { isFinished } from '../../domain/blind-comparison';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { hasSoundValues, useSoundStatus } from '../sound/use-sound-status';
import type { CandidatePair } from './comparison-kinds';
import { ComparisonLayout } from './comparison-layout';
import { ComparisonResultView, ResultButtons } from './comparison-result';
import { ComparisonRound, formatRound, VoteButtons } from './comparison-round';
import { ComparisonStatus } from './comparison-status';
import { type ComparisonControls, useComparison } from './use-comparison';

interface ComparisonStageProps {
  candidates: CandidatePair;
  controls: ComparisonControls;
}

/** Until the result, no component below this one receives a candidate's name. */
function ComparisonStage({ candidates, controls }: ComparisonStageProps): ReactElement {
  const status = useSoundStatus();
  const { comparison, failure } = controls;
  const failureBanner = failure !== null && status === 'ready' && (
    <Banner tone="danger" title={failure.message} action={failure.retryAction} />
  );

  if (!hasSoundValues(status)) return <ComparisonStatus status={status} />;
  if (isFinished(comparison)) {
    return (
      <ComparisonLayout
        footer={
          <>
            {failureBanner}
            <ResultButtons candidates={candidates} controls={controls} />
          </>
        }
      >
        <ComparisonResultView candidates={candidates} controls={controls} />
      </ComparisonLayout>
    );
  }
  return (
    <ComparisonLayout
      title={formatRound(comparison)}
      footer={
        <>
          {failureBanner}
          <VoteButtons controls={controls} />
        </>
      }
    >
      <ComparisonRound controls={controls} />
    </ComparisonLayout>
  );
}

function useSwipeBackLock(isLocked: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}

export function RunningComparison({ candidates }: { candidates: CandidatePair }): ReactElement {
  const controls = useComparison(candidates, () => router.back());
  const hasRoundsLeft = !isFinished(controls.comparison);
  const guard = useDiscardGuard(hasRoundsLeft && controls.comparison.votes.length > 0);
  // A partial swipe back would show the Sound screen, and there the candidate that is playing.
  useSwipeBackLock(hasRoundsLeft);
  return (
    <>
      <ComparisonStage candidates={candidates} controls={controls} />
      <ConfirmDialog
        isVisible={guard.isConfirming}
        title="Stop the comparison?"
        message="Your votes are discarded, and your settings come back."
        confirmLabel="Stop"
        cancelLabel="Continue"
        isDestructive
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </>
  );
}
