import {
  getTimeFraction,
  getValueFraction,
  listAxisTicks,
  splitAtGaps,
} from '../charts';

describe('getTimeFraction', () => {
  const range = { startDate: '2027-03-13', endDate: '2027-03-16' };

  test('is proportional to wall-clock time across a daylight saving change', () => {
    expect(
      getTimeFraction({ localDate: '2027-03-15', localTime: '06:00' }, range),
    ).toBe(2.25 / 4);
  });

  test('centers a point without localTime in its day', () => {
    expect(getTimeFraction({ localDate: '2027-03-13' }, range)).toBe(0.5 / 4);
  });
});

test('getValueFraction is linear between the first and last tick', () => {
  expect(getValueFraction(88, [84, 92, 100])).toBe(0.25);
});

describe('listAxisTicks', () => {
  const axis = { min: 60, max: 100, steps: [10, 20, 40] };

  test('covers min and max when the values lie between them', () => {
    expect(listAxisTicks([72, 80], axis)).toEqual([60, 70, 80, 90, 100]);
  });

  test('widens the step to cover outlying values', () => {
    expect(listAxisTicks([30, 220], axis)).toEqual([
      20, 60, 100, 140, 180, 220,
    ]);
  });
});

test('splitAtGaps starts a segment after a day without points', () => {
  const points = ['2027-03-01', '2027-03-01', '2027-03-02', '2027-03-04'].map(
    localDate => ({ localDate }),
  );
  expect(splitAtGaps(points)).toEqual([points.slice(0, 3), points.slice(3)]);
});
