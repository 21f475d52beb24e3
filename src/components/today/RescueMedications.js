import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { getTrailingRange } from '../../domain/dates';
import { isMedicationCurrent } from '../../domain/medications';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { useToday } from '../../hooks/useNow';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { DATA_ONLY } from '../../store/hookOptions';
import { useListMedicationsQuery } from '../../store/medicationApi';
import {
  useListUseHistoryQuery,
  useListUsesQuery,
} from '../../store/medicationUseApi';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { LogUseButton } from '../medications/LogUseButton';
import { MedicationBadge } from '../medications/MedicationBadge';

function RescueMedicationCard({ medication, today }) {
  const { isCompact } = useAppTheme();
  const formatTime = useTimeFormatter();
  const formatEntryTime = useEntryTimeFormatter();
  const { data: todayUses } = useListUsesQuery(
    getTrailingRange(today, 1),
    DATA_ONLY,
  );
  const { data: [lastUse] = [] } = useListUseHistoryQuery(
    { medicationId: medication.id, limit: 1 },
    DATA_ONLY,
  );
  const useCount = todayUses?.filter(
    use => use.medicationId === medication.id,
  ).length;
  const button = <LogUseButton medication={medication} />;
  return (
    <Card>
      <ListRow
        leading={<MedicationBadge type={medication.type} isRescue />}
        title={medication.name}
        subtitle={todayUses && `${formatCount(useCount, 'use')} today`}
        trailing={!isCompact && button}
        trailingWidthEm={isCompact ? 0 : 7}
        style={styles.row}
      >
        {lastUse && (
          <AppText variant="secondary">{`Last: ${lastUse.localDate === today ? formatTime(lastUse.localTime) : formatEntryTime(lastUse)}`}</AppText>
        )}
      </ListRow>
      {isCompact && button}
    </Card>
  );
}

/** A card for each rescue medication, with today's count and one-tap logging. */
export function RescueMedications() {
  const today = useToday();
  const { data: medications = [] } = useListMedicationsQuery(
    undefined,
    DATA_ONLY,
  );
  return medications
    .filter(
      medication =>
        medication.isRescue && isMedicationCurrent(medication, today),
    )
    .map(medication => (
      <RescueMedicationCard
        key={medication.id}
        medication={medication}
        today={today}
      />
    ));
}

const styles = StyleSheet.create({ row: { padding: 0 } });
