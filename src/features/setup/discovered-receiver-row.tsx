import { router } from 'expo-router';
import RadioReceiver from 'lucide-react-native/icons/radio-receiver';
import { type ReactElement, use } from 'react';

import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { CONTROL_PORT } from '../../domain/network';
import type { DiscoveredReceiver } from '../../receiver/discovery/discover-receivers';
import { findSameReceiver } from '../../storage/receivers';
import { formatModel } from '../receivers/format-capabilities';
import { joinCaption } from '../receivers/receiver-caption';
import { useStored } from '../runtime/use-stored';
import { SelectionContext } from './setup-layout';

export function DiscoveredReceiverRow({
  receiver,
}: {
  receiver: DiscoveredReceiver;
}): ReactElement {
  const { setSelectedReceiver } = use(SelectionContext);
  const identity = { ...receiver, port: CONTROL_PORT, mode: 'experimental' } as const;
  const storedName = useStored((store) => findSameReceiver(store, identity)?.name);
  const description = storedName === undefined ? formatModel(receiver) : 'Already added';
  return (
    <ListRow
      leading={<IconBadge icon={RadioReceiver} />}
      title={storedName ?? receiver.name}
      isTitleStrong
      subtitle={joinCaption(description, receiver.host)}
      onPress={() => {
        setSelectedReceiver(receiver);
        router.navigate('/setup/connection-test');
      }}
    />
  );
}
