import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { MARK_LABELS } from '../../utils/formatCalendar';
import { ChartLegend } from '../charts/ChartLegend';
import { ZoneMark } from '../checkIn/ZoneMark';
import { Icon } from '../common/Icon';

const LEGEND_MARK_SIZE = 20;

/** The decorative shape of a result of listDayMarks: a zone's shape, a square, a star or a bar. */
export function CalendarMark({ mark, size }) {
  const { colors, tones } = useAppTheme();
  switch (mark) {
    case 'appointment':
      return <Icon name="star" size={size} color={tones.violet.content} />;
    case 'log':
      return (
        <View
          style={[
            styles.square,
            { width: size / 2, backgroundColor: tones.blue.content },
          ]}
        />
      );
    case 'exacerbation':
      return (
        <View
          style={[
            styles.bar,
            { width: size, backgroundColor: colors.warningGraphic },
          ]}
        />
      );
    default:
      return <ZoneMark zone={mark} size={size} />;
  }
}

/** Each of `marks` beside its name. */
export function MarkLegend({ marks }) {
  return (
    <ChartLegend
      items={marks.map(mark => ({
        label: MARK_LABELS[mark],
        marker: (
          <View style={styles.legendMarker}>
            <CalendarMark mark={mark} size={LEGEND_MARK_SIZE} />
          </View>
        ),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  square: { aspectRatio: 1, borderRadius: 1.5 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  legendMarker: { width: LEGEND_MARK_SIZE, alignItems: 'center' },
});
