const TOP_BURST_MPS = { swim: 5, run: 12.5, bike: 40, other: 70 };
// Some devices repeat a position or a distance for a few seconds, and then catch up.
const LONGEST_HELD_S = 10;

/** Distance covered, less the leaps of a lost satellite fix and the resets of an odometer. */
export function withoutLeaps(sport, { times, values }) {
  const topMps = TOP_BURST_MPS[sport] ?? TOP_BURST_MPS.other;
  const covered = { times: [], values: [] };
  let [coveredM, movedAtS, movedCount] = [0, times[0], 1];
  values.forEach((value, index) => {
    const stepM = index ? value - values[index - 1] : 0;
    if (stepM > 0) {
      const sinceS = times[index] - movedAtS;
      if (stepM <= topMps * sinceS) coveredM += stepM;
      if (sinceS <= LONGEST_HELD_S) covered.times.length = covered.values.length = movedCount;
      movedAtS = times[index];
      movedCount = covered.times.length + 1;
    }
    covered.times.push(times[index]);
    covered.values.push(coveredM);
  });
  return covered;
}
