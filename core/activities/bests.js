import { groupBy } from 'es-toolkit';
import { RECORDS, beats, believableSpeedMps, isPossible } from './metrics.js';

const MOST_ABOVE_DISTANCE = 1.03;
const RECORDS_BY_SPORT = groupBy(RECORDS, record => record.sport);

function fromTotals(record, activity, details) {
  if (record.metric === 'longestRide') return believableSpeedMps(activity) && activity.distanceM;
  if (!record.distanceM || details.some(detail => detail?.hasCurve)) return null;
  const ratio = activity.distanceM / record.distanceM;
  return ratio >= 1 && ratio <= MOST_ABOVE_DISTANCE ? Math.round(activity.elapsedS / ratio) : null;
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
