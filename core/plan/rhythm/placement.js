import { partition } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { roundToStepS } from '../../workouts/limits.js';
import { usualLengthS } from '../week/wishes.js';
import { allows, canHold } from './availability.js';
import { frownAt } from './frowns.js';
import { newSlot } from './slot.js';
import { sportMix } from './sportMix.js';

// On a busy day, any session but a long one makes do with this.
const ENOUGH_FOR_A_SESSION_S = 40 * MINUTE_S;

const openDaysFor = (slot, days) => days.filter(day => day.room > 0 && allows(day, slot.sport));

const byFrown = (days, frownOn) =>
  days
    .map(day => ({ day, frown: frownOn(day) }))
    .sort((a, b) => a.frown - b.frown || a.day.index - b.day.index)
    .map(({ day }) => day);

/** The days that have room for a slot, the best first. */
export const bestDaysFor = (athlete, slot, days, others) =>
  byFrown(openDaysFor(slot, days), day => frownAt(athlete, slot, day, others));

const isKey = slot => slot.isBig || (slot.tires && slot.isQuality);

/** The same, counting what each day leaves for the `next` slot: no single move mends a bad pair. */
function bestDaysBefore(athlete, slot, next, days, others) {
  const frownOfBoth = day => {
    const placed = [...others, newSlot(athlete, { ...slot, index: day.index })];
    const frowns = openDaysFor(next, days).map(each => frownAt(athlete, next, each, placed));
    return frownAt(athlete, slot, day, others) + Math.min(...frowns);
  };
  return byFrown(openDaysFor(slot, days), frownOfBoth);
}

/** The most important slots choose first, but never so that a later one is left without a day. */
function placeInTurn(athlete, slots, days) {
  slots.forEach((slot, turn) => {
    const [placed, next] = [slots.slice(0, turn), slots[turn + 1]];
    const waiting = slots.slice(turn + 1).map(({ sport }) => sport);
    const choices =
      slot.isQuality && next && isKey(next)
        ? bestDaysBefore(athlete, slot, next, days, placed)
        : bestDaysFor(athlete, slot, days, placed);
    for (const day of choices) {
      day.room -= 1;
      slot.index = day.index;
      if (canHold(days, waiting)) return;
      day.room += 1;
    }
  });
}

function moveIfBetter(athlete, slot, slots, days) {
  const [best] = bestDaysFor(athlete, slot, days, slots);
  const frownOn = day => frownAt(athlete, slot, day, slots);
  if (!best || frownOn(best) >= frownOn(days[slot.index])) return false;
  days[slot.index].room += 1;
  best.room -= 1;
  slot.index = best.index;
  return true;
}

function swapIfBetter(athlete, a, b, slots, days) {
  const dayA = days[a.index];
  const dayB = days[b.index];
  if (dayA === dayB || !allows(dayB, a.sport) || !allows(dayA, b.sport)) return false;
  const before = frownAt(athlete, a, dayA, slots) + frownAt(athlete, b, dayB, slots);
  // Each side counts the frown between the two, which belongs in the sum only once.
  const betweenBefore = frownAt(athlete, a, dayA, [b]) - frownAt(athlete, a, dayA, []);
  a.index = dayB.index;
  b.index = dayA.index;
  const after = frownAt(athlete, a, dayB, slots) + frownAt(athlete, b, dayA, slots);
  const betweenAfter = frownAt(athlete, a, dayB, [b]) - frownAt(athlete, a, dayB, []);
  if (after - betweenAfter < before - betweenBefore) return true;
  a.index = dayA.index;
  b.index = dayB.index;
  return false;
}

/** The week that repeats through a plan: a slot for each session, with its day's `index`. */
export function weeklyRhythm(athlete, usualDays, count) {
  const days = usualDays.map(day => ({ ...day }));
  const slots = sportMix(athlete, days, count).map(job => newSlot(athlete, job));
  for (const slot of slots) {
    const usualS = roundToStepS(usualLengthS(slot, athlete.longS));
    slot.wishS = slot.role === 'long' ? usualS : Math.min(usualS, ENOUGH_FOR_A_SESSION_S);
  }
  placeInTurn(athlete, partition(slots, isKey).flat(), days);
  for (let improved = true; improved;) {
    improved = false;
    for (const [turn, slot] of slots.entries()) {
      improved = moveIfBetter(athlete, slot, slots, days) || improved;
      for (const other of slots.slice(turn + 1)) {
        improved = swapIfBetter(athlete, slot, other, slots, days) || improved;
      }
    }
  }
  return slots;
}
