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

const leads = (day, other) => SIGNS.some(sign => sign(day) > sign(other));

/** Above 0 if the athlete trained by `day` rather than `other`, or else if all signs point to it. */
const leadOf = (day, other) =>
  day.doneCount - other.doneCount || Number(leads(day, other)) - Number(leads(other, day));

/** In doubt the version that asks less stands, so that no miss is invented. */
export const outranksDay = (day, other) =>
  (leadOf(day, other) || other.sessions.length - day.sessions.length) > 0;

/** On one phone, an older plan that happens to match the day's activities was not trained by. */
export const replacesDay = (day, stored) =>
  !stored || (day.plannedOn >= stored.plannedOn && leadOf(day, stored) > 0);
