import { round } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { PERSONAL_RECORDS, beats, isPossible } from '../activities/metrics.js';
import { edgesOf, growthBetween, interpolated } from './series.js';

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

/** An effort ends on a sample, and its start is interpolated. */
function fastestS(distanceM, { times, values }) {
  let leastS = Infinity;
  for (let start = 0, end = 1; end < values.length; end++) {
    const fromM = values[end] - distanceM + EPSILON;
    if (fromM < values[0]) continue;
    while (values[start + 1] <= fromM) start++;
    const tookS = times[end] - interpolated(fromM, start, values, times);
    if (tookS < leastS) leastS = tookS;
  }
  return leastS;
}

/** The most that a running total grows in a second, on average over any `windowS`. */
function bestRate(windowS, { times, values }) {
  const { length } = times;
  let most = 0;
  let start = 0;
  let end = sortedIndex(times, times[0] + windowS - EPSILON);
  while (end < length) {
    const fromS = times[end] - windowS + EPSILON;
    while (times[start + 1] <= fromS) start++;
    const atStart = interpolated(fromS, start, times, values);
    if (values[end] - atStart > most) most = values[end] - atStart;
    // No later window starts lower, so a better one must end above this.
    const toBeat = atStart + most;
    do end++;
    while (end < length && values[end] <= toBeat);
  }
  return most / windowS;
}

function bestEffort({ distanceM, windowS }, { speedMps: distance, powerW: work }) {
  if (distanceM) return fastestS(distanceM, distance);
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
  const stepCount = Math.ceil(recordedS.at(-1) / WEIGHTING_STEP_S) - 1;
  const joules = growthBetween(edgesOf(stepCount, WEIGHTING_STEP_S), recordedS, values);
  let windowJ = 0;
  let sum = 0;
  for (let step = 0; step < stepCount; step++) {
    windowJ += joules[step] - (step < WEIGHTING_STEPS ? 0 : joules[step - WEIGHTING_STEPS]);
    if (step >= WEIGHTING_STEPS - 1) sum += windowJ * windowJ * windowJ * windowJ;
  }
  const meanJ = (sum / (joules.length - WEIGHTING_STEPS + 1)) ** 0.25;
  return Math.round(meanJ / (WEIGHTING_STEPS * WEIGHTING_STEP_S)) || undefined;
}
