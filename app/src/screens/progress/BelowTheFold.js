import { useDeferredValue } from 'react';

/** Draws its children after the rest of the screen, so that opening it never waits for them. */
export const BelowTheFold = ({ children }) => useDeferredValue(true, false) && children;
