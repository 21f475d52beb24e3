import * as v from 'valibot';
import { airLocationFormSchema, getAqiCategory } from '../airQuality';

test.each([
  ['good', 0, 50],
  ['moderate', 51, 100],
  ['sensitive', 101, 150],
  ['unhealthy', 151, 200],
  ['veryUnhealthy', 201, 300],
  ['hazardous', 301, 999],
])('getAqiCategory returns %s from %i to %i', (id, lowestAqi, highestAqi) => {
  expect(getAqiCategory(lowestAqi).id).toBe(id);
  expect(getAqiCategory(highestAqi).id).toBe(id);
});

test.each(['02134', ' 02134 ', '02134-1234'])(
  'airLocationFormSchema parses "%s" as 02134',
  zip => {
    expect(
      v.parse(airLocationFormSchema, { useLocation: false, zip }).zip,
    ).toBe('02134');
  },
);
