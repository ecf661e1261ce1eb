import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../components/confirm-dialog';
import { Screen } from '../../components/screen';
import { StatusView } from '../../components/status-view';
import { useRuntime } from '../runtime/runtime-context';

const APPEARANCES = {
  unreadable: {
    icon: FileX,
    title: 'Your settings didn’t open',
    message: 'Nothing has been changed. The remote stays off until it knows your volume limits.',
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'Update the app',
    message:
      'Your settings were saved by a newer version. They’re safe, and open after you update.',
  },
};

export function StorageErrorScreen({ status }: { status: keyof typeof APPEARANCES }): ReactElement {
  const { storage } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const startOverAction = { label: 'Start over', onPress: () => setIsConfirming(true) };
  return (
    <Screen>
      <StatusView
        {...APPEARANCES[status]}
        color="danger"
        isCentered
        action={{ label: 'Retry', onPress: () => void storage.loadStore() }}
        secondaryAction={status === 'unreadable' ? startOverAction : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Start over?"
        message="You’ll set up your receiver and scenes again. The damaged file stays on this phone."
        confirmLabel="Start over"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          void storage.startOver();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
