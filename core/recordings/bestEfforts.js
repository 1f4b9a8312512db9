import { range, round } from 'es-toolkit';
import { PERSONAL_RECORDS, beats, isPossible } from '../activities/metrics.js';
import { growthBetween } from './series.js';

// Sixteen lengths of 25 m must make 400 m, whatever floating point says.
const EPSILON = 1e-6;

const MINUTES = [1, 2, 5, 10, 20, 30, 60, 120, 240].map(minutes => minutes * 60);

// `most` is about the world's best. Satellites can't time a pace over less than a minute.
export const PEAKS = {
  swim: { channel: 'speedMps', durationsS: MINUTES, most: s => 1.6 + 4.5 / Math.sqrt(s) },
  run: { channel: 'speedMps', durationsS: MINUTES, most: s => 6 + 20 / Math.sqrt(s) },
  bike: {
    channel: 'powerW',
    durationsS: [5, 15, 30, ...MINUTES],
    most: s => 470 + 4500 / Math.sqrt(s),
  },
};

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

const bestRate = (windowS, { times, values }) =>
  growthWithin(windowS, times, values).most / windowS;

function bestEffort({ distanceM, windowS }, { speedMps: distance, powerW: work }) {
  if (distanceM) return growthWithin(distanceM, distance.values, distance.times).least;
  return windowS && bestRate(windowS, work);
}

/** What counts toward personal records, on clock time. `totals` holds each channel's running total. */
export function bestEfforts(sport, totals) {
  const bests = {};
  for (const record of PERSONAL_RECORDS.filter(each => each.sport === sport)) {
    const value = Math.round(bestEffort(record, totals));
    if (Number.isFinite(value) && isPossible(record, value)) bests[record.metric] = value;
  }
  return bests;
}

/** The better of two accounts of one recording's best efforts. */
export function betterBests(some, others) {
  const bests = { ...others, ...some };
  for (const record of PERSONAL_RECORDS) {
    const other = others[record.metric];
    if (other && beats(record, other, bests[record.metric])) bests[record.metric] = other;
  }
  return bests;
}

/** The best power or speed held for each duration, as `{[channel]: {[seconds]: value}}`. */
export function peaksOf(sport, totals) {
  const { channel, durationsS, most } = PEAKS[sport] ?? {};
  if (!totals[channel]) return {};
  const held = durationsS
    .map(seconds => [seconds, round(bestRate(seconds, totals[channel]), 3)])
    .filter(([seconds, value]) => value > 0 && value <= most(seconds));
  return held.length ? { [channel]: Object.fromEntries(held) } : {};
}

const WEIGHTING_STEP_S = 5;
const WEIGHTING_STEPS = 6;
const SHORTEST_WEIGHTED_S = 300;

/** The steady power that would have cost as much: the fourth-power mean of 30-second averages. */
export function weightedPower({ recordedS, values }) {
  if (!(recordedS.at(-1) >= SHORTEST_WEIGHTED_S)) return undefined;
  const joules = growthBetween(range(0, recordedS.at(-1), WEIGHTING_STEP_S), recordedS, values);
  let [windowJ, sum] = [0, 0];
  joules.forEach((stepJ, step) => {
    windowJ += stepJ - (joules[step - WEIGHTING_STEPS] ?? 0);
    if (step >= WEIGHTING_STEPS - 1) sum += windowJ ** 4;
  });
  const meanJ = (sum / (joules.length - WEIGHTING_STEPS + 1)) ** 0.25;
  return Math.round(meanJ / (WEIGHTING_STEPS * WEIGHTING_STEP_S)) || undefined;
}
