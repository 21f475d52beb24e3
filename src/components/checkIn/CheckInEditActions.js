import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useReplaceCheckInsMutation } from '../../store/checkInApi';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { RouteButton } from '../help/RouteButton';

/** Edit and Delete for a stored check-in, and Check in again for today's. */
export function CheckInEditActions({ checkIn, isToday }) {
  const navigation = useNavigation();
  const [replaceCheckIns] = useReplaceCheckInsMutation();
  const recordAction = useRecordAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { localDate } = checkIn;
  const writeCheckIns = checkIns =>
    replaceCheckIns({ localDates: [localDate], checkIns }).unwrap();

  async function handleDelete() {
    setIsConfirming(false);
    const isDeleted = await recordAction({
      write: () => writeCheckIns([]),
      message: 'The check-in was deleted.',
      undo: () => writeCheckIns([checkIn]),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ButtonRow>
        <RouteButton
          routeName="CheckIn"
          params={{ localDate, isEditing: true }}
          label="Edit"
          icon="pencil-outline"
        />
        {isToday && <RouteButton routeName="CheckIn" label="Check in again" />}
      </ButtonRow>
      <Button
        label="Delete this check-in"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this check-in?"
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
