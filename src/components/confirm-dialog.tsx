import type { ReactElement } from 'react';
import { Button } from './button';
import { Dialog, DIALOG_BUTTON_STYLE } from './dialog';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={onCancel}
            style={DIALOG_BUTTON_STYLE}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            style={DIALOG_BUTTON_STYLE}
          />
        </>
      }
    />
  );
}
