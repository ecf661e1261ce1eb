import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Cable from 'lucide-react-native/icons/cable';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Power from 'lucide-react-native/icons/power';
import Search from 'lucide-react-native/icons/search';
import Speaker from 'lucide-react-native/icons/speaker';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { InlineMessage } from '../../components/inline-message';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { StatusView } from '../../components/status-view';
import { useAnnouncement } from '../../components/use-announcement';
import type { Diagnosis, SoundCheck } from '../../domain/sound-check/diagnose-sound';
import type { CheckId } from '../../domain/sound-check/sound-facts';
import type { ColorName } from '../../theme/colors';
import { useIsHttpControl } from '../connection/use-is-http-control';

const OUTCOME_APPEARANCES: Record<Diagnosis['outcome'], { icon: LucideIcon; color: ColorName }> = {
  fault: { icon: TriangleAlert, color: 'accentText' },
  healthy: { icon: Check, color: 'success' },
  inconclusive: { icon: Search, color: 'textSecondary' },
};

const CHECK_APPEARANCES: Record<CheckId, { title: string; icon: LucideIcon }> = {
  power: { title: 'Power', icon: Power },
  mute: { title: 'Mute', icon: VolumeX },
  volume: { title: 'Volume', icon: Volume2 },
  input: { title: 'Input', icon: Cable },
  signal: { title: 'Incoming sound', icon: AudioWaveform },
  mode: { title: 'Sound mode', icon: AudioLines },
  speakers: { title: 'Speakers playing', icon: Speaker },
};

const HTTP_NOTE =
  'Incoming sound and speakers can’t be checked while another app is controlling the receiver.';

interface CheckRowProps {
  check: SoundCheck;
  diagnosis: Diagnosis;
}

/** Only one cause is named, so beside a fault the other values get no pass mark. */
function CheckRow({ check: { id, value }, diagnosis }: CheckRowProps): ReactElement {
  const { title, icon } = CHECK_APPEARANCES[id];
  if (value === null) return <ListRow icon={CircleDashed} title={title} value="Not checked" />;
  if (id === diagnosis.checkId) {
    const spokenLabel = `${title}, ${value}, likely cause`;
    return (
      <ListRow
        icon={TriangleAlert}
        tone="accent"
        isTitleStrong
        title={title}
        value={value}
        spokenLabel={spokenLabel}
      />
    );
  }
  if (diagnosis.outcome === 'fault') return <ListRow icon={icon} title={title} value={value} />;
  return <ListRow icon={Check} iconColor="success" title={title} value={value} />;
}

export function DiagnosisView({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const isHttpControl = useIsHttpControl();
  const { outcome, title, message, checks } = diagnosis;
  useAnnouncement(title);
  return (
    <>
      <StatusView isCompact {...OUTCOME_APPEARANCES[outcome]} title={title} message={message} />
      {isHttpControl && <InlineMessage tone="info" message={HTTP_NOTE} />}
      <ListSection>
        {checks.map((check) => (
          <CheckRow key={check.id} check={check} diagnosis={diagnosis} />
        ))}
      </ListSection>
    </>
  );
}
