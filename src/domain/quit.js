import * as v from 'valibot';
import { getInstant, getLocalDate, MINUTE_MS } from './dates';
import { createNumberSchema } from './fieldSchemas';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

export const CIGARETTES_PER_PACK = 20;
export const MILESTONE_OFFSET_MINUTES = [
  20, 720, 1440, 2880, 4320, 20160, 43200, 394560, 525600, 2629440, 7889760,
];

export const quitFormSchema = v.pipe(
  v.object({
    localDate: v.string('Choose your quit date.'),
    localTime: v.nullable(v.string()),
    cigarettesPerDay: createNumberSchema({ min: 1, max: 200 }),
    packPrice: createNumberSchema({ min: 1, max: 100, step: 0.01 }),
  }),
  v.forward(
    v.check(
      ({ cigarettesPerDay, packPrice }) =>
        packPrice === null || cigarettesPerDay !== null,
      'To see money saved, enter cigarettes a day too.',
    ),
    ['cigarettesPerDay'],
  ),
);

/** Without `localTime`, the count starts at local midnight. */
export function createQuitState({
  localDate,
  localTime = null,
  cigarettesPerDay = null,
  packPrice = null,
}) {
  return {
    quitAt: getInstant(localDate, localTime ?? '00:00'),
    timeKnown: localTime !== null,
    localDate,
    localTime,
    cigarettesPerDay,
    packPrice,
  };
}

/** Keeps the stored `quitAt`, which may come from another time zone, unless its date or time changed. */
export function applyQuitForm(values, storedState) {
  const quitState = createQuitState(values);
  const isSameStart =
    storedState?.localDate === values.localDate &&
    storedState.localTime === values.localTime;
  return isSameStart ? { ...quitState, quitAt: storedState.quitAt } : quitState;
}

export function splitMinutes(totalMinutes) {
  return {
    days: Math.floor(totalMinutes / DAY_MINUTES),
    hours: Math.floor((totalMinutes % DAY_MINUTES) / HOUR_MINUTES),
    minutes: totalMinutes % HOUR_MINUTES,
  };
}

/**
 * Returns the smoke-free time (`days`, `hours`, `minutes`) and the milestone progress at `now`, or
 * null without a `quitState`. `next` is null before the start and after the last milestone.
 */
export function calculateQuitProgress(quitState, now) {
  if (!quitState) {
    return null;
  }
  const hasStarted = now >= quitState.quitAt;
  const elapsedMinutes = hasStarted
    ? Math.floor((now - quitState.quitAt) / MINUTE_MS)
    : 0;
  const reachedCount = MILESTONE_OFFSET_MINUTES.filter(
    offset => elapsedMinutes >= offset,
  ).length;
  const nextOffset = MILESTONE_OFFSET_MINUTES[reachedCount];
  return {
    hasStarted,
    elapsedMinutes,
    ...splitMinutes(elapsedMinutes),
    reachedCount,
    next:
      hasStarted && nextOffset
        ? {
            remainingMinutes: nextOffset - elapsedMinutes,
            fraction: elapsedMinutes / nextOffset,
          }
        : null,
  };
}

/** Returns 'reached', 'next' or 'upcoming' for a milestone's `index`, which starts at 1. */
export function getMilestoneStatus(index, { reachedCount }) {
  if (index <= reachedCount) {
    return 'reached';
  }
  return index === reachedCount + 1 ? 'next' : 'upcoming';
}

export function getMilestoneDate({ offsetMinutes }, { quitAt }) {
  return getLocalDate(quitAt + offsetMinutes * MINUTE_MS);
}

/** Returns null without `cigarettesPerDay`. `savedDollars` is null without `packPrice`. */
export function calculateSavings(
  { cigarettesPerDay, packPrice },
  elapsedMinutes,
) {
  if (cigarettesPerDay === null) {
    return null;
  }
  const cigaretteCount = Math.floor(
    (cigarettesPerDay * elapsedMinutes) / DAY_MINUTES,
  );
  return {
    cigaretteCount,
    savedDollars:
      packPrice === null
        ? null
        : Math.round((cigaretteCount * packPrice) / CIGARETTES_PER_PACK),
  };
}
