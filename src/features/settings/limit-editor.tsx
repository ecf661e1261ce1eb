import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { DiscardDialog } from '../shell/discard-dialog';
import { useDiscardGuard } from '../shell/use-discard-guard';

interface LimitEditorProps {
  title: string;
  hasChanges: boolean;
  hasError?: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** Applies changes only on Save: a limit that a drag passed on its way would lower the volume. */
export function LimitEditor({
  title,
  hasChanges,
  hasError = false,
  onSave,
  children,
}: LimitEditorProps): ReactElement {
  const guard = useDiscardGuard(hasChanges);

  function saveChanges(): void {
    onSave();
    guard.closeWithoutConfirmation();
  }

  return (
    <Screen
      header={<CompactHeader title={title} onBack={() => router.back()} />}
      footer={<Button label="Save" isDisabled={!hasChanges || hasError} onPress={saveChanges} />}
    >
      {children}
      <DiscardDialog guard={guard} message="Your settings stay as they were." />
    </Screen>
  );
}
