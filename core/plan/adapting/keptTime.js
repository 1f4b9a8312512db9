// Limits bind each session, so an athlete who is off the season's line would lose time with fewer
// sessions, and gain it with more. A change of schedule therefore records what such weeks had.
import { dayNumber } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { VOLUME_TOLERANCE } from '../limits.js';
import { settle, timeOf } from '../week/lengths.js';

/** Which sessions may pass their limit, in turn. A run on the way back never does. */
const JUMPING = [
  ({ sport }) => sport === 'bike',
  ({ sport }) => sport !== 'run',
  ({ sport, adjustment }) => sport !== 'run' || adjustment !== 'comeback',
];

/** The time to keep in a week that comes to `plainS`. Any news that alters the week ends that. */
export function timeToKeepS({ keptWeeks }, { monday }, plainS) {
  const kept = keptWeeks?.find(({ weekStart }) => dayNumber(weekStart) === monday);
  const driftS = plainS - (kept?.plainS ?? plainS);
  return kept && Math.abs(driftS) <= VOLUME_TOLERANCE * plainS ? kept.weekS + driftS : plainS;
}

/** Lengthens slots toward the season's line, and with `lighter` only within their limits. */
export function regainTime({ lighter }, slots, gainS) {
  const free = slots.filter(slot => !slot.booked);
  const wantedS = timeOf(free) + gainS;
  for (const jumps of [() => false, ...(lighter ? [] : JUMPING)]) {
    const taking = free.filter(slot => jumps(slot) || slot.adjustment !== 'comeback');
    for (const slot of taking) {
      slot.leastS = slot.durationS;
      slot.mostS = Math.min(slot.fullS, jumps(slot) ? Infinity : slot.limitS);
    }
    settle(taking, floorToStepS(wantedS - timeOf(free)));
  }
  for (const slot of free) {
    slot.idealS = Math.max(slot.idealS, slot.durationS);
    if (slot.adjustment === 'growth' && slot.durationS === slot.fullS) slot.adjustment = null;
  }
}
