import { clamp } from 'es-toolkit';
import { MINUTE_S, dayNumber } from '../calendar/index.js';
import { RUN_LOOKBACK_DAYS, runLimitS } from '../plan/index.js';
import { MIN_SESSION_S, sportSeconds } from '../workouts/index.js';

/** Where running starts again after a month without any. */
const RESTART_RUN_S = 30 * MINUTE_S;

export const runOn = (date, runS) => ({ day: dayNumber(date), runS });

/** `runs` are oldest first. */
function longestBefore(runs, day, days = RUN_LOOKBACK_DAYS) {
  let longestS = 0;
  for (let index = runs.length - 1; index >= 0 && runs[index].day >= day - days; index--) {
    if (runs[index].day < day) longestS = Math.max(longestS, runs[index].runS);
  }
  return longestS;
}

/** The runs that were done or are still to come, added day by day, and what they allow next. */
export function createRunLog(prescription, from) {
  const planned = prescription
    .map(session => runOn(session.date, sportSeconds(session, 'run')))
    .filter(run => run.runS > 0)
    .sort((a, b) => a.day - b.day);
  // The plan's first week stands for the running that the athlete did before it.
  const opening = {
    day: dayNumber(from) - 1,
    runS: longestBefore(planned, dayNumber(from) + 7, 7),
  };
  const counted = [opening];
  const floorS = clamp(opening.runS, MIN_SESSION_S, RESTART_RUN_S);

  return {
    add(date, runS) {
      if (runS > 0) counted.push(runOn(date, runS));
    },

    /** The most running for a prescribed session on a date, supposing `expected` runs happen too. */
    limitS(prescribed, date, expected = []) {
      const runS = sportSeconds(prescribed, 'run');
      if (!runS) return Infinity;
      const day = dayNumber(date);
      const longestS = Math.max(longestBefore(counted, day), longestBefore(expected, day));
      const isOnTrack = longestS >= longestBefore(planned, dayNumber(prescribed.date));
      return Math.max(runLimitS(longestS), isOnTrack ? runS : floorS);
    },
  };
}
