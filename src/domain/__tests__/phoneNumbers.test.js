import * as v from 'valibot';
import { getDialUrl, optionalPhoneNumberSchema } from '../phoneNumbers';

test.each([
  ['15', 'tel:15'],
  ['9-1-1', 'tel:911'],
  [' (617) 555-0142 ', 'tel:6175550142'],
  ['617.555.0142 x12', 'tel:6175550142,12'],
  ['617-555-0142, Ext. 12', 'tel:6175550142,12'],
  ['6175550142#12', 'tel:6175550142,12'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['\u202D+1\u00A0617\u2011555\u20130142\u202C', 'tel:+16175550142'],
])('accepts %j and dials %s', (text, expectedUrl) => {
  expect(getDialUrl(v.parse(optionalPhoneNumberSchema, text))).toBe(
    expectedUrl,
  );
});

test.each(['Dr. Lee', '9', 'x12', '911 or 112', '617-555-0142 / 617-555-0143'])(
  'rejects %j',
  text => {
    expect(v.is(optionalPhoneNumberSchema, text)).toBe(false);
  },
);

test('parses blank text as null', () => {
  expect(v.parse(optionalPhoneNumberSchema, '  ')).toBeNull();
});
