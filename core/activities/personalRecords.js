import { RECORDS, beats } from './metrics.js';
import { oldestFirst } from './order.js';

function historyOf(record, activities) {
  const history = [];
  const efforts = activities.filter(activity => activity.bests[record.metric]).sort(oldestFirst);
  for (const { id, bests, startAt, localDate } of efforts) {
    const value = bests[record.metric];
    if (!history.length || beats(record, value, history.at(-1).value)) {
      history.push({ value, activityId: id, achievedAt: startAt, localDate });
    }
  }
  return history;
}

/** The records that have been set. `history` holds each time that one fell, oldest first. */
export const personalRecords = activities =>
  RECORDS.flatMap(record => {
    const { metric, sport } = record;
    const history = historyOf(record, activities);
    return history.length ? [{ id: metric, metric, sport, ...history.at(-1), history }] : [];
  });
