// The longest that each session may be. A week reaches for a higher ceiling only when it must.
import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { inOrder, plusLeast, plusMost, plusWish } from '../rhythm/slot.js';

const LONGEST_RUN_OFF_S = 60 * MINUTE_S;
const BEGINNERS_RUN_OFF_S = 30 * MINUTE_S;
const BEGINNERS_FULL_SWIM_S = 65 * MINUTE_S;
const HARD_BRICK_RIDE_S = 65 * MINUTE_S;

function comfortableS({ role, runOff, job }, outlook) {
  if (role === 'long') return outlook.longS;
  const { level, otherS } = outlook;
  if (role === 'runOff' && level === 'beginner') return Math.min(BEGINNERS_RUN_OFF_S, otherS);
  return Math.min(runOff && role === 'quality' ? HARD_BRICK_RIDE_S : job.comfortableS, otherS);
}

/** Whether a week's time is more than its sessions hold in comfort, however long its days. */
export const overflows = ({ slots, openS }) =>
  sumBy(slots, slot => comfortableS(slot, slot.outlook)) < openS;

function inThePoolS(slot, outlook) {
  const usualS = comfortableS(slot, outlook);
  if (slot.sport !== 'swim') return usualS;
  const mostS = outlook.level === 'beginner' ? BEGINNERS_FULL_SWIM_S : Infinity;
  return Math.max(usualS, Math.min(slot.job.comfortableS, outlook.growthS, mostS));
}

const onTheBikeS = (slot, outlook) =>
  slot.sport === 'bike' ? Infinity : inThePoolS(slot, outlook);
const safeS = ({ sport }, { growthS }) => (sport === 'run' ? growthS : Infinity);

/** From the lowest up. Those that `ease` keep sessions short in the days around a race. */
export const CEILINGS = {
  comfortable: { ownS: comfortableS, eases: true },
  longerSwims: { ownS: inThePoolS, eases: true },
  longerRides: { ownS: onTheBikeS, eases: true },
  fresh: { ownS: safeS, eases: true },
  safe: { ownS: safeS, eases: false },
  runsJump: { ownS: () => Infinity, eases: false },
};

const byWish = (a, b) => a.wishS - b.wishS;

/**
 * Splits a day's time between its sessions by their wishes, leaving none below its least. Returns
 * the time that they lose.
 */
function shareDay(slots, limitS) {
  let mostS = slots.reduce(plusMost, 0);
  const overS = mostS - limitS;
  if (overS <= 0) return 0;
  let wishS = slots.reduce(plusWish, 0);
  let leastS = slots.reduce(plusLeast, 0);
  let leftS = limitS;
  for (const slot of inOrder(slots, byWish)) {
    const fairS = floorToStepS((leftS * slot.wishS) / wishS);
    wishS -= slot.wishS;
    mostS -= slot.mostS;
    leastS -= slot.leastS;
    const shareS = Math.max(fairS, leftS - mostS);
    slot.mostS = Math.max(Math.min(shareS, leftS - leastS, slot.mostS), slot.leastS);
    leftS -= slot.mostS;
  }
  return overS + leftS;
}

/** Sets each slot's `mostS` under a ceiling, and returns the time that they hold together. */
export function applyCeiling({ ownS, eases }, { slots, days, runOff }) {
  let heldS = 0;
  for (const slot of slots) {
    const { day, outlook } = slot;
    const capS = slot === runOff ? LONGEST_RUN_OFF_S : outlook.capS;
    const easedS = day.capsS && (eases || day.isEve) ? day.capsS[slot.sport] : capS;
    slot.mostS = Math.max(Math.min(capS, easedS, ownS(slot, outlook)), slot.leastS);
    heldS += slot.mostS;
  }
  for (const day of days) {
    if (day.limitS === Infinity) continue;
    heldS -= shareDay(day === runOff?.day ? [...day.slots, runOff] : day.slots, day.limitS);
  }
  return heldS;
}
