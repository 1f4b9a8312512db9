import { useDeferredValue } from 'react';

/** Draws its children just after the rest of a new screen, so that the tap doesn't wait for them. */
export function BelowFold({ children }) {
  return useDeferredValue(true, false) && children;
}
