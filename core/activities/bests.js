import { groupBy } from 'es-toolkit';
import { PERSONAL_RECORDS, beats, believableSpeedMps, isPossible } from './metrics.js';

// The shares of a record's distance at which an average pace counts. 3.1 mi is 5 km, and a longer
// run holds a stretch at least as fast as its average. A longer swim is made of sets and rests.
const COUNTING_SHARES = { run: [0.9975, Infinity], swim: [1, 1.03] };
const RECORDS_BY_SPORT = groupBy(PERSONAL_RECORDS, record => record.sport);

const timeOver = (record, { distanceM, elapsedS }) =>
  Math.round(elapsedS * Math.min(record.distanceM / distanceM, 1));

function fromTotals(record, activity, details) {
  if (record.metric === 'longestRide') return believableSpeedMps(activity) && activity.distanceM;
  if (!record.distanceM || details.some(detail => detail?.hasCurve)) return null;
  const ratio = activity.distanceM / record.distanceM;
  const [least, most] = COUNTING_SHARES[record.sport];
  const isBelievable = RECORDS_BY_SPORT[record.sport].every(
    each =>
      activity.distanceM < least * each.distanceM || isPossible(each, timeOver(each, activity)),
  );
  return ratio >= least && ratio <= most && isBelievable ? timeOver(record, activity) : null;
}

/** An activity's best efforts: from any of its recordings or, where it has none, its totals. */
export function activityBests(activity, details) {
  const bests = {};
  RECORDS_BY_SPORT[activity.sport]?.forEach(record => {
    const consider = value => {
      const best = bests[record.metric];
      if (isPossible(record, value) && (!best || beats(record, value, best))) {
        bests[record.metric] = value;
      }
    };
    consider(fromTotals(record, activity, details));
    details.forEach(detail => consider(detail?.bests[record.metric]));
  });
  return bests;
}
