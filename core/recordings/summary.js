import { isEmptyObject } from 'es-toolkit';
import { measured } from '../activities/outsideValues.js';
import { PEAKS, bestEfforts, peaksOf, weightedPower } from './bestEfforts.js';
import { bestRatesOf } from './bestRates.js';
import { correctionOf, withoutLeaps } from './distance.js';
import { packLaps } from './laps.js';
import { bytesOf, pack } from './packing.js';
import {
  accumulate,
  edgesOf,
  growthBetween,
  meansBetween,
  readingsOf,
  seriesOf,
} from './series.js';

// Fine enough to find a repeat of 30 seconds.
const FINEST_STEP_S = 5;
const MOST_STEPS = 3000;
const LONGEST_FINE_STEP_M = 100;
// 20 kB, less room for the id and the peaks.
const MOST_PACKED_BYTES = 19_200;

function curvesOf({ distance, hr, powerW, altitudeM }, spanS, stepS) {
  const edgesS = edgesOf(Math.max(1, Math.round(spanS / stepS)), stepS);
  // The last step is seldom whole.
  edgesS[edgesS.length - 1] = spanS;
  const speedMps = growthBetween(edgesS, distance.times, distance.values);
  for (let i = 0; i < speedMps.length; i++) speedMps[i] /= edgesS[i + 1] - edgesS[i];
  return pack({
    speedMps,
    hr: meansBetween(edgesS, hr),
    powerW: meansBetween(edgesS, powerW),
    altitudeM: meansBetween(edgesS, altitudeM),
  });
}

/** `figures`, with the finest curves that fit beside them. */
function withCurves(figures, series) {
  const endsS = Object.values(series).map(({ times }) => times.at(-1) ?? 0);
  const spanS = Math.max(1, ...endsS);
  const finestS = FINEST_STEP_S * Math.ceil(spanS / MOST_STEPS / FINEST_STEP_S);
  for (let stepS = finestS; ; stepS += finestS) {
    const channels = curvesOf(series, spanS, stepS);
    if (bytesOf(channels) + bytesOf(figures.laps) <= MOST_PACKED_BYTES) {
      return { stepS, channels, ...figures };
    }
  }
}

/** Whoever writes to a provider can stamp a sample in any year. */
const ifBelievable = samples =>
  measured('elapsedS', samples?.timeS.findLast(Number.isFinite)) ? samples : undefined;

/**
 * The curve comes from whichever was sampled more often. Measured distance gives truer best efforts
 * than summed speed, unless its long steps blur them.
 */
function distancesOf(sport, { distance, speed, stated = {} }) {
  function coveredOf(counted) {
    const covered = withoutLeaps(sport, counted);
    const correction = correctionOf(sport, stated, covered);
    return correction === 1
      ? covered
      : { ...covered, values: covered.values.map(m => m * correction) };
  }
  const byCount = coveredOf(seriesOf(ifBelievable(distance), 'distanceM'));
  const countedM = byCount.values.at(-1);
  if (countedM && !(speed?.timeS.length > distance.timeS.length)) {
    return { truest: byCount, finest: byCount };
  }
  const finest = coveredOf(accumulate(readingsOf(ifBelievable(speed), 'speedMps')));
  const isFine = countedM && countedM <= byCount.values.length * LONGEST_FINE_STEP_M;
  return { truest: isFine ? byCount : finest, finest };
}

/** Yields between its stages, each of which passes over every sample. */
function* summarising(sport, { hr, power, altitude, laps = [], ...motion }) {
  const { truest, finest } = distancesOf(sport, motion);
  const sensors = {
    hr,
    powerW: sport === 'bike' ? power : null,
    altitudeM: sport === 'swim' ? null : altitude,
  };
  const readings = {};
  for (const [channel, samples] of Object.entries(sensors)) {
    yield;
    readings[channel] = readingsOf(ifBelievable(samples), channel);
  }
  const totals = { speedMps: truest, powerW: accumulate(readings.powerW) };
  yield;
  const bestRate = bestRatesOf(totals[PEAKS[sport]?.channel]);
  // At an even effort, as on a trainer, no window can be ruled out, so each duration is a pass.
  for (const seconds of PEAKS[sport]?.durationsS ?? []) {
    bestRate(seconds);
    yield;
  }
  const figures = {
    laps: packLaps(sport, laps, { ...readings, distance: truest }),
    peaks: peaksOf(sport, bestRate),
    weightedPowerW: weightedPower(totals.powerW),
  };
  const bests = bestEfforts(sport, truest, bestRate);
  yield;
  const curve = withCurves(figures, { ...readings, distance: finest });
  return { bests, curve: isEmptyObject(curve.channels) && laps.length < 2 ? undefined : curve };
}

/**
 * What is kept of a recording. Each sensor is `{timeS, [channel]: readings}`, on its own time axis as
 * in a health store. Beside them go `laps` and the `stated` totals. `pause` is awaited between stages.
 * @returns `{bests, curve}`, with no `curve` where nothing was measured
 */
export async function summariseSensors(sport, sensors, pause) {
  const stages = summarising(sport, sensors);
  for (let stage = stages.next(); ; stage = stages.next()) {
    if (stage.done) return stage.value;
    await pause?.();
  }
}

/**
 * The sensors of samples on one axis. `timeS` is clock time since the start, and `distanceM` (a running
 * total), `speedMps`, `hr`, `powerW` and `altitudeM` run beside it. Each may be absent or hold nulls.
 */
export const sensorsOf = ({ laps, ...samples }) => ({
  distance: samples,
  speed: samples,
  hr: samples,
  power: samples,
  altitude: samples,
  laps,
});

/** `summariseSensors` in one go, for samples on one axis. */
export function summariseRecording({ sport, ...samples }) {
  const stages = summarising(sport, sensorsOf(samples));
  for (let stage = stages.next(); ; stage = stages.next()) if (stage.done) return stage.value;
}

/** A source's detail and curve, from its summary and any other fields of its detail. */
export function recordingRecords(id, { curve, bests = {}, ...fields }) {
  const channels = Object.keys(curve?.channels ?? {});
  const hasCurve = channels.includes('speedMps');
  return {
    detail: { id, bests, hasCurve, hasRecording: Boolean(curve), ...fields },
    ...(curve && { curve: { id, ...curve } }),
  };
}
