import { findRecentBloodEntry, getColorFinding } from '../sputum';

const startDate = '2027-03-08';

describe('getColorFinding', () => {
  test.each(['yellow', 'green', 'brown'])(
    'reports a first entry that is %s',
    color => {
      expect(getColorFinding(color, null)).toEqual({ kind: 'first', color });
    },
  );

  test.each(['clear', 'white'])(
    'returns null for a first entry that is %s',
    color => {
      expect(getColorFinding(color, null)).toBeNull();
    },
  );

  test.each([
    ['white', 'green'],
    ['green', 'white'],
    ['clear', 'white'],
  ])('reports a change from %s to %s', (previousColor, color) => {
    expect(getColorFinding(color, { color: previousColor, startDate })).toEqual(
      { kind: 'changed', color, previousColor },
    );
  });

  test('reports the start date when green continues', () => {
    expect(getColorFinding('green', { color: 'green', startDate })).toEqual({
      kind: 'continued',
      color: 'green',
      startDate,
    });
  });

  test('returns null when white continues', () => {
    expect(getColorFinding('white', { color: 'white', startDate })).toBeNull();
  });
});

describe('findRecentBloodEntry', () => {
  const entry = { localDate: '2027-03-04', blood: true };

  test('returns an entry that is 6 days old', () => {
    expect(findRecentBloodEntry([entry], '2027-03-10')).toBe(entry);
  });

  test('ignores an entry that is 7 days old', () => {
    expect(findRecentBloodEntry([entry], '2027-03-11')).toBeUndefined();
  });
});
