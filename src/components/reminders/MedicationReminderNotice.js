import { useRecordAction } from '../../hooks/useRecordAction';
import { DATA_ONLY } from '../../store/hookOptions';
import { useListMedicationsQuery } from '../../store/medicationApi';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../store/profileApi';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ReminderProblemNotice } from './ReminderProblemNotice';

function useReminderSettings() {
  const { data: profile } = useGetProfileQuery();
  const { data: medications = [] } = useListMedicationsQuery(
    undefined,
    DATA_ONLY,
  );
  return {
    isEnabled: Boolean(profile?.remindersEnabled),
    isNeeded: medications.some(
      ({ reminderOn, times, archived }) =>
        reminderOn && times.length > 0 && !archived,
    ),
  };
}

/** For Today: a problem only matters once a medication expects reminders. */
export function TodayReminderNotice() {
  const { isEnabled, isNeeded } = useReminderSettings();
  return isEnabled && isNeeded && <ReminderProblemNotice />;
}

/** For My Medications: any problem, or that the master switch in Settings is off. */
export function MedicationReminderNotice() {
  const { isEnabled, isNeeded } = useReminderSettings();
  const [updateProfile] = useUpdateProfileMutation();
  const recordAction = useRecordAction();
  if (isEnabled) {
    return <ReminderProblemNotice />;
  }
  return (
    isNeeded && (
      <Notice
        icon="bell-off"
        message="You turned all reminders off in Settings."
      >
        <Button
          label="Turn reminders on"
          variant="surface"
          onPress={() =>
            recordAction({
              write: () => updateProfile({ remindersEnabled: true }).unwrap(),
            })
          }
        />
      </Notice>
    )
  );
}
