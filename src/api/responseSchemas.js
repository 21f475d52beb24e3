import * as v from 'valibot';

export const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

/** An absent or invalid field becomes null. */
export function createLenientSchema(schema) {
  return v.fallback(v.nullish(schema, null), null);
}
