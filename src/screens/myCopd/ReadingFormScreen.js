import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import {
  createOptions,
  YES_NO_OPTIONS,
} from '../../components/trackers/choiceOptions';
import { FlowField } from '../../components/trackers/FlowField';
import { LogEntryForm } from '../../components/trackers/LogEntryForm';
import {
  LowSpo2Notice,
  SymptomNotice,
} from '../../components/trackers/ReadingNotices';
import { VitalField } from '../../components/trackers/VitalField';
import { SYMPTOM_LABELS } from '../../content/symptoms';
import {
  createReadingFormSchema,
  PULSE_LIMITS,
  SPO2_LIMITS,
} from '../../domain/readings';
import { TRIGGER_ONLY } from '../../store/hookOptions';
import {
  useDeleteReadingMutation,
  useGetReadingQuery,
  useSaveReadingMutation,
} from '../../store/readingApi';

const SYMPTOM_OPTIONS = createOptions(SYMPTOM_LABELS);

function OxygenFields() {
  const onOxygen = useWatch({ name: 'onOxygen' });
  return (
    <>
      <FormField
        name="onOxygen"
        component={ChoiceGroup}
        dependentNames={['o2Flow']}
        label="Were you on oxygen?"
        options={YES_NO_OPTIONS}
        layout="row"
      />
      {onOxygen && (
        <FormField name="o2Flow" component={FlowField} label="Oxygen flow" />
      )}
    </>
  );
}

function ReadingForm({ title, reading }) {
  const [saveReading] = useSaveReadingMutation(TRIGGER_ONLY);
  const [deleteReading] = useDeleteReadingMutation(TRIGGER_ONLY);
  return (
    <LogEntryForm
      title={title}
      listenText="Enter the oxygen level and pulse from your oximeter. Say if you were on oxygen. Choose any symptoms you have. Then tap Save."
      recordName="reading"
      entry={reading}
      createSchema={createReadingFormSchema}
      defaultValues={{
        spo2: String(reading?.spo2 ?? ''),
        pulse: String(reading?.pulse ?? ''),
        onOxygen: reading?.onOxygen ?? null,
        o2Flow: String(reading?.o2Flow ?? ''),
        symptoms: reading?.symptoms ?? [],
      }}
      saveEntry={saveReading}
      deleteEntry={deleteReading}
    >
      <FormField
        name="spo2"
        component={VitalField}
        label="Oxygen level (SpO₂)"
        unit="%"
        limits={SPO2_LIMITS}
      />
      <LowSpo2Notice />
      <FormField
        name="pulse"
        component={VitalField}
        label="Pulse"
        unit="beats a minute"
        limits={PULSE_LIMITS}
      />
      <OxygenFields />
      <FormField
        name="symptoms"
        component={ChoiceGroup}
        label="Symptoms"
        options={SYMPTOM_OPTIONS}
        layout="chips"
        isMultiple
      />
      <SymptomNotice />
    </LogEntryForm>
  );
}

/** Adds a reading, or edits the one named by the `readingId` parameter. */
export function ReadingFormScreen({ route }) {
  const readingId = route.params?.readingId;
  const query = useGetReadingQuery(readingId ?? skipToken);
  const title = readingId ? 'Edit reading' : 'Add reading';
  return (
    <FormLoader title={title} query={query}>
      {reading => <ReadingForm title={title} reading={reading} />}
    </FormLoader>
  );
}
