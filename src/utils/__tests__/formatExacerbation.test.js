import { formatExacerbationDates } from '../formatExacerbation';

test.each([
  ['2027-03-06', null, 'Since March 6'],
  ['2027-03-06', '2027-03-06', 'March 6'],
  ['2027-02-26', '2027-03-02', 'February 26 to March 2'],
  ['2026-11-06', '2026-11-10', 'November 6 to 10, 2026'],
  ['2026-12-30', '2027-01-04', 'December 30, 2026 to January 4, 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatExacerbationDates({ startDate, endDate }, '2027-03-30')).toBe(
    expectedText,
  );
});
