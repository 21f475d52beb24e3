import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import {
  BLANK_FIELD_TEXT,
  EMERGENCY_FACT_LABELS,
} from '../../content/emergency';
import { ZONES } from '../../domain/checkIns';
import { formatSheetDates } from '../../utils/formatEmergencySheet';
import { ZoneCard } from '../actionPlan/ZoneCard';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { RouteButton } from '../common/RouteButton';
import { SectionHeader } from '../common/SectionHeader';
import { CallButton } from './CallButtons';

function FactRow({ label, text, textVariant = 'subheading', children }) {
  return (
    <View style={styles.row}>
      {Boolean(label) && <AppText variant="bodyStrong">{label}</AppText>}
      <AppText variant={text ? textVariant : 'secondary'}>
        {text ?? BLANK_FIELD_TEXT}
      </AppText>
      {children}
    </View>
  );
}

function FactSection({ title, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children.length > 0 ? children : <FactRow />}</ListCard>
    </>
  );
}

/** The content of a `sheet` from getEmergencySheet, in large type. */
export function EmergencyFacts({ sheet }) {
  const { medications, contacts, plan } = sheet;
  const isUnfilled =
    !sheet.allergies && !sheet.oxygenPrescription && contacts.length === 0;
  return (
    <>
      <ListCard>
        {Object.entries(EMERGENCY_FACT_LABELS).map(([factName, label]) => (
          <FactRow
            key={factName}
            label={label}
            text={sheet[factName]}
            textVariant="heading"
          />
        ))}
      </ListCard>
      <RouteButton
        routeName="EmergencyInfoForm"
        label={isUnfilled ? 'Fill in my details' : 'Edit details and contacts'}
        icon="pencil-outline"
        variant={isUnfilled ? 'primary' : 'tonal'}
      />
      <FactSection title="Current medications">
        {medications.map(({ name, directions }, index) => (
          <FactRow key={index} text={name}>
            <AppText variant="lead">{directions}</AppText>
          </FactRow>
        ))}
      </FactSection>
      <FactSection title="Contacts">
        {contacts.map(({ name, phone }, index) => (
          <FactRow key={index} text={name}>
            <CallButton
              phoneNumber={phone}
              label={`Call ${phone}`}
              accessibilityLabel={`Call ${phone}, ${name}`}
              style={styles.callButton}
            />
          </FactRow>
        ))}
      </FactSection>
      <SectionHeader title="Action plan" />
      {plan ? (
        ZONES.map(zone => (
          <ZoneCard key={zone} plan={plan} zone={zone} textVariant="lead" />
        ))
      ) : (
        <RouteButton
          routeName="ActionPlanForm"
          label="Fill in my plan"
          icon="plus"
        />
      )}
      <AppText variant="secondary" align="center">
        {formatSheetDates(sheet)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  callButton: { marginVertical: SPACING.xs },
});
