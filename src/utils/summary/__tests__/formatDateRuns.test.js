import { formatDateRuns } from '../formatDateRuns';

it.each([
  [[], ''],
  [['2027-03-06'], 'Mar 6'],
  [['2027-03-06', '2027-03-07', '2027-03-08', '2027-03-29'], 'Mar 6–8, 29'],
  [['2027-03-29', '2027-04-02'], 'Mar 29, Apr 2'],
  [['2026-12-31', '2027-01-01', '2027-01-05'], 'Dec 31–Jan 1, 5'],
])('formats %j as "%s"', (localDates, expectedText) => {
  expect(formatDateRuns(localDates)).toBe(expectedText);
});
