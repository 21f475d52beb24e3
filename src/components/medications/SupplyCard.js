import { useNavigation } from '@react-navigation/native';
import { countDaysLeft } from '../../domain/supply';
import { formatDate } from '../../utils/formatDate';
import { formatUnitsLeft } from '../../utils/formatMedication';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card, ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SupplyMeter } from './SupplyMeter';

export function SupplyCard({ medication, today }) {
  const navigation = useNavigation();
  const { id: medicationId, supply } = medication;
  const openForm = isRefill =>
    navigation.navigate('SupplyForm', { medicationId, isRefill });
  if (!supply) {
    return (
      <ListCard>
        <ListRow
          icon="counter"
          tone="blue"
          title="Count your supply"
          subtitle="Get a reminder before it runs out"
          onPress={() => openForm(false)}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <SectionHeader
        title="Supply"
        detail={countDaysLeft(medication) > 0 && formatUnitsLeft(supply)}
      />
      <SupplyMeter medication={medication} today={today} />
      {supply.discardDate && (
        <AppText variant="secondary">{`Discard date: ${formatDate(supply.discardDate, today)}`}</AppText>
      )}
      <ButtonRow>
        <Button
          label="I refilled it"
          variant="tonal"
          onPress={() => openForm(true)}
        />
        <Button
          label="Correct count"
          variant="tonal"
          onPress={() => openForm(false)}
        />
      </ButtonRow>
    </Card>
  );
}
