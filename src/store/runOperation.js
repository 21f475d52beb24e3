import { miniSerializeError } from '@reduxjs/toolkit';

/** An endpoint's `query` returns an operation: a function of the app's services. */
export async function runOperation(operation, { extra: services }) {
  try {
    return { data: (await operation(services)) ?? null };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
}
