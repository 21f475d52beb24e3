import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card, ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { LogUseButton } from '../../components/medications/LogUseButton';
import { MedicationActions } from '../../components/medications/MedicationActions';
import { MedicationBadge } from '../../components/medications/MedicationBadge';
import { MedicationHistory } from '../../components/medications/MedicationHistory';
import { ScheduleCard } from '../../components/medications/ScheduleCard';
import { SupplyCard } from '../../components/medications/SupplyCard';
import { SPACING } from '../../config/layout';
import { INHALER_DEVICES } from '../../content/inhalers';
import { MEDICATION_TYPE_DETAILS } from '../../content/medicationTypes';
import { useServices } from '../../context/ServicesContext';
import { getDoseText, isMedicationPast } from '../../domain/medications';
import { useToday } from '../../hooks/useNow';
import { useListMedicationsQuery } from '../../store/medicationApi';
import {
  formatMedicationState,
  formatMedicationSummary,
} from '../../utils/formatMedication';

function MedicationDetail({ medication, today, navigation }) {
  const { id, name, type, device, isRescue, scheduleKind } = medication;
  const stateText = formatMedicationState(medication, today);
  const isContinuous = scheduleKind === 'continuous';
  return (
    <>
      <Card>
        <View style={styles.identity}>
          <MedicationBadge type={type} isRescue={isRescue} size={72} />
          <AppText variant="heading" align="center" isHeading>
            {name}
          </AppText>
          <AppText align="center">
            {[
              MEDICATION_TYPE_DETAILS[type].label,
              getDoseText(medication, today),
            ]
              .filter(Boolean)
              .join(', ')}
          </AppText>
        </View>
        {!stateText && scheduleKind === 'asNeeded' && (
          <LogUseButton medication={medication} variant="primary" />
        )}
        <MedicationActions medication={medication} today={today} />
      </Card>
      {stateText && (
        <Notice
          title={stateText}
          message="No new doses or reminders are due today."
        />
      )}
      <ScheduleCard medication={medication} today={today} />
      {type === 'inhaler' && (
        <ListCard>
          <ListRow
            icon="school-outline"
            tone="violet"
            title="Inhaler coach"
            subtitle={
              INHALER_DEVICES.find(inhalerDevice => inhalerDevice.id === device)
                ?.title ?? 'Choose your device'
            }
            onPress={() =>
              navigation.navigate(
                'InhalerCoach',
                device ? { deviceId: device } : undefined,
              )
            }
          />
        </ListCard>
      )}
      {!isContinuous && !isMedicationPast(medication, today) && (
        <SupplyCard medication={medication} today={today} />
      )}
      <MedicationHistory medicationId={id} isHiddenWhenEmpty={isContinuous} />
    </>
  );
}

export function MedicationDetailScreen({ navigation, route }) {
  const { clock } = useServices();
  const today = useToday();
  const medicationsQuery = useListMedicationsQuery();
  const medication = medicationsQuery.data?.find(
    ({ id }) => id === route.params?.medicationId,
  );
  const listenText =
    medication &&
    [
      medication.name,
      formatMedicationSummary(medication, today, clock.getIs24HourClock()),
      medication.notes,
    ]
      .filter(Boolean)
      .join('. ');
  return (
    <Screen title="Medication" listenText={listenText}>
      <QueryView query={medicationsQuery}>
        {() =>
          medication ? (
            <MedicationDetail
              medication={medication}
              today={today}
              navigation={navigation}
            />
          ) : (
            <EmptyState
              pose="inhaler"
              message="This medication is no longer in your list."
            >
              <Button label="Go back" onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
});
