import { Stack } from 'expo-router';
import { createContext, type ReactElement, useState } from 'react';

import type { DiscoveredReceiver } from '../../receiver/discovery/discover-receivers';

interface ReceiverSelection {
  selectedReceiver: DiscoveredReceiver | null;
  setSelectedReceiver: (receiver: DiscoveredReceiver) => void;
}

/** The address is never a URL parameter, so that no link can make the app contact a host. */
export const SelectionContext = createContext<ReceiverSelection>({
  selectedReceiver: null,
  setSelectedReceiver: () => {},
});

export function SetupLayout(): ReactElement {
  const [selectedReceiver, setSelectedReceiver] = useState<DiscoveredReceiver | null>(null);
  return (
    <SelectionContext value={{ selectedReceiver, setSelectedReceiver }}>
      <Stack screenOptions={{ headerShown: false }} />
    </SelectionContext>
  );
}
