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
import { listDates } from '../../domain/dates';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { MarkLegend } from './CalendarMark';

const MIN_CARD_WIDTH = 7 * MIN_TOUCH_TARGET + 2 * SPACING.xs;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** Returns true when seven full-size day targets and their text fit in the window. */
export function canShowMonthGrid({ windowWidth, isLargeText }) {
  return windowWidth >= MIN_CARD_WIDTH && !isLargeText;
}

/** The month of `selectedDate`. `days` is undefined while that month loads. */
export function MonthGrid({ days, selectedDate, today, onSelectDate }) {
  const { windowWidth } = useAppTheme();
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
        current={selectedDate}
        markedDates={markedDates}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        hideExtraDays
        disableMonthChange
        onDayPress={handleDayPress}
        onMonthChange={({ dateString }) =>
          onSelectDate(getDefaultDate(dateString, today))
        }
      />
      <View style={styles.legend}>
        <Divider />
        <MarkLegend />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, gap: SPACING.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  legend: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
