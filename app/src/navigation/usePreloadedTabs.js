import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectHasAllRecords } from '../store/records/selectors.js';

const STEP_MS = 700;

/** Draws the other tabs one by one while the athlete reads Today, so that each opens at once. */
export function usePreloadedTabs(navigation) {
  const hasAllRecords = useSelector(selectHasAllRecords);
  useEffect(() => {
    if (!hasAllRecords) return undefined;
    const [, ...others] = navigation.getState().routeNames;
    const timers = others.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * STEP_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation, hasAllRecords]);
}
