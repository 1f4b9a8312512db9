import { clamp } from 'es-toolkit';
import { MINUTE_S, dayNumber } from '../calendar/index.js';
import { RUN_LOOKBACK_DAYS, runLimitS } from '../plan/index.js';
import { MIN_SESSION_S, sportSeconds } from '../workouts/index.js';
import { doneSportS } from './outcome.js';

/** Where running starts again after a month without any. */
const RESTART_RUN_S = 30 * MINUTE_S;

/** A run that ends a few minutes early still prepares for the next one. */
const WHOLE_RUN_SHARE = 0.85;

export const runOn = (date, runS) => ({ day: dayNumber(date), runS });

/** `runs` are oldest first. */
function longestBefore(runs, day, days = RUN_LOOKBACK_DAYS) {
  let longestS = 0;
  for (let index = runs.length - 1; index >= 0 && runs[index].day >= day - days; index--) {
    if (runs[index].day < day) longestS = Math.max(longestS, runs[index].runS);
  }
  return longestS;
}

export const recentRuns = (runs, date) =>
  runs.filter(({ day, runS }) => runS > 0 && day >= dayNumber(date) - RUN_LOOKBACK_DAYS);

const longestRunS = activities =>
  Math.max(0, ...activities.map(({ sport, durationS }) => (sport === 'run' ? durationS : 0)));

function countedRunS(session) {
  const plannedS = sportSeconds(session, 'run');
  if (session.status === 'planned') return plannedS;
  const ranS = session.activityId ? longestRunS(session.activities) : doneSportS(session, 'run');
  return ranS >= WHOLE_RUN_SHARE * plannedS ? Math.max(ranS, plannedS) : ranS;
}

/** A day's longest run among those that were done, planned or not, and those still to come. */
export const longestRunOn = (date, sessions, activities) =>
  runOn(date, Math.max(longestRunS(activities), ...sessions.map(countedRunS)));

export function runLimits(prescription, from) {
  const planned = prescription
    .map(session => runOn(session.date, sportSeconds(session, 'run')))
    .filter(run => run.runS > 0)
    .sort((a, b) => a.day - b.day);
  const openingS = longestBefore(planned, dayNumber(from) + 7, 7);
  const floorS = clamp(openingS, MIN_SESSION_S, RESTART_RUN_S);

  return {
    /** The plan's first week stands for the running that the athlete did before it. */
    openingRun: { day: dayNumber(from) - 1, runS: openingS },

    /** The most running for a prescribed session on a date, after these runs. */
    mostRunS(prescribed, date, runs) {
      const runS = sportSeconds(prescribed, 'run');
      if (!runS) return Infinity;
      const longestS = longestBefore(runs, dayNumber(date));
      const limitS = Math.max(runLimitS(longestS), floorS);
      // A jump that the athlete accepted with a new schedule stands, while they keep up.
      const isAccepted =
        runS > limitS && longestS >= longestBefore(planned, dayNumber(prescribed.date));
      return isAccepted ? runS : limitS;
    },
  };
}
