import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { ALL_WEEKDAYS } from '../../domain/medications';
import { formatWeekday } from '../../utils/formatMedication';
import { AppText } from '../common/AppText';
import { Stepper } from './Stepper';

/** The `customHeader` of the month grid. `month` is an XDate. */
export function CalendarHeader({ month, addMonth }) {
  return (
    <>
      <View style={styles.stepper}>
        <Stepper
          title={month.toString('MMMM yyyy')}
          unit="month"
          onStep={addMonth}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {ALL_WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="secondary"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'ddd')}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: SPACING.sm },
  weekdays: { flexDirection: 'row', marginBottom: SPACING.xs },
  weekday: { flex: 1 },
});
