import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { StatusView } from '../../components/status-view';
import { useClientState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { ResetOnReceiverSwitch } from '../shell/reset-on-receiver-switch';
import { useSoundFavorites } from '../sound/use-sound-favorites';
import { hasSoundValues, useSoundStatus } from '../sound/use-sound-status';
import { CandidatePicker } from './candidate-picker';
import { type CandidatePair, listComparisonKinds } from './comparison-kinds';
import { ComparisonLayout } from './comparison-layout';
import { ComparisonStatus } from './comparison-status';
import { RunningComparison } from './running-comparison';

function ComparisonSetup({ onStart }: { onStart: (pair: CandidatePair) => void }): ReactElement {
  const status = useSoundStatus();
  const favorites = useSoundFavorites();
  const settingIds = useReceiver(({ capabilities }) => capabilities.settingIds);
  const kinds = useClientState(({ confirmed }) =>
    listComparisonKinds(settingIds, favorites, confirmed),
  );
  const defaultKind = kinds.find(({ blockReason }) => blockReason === null) ?? kinds[0];

  if (!hasSoundValues(status)) return <ComparisonStatus status={status} />;
  if (defaultKind === undefined) {
    return (
      <ComparisonLayout>
        <StatusView
          isCompact
          isCentered
          icon={Star}
          title="Nothing to compare yet"
          message="Save two sound favorites, then come back to hear them blind."
          action={{ label: 'Go to Sound', onPress: () => router.dismissTo('/sound') }}
        />
      </ComparisonLayout>
    );
  }
  return <CandidatePicker kinds={kinds} defaultKind={defaultKind} onStart={onStart} />;
}

function ReceiverComparison(): ReactElement {
  const [candidates, setCandidates] = useState<CandidatePair | null>(null);
  if (candidates === null) return <ComparisonSetup onStart={setCandidates} />;
  return <RunningComparison candidates={candidates} />;
}

/** Selecting another receiver unmounts a running comparison, which restores its own receiver. */
export function SoundComparisonScreen(): ReactElement {
  return (
    <ResetOnReceiverSwitch>
      <ReceiverComparison />
    </ResetOnReceiverSwitch>
  );
}
