import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { isMedicationPast } from '../../domain/medications';
import { useRecordAction } from '../../hooks/useRecordAction';
import {
  useChangeMedicationMutation,
  useEraseMedicationMutation,
} from '../../store/medicationApi';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Dialog } from '../common/Dialog';

/** Edit, pause or resume, and the two kinds of deletion. */
export function MedicationActions({ medication, today }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const recordAction = useRecordAction();
  const [changeMedication] = useChangeMedicationMutation();
  const [eraseMedication] = useEraseMedicationMutation();
  const [openDialog, setOpenDialog] = useState(null);
  const { id: medicationId, name, archived } = medication;
  const isPaused = medication.pausedAt !== null;
  const closeDialog = () => setOpenDialog(null);
  const saveChanges = changes =>
    changeMedication({ medicationId, changes }).unwrap();

  function handlePauseToggle() {
    recordAction({
      write: () => saveChanges({ pausedAt: isPaused ? null : clock.getNow() }),
      message: isPaused ? `${name} is resumed.` : `${name} is paused.`,
    });
  }

  async function deleteAndClose(write) {
    closeDialog();
    if (await recordAction({ write, message: `${name} was deleted.` })) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ButtonRow>
        {!archived && (
          <Button
            label="Edit"
            variant="tonal"
            onPress={() =>
              navigation.navigate('MedicationForm', { medicationId })
            }
          />
        )}
        {!isMedicationPast(medication, today) && (
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            variant={isPaused ? 'primary' : 'tonal'}
            onPress={handlePauseToggle}
          />
        )}
        <Button
          label={archived ? 'Erase its history' : 'Delete'}
          variant="dangerTonal"
          onPress={() => setOpenDialog(archived ? 'erase' : 'delete')}
        />
      </ButtonRow>
      {openDialog === 'delete' && (
        <Dialog
          title={`Delete ${name}?`}
          message="Its reminders will stop. Past doses stay in your calendar and summary."
          onDismiss={closeDialog}
        >
          <Button
            label="Delete"
            variant="danger"
            onPress={() =>
              deleteAndClose(() => saveChanges({ archived: true }))
            }
          />
          <Button
            label="Entered by mistake"
            variant="dangerTonal"
            onPress={() => setOpenDialog('erase')}
          />
          <Button label="Cancel" variant="tonal" onPress={closeDialog} />
        </Dialog>
      )}
      {openDialog === 'erase' && (
        <ConfirmDialog
          title={`Erase ${name}?`}
          message="This also erases every dose you recorded for it. It cannot be undone."
          confirmLabel="Erase"
          onConfirm={() =>
            deleteAndClose(() => eraseMedication(medicationId).unwrap())
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
