import { RECORDS, isPossible } from './metrics.js';

// Sixteen lengths of 25 m must make 400 m, whatever floating point says.
const EPSILON = 1e-6;

/**
 * Slides a window `width` wide along `axis`, and gives the least and the most that `other` grows
 * within it. Both ascend. The window ends on a sample, and its start is interpolated.
 */
function growthWithin(width, axis, other) {
  let least = Infinity;
  let most = 0;
  let start = 0;
  for (let end = 1; end < axis.length; end++) {
    const from = axis[end] - width + EPSILON;
    if (from < axis[0]) continue;
    while (axis[start + 1] <= from) start++;
    const share = (from - axis[start]) / (axis[start + 1] - axis[start]);
    const growth = other[end] - other[start] - share * (other[start + 1] - other[start]);
    if (growth < least) least = growth;
    if (growth > most) most = growth;
  }
  return { least, most };
}

function bestEffort({ distanceM, windowS }, { distance, work }) {
  if (distanceM) return growthWithin(distanceM, distance.values, distance.times).least;
  return windowS && growthWithin(windowS, work.times, work.values).most / windowS;
}

/** The best efforts within running totals of `distance` and `work`, on clock time. */
export function bestEfforts(sport, totals) {
  const bests = {};
  for (const record of RECORDS.filter(each => each.sport === sport)) {
    const value = Math.round(bestEffort(record, totals));
    if (Number.isFinite(value) && isPossible(record, value)) bests[record.metric] = value;
  }
  return bests;
}
