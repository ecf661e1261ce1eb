import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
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
      <ListRow
        icon={Plus}
        title="Add receiver"
        tone="accent"
        onPress={() => router.navigate('/setup')}
      />
    </ListSection>
  );
}
