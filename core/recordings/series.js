// A series is `{times, values}`: ascending seconds, each with a reading or a running total.
// An import passes over tens of millions of samples, hence the plain loops.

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

/** An array to fill with figures. Growing one, or making a typed one, takes several times as long. */
export const roomFor = count => new Array(count);

/** The readings of one channel that its sensor really gave, in time order. */
export function seriesOf(samples, channel) {
  const [least, most] = POSSIBLE[channel];
  const [timeS, readings] = [samples?.timeS, samples?.[channel] ?? []];
  const times = roomFor(readings.length);
  const values = roomFor(readings.length);
  let count = 0;
  let latestS = -Infinity;
  for (let i = 0; i < readings.length; i++) {
    const time = timeS[i];
    const value = readings[i];
    if (value === null || !(value >= least && value <= most)) continue;
    if (!Number.isFinite(time) || time <= latestS) continue;
    times[count] = latestS = time;
    values[count++] = value;
  }
  times.length = values.length = count;
  return { times, values };
}

/** The median of the steps. */
function usualStepS(times) {
  if (times.length < 2) return 1;
  const stride = Math.ceil(times.length / SAMPLED_STEPS);
  const steps = new Float64Array(Math.ceil((times.length - 1) / stride));
  for (let i = 0; i < steps.length; i++) steps[i] = times[i * stride + 1] - times[i * stride];
  steps.sort();
  const middle = (steps.length - 1) / 2;
  return (steps[Math.floor(middle)] + steps[Math.ceil(middle)]) / 2 || 1;
}

const pauseAfter = stepS => Math.max(SHORTEST_PAUSE_S, 3 * stepS);

/** The gap between samples that means a pause. Devices sample every second or once a minute. */
export const pauseGapS = times => pauseAfter(usualStepS(times));

function countStretches(times, pauseS) {
  let count = Math.min(1, times.length);
  for (let i = 1; i < times.length; i++) if (times[i] - times[i - 1] > pauseS) count++;
  return count;
}

/**
 * The running total of a rate (distance from speed, work from power), and in `recordedS` that of the
 * time measured. A pause adds nothing. A reading stands for the time before it, so the first one,
 * and the first after a pause, stand for one usual step.
 */
export function accumulate({ times: readAtS, values: rates }) {
  const stepS = usualStepS(readAtS);
  const pauseS = pauseAfter(stepS);
  const length = readAtS.length + countStretches(readAtS, pauseS);
  const times = roomFor(length);
  const values = roomFor(length);
  const recordedS = roomFor(length);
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
  const edgesS = roomFor(count + 1);
  for (let i = 0; i <= count; i++) edgesS[i] = i * stepS;
  return edgesS;
}

/** How much a running total grows from each of the ascending `edgesS` to the next. */
export function growthBetween(edgesS, times, totals) {
  const growth = roomFor(Math.max(0, edgesS.length - 1));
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

/** The mean of what `accumulate` summed, from each edge to the next. NaN with no reading there. */
export function meansBetween(edgesS, { times, values, recordedS }) {
  if (!times.length) return values;
  const seconds = growthBetween(edgesS, times, recordedS);
  const means = growthBetween(edgesS, times, values);
  for (let i = 0; i < means.length; i++) means[i] = seconds[i] > 0.01 ? means[i] / seconds[i] : NaN;
  return means;
}
