import { useEffect, useState } from 'react';
import { useRecordAction } from '../../hooks/useRecordAction';
import { TRIGGER_ONLY } from '../../store/hookOptions';
import {
  useLogUseMutation,
  useRemoveUseMutation,
} from '../../store/medicationUseApi';
import { Button } from '../common/Button';

// The button stays in place after a use, so it stays disabled long enough to prevent a second one.
const CONFIRMATION_DURATION_MS = 3000;

export function LogUseButton({ medication, variant = 'tonal' }) {
  const recordAction = useRecordAction();
  const [logUse] = useLogUseMutation(TRIGGER_ONLY);
  const [removeUse] = useRemoveUseMutation(TRIGGER_ONLY);
  const [isLogged, setIsLogged] = useState(false);
  const label = isLogged ? 'Logged' : 'Log a use';

  useEffect(() => {
    const timeoutId = isLogged
      ? setTimeout(() => setIsLogged(false), CONFIRMATION_DURATION_MS)
      : undefined;
    return () => clearTimeout(timeoutId);
  }, [isLogged]);

  async function handlePress() {
    setIsLogged(true);
    const isSaved = await recordAction({
      write: () => logUse(medication.id).unwrap(),
      message: `${medication.name} use logged.`,
      undo: use => removeUse(use.id).unwrap(),
    });
    setIsLogged(isSaved);
  }

  return (
    <Button
      label={label}
      accessibilityLabel={`${label}, ${medication.name}`}
      variant={variant}
      isDisabled={isLogged}
      onPress={handlePress}
    />
  );
}
