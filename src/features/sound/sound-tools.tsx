import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ear from 'lucide-react-native/icons/ear';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { canCaptureSoundSnapshot } from '../../domain/sound-snapshot';
import { useReceiver } from '../runtime/use-stored';
import { SoundCheckRow } from '../sound-check/sound-check-row';

export function SoundTools(): ReactElement {
  const capabilities = useReceiver((receiver) => receiver.capabilities);
  return (
    <ListSection header="Tools">
      {capabilities.hasSignalDetails && (
        <ListRow
          icon={AudioLines}
          title="Signal details"
          subtitle="What arrives, and which speakers play"
          onPress={() => router.navigate('/signal')}
        />
      )}
      <SoundCheckRow />
      {canCaptureSoundSnapshot(capabilities) && (
        <ListRow
          icon={Ear}
          title="Blind comparison"
          subtitle="Hear two settings and pick by ear"
          onPress={() => router.navigate('/sound-comparison')}
        />
      )}
    </ListSection>
  );
}
