import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before an action that discards or deletes something. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
      <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
    </Dialog>
  );
}
