import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../context/ServicesContext';
import { addDays } from '../../domain/dates';
import { useListAppointmentsQuery } from '../../store/appointmentApi';
import { formatAppointmentStart } from '../../utils/formatAppointment';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const LOOKAHEAD_DAYS = 366;
const MAX_ROW_COUNT = 3;

/** The next appointments besides `appointmentId`, with links to the form and the calendar. */
export function OtherAppointments({ appointmentId, today }) {
  const navigation = useNavigation();
  const is24HourClock = useServices().clock.getIs24HourClock();
  const { data: appointments = [] } = useListAppointmentsQuery({
    startDate: today,
    endDate: addDays(today, LOOKAHEAD_DAYS),
  });
  return (
    <>
      <SectionHeader title="Other appointments" />
      <ListCard>
        {appointments
          .filter(({ id }) => id !== appointmentId)
          .slice(0, MAX_ROW_COUNT)
          .map(appointment => (
            <ListRow
              key={appointment.id}
              icon="star"
              tone="violet"
              title={appointment.clinicianName}
              subtitle={formatAppointmentStart(
                appointment,
                today,
                is24HourClock,
              )}
              onPress={() =>
                navigation.setParams({ appointmentId: appointment.id })
              }
            />
          ))}
        <ListRow
          icon="plus"
          title="Add appointment"
          onPress={() => navigation.navigate('AppointmentForm')}
        />
        <ListRow
          icon="calendar-month"
          title="See all on the calendar"
          onPress={() =>
            navigation.navigate('HealthCalendar', undefined, { pop: true })
          }
        />
      </ListCard>
    </>
  );
}
