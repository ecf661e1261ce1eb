import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { LargeHeader } from '../../components/screen-header';
import { ReceiverListSection } from '../receivers/receiver-list-section';
import { useServices } from '../runtime/runtime-context';
import { WIDGETS_HELP } from '../widgets-help/help-topics';
import { VolumeSection } from './volume-section';

export function SettingsScreen(): ReactElement {
  const { deviceInfo, operatingSystem } = useServices();
  return (
    <Screen header={<LargeHeader title="Settings" />}>
      <ReceiverListSection />
      <VolumeSection />
      <ListSection header="More">
        <ListRow title="Console" icon={Terminal} onPress={() => router.navigate('/console')} />
        <ListRow
          title="Share diagnostic report"
          icon={Share}
          onPress={() => router.navigate('/diagnostics')}
        />
        <ListRow
          title={WIDGETS_HELP[operatingSystem].title}
          icon={LayoutGrid}
          onPress={() => router.navigate('/widgets-help')}
        />
        <ListRow title="Backup" icon={Archive} onPress={() => router.navigate('/backup')} />
        <ListRow title="Tip jar" icon={Heart} onPress={() => router.navigate('/tip-jar')} />
        <ListRow
          title="About"
          value={deviceInfo.appVersion}
          icon={Info}
          onPress={() => router.navigate('/about')}
        />
      </ListSection>
    </Screen>
  );
}
