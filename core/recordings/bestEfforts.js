import { round } from 'es-toolkit';
import { PERSONAL_RECORDS, beats, isPossible } from '../activities/metrics.js';
import { EPSILON } from './bestRates.js';
import { edgesOf, growthBetween, interpolated } from './series.js';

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

/** What counts toward personal records, on clock time. `bestRate` is that of the sport's peaks. */
export function bestEfforts(sport, distance, bestRate) {
  const bests = {};
  for (const record of PERSONAL_RECORDS.filter(each => each.sport === sport)) {
    const { distanceM, windowS } = record;
    const value = Math.round(
      distanceM ? fastestS(distanceM, distance) : windowS && bestRate(windowS),
    );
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
export function peaksOf(sport, bestRate) {
  const { channel, durationsS = [], most } = PEAKS[sport] ?? {};
  const held = durationsS
    .map(seconds => [seconds, round(bestRate(seconds), 3)])
    .filter(([seconds, value]) => value > 0 && value <= most(seconds));
  // Given rising numbers as keys, an engine makes room for all those between.
  return held.length ? { [channel]: Object.fromEntries(held.reverse()) } : {};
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
