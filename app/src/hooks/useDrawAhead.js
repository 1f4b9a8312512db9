import { limitAsync } from 'es-toolkit';
import { startTransition, useEffect, useState } from 'react';
import { nextTouch, whenIdle } from '../store/pacing.js';

const nextIdleTurn = limitAsync(whenIdle, 1);

/**
 * Whether to draw something: at once when it `isShown`, and otherwise in an idle moment of its own.
 * A finger calls off a drawing that is under way, until a later turn.
 */
export function useDrawAhead(isShown) {
  const [isDrawn, setIsDrawn] = useState(isShown);
  if (isShown && !isDrawn) setIsDrawn(true);
  useEffect(() => {
    let isWaiting = !isDrawn;
    async function draw() {
      await nextIdleTurn();
      startTransition(() => setIsDrawn(true));
      await nextTouch();
      if (!isWaiting) return;
      setIsDrawn(false);
      draw();
    }
    if (isWaiting) draw();
    return () => {
      isWaiting = false;
    };
  }, [isDrawn]);
  return isDrawn;
}
