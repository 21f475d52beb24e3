import fc from 'fast-check';
import { createBaselineCheckpoint, findBaselineChanges } from '../baseline';
import { addDays } from '../dates';

const TODAY = '2027-03-30';

const repeatValue = (value, dayCount) => Array(dayCount).fill(value);

/** `dailyValues` ends on TODAY. An entry is a value, an array of values, or null for no record. */
function createSamples(metric, dailyValues) {
  return dailyValues.flatMap((values, index) =>
    [values ?? []].flat().map(value => ({
      metric,
      localDate: addDays(TODAY, index + 1 - dailyValues.length),
      value,
    })),
  );
}

/** Returns the baseline of today's change, or null when today has no change. */
function findTodayBaseline(metric, dailyValues, resets = []) {
  const samples = createSamples(metric, dailyValues);
  const [change] = findBaselineChanges(
    { samples, resets, checkpoint: null },
    TODAY,
  );
  return change?.baseline ?? null;
}

describe('baseline window', () => {
  test('needs 7 recorded days', () => {
    expect(
      findTodayBaseline('breathlessness', [...repeatValue(3, 7), 6, 6]),
    ).toBe(3);
  });

  test('has no baseline with 6 recorded days', () => {
    expect(
      findTodayBaseline('breathlessness', [...repeatValue(3, 6), 6, 6]),
    ).toBeNull();
  });

  test('includes the 15th day before today', () => {
    const values = [...repeatValue(3, 7), ...repeatValue(null, 7), 6, 6];
    expect(findTodayBaseline('breathlessness', values)).toBe(3);
  });

  test('excludes the 16th day before today', () => {
    const values = [...repeatValue(3, 7), ...repeatValue(null, 8), 6, 6];
    expect(findTodayBaseline('breathlessness', values)).toBeNull();
  });

  test('uses the median', () => {
    expect(
      findTodayBaseline('breathlessness', [10, 2, 2, 2, 2, 3, 3, 3, 5, 5]),
    ).toBe(2.5);
  });
});

describe('thresholds', () => {
  test.each([
    [5, 5, 3],
    [4, 5, null],
    [5, 4, null],
    [null, 9, null],
  ])(
    'breathlessness %j then %j over a baseline of 3 gives %j',
    (yesterdayValue, todayValue, expectedBaseline) => {
      const values = [...repeatValue(3, 14), yesterdayValue, todayValue];
      expect(findTodayBaseline('breathlessness', values)).toBe(
        expectedBaseline,
      );
    },
  );

  test('does not treat days around an unknown day as consecutive', () => {
    expect(
      findTodayBaseline('breathlessness', [...repeatValue(3, 14), 6, null, 6]),
    ).toBeNull();
  });

  test.each([
    ['rescueUses', 1, 0, false],
    ['rescueUses', 2, 0, true],
    ['rescueUses', 2, 1, false],
    ['rescueUses', 3, 1, true],
    ['rescueUses', 5, 3, false],
    ['rescueUses', 6, 3, true],
    ['spo2RoomAir', 91, 94, false],
    ['spo2RoomAir', 90, 94, true],
    ['spo2OnOxygen', [90, 95], 94, true],
  ])(
    '%s %j over a baseline of %i is a change: %s',
    (metric, value, baseline, isChange) => {
      expect(
        findTodayBaseline(metric, [...repeatValue(baseline, 15), value]),
      ).toBe(isChange ? baseline : null);
    },
  );

  test('counts days and not readings toward the minimum', () => {
    expect(
      findTodayBaseline('spo2RoomAir', [...repeatValue([94, 94], 6), null, 88]),
    ).toBeNull();
  });
});

describe('frozen baseline', () => {
  const LASTING_CHANGE = [...repeatValue(3, 14), ...repeatValue(6, 120)];

  test('is kept while a change lasts 120 days', () => {
    expect(findTodayBaseline('breathlessness', LASTING_CHANGE)).toBe(3);
  });

  test('is kept across unknown days', () => {
    expect(
      findTodayBaseline('breathlessness', [
        ...LASTING_CHANGE,
        ...repeatValue(null, 20),
        6,
      ]),
    ).toBe(3);
  });

  test('is released by a recorded day below the threshold', () => {
    expect(
      findTodayBaseline('breathlessness', [...LASTING_CHANGE, 4, 6]),
    ).toBeNull();
  });
});

describe('reset', () => {
  const createResets = (daysAgo, metric = 'breathlessness') => [
    { metric, localDate: addDays(TODAY, -daysAgo), value: 6 },
  ];

  test.each([0, 1, 2, 8, 20])(
    'reports no change at the accepted value after %i days',
    daysAgo => {
      const values = [...repeatValue(3, 14), ...repeatValue(6, daysAgo + 2)];
      expect(
        findTodayBaseline('breathlessness', values, createResets(daysAgo)),
      ).toBeNull();
    },
  );

  test('compares a further rise with the accepted value', () => {
    expect(
      findTodayBaseline(
        'breathlessness',
        [...repeatValue(3, 14), 6, 6, 8, 8],
        createResets(2),
      ),
    ).toBe(6);
  });

  test('does not apply to another metric', () => {
    expect(
      findTodayBaseline(
        'breathlessness',
        [...repeatValue(3, 14), 6, 6],
        createResets(0, 'rescueUses'),
      ),
    ).toBe(3);
  });
});

test('finds the same changes from a checkpoint and 30 days as from the full history', () => {
  const checkpointDate = addDays(TODAY, -14);
  const runArbitrary = fc.tuple(
    fc.option(fc.nat(10)),
    fc.integer({ min: 1, max: 25 }),
  );
  fc.assert(
    fc.property(fc.array(runArbitrary), runs => {
      const samples = createSamples(
        'breathlessness',
        runs.flatMap(run => repeatValue(...run)),
      );
      const fullHistory = { samples, resets: [], checkpoint: null };
      const boundedHistory = {
        samples: samples.filter(
          sample => sample.localDate > addDays(TODAY, -30),
        ),
        resets: [],
        checkpoint: createBaselineCheckpoint(fullHistory, checkpointDate),
      };
      expect(findBaselineChanges(boundedHistory, checkpointDate)).toEqual(
        findBaselineChanges(fullHistory, checkpointDate),
      );
    }),
  );
});
