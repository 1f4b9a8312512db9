import { once } from 'es-toolkit';
import { measured } from '../../activities/outsideValues.js';
import { movingS } from '../../recordings/distance.js';
import { meansBetween, pauseGapS, readingsOf } from '../../recordings/series.js';

// Within this, two figures for one thing differ only by rounding.
const AGREEMENT = 0.01;
const BORNE_OUT_WITHIN = 0.2;

function recordedS(times) {
  const pauseS = pauseGapS(times);
  let totalS = 0;
  for (let i = 1; i < times.length; i++) {
    if (times[i] - times[i - 1] <= pauseS) totalS += times[i] - times[i - 1];
  }
  return totalS;
}

const averageOf = (samples, channel) =>
  meansBetween([-Infinity, Infinity], readingsOf(samples, channel))[0];

function timesOf(sport, stated, { timeS }, covered) {
  const sampledS = once(() => measured('durationS', movingS(sport, covered) || recordedS(timeS)));
  const spanS = measured('elapsedS', timeS.at(-1));
  const timerS = measured('durationS', stated.durationS) ?? sampledS();
  const clockS = measured('elapsedS', stated.elapsedS) ?? Math.max(spanS, timerS);
  if (!(timerS > clockS * (1 + AGREEMENT))) {
    return { durationS: Math.min(timerS ?? clockS, clockS), elapsedS: clockS };
  }
  // No timer outruns the clock: the two are swapped, or one is wrong. The samples tell which.
  const borneOut = seconds =>
    [timerS, clockS].find(each => Math.abs(each / seconds - 1) <= BORNE_OUT_WITHIN) ??
    seconds ??
    timerS;
  const durationS = borneOut(sampledS());
  return { durationS, elapsedS: Math.max(borneOut(spanS), durationS) };
}

/** The totals that the file states, with those that it leaves out worked out from its samples. */
export function completeTotals(sport, stated, { samples, covered, profile }) {
  const total = (field, workOut) => measured(field, stated[field]) ?? measured(field, workOut());
  return {
    ...timesOf(sport, stated, samples, covered),
    distanceM: total('distanceM', () => covered.values.at(-1)) ?? 0,
    elevationM: measured('elevationM', stated.elevationM ?? profile.ascentM) ?? 0,
    calories: measured('calories', stated.calories),
    avgHr: total('avgHr', () => averageOf(samples, 'hr')),
    avgPowerW: sport === 'bike' ? total('avgPowerW', () => averageOf(samples, 'powerW')) : null,
  };
}
