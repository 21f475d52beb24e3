import * as v from 'valibot';
import { getTechnique } from '../../content/techniques';
import {
  getTechniqueSettings,
  techniqueSettingsSchema,
} from '../techniqueSettings';

const huffCough = getTechnique('huffCough');

describe('getTechniqueSettings', () => {
  test('returns the defaults when only another technique has settings', () => {
    expect(
      getTechniqueSettings(huffCough, { paced: { pace: 'slow', length: 1 } }),
    ).toEqual({ pace: 'medium', length: 2 });
  });

  test('returns the stored settings', () => {
    const settings = { pace: 'slow', length: 3 };
    expect(getTechniqueSettings(huffCough, { huffCough: settings })).toEqual(
      settings,
    );
  });

  test('replaces a length that the technique does not offer with the default', () => {
    const settings = { pace: 'slow', length: 50 };
    expect(
      getTechniqueSettings(huffCough, { huffCough: settings }).length,
    ).toBe(2);
  });
});

describe('techniqueSettingsSchema', () => {
  test.each([{}, { paced: { pace: 'fast', length: 5 } }])(
    'accepts %j',
    value => {
      expect(v.is(techniqueSettingsSchema, value)).toBe(true);
    },
  );

  test.each([
    null,
    { paced: null },
    { paced: { pace: 'unknown', length: 5 } },
    { paced: { pace: 'fast', length: 0 } },
    { paced: { pace: 'fast' } },
  ])('rejects %j', value => {
    expect(v.is(techniqueSettingsSchema, value)).toBe(false);
  });
});
