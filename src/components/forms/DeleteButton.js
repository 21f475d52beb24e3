import { useContext, useState } from 'react';
import { useRecordAction } from '../../hooks/useRecordAction';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { CloseFormContext } from './FormScreen';

/**
 * Deletes a record after asking, then calls `onDeleted` or closes the enclosing FormScreen.
 * `recordName` is a lowercase noun; `onDelete` and the optional `onUndo` return promises.
 */
export function DeleteButton({
  recordName,
  message,
  onDelete,
  onUndo,
  onDeleted,
}) {
  const closeForm = useContext(CloseFormContext);
  const recordAction = useRecordAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    if (
      await recordAction({
        write: onDelete,
        message: `The ${recordName} was deleted.`,
        undo: onUndo,
      })
    ) {
      (onDeleted ?? closeForm)();
    }
  }

  return (
    <>
      <Button
        label={`Delete this ${recordName}`}
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${recordName}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
