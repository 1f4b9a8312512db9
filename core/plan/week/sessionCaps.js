// The longest that each session may be. A week reaches for a higher cap only when it must.
import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { inOrder, plusLeast, plusMost, plusIdeal } from '../rhythm/slot.js';
import { regularLengthS } from './regularSessions.js';

const LONGEST_RUN_OFF_S = 60 * MINUTE_S;
const BEGINNERS_RUN_OFF_S = 30 * MINUTE_S;
const BEGINNERS_FULL_SWIM_S = 65 * MINUTE_S;
const HARD_BRICK_RIDE_S = 65 * MINUTE_S;

function comfortableS({ role, runOff, job, isAlone }, ability) {
  if (role === 'long') return Math.min(ability.longS, isAlone ? ability.unbrokenS : Infinity);
  const { level, otherS } = ability;
  if (role === 'runOff' && level === 'beginner') return Math.min(BEGINNERS_RUN_OFF_S, otherS);
  return Math.min(runOff && role === 'quality' ? HARD_BRICK_RIDE_S : job.comfortableS, otherS);
}

/** Whether a week's time is more than its sessions hold in comfort, however long its days. */
export const overflows = ({ slots, openS }) =>
  sumBy(slots, slot => comfortableS(slot, slot.ability)) < openS;

function inThePoolS(slot, ability) {
  const usualS = comfortableS(slot, ability);
  if (slot.sport !== 'swim') return usualS;
  const mostS = ability.level === 'beginner' ? BEGINNERS_FULL_SWIM_S : Infinity;
  return Math.max(usualS, Math.min(slot.job.comfortableS, ability.growthS, mostS));
}

const safeS = (_slot, { growthS }) => growthS;
const onTheBikeS = (slot, ability) => (slot.sport === 'bike' ? safeS : inThePoolS)(slot, ability);
const jumpingIn =
  (...sports) =>
  (slot, ability) =>
    sports.includes(slot.sport) ? Infinity : ability.growthS;

/** From the lowest up. Those that `ease` keep sessions short in the days around a race. */
export const CAPS = {
  comfortable: { ownS: comfortableS, eases: true },
  longerSwims: { ownS: inThePoolS, eases: true },
  longerRides: { ownS: onTheBikeS, eases: true },
  fresh: { ownS: safeS, eases: true },
  safe: { ownS: safeS, eases: false },
  freshRidesJump: { ownS: jumpingIn('bike'), eases: true },
  ridesJump: { ownS: jumpingIn('bike'), eases: false },
  swimsJump: { ownS: jumpingIn('bike', 'swim'), eases: false },
  runsJump: { ownS: () => Infinity, eases: false },
};

const byIdeal = (a, b) => a.idealS - b.idealS;

/**
 * Splits a day's time between its sessions by their ideal lengths, leaving none below its least. Returns
 * the time that they lose.
 */
function shareDay(slots, limitS) {
  let mostS = slots.reduce(plusMost, 0);
  const overS = mostS - limitS;
  if (overS <= 0) return 0;
  let idealS = slots.reduce(plusIdeal, 0);
  let leastS = slots.reduce(plusLeast, 0);
  let leftS = limitS;
  for (const slot of inOrder(slots, byIdeal)) {
    const fairS = floorToStepS((leftS * slot.idealS) / idealS);
    idealS -= slot.idealS;
    mostS -= slot.mostS;
    leastS -= slot.leastS;
    const shareS = Math.max(fairS, leftS - mostS);
    slot.mostS = Math.max(Math.min(shareS, leftS - leastS, slot.mostS), slot.leastS);
    leftS -= slot.mostS;
  }
  return overS + leftS;
}

/** Sets each slot's `mostS` under a cap, and returns the time that they hold together. */
export function applyCap({ ownS, eases }, { slots, days, runOff }) {
  let heldS = 0;
  for (const slot of slots) {
    const { day, ability } = slot;
    const capS = slot === runOff ? LONGEST_RUN_OFF_S : ability.capS;
    const easedS = day.capsS && (eases || day.isEve) ? day.capsS[slot.sport] : capS;
    slot.mostS = Math.max(
      Math.min(capS, easedS, (slot.regular ? regularLengthS : ownS)(slot, ability)),
      slot.leastS,
    );
    heldS += slot.mostS;
  }
  for (const day of days) {
    if (day.limitS === Infinity) continue;
    heldS -= shareDay(day === runOff?.day ? [...day.slots, runOff] : day.slots, day.limitS);
  }
  return heldS;
}
