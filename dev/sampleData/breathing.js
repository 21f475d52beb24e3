import { getTechnique, TECHNIQUES } from '../../src/content/techniques';
import {
  createRescuePlan,
  createSessionPlan,
  createSessionRecord,
} from '../../src/domain/breathingSession';
import { getInstant } from '../../src/domain/dates';
import { getTechniqueSettings } from '../../src/domain/techniqueSettings';
import { insertBreathingSessions } from './bulkInserts';
import { pickSample } from './sampleDays';

const RESCUE_PLAN = createRescuePlan(getTechnique('pursedLip'));
const RESCUE_TIMES_BY_SEVERITY = [[], ['16:20'], ['06:45', '19:05']];
const PRACTICE_PLANS = TECHNIQUES.map(technique =>
  createSessionPlan(technique, getTechniqueSettings(technique, {})),
);

/** Practice on three days in four, and rescue breathing on days with more symptoms. */
function listDaySessions({ localDate, daysAgo, severity }) {
  const sessions = RESCUE_TIMES_BY_SEVERITY[severity].map(localTime => ({
    plan: RESCUE_PLAN,
    startedAt: getInstant(localDate, localTime),
    elapsedMs: pickSample([96000, 150000, 204000], daysAgo),
  }));
  if (severity < 2 && daysAgo % 4 !== 3) {
    const plan = PRACTICE_PLANS[daysAgo % PRACTICE_PLANS.length];
    const localTime = pickSample(['08:35', '08:50', '10:15'], daysAgo);
    sessions.push({
      plan,
      startedAt: getInstant(localDate, localTime),
      elapsedMs: plan.durationMs,
    });
  }
  return sessions;
}

export function seedBreathingSessions({ database, createId, now, days }) {
  return insertBreathingSessions(
    database,
    days
      .flatMap(listDaySessions)
      .filter(({ startedAt, elapsedMs }) => startedAt + elapsedMs <= now)
      .map(session => createSessionRecord({ ...session, id: createId() })),
  );
}
