import { useRecordAction } from '../../hooks/useRecordAction';
import {
  useLogUseMutation,
  useRemoveUseMutation,
} from '../../store/medicationUseApi';
import { Button } from '../common/Button';

// The button stays in place after a use, and nobody takes two uses within seconds.
const REPEAT_INTERVAL_MS = 3000;

export function LogUseButton({ medication, variant = 'tonal' }) {
  const recordAction = useRecordAction(REPEAT_INTERVAL_MS);
  const [logUse] = useLogUseMutation();
  const [removeUse] = useRemoveUseMutation();

  function handlePress() {
    recordAction({
      write: () => logUse(medication.id).unwrap(),
      message: `${medication.name} use logged.`,
      undo: use => removeUse(use.id).unwrap(),
    });
  }

  return (
    <Button
      label="Log a use"
      accessibilityLabel={`Log a use, ${medication.name}`}
      variant={variant}
      onPress={handlePress}
    />
  );
}
