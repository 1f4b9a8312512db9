import { useDeferredValue } from 'react';

/** What a screen has to be scrolled to. React draws it after the first frame, and lets taps through. */
export function FurtherDown({ children }) {
  return useDeferredValue(true, false) && children;
}
