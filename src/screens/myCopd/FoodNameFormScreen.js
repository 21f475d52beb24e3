import { MascotMessage } from '../../components/common/MascotMessage';
import { Screen } from '../../components/common/Screen';
import { ScanPrompt } from '../../components/food/ScanPrompt';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { foodNameFormSchema } from '../../domain/food';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useSaveFoodNameMutation } from '../../store/foodApi';

const TITLE = 'Name this food';
const MESSAGE =
  'The name stays on this phone. It helps you find this food in your saved list.';

function FoodNameForm({ barcode, name, lookupStatus = 'failed' }) {
  const [saveFoodName] = useSaveFoodNameMutation();
  const form = useValidatedForm(foodNameFormSchema, { name: name ?? '' });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      listenText={`Type the name of this food. ${MESSAGE}`}
      onSave={values =>
        saveFoodName({ ...values, barcode, lookupStatus }).unwrap()
      }
    >
      <FormField
        name="name"
        component={TextField}
        label="Food name"
        hint={`Barcode ${barcode}`}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MascotMessage pose="chart" message={MESSAGE} />
    </FormScreen>
  );
}

/** Names a product that the provider did not return, or renames a saved one. */
export function FoodNameFormScreen({ route }) {
  return route.params?.barcode ? (
    <FoodNameForm {...route.params} />
  ) : (
    <Screen title={TITLE} exitKind="close">
      <ScanPrompt title="No food chosen" />
    </Screen>
  );
}
