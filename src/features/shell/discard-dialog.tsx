import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/confirm-dialog';
import type { DiscardGuard } from './use-discard-guard';

interface DiscardDialogProps {
  guard: DiscardGuard;
  title?: string;
  message: string;
}

export function DiscardDialog({
  guard,
  title = 'Discard your changes?',
  message,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
