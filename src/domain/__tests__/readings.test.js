import * as v from 'valibot';
import { getInstant } from '../dates';
import {
  createReadingFormSchema,
  isCriticalValue,
  isLowSpo2,
  isPartialValue,
  PULSE_LIMITS,
  SPO2_LIMITS,
  stepFlow,
} from '../readings';

const LIMITS = { spo2: SPO2_LIMITS, pulse: PULSE_LIMITS };

function parseForm(overrides) {
  return v.safeParse(
    createReadingFormSchema(getInstant('2027-03-10', '09:00')),
    {
      spo2: '93',
      pulse: '',
      onOxygen: true,
      o2Flow: '',
      symptoms: [],
      localDate: '2027-03-10',
      localTime: '09:00',
      ...overrides,
    },
  );
}

function listMessages(overrides) {
  return parseForm(overrides).issues?.map(issue => issue.message) ?? [];
}

describe('createReadingFormSchema', () => {
  test.each(['2,5', '2.5', ' 2.5 '])('parses o2Flow "%s" as 2.5', o2Flow => {
    expect(parseForm({ o2Flow })).toMatchObject({
      success: true,
      output: { o2Flow: 2.5 },
    });
  });

  test.each(['2.3', '15.5', '-1'])('rejects o2Flow "%s"', o2Flow => {
    expect(listMessages({ o2Flow })).toEqual([
      'Enter a number from 0 to 15, in steps of 0.5.',
    ]);
  });

  test.each(['101', '92.7', '1e2', '49'])('rejects spo2 "%s"', spo2 => {
    expect(listMessages({ spo2 })).toEqual(['Enter a number from 50 to 100.']);
  });

  test.each(['29', '221', '80.5'])('rejects pulse "%s"', pulse => {
    expect(listMessages({ pulse })).toEqual(['Enter a number from 30 to 220.']);
  });

  test.each([
    ['spo2', 50],
    ['spo2', 100],
    ['pulse', 30],
    ['pulse', 220],
    ['o2Flow', 0],
    ['o2Flow', 15],
  ])('accepts %s at its limit of %d', (name, value) => {
    expect(parseForm({ [name]: String(value) })).toMatchObject({
      success: true,
      output: { [name]: value },
    });
  });

  test('ignores o2Flow when onOxygen is false', () => {
    expect(parseForm({ onOxygen: false, o2Flow: '2.3' })).toMatchObject({
      success: true,
      output: { o2Flow: null },
    });
  });

  test('requires an answer for onOxygen', () => {
    expect(listMessages({ onOxygen: null })).toEqual([
      'To save, say if you were on oxygen.',
    ]);
  });

  test('rejects a reading with no value and no symptom', () => {
    expect(listMessages({ spo2: '' })).toEqual([
      'Add an oxygen level, a pulse or a symptom.',
    ]);
  });

  test('accepts a reading with only a symptom', () => {
    expect(listMessages({ spo2: '', symptoms: ['cough'] })).toEqual([]);
  });

  test('rejects a time after now', () => {
    expect(listMessages({ localTime: '09:01' })).toEqual([
      'Choose a time that is not in the future.',
    ]);
  });
});

test.each([
  [87, true],
  [88, false],
  [null, false],
])('isLowSpo2(%s) returns %s', (spo2, expected) => {
  expect(isLowSpo2(spo2)).toBe(expected);
});

test.each([
  ['spo2', '48', true],
  ['spo2', '9', false],
  ['spo2', '101', false],
  ['pulse', '25', true],
  ['pulse', '230', true],
  ['pulse', '', false],
])('isCriticalValue for %s "%s" returns %s', (name, text, expected) => {
  expect(isCriticalValue(text, LIMITS[name])).toBe(expected);
});

test.each([
  ['spo2', '9', true],
  ['spo2', '10', true],
  ['spo2', '48', false],
  ['pulse', '22', true],
  ['pulse', '25', false],
])('isPartialValue for %s "%s" returns %s', (name, text, expected) => {
  expect(isPartialValue(text, LIMITS[name])).toBe(expected);
});

test.each([
  ['', 1, '0.5'],
  ['2', 1, '2.5'],
  ['2,5', -1, '2'],
  ['2.3', 1, '2.5'],
  ['2.3', -1, '2'],
  ['0', -1, '0'],
  ['15', 1, '15'],
  ['40', -1, '15'],
])('stepFlow("%s", %d) returns "%s"', (text, direction, expected) => {
  expect(stepFlow(text, direction)).toBe(expected);
});
