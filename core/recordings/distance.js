const TOP_BURST_MPS = { swim: 5, run: 12.5, bike: 40, other: 70 };

/** Distance covered, less the leaps of a lost satellite fix and the resets of an odometer. */
export function withoutLeaps(sport, { times, values }) {
  const topMps = TOP_BURST_MPS[sport] ?? TOP_BURST_MPS.other;
  let coveredM = 0;
  let movedAtS = times[0];
  const covered = values.map((value, index) => {
    const stepM = index ? value - values[index - 1] : 0;
    if (stepM > 0) {
      // Timed from the last advance, since some devices repeat a distance and then catch up.
      if (stepM <= topMps * (times[index] - movedAtS)) coveredM += stepM;
      movedAtS = times[index];
    }
    return coveredM;
  });
  return { times, values: covered };
}
