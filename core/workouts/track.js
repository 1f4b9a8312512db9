import { memoize } from 'es-toolkit';
import { thresholdsOn } from '../zones/thresholds.js';

const SHARES_OF_THRESHOLD = { Z3: 0.91, Z4: 0.975, Z5: 1.06 };
const ROUNDED_TO_S = 10;

const estimatedMps = memoize(level => thresholdsOn([], '2000-01-01', { level }).runSpeedMps);

/** The time that a run's repeats by distance take at a tested speed, or else at a level's. */
export const trackFor = ({ level, runSpeedMps = estimatedMps(level) }) => ({
  measure({ distance }, zone) {
    const seconds = distance / (runSpeedMps * SHARES_OF_THRESHOLD[zone]);
    return { distanceM: distance, durationS: Math.round(seconds / ROUNDED_TO_S) * ROUNDED_TO_S };
  },
});
