import { router } from 'expo-router';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { AddReceiverRow } from './add-receiver-row';
import { useReceiverSummaries } from './use-receiver-summaries';

export function ReceiverListSection(): ReactElement {
  const receivers = useReceiverSummaries();
  return (
    <ListSection header="Receivers">
      {receivers.map(({ id, name, caption, isDefault }) => (
        <ListRow
          key={id}
          icon={RadioReceiver}
          title={name}
          subtitle={caption}
          value={isDefault ? 'Default' : undefined}
          onPress={() => router.navigate(`/receivers/${encodeURIComponent(id)}`)}
        />
      ))}
      <AddReceiverRow onPress={() => router.navigate('/setup')} />
    </ListSection>
  );
}
