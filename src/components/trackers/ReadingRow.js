import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useAppTheme } from '../../context/ThemeContext';
import {
  isLowSpo2,
  listEmergencySymptoms,
  LOW_SPO2_THRESHOLD,
} from '../../domain/readings';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import {
  formatOxygenUse,
  formatSymptoms,
  formatVitals,
} from '../../utils/formatReading';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

/** A reading in the history. It opens the reading's form. */
export const ReadingRow = memo(function ReadingRowView({ entry: reading }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const formatEntryTime = useEntryTimeFormatter();
  const isLow = isLowSpo2(reading.spo2);
  const isFlagged = isLow || listEmergencySymptoms(reading.symptoms).length > 0;
  const symptomText = formatSymptoms(reading.symptoms);
  return (
    <ListRow
      icon={isFlagged ? 'alert' : 'heart-pulse'}
      tone={isFlagged ? 'red' : 'blue'}
      title={formatVitals(reading)}
      subtitle={formatEntryTime(reading)}
      onPress={() =>
        navigation.navigate('ReadingForm', { readingId: reading.id })
      }
    >
      <AppText variant="secondary">
        Taken {formatOxygenUse(reading)}
        {symptomText && `. Noted: ${symptomText}`}
      </AppText>
      {isLow && (
        <AppText variant="secondaryStrong" color={colors.error}>
          Below {LOW_SPO2_THRESHOLD}%
        </AppText>
      )}
    </ListRow>
  );
});
