import { readTimer } from '@tercet/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices.js';

/** Where a timer stands, read again as each of the step's seconds turns. */
export function useReading(timer, steps) {
  const { clock } = useServices();
  const [reading, setReading] = useState(() => readTimer(timer, clock.now().getTime(), steps));

  useEffect(() => {
    let tick;
    function read() {
      const now = readTimer(timer, clock.now().getTime(), steps);
      setReading(now);
      clearTimeout(tick);
      const isInSight = AppState.currentState !== 'background';
      if (isInSight && !now.isPaused) tick = setTimeout(read, 1000 - (now.inStepMs % 1000));
    }
    read();
    const unsubscribe = clock.subscribe(read);
    const appState = AppState.addEventListener('change', read);
    return () => {
      appState.remove();
      clearTimeout(tick);
      unsubscribe();
    };
  }, [clock, timer, steps]);

  return reading;
}
