import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { groupBy } from '../../domain/collections';
import { listDates } from '../../domain/dates';
import { formatRelativeDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

function DailyValues({ points, range, formatPoint }) {
  const pointsByDate = groupBy(points, point => point.localDate);
  return listDates(range)
    .reverse()
    .map(localDate => (
      <View key={localDate} accessible style={styles.day}>
        <AppText variant="secondaryStrong">
          {formatRelativeDate(localDate, range.endDate)}
        </AppText>
        <AppText variant="secondary" align="right" style={styles.values}>
          {pointsByDate.get(localDate)?.map(formatPoint).join('\n') ??
            'None recorded'}
        </AppText>
      </View>
    ));
}

/** The text equivalent of the chart `title`: on request, every day of `range`, which ends today. */
export function ChartValues({ title, ...valueProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isExpanded ? 'Hide list' : 'Show as a list';
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        variant="text"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && <DailyValues {...valueProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -SPACING.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  values: { flexGrow: 1, flexShrink: 1 },
});
