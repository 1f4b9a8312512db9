// Plain `YYYY-MM-DD` dates. Plans and ten-year histories walk thousands of them per tap, so the
// arithmetic runs on day numbers; dayjs serves wherever a time zone is involved.
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

export const MINUTE_S = 60;
export const HOUR_S = 3600;
const DAY_MS = 86_400_000;

/** Weekdays in the order that a week shows them. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const dayNumber = memoize(date => Date.parse(date) / DAY_MS);
export const dateOfDay = memoize(day => new Date(day * DAY_MS).toISOString().slice(0, 10));
export const weekdayOfDay = day => (day + 4) % 7;

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const weekdayOf = date => weekdayOfDay(dayNumber(date));
export const mondayOf = date => addDays(date, -((weekdayOf(date) + 6) % 7));

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** The date that this device's calendar shows at an instant. */
export const localDateOf = instant => dayjs(instant).format('YYYY-MM-DD');
