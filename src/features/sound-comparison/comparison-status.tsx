import type { ComponentProps, ReactElement } from 'react';

import { SoundStatusView } from '../sound/sound-status-view';
import { ComparisonLayout } from './comparison-layout';

type ComparisonStatusProps = Pick<ComponentProps<typeof SoundStatusView>, 'status'>;

export function ComparisonStatus({ status }: ComparisonStatusProps): ReactElement {
  return (
    <ComparisonLayout>
      <SoundStatusView status={status} purpose="compare settings" />
    </ComparisonLayout>
  );
}
