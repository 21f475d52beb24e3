import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { ClinicianReminder } from '../../components/common/ClinicianReminder';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { DateField } from '../../components/forms/DateField';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import {
  CARE_LABELS,
  EXACERBATION_DEFINITION,
} from '../../content/exacerbations';
import {
  CARE_FLAGS,
  createExacerbationFormSchema,
  getExacerbationFormValues,
} from '../../domain/exacerbations';
import { useToday } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useDeleteExacerbationMutation,
  useGetExacerbationQuery,
  useSaveExacerbationMutation,
} from '../../store/exacerbationApi';

const ENDED_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'Not yet' },
];
const CARE_OPTIONS = CARE_FLAGS.map(flag => ({
  value: flag,
  label: CARE_LABELS[flag],
}));

function ExacerbationForm({ title, exacerbation }) {
  const today = useToday();
  const [saveExacerbation] = useSaveExacerbationMutation();
  const [deleteExacerbation] = useDeleteExacerbationMutation();
  const form = useValidatedForm(
    createExacerbationFormSchema(today),
    getExacerbationFormValues(exacerbation),
  );
  const [startDate, hasEnded, endDate] = useWatch({
    control: form.control,
    name: ['startDate', 'hasEnded', 'endDate'],
  });
  return (
    <FormScreen
      title={title}
      listenText={EXACERBATION_DEFINITION}
      form={form}
      onSave={values =>
        saveExacerbation({ ...values, id: exacerbation?.id }).unwrap()
      }
    >
      <FormField
        name="startDate"
        component={DateField}
        dependentNames={endDate ? ['endDate'] : undefined}
        label="First day"
        hint="If you are not sure, use your best guess."
        maxDate={today}
      />
      <FormField
        name="hasEnded"
        component={ChoiceGroup}
        label="Is it over?"
        options={ENDED_OPTIONS}
        layout="row"
      />
      {hasEnded && (
        <FormField
          name="endDate"
          component={DateField}
          label="Last day"
          minDate={startDate ?? undefined}
          maxDate={today}
        />
      )}
      {hasEnded === false && (
        <ClinicianReminder title="You said this is still going on" />
      )}
      <FormField
        name="careFlags"
        component={ChoiceGroup}
        label="What care did you have?"
        hint="Choose all that apply."
        options={CARE_OPTIONS}
        layout="chips"
        isMultiple
      />
      <FormField
        name="note"
        component={TextField}
        label="Note (optional)"
        multiline
      />
      {exacerbation && (
        <DeleteButton
          recordName="flare-up"
          onDelete={() => deleteExacerbation(exacerbation.id).unwrap()}
          onUndo={() => saveExacerbation(exacerbation).unwrap()}
        />
      )}
    </FormScreen>
  );
}

/** Adds an exacerbation, or edits the one of the route param `exacerbationId`. */
export function ExacerbationFormScreen({ route }) {
  const exacerbationId = route.params?.exacerbationId;
  const query = useGetExacerbationQuery(exacerbationId ?? skipToken);
  const title = exacerbationId ? 'Edit flare-up' : 'Add a flare-up';
  return (
    <FormLoader title={title} query={query}>
      {exacerbation => (
        <ExacerbationForm title={title} exacerbation={exacerbation} />
      )}
    </FormLoader>
  );
}
