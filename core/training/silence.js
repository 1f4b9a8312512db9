import { addDays, daysBetween } from '../calendar/index.js';
import { LONG_ABSENCE_DAYS } from '../plan/index.js';

/**
 * A week or more without training that no time off explains, as its dates and `days`; else null.
 * `answeredOn` is the last day that the athlete was asked and had nothing to add.
 */
export function unexplainedSilence({ periods, activities, today }, sessions, answeredOn = '') {
  const accountedFor = [
    answeredOn,
    addDays(periods.at(-1).from, -1),
    ...activities.filter(({ sport }) => sport !== 'other').map(activity => activity.localDate),
    ...sessions.filter(each => each.status === 'done' || each.excused).map(each => each.date),
  ];
  const lastDate = accountedFor.reduce(
    (last, date) => (date > last && date <= today ? date : last),
    '',
  );
  const startDate = addDays(lastDate || today, 1);
  const days = daysBetween(startDate, today);
  const hasMissed = sessions.some(each => each.status === 'missed' && each.date >= startDate);
  return days >= LONG_ABSENCE_DAYS && hasMissed
    ? { startDate, endDate: addDays(today, -1), days }
    : null;
}
