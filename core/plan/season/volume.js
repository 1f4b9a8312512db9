import { range, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import {
  DURATION_STEP_S,
  floorToStepS,
  MIN_SESSION_S,
  roundToStepS,
} from '../../workouts/limits.js';
import { hasQuietDays } from '../goal/athlete.js';
import { hasLongTaper } from '../goal/demands.js';
import { leastWeekS } from '../goal/regulars.js';
import { RECOVERY_WEEK_SHARE, weekLimitS } from '../limits.js';

// A taper day's training as a share of a day in the biggest week, by whole weeks before the race.
const TAPER_SHARES = { short: [0.55, 0.7], long: [0.42, 0.65, 0.8] };
// Race week's short sessions may hold less than that, but below this much the athlete goes stale.
const LEAST_OF_TAPER = 0.7;
const TAPER_SESSION_S = 20 * MINUTE_S;
const EASED_WEEK_SHARE = 0.9;
const TUNE_UP_WEEK_SHARE = 0.8;

export const recoveryWeekS = lastLoadingS => roundToStepS(lastLoadingS * RECOVERY_WEEK_SHARE);

/** A loading week's place on the climb to the peak. */
function climbS({ athlete: { startS }, peakS }, week, { levelS }) {
  if (!levelS) return startS;
  if (week.easesOff && levelS >= peakS) return roundToStepS(levelS * EASED_WEEK_SHARE);
  const evenRiseS = roundToStepS(Math.max(peakS - levelS, 0) / week.rises);
  return Math.min(levelS + evenRiseS, weekLimitS(levelS));
}

/**
 * The climb goes on as `levelS` above a week that a tune-up keeps below it. Later weeks rejoin it
 * as fast as the 10% allows.
 */
function climbingVolume(routine, week, line) {
  const { athlete } = routine;
  const levelS = Math.min(climbS(routine, week, line), athlete.mostWeekS);
  const wantedS = Math.min(levelS, weekLimitS(line.lastLoadingS || athlete.startS));
  // No later loading week is measured against it, so nothing stretches to fill it.
  if (week.kind === 'tuneUp') {
    return { wantedS: roundToStepS(wantedS * TUNE_UP_WEEK_SHARE), leastS: 0, levelS };
  }
  const leastS = Math.min(wantedS, leastWeekS(athlete.plan));
  const isBelow = wantedS < levelS || hasQuietDays(athlete, week);
  return isBelow ? { wantedS, leastS, levelS } : { wantedS, leastS };
}

/** It rounds up where that lets the week keep every session. */
function recoveryS({ plan }, lastLoadingS) {
  const allSessionsS = plan.sessionsPerWeek * MIN_SESSION_S;
  const roundedUpS = floorToStepS(lastLoadingS * RECOVERY_WEEK_SHARE + DURATION_STEP_S);
  return roundedUpS === allSessionsS ? roundedUpS : recoveryWeekS(lastLoadingS);
}

function taperS({ plan, raceDay, firstDay }, { monday }, biggestS) {
  const shares = TAPER_SHARES[hasLongTaper(plan) ? 'long' : 'short'];
  const days = range(Math.max(monday, firstDay), Math.min(monday + 7, raceDay));
  const share = sumBy(days, day => shares[Math.floor((raceDay - day) / 7)]) / 7;
  return Math.max(roundToStepS(biggestS * share), MIN_SESSION_S);
}

/**
 * A week's volume, on the season's line. It gets `wantedS` if its
 * sessions hold that comfortably, and they stretch as far as is safe to reach `leastS`. It has
 * fewer sessions if they would average less than `leastMeanS`.
 */
export function growingVolume(routine, week, line) {
  const { athlete } = routine;
  const { startS, firstDay, mostWeekS } = athlete;
  if (week.kind === 'taper') {
    const wantedS = taperS(athlete, week, Math.min(line.biggestS || startS, mostWeekS));
    return { wantedS, leastS: roundToStepS(wantedS * LEAST_OF_TAPER), leastMeanS: TAPER_SESSION_S };
  }
  if (week.number === 0) {
    const shareS = roundToStepS((startS * (week.monday + 7 - firstDay)) / 7);
    return { wantedS: Math.max(shareS, MIN_SESSION_S), leastS: 0 };
  }
  if (week.kind === 'recovery') {
    const wantedS = recoveryS(athlete, Math.min(line.lastLoadingS || startS, mostWeekS));
    // No later week climbs from this one, so the days around a race need not fill it.
    return { wantedS, leastS: hasQuietDays(athlete, week) ? 0 : wantedS };
  }
  return climbingVolume(routine, week, line);
}
