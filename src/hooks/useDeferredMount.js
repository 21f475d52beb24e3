import { useDeferredValue } from 'react';

/** Returns false in the first render and true from a second one, so that the first answers a tap sooner. */
export function useDeferredMount() {
  return useDeferredValue(true, false);
}
