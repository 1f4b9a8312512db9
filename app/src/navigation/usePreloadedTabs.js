import { useEffect } from 'react';
import { useAreScreensReady } from './LaterScreens.js';

const STEP_MS = 700;

/** Draws the other tabs one by one while the athlete reads Today, so that each opens at once. */
export function usePreloadedTabs(navigation) {
  const areReady = useAreScreensReady();
  useEffect(() => {
    if (!areReady) return undefined;
    const [, ...others] = navigation.getState().routeNames;
    const timers = others.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * STEP_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation, areReady]);
}
