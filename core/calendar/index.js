// Plain `YYYY-MM-DD` dates. Plans and ten-year histories walk thousands of them per tap, so the
// arithmetic runs on day numbers; dayjs serves wherever a time zone is involved.
import dayjs from 'dayjs';

export const MINUTE_S = 60;
export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;
export const DAY_MS = 1000 * DAY_S;

/** Weekdays in the order that a week shows them. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** One look-up a call: a general memoiser takes three times as long. */
function remembered(convert) {
  const known = new Map();
  return key => known.get(key) ?? known.set(key, convert(key)).get(key);
}

// Rounding gives the engine an integer, whose sums and look-ups are quicker than a float's.
export const dayNumber = remembered(date => Math.round(Date.parse(date) / DAY_MS));
export const dateOfDay = remembered(day => new Date(day * DAY_MS).toISOString().slice(0, 10));
export const weekdayOfDay = day => (day + 4) % 7;
export const mondayOfDay = day => day - weekdayOfDay(day - 1);

export const addDays = (date, days) => dateOfDay(dayNumber(date) + days);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const weekdayOf = date => weekdayOfDay(dayNumber(date));
export const mondayOf = date => dateOfDay(mondayOfDay(dayNumber(date)));

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** The date that this device's calendar shows at an instant. */
export const localDateOf = instant => dayjs(instant).format('YYYY-MM-DD');
