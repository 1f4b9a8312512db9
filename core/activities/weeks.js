import { dayNumber } from '../calendar/index.js';

const weekOfDay = day => Math.floor((day + 3) / 7);

/** Counts weeks, Monday to Sunday, from 1970. */
export const weekNumberOf = date => weekOfDay(dayNumber(date));

/**
 * The sources that each week needs to be merged on its own. It also gets the days that touch it,
 * since twins can lie either side of midnight.
 */
export function sourcesByWeek(sources) {
  const byWeek = new Map();
  const add = (week, source) => byWeek.get(week)?.push(source) ?? byWeek.set(week, [source]);
  sources.forEach(source => {
    const day = dayNumber(source.localDate);
    const before = weekOfDay(day - 1);
    const after = weekOfDay(day + 1);
    add(before, source);
    if (after !== before) add(after, source);
  });
  return byWeek;
}
