import { getDefaultReceiver, listReceivers } from '../../storage/receivers';
import { useStored } from '../runtime/use-stored';
import { getReceiverCaption } from './receiver-caption';

interface ReceiverSummary {
  id: string;
  name: string;
  caption: string;
  isDefault: boolean;
}

export function useReceiverSummaries(): ReceiverSummary[] {
  return useStored((store) =>
    listReceivers(store).map((receiver) => ({
      id: receiver.id,
      name: receiver.name,
      caption: getReceiverCaption(receiver),
      isDefault: receiver.id === getDefaultReceiver(store)?.id,
    })),
  );
}
