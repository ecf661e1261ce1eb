import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/list-row';

export function AddReceiverRow({ onPress }: { onPress: () => void }): ReactElement {
  return <ListRow icon={Plus} title="Add receiver" tone="accent" onPress={onPress} />;
}
