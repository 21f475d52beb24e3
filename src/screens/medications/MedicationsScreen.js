import { useState } from 'react';
import { Banner } from '../../components/common/Banner';
import { BannerScreen } from '../../components/common/BannerScreen';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { QueryView } from '../../components/common/QueryView';
import { Tip } from '../../components/common/Tip';
import { MedicationGroup } from '../../components/medications/MedicationGroup';
import { NoMedications } from '../../components/medications/NoMedications';
import { MedicationReminderNotice } from '../../components/reminders/MedicationReminderNotice';
import { MEDICATION_TYPE_DETAILS } from '../../content/medicationTypes';
import { isMedicationPast, MEDICATION_TYPES } from '../../domain/medications';
import { useToday } from '../../hooks/useNow';
import { useListMedicationsQuery } from '../../store/medicationApi';

function MedicationList({ medications, navigation }) {
  const today = useToday();
  const [isPastVisible, setIsPastVisible] = useState(false);
  const pastMedications = medications.filter(medication =>
    isMedicationPast(medication, today),
  );
  const listedMedications = medications.filter(
    medication => !isMedicationPast(medication, today),
  );
  const isEmpty = listedMedications.length === 0;
  return (
    <>
      {isEmpty && (
        <NoMedications title="No medications yet" buttonVariant="primary" />
      )}
      <ButtonRow weights={[3, 1]}>
        {!isEmpty && (
          <Button
            label="Add"
            accessibilityLabel="Add a medication"
            icon="plus"
            onPress={() => navigation.navigate('MedicationForm')}
          />
        )}
        <Button
          label="Inhaler coach"
          icon="school-outline"
          variant="tonal"
          onPress={() => navigation.navigate('InhalerCoach')}
        />
      </ButtonRow>
      {MEDICATION_TYPES.map(type => (
        <MedicationGroup
          key={type}
          title={MEDICATION_TYPE_DETAILS[type].groupLabel}
          medications={listedMedications.filter(
            medication => medication.type === type,
          )}
          today={today}
        />
      ))}
      {isPastVisible && (
        <MedicationGroup
          title="Past medications"
          medications={pastMedications}
          today={today}
        />
      )}
      {!isPastVisible && pastMedications.length > 0 && (
        <Button
          label="Show past medications"
          icon="history"
          variant="text"
          onPress={() => setIsPastVisible(true)}
        />
      )}
      {!isEmpty && (
        <Tip
          id="medications"
          message="Tap a medication to see its history or to count how much is left."
        />
      )}
    </>
  );
}

export function MedicationsScreen({ navigation }) {
  const medicationsQuery = useListMedicationsQuery();
  return (
    <BannerScreen
      banner={
        <Banner
          title="My Medications"
          subtitle="All in one place"
          pose="inhaler"
        />
      }
    >
      <MedicationReminderNotice />
      <QueryView query={medicationsQuery}>
        {medications => (
          <MedicationList medications={medications} navigation={navigation} />
        )}
      </QueryView>
    </BannerScreen>
  );
}
