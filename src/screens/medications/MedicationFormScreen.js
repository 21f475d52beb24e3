import { useWatch } from 'react-hook-form';
import { ListCard } from '../../components/common/Card';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { TextField } from '../../components/forms/TextField';
import { DeviceField } from '../../components/inhaler/DeviceField';
import { NextDoseNotice } from '../../components/medications/form/NextDoseNotice';
import { ScheduleFields } from '../../components/medications/form/ScheduleFields';
import { MEDICATION_TYPE_DETAILS } from '../../content/medicationTypes';
import { useSnackbar } from '../../context/SnackbarContext';
import {
  BLANK_MEDICATION_VALUES,
  getMedicationValues,
  isSteppedCourse,
  medicationFormSchema,
} from '../../domain/medicationForm';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { TRIGGER_ONLY } from '../../store/hookOptions';
import {
  useAddMedicationMutation,
  useChangeMedicationMutation,
  useGetMedicationQuery,
} from '../../store/medicationApi';

const LISTEN_TEXT =
  'Copy the name and the dose from the label. Choose the type, and when you take it. Then tap Save.';
const TYPE_OPTIONS = Object.entries(MEDICATION_TYPE_DETAILS).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
);
const SCHEDULE_OPTIONS = [
  { value: 'scheduled', label: 'At set times' },
  { value: 'asNeeded', label: 'As needed' },
];
const OXYGEN_SCHEDULE_OPTIONS = [
  ...SCHEDULE_OPTIONS,
  { value: 'continuous', label: 'All the time' },
];

function MedicationForm({ title, medication }) {
  const form = useValidatedForm(
    medicationFormSchema,
    medication ? getMedicationValues(medication) : BLANK_MEDICATION_VALUES,
  );
  const [type, scheduleKind, isCourse, hasSteps] = useWatch({
    control: form.control,
    name: ['type', 'scheduleKind', 'isCourse', 'hasSteps'],
  });
  const [addMedication] = useAddMedicationMutation(TRIGGER_ONLY);
  const [changeMedication] = useChangeMedicationMutation(TRIGGER_ONLY);
  const showSnackbar = useSnackbar();

  async function handleSave(fields) {
    await (
      medication
        ? changeMedication({ medicationId: medication.id, changes: fields })
        : addMedication(fields)
    ).unwrap();
    showSnackbar({ message: `${fields.name} is saved.` });
  }

  return (
    <FormScreen
      title={title}
      listenText={LISTEN_TEXT}
      form={form}
      onSave={handleSave}
    >
      <FormField
        name="name"
        component={TextField}
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        name="type"
        component={ChoiceGroup}
        label="Type"
        options={TYPE_OPTIONS}
        layout="row"
        dependentNames={['scheduleKind']}
      />
      {type === 'inhaler' && (
        <FormField
          name="device"
          component={DeviceField}
          label="Device (optional)"
        />
      )}
      {!isSteppedCourse({ scheduleKind, isCourse, hasSteps }) && (
        <FormField
          name="doseText"
          component={TextField}
          label="Dose"
          hint="Copy it from the label."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField
        name="scheduleKind"
        component={ChoiceGroup}
        label="When do you take it?"
        options={type === 'oxygen' ? OXYGEN_SCHEDULE_OPTIONS : SCHEDULE_OPTIONS}
        layout="row"
      />
      {scheduleKind === 'scheduled' && (
        <>
          <ScheduleFields />
          <NextDoseNotice savedMedication={medication} />
        </>
      )}
      {scheduleKind === 'asNeeded' && (
        <ListCard>
          <FormField
            name="isRescue"
            component={SwitchRow}
            label="Rescue medication"
            hint="For quick relief when you are short of breath. Today counts its uses."
          />
        </ListCard>
      )}
      <FormField
        name="notes"
        component={TextField}
        label="Notes (optional)"
        multiline
      />
    </FormScreen>
  );
}

export function MedicationFormScreen({ route }) {
  const medicationId = route.params?.medicationId;
  const medicationQuery = useGetMedicationQuery(medicationId, {
    skip: !medicationId,
  });
  const title = medicationId ? 'Edit medication' : 'Add medication';
  return (
    <FormLoader title={title} query={medicationQuery}>
      {medication => <MedicationForm title={title} medication={medication} />}
    </FormLoader>
  );
}
