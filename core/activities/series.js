// A series is `{times, values}`: ascending seconds, each with a reading or a running total.
import { median } from 'es-toolkit';

const SHORTEST_PAUSE_S = 15;
const SAMPLED_STEPS = 200;

/** The readings that a sensor really gave, in time order. */
export function seriesOf(timeS, readings) {
  const times = [];
  const values = [];
  let latestS = -Infinity;
  readings?.forEach((value, index) => {
    const time = timeS[index];
    if (!Number.isFinite(value) || !Number.isFinite(time) || value < 0 || time <= latestS) return;
    times.push(time);
    values.push(value);
    latestS = time;
  });
  return { times, values };
}

/** The gap between samples that means a pause. Devices sample every second or once a minute. */
export function pauseGapS(times) {
  const steps = [];
  const stride = Math.ceil(times.length / SAMPLED_STEPS);
  for (let i = 1; i < times.length; i += stride) steps.push(times[i] - times[i - 1]);
  return Math.max(SHORTEST_PAUSE_S, 3 * median(steps));
}

/** The running total of a rate: distance from speed, work from power. A pause adds nothing. */
export function accumulate({ times, values }) {
  const pauseS = pauseGapS(times);
  let total = 0;
  const totals = values.map((rate, index) => {
    const stepS = index ? times[index] - times[index - 1] : 0;
    if (stepS <= pauseS) total += rate * stepS;
    return total;
  });
  return { times, values: totals };
}
