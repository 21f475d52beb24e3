import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACING } from '../../config/layout';
import { getLocalDate } from '../../domain/dates';
import {
  getDoseStatus,
  groupDosesByStatus,
  isDoseOpen,
  isDoseRecorded,
} from '../../domain/doseStatus';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { DoseItem } from './DoseItem';
import { DOSE_STATUS_MARKS } from './DoseStatusLabel';

// In order of priority: the first status that a group has gives it its mark.
const STATUS_PHRASES = {
  due: 'due now',
  missed: 'missed (not recorded)',
  upcoming: 'to take later',
  taken: 'taken',
  skipped: 'skipped',
};

function GroupHeader({ doses, timeText, now, isExpanded, onToggle }) {
  const dosesByStatus = groupDosesByStatus(doses, now);
  const statuses = Object.keys(STATUS_PHRASES).filter(status =>
    dosesByStatus.has(status),
  );
  return (
    <ListRow
      {...DOSE_STATUS_MARKS[statuses[0]]}
      title={timeText}
      subtitle={statuses
        .map(
          status =>
            `${dosesByStatus.get(status).length} ${STATUS_PHRASES[status]}`,
        )
        .join(', ')}
      trailing={
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={26} />
      }
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}

/** With `isDeferred`, the item shows a change after the group's header does, as for "All taken". */
function GroupItem({ dose, isDeferred, ...itemProps }) {
  const deferredDose = useDeferredValue(dose);
  return <DoseItem dose={isDeferred ? deferredDose : dose} {...itemProps} />;
}

/** The doses of one time. Several doses collapse under a header unless the group `isProminent`. */
function DoseGroupCardView({ doses, medications, isProminent, now, actions }) {
  const formatTime = useTimeFormatter();
  const [expansionChoice, setExpansionChoice] = useState(null);
  const [{ localDate, localTime }] = doses;
  const timeText = `${localDate < getLocalDate(now) ? 'Yesterday\n' : ''}${formatTime(localTime)}`;
  const isAlone = doses.length === 1;
  const isExpanded = isAlone || (expansionChoice ?? isProminent);
  const visibleDoses = isExpanded ? doses : [];
  const openDoses = visibleDoses.filter(dose => isDoseOpen(dose, now));
  const missedDoses = visibleDoses.filter(
    dose => getDoseStatus(dose, now) === 'missed',
  );
  const isGroupRecorded = !isAlone && doses.every(isDoseRecorded);

  return (
    <ListCard>
      {!isAlone && (
        <View>
          <GroupHeader
            doses={doses}
            timeText={timeText}
            now={now}
            isExpanded={isExpanded}
            onToggle={() => setExpansionChoice(!isExpanded)}
          />
          {openDoses.length > 1 && (
            <Button
              label="All taken"
              accessibilityLabel={`All taken, ${timeText}`}
              icon="check-all"
              variant={
                getDoseStatus(openDoses[0], now) === 'due'
                  ? 'primary'
                  : 'outlined'
              }
              onPress={() => actions.markDoses(openDoses, 'taken')}
              style={styles.groupButton}
            />
          )}
          {missedDoses.length > 1 && (
            <Button
              label="I took them all"
              variant="outlined"
              onPress={() => actions.recordLateDoses(missedDoses)}
              style={styles.groupButton}
            />
          )}
        </View>
      )}
      {visibleDoses.map(dose => (
        <GroupItem
          key={dose.id}
          dose={dose}
          medication={medications.find(({ id }) => id === dose.medicationId)}
          timeText={timeText}
          isAlone={isAlone}
          isDeferred={isGroupRecorded}
          now={now}
          actions={actions}
        />
      ))}
      {missedDoses.length > 0 && (
        <AppText variant="secondary" style={styles.advice}>
          If you missed a dose, check the leaflet or ask your pharmacist what to
          do.
        </AppText>
      )}
    </ListCard>
  );
}

// A refetch keeps the identity of each unchanged dose, but grouping makes a new array.
function arePropsEqual(
  { doses: previousDoses, ...previousProps },
  { doses, ...props },
) {
  return (
    shallowEqual(previousDoses, doses) && shallowEqual(previousProps, props)
  );
}

export const DoseGroupCard = memo(DoseGroupCardView, arePropsEqual);

const styles = StyleSheet.create({
  groupButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
  advice: { padding: SPACING.lg },
});
