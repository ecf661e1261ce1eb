import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { StatusView } from '../../components/status-view';
import { useSession } from '../runtime/runtime-context';
import { useClientState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { SoundStatusView } from '../sound/sound-status-view';
import { useSoundFavorites } from '../sound/use-sound-favorites';
import { useSoundStatus } from '../sound/use-sound-status';
import { CandidatePicker } from './candidate-picker';
import { type CandidatePair, listComparisonKinds } from './comparison-kinds';
import { ComparisonLayout } from './comparison-layout';
import { RunningComparison } from './running-comparison';

function ComparisonSetup({ onStart }: { onStart: (pair: CandidatePair) => void }): ReactElement {
  const status = useSoundStatus();
  const favorites = useSoundFavorites();
  const settingIds = useReceiver(({ capabilities }) => capabilities.settingIds);
  const kinds = useClientState(({ confirmed }) =>
    listComparisonKinds(settingIds, favorites, confirmed),
  );
  const defaultKind = kinds.find(({ blockReason }) => blockReason === null) ?? kinds[0];

  if (status !== 'ready' && status !== 'offline') {
    return (
      <ComparisonLayout>
        <SoundStatusView status={status} />
      </ComparisonLayout>
    );
  }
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

/** The key ends a running comparison, and so restores its receiver, when another is selected. */
export function SoundComparisonScreen(): ReactElement {
  return <ReceiverComparison key={useSession().record.id} />;
}
