// A series is `{times, values}`: ascending seconds, each with a reading or a running total.
import { median } from 'es-toolkit';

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

/** The readings of one channel that its sensor really gave, in time order. */
export function seriesOf(samples, channel) {
  const [least, most] = POSSIBLE[channel];
  const times = [];
  const values = [];
  let latestS = -Infinity;
  samples?.[channel]?.forEach((value, index) => {
    const time = samples.timeS[index];
    if (value === null || !(value >= least && value <= most)) return;
    if (!Number.isFinite(time) || time <= latestS) return;
    times.push(time);
    values.push(value);
    latestS = time;
  });
  return { times, values };
}

function usualStepS(times) {
  const steps = [];
  const stride = Math.ceil(times.length / SAMPLED_STEPS);
  for (let i = 1; i < times.length; i += stride) steps.push(times[i] - times[i - 1]);
  return median(steps) || 1;
}

/** The gap between samples that means a pause. Devices sample every second or once a minute. */
export const pauseGapS = times => Math.max(SHORTEST_PAUSE_S, 3 * usualStepS(times));

/**
 * The running total of a rate (distance from speed, work from power), and in `recordedS` that of the
 * time measured. A pause adds nothing. A reading stands for the time before it, so the first one,
 * and the first after a pause, stand for one usual step.
 */
export function accumulate({ times, values }) {
  const [stepS, pauseS] = [usualStepS(times), pauseGapS(times)];
  const totals = { times: [], values: [], recordedS: [] };
  let [total, recordedS, previousS] = [0, 0, -Infinity];
  function reach(time) {
    totals.times.push(time);
    totals.values.push(total);
    totals.recordedS.push(recordedS);
    previousS = time;
  }
  times.forEach((time, index) => {
    if (time - previousS > pauseS) reach(time - stepS);
    total += values[index] * (time - previousS);
    recordedS += time - previousS;
    reach(time);
  });
  return totals;
}

/** How much a running total grows from each of the ascending `edgesS` to the next. */
export function growthBetween(edgesS, times, totals) {
  let index = 0;
  const reached = edgesS.map(edgeS => {
    while (times[index + 1] <= edgeS) index++;
    if (edgeS <= times[index] || index >= times.length - 1) return totals[index] ?? 0;
    const share = (edgeS - times[index]) / (times[index + 1] - times[index]);
    return totals[index] + share * (totals[index + 1] - totals[index]);
  });
  return reached.slice(1).map((total, step) => total - reached[step]);
}

/** The mean of what `accumulate` summed, from each edge to the next. Null with no reading there. */
export function meansBetween(edgesS, { times, values, recordedS }) {
  const seconds = growthBetween(edgesS, times, recordedS);
  return growthBetween(edgesS, times, values).map((sum, step) =>
    seconds[step] > 0.01 ? sum / seconds[step] : null,
  );
}
