import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { StatusView } from '../../components/status-view';
import { UnavailableView } from './unavailable-view';
import type { SoundStatus } from './use-sound-status';

interface SoundStatusViewProps {
  status: Exclude<SoundStatus, 'ready' | 'stale'>;
  purpose?: string;
}

/** Replaces the sound controls while they have no values to act on. */
export function SoundStatusView({
  status,
  purpose = 'adjust the sound',
}: SoundStatusViewProps): ReactElement {
  if (status !== 'loading') return <UnavailableView reason={status} purpose={purpose} />;
  return (
    <StatusView
      isCompact
      isCentered
      isPulsing
      icon={SlidersHorizontal}
      title="Reading sound settings…"
    />
  );
}
