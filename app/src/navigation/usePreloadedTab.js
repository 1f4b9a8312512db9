import { useEffect } from 'react';
import { useReadyScreen } from './LaterScreens.js';
import { FIRST_SCREENS } from './routes.js';

/** Draws a tab while the athlete reads Today, so that it opens at once. */
export function usePreloadedTab(name, navigation) {
  const isReady = Boolean(useReadyScreen(FIRST_SCREENS[name]));
  useEffect(() => {
    if (isReady) navigation.preload(name);
  }, [isReady, name, navigation]);
}
