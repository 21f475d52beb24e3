import { useDeferredValue } from 'react';

/**
 * Returns false in the first render and true from a second one, so that the first answers a tap
 * sooner. Without `isEnabled`, it returns true at once.
 */
export function useDeferredMount(isEnabled = true) {
  return useDeferredValue(true, !isEnabled);
}
