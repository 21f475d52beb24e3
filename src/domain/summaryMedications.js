import { groupBy, sortBy } from './collections';
import { groupDosesByStatus } from './doseStatus';

/** Merges consecutive doses or uses with the same dose text into `{ doseText, startDate, endDate }`. */
function listDoseRuns(intakes) {
  const runs = [];
  for (const { doseText, localDate } of intakes) {
    if (runs.at(-1)?.doseText === doseText) {
      runs.at(-1).endDate = localDate;
    } else {
      runs.push({ doseText, startDate: localDate, endDate: localDate });
    }
  }
  return runs;
}

/** Returns null when every dose is still upcoming or due, since those are not in `totalCount`. */
function countDoses(doses, now) {
  const dosesByStatus = groupDosesByStatus(doses, now);
  const countStatus = status => dosesByStatus.get(status)?.length ?? 0;
  const takenCount = countStatus('taken');
  const skippedCount = countStatus('skipped');
  const missedCount = countStatus('missed');
  const totalCount = takenCount + skippedCount + missedCount;
  return totalCount === 0
    ? null
    : { takenCount, skippedCount, missedCount, totalCount };
}

function isListedDuring({ archived, startDate, endDate }, range) {
  const isCourseOutsideRange =
    endDate !== null &&
    (endDate < range.startDate || startDate > range.endDate);
  return !archived && !isCourseOutsideRange;
}

/** Returns a row for each medication that is listed during `range` or has a dose or use in it. */
export function summarizeMedications({ medications, doses, uses, range, now }) {
  const dosesById = groupBy(doses, dose => dose.medicationId);
  const usesById = groupBy(uses, use => use.medicationId);
  return medications
    .filter(
      medication =>
        dosesById.has(medication.id) ||
        usesById.has(medication.id) ||
        isListedDuring(medication, range),
    )
    .map(medication => {
      const ownDoses = dosesById.get(medication.id) ?? [];
      const ownUses = usesById.get(medication.id) ?? [];
      const intakes = sortBy(
        [...ownDoses, ...ownUses],
        intake => intake.localDate + intake.localTime,
      );
      const names = new Set(intakes.map(intake => intake.medicationName));
      return {
        medication,
        previousNames: [...names].filter(name => name !== medication.name),
        doseRuns: listDoseRuns(intakes),
        doseCounts: countDoses(ownDoses, now),
        useCount: ownUses.length,
      };
    });
}
