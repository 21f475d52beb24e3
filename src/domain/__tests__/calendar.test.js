import {
  addMonths,
  createCalendarDays,
  getDefaultDate,
  getMonthRange,
  listDayMarks,
} from '../calendar';

const RANGE = { startDate: '2027-03-28', endDate: '2027-03-31' };
const TODAY = '2027-03-30';
const NO_RECORDS = {
  appointments: [],
  exacerbations: [],
  checkIns: [],
  readings: [],
  sputumEntries: [],
};

function listRangeMarks(records) {
  return createCalendarDays({ ...NO_RECORDS, ...records }, RANGE, TODAY).map(
    listDayMarks,
  );
}

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it('does not skip February when adding a month to 01-31', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it.each([
  ['2027-03-05', TODAY],
  ['2027-04-30', '2027-04-01'],
])('in the month of %s selects %s', (localDate, expectedDate) => {
  expect(getDefaultDate(localDate, TODAY)).toBe(expectedDate);
});

it('marks a check-in with its peak zone', () => {
  const checkIns = [
    { localDate: '2027-03-28', zone: 'yellow', peakZone: 'red' },
  ];
  expect(listRangeMarks({ checkIns })).toEqual([['red'], [], [], []]);
});

it('marks the first and the last day of an exacerbation', () => {
  const exacerbations = [{ startDate: '2027-03-28', endDate: '2027-03-29' }];
  expect(listRangeMarks({ exacerbations })).toEqual([
    ['exacerbation'],
    ['exacerbation'],
    [],
    [],
  ]);
});

it('marks an ongoing exacerbation through today only', () => {
  const exacerbations = [{ startDate: '2027-03-29', endDate: null }];
  expect(listRangeMarks({ exacerbations })).toEqual([
    [],
    ['exacerbation'],
    ['exacerbation'],
    [],
  ]);
});
