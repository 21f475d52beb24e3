import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../config/layout';
import { MILESTONES } from '../../content/milestones';
import { useAppTheme } from '../../context/ThemeContext';
import { getMilestoneDate, getMilestoneStatus } from '../../domain/quit';
import { useToday } from '../../hooks/useNow';
import { formatRelativeDate } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SplitLine } from './SplitLine';

const STATUS_STYLES = {
  reached: {
    label: 'Reached',
    icon: 'check-circle',
    iconRole: 'primary',
    textRole: 'primary',
    lineRole: 'primary',
  },
  next: {
    label: 'Next',
    icon: 'record-circle-outline',
    iconRole: 'warningGraphic',
    textRole: 'warning',
    lineRole: 'divider',
  },
  undated: {
    icon: 'leaf-circle-outline',
    iconRole: 'primary',
    lineRole: 'divider',
  },
  upcoming: {
    label: 'Upcoming',
    icon: 'circle-outline',
    iconRole: 'outline',
    textRole: 'secondaryText',
    lineRole: 'divider',
  },
};

function MilestoneItem({ milestone, status, dateText }) {
  const { colors, isLargeText } = useAppTheme();
  const { label, icon, iconRole, textRole, lineRole } =
    STATUS_STYLES[status ?? 'undated'];
  const isLast = milestone.index === MILESTONES.length;
  return (
    <View accessible role="listitem" style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.rail}>
        <Icon name={icon} size={30} color={colors[iconRole]} />
        {!isLast && !isLargeText && (
          <View style={[styles.line, { backgroundColor: colors[lineRole] }]} />
        )}
      </View>
      <View
        style={[
          !isLargeText && styles.inlineText,
          !isLast && styles.spacedText,
        ]}
      >
        <SplitLine title={milestone.title}>
          {status && (
            <AppText variant="secondaryStrong" color={colors[textRole]}>
              {label}
            </AppText>
          )}
        </SplitLine>
        <AppText variant="secondary" color={colors.text}>
          {milestone.body}
        </AppText>
        {dateText && <AppText variant="secondary">{dateText}</AppText>}
      </View>
    </View>
  );
}

/** The eleven milestones. They have a status and a date only when there is a `quitState`. */
export function MilestoneTimeline({ quitState, progress }) {
  const today = useToday();
  return (
    <Card role="list" style={styles.card}>
      {MILESTONES.map(milestone => (
        <MilestoneItem
          key={milestone.index}
          milestone={milestone}
          status={quitState && getMilestoneStatus(milestone.index, progress)}
          dateText={
            quitState &&
            formatRelativeDate(getMilestoneDate(milestone, quitState), today)
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 3, borderRadius: RADIUS.pill },
  inlineText: { flex: 1, gap: 2, paddingTop: 2 },
  spacedText: { paddingBottom: SPACING.lg },
});
