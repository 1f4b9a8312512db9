import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { DURATION_STEP_S, roundToStepS } from '../../workouts/limits.js';
import { applyCeiling, CEILINGS } from './ceilings.js';

const { longerRides, freshGradual, gradual, fresh, safe, runsJump } = CEILINGS;
const STRETCHES = {
  none: [],
  gradual: [longerRides, freshGradual, gradual],
  safe: [longerRides, fresh, safe],
  all: [longerRides, fresh, safe, runsJump],
};
const MOST_BORROWED_SHARE = 0.12;

/** The slot that a step of time, given or taken, leaves nearest to its wish. */
function neediest(slots, stepS) {
  let best = null;
  let bestFullness = Infinity;
  for (const slot of slots) {
    const nextS = slot.durationS + stepS;
    const fullness = (stepS * (slot.durationS + stepS / 2)) / slot.wishS;
    if (fullness < bestFullness && nextS >= slot.leastS && nextS <= slot.mostS) {
      best = slot;
      bestFullness = fullness;
    }
  }
  return best;
}

function settleTo(slots, totalS) {
  let leftS = totalS;
  for (const slot of slots) leftS -= slot.durationS;
  const stepS = Math.sign(leftS) * DURATION_STEP_S;
  for (; Math.abs(leftS) >= DURATION_STEP_S; leftS -= stepS) {
    const slot = neediest(slots, stepS);
    if (!slot) return;
    slot.durationS += stepS;
  }
}

/** Shares a total between slots in round steps, by their wishes and within their bounds. */
function shareTime(slots, totalS) {
  let wishedS = 0;
  for (const slot of slots) wishedS += slot.wishS;
  for (const slot of slots) {
    const shareS = roundToStepS((totalS * slot.wishS) / wishedS);
    slot.durationS = Math.max(slot.leastS, Math.min(shareS, slot.mostS));
  }
  settleTo(slots, totalS);
}

/** Sets each slot's `durationS`, filling every ceiling before it turns to the next. */
export function setLengths(athlete, draft, leastS) {
  const { slots, openS, volume } = draft;
  let heldS = applyCeiling(CEILINGS.comfortable, athlete, draft);
  shareTime(slots, Math.min(openS, heldS));
  for (const ceiling of STRETCHES[volume.stretch ?? 'safe']) {
    if (heldS >= leastS) return;
    heldS = applyCeiling(ceiling, athlete, draft);
    for (const slot of slots) slot.durationS = Math.min(slot.durationS, slot.mostS);
    settleTo(slots, Math.min(leastS, heldS));
  }
}

/** Lengthens a slot with time from the others, if that is safe and they can spare it. */
export function borrowTime(slot, neededS, { slots, days, growthS }) {
  if (slot.durationS >= neededS) return true;
  const totalS = sumBy(slots, each => each.durationS);
  const others = slots.filter(other => other !== slot);
  const mates = others.filter(other => other.index === slot.index);
  const freeS = days[slot.index].limitS - sumBy(mates, mate => mate.durationS);
  const canSpare =
    neededS - slot.durationS <= Math.max(totalS * MOST_BORROWED_SHARE, 10 * MINUTE_S) &&
    neededS + sumBy(others, other => other.leastS) <= totalS;
  if (!canSpare || neededS > Math.min(freeS, growthS[slot.sport])) return false;
  for (const mate of mates) mate.mostS = mate.durationS;
  slot.leastS = neededS;
  slot.mostS = neededS;
  shareTime(slots, totalS);
  return true;
}
