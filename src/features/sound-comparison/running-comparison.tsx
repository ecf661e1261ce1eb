import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '../../components/banner';
import { isFinished } from '../../domain/blind-comparison';
import { SoundStatusView } from '../sound/sound-status-view';
import { useSoundStatus } from '../sound/use-sound-status';
import type { CandidatePair } from './comparison-kinds';
import { ComparisonLayout } from './comparison-layout';
import { ComparisonResultView, ResultButtons } from './comparison-result';
import { ComparisonRound, VoteButtons } from './comparison-round';
import { useComparison } from './use-comparison';

/** Until the result, no component below this one receives a candidate's name. */
export function RunningComparison({ candidates }: { candidates: CandidatePair }): ReactElement {
  const status = useSoundStatus();
  const controls = useComparison(candidates, () => router.back());
  const { failure } = controls;
  const failureBanner = failure !== null && status === 'ready' && (
    <Banner tone="danger" title={failure.message} action={failure.retryAction} />
  );

  if (status !== 'ready' && status !== 'offline') {
    return (
      <ComparisonLayout>
        <SoundStatusView status={status} />
      </ComparisonLayout>
    );
  }
  if (isFinished(controls.comparison)) {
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
