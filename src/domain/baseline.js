/**
 * Detects days that differ from the user's own baseline. docs/behavior/check-in.md states the
 * rule, which is not clinically validated.
 */
import { groupBy, sortBy } from './collections';
import { countDaysBetween } from './dates';
import { calculateMedian } from './statistics';

/** The baseline window is the 14 days before the last two: 15 to 2 days before the evaluated day. */
export const WINDOW_START_OFFSET_DAYS = 15;
const WINDOW_END_OFFSET_DAYS = 2;
const MIN_RECORDED_DAY_COUNT = 7;

const SPO2_RULE = {
  meetsThreshold: (value, baseline) => value <= baseline - 4,
};
const RULES = {
  breathlessness: {
    meetsThreshold: (value, baseline) => value >= baseline + 2,
    needsTwoDays: true,
  },
  rescueUses: {
    meetsThreshold: (value, baseline) =>
      value >= baseline * 2 && value >= baseline + 2,
  },
  spo2RoomAir: SPO2_RULE,
  spo2OnOxygen: SPO2_RULE,
};
const METRICS = Object.keys(RULES);

/** Only SpO2 has several samples a day, and its lowest one is the day's value. */
function groupSamplesByDay(samples) {
  return [...groupBy(samples, sample => sample.localDate)].map(
    ([localDate, daySamples]) => {
      const values = daySamples.map(sample => sample.value);
      const dayIndex = countDaysBetween(samples[0].localDate, localDate);
      return { localDate, dayIndex, values, value: Math.min(...values) };
    },
  );
}

/** Recorded days up to the latest reset count as the reset's value. Null with too few days. */
function calculateRollingBaseline(
  { localDate, dayIndex },
  earlierDays,
  resets,
) {
  const windowDays = earlierDays.filter(
    day =>
      day.dayIndex >= dayIndex - WINDOW_START_OFFSET_DAYS &&
      day.dayIndex <= dayIndex - WINDOW_END_OFFSET_DAYS,
  );
  if (windowDays.length < MIN_RECORDED_DAY_COUNT) {
    return null;
  }
  const latestReset = resets.findLast(reset => reset.localDate <= localDate);
  return calculateMedian(
    windowDays.flatMap(day =>
      latestReset && day.localDate <= latestReset.localDate
        ? latestReset.value
        : day.values,
    ),
  );
}

function isChangeStart(rule, day, previousDay, baseline) {
  if (baseline === null || !rule.meetsThreshold(day.value, baseline)) {
    return false;
  }
  return (
    !rule.needsTwoDays ||
    (previousDay.dayIndex === day.dayIndex - 1 &&
      rule.meetsThreshold(previousDay.value, baseline))
  );
}

/** Returns the baseline that `day` differs from, or null when it is not part of a change. */
function findChangeBaseline({
  rule,
  day,
  earlierDays,
  resets,
  frozenBaseline,
}) {
  const isChangeContinued =
    frozenBaseline !== null &&
    rule.meetsThreshold(day.value, frozenBaseline) &&
    !resets.some(reset => reset.localDate === day.localDate);
  if (isChangeContinued) {
    return frozenBaseline;
  }
  const baseline = calculateRollingBaseline(day, earlierDays, resets);
  return isChangeStart(rule, day, earlierDays.at(-1), baseline)
    ? baseline
    : null;
}

function evaluateMetric(metric, { samples, resets, checkpoint }) {
  const isOfMetric = record => record.metric === metric;
  const days = groupSamplesByDay(samples.filter(isOfMetric));
  const evaluations = [];
  let baseline = checkpoint?.[metric] ?? null;
  days.forEach((day, index) => {
    const { localDate, value } = day;
    if (checkpoint && localDate < checkpoint.localDate) {
      return;
    }
    baseline = findChangeBaseline({
      rule: RULES[metric],
      day,
      earlierDays: days.slice(
        Math.max(0, index - WINDOW_START_OFFSET_DAYS),
        index,
      ),
      resets: resets.filter(isOfMetric),
      frozenBaseline: baseline,
    });
    evaluations.push({ metric, localDate, value, baseline });
  });
  return evaluations;
}

/**
 * Returns `{ metric, localDate, value, baseline }` for each recorded day of each metric from the
 * checkpoint's date on. `baseline` is null on a day that is not part of a change.
 * @param history `samples` and `resets`, each `{ metric, localDate, value }` in date order, and a
 *   `checkpoint`, which is null when `samples` starts at the first record
 */
function evaluateHistory(history) {
  return METRICS.flatMap(metric => evaluateMetric(metric, history));
}

/** Returns the changes of `history` from `startDate` on, in date order. */
export function findBaselineChanges(history, startDate) {
  const changes = evaluateHistory(history).filter(
    day => day.baseline !== null && day.localDate >= startDate,
  );
  return sortBy(changes, change => change.localDate);
}

/** Returns each metric's frozen baseline, or null, at the start of `localDate`. */
export function createBaselineCheckpoint(history, localDate) {
  const checkpoint = {
    ...Object.fromEntries(METRICS.map(metric => [metric, null])),
    ...history.checkpoint,
    localDate,
  };
  for (const day of evaluateHistory(history)) {
    if (day.localDate < localDate) {
      checkpoint[day.metric] = day.baseline;
    }
  }
  return checkpoint;
}
