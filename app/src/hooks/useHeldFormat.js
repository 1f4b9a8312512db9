import { useState } from 'react';
import { useFormat } from './useFormat.js';

/** While `isHeld`, a form keeps its units: 10 typed as kilometres must not be saved as miles. */
export function useHeldFormat(isHeld) {
  const format = useFormat();
  const [held, setHeld] = useState(format);
  if (!isHeld && held !== format) setHeld(format);
  return held;
}
