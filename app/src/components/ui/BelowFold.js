import { Children } from 'react';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame.js';

/** Draws its children, or those `after` the first few, just after the rest of a new screen. */
export function BelowFold({ after = 0, children }) {
  return Children.toArray(children).slice(0, useIsPastFirstFrame() ? Infinity : after);
}
