import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/confirm-dialog';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import type { Receiver } from '../../domain/receiver';
import { listReceivers, removeReceiver } from '../../storage/receivers';
import { useRuntime } from '../runtime/runtime-context';
import { useStored } from '../runtime/use-stored';
import { describeRemoval } from './describe-removal';

export function RemoveReceiverSection({ receiver }: { receiver: Receiver }): ReactElement {
  const { store } = useRuntime();
  const message = useStored((currentStore) => describeRemoval(currentStore, receiver.id));
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    removeReceiver(store, receiver.id);
    // Without a receiver, the root layout's guard opens Setup.
    if (listReceivers(store).length > 0) router.back();
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon={Trash}
          title="Remove receiver"
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Remove ${receiver.name}?`}
        message={message}
        confirmLabel="Remove"
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
