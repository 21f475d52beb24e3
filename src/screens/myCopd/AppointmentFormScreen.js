import { skipToken } from '@reduxjs/toolkit/query/react';
import { ReminderField } from '../../components/appointments/ReminderField';
import { DateField } from '../../components/forms/DateField';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { FieldPair } from '../../components/forms/FieldPair';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { useSnackbar } from '../../context/SnackbarContext';
import {
  appointmentFormSchema,
  getAppointmentDate,
  getAppointmentTime,
} from '../../domain/appointments';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useDeleteAppointmentMutation,
  useGetAppointmentQuery,
  useSaveAppointmentMutation,
} from '../../store/appointmentApi';
import { formatFullDate } from '../../utils/formatDate';

function AppointmentForm({ title, appointment, initialDate = null }) {
  const showSnackbar = useSnackbar();
  const [saveAppointment] = useSaveAppointmentMutation();
  const [deleteAppointment] = useDeleteAppointmentMutation();
  const form = useValidatedForm(appointmentFormSchema, {
    clinicianName: appointment?.clinicianName ?? '',
    localDate: appointment ? getAppointmentDate(appointment) : initialDate,
    localTime: appointment ? getAppointmentTime(appointment) : null,
    location: appointment?.location ?? '',
    reminderOn: appointment?.reminderOn ?? true,
  });

  async function handleSave(values) {
    await saveAppointment({ id: appointment?.id, ...values }).unwrap();
    showSnackbar({
      message: `Saved for ${formatFullDate(getAppointmentDate(values))}.`,
    });
  }

  return (
    <FormScreen
      title={title}
      listenText="Enter who you will see. Then choose the date and time. The place is optional."
      form={form}
      onSave={handleSave}
    >
      <FormField
        name="clinicianName"
        component={TextField}
        label="Who will you see?"
        hint="A person, a clinic or a test"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldPair>
        <FormField
          name="localDate"
          component={DateField}
          label="Date"
          placeholder="Choose"
        />
        <FormField
          name="localTime"
          component={TimeField}
          label="Time"
          placeholder="Choose"
        />
      </FieldPair>
      <FormField
        name="location"
        component={TextField}
        label="Place (optional)"
        autoCapitalize="words"
      />
      <FormField name="reminderOn" component={ReminderField} />
      {appointment && (
        <DeleteButton
          recordName="appointment"
          message="Its questions and notes will be deleted too."
          onDelete={() => deleteAppointment(appointment.id).unwrap()}
          onUndo={() => saveAppointment(appointment).unwrap()}
        />
      )}
    </FormScreen>
  );
}

/** Edits `params.appointmentId`, or adds an appointment on the optional `params.localDate`. */
export function AppointmentFormScreen({ route }) {
  const { appointmentId, localDate } = route.params ?? {};
  const query = useGetAppointmentQuery(appointmentId ?? skipToken);
  const title = appointmentId ? 'Edit appointment' : 'Add appointment';
  return (
    <FormLoader title={title} query={query}>
      {appointment => (
        <AppointmentForm
          title={title}
          appointment={appointment}
          initialDate={localDate}
        />
      )}
    </FormLoader>
  );
}
