import { getInstant } from '../dates';
import { getSkyPhase } from '../sky';

test.each([
  ['04:59', 'night'],
  ['05:00', 'sunrise'],
  ['10:59', 'sunrise'],
  ['11:00', 'day'],
  ['17:59', 'day'],
  ['18:00', 'night'],
])('getSkyPhase at %s returns %s', (localTime, expectedPhase) => {
  expect(getSkyPhase(getInstant('2027-03-02', localTime))).toBe(expectedPhase);
});
