import { limitAsync } from 'es-toolkit';
import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from '../store/pacing.js';

const nextIdleTurn = limitAsync(whenIdle, 1);

/** Turns true when it is time to draw something that waits out of sight: one at a time, when idle. */
export function useDrawAhead(isReady = true) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    if (isReady) nextIdleTurn().then(() => startTransition(() => setIsDue(true)));
  }, [isReady]);
  return isDue;
}
