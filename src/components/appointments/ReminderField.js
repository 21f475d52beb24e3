import { useWatch } from 'react-hook-form';
import { APPOINTMENT_REMINDER_TIME } from '../../domain/appointments';
import { addDays, getInstant } from '../../domain/dates';
import { useClockValue } from '../../hooks/useNow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { useGetProfileQuery } from '../../store/profileApi';
import { ListCard } from '../common/Card';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../forms/SwitchRow';

/** The reminder switch of the appointment form. It says when no reminder can come. */
export function ReminderField({ value, onChange }) {
  const formatTime = useTimeFormatter();
  const { data: profile } = useGetProfileQuery();
  const localDate = useWatch({ name: 'localDate' });
  const hasReminderTimePassed = useClockValue(
    now =>
      localDate !== null &&
      getInstant(addDays(localDate, -1), APPOINTMENT_REMINDER_TIME) <= now,
  );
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
      {value && hasReminderTimePassed && (
        <Notice message="It is too late to remind you the day before." />
      )}
      {value &&
        !hasReminderTimePassed &&
        profile?.remindersEnabled === false && (
          <Notice message="Reminders are off. You can turn them on in Settings." />
        )}
    </>
  );
}
