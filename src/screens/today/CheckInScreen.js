import { useState } from 'react';
import { CheckInForm } from '../../components/checkIn/CheckInForm';
import { FormLoader } from '../../components/forms/FormLoader';
import { useSnackbar } from '../../context/SnackbarContext';
import { useToday } from '../../hooks/useNow';
import { SAVE_FAILURE_MESSAGE } from '../../hooks/useRecordAction';
import {
  useGetCheckInQuery,
  useReplaceCheckInsMutation,
} from '../../store/checkInApi';

/** Route params: `localDate`, which defaults to today, and `isEditing` to change its stored answers. */
export function CheckInScreen({ navigation, route }) {
  const { localDate, isEditing = false } = route.params ?? {};
  const today = useToday();
  // Held in state, so a check-in that starts before midnight keeps its date.
  const [initialDate] = useState(
    localDate && (isEditing || localDate < today) ? localDate : today,
  );
  const checkInQuery = useGetCheckInQuery(initialDate);
  const [replaceCheckIns] = useReplaceCheckInsMutation();
  const showSnackbar = useSnackbar();

  function undoSave({ checkIn, replacedCheckIns }) {
    replaceCheckIns({
      localDates: [checkIn.localDate],
      checkIns: replacedCheckIns,
    })
      .unwrap()
      .catch(() => showSnackbar({ message: SAVE_FAILURE_MESSAGE }));
  }

  function handleSaved(result) {
    const { checkIn } = result;
    if (checkIn.zone !== 'green' || isEditing) {
      navigation.popTo('CheckInResult', {
        localDate: checkIn.localDate,
        isJustSaved: true,
      });
      return;
    }
    showSnackbar({
      message:
        checkIn.sputumChange === 'none'
          ? 'Check-in saved.'
          : 'Check-in saved. Tell your clinician about your cough or mucus.',
      onUndo: () => undoSave(result),
    });
    if (localDate) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }

  return (
    <FormLoader
      title="Daily Check-in"
      query={{ ...checkInQuery, data: { storedCheckIn: checkInQuery.data } }}
    >
      {({ storedCheckIn }) => (
        <CheckInForm
          initialDate={initialDate}
          storedCheckIn={storedCheckIn}
          isEditing={isEditing && storedCheckIn !== null}
          onSaved={handleSaved}
        />
      )}
    </FormLoader>
  );
}
