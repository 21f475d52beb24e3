import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { NotesSection } from '../../components/appointments/NotesSection';
import { OtherAppointments } from '../../components/appointments/OtherAppointments';
import { QuestionSection } from '../../components/appointments/QuestionSection';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { MascotMessage } from '../../components/common/MascotMessage';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../../hooks/useNow';
import { useFindPrepQuery } from '../../store/appointmentApi';
import { formatAppointmentStart } from '../../utils/formatAppointment';

const NO_APPOINTMENT_MESSAGE =
  'No appointment is coming up. You can still write questions and share your summary.';

function formatListenText(
  { appointment, questions, notes },
  today,
  is24HourClock,
) {
  return [
    appointment
      ? `${appointment.clinicianName}, ${formatAppointmentStart(appointment, today, is24HourClock)}.`
      : NO_APPOINTMENT_MESSAGE,
    appointment?.location,
    questions.length > 0 && 'My questions.',
    ...questions.map(question => question.text),
    notes && `My notes. ${notes}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** One appointment with its questions and notes, and the way to the 30-day summary. */
export function AppointmentPrepScreen({ navigation, route }) {
  const today = useToday();
  const is24HourClock = useServices().clock.getIs24HourClock();
  const requestedId = route.params?.appointmentId;
  const prepQuery = useFindPrepQuery({ appointmentId: requestedId, today });
  const appointmentId = prepQuery.data?.appointment?.id ?? null;

  function handleOpenSummary() {
    navigation.navigate('SummaryPreview', { appointmentId });
  }

  return (
    <Screen
      title="Appointment Prep"
      scrollKey={requestedId}
      listenText={
        prepQuery.data && formatListenText(prepQuery.data, today, is24HourClock)
      }
      footer={
        <Button
          label="Preview and export"
          icon="file-document-outline"
          onPress={handleOpenSummary}
        />
      }
    >
      <QueryView query={prepQuery}>
        {({ appointment, questions, notes }) => (
          <>
            {Boolean(requestedId) &&
              requestedId !== appointmentId &&
              prepQuery.currentData && (
                <Notice message="The appointment that you opened was deleted." />
              )}
            {appointment ? (
              <AppointmentCard appointment={appointment} today={today} />
            ) : (
              <>
                <MascotMessage pose="chart" message={NO_APPOINTMENT_MESSAGE} />
                <Button
                  label="Add appointment"
                  icon="calendar-plus"
                  variant="outlined"
                  onPress={() => navigation.navigate('AppointmentForm')}
                />
              </>
            )}
            <ListCard>
              <ListRow
                icon="file-chart-outline"
                tone="blue"
                title="Your 30-day summary"
                subtitle="Made from your entries"
                onPress={handleOpenSummary}
              />
            </ListCard>
            <QuestionSection
              appointmentId={appointmentId}
              questions={questions}
            />
            <NotesSection appointmentId={appointmentId} notes={notes} />
            {appointment && (
              <OtherAppointments appointmentId={appointmentId} today={today} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
