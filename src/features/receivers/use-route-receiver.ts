import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Receiver } from '../../domain/receiver';
import { getReceiver } from '../../storage/receivers';
import { useStored } from '../runtime/use-stored';

/**
 * The receiver of the `receiverId` parameter; null for an unknown id. After a removal it returns
 * the last values, so that the screen stays intact while it slides out.
 */
export function useRouteReceiver(): Receiver | null {
  const { receiverId } = useLocalSearchParams<{ receiverId: string }>();
  const receiver = useStored((store) => getReceiver(store, receiverId));
  const [lastReceiver, setLastReceiver] = useState(receiver);
  if (receiver !== null && receiver !== lastReceiver) setLastReceiver(receiver);
  return lastReceiver;
}
