import { getInstant } from '../../domain/dates';
import { createQuitState } from '../../domain/quit';
import { formatQuitStatus, formatRoundedDuration } from '../formatQuit';

test.each([
  ['21:00', '2027-01-10', null, 'Starts in 1 day'],
  ['01:00', '2027-01-14', '23:00', 'Starts in 5 days'],
  ['13:00', '2027-01-09', '18:00', 'Starts in 5 hours'],
  ['17:59', '2027-01-09', '18:00', 'Starts in 1 minute'],
  ['18:00', '2027-01-09', '18:00', '0 minutes smoke-free'],
  ['09:59', '2027-01-09', null, '9 hours smoke-free'],
  ['09:00', '2005-06-01', null, '7,892 days smoke-free'],
])(
  'formatQuitStatus at 2027-01-09 %s for %s %s returns "%s"',
  (currentTime, localDate, localTime, expected) => {
    expect(
      formatQuitStatus(
        createQuitState({ localDate, localTime }),
        getInstant('2027-01-09', currentTime),
      ),
    ).toBe(expected);
  },
);

test.each([
  [59, '59 minutes'],
  [89, '1 hour'],
  [90, '2 hours'],
  [15300, '11 days'],
])('formatRoundedDuration(%d) returns "%s"', (minutes, expected) => {
  expect(formatRoundedDuration(minutes)).toBe(expected);
});
