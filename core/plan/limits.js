import { MINUTE_S, weekdayOf } from '../calendar/index.js';
import { floorToStepS } from '../workouts/limits.js';

export const RACE_WEEKS_AHEAD = { min: 4, max: 52 };
export const LONGEST_PLAN_WEEKS = 104;
export const SESSIONS_PER_WEEK = { min: 3, max: 12 };
export const WEEKLY_HOURS = { min: 0, max: 30 };
export const DAY_MINUTES = [30, 45, 60, 75, 90, 120, 150, 180, 240, 300];
export const MAX_SESSIONS_PER_DAY = 2;
export const HARD_GAP_DAYS = 2;
export const MAX_WEEKLY_GROWTH = 1.1;
export const RECOVERY_WEEK_SHARE = 0.7;
export const VOLUME_TOLERANCE = 0.05;
export const QUIET_DAYS_BEFORE_TUNE_UP = 3;

/** A loading week has at least this much time for each of its sessions. */
export const WORTHWHILE_SESSION_S = 25 * MINUTE_S;

/** How far a session may go beyond the longest of the `days` before it. */
export const SESSION_GROWTH = {
  swim: { days: 42, factor: 1.25, plusS: 15 * MINUTE_S, alwaysS: 35 * MINUTE_S },
  bike: { days: 42, factor: 1.25, plusS: 30 * MINUTE_S, alwaysS: 75 * MINUTE_S },
  run: { days: 30, factor: 1.1, plusS: 5 * MINUTE_S, alwaysS: 30 * MINUTE_S },
};

/** A plan builds on the training of so many days before it. */
export const LOOKBACK_DAYS = SESSION_GROWTH.bike.days;

export function sessionLimitS(sport, longestS) {
  const { factor, plusS } = SESSION_GROWTH[sport];
  return floorToStepS(Math.max(factor * longestS, longestS + plusS));
}

export const weekLimitS = lastLoadingS => floorToStepS(lastLoadingS * MAX_WEEKLY_GROWTH);

export const weekdayLimitS = (plan, weekday) => (plan.dayMinutes?.[weekday] ?? Infinity) * MINUTE_S;
export const dayLimitS = (plan, date) => weekdayLimitS(plan, weekdayOf(date));
