import { bestEfforts } from './bestEfforts.js';
import { accumulate, seriesOf } from './series.js';
import { speedCurve } from './speedCurve.js';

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

/**
 * What is kept of a full recording. `timeS` is clock time since the start. The other arrays run
 * beside it; each may be absent or hold nulls, and `distanceM` is a running total.
 */
export function summariseRecording({ sport, timeS, distanceM, speedMps, powerW }) {
  const measured = seriesOf(timeS, distanceM);
  const travelled = measured.values.at(-1) > 0 ? measured : accumulate(seriesOf(timeS, speedMps));
  const distance = withoutLeaps(sport, travelled);
  const work = accumulate(seriesOf(timeS, sport === 'bike' ? powerW : null));
  return { speedSeries: speedCurve(distance), bests: bestEfforts(sport, { distance, work }) };
}
