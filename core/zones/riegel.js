// Riegel's rule: a best time grows with distance to the power of 1.06.
// Threshold pace is the pace of a race that lasts one hour.
import { HOUR_S } from '../calendar/index.js';

const FATIGUE_EXPONENT = 1.06;

export const runTimeAtThresholdS = (distanceM, thresholdMps) =>
  HOUR_S * (distanceM / (thresholdMps * HOUR_S)) ** FATIGUE_EXPONENT;

export const thresholdOfRunMps = (distanceM, durationS) =>
  (distanceM * (HOUR_S / durationS) ** (1 / FATIGUE_EXPONENT)) / HOUR_S;
