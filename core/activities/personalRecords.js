import { groupBy } from 'es-toolkit';
import { PERSONAL_RECORDS, beats } from './metrics.js';

function historyOf(record, activities) {
  const history = [];
  let best;
  for (let index = activities.length - 1; index >= 0; index--) {
    const value = activities[index].bests[record.metric];
    if (!value || (best && !beats(record, value, best))) continue;
    const { id, startAt, localDate } = activities[index];
    history.push({ value, activityId: id, achievedAt: startAt, localDate });
    best = value;
  }
  return history;
}

/**
 * The records that have been set in `activities`, which come newest first.
 * `history` holds each time that one fell, oldest first.
 */
export function personalRecords(activities) {
  const bySport = groupBy(activities, activity => activity.sport);
  return PERSONAL_RECORDS.flatMap(record => {
    const { metric, sport } = record;
    const history = historyOf(record, bySport[sport] ?? []);
    return history.length ? [{ id: metric, metric, sport, ...history.at(-1), history }] : [];
  });
}
