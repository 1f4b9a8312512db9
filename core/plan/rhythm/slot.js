import { MINUTE_S } from '../../calendar/index.js';
import { MIN_SESSION_S } from '../../workouts/limits.js';
import { HARD_GAP_DAYS } from '../limits.js';
import { JOBS } from './jobs.js';

const SHORTEST_RUN_OFF_THE_BIKE_S = 10 * MINUTE_S;

/**
 * A session in the making. Its `role` is long, quality, medium (the second longest), easy or
 * recovery; near a race sharpener or opener; and `runOff` for the run that turns a ride into a
 * brick. Planning a week fills in its day, its length and its effort, in that order. `fullS` is
 * its length on the season's line, and `adjustment` says why it has another.
 */
export function newSlot(
  athlete,
  { sport, role, isAlone = false, sharesTechnique = false, regular = null, index = -1 },
) {
  // In a triathlon, swimming spares the legs.
  const tires = sport !== 'swim' || athlete.sports.length === 1;
  const isBig = tires && role === 'long';
  const isQuality = role === 'quality';
  return {
    sport,
    role,
    job: JOBS[sport][role],
    isAlone,
    regular,
    sharesTechnique: sharesTechnique && (role === 'long' || role === 'quality'),
    tires,
    isBig,
    isQuality,
    mayBeHard: regular ? regular.intensity === 'hard' : isQuality || (isAlone && !tires),
    mayBeBrick: sport === 'bike' && (isBig || (isQuality && !regular)),
    // Only an advanced triathlete has hard work in all three sports in one week.
    needsSpace: tires || athlete.plan.level === 'advanced' || regular !== null,
    index,
    day: null,
    ability: null,
    runOff: null,
    idealS: 0,
    leastS: 0,
    mostS: 0,
    durationS: 0,
    effort: null,
    effortS: 0,
    id: null,
    dueDay: 0,
    booked: null,
    isFixed: false,
    limitS: Infinity,
    steppedS: 0,
    fullS: 0,
    factorS: 0,
    isEasy: false,
    adjustment: null,
    excused: null,
  };
}

export const isLong = slot => slot.role === 'long';

/** Whether a slot, or a day, of a week keeps 48 hours from all of some days. */
export const isRested = (hardDays, { monday }, { index }) =>
  hardDays.every(day => Math.abs(monday + index - day) >= HARD_GAP_DAYS);

export const shortestS = ({ role }) =>
  role === 'runOff' ? SHORTEST_RUN_OFF_THE_BIKE_S : MIN_SESSION_S;

/** Readies a slot for a week, whatever an earlier one made of it. */
export function openSlot(slot, ability) {
  slot.ability = ability;
  slot.runOff = null;
  slot.leastS = shortestS(slot);
  slot.effort = null;
  slot.effortS = 0;
  slot.booked = null;
  slot.isFixed = false;
  slot.steppedS = 0;
  slot.factorS = 0;
  slot.isEasy = false;
  slot.adjustment = null;
  slot.excused = null;
}

export const plusIdeal = (sumS, slot) => sumS + slot.idealS;
export const plusLeast = (sumS, slot) => sumS + slot.leastS;
export const plusMost = (sumS, slot) => sumS + slot.mostS;
export const plusDuration = (sumS, slot) => sumS + slot.durationS;

/** A day's slots, sorted. Most days have one or two, which a general sort is slow over. */
export function inOrder(slots, compare) {
  if (slots.length > 2) return [...slots].sort(compare);
  return slots.length === 2 && compare(slots[0], slots[1]) > 0 ? [slots[1], slots[0]] : slots;
}
