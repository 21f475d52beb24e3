import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index would add moment and all of lodash to the bundle.
import Calendar from 'react-native-calendars/src/calendar';
import { MIN_TOUCH_TARGET, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import {
  getDefaultDate,
  getMonthRange,
  listDayMarks,
} from '../../domain/calendar';
import { ZONES } from '../../domain/checkIns';
import { listDates } from '../../domain/dates';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { MarkLegend } from './CalendarMark';

const MIN_CARD_WIDTH = 7 * MIN_TOUCH_TARGET + 2 * SPACING.xs;
const LEGEND_COLUMNS = [ZONES, ['appointment', 'log', 'exacerbation']];

function createCalendarTheme(colors) {
  return {
    calendarBackground: colors.surface,
    'stylesheet.calendar.main': {
      container: {},
      week: {
        flexDirection: 'row',
        paddingVertical: 1,
        borderTopWidth: 1,
        borderColor: colors.divider,
      },
    },
  };
}

/** Returns true when seven full-size day targets and their text fit in the window. */
export function canShowMonthGrid({ windowWidth, isLargeText }) {
  return windowWidth >= MIN_CARD_WIDTH && !isLargeText;
}

/** The month of `selectedDate`. `days` is undefined while that month loads. */
export function MonthGrid({ days, selectedDate, today, onSelectDate }) {
  const { colors, windowWidth } = useAppTheme();
  // On a narrow phone the card extends into the screen gutter.
  const marginHorizontal = Math.min(
    0,
    (windowWidth - MIN_CARD_WIDTH) / 2 - SPACING.gutter,
  );
  const markedDates = Object.fromEntries(
    listDates(getMonthRange(selectedDate)).map((localDate, index) => [
      localDate,
      {
        marks: days && listDayMarks(days[index]),
        isSelected: localDate === selectedDate,
        isToday: localDate === today,
      },
    ]),
  );
  // A stable handler lets the library skip the days whose marking is unchanged.
  const handleDayPress = useCallback(
    ({ dateString }) => onSelectDate(dateString),
    [onSelectDate],
  );
  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <Calendar
        // The library reads `theme` only when it mounts.
        key={colors.surface}
        current={selectedDate}
        markedDates={markedDates}
        theme={createCalendarTheme(colors)}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        hideExtraDays
        disableMonthChange
        onDayPress={handleDayPress}
        onMonthChange={({ dateString }) =>
          onSelectDate(getDefaultDate(dateString, today))
        }
      />
      <Divider />
      <View style={styles.legend}>
        {LEGEND_COLUMNS.map(marks => (
          <View key={marks[0]} style={styles.legendColumn}>
            {marks.map(mark => (
              <MarkLegend key={mark} marks={[mark]} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  legendColumn: { flexGrow: 1, gap: SPACING.xs },
});
