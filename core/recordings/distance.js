import { measured } from '../activities/outsideValues.js';

const SLOWEST_MOVING_MPS = { swim: 0.15, run: 0.5, bike: 1, other: 0.2 };
const TOP_BURST_MPS = { swim: 5, run: 12.5, bike: 40, other: 70 };
// Some devices repeat a position or a distance for a few seconds, and then catch up.
const LONGEST_HELD_S = 10;
const AGREEMENT = 0.01;
const SAME_STRETCH = 0.1;

/** Distance covered, less the leaps of a lost satellite fix and the resets of an odometer. */
export function withoutLeaps(sport, { times, values }) {
  const topMps = TOP_BURST_MPS[sport] ?? TOP_BURST_MPS.other;
  const coveredAtS = new Array(times.length);
  const coveredM = new Array(times.length);
  let countedM = 0;
  let totalM = 0;
  let movedAtS = times[0];
  let movedCount = 1;
  let count = 0;
  for (let i = 0; i < times.length; i++) {
    const stepM = i ? values[i] - values[i - 1] : 0;
    if (stepM > 0) {
      countedM += stepM;
      const sinceS = times[i] - movedAtS;
      if (stepM <= topMps * sinceS) totalM += stepM;
      if (sinceS <= LONGEST_HELD_S) count = movedCount;
      movedAtS = times[i];
      movedCount = count + 1;
    }
    coveredAtS[count] = times[i];
    coveredM[count++] = totalM;
  }
  coveredAtS.length = coveredM.length = count;
  return { times: coveredAtS, values: coveredM, countedM };
}

export function movingS(sport, { times, values }) {
  let totalS = 0;
  for (let i = 1; i < times.length; i++) {
    const stepS = times[i] - times[i - 1];
    if (values[i] - values[i - 1] >= SLOWEST_MOVING_MPS[sport] * stepS) totalS += stepS;
  }
  return totalS;
}

/**
 * The factor that brings the samples to a total that the athlete corrected, as after a treadmill run.
 * A total for more or less time than the samples hold is no correction.
 */
export function correctionOf(sport, stated, covered) {
  const { countedM } = covered;
  const factor = measured('distanceM', stated.distanceM) / countedM;
  if (!factor || !countedM || Math.abs(factor - 1) <= AGREEMENT) return 1;
  const sampledShare = movingS(sport, covered) / (stated.durationS || stated.elapsedS);
  const isSameStretch =
    factor > 1 ? sampledShare >= 1 - AGREEMENT : sampledShare <= 1 + SAME_STRETCH;
  return isSameStretch ? factor : 1;
}
