import { groupBy } from 'es-toolkit';
import { PERSONAL_RECORDS, beats } from './metrics.js';

function historyOf(record, activities, earlier = []) {
  const history = [...earlier];
  let best = history.at(-1)?.value;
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
 * The records that have been set in `activities`, which come newest first, going on from any
 * `earlier` ones. `history` holds each time that one fell, oldest first.
 */
export function personalRecords(activities, earlier = []) {
  const bySport = groupBy(activities, activity => activity.sport);
  return PERSONAL_RECORDS.flatMap(record => {
    const { metric, sport } = record;
    const before = earlier.find(each => each.metric === metric);
    const history = historyOf(record, bySport[sport] ?? [], before?.history);
    return history.length ? [{ id: metric, metric, sport, ...history.at(-1), history }] : [];
  });
}
