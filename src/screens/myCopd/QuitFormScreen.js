import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { MascotMessage } from '../../components/common/MascotMessage';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { QUIT_GUIDE } from '../../content/trackerGuides';
import {
  applyQuitForm,
  CIGARETTES_PER_PACK,
  quitFormSchema,
} from '../../domain/quit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetQuitStateQuery,
  useSaveQuitStateMutation,
} from '../../store/quitApi';

const DATE_HINT = 'The day you quit, or the day you plan to.';
const SAVINGS_HINT = 'Add what you smoked before to see how much you save.';

function OptionalTimeField(fieldProps) {
  return (
    <>
      <TimeField {...fieldProps} />
      {fieldProps.value !== null && (
        <Button
          label="Remove time"
          variant="text"
          onPress={() => fieldProps.onChange(null)}
        />
      )}
    </>
  );
}

function QuitForm({ quitState, isRestart }) {
  const [saveQuitState] = useSaveQuitStateMutation();
  const currentAttempt = isRestart ? null : quitState;
  const form = useValidatedForm(quitFormSchema, {
    localDate: currentAttempt?.localDate ?? null,
    localTime: currentAttempt?.localTime ?? null,
    cigarettesPerDay: String(quitState?.cigarettesPerDay ?? ''),
    packPrice: quitState?.packPrice?.toFixed(2) ?? '',
  });
  return (
    <FormScreen
      title={isRestart ? 'Start again' : 'Your quit date'}
      listenText={`${isRestart ? QUIT_GUIDE.restartMessage : `Choose a quit date. ${DATE_HINT}`} ${SAVINGS_HINT}`}
      form={form}
      onSave={values =>
        saveQuitState(applyQuitForm(values, quitState)).unwrap()
      }
    >
      {isRestart && <MascotMessage message={QUIT_GUIDE.restartMessage} />}
      <FormField
        name="localDate"
        component={DateField}
        label="Quit date"
        hint={DATE_HINT}
      />
      <FormField
        name="localTime"
        component={OptionalTimeField}
        label="Time"
        hint="Optional. With no time, we count from midnight."
      />
      <SectionHeader title="Savings" detail="Optional" />
      <AppText variant="secondary">{SAVINGS_HINT}</AppText>
      <FormField
        name="cigarettesPerDay"
        component={TextField}
        label="Cigarettes a day"
        inputMode="numeric"
      />
      <FormField
        name="packPrice"
        component={TextField}
        dependentNames={['cigarettesPerDay']}
        label={`Price of a pack of ${CIGARETTES_PER_PACK}`}
        unit="dollars"
        inputMode="decimal"
      />
    </FormScreen>
  );
}

/** Sets or changes the quit date. With `isRestart` it asks for a new date and keeps the savings inputs. */
export function QuitFormScreen({ route }) {
  const query = useGetQuitStateQuery();
  if (query.data === undefined) {
    return (
      <Screen title="Your quit date" exitKind="close">
        <QueryView query={query} />
      </Screen>
    );
  }
  return (
    <QuitForm
      quitState={query.data}
      isRestart={Boolean(route.params?.isRestart)}
    />
  );
}
