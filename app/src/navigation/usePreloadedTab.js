import { useEffect } from 'react';
import { useDrawAhead } from '../hooks/useDrawAhead.js';
import { useReadyScreen } from './LaterScreens.js';
import { FIRST_SCREENS } from './routes.js';

/** Draws a tab while the athlete reads Today, so that it opens at once. */
export function usePreloadedTab(name, navigation) {
  const isDue = useDrawAhead(Boolean(useReadyScreen(FIRST_SCREENS[name])));
  useEffect(() => {
    if (isDue) navigation.preload(name);
  }, [isDue, name, navigation]);
}
