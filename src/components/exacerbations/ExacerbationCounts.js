import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Grid } from '../common/Grid';

const COUNT_LABELS = {
  steroidCount: 'with steroids',
  antibioticCount: 'with antibiotics',
  emergencyVisitCount: 'with an emergency visit',
  hospitalStayCount: 'with a hospital stay',
};

/** `counts` is the result of countExacerbations for the last 12 months. */
export function ExacerbationCounts({ counts }) {
  const { colors, isCompact } = useAppTheme();
  return (
    <Card>
      <View accessible>
        <AppText variant="secondary">Recorded in the last 12 months</AppText>
        <View style={styles.total}>
          <AppText variant="display">{counts.totalCount}</AppText>
          <AppText variant="subheading">
            {counts.totalCount === 1 ? 'flare-up' : 'flare-ups'}
          </AppText>
        </View>
      </View>
      <Divider />
      <Grid columnCount={isCompact ? 1 : 2}>
        {Object.entries(COUNT_LABELS).map(([countName, label]) => (
          <View key={countName} accessible style={styles.count}>
            <AppText variant="heading" color={colors.primary}>
              {counts[countName]}
            </AppText>
            <AppText variant="secondary" style={styles.countLabel}>
              {label}
            </AppText>
          </View>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  countLabel: { flex: 1 },
});
