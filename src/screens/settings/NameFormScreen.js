import * as v from 'valibot';
import { MascotMessage } from '../../components/common/MascotMessage';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { displayNameSchema } from '../../domain/profile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../store/profileApi';

const TITLE = 'Name';
const EXPLANATION =
  'This name goes in the greeting, on the summary for the doctor and on the emergency sheet.';
const nameFormSchema = v.object({ displayName: displayNameSchema });

function NameForm({ profile }) {
  const form = useValidatedForm(nameFormSchema, {
    displayName: profile.displayName ?? '',
  });
  const [updateProfile] = useUpdateProfileMutation();
  return (
    <FormScreen
      title={TITLE}
      listenText={EXPLANATION}
      form={form}
      onSave={changes => updateProfile(changes).unwrap()}
    >
      <FormField
        name="displayName"
        component={TextField}
        label="Name of the person with COPD"
        hint="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MascotMessage message={EXPLANATION} />
    </FormScreen>
  );
}

export function NameFormScreen() {
  const profileQuery = useGetProfileQuery();
  return (
    <FormLoader title={TITLE} query={profileQuery}>
      {profile => <NameForm profile={profile} />}
    </FormLoader>
  );
}
