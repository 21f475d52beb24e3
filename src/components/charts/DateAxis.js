import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../context/ThemeContext';
import { listDates } from '../../domain/dates';
import { formatShortDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';

const WEEK_DAY_COUNT = 7;

/** Labels equal day columns: each weekday of a week, or the first, middle and last date. */
export function DateAxis({ range }) {
  const { isCompact } = useAppTheme();
  const dates = listDates(range);

  if (dates.length > WEEK_DAY_COUNT) {
    const middleDate = dates[Math.floor((dates.length - 1) / 2)];
    return (
      <View style={styles.axis}>
        {[range.startDate, middleDate, range.endDate].map(localDate => (
          <AppText key={localDate} variant="axis">
            {formatShortDate(localDate)}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.axis}>
      {dates.map(localDate => (
        <AppText
          key={localDate}
          variant="axis"
          align="center"
          style={styles.weekday}
        >
          {dayjs(localDate).format(isCompact ? 'dd' : 'ddd')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
