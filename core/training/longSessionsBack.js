// After a week or more away, a sport's longest sessions climb back a step every seven days.
import { clamp, sumBy } from 'es-toolkit';
import { addDays, MINUTE_S } from '../calendar/index.js';
import { longestS, RUN_LOOKBACK_DAYS } from '../plan/index.js';
import { roundToStepS, sportSeconds } from '../workouts/index.js';
import { sessionsBetween } from './tally.js';

// The lowest start and the step, as shares of the longest session before the absence.
const CLIMBS = { usual: { start: 0.5, step: 0.2 }, careful: { start: 1 / 3, step: 0.15 } };
const CAREFUL_FROM_DAYS = 14;
const LEAST_STEP_MINUTES = { swim: 15, bike: 30, run: 10 };

const lengthS = slot => slot.prescribed.plannedDurationS;
const sessionsOf = slots => slots.map(slot => slot.prescribed);

/** A plan's first week stands for the training before it. */
function slotsBefore({ startDate }, slots) {
  const lastDate = [addDays(startDate, -1), addDays(slots[0].date, 6)].sort().at(-1);
  return sessionsBetween(slots, addDays(lastDate, 1 - RUN_LOOKBACK_DAYS), lastDate);
}

/** For each sport that stopped. It starts from the `first` slots back, at their `share`. */
export function climbsOf(absence, slots, first, share) {
  const isCareful = absence.reason === 'injury' || absence.days >= CAREFUL_FROM_DAYS;
  const { start, step } = isCareful ? CLIMBS.careful : CLIMBS.usual;
  const before = sessionsOf(slotsBefore(absence, slots));
  return absence.blockedSports.flatMap(sport => {
    const formerS = longestS(before, sport);
    if (!formerS) return [];
    return {
      sport,
      startS: clamp(longestS(sessionsOf(first), sport) * share, formerS * start, formerS * share),
      stepS: Math.max(formerS * step, LEAST_STEP_MINUTES[sport] * MINUTE_S),
    };
  });
}

/** The longest that a slot may be after so many steps. A brick shrinks whole for either leg. */
export function mostS(climbs, steps, slot) {
  const shares = climbs.map(
    ({ sport, startS, stepS }) => (startS + steps * stepS) / sportSeconds(slot.prescribed, sport),
  );
  return roundToStepS(lengthS(slot) * Math.min(...shares));
}

/** The share with which shorter slots make up for what the climbs take from `share` of all. */
export function shareMakingUp(climbs, steps, slots, share) {
  const overS = slot => share * lengthS(slot) - mostS(climbs, steps, slot);
  const lostS = sumBy(slots, slot => Math.max(overS(slot), 0));
  const othersS = sumBy(slots, slot => (overS(slot) < 0 ? lengthS(slot) : 0));
  return othersS ? Math.min(share + lostS / othersS, 1) : share;
}
