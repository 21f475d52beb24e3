import { LocationSourceField } from '../../components/airQuality/LocationSourceField';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { airLocationFormSchema } from '../../domain/airQuality';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../store/profileApi';

const TITLE = 'Your area';
const QUESTION = 'Where should the app check the air?';
const PRIVACY_MESSAGE =
  'Only your ZIP code or rough location goes to AirNow, the EPA air service. It covers the United States only.';

function AirLocationForm({ profile }) {
  const [updateProfile] = useUpdateProfileMutation();
  const form = useValidatedForm(airLocationFormSchema, {
    useLocation: profile.useLocation,
    zip: profile.zip ?? '',
  });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      listenText={`${QUESTION} Use a ZIP code, or use your location. ${PRIVACY_MESSAGE}`}
      onSave={changes => updateProfile(changes).unwrap()}
    >
      <AppText variant="heading" isHeading>
        {QUESTION}
      </AppText>
      <FormField name="useLocation" component={LocationSourceField} />
      <FormField
        name="zip"
        component={TextField}
        label="ZIP code"
        hint={
          form.watch('useLocation')
            ? 'Optional. Used if your location is not available.'
            : 'If it is blank, air readings stay off.'
        }
        textVariant="heading"
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <Notice icon="lock" message={PRIVACY_MESSAGE} />
    </FormScreen>
  );
}

/** Edits the ZIP code and location choice that the air quality lookup uses. */
export function AirLocationScreen() {
  return (
    <FormLoader title={TITLE} query={useGetProfileQuery()}>
      {profile => <AirLocationForm profile={profile} />}
    </FormLoader>
  );
}
