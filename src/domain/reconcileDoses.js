import { sortBy } from './collections';
import { getInstant, MINUTE_MS } from './dates';
import { createDose, listDoseTimes } from './doseSchedule';
import { getDoseStatus, isDoseOpen } from './doseStatus';

/** Pairs each time with at most one dose, nearest pairs first. Returns a Map from dose to time. */
function matchDosesToTimes(doses, times) {
  const pairs = doses.flatMap(dose =>
    times.map(localTime => ({ dose, localTime })),
  );
  const getDistanceMs = ({ dose, localTime }) =>
    Math.abs(
      getInstant(dose.localDate, localTime) -
        getInstant(dose.localDate, dose.localTime),
    );
  const timeByDose = new Map();
  for (const { dose, localTime } of sortBy(pairs, getDistanceMs)) {
    if (
      !timeByDose.has(dose) &&
      ![...timeByDose.values()].includes(localTime)
    ) {
      timeByDose.set(dose, localTime);
    }
  }
  return timeByDose;
}

/** Returns the open `dose` under the changed medication, or null when it no longer applies. */
function updateOpenDose(dose, medication, localTime, now) {
  if (localTime === undefined) {
    // A pause starts now, so it keeps a dose that is already due.
    const isKept =
      medication.pausedAt !== null &&
      !medication.archived &&
      getDoseStatus(dose, now) === 'due';
    return isKept ? dose : null;
  }
  const snoozedUntil = localTime === dose.localTime ? dose.snoozedUntil : null;
  const updatedDose = {
    ...createDose(medication, { ...dose, localTime }),
    snoozedUntil,
  };
  return isDoseOpen(updatedDose, now) ? updatedDose : null;
}

/**
 * Returns the doses of `localDate` after `medication` is added or changed. A recorded or missed
 * dose stays as it is and keeps its slot, so moving its time never adds a second dose that day. A
 * time that has already passed gets no new dose.
 */
export function reconcileDoses({ medication, localDate, storedDoses, now }) {
  const times = listDoseTimes(medication, localDate);
  const timeByDose = matchDosesToTimes(storedDoses, times);
  const keptDoses = storedDoses
    .map(dose =>
      isDoseOpen(dose, now)
        ? updateOpenDose(dose, medication, timeByDose.get(dose), now)
        : dose,
    )
    .filter(Boolean);

  const matchedTimes = [...timeByDose.values()];
  const firstFreeSlotIndex =
    Math.max(-1, ...storedDoses.map(dose => dose.slotIndex)) + 1;
  const addedDoses = times
    .filter(
      localTime =>
        !matchedTimes.includes(localTime) &&
        getInstant(localDate, localTime) + MINUTE_MS > now,
    )
    .map((localTime, index) =>
      createDose(medication, {
        localDate,
        localTime,
        slotIndex: firstFreeSlotIndex + index,
      }),
    );
  return [...keptDoses, ...addedDoses];
}
