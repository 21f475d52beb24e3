import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { DateTimeFields } from '../../components/forms/DateTimeFields';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { createUseSchema } from '../../domain/intakeForms';
import { useNow } from '../../hooks/useNow';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetUseQuery,
  useRemoveUseMutation,
  useSaveUseMutation,
} from '../../store/medicationUseApi';

const TITLE = 'Correct a use';

function MedicationUseForm({ medicationUse }) {
  const now = useNow();
  const { id, localDate, localTime, medicationName, doseText } = medicationUse;
  const form = useValidatedForm(createUseSchema(medicationUse, now), {
    localDate,
    localTime,
  });
  const [saveUse] = useSaveUseMutation();
  const [removeUse] = useRemoveUseMutation();
  return (
    <FormScreen
      title={TITLE}
      listenText={`Set the date and time when you used ${medicationName}. Then tap Save.`}
      form={form}
      onSave={correctedUse => saveUse(correctedUse).unwrap()}
    >
      <ListCard>
        <ListRow
          icon="check-circle"
          title={medicationName}
          subtitle={doseText}
        />
      </ListCard>
      <AppText variant="subheading" isHeading>
        When did you use it?
      </AppText>
      <DateTimeFields />
      <DeleteButton
        recordName="use"
        onDelete={() => removeUse(id).unwrap()}
        onUndo={() => saveUse(medicationUse).unwrap()}
      />
    </FormScreen>
  );
}

export function MedicationUseFormScreen({ route }) {
  const medicationUseQuery = useGetUseQuery(route.params?.useId);
  return (
    <FormLoader title={TITLE} query={medicationUseQuery}>
      {medicationUse => <MedicationUseForm medicationUse={medicationUse} />}
    </FormLoader>
  );
}
