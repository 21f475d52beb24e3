import * as v from 'valibot';
import { createOptionalTextSchema, MAX_NAME_LENGTH } from './fieldSchemas';

export const displayNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);

/** A ZIP or ZIP+4 becomes its first five digits; blank text becomes null. */
export const zipSchema = v.pipe(
  v.string(),
  v.transform(text => text.replace(/\s/g, '')),
  v.regex(/^(\d{5}(-?\d{4})?)?$/, 'Enter a ZIP code with 5 digits.'),
  v.transform(text => text.slice(0, 5) || null),
);
