import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { formatDayMarks } from '../../utils/formatCalendar';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CalendarMark } from './CalendarMark';

const MARK_SIZE = 16;

/** The `dayComponent` of the month grid. `marking` is `{ marks, isSelected, isToday }`. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const { colors, tones } = useAppTheme();
  const { marks = [], isSelected = false, isToday } = marking;
  const label = formatDayMarks(date.dateString, marks);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isToday ? `Today, ${label}` : label}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isSelected && { backgroundColor: tones.green.container },
      ]}
    >
      <View
        style={[
          styles.number,
          {
            borderColor:
              isToday || isSelected ? colors.primary : colors.surface,
          },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? colors.onPrimary : colors.text}
          align="center"
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.marks}>
        {marks
          .filter(mark => mark !== 'exacerbation')
          .map(mark => (
            <CalendarMark key={mark} mark={mark} size={MARK_SIZE} />
          ))}
      </View>
      {marks.includes('exacerbation') && (
        <View style={styles.bar}>
          <CalendarMark mark="exacerbation" size="100%" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 1,
    paddingTop: 3,
    paddingBottom: SPACING.sm,
    borderRadius: SPACING.md,
  },
  number: { minWidth: 40, borderWidth: 2, borderRadius: RADIUS.control },
  marks: {
    height: MARK_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  bar: { position: 'absolute', left: 3, right: 3, bottom: 2 },
});
