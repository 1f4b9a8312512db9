import { MINUTE_S } from '../../calendar/index.js';
import { DURATION_STEP_S, roundToStepS } from '../../workouts/limits.js';
import { plusDuration, plusLeast, plusIdeal } from '../rhythm/slot.js';
import { applyCap, CAPS } from './sessionCaps.js';

const { longerSwims, longerRides, fresh, safe } = CAPS;
const JUMPS = [CAPS.freshRidesJump, CAPS.ridesJump, CAPS.swimsJump, CAPS.runsJump];
const STRETCHES = {
  none: [],
  safe: [longerSwims, longerRides, fresh, safe],
  all: [longerSwims, longerRides, fresh, ...JUMPS],
};
const MOST_BORROWED_SHARE = 0.12;

export const timeOf = slots => slots.reduce(plusDuration, 0);

/** The lower this is, the nearer to its ideal a step of time, given or taken, leaves a slot. */
function costOfStep({ durationS, idealS, leastS, mostS }, stepS) {
  const nextS = durationS + stepS;
  return nextS < leastS || nextS > mostS ? Infinity : (stepS * (durationS + stepS / 2)) / idealS;
}

/** Gives the slots so much more time, or less, a step at a time. */
export function settle(slots, changeS) {
  if (!changeS) return;
  const stepS = changeS > 0 ? DURATION_STEP_S : -DURATION_STEP_S;
  const costs = slots.map(slot => costOfStep(slot, stepS));
  for (let steps = changeS / stepS; steps >= 1; steps -= 1) {
    const at = costs.indexOf(Math.min(...costs));
    if (at < 0 || costs[at] === Infinity) return;
    slots[at].durationS += stepS;
    costs[at] = costOfStep(slots[at], stepS);
  }
}

/** Shares a total between slots in round steps, by their ideal lengths and within their bounds. */
export function shareTime(slots, totalS) {
  const idealTotalS = slots.reduce(plusIdeal, 0);
  let leftS = totalS;
  for (const slot of slots) {
    const shareS = roundToStepS((totalS * slot.idealS) / idealTotalS);
    slot.durationS = Math.max(slot.leastS, Math.min(shareS, slot.mostS));
    leftS -= slot.durationS;
  }
  settle(slots, leftS);
}

/** Sets each slot's `durationS`, filling every cap before it turns to the next. */
export function setLengths(draft, leastS) {
  const { slots, openS, volume } = draft;
  let heldS = applyCap(CAPS.comfortable, draft);
  shareTime(slots, Math.min(openS, heldS));
  for (const cap of STRETCHES[volume.stretch ?? 'safe']) {
    if (heldS >= leastS) return;
    heldS = applyCap(cap, draft);
    for (const slot of slots) slot.durationS = Math.min(slot.durationS, slot.mostS);
    settle(slots, Math.min(leastS, heldS) - timeOf(slots));
  }
}

/** Lengthens a slot with time from the others, if that is safe and they can spare it. */
export function borrowTime(slot, neededS, slots) {
  if (slot.durationS >= neededS) return true;
  if (neededS > slot.ability.growthS) return false;
  const mates = slots.filter(other => other.day === slot.day && other !== slot);
  if (neededS + timeOf(mates) > slot.day.limitS) return false;
  const totalS = timeOf(slots);
  const canSpare =
    neededS - slot.durationS <= Math.max(totalS * MOST_BORROWED_SHARE, 10 * MINUTE_S) &&
    neededS - slot.leastS + slots.reduce(plusLeast, 0) <= totalS;
  if (!canSpare) return false;
  for (const mate of mates) mate.mostS = mate.durationS;
  slot.leastS = neededS;
  slot.mostS = neededS;
  shareTime(slots, totalS);
  return true;
}
