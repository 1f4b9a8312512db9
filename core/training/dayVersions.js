// Phones that are apart each store their own version of a day. One of them stands, on all.
import { daysBetween } from '../calendar/index.js';

const FRESH_DAYS = 7;

// Not so from a phone in a drawer, or from one whose clock had jumped.
const isFresh = day => daysBetween(day.plannedOn, day.storedOn) <= FRESH_DAYS;

const isPlannedLater = (day, other) =>
  day.plannedOn === other.plannedOn
    ? isFresh(day) && !isFresh(other)
    : day.plannedOn > other.plannedOn;

const isBetterInformed = (day, other) =>
  isPlannedLater(day, other) && (day.lastTrained ?? '') >= (other.lastTrained ?? '');

/** Above 0 if the athlete trained by `day` rather than `other`, or else if it is better informed. */
const leadOf = (day, other) =>
  day.doneCount - other.doneCount ||
  Number(isBetterInformed(day, other)) - Number(isBetterInformed(other, day));

/** In doubt the version that asks less stands, so that no miss is invented. */
export const outranksDay = (day, other) =>
  (leadOf(day, other) || other.sessions.length - day.sessions.length) > 0;

/** A clock that ran ahead stored the day before it came, for a plan that was then left. */
const isOfLeftPlan = (stored, day) => stored.planId !== day.planId && !stored.doneCount;

/** On one phone, an older plan that happens to match the day's activities was not trained by. */
export const replacesDay = (day, stored) =>
  !stored ||
  isOfLeftPlan(stored, day) ||
  (day.plannedOn >= stored.plannedOn && leadOf(day, stored) > 0);
