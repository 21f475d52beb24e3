import * as v from 'valibot';
import { getInstant, MINUTE_MS } from '../dates';
import {
  calculateQuitProgress,
  calculateSavings,
  createQuitState,
  quitFormSchema,
} from '../quit';

const EXPECTED_OFFSETS = [
  20, 720, 1440, 2880, 4320, 20160, 43200, 394560, 525600, 2629440, 7889760,
];

function getProgress(localDate) {
  return calculateQuitProgress(
    createQuitState({ localDate }),
    getInstant('2027-01-09', '09:00'),
  );
}

describe('calculateQuitProgress', () => {
  test('counts from local midnight when the time is unknown', () => {
    expect(getProgress('2027-01-06')).toMatchObject({
      days: 3,
      hours: 9,
      reachedCount: 5,
    });
  });

  test.each(EXPECTED_OFFSETS.map((offset, index) => [index + 1, offset]))(
    'reaches milestone %d at exactly %d minutes',
    (expectedCount, offsetMinutes) => {
      const countReached = now =>
        calculateQuitProgress({ quitAt: 0 }, now).reachedCount;
      expect(countReached(offsetMinutes * MINUTE_MS - 1)).toBe(
        expectedCount - 1,
      );
      expect(countReached(offsetMinutes * MINUTE_MS)).toBe(expectedCount);
    },
  );

  test('reaches no milestone before quitAt', () => {
    expect(getProgress('2027-01-10')).toMatchObject({
      hasStarted: false,
      elapsedMinutes: 0,
      reachedCount: 0,
    });
  });

  test('has no next milestone after 15 years', () => {
    expect(getProgress('2005-06-01')).toMatchObject({
      reachedCount: 11,
      next: null,
    });
  });

  test('excludes the hour that daylight saving skips', () => {
    const quitState = createQuitState({ localDate: '2027-03-14' });
    expect(
      calculateQuitProgress(quitState, getInstant('2027-03-15')),
    ).toMatchObject({ days: 0, hours: 23 });
  });
});

describe('calculateSavings', () => {
  const tenDayMinutes = 14400;

  test('prices the avoided cigarettes at 20 to a pack', () => {
    expect(
      calculateSavings({ cigarettesPerDay: 10, packPrice: 12 }, tenDayMinutes),
    ).toEqual({ cigaretteCount: 100, savedDollars: 60 });
  });

  test('omits savedDollars without packPrice', () => {
    expect(
      calculateSavings(
        { cigarettesPerDay: 10, packPrice: null },
        tenDayMinutes,
      ),
    ).toEqual({ cigaretteCount: 100, savedDollars: null });
  });

  test('returns null without cigarettesPerDay', () => {
    expect(
      calculateSavings(
        { cigarettesPerDay: null, packPrice: null },
        tenDayMinutes,
      ),
    ).toBeNull();
  });
});

test('quitFormSchema requires cigarettesPerDay with packPrice', () => {
  const { issues } = v.safeParse(quitFormSchema, {
    localDate: '2027-01-06',
    localTime: null,
    cigarettesPerDay: '',
    packPrice: '9.99',
  });
  expect(issues.map(v.getDotPath)).toEqual(['cigarettesPerDay']);
});
