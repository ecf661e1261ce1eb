import { router } from 'expo-router';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Sheet } from '../../components/sheet';
import { useRuntime, useSession } from '../runtime/runtime-context';
import { AddReceiverRow } from './add-receiver-row';
import { useReceiverSummaries } from './use-receiver-summaries';

/** The sheet closes first, because iOS would push Setup underneath it. */
function openSetup(): void {
  router.back();
  router.navigate('/setup');
}

export function ReceiverSwitcherSheet(): ReactElement {
  const runtime = useRuntime();
  const activeReceiverId = useSession().record.id;
  const receivers = useReceiverSummaries();
  return (
    <Sheet title="Receivers">
      <ListSection isPlain>
        {receivers.map(({ id, name, caption }) => (
          <ListRow
            key={id}
            icon={RadioReceiver}
            title={name}
            subtitle={caption}
            isChecked={id === activeReceiverId}
            onPress={() => {
              runtime.selectReceiver(id);
              router.back();
            }}
          />
        ))}
        <AddReceiverRow onPress={openSetup} />
      </ListSection>
    </Sheet>
  );
}
