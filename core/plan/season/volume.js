import { range, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, MIN_SESSION_S, roundToStepS } from '../../workouts/limits.js';
import { hasLongTaper } from '../goal/demands.js';
import { MAX_WEEKLY_GROWTH, RECOVERY_WEEK_SHARE, WORTHWHILE_SESSION_S } from '../limits.js';

// A taper day's training as a share of a day in the biggest week, by whole weeks before the race.
const TAPER_SHARES = { short: [0.55, 0.7], long: [0.42, 0.65, 0.8] };
// Race week's short sessions may hold less than that, but below this much the athlete goes stale.
const LEAST_OF_TAPER = 0.7;
const TAPER_SESSION_S = 20 * MINUTE_S;
const EASED_WEEK_SHARE = 0.9;

export const growthLimitS = lastLoadingS => floorToStepS(lastLoadingS * MAX_WEEKLY_GROWTH);
export const recoveryWeekS = lastLoadingS => roundToStepS(lastLoadingS * RECOVERY_WEEK_SHARE);

function loadingS({ startS }, week, { peakS, lastLoadingS }) {
  if (!lastLoadingS) return startS;
  if (week.easesOff && lastLoadingS >= peakS) return roundToStepS(lastLoadingS * EASED_WEEK_SHARE);
  const evenRiseS = roundToStepS(Math.max(peakS - lastLoadingS, 0) / week.rises);
  return Math.min(lastLoadingS + evenRiseS, growthLimitS(lastLoadingS));
}

function taperS({ plan, raceDay, firstDay }, { monday }, biggestS) {
  const shares = TAPER_SHARES[hasLongTaper(plan) ? 'long' : 'short'];
  const days = range(Math.max(monday, firstDay), Math.min(monday + 7, raceDay));
  const share = sumBy(days, day => shares[Math.floor((raceDay - day) / 7)]) / 7;
  return Math.max(roundToStepS(biggestS * share), MIN_SESSION_S);
}

/**
 * A week's volume, from the weeks as they were really planned before it. It gets `wantedS` if its
 * sessions hold that comfortably, and they stretch as far as is safe to reach `leastS`. It has
 * fewer sessions if they would average less than `leastMeanS`.
 */
export function growingVolume(athlete, week, history) {
  const { startS, firstDay, plan, tuneUpDays } = athlete;
  if (week.kind === 'taper') {
    const wantedS = taperS(athlete, week, history.biggestS || startS);
    return { wantedS, leastS: roundToStepS(wantedS * LEAST_OF_TAPER), leastMeanS: TAPER_SESSION_S };
  }
  if (week.age === 0) {
    const shareS = roundToStepS((startS * (week.monday + 7 - firstDay)) / 7);
    return { wantedS: Math.max(shareS, MIN_SESSION_S), leastS: 0 };
  }
  const hasTuneUp = tuneUpDays.some(day => day >= week.monday && day < week.monday + 7);
  if (week.kind === 'recovery') {
    const wantedS = recoveryWeekS(history.lastLoadingS || startS);
    // No later week climbs from this one, so the days around a race need not fill it.
    return { wantedS, leastS: hasTuneUp ? 0 : wantedS };
  }
  const wantedS = loadingS(athlete, week, history);
  if (hasTuneUp) {
    const easedS = roundToStepS(wantedS * EASED_WEEK_SHARE);
    return { wantedS: easedS, leastS: roundToStepS(easedS * EASED_WEEK_SHARE), stretch: 'gradual' };
  }
  return { wantedS, leastS: Math.min(wantedS, plan.sessionsPerWeek * WORTHWHILE_SESSION_S) };
}
