import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { getAppointmentTime } from '../../domain/appointments';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { SessionRow } from '../breathing/SessionRow';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { ExacerbationRow } from '../exacerbations/ExacerbationRow';
import { ReadingRow } from '../trackers/ReadingRow';
import { SputumRow } from '../trackers/SputumRow';
import { DayCheckInRow } from './DayCheckInRow';
import { DayMedications } from './DayMedications';
import { DaySection } from './DaySection';

/** Everything on one calendar day. Each row opens the screen that changes it. */
export const DayEntries = memo(function DayEntriesView({ day, today }) {
  const navigation = useNavigation();
  const formatTime = useTimeFormatter();
  const isFuture = day.localDate > today;
  return (
    <>
      {isFuture && day.appointments.length === 0 && (
        <AppText variant="secondary">No appointment on this day.</AppText>
      )}
      <DaySection title="Appointments">
        {day.appointments.map(appointment => (
          <ListRow
            key={appointment.id}
            icon="star"
            tone="violet"
            title={appointment.clinicianName}
            subtitle={[
              formatTime(getAppointmentTime(appointment)),
              appointment.location,
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={() =>
              navigation.navigate(
                'AppointmentPrep',
                { appointmentId: appointment.id },
                { pop: true },
              )
            }
          />
        ))}
      </DaySection>
      <DaySection title="Flare-up you recorded">
        {day.exacerbations.map(exacerbation => (
          <ExacerbationRow
            key={exacerbation.id}
            exacerbation={exacerbation}
            today={today}
          />
        ))}
      </DaySection>
      <DaySection title="Check-in and logs">
        {(!isFuture || day.checkIns.length > 0) && (
          <DayCheckInRow localDate={day.localDate} checkIn={day.checkIns[0]} />
        )}
        {day.readings.map(reading => (
          <ReadingRow key={reading.id} entry={reading} />
        ))}
        {day.sputumEntries.map(entry => (
          <SputumRow key={entry.id} entry={entry} />
        ))}
      </DaySection>
      <DayMedications day={day} today={today} />
      <DaySection title="Breathe & Move">
        {day.sessions.map(session => (
          <SessionRow key={session.id} session={session} />
        ))}
      </DaySection>
    </>
  );
});
