// A series is `{times, values}`: ascending seconds, each with a reading or a running total.
// An import passes over tens of millions of samples, hence the plain loops, and arrays made at
// their full length: growing one, or making a typed one, takes several times as long.
import { MONTH_S } from '../activities/outsideValues.js';

const SHORTEST_PAUSE_S = 15;
const SAMPLED_STEPS = 200;

// Converters pass on a sensor's marks for no reading, such as 255 bpm and 65535 W.
const POSSIBLE = {
  distanceM: [0, 1e8],
  speedMps: [0, 100],
  hr: [1, 250],
  powerW: [0, 3000],
  altitudeM: [-450, 8900],
};

/** The readings of one channel that its sensor really gave, in time order. Most need no copy. */
export function seriesOf(samples, channel) {
  const [least, most] = POSSIBLE[channel];
  const [timeS, readings] = samples?.[channel] ? [samples.timeS, samples[channel]] : [[], []];
  const length = Math.max(timeS.length, readings.length);
  let kept;
  let latestS = -MONTH_S;
  for (let i = 0; i < length; i++) {
    const time = timeS[i];
    const value = readings[i];
    const isPossible = value >= least && value <= most && value !== null;
    if (isPossible && time > latestS && time <= MONTH_S && time !== null) {
      latestS = time;
      if (!kept) continue;
      kept.times.push(time);
      kept.values.push(value);
    } else kept ??= { times: timeS.slice(0, i), values: readings.slice(0, i) };
  }
  return kept ?? { times: timeS, values: readings };
}

/** The median of the steps. Whole milliseconds sort several times faster than fractions. */
function usualStepS(times) {
  if (times.length < 2) return 1;
  const stride = Math.ceil(times.length / SAMPLED_STEPS);
  const stepsMs = new Uint32Array(Math.ceil((times.length - 1) / stride));
  for (let i = 0, at = 0; i < stepsMs.length; i++, at += stride) {
    stepsMs[i] = Math.round((times[at + 1] - times[at]) * 1000);
  }
  stepsMs.sort();
  const middle = (stepsMs.length - 1) / 2;
  return (stepsMs[Math.floor(middle)] + stepsMs[Math.ceil(middle)]) / 2 / 1000 || 1;
}

const pauseAfter = stepS => Math.max(SHORTEST_PAUSE_S, 3 * stepS);

/** The gap between samples that means a pause. Devices sample every second or once a minute. */
export const pauseGapS = times => pauseAfter(usualStepS(times));

/** A series in which each reading stands for the time before it, or after a pause for `stepS`. */
export function readingsOf(samples, channel) {
  const { times, values } = seriesOf(samples, channel);
  return { times, values, stepS: usualStepS(times) };
}

/**
 * The running total of readings (distance from speed, work from power), and in `recordedS` that of
 * the time measured. A pause adds nothing.
 */
export function accumulate({ times: readAtS, values: rates, stepS }) {
  const pauseS = pauseAfter(stepS);
  const length = readAtS.length && readAtS.length + 1;
  const times = new Array(length);
  const values = new Array(length);
  const recordedS = new Array(length);
  let total = 0;
  let totalS = 0;
  let previousS = -Infinity;
  for (let i = 0, at = 0; i < readAtS.length; i++) {
    const time = readAtS[i];
    if (time - previousS > pauseS) {
      times[at] = previousS = time - stepS;
      values[at] = total;
      recordedS[at++] = totalS;
    }
    times[at] = time;
    values[at] = total += rates[i] * (time - previousS);
    recordedS[at++] = totalS += time - previousS;
    previousS = time;
  }
  return { times, values, recordedS };
}

/** What `other` reads where `axis` reaches `point`, which lies between its samples `i` and `i + 1`. */
export const interpolated = (point, i, axis, other) =>
  other[i] + ((point - axis[i]) / (axis[i + 1] - axis[i])) * (other[i + 1] - other[i]);

/** The edges of `count` steps from the start. */
export function edgesOf(count, stepS) {
  const edgesS = new Array(count + 1);
  for (let i = 0; i <= count; i++) edgesS[i] = i * stepS;
  return edgesS;
}

/** How much a running total grows from each of the ascending `edgesS` to the next. */
export function growthBetween(edgesS, times, totals) {
  const growth = new Array(Math.max(0, edgesS.length - 1));
  const last = times.length - 1;
  if (last < 0) return growth.fill(0);
  let before = 0;
  for (let edge = 0, i = 0; edge < edgesS.length; edge++) {
    const edgeS = edgesS[edge];
    while (i < last && times[i + 1] <= edgeS) i++;
    const reached =
      i < last && edgeS > times[i] ? interpolated(edgeS, i, times, totals) : totals[i];
    if (edge) growth[edge - 1] = reached - before;
    before = reached;
  }
  return growth;
}

/** The mean of readings from each of the ascending `edgesS` to the next. NaN with none there. */
export function meansBetween(edgesS, { times, values, stepS }) {
  const { length } = times;
  if (!length || !edgesS.length) return [];
  const pauseS = pauseAfter(stepS);
  const means = new Array(edgesS.length - 1);
  let i = 0;
  while (i < length && times[i] <= edgesS[0]) i++;
  let previousS = i ? times[i - 1] : -Infinity;
  for (let step = 0; step < means.length; step++) {
    const endS = edgesS[step + 1];
    let reachedS = edgesS[step];
    let sum = 0;
    let sumS = 0;
    for (; i < length; i++) {
      const time = times[i];
      if (time - previousS > pauseS) reachedS = Math.min(endS, Math.max(reachedS, time - stepS));
      const isPast = time > endS;
      const heldS = (isPast ? endS : time) - reachedS;
      sum += values[i] * heldS;
      sumS += heldS;
      if (isPast) break;
      reachedS = previousS = time;
    }
    means[step] = sumS > 0.01 ? sum / sumS : NaN;
  }
  return means;
}
