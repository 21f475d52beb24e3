import { useWatch } from 'react-hook-form';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { DateTimeFields } from '../../components/forms/DateTimeFields';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { createDoseSchema, getDoseValues } from '../../domain/intakeForms';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { useNow } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useListDosesByIdsQuery,
  useRecordDosesMutation,
} from '../../store/doseApi';
import { formatList } from '../../utils/formatText';

const TITLE = 'Record a dose';
const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'due', label: 'Not recorded' },
];

/** `doses` share one date and time. */
function DoseForm({ doses, initialStatus }) {
  const now = useNow();
  const formatEntryTime = useEntryTimeFormatter();
  const form = useValidatedForm(
    createDoseSchema(doses[0], now),
    getDoseValues(doses[0], initialStatus, now),
  );
  const status = useWatch({ control: form.control, name: 'status' });
  const [recordDoses] = useRecordDosesMutation();
  const handleSave = outcome =>
    recordDoses({
      ...outcome,
      doseIds: doses.map(dose => dose.id),
      isCorrection: true,
    }).unwrap();
  return (
    <FormScreen
      title={TITLE}
      listenText="Choose what happened. If you took it, set the time. Then tap Save."
      form={form}
      onSave={handleSave}
    >
      <ListCard>
        <ListRow
          icon="clock-outline"
          title={formatList(doses.map(dose => dose.medicationName))}
          subtitle={`Planned: ${formatEntryTime(doses[0])}`}
        />
      </ListCard>
      <FormField
        name="status"
        component={ChoiceGroup}
        label="What happened?"
        options={STATUS_OPTIONS}
      />
      {status === 'taken' && (
        <>
          <AppText variant="subheading" isHeading>
            When did you take it?
          </AppText>
          <DateTimeFields />
        </>
      )}
    </FormScreen>
  );
}

export function DoseFormScreen({ route }) {
  const dosesQuery = useListDosesByIdsQuery(route.params?.doseIds);
  return (
    <FormLoader title={TITLE} query={dosesQuery}>
      {doses => <DoseForm doses={doses} initialStatus={route.params.status} />}
    </FormLoader>
  );
}
