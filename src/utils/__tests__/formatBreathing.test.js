import { formatSessionResult, formatSessionTitle } from '../formatBreathing';

test.each([
  ['pursedLip', 1, 7, '1 breath in 7 sec'],
  ['pursedLip', 20, 120, '20 breaths in 2 min'],
  ['huffCough', 2, 190, '2 rounds in 3 min 10 sec'],
  ['seatedMovement', 0, 25, '25 sec'],
])(
  'formatSessionResult formats %s with %i cycles in %i s',
  (technique, cycles, durationSeconds, expected) => {
    const text = formatSessionResult({ technique, cycles, durationSeconds });
    expect(text.replaceAll('\u00A0', ' ')).toBe(expected);
  },
);

test.each([
  [false, 'Pursed-lip breathing'],
  [true, 'Short of breath'],
])('formatSessionTitle with isRescue=%s returns %s', (isRescue, expected) => {
  expect(formatSessionTitle({ technique: 'pursedLip', isRescue })).toBe(
    expected,
  );
});
