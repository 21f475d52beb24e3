import { useWatch } from 'react-hook-form';
import { APPOINTMENT_REMINDER_TIME } from '../../domain/appointments';
import { addDays, getInstant } from '../../domain/dates';
import { useClockValue } from '../../hooks/useNow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useGetProfileQuery } from '../../store/profileApi';
import { ListCard } from '../common/Card';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../forms/SwitchRow';
import { ReminderProblemNotice } from '../reminders/ReminderProblemNotice';

function ReminderNotice() {
  const { data: profile } = useGetProfileQuery();
  const localDate = useWatch({ name: 'localDate' });
  const hasReminderTimePassed = useClockValue(
    now =>
      localDate !== null &&
      getInstant(addDays(localDate, -1), APPOINTMENT_REMINDER_TIME) <= now,
  );
  if (hasReminderTimePassed) {
    return <Notice message="It is too late to remind you the day before." />;
  }
  if (profile?.remindersEnabled === false) {
    return (
      <Notice message="Reminders are off. You can turn them on in Settings." />
    );
  }
  return <ReminderProblemNotice />;
}

/** The reminder switch of the appointment form. It says when no reminder can come. */
export function ReminderField({ value, onChange }) {
  const formatTime = useTimeFormatter();
  return (
    <>
      <ListCard>
        <SwitchRow
          label="Remind me"
          hint={`${formatTime(APPOINTMENT_REMINDER_TIME)} the day before`}
          icon="bell-outline"
          tone="violet"
          value={value}
          onChange={onChange}
        />
      </ListCard>
      {value && <ReminderNotice />}
    </>
  );
}
