import { formatTime } from '../formatTime';

test.each([
  ['00:00', '12:00\u00A0AM'],
  ['08:05', '8:05\u00A0AM'],
  ['11:59', '11:59\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:59', '11:59\u00A0PM'],
])('formats %s as %s on a 12-hour clock', (localTime, expectedText) => {
  expect(formatTime(localTime, false)).toBe(expectedText);
});

test('keeps the time on a 24-hour clock', () => {
  expect(formatTime('20:05', true)).toBe('20:05');
});
