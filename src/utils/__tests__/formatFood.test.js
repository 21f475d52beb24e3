import { formatNutrientAmount } from '../formatFood';

test.each([
  [null, 'g', 'Not listed'],
  [0, 'g', '0 g'],
  [0.004, 'g', 'Under 0.01 g'],
  [0.374, 'g', '0.37 g'],
  [9.62, 'g', '9.6 g'],
  [0.4, 'mg', 'Under 1 mg'],
  [365.2, 'kcal', '365 kcal'],
])(
  'formatNutrientAmount formats %s %s as "%s"',
  (amount, unit, expectedText) => {
    expect(formatNutrientAmount(amount, unit)).toBe(expectedText);
  },
);
