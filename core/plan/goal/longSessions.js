// The course of a sport's long session through the season.
import { clamp, lerp } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { JOBS } from '../rhythm/jobs.js';

const LONGEST_START_SHARES = { swim: 0.7, bike: 0.7, run: 0.55 };
// Long sessions grow faster than the week does, so they start further below their peak.
const LONG_START_EXPONENT = 1.3;
const SHORTEST_LONG_MINUTES = { swim: 30, bike: 50, run: 30 };
const VERY_LONG_MINUTES = { swim: 80, bike: 240, run: 120 };
const LIGHT_WEEK_SHARE = 0.68;
const STEP_BACK_SHARE = 0.85;
const MOST_OF_RACES_LONG = 1.5;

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

/** From the race's `targetS`, the athlete's `recentS`, and their hours' `shareOfPeak`. */
export const longSessionOf = (plan, sport, figures) => ({
  firstS: firstS(plan, sport, figures),
  targetS: figures.targetS,
  shortestS: SHORTEST_LONG_MINUTES[sport] * MINUTE_S,
  veryLongS: VERY_LONG_MINUTES[sport] * MINUTE_S,
  comfortableS: comfortableS(sport, figures),
});

/**
 * It climbs from what the athlete does now to what the race asks. Where the safe length, `growthS`,
 * lags behind that climb, a light week steps back from there.
 */
export function longIdealS(long, week, isKeyLong, growthS) {
  const climbedS = Math.max(lerp(long.firstS, long.targetS, week.progress), long.shortestS);
  const isLight = week.kind === 'recovery' || week.kind === 'taper';
  if (isLight) return Math.min(climbedS, growthS) * LIGHT_WEEK_SHARE;
  if (week.easesOff) return climbedS * STEP_BACK_SHARE;
  if (isKeyLong || week.phase === 'peak' || climbedS <= long.veryLongS) return climbedS;
  return Math.max(climbedS * STEP_BACK_SHARE, long.veryLongS);
}
