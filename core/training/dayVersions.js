// Phones that are apart each store their own version of a day. One of them stands, on all.
import { union } from 'es-toolkit';
import { daysBetween } from '../calendar/index.js';

export const isSeenLater = (day, other) => (day.seenOn ?? '') > (other.seenOn ?? '');

/**
 * Above 0 if the athlete went by `day` rather than `other`: trained by it, or else saw it later. What
 * was stored later came from a drawer, or from a clock that ran ahead.
 */
const leadOf = (day, other) =>
  day.doneCount - other.doneCount ||
  Number(isSeenLater(day, other)) - Number(isSeenLater(other, day)) ||
  daysBetween(day.storedOn, other.storedOn);

/** On one phone, an older plan that happens to match the day's activities was not trained by. */
export const replacesDay = (day, stored) =>
  !stored || (!isSeenLater(stored, day) && leadOf(day, stored) > 0);

/** In doubt the version that asks less stands. What either phone showed on the day was seen. */
export function joinDays(first, second) {
  const lead = leadOf(second, first) || first.sessions.length - second.sessions.length;
  const day = lead > 0 ? second : first;
  if (!first.seenIds && !second.seenIds) return day;
  return { ...day, seenIds: union(first.seenIds ?? [], second.seenIds ?? []) };
}

/** A session that reached its day only after the athlete had last looked was never asked of them. */
export const wasAsked = ({ id }, day) => day.seenIds?.includes(id) ?? true;
