import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { ClinicianReminder } from '../../components/common/ClinicianReminder';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { EmergencyNotice } from '../../components/help/EmergencyNotice';
import {
  createOptions,
  YES_NO_OPTIONS,
} from '../../components/trackers/choiceOptions';
import { LogEntryForm } from '../../components/trackers/LogEntryForm';
import { ScrollTarget } from '../../components/trackers/ScrollTarget';
import { SputumColorField } from '../../components/trackers/SputumColorField';
import {
  SPUTUM_AMOUNT_LABELS,
  SPUTUM_THICKNESS_LABELS,
} from '../../content/sputum';
import { getTakenAt } from '../../domain/entryTime';
import { createSputumFormSchema } from '../../domain/sputum';
import { useColorFinding } from '../../hooks/useColorFinding';
import { TRIGGER_ONLY } from '../../store/hookOptions';
import {
  useDeleteSputumEntryMutation,
  useGetSputumEntryQuery,
  useSaveSputumEntryMutation,
} from '../../store/sputumApi';

const CHOICE_FIELDS = [
  {
    name: 'amount',
    label: 'How much was there?',
    options: createOptions(SPUTUM_AMOUNT_LABELS),
  },
  {
    name: 'thickness',
    label: 'How thick was it?',
    options: createOptions(SPUTUM_THICKNESS_LABELS),
  },
  { name: 'blood', label: 'Did you see any blood?', options: YES_NO_OPTIONS },
];

function ColorNotice({ entry }) {
  const values = useWatch();
  const title = useColorFinding({
    id: entry?.id ?? null,
    takenAt: getTakenAt(values, entry),
    color: values.color,
  });
  return title && <ClinicianReminder title={title} isAlert />;
}

function BloodNotice() {
  const hasBlood = useWatch({ name: 'blood' });
  return (
    hasBlood && (
      <ScrollTarget>
        <EmergencyNotice title="You noted blood in your mucus" />
      </ScrollTarget>
    )
  );
}

function SputumForm({ title, entry }) {
  const [saveEntry] = useSaveSputumEntryMutation(TRIGGER_ONLY);
  const [deleteEntry] = useDeleteSputumEntryMutation(TRIGGER_ONLY);
  return (
    <LogEntryForm
      title={title}
      listenText="Choose the color, amount and thickness of the mucus you coughed up. Say if you saw any blood. Then tap Save."
      recordName="entry"
      entry={entry}
      createSchema={createSputumFormSchema}
      defaultValues={{
        color: entry?.color ?? null,
        amount: entry?.amount ?? null,
        thickness: entry?.thickness ?? null,
        blood: entry?.blood ?? null,
      }}
      saveEntry={saveEntry}
      deleteEntry={deleteEntry}
    >
      <FormField
        name="color"
        component={SputumColorField}
        label="What color was your mucus?"
        hint="Pick the closest one."
      />
      <ColorNotice entry={entry} />
      {CHOICE_FIELDS.map(field => (
        <FormField
          key={field.name}
          component={ChoiceGroup}
          layout="row"
          {...field}
        />
      ))}
      <BloodNotice />
    </LogEntryForm>
  );
}

/** Adds a sputum entry, or edits the one named by the `entryId` parameter. */
export function SputumFormScreen({ route }) {
  const entryId = route.params?.entryId;
  const query = useGetSputumEntryQuery(entryId ?? skipToken);
  const title = entryId ? 'Edit entry' : 'Log mucus';
  return (
    <FormLoader title={title} query={query}>
      {entry => <SputumForm title={title} entry={entry} />}
    </FormLoader>
  );
}
