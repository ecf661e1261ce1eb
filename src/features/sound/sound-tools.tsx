import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ear from 'lucide-react-native/icons/ear';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { canCaptureSoundSnapshot } from '../../domain/sound-snapshot';
import { useReceiver } from '../runtime/use-stored';

export function SoundTools(): ReactElement {
  const capabilities = useReceiver((receiver) => receiver.capabilities);
  return (
    <ListSection header="Tools">
      {capabilities.hasSignalDetails && (
        <ListRow
          icon={AudioLines}
          title="Signal details"
          subtitle="What arrives, and which speakers play"
          onPress={() => router.push('/signal')}
        />
      )}
      <ListRow
        icon={Stethoscope}
        title="Sound check"
        subtitle="Find out why it doesn’t sound right"
        onPress={() => router.push('/sound-check')}
      />
      {canCaptureSoundSnapshot(capabilities) && (
        <ListRow
          icon={Ear}
          title="Blind comparison"
          subtitle="Let your ears choose between two"
          onPress={() => router.push('/sound-comparison')}
        />
      )}
    </ListSection>
  );
}
