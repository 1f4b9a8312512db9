import { once } from 'es-toolkit';
import { measured } from '../activities/outsideValues.js';
import { withoutLeaps } from '../recordings/distance.js';
import { accumulate, pauseGapS, seriesOf } from '../recordings/series.js';

const SLOWEST_MOVING_MPS = { swim: 0.15, run: 0.5, bike: 1, other: 0.2 };
// An altimeter wanders by a metre or two on level ground.
const LEAST_CLIMB_M = 3;

function movingS(sport, { times, values }) {
  let totalS = 0;
  for (let i = 1; i < times.length; i++) {
    const stepS = times[i] - times[i - 1];
    if (values[i] - values[i - 1] >= SLOWEST_MOVING_MPS[sport] * stepS) totalS += stepS;
  }
  return totalS;
}

function recordedS(times) {
  const pauseS = pauseGapS(times);
  let totalS = 0;
  for (let i = 1; i < times.length; i++) {
    if (times[i] - times[i - 1] <= pauseS) totalS += times[i] - times[i - 1];
  }
  return totalS;
}

function ascentM(altitudesM) {
  let totalM = 0;
  let levelM = altitudesM[0];
  altitudesM.forEach(altitudeM => {
    if (Math.abs(altitudeM - levelM) < LEAST_CLIMB_M) return;
    totalM += Math.max(0, altitudeM - levelM);
    levelM = altitudeM;
  });
  return totalM;
}

function averageOf(series) {
  const totals = accumulate(series);
  return totals.values.at(-1) / totals.recordedS.at(-1);
}

/** The totals that the file states, with those that it leaves out worked out from its samples. */
export function completeTotals(stated, { sport, timeS, distanceM, altitudeM, hr, powerW }) {
  const total = (field, workOut) => measured(field, stated[field]) ?? measured(field, workOut());
  const covered = once(() => withoutLeaps(sport, seriesOf({ timeS, distanceM }, 'distanceM')));
  const inMotionS = total('durationS', () => movingS(sport, covered()) || recordedS(timeS));
  const elapsedS = total('elapsedS', () => Math.max(timeS.at(-1) ?? 0, inMotionS));
  return {
    durationS: Math.min(inMotionS ?? elapsedS, elapsedS),
    elapsedS,
    distanceM: total('distanceM', () => covered().values.at(-1)) ?? 0,
    elevationM:
      measured('elevationM', stated.elevationM ?? ascentM(altitudeM.filter(Number.isFinite))) ?? 0,
    calories: measured('calories', stated.calories),
    avgHr: total('avgHr', () => averageOf(seriesOf({ timeS, hr }, 'hr'))),
    avgPowerW:
      sport === 'bike'
        ? total('avgPowerW', () => averageOf(seriesOf({ timeS, powerW }, 'powerW')))
        : null,
  };
}
