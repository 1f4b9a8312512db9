import { MINUTE_S, weekdayOf } from '../calendar/index.js';
import { floorToStepS } from '../workouts/limits.js';

export const RACE_WEEKS_AHEAD = { min: 4, max: 52 };
export const SESSIONS_PER_WEEK = { min: 3, max: 12 };
export const WEEKLY_HOURS = { min: 0, max: 30 };
export const MAX_SESSIONS_PER_DAY = 2;
export const HARD_GAP_DAYS = 2;
export const MAX_WEEKLY_GROWTH = 1.1;
export const RECOVERY_WEEK_SHARE = 0.7;
export const VOLUME_TOLERANCE = 0.05;
export const RUN_LOOKBACK_DAYS = 30;
export const QUIET_DAYS_BEFORE_TUNE_UP = 3;

/** A loading week has at least this much time for each of its sessions. */
export const WORTHWHILE_SESSION_S = 25 * MINUTE_S;

/** The longest run allowed after a longest recent run of `longestS`. */
export const runLimitS = longestS =>
  floorToStepS(Math.max(1.1 * longestS, longestS + 5 * MINUTE_S));

export const weekdayLimitS = (plan, weekday) => (plan.dayMinutes?.[weekday] ?? Infinity) * MINUTE_S;
export const dayLimitS = (plan, date) => weekdayLimitS(plan, weekdayOf(date));
