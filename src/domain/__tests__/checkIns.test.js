import * as v from 'valibot';
import {
  calculateCheckInZone,
  createCheckInFormSchema,
  getCheckInFormValues,
} from '../checkIns';

const UNANSWERED_VALUES = getCheckInFormValues(null, false);
const YELLOW_VALUES = {
  ...UNANSWERED_VALUES,
  breathlessness: 6,
  sputumChange: 'none',
  energy: 3,
  sleep: 3,
};

describe('calculateCheckInZone', () => {
  test.each([
    [4, 'some', 'green'],
    [5, 'none', 'yellow'],
    [0, 'lots', 'yellow'],
    [7, 'lots', 'yellow'],
    [8, 'none', 'red'],
  ])(
    'maps breathlessness %i and sputumChange %s to %s',
    (breathlessness, sputumChange, expectedZone) => {
      expect(calculateCheckInZone({ breathlessness, sputumChange })).toBe(
        expectedZone,
      );
    },
  );
});

describe('createCheckInFormSchema', () => {
  test('rejects an untouched form', () => {
    expect(v.is(createCheckInFormSchema('green'), UNANSWERED_VALUES)).toBe(
      false,
    );
  });

  test('requires isCorrection when earlierZone is more severe', () => {
    expect(v.is(createCheckInFormSchema('red'), YELLOW_VALUES)).toBe(false);
  });

  test('does not require isCorrection when earlierZone is equal', () => {
    expect(v.is(createCheckInFormSchema('yellow'), YELLOW_VALUES)).toBe(true);
  });
});
