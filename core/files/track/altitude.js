// A barometer is steady to a few decimetres, while a phone's satellites stray by metres. So how much
// is smoothed away, and the least rise that counts, follow from how much the readings ripple.
import { HOUR_S } from '../../calendar/index.js';
import { pauseGapS } from '../../recordings/series.js';

const [LEAST_RISE_M, SURE_RISE_M] = [2, 10];
const LONGEST_SMOOTHING_S = 45;
// For each metre an hour that is gained in ripples. A barometer on a road gives about 50.
const SMOOTHING_S_PER_RIPPLE = 0.07;
const RISE_M_PER_RIPPLE = 0.02;
const LIFT_S = 120;

const middleOf = (a, b, c) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/** The median of the five readings around each, which a spike of one or two doesn't move. */
function withoutSpikes(values) {
  if (values.length < 5) return values;
  return values.map((_, index) => {
    const at = middleOf(2, index, values.length - 3);
    // Destructuring is slow without a JIT, and this runs for every sample.
    const a = values[at - 2];
    const b = values[at - 1];
    const c = values[at + 1];
    const d = values[at + 2];
    const low = Math.max(Math.min(a, b), Math.min(c, d));
    return middleOf(values[at], low, Math.min(Math.max(a, b), Math.max(c, d)));
  });
}

function smoothed(times, values, reachS) {
  let [first, end, sumM] = [0, 0, 0];
  return times.map(time => {
    while (times[end] <= time + reachS) sumM += values[end++];
    while (times[first] < time - reachS) sumM -= values[first++];
    return sumM / (end - first);
  });
}

/** Each rise counts whole, from its foot to its top. Height gained in a long pause was a lift. */
function ascentOf(times, values, leastM) {
  const liftS = Math.max(LIFT_S, pauseGapS(times));
  let [totalM, turnM, isRising] = [0, values[0], false];
  values.forEach((value, index) => {
    const riseM = value - turnM;
    if (times[index] - times[index - 1] > liftS || riseM < (isRising ? -leastM : 0)) {
      turnM = value;
      isRising = false;
    } else if (riseM > (isRising ? 0 : leastM)) {
      totalM += riseM;
      turnM = value;
      isRising = true;
    }
  });
  return totalM;
}

/** `{timeS, altitudeM, ascentM}`: the ground behind a series of altitudes, and its climb. */
export function profileOf({ times, values }) {
  const despiked = withoutSpikes(values);
  const ripplesM = ascentOf(times, despiked, 0) - ascentOf(times, despiked, SURE_RISE_M);
  const ripple = (ripplesM * HOUR_S) / (times.at(-1) - times[0]) || 0;
  const reachS = middleOf(0, SMOOTHING_S_PER_RIPPLE * ripple, LONGEST_SMOOTHING_S);
  const leastM = middleOf(LEAST_RISE_M, RISE_M_PER_RIPPLE * ripple, SURE_RISE_M);
  const altitudeM = smoothed(times, despiked, reachS);
  return { timeS: times, altitudeM, ascentM: ascentOf(times, altitudeM, leastM) };
}
