import { useFieldArray } from 'react-hook-form';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { SectionHeader } from '../../components/common/SectionHeader';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import {
  emergencyInfoFormSchema,
  getEmergencyInfoFormValues,
  MAX_CONTACT_COUNT,
} from '../../domain/emergencyInfo';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetEmergencyInfoQuery,
  useSaveEmergencyInfoMutation,
} from '../../store/emergencyInfoApi';

const TITLE = 'Emergency details';
const INSTRUCTIONS =
  'Add what a paramedic should know. Your medications and plan go on the sheet too.';

function ContactFields() {
  const { fields, append, remove } = useFieldArray({ name: 'contacts' });
  return (
    <>
      <SectionHeader title="Contacts" />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormField
            name={`contacts.${index}.name`}
            component={TextField}
            label={`Contact ${index + 1} name`}
            autoCapitalize="words"
          />
          <FormField
            name={`contacts.${index}.phone`}
            component={TextField}
            label={`Contact ${index + 1} phone`}
            inputMode="tel"
          />
          <Button
            label={`Remove contact ${index + 1}`}
            variant="dangerText"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          label="Add a contact"
          icon="plus"
          variant="tonal"
          onPress={() => append({ name: '', phone: '' })}
        />
      )}
    </>
  );
}

function EmergencyInfoForm({ defaultValues }) {
  const form = useValidatedForm(emergencyInfoFormSchema, defaultValues);
  const [saveEmergencyInfo] = useSaveEmergencyInfoMutation();
  return (
    <FormScreen
      title={TITLE}
      listenText={INSTRUCTIONS}
      form={form}
      onSave={values => saveEmergencyInfo(values).unwrap()}
    >
      <AppText>{INSTRUCTIONS}</AppText>
      <FormField
        name="fullName"
        component={TextField}
        label="Full name"
        autoCapitalize="words"
      />
      <FormField
        name="allergies"
        component={TextField}
        label="Allergies"
        hint="If you have none, type “None.”"
        multiline
      />
      <FormField
        name="oxygenPrescription"
        component={TextField}
        label="Prescribed oxygen"
        hint="Copy the flow and any target level from your prescription."
        multiline
      />
      <ContactFields />
    </FormScreen>
  );
}

/** Edits the emergency sheet's name, allergies, prescribed oxygen and contacts. */
export function EmergencyInfoFormScreen() {
  const infoQuery = useGetEmergencyInfoQuery();
  return (
    <FormLoader
      title={TITLE}
      query={{ ...infoQuery, data: getEmergencyInfoFormValues(infoQuery.data) }}
    >
      {defaultValues => <EmergencyInfoForm defaultValues={defaultValues} />}
    </FormLoader>
  );
}
