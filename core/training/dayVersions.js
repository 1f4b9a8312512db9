// Phones that are apart each store their own version of a day. One of them stands, on all.
import { daysBetween } from '../calendar/index.js';

const FRESH_DAYS = 7;

/** Signs that a version comes from the phone that the athlete was living by. */
const SIGNS = [
  day => day.plannedOn,
  day => day.lastTrained ?? '',
  // Not so from a phone in a drawer, or from one whose clock had jumped.
  day => daysBetween(day.plannedOn, day.storedOn) <= FRESH_DAYS,
];

/**
 * The version that the athlete trained by stands; else the one that the signs point to. Where they
 * disagree or say nothing, it is the one that asks less, so that no miss is invented.
 */
export function outranksDay(day, other) {
  if (day.doneCount !== other.doneCount) return day.doneCount > other.doneCount;
  const leads = (one, behind) => SIGNS.some(sign => sign(one) > sign(behind));
  if (leads(day, other) !== leads(other, day)) return leads(day, other);
  return day.sessions.length < other.sessions.length;
}

/** On one phone, an older plan that happens to match the day's activities was not trained by. */
export const replacesDay = (day, stored) =>
  !stored || (day.plannedOn >= stored.plannedOn && outranksDay(day, stored));
