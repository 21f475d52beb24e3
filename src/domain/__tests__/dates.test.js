import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getInstant,
  getLocalDate,
  getLocalTime,
  getTrailingRange,
  getWeekday,
  listDates,
} from '../dates';

const YEAR_DATES = listDates({
  startDate: '2027-01-01',
  endDate: '2027-12-31',
});

describe.each([
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Australia/Sydney',
])('in %s', timeZone => {
  beforeEach(() => global.setTimeZone(timeZone));

  test.each(['00:00', '08:00', '23:59'])(
    'getInstant keeps every date of the year at %s',
    localTime => {
      const instants = YEAR_DATES.map(localDate =>
        getInstant(localDate, localTime),
      );
      expect(
        instants.map(instant => [getLocalDate(instant), getLocalTime(instant)]),
      ).toEqual(YEAR_DATES.map(localDate => [localDate, localTime]));
    },
  );

  test('countDaysBetween inverts addDays', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...YEAR_DATES),
        fc.integer({ min: -4000, max: 4000 }),
        (localDate, dayCount) =>
          countDaysBetween(localDate, addDays(localDate, dayCount)) ===
          dayCount,
      ),
      { seed: 1 },
    );
  });

  test('getWeekday returns 0 for a Sunday', () => {
    expect(getWeekday('2027-03-14')).toBe(0);
  });

  test('getTrailingRange includes endDate in its count', () => {
    expect(getTrailingRange('2027-03-30', 30)).toEqual({
      startDate: '2027-03-01',
      endDate: '2027-03-30',
    });
  });
});
