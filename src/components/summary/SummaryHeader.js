import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import {
  formatCoverage,
  formatRecipient,
  formatSummaryRange,
} from '../../utils/summary/formatOverview';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Mascot } from '../illustrations/mascot/Mascot';

/** Whose summary it is, for whom, and which days it covers. */
export function SummaryHeader({ summary }) {
  const { colors, isCompact } = useAppTheme();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="secondaryStrong" color={colors.primary}>
            Patient-entered
          </AppText>
          <AppText variant="heading" isHeading>
            {summary.displayName ?? 'Your summary'}
          </AppText>
          <AppText variant="secondary">{formatSummaryRange(summary)}</AppText>
          <AppText variant="secondary">{formatCoverage(summary)}</AppText>
        </View>
        {!isCompact && <Mascot pose="chart" size={92} />}
      </View>
      {summary.appointment && (
        <>
          <Divider />
          <AppText variant="secondary">{formatRecipient(summary)}</AppText>
        </>
      )}
      {summary.recordedDates.length === 0 && (
        <AppText>
          This page fills in as you add check-ins, readings and doses.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
