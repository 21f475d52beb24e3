import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { NONE_RECORDED, OXYGEN_USE_LABELS } from '../../content/summary';
import {
  formatPulse,
  formatSymptomDays,
  SPO2_COLUMNS,
} from '../../utils/summary/formatOverview';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

function Spo2Row({ title, statistics }) {
  return (
    <ListRow title={title} subtitle={!statistics && NONE_RECORDED}>
      {statistics &&
        SPO2_COLUMNS.map(({ label, formatValue }) => (
          <View key={label} accessible style={styles.statistic}>
            <AppText variant="secondary">{label}</AppText>
            <AppText style={styles.value}>{formatValue(statistics)}</AppText>
          </View>
        ))}
    </ListRow>
  );
}

export function SummaryReadings({ summary }) {
  return (
    <>
      <SectionHeader title="Oxygen and pulse" />
      <ListCard>
        {Object.entries(OXYGEN_USE_LABELS).map(([oxygenUse, label]) => (
          <Spo2Row
            key={oxygenUse}
            title={label}
            statistics={summary.spo2[oxygenUse]}
          />
        ))}
        <ListRow title="Pulse" subtitle={formatPulse(summary)} />
        <ListRow title="Symptoms" subtitle={formatSymptomDays(summary)} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  statistic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
});
