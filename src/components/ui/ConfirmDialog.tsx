import type { ReactElement } from 'react';
import { ActionPair } from './ActionPair';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { DialogPanelProps } from './DialogPanel';

interface ConfirmDialogProps extends Pick<
  DialogPanelProps,
  'title' | 'message' | 'icon' | 'tone' | 'children'
> {
  /** A verb that names the action. */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shows progress, and blocks cancelling. */
  busy?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  busy = false,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  function handleDismiss() {
    if (!busy) {
      onCancel();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onDismiss={handleDismiss}
      actions={
        <ActionPair
          isMainFirst
          mainAction={<Button label={confirmLabel} busy={busy} onPress={onConfirm} />}
          secondaryAction={
            <Button label={cancelLabel} variant="outline" disabled={busy} onPress={onCancel} />
          }
        />
      }
    />
  );
}
