// After a week or more away, a sport's longest sessions climb back a step every seven days.
// A leg is one sport's part of a session: `{id, date, sport, lengthS}`.
import { clamp, sumBy } from 'es-toolkit';
import { addDays, MINUTE_S } from '../calendar/index.js';
import { RUN_LOOKBACK_DAYS } from '../plan/index.js';
import { roundToStepS } from '../workouts/index.js';
import { sessionsBetween } from './tally.js';

// The lowest start and the step, as shares of the longest session before the absence.
const CLIMBS = { usual: { start: 0.5, step: 0.2 }, careful: { start: 1 / 3, step: 0.15 } };
const CAREFUL_FROM_DAYS = 14;
const LEAST_STEP_MINUTES = { swim: 15, bike: 30, run: 10 };

const longestS = (legs, sport) =>
  Math.max(0, ...legs.filter(leg => leg.sport === sport).map(leg => leg.lengthS));

/** A plan's first week stands for the training before it. */
function legsBefore({ startDate }, legs) {
  const lastDate = [addDays(startDate, -1), addDays(legs[0].date, 6)].sort().at(-1);
  return sessionsBetween(legs, addDays(lastDate, 1 - RUN_LOOKBACK_DAYS), lastDate);
}

/** For each sport that stopped. It starts from the `first` legs back, at their `share`. */
export function climbsOf(absence, legs, first, share) {
  const isCareful = absence.reason === 'injury' || absence.days >= CAREFUL_FROM_DAYS;
  const { start, step } = isCareful ? CLIMBS.careful : CLIMBS.usual;
  const before = legsBefore(absence, legs);
  return absence.blockedSports.flatMap(sport => {
    const formerS = longestS(before, sport);
    if (!formerS) return [];
    return {
      sport,
      startS: clamp(longestS(first, sport) * share, formerS * start, formerS * share),
      stepS: Math.max(formerS * step, LEAST_STEP_MINUTES[sport] * MINUTE_S),
    };
  });
}

/** The longest that a leg may be after so many steps. */
export function mostS(climbs, steps, { sport }) {
  const climb = climbs.find(each => each.sport === sport);
  return climb ? roundToStepS(climb.startS + steps * climb.stepS) : Infinity;
}

/** The share with which shorter legs make up for what the climbs take from `share` of all. */
export function shareMakingUp(climbs, steps, legs, share) {
  const overS = leg => share * leg.lengthS - mostS(climbs, steps, leg);
  const lostS = sumBy(legs, leg => Math.max(overS(leg), 0));
  const othersS = sumBy(legs, leg => (overS(leg) < 0 ? leg.lengthS : 0));
  return othersS ? Math.min(share + lostS / othersS, 1) : share;
}
