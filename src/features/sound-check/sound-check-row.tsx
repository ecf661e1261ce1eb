import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';

export function SoundCheckRow(): ReactElement {
  return (
    <ListRow
      icon={Stethoscope}
      title="Sound check"
      subtitle="Find out why it doesn’t sound right"
      onPress={() => router.navigate('/sound-check')}
    />
  );
}
