import { DURATION_STEP_S, roundToStepS } from '../../workouts/limits.js';
import { applyCeiling, CEILINGS } from './ceilings.js';

const HIGHER_CEILINGS = [CEILINGS.longerRides, CEILINGS.fresh, CEILINGS.safe];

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
export function shareTime(slots, totalS) {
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
  const ceilings = volume.runsMayJump ? [...HIGHER_CEILINGS, CEILINGS.runsJump] : HIGHER_CEILINGS;
  for (const ceiling of ceilings) {
    if (heldS >= leastS) return;
    heldS = applyCeiling(ceiling, athlete, draft);
    for (const slot of slots) slot.durationS = Math.min(slot.durationS, slot.mostS);
    settleTo(slots, Math.min(leastS, heldS));
  }
}
