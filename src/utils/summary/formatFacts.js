/** The summary's headline facts. Each is `{ label, value, unit, detail }`; `value` is absent without data. */
import { countExacerbations } from '../../domain/exacerbations';
import { calculateQuitProgress } from '../../domain/quit';
import { formatFullDate } from '../formatDate';
import { formatDurationParts } from '../formatQuit';
import { formatCount } from '../formatText';
import { formatDateRun, formatDateRuns } from './formatDateRuns';

function describeDates(localDates, totalCount, totalNoun) {
  return (
    totalCount > 0 && {
      value: String(localDates.length),
      unit: `of ${formatCount(totalCount, totalNoun)}`,
      detail: formatDateRuns(localDates),
    }
  );
}

// A count of zero would read as reassurance, and a baseline may not exist yet.
function describeBaselineChanges({ baselineChangeDates, recordedDates }) {
  return (
    baselineChangeDates.length > 0 &&
    describeDates(baselineChangeDates, recordedDates.length, 'logged day')
  );
}

function describeRescueUses({ rescueUseCount, rescueDates, days }) {
  const maxCount = Math.max(...days.map(day => day.rescueUses.length));
  return (
    rescueUseCount > 0 && {
      value: String(rescueUseCount),
      unit: `on ${rescueDates.length} of ${days.length} days`,
      detail: `Most in one day: ${maxCount}`,
    }
  );
}

function describeExacerbations({ exacerbations }) {
  const counts = countExacerbations(exacerbations);
  return (
    counts.totalCount > 0 && {
      value: String(counts.totalCount),
      detail: [
        `${counts.steroidCount} with steroids, ${counts.antibioticCount} with antibiotics`,
        `${formatCount(counts.emergencyVisitCount, 'emergency visit')}, ${formatCount(counts.hospitalStayCount, 'hospital stay')}`,
      ].join('\n'),
    }
  );
}

function describeCourses({ medicationRows }) {
  const courses = medicationRows
    .map(row => row.medication)
    .filter(medication => medication.endDate !== null);
  return (
    courses.length > 0 && {
      value: String(courses.length),
      detail: courses
        .map(course => `${course.name}, ${formatDateRun(course)}`)
        .join('; '),
    }
  );
}

function describeSmokeFreeTime({ quitState, createdAt }) {
  if (!quitState) {
    return null;
  }
  const progress = calculateQuitProgress(quitState, createdAt);
  return {
    value: progress.hasStarted ? formatDurationParts(progress)[0] : 'Planned',
    detail: `Quit date ${formatFullDate(quitState.localDate)}`,
  };
}

export function listSummaryFacts(summary) {
  const { redDates, yellowDates, checkInCount, bloodDates, sputumDates } =
    summary;
  return [
    {
      id: 'red',
      label: 'Red zone days',
      ...describeDates(redDates, checkInCount, 'check-in'),
    },
    {
      id: 'yellow',
      label: 'Yellow zone days',
      ...describeDates(yellowDates, checkInCount, 'check-in'),
    },
    {
      id: 'blood',
      label: 'Days with blood in mucus',
      ...describeDates(bloodDates, sputumDates.length, 'logged day'),
    },
    {
      id: 'baseline',
      label: 'Days different from usual',
      ...describeBaselineChanges(summary),
    },
    {
      id: 'rescue',
      label: 'Rescue medicine uses',
      ...describeRescueUses(summary),
    },
    { id: 'courses', label: 'Short courses', ...describeCourses(summary) },
    {
      id: 'exacerbations',
      label: 'Flare-ups in 12 months',
      ...describeExacerbations(summary),
    },
    { id: 'quit', label: 'Smoke-free time', ...describeSmokeFreeTime(summary) },
  ];
}
