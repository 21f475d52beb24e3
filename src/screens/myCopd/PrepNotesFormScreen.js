import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { notesFormSchema } from '../../domain/appointments';
import { useToday } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useFindPrepQuery,
  useSavePrepNotesMutation,
} from '../../store/appointmentApi';

const TITLE = 'My notes';
const HINT =
  'What you want to say, or what you were told. These notes print in your summary.';

function PrepNotesForm({ prep }) {
  const [savePrepNotes] = useSavePrepNotesMutation();
  const form = useValidatedForm(notesFormSchema, { notes: prep.notes ?? '' });
  const appointmentId = prep.appointment?.id ?? null;
  return (
    <FormScreen
      title={TITLE}
      listenText={HINT}
      form={form}
      onSave={({ notes }) => savePrepNotes({ appointmentId, notes }).unwrap()}
    >
      <FormField
        name="notes"
        component={TextField}
        label="Notes for this visit"
        hint={HINT}
        multiline
      />
    </FormScreen>
  );
}

/** Edits the notes in the prep of `params.appointmentId`. */
export function PrepNotesFormScreen({ route }) {
  const query = useFindPrepQuery({
    appointmentId: route.params?.appointmentId,
    today: useToday(),
  });
  return (
    <FormLoader title={TITLE} query={query}>
      {prep => <PrepNotesForm prep={prep} />}
    </FormLoader>
  );
}
