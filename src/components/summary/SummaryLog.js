import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatWeekdayDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SummarySection } from './SummarySection';

const INITIAL_DAY_COUNT = 3;
const PAGE_DAY_COUNT = 9;

/** A result of listLoggedDays, newest first, a page at a time. */
export function SummaryLog({ title, days }) {
  const formatTime = useTimeFormatter();
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const shownDays = days.slice(-dayCount).reverse();
  return (
    <SummarySection title={title} isEmpty={days.length === 0}>
      <ListCard>
        {shownDays.map(({ localDate, entries }) => (
          <ListRow key={localDate} title={formatWeekdayDate(localDate)}>
            {entries.map(({ label, localTime, text }, index) => (
              <View key={index} accessible style={styles.entry}>
                <AppText variant="secondary">
                  {localTime ? `${label}, ${formatTime(localTime)}` : label}
                </AppText>
                <AppText>{text}</AppText>
              </View>
            ))}
          </ListRow>
        ))}
      </ListCard>
      {days.length > dayCount && (
        <Button
          label="Show earlier days"
          accessibilityLabel={`Show earlier days: ${title}`}
          variant="surface"
          trailingIcon="chevron-down"
          onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
        />
      )}
    </SummarySection>
  );
}

const styles = StyleSheet.create({ entry: { marginTop: SPACING.xs } });
