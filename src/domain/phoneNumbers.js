/** Phone numbers are stored as typed, and reduced to digits only for the dialer. */
import * as v from 'valibot';

export const US_EMERGENCY_NUMBER = '911';

const MAX_PHONE_LENGTH = 40;
const PHONE_MESSAGE = 'Enter one phone number, using digits.';
const EXTENSION_MARKER_PATTERN = /(?:extension|ext|x|[#,;])+/gi;
// Includes the typographic dashes and the direction marks of a number pasted from Contacts.
const SEPARATOR_PATTERN = /[\s().:/\-\u200E-\u2015\u202A-\u202E]/g;
// The "(0)" of "+44 (0)20" is not dialed after a country code.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;
const DIAL_STRING_PATTERN = /^\+?\d{2,15}(,\d{1,8})?$/;

/** A comma, which dialers treat as a pause, precedes the extension. */
function getDialString(phoneNumber) {
  return phoneNumber
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(EXTENSION_MARKER_PATTERN, ',');
}

export function getDialUrl(phoneNumber) {
  return `tel:${getDialString(phoneNumber)}`;
}

export const phoneNumberSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_PHONE_LENGTH, PHONE_MESSAGE),
  v.check(text => DIAL_STRING_PATTERN.test(getDialString(text)), PHONE_MESSAGE),
);

/** Blank text becomes null. */
export const optionalPhoneNumberSchema = v.pipe(
  v.string(),
  v.transform(text => text.trim() || null),
  v.nullable(phoneNumberSchema),
);
