import { useServices } from '../../context/ServicesContext';
import { formatDate } from '../../utils/formatDate';
import { formatCourseDay, formatSchedule } from '../../utils/formatMedication';
import { formatCount } from '../../utils/formatText';
import { BulletList } from '../common/BulletList';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

function getScheduleDetail({ scheduleKind, reminderOn, isRescue }) {
  if (scheduleKind === 'scheduled') {
    return reminderOn ? 'With a reminder' : 'No reminder';
  }
  return isRescue ? 'Rescue medication' : 'No set times';
}

/** When a medication is taken, its course, and its notes. */
export function ScheduleCard({ medication, today }) {
  const { clock } = useServices();
  const { startDate, endDate, courseSteps, notes } = medication;
  return (
    <ListCard>
      <ListRow
        icon="clock-outline"
        title={formatSchedule(medication, clock.getIs24HourClock())}
        subtitle={getScheduleDetail(medication)}
      />
      {endDate && (
        <ListRow
          icon="calendar-range"
          tone="violet"
          title={['Course', formatCourseDay(medication, today)]
            .filter(Boolean)
            .join(', ')}
          subtitle={`${formatDate(startDate, today)} to ${formatDate(endDate, today)}`}
        >
          {courseSteps.length > 0 && (
            <BulletList
              items={courseSteps.map(
                step =>
                  `${step.doseText} for ${formatCount(step.dayCount, 'day')}`,
              )}
            />
          )}
        </ListRow>
      )}
      {Boolean(notes) && (
        <ListRow
          icon="note-text-outline"
          tone="amber"
          title="Notes"
          subtitle={notes}
        />
      )}
    </ListCard>
  );
}
