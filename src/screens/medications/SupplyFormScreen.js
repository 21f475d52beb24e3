import { useWatch } from 'react-hook-form';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { DateField } from '../../components/forms/DateField';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { MedicationBadge } from '../../components/medications/MedicationBadge';
import {
  MEDICATION_TYPE_DETAILS,
  SUPPLY_UNIT_LABELS,
} from '../../content/medicationTypes';
import { useServices } from '../../context/ServicesContext';
import {
  createSupply,
  getUnitsLeft,
  supplyFormSchema,
} from '../../domain/supply';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useChangeMedicationMutation,
  useGetMedicationQuery,
} from '../../store/medicationApi';

const UNIT_OPTIONS = Object.entries(SUPPLY_UNIT_LABELS).map(
  ([value, label]) => ({ value, label }),
);
const EXPLANATION = 'Each dose you record lowers the count.';

function getSupplyValues({ supply, type }, isRefill) {
  if (!supply) {
    return {
      unit: MEDICATION_TYPE_DETAILS[type].supplyUnit,
      count: '',
      unitsPerDose: '',
      lowCount: '',
      discardDate: null,
    };
  }
  return {
    unit: supply.unit,
    count: String(isRefill ? supply.fullCount : getUnitsLeft(supply)),
    unitsPerDose: String(supply.unitsPerDose),
    lowCount: String(supply.lowCount ?? ''),
    discardDate: isRefill ? null : supply.discardDate,
  };
}

function SupplyForm({ title, medication, isRefill }) {
  const { clock } = useServices();
  const {
    id: medicationId,
    name,
    type,
    isRescue,
    scheduleKind,
    supply,
  } = medication;
  const form = useValidatedForm(
    supplyFormSchema,
    getSupplyValues(medication, isRefill),
  );
  const [unit, discardDate] = useWatch({
    control: form.control,
    name: ['unit', 'discardDate'],
  });
  const [changeMedication] = useChangeMedicationMutation();
  const saveSupply = newSupply =>
    changeMedication({ medicationId, changes: { supply: newSupply } }).unwrap();
  const numberProps = {
    component: TextField,
    inputMode: 'decimal',
    textVariant: 'heading',
    unit: `${unit}s`,
  };
  return (
    <FormScreen
      title={title}
      listenText={`Enter how many you have now, and how many one dose uses. ${EXPLANATION}`}
      form={form}
      onSave={values =>
        saveSupply(
          createSupply(values, isRefill ? null : supply, clock.getNow()),
        )
      }
    >
      <ListCard>
        <ListRow
          leading={<MedicationBadge type={type} isRescue={isRescue} />}
          title={name}
          subtitle={EXPLANATION}
        />
      </ListCard>
      <FormField
        name="count"
        label="How many do you have now?"
        hint={
          type === 'inhaler' ? 'Match the counter on your inhaler.' : undefined
        }
        {...numberProps}
      />
      {!isRefill && (
        <FormField
          name="unitsPerDose"
          label="How many does one dose use?"
          {...numberProps}
        />
      )}
      {!isRefill && (
        <FormField
          name="unit"
          component={ChoiceGroup}
          label="Counted in"
          options={UNIT_OPTIONS}
          layout="chips"
        />
      )}
      {scheduleKind === 'asNeeded' && (
        <FormField
          name="lowCount"
          label="Remind me when this many are left"
          hint="Optional"
          {...numberProps}
        />
      )}
      <FormField
        name="discardDate"
        component={DateField}
        label="Discard date (optional)"
        hint="The label or leaflet says when to throw it away."
      />
      {discardDate && (
        <Button
          label="Clear the date"
          variant="text"
          onPress={() =>
            form.setValue('discardDate', null, { shouldDirty: true })
          }
        />
      )}
      {supply && !isRefill && (
        <DeleteButton
          recordName="count"
          onDelete={() => saveSupply(null)}
          onUndo={() => saveSupply(supply)}
        />
      )}
    </FormScreen>
  );
}

export function SupplyFormScreen({ route }) {
  const { medicationId, isRefill = false } = route.params ?? {};
  const medicationQuery = useGetMedicationQuery(medicationId);
  const title = isRefill ? 'I refilled it' : 'Supply';
  return (
    <FormLoader title={title} query={medicationQuery}>
      {medication => (
        <SupplyForm title={title} medication={medication} isRefill={isRefill} />
      )}
    </FormLoader>
  );
}
