// The course of a sport's long session through the season.
import { clamp, lerp } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { RACE_DISTANCES_M } from '../../model/vocabulary.js';
import { floorToStepS } from '../../workouts/limits.js';
import { JOBS } from '../rhythm/jobs.js';
import { isLightWeek } from '../season/phases.js';

const LONGEST_START_SHARES = { swim: 0.7, bike: 0.7, run: 0.55 };
// Long sessions grow faster than the week does, so they start further below their peak.
const LONG_START_EXPONENT = 1.3;
const SHORTEST_LONG_MINUTES = { swim: 30, bike: 50, run: 30 };
const VERY_LONG_MINUTES = { swim: 80, bike: 240, run: 120 };
const LIGHT_WEEK_SHARE = 0.68;
const STEP_BACK_SHARE = 0.85;
const MOST_OF_RACES_LONG = 1.5;
const LEAST_RUNNERS_CLIMB_S = 15 * MINUTE_S;
// The last long session before a long taper.
const LAST_LONG_SHARE = 0.85;

function firstS(plan, sport, { targetS, recentS, shareOfPeak }) {
  // A runner's hours are all running, so they tell the long run well enough.
  const isKnown = plan.longestRecent?.[`${sport}S`] != null || plan.type === 'run';
  if (isKnown) return Math.min(recentS, targetS);
  // Runs grow too slowly to make up for a low start.
  const likelyS = sport === 'run' ? recentS : targetS * shareOfPeak ** LONG_START_EXPONENT;
  return Math.min(likelyS, targetS * LONGEST_START_SHARES[sport]);
}

/** Spare hours never turn a short race's long session into a long race's. */
function comfortableS(sport, { targetS, recentS }) {
  const usefulS = Math.max(targetS * MOST_OF_RACES_LONG, sport === 'run' ? recentS : 0);
  return floorToStepS(clamp(JOBS[sport].long.comfortableS, targetS, usefulS));
}

/**
 * From the race's `targetS`, the athlete's `recentS`, and their hours' `shareOfPeak`. A runner's
 * long run has at least `climbS` to gain, however long it is already.
 */
export function longSessionOf(plan, sport, figures) {
  const climbS =
    plan.type === 'run' && plan.raceDistanceM > RACE_DISTANCES_M.run[0] ? LEAST_RUNNERS_CLIMB_S : 0;
  const [startS, mostS] = [firstS(plan, sport, figures), comfortableS(sport, figures)];
  const targetS = clamp(floorToStepS(startS + climbS), figures.targetS, mostS);
  return {
    firstS: Math.min(startS, targetS - climbS),
    targetS,
    climbS,
    shortestS: SHORTEST_LONG_MINUTES[sport] * MINUTE_S,
    veryLongS: VERY_LONG_MINUTES[sport] * MINUTE_S,
    comfortableS: mostS,
  };
}

/** The same course, for an athlete whose own pace asks for `leastS`. */
export const reaching = (long, leastS) =>
  leastS > long.targetS
    ? { ...long, targetS: leastS, comfortableS: Math.max(long.comfortableS, leastS) }
    : long;

/** The most that spare hours make of it in a week. */
export const longComfortS = (long, { longProgress }) =>
  floorToStepS(long.comfortableS - long.climbS * (1 - longProgress));

/**
 * It climbs from what the athlete does now to what the race asks. Where the safe length, `growthS`,
 * lags behind that climb, a light week steps back from there.
 */
export function longIdealS(long, week, { isKeyLong, isLastLong, growthS }) {
  const climbedS = Math.max(lerp(long.firstS, long.targetS, week.longProgress), long.shortestS);
  if (isLastLong) return Math.min(climbedS, growthS) * LAST_LONG_SHARE;
  if (isLightWeek(week)) return Math.min(climbedS, growthS) * LIGHT_WEEK_SHARE;
  if (week.easesOff) return climbedS * STEP_BACK_SHARE;
  const isAtTop = week.phase === 'peak' || week.longProgress === 1;
  if (isKeyLong || isAtTop || growthS < climbedS || climbedS <= long.veryLongS) return climbedS;
  return Math.max(climbedS * STEP_BACK_SHARE, long.veryLongS);
}
