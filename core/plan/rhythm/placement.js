// The search for each slot's day. A slot's `seat` holds its `day`, its `pairs` with every slot, and
// its `penalties` on each day of the week, which are kept up to date as the others move.
import { minBy, partition } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { roundToStepS } from '../../workouts/limits.js';
import { allows, canHold, countSports, newDay } from './availability.js';
import { addPenalties, penaltyOfPair, penaltiesAlone, pairOf, turnedRound } from './spacing.js';
import { usualLengthS } from './jobs.js';
import { isLong, newSlot } from './slot.js';
import { sportMix } from './sportMix.js';

// On a busy day, any session but a long one makes do with this.
const ENOUGH_FOR_A_SESSION_S = 40 * MINUTE_S;

const openDaysFor = ({ sport }, days) => days.filter(day => day.room > 0 && allows(day, sport));
const bestDay = (slot, penalties, days) =>
  minBy(openDaysFor(slot, days), day => penalties[day.index]);

/** The best day with room for a slot, among `others` that have their days. */
export function bestDayFor(athlete, slot, days, others) {
  const penalties = penaltiesAlone(athlete, slot, days);
  for (const other of others)
    addPenalties(penalties, pairOf(athlete, slot, other), days[other.index]);
  return bestDay(slot, penalties, days);
}

function seatsOf(athlete, slots, days) {
  const seats = [];
  for (const slot of slots) {
    const number = seats.length;
    const pairs = seats.map(other => pairOf(athlete, slot, other.slot));
    for (const other of seats) other.pairs[number] = turnedRound(pairs[other.number]);
    seats.push({ slot, number, day: null, pairs, penalties: penaltiesAlone(athlete, slot, days) });
  }
  return seats;
}

function move(seat, to, seats) {
  const { day: from, number } = seat;
  for (const other of seats) {
    if (other === seat) continue;
    if (from) addPenalties(other.penalties, other.pairs[number], from, -1);
    addPenalties(other.penalties, other.pairs[number], to);
  }
  if (from) from.room += 1;
  to.room -= 1;
  seat.day = to;
  seat.slot.index = to.index;
}

const isKey = ({ slot }) => slot.isBig || (slot.tires && slot.isQuality);

/** The least penalty that the `next` seat can have once a seat takes a day. */
function penaltyLeftFor(next, seat, day, days) {
  const penalties = [...next.penalties];
  addPenalties(penalties, next.pairs[seat.number], day);
  return penalties[bestDay(next.slot, penalties, days).index];
}

function leavesRoomFor(waiting, day, days) {
  day.room -= 1;
  const doesHold = canHold(days, waiting);
  day.room += 1;
  return doesHold;
}

/** The most important slots choose first, but never so that a later one is left without a day. */
function placeInTurn(seats, days, allSeats) {
  const waiting = countSports(seats.map(({ slot }) => slot.sport));
  seats.forEach((seat, turn) => {
    waiting[seat.slot.sport] -= 1;
    const next = seats[turn + 1];
    // No single move mends a bad pair of key sessions.
    const looksAhead = seat.slot.isQuality && next && isKey(next);
    const penalties = looksAhead
      ? days.map(day => seat.penalties[day.index] + penaltyLeftFor(next, seat, day, days))
      : seat.penalties;
    const best = openDaysFor(seat.slot, days)
      .sort((a, b) => penalties[a.index] - penalties[b.index])
      .find(day => leavesRoomFor(waiting, day, days));
    move(seat, best, allSeats);
  });
}

function moveIfBetter(seat, seats, days) {
  const { slot, penalties, day } = seat;
  const best = bestDay(slot, penalties, days);
  if (slot.regular || !best || penalties[best.index] >= penalties[day.index]) return false;
  move(seat, best, seats);
  return true;
}

function swapIfBetter(a, b, seats) {
  const dayA = a.day;
  const dayB = b.day;
  if (dayA === dayB || a.slot.job === b.slot.job) return false;
  if (a.slot.regular || b.slot.regular) return false;
  const pair = a.pairs[b.number];
  // Each seat's penalties count the other where it is now, so the pair is taken out and put back once.
  const before =
    a.penalties[dayA.index] + b.penalties[dayB.index] - penaltyOfPair(pair, dayA, dayB);
  const together = penaltyOfPair(pair, dayA, dayA) + penaltyOfPair(pair, dayB, dayB);
  const after =
    a.penalties[dayB.index] + b.penalties[dayA.index] - together + penaltyOfPair(pair, dayB, dayA);
  if (after >= before || !allows(dayB, a.slot.sport) || !allows(dayA, b.slot.sport)) return false;
  move(a, dayB, seats);
  move(b, dayA, seats);
  return true;
}

function improve(seats, days) {
  let improved = false;
  for (const seat of seats) {
    improved = moveIfBetter(seat, seats, days) || improved;
    for (const other of seats.slice(seat.number + 1)) {
      improved = swapIfBetter(seat, other, seats) || improved;
    }
  }
  if (improved) improve(seats, days);
}

/** The week that repeats through a plan: a slot for each session, with its day's `index`. */
export function weeklyRhythm(athlete, usualDays, count) {
  const days = usualDays.map(newDay);
  const slots = sportMix(athlete, days, count).map(job => newSlot(athlete, job));
  for (const slot of slots) {
    const usualS = roundToStepS(usualLengthS(slot.job, athlete.longS[slot.sport]));
    slot.idealS = isLong(slot) ? usualS : Math.min(usualS, ENOUGH_FOR_A_SESSION_S);
    if (slot.regular) slot.idealS = slot.regular.durationS;
  }
  const seats = seatsOf(athlete, slots, days);
  const [pinned, free] = partition(seats, ({ slot }) => slot.regular !== null);
  for (const seat of pinned) move(seat, days[seat.slot.regular.index], seats);
  const [key, others] = partition(free, isKey);
  placeInTurn([...key, ...others], days, seats);
  improve(seats, days);
  return slots;
}
