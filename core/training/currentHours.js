import { sumBy } from 'es-toolkit';
import { outingsOf } from '../analysis/outings.js';
import { HOUR_S, daysBetween } from '../calendar/index.js';

export const CURRENT_HOURS_DAYS = 28;
const LEAST_DAYS = 7;
const MOST_HOURS = 30;

/**
 * The weekly hours in recent sessions and activities, to the half hour, over the days since the
 * first of them. Null when they span less than a week, which says too little.
 */
export function currentWeeklyHours(sessions, activities, today) {
  const training = activities.filter(activity => activity.sport !== 'other');
  const [first] = [
    ...sessions.map(each => each.date),
    ...training.map(each => each.localDate),
  ].sort();
  const days = first ? daysBetween(first, today) : 0;
  if (days < LEAST_DAYS) return null;

  const weeklyS = (sumBy(outingsOf(training, sessions), outing => outing.durationS) * 7) / days;
  return Math.min(MOST_HOURS, Math.round((2 * weeklyS) / HOUR_S) / 2);
}
