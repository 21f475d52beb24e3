import fc from 'fast-check';
import { getTechnique, TECHNIQUES } from '../../content/techniques';
import {
  createRescuePlan,
  createSessionPlan,
  createSessionRecord,
  getSessionPosition,
  getSessionResult,
} from '../breathingSession';
import { HOUR_MS } from '../dates';
import { COUNT_DURATIONS_MS } from '../techniqueSettings';

function createPlan(techniqueId, length, pace = 'medium') {
  return createSessionPlan(getTechnique(techniqueId), { pace, length });
}

const oneMinutePlan = createPlan('pursedLip', 1);
const rescuePlan = createRescuePlan(getTechnique('pursedLip'));

describe('createSessionPlan', () => {
  test.each([
    ['slow', 7500],
    ['medium', 6000],
    ['fast', 4800],
  ])('times a pursed-lip cycle at the %s pace as %i ms', (pace, expectedMs) => {
    expect(createPlan('pursedLip', 2, pace).loopDurationMs).toBe(expectedMs);
  });

  test('rounds a length in minutes to whole cycles', () => {
    expect(createPlan('paced', 1, 'fast')).toMatchObject({
      cycleCount: 13,
      durationMs: 62400,
    });
  });

  test('limits huff cough to the chosen number of rounds', () => {
    expect(createPlan('huffCough', 3)).toMatchObject({
      cycleCount: 3,
      durationMs: 285000,
    });
  });

  test('repeats a movement after one preparation phase', () => {
    const instructions = createPlan('seatedMovement', 2)
      .phases.filter(({ stage }) => stage.movementId === 'chestOpener')
      .map(({ instruction }) => instruction);
    expect(instructions).toEqual([
      'Chest opener',
      'Arms wide',
      'Arms down',
      'Arms wide',
      'Arms down',
    ]);
  });
});

describe('getSessionPosition', () => {
  test.each([
    [0, 'inhale', 1, 1],
    [1999, 'inhale', 2, 1],
    [2000, 'exhale', 1, 1],
    [5999, 'exhale', 4, 1],
    [6000, 'inhale', 1, 2],
    [59999, 'exhale', 4, 10],
  ])(
    'at %i ms returns %s, count %i of cycle %i',
    (elapsedMs, kind, countNumber, cycleNumber) => {
      expect(getSessionPosition(oneMinutePlan, elapsedMs)).toMatchObject({
        phase: { kind },
        countNumber,
        cycleNumber,
      });
    },
  );

  test('returns the last count after the end', () => {
    expect(getSessionPosition(oneMinutePlan, HOUR_MS)).toEqual(
      getSessionPosition(oneMinutePlan, 59999),
    );
  });

  test('returns the phase that contains elapsedMs for every technique, pace and length', () => {
    const plans = TECHNIQUES.flatMap(({ id, lengthOptions }) =>
      lengthOptions.flatMap(length =>
        Object.keys(COUNT_DURATIONS_MS).map(pace =>
          createPlan(id, length, pace),
        ),
      ),
    );
    fc.assert(
      fc.property(fc.constantFrom(...plans), fc.nat(), (plan, offsetMs) => {
        const elapsedMs = offsetMs % plan.durationMs;
        const { phaseStartMs, phaseEndMs } = getSessionPosition(
          plan,
          elapsedMs,
        );
        return phaseStartMs <= elapsedMs && elapsedMs < phaseEndMs;
      }),
    );
  });
});

describe('getSessionResult', () => {
  test('returns 10 cycles for 60 s of 2 s in and 4 s out', () => {
    expect(getSessionResult(oneMinutePlan, 60000)).toEqual({
      cycles: 10,
      completed: true,
      durationSeconds: 60,
    });
  });

  test('returns 3 cycles, not completed, at 20 s of a timed session', () => {
    expect(getSessionResult(oneMinutePlan, 20000)).toEqual({
      cycles: 3,
      completed: false,
      durationSeconds: 20,
    });
  });

  test('ignores time past the end of the plan', () => {
    expect(getSessionResult(oneMinutePlan, HOUR_MS)).toEqual(
      getSessionResult(oneMinutePlan, 60000),
    );
  });

  test('counts each finished movement as a cycle', () => {
    expect(
      getSessionResult(createPlan('seatedMovement', 3), 80000).cycles,
    ).toBe(2);
  });

  test.each([
    [5999, false],
    [6000, true],
  ])(
    'at %i ms of a rescue session returns completed=%s',
    (elapsedMs, expected) => {
      expect(getSessionResult(rescuePlan, elapsedMs).completed).toBe(expected);
    },
  );
});

describe('createRescuePlan', () => {
  test('has no countdown and no hold', () => {
    expect(rescuePlan.phases).toMatchObject([
      { kind: 'inhale', startMs: 0, endMs: 2000 },
      { kind: 'exhale', startMs: 2000, endMs: 6000 },
    ]);
  });

  test('has no fixed end', () => {
    expect(getSessionPosition(rescuePlan, 5 * HOUR_MS).cycleNumber).toBe(3001);
  });
});

test('createSessionRecord dates a session that crosses midnight by its start', () => {
  const startedAt = new Date('2027-03-02T23:59:30').getTime();
  expect(
    createSessionRecord({
      id: 'session',
      startedAt,
      plan: oneMinutePlan,
      elapsedMs: 60000,
    }),
  ).toMatchObject({ localDate: '2027-03-02', localTime: '23:59' });
});
