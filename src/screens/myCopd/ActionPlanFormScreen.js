import { StyleSheet, View } from 'react-native';
import { ZoneHeading } from '../../components/checkIn/ZoneHeading';
import { AppText } from '../../components/common/AppText';
import { SectionHeader } from '../../components/common/SectionHeader';
import { FormField } from '../../components/forms/FormField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { SPACING } from '../../config/layout';
import { ZONE_DESCRIPTIONS } from '../../content/checkIn';
import {
  actionPlanFormSchema,
  getActionPlanFormValues,
} from '../../domain/actionPlan';
import { ZONES } from '../../domain/checkIns';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  useGetActionPlanQuery,
  useSaveActionPlanMutation,
} from '../../store/actionPlanApi';

const TITLE = 'Edit action plan';
const INSTRUCTIONS =
  'Copy the words from your clinician’s plan. Put each sign or step on its own line.';

function ZoneFields({ zone }) {
  return (
    <>
      <View style={styles.zoneHeader}>
        <ZoneHeading zone={zone} />
        <AppText variant="secondary">{ZONE_DESCRIPTIONS[zone]}</AppText>
      </View>
      {['signs', 'steps'].map(fieldName => (
        <FormField
          key={fieldName}
          name={`zones.${zone}.${fieldName}`}
          component={TextField}
          label={`My ${zone} zone ${fieldName}`}
          multiline
        />
      ))}
    </>
  );
}

function PhoneFields() {
  return (
    <>
      <SectionHeader title="Who to call" />
      <FormField
        name="clinicianPhone"
        component={TextField}
        label="Clinician’s phone"
        hint="For an extension, add # and its number."
        inputMode="tel"
      />
      <FormField
        name="emergencyNumber"
        component={TextField}
        label="Emergency number"
        hint="The number for an ambulance. In the US it is 911."
        inputMode="tel"
      />
    </>
  );
}

function ActionPlanForm({ defaultValues, section }) {
  const form = useValidatedForm(actionPlanFormSchema, defaultValues);
  const [saveActionPlan] = useSaveActionPlanMutation();
  const isShown = sectionName => !section || section === sectionName;
  const zones = ZONES.filter(isShown);
  const instructions = zones.length > 0 ? INSTRUCTIONS : null;
  return (
    <FormScreen
      title={TITLE}
      listenText={instructions}
      form={form}
      onSave={plan => saveActionPlan(plan).unwrap()}
    >
      {instructions && <AppText>{instructions}</AppText>}
      {zones.map(zone => (
        <ZoneFields key={zone} zone={zone} />
      ))}
      {isShown('phones') && <PhoneFields />}
    </FormScreen>
  );
}

/** The optional route param `section`, a zone or 'phones', limits the form to those fields. */
export function ActionPlanFormScreen({ route }) {
  const planQuery = useGetActionPlanQuery();
  return (
    <FormLoader
      title={TITLE}
      query={{ ...planQuery, data: getActionPlanFormValues(planQuery.data) }}
    >
      {defaultValues => (
        <ActionPlanForm
          defaultValues={defaultValues}
          section={route.params?.section}
        />
      )}
    </FormLoader>
  );
}

const styles = StyleSheet.create({ zoneHeader: { marginTop: SPACING.sm } });
