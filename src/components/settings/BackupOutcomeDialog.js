import { useServices } from '../../context/ServicesContext';
import { useRecordAction } from '../../hooks/useRecordAction';
import { TRIGGER_ONLY } from '../../store/hookOptions';
import { useSavePreferencesMutation } from '../../store/preferencesApi';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Asks whether a backup was saved when the share sheet does not say, and records its date. */
export function BackupOutcomeDialog({ onClose }) {
  const { clock } = useServices();
  const recordAction = useRecordAction();
  const [savePreferences] = useSavePreferencesMutation(TRIGGER_ONLY);

  async function handleConfirm() {
    await recordAction({
      write: () => savePreferences({ lastBackupAt: clock.getNow() }).unwrap(),
      message: 'Your last backup is dated today.',
    });
    onClose();
  }

  return (
    <Dialog
      title="Did you save or send the file?"
      message="Your phone did not tell us. Your answer sets the backup date in Settings."
      onDismiss={onClose}
    >
      <Button label="Yes, I did" onPress={handleConfirm} />
      <Button label="Not yet" variant="tonal" onPress={onClose} />
    </Dialog>
  );
}
