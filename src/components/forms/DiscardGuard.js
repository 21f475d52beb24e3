import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Asks before its screen closes, by any button or gesture, while `hasUnsavedChanges`. */
export function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={handleConfirm}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
