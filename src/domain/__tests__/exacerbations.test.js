import * as v from 'valibot';
import { buildExacerbation } from '../../../test/factories/checkIns';
import {
  countExacerbations,
  createExacerbationFormSchema,
  getExacerbationFormValues,
  getExacerbationYearRange,
} from '../exacerbations';

const schema = createExacerbationFormSchema('2027-03-02');
const VALID_VALUES = getExacerbationFormValues(buildExacerbation());

test.each([
  ['2027-03-30', '2026-03-31'],
  ['2028-02-29', '2027-03-01'],
])('starts the year range that ends on %s on %s', (endDate, startDate) => {
  expect(getExacerbationYearRange(endDate)).toEqual({ startDate, endDate });
});

test('counts each care flag separately', () => {
  const counts = countExacerbations([
    buildExacerbation({ tookSteroids: true, hadHospitalStay: true }),
    buildExacerbation({ tookSteroids: true, tookAntibiotics: true }),
    buildExacerbation(),
  ]);
  expect(counts).toEqual({
    totalCount: 3,
    steroidCount: 2,
    antibioticCount: 1,
    emergencyVisitCount: 0,
    hospitalStayCount: 1,
  });
});

test.each([
  { startDate: null },
  { hasEnded: null },
  { endDate: null },
  { endDate: '2027-02-09' },
  { endDate: '2027-03-03' },
  { startDate: '2027-03-03', hasEnded: false },
])('rejects the form values %j', overrides => {
  expect(v.is(schema, { ...VALID_VALUES, ...overrides })).toBe(false);
});

test('accepts an exacerbation that starts and ends today', () => {
  const dates = { startDate: '2027-03-02', endDate: '2027-03-02' };
  expect(v.is(schema, { ...VALID_VALUES, ...dates })).toBe(true);
});

test('discards endDate when hasEnded is false', () => {
  expect(
    v.parse(schema, { ...VALID_VALUES, hasEnded: false }).endDate,
  ).toBeNull();
});
