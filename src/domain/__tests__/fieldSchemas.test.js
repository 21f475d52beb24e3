import fc from 'fast-check';
import * as v from 'valibot';
import { createNumberSchema, createOptionalTextSchema } from '../fieldSchemas';

const MESSAGE = 'Enter a number from 0 to 2000.';
const numberSchema = createNumberSchema({ min: 0, max: 2000, step: 0.5 });

test.each([
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['.5', 0.5],
  ['2.', 2],
  ['007', 7],
  ['  ', null],
])('a number schema reads %j as %j', (text, expected) => {
  expect(v.parse(numberSchema, text)).toBe(expected);
});

test.each(['2.3', '-1', '1e2', '0x10', '1,000', '1 2', 'Infinity', '2000.5'])(
  'a number schema refuses %j',
  text => {
    expect(() => v.parse(numberSchema, text)).toThrow(MESSAGE);
  },
);

test('a number schema returns a valid value or its message for any text', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[\d., -]{0,6}$/),
  );
  const isValidResult = ({ output, issues }) =>
    issues
      ? issues[0].message === MESSAGE
      : output === null ||
        (output >= 0 && output <= 2000 && output % 0.5 === 0);
  fc.assert(
    fc.property(textArbitrary, text =>
      isValidResult(v.safeParse(numberSchema, text)),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a text schema refuses text over its limit', () => {
  expect(() => v.parse(createOptionalTextSchema(3), 'abcd')).toThrow(
    'Use 3 characters or fewer.',
  );
});
