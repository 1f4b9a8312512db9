import { HOUR_S, MINUTE_S } from '../calendar/index.js';

export const DURATION_STEP_S = 5 * MINUTE_S;
export const MIN_SESSION_S = 15 * MINUTE_S;
export const MAX_SESSION_S = {
  swim: 2 * HOUR_S,
  bike: 6 * HOUR_S,
  run: 3 * HOUR_S,
  strength: 45 * MINUTE_S,
};

/** Whoever can't yet swim this far gets no test and no open water. */
export const SAFE_SWIM_M = 400;
/** Whoever runs so long without stopping needs no run/walk. */
export const UNBROKEN_RUN_S = 25 * MINUTE_S;
export const LONGEST_LEARNERS_SWIM_S = 40 * MINUTE_S;

export const roundToStepS = seconds => Math.round(seconds / DURATION_STEP_S) * DURATION_STEP_S;

// Rounding to the second first keeps 1.1 × 3000 from landing just under 3300.
export const floorToStepS = seconds =>
  Math.floor(Math.round(seconds) / DURATION_STEP_S) * DURATION_STEP_S;

export const ceilToStepS = seconds => -floorToStepS(-seconds);

/** The longest that a session may grow. A brick grows by its ride, and keeps its run. */
export const sessionCapS = ({ sport, plannedDurationS }) =>
  sport === 'brick' ? Math.max(MAX_SESSION_S.bike, plannedDurationS) : MAX_SESSION_S[sport];
