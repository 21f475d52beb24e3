/**
 * The timing of a guided session. A plan is a loop of phases that runs `loopCount` times, and
 * everything that the player shows is a function of the plan and the elapsed time.
 */
import { getLocalDate, getLocalTime, MINUTE_MS } from './dates';
import { COUNT_DURATIONS_MS, DEFAULT_PACE } from './techniqueSettings';

function listStagePhases(stage, repeatCount) {
  const repeatedPhases = Array.from({ length: repeatCount }, (_, index) =>
    stage.phases.map(phase => ({
      ...phase,
      repeatNumber: index + 1,
      repeatCount,
    })),
  ).flat();
  return stage.preparation
    ? [stage.preparation, ...repeatedPhases]
    : repeatedPhases;
}

/** With a length in repetitions, each stage is a cycle. Otherwise the whole loop is one cycle. */
function listLoopPhases({ stages, lengthUnit }, length, countDurationMs) {
  const isCyclePerStage = lengthUnit === 'repetition';
  const phases = [];
  stages.forEach((stage, stageIndex) => {
    const repeatCount = isCyclePerStage ? length : (stage.repeatCount ?? 1);
    for (const phase of listStagePhases(stage, repeatCount)) {
      const { endMs = 0, extent = 0 } = phases.at(-1) ?? {};
      phases.push({
        ...phase,
        stage,
        cycleIndex: isCyclePerStage ? stageIndex : 0,
        startExtent: extent,
        startMs: endMs,
        endMs: endMs + phase.counts * countDurationMs,
      });
    }
  });
  return phases;
}

/** A length in minutes is rounded to whole loops, so a session never ends in mid-breath. */
export function createSessionPlan(technique, { pace, length }) {
  const countDurationMs = COUNT_DURATIONS_MS[pace];
  const phases = listLoopPhases(technique, length, countDurationMs);
  const loopDurationMs = phases.at(-1).endMs;
  const cyclesPerLoop = phases.at(-1).cycleIndex + 1;
  const loopCount = {
    minute: Math.round((length * MINUTE_MS) / loopDurationMs),
    round: length,
    repetition: 1,
  }[technique.lengthUnit];
  return {
    technique,
    isRescue: false,
    phases,
    countDurationMs,
    loopDurationMs,
    cyclesPerLoop,
    cycleCount: loopCount * cyclesPerLoop,
    durationMs: loopCount * loopDurationMs,
  };
}

/** The plan of "Short of breath?": the default pace and no end. */
export function createRescuePlan(technique) {
  return {
    ...createSessionPlan(technique, { pace: DEFAULT_PACE, length: Infinity }),
    isRescue: true,
  };
}

/** Returns the phase, count and cycle at `elapsedMs`. Past the end, it returns the last count. */
export function getSessionPosition(plan, elapsedMs) {
  const sessionMs = Math.min(elapsedMs, plan.durationMs - 1);
  const loopIndex = Math.floor(sessionMs / plan.loopDurationMs);
  const loopStartMs = loopIndex * plan.loopDurationMs;
  const phase = plan.phases.find(
    ({ endMs }) => sessionMs < loopStartMs + endMs,
  );
  const phaseStartMs = loopStartMs + phase.startMs;
  return {
    phase,
    phaseStartMs,
    phaseEndMs: loopStartMs + phase.endMs,
    countNumber:
      Math.floor((sessionMs - phaseStartMs) / plan.countDurationMs) + 1,
    cycleNumber: loopIndex * plan.cyclesPerLoop + phase.cycleIndex + 1,
  };
}

/** Only whole cycles count. A rescue session has no end to reach, so one cycle completes it. */
export function getSessionResult(plan, elapsedMs) {
  const hasReachedEnd = elapsedMs >= plan.durationMs;
  const cycles = hasReachedEnd
    ? plan.cycleCount
    : getSessionPosition(plan, elapsedMs).cycleNumber - 1;
  return {
    durationSeconds: Math.floor(Math.min(elapsedMs, plan.durationMs) / 1000),
    cycles,
    completed: plan.isRescue ? cycles > 0 : hasReachedEnd,
  };
}

export function createSessionRecord({ id, startedAt, plan, elapsedMs }) {
  return {
    id,
    technique: plan.technique.id,
    isRescue: plan.isRescue,
    startedAt,
    localDate: getLocalDate(startedAt),
    localTime: getLocalTime(startedAt),
    ...getSessionResult(plan, elapsedMs),
  };
}
