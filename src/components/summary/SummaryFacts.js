import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { NONE_RECORDED } from '../../content/summary';
import { listSummaryFacts } from '../../utils/summary/formatFacts';
import { ZONE_BADGES } from '../checkIn/ZoneMark';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

const FACT_BADGES = {
  ...ZONE_BADGES,
  blood: { icon: 'water', tone: 'red' },
  baseline: { icon: 'swap-vertical', tone: 'blue' },
  rescue: { icon: 'inhaler', tone: 'red' },
  courses: { icon: 'pill', tone: 'violet' },
  exacerbations: { icon: 'lungs', tone: 'amber' },
  quit: { icon: 'smoking-off', tone: 'green' },
};

export function SummaryFacts({ summary }) {
  return (
    <>
      <SectionHeader title="At a glance" />
      <ListCard>
        {listSummaryFacts(summary).map(({ id, label, value, unit, detail }) => (
          <ListRow
            key={id}
            {...FACT_BADGES[id]}
            title={label}
            subtitle={!value && NONE_RECORDED}
            accessible
          >
            {Boolean(value) && (
              <View style={styles.value}>
                <AppText variant="subheading" style={styles.text}>
                  {value}
                </AppText>
                {Boolean(unit) && <AppText style={styles.text}>{unit}</AppText>}
              </View>
            )}
            {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
