import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  SPUTUM_AMOUNT_LABELS,
  SPUTUM_COLOR_LABELS,
} from '../../content/sputum';
import { useAppTheme } from '../../context/ThemeContext';
import { useEntryTimeFormatter } from '../../hooks/useEntryTimeFormatter';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SputumSwatch } from './SputumSwatch';

/** A sputum entry in the history. It opens the entry's form. */
export const SputumRow = memo(function SputumRowView({ entry }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const formatEntryTime = useEntryTimeFormatter();
  return (
    <ListRow
      leading={<SputumSwatch color={entry.color} size={40} />}
      title={`${SPUTUM_COLOR_LABELS[entry.color]} and ${entry.thickness}`}
      subtitle={formatEntryTime(entry)}
      onPress={() => navigation.navigate('SputumForm', { entryId: entry.id })}
    >
      <AppText variant="secondary">
        {SPUTUM_AMOUNT_LABELS[entry.amount]} amount
      </AppText>
      {entry.blood && (
        <AppText variant="secondaryStrong" color={colors.error}>
          With blood
        </AppText>
      )}
    </ListRow>
  );
});
