/** Schemas that turn typed text into stored values. Their messages are shown to the user. */
import * as v from 'valibot';

export const MAX_NAME_LENGTH = 80;
const MAX_NOTE_LENGTH = 2000;

// At most two decimals, so a thousands separator ("1,000") is never read as a decimal mark.
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

/** Reads a non-negative number with a period or comma as its decimal mark; NaN for other text. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

/** Text to a number from `min` to `max` in multiples of `step`. Blank is null unless `isRequired`. */
export function createNumberSchema({
  min,
  max,
  step = 1,
  isRequired = false,
  message = `Enter a number from ${min} to ${max}.`,
}) {
  const isInRange = number =>
    number >= min &&
    number <= max &&
    Math.round(number * 100) % Math.round(step * 100) === 0;
  return v.pipe(
    v.string(message),
    v.transform(text => (text.trim() === '' ? null : parseDecimal(text))),
    v.check(
      number => (number === null ? !isRequired : isInRange(number)),
      message,
    ),
  );
}

function createTrimmedTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

export function createRequiredTextSchema(message, maxLength = MAX_NAME_LENGTH) {
  return v.pipe(createTrimmedTextSchema(maxLength), v.nonEmpty(message));
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength = MAX_NOTE_LENGTH) {
  return v.pipe(
    createTrimmedTextSchema(maxLength),
    v.transform(text => text || null),
  );
}
