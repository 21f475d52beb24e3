import { useDeferredValue } from 'react';

/** Mounts `children` in a second render, so that the screen around them answers a tap first. */
export function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
