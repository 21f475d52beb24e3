import { usePreferences } from '../../context/PreferencesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRecordAction } from '../../hooks/useRecordAction';
import { useSavePreferences } from '../../hooks/useSavePreferences';
import { TEST_REMINDER_DELAY_SECONDS } from '../../services/reminders/sendTestReminder';
import { useUpdateProfileMutation } from '../../store/profileApi';
import {
  useGetReminderPermissionQuery,
  useSendTestReminderMutation,
} from '../../store/reminderApi';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../forms/SwitchRow';
import { TimeField } from '../forms/TimeField';
import { ReminderProblemNotice } from '../reminders/ReminderProblemNotice';

const INITIAL_CHECK_IN_TIME = '10:00';

function TestReminderButton() {
  const { data: permissionStatus } = useGetReminderPermissionQuery();
  const [sendTestReminder] = useSendTestReminderMutation();
  const showSnackbar = useSnackbar();

  async function handlePress() {
    const { error } = await sendTestReminder();
    showSnackbar({
      message: error
        ? 'Your phone did not accept the test reminder.'
        : `It should come in about ${TEST_REMINDER_DELAY_SECONDS} seconds.`,
    });
  }

  const canDisplay = ['granted', 'exactAlarmsDenied'].includes(
    permissionStatus,
  );
  return (
    <Button
      label="Send a test reminder"
      icon="bell-ring-outline"
      variant="tonal"
      isDisabled={!canDisplay}
      onPress={handlePress}
    />
  );
}

export function ReminderSettings({ remindersEnabled }) {
  const { showMedicationNames, checkInReminderTime } = usePreferences();
  const savePreferences = useSavePreferences();
  const [updateProfile] = useUpdateProfileMutation();
  const recordAction = useRecordAction();
  return (
    <>
      <SectionHeader title="Reminders" />
      <ListCard>
        <SwitchRow
          label="All reminders"
          hint="Doses, refills, appointments and check-ins"
          value={remindersEnabled}
          onChange={isOn =>
            recordAction({
              write: () => updateProfile({ remindersEnabled: isOn }).unwrap(),
            })
          }
        />
        {remindersEnabled && (
          <SwitchRow
            label="Show medicine names in reminders"
            hint="Others may see them on your screen"
            value={showMedicationNames}
            onChange={isOn => savePreferences({ showMedicationNames: isOn })}
          />
        )}
        {remindersEnabled && (
          <SwitchRow
            label="Daily check-in reminder"
            value={checkInReminderTime !== null}
            onChange={isOn =>
              savePreferences({
                checkInReminderTime: isOn ? INITIAL_CHECK_IN_TIME : null,
              })
            }
          />
        )}
      </ListCard>
      {remindersEnabled && (
        <>
          {checkInReminderTime !== null && (
            <TimeField
              label="Check-in time"
              value={checkInReminderTime}
              onChange={localTime =>
                savePreferences({ checkInReminderTime: localTime })
              }
            />
          )}
          <ReminderProblemNotice />
          <TestReminderButton />
        </>
      )}
    </>
  );
}
