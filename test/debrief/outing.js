// Plays a workout out second by second, as a real athlete and a real watch would.
import { summariseRecording, unpackRecording } from '@tercet/core';
import { meanBy, range, sumBy } from 'es-toolkit';

// How much the effort wanders, how much the sensor adds, and how many seconds a change takes.
const HABITS = {
  run: { wander: 0.012, noise: 0.08, lagS: 3 },
  bike: { wander: 0.03, noise: 0.15, lagS: 2 },
  swim: { wander: 0.008, noise: 0.02, lagS: 1 },
};
const WANDER_S = 30;
const PULSE_LAG_S = 30;
const RIDE_MPS = 8;

const bell = random => 2 * (sumBy(range(3), () => random.between(0, 1)) - 1.5);

function lapOf(seconds) {
  const timed = seconds.filter(second => !second.isPaused);
  return {
    startS: seconds[0].timeS - 1,
    elapsedS: seconds.length,
    durationS: timed.length,
    distanceM: sumBy(timed, second => second.speedMps),
    avgHr: Math.round(meanBy(timed, second => second.hr)) || null,
    avgPowerW: Math.round(meanBy(timed, second => second.powerW)) || null,
  };
}

function lapsOf(seconds, lapping) {
  const numberOf = {
    pressed: second => second.lap,
    automatic: second => Math.floor(second.distanceM / 1000),
    none: () => 0,
  }[lapping];
  const laps = [];
  for (const second of seconds) (laps[numberOf(second)] ??= []).push(second);
  return laps.filter(Boolean).map(lapOf);
}

/**
 * `{activity, recording, curve}` for `parts`, each `{durationS, effort, hr?, slope?, isPaused?, sameLap?}`.
 * `effort` is watts on a bike, else metres a second on the flat, and 0 at a stop.
 */
export function recordOuting(
  sport,
  parts,
  random,
  { lapping = 'none', hasPower = true, everyS = 1 } = {},
) {
  const { wander, noise, lagS } = HABITS[sport];
  const seconds = [];
  let [held, hr, drift, distanceM, altitudeM, lap] = [0, 100, 0, 0, 100, 0];
  for (const { durationS, effort, slope = 0, isPaused, sameLap, ...part } of parts) {
    if (!sameLap) lap += 1;
    for (let second = 0; second < durationS; second += 1) {
      held = effort && held + (effort - held) / lagS;
      hr += (part.hr - hr) / PULSE_LAG_S;
      drift += wander * Math.sqrt(2 / WANDER_S) * bell(random) - drift / WANDER_S;
      const read = Math.max(0, held * (1 + drift + noise * bell(random)));
      const cost = 1 + slope * (slope > 0 ? 3.5 : 2.2);
      const speedMps = sport === 'bike' ? RIDE_MPS * Math.sign(effort) : read / cost;
      distanceM += speedMps;
      altitudeM += speedMps * slope;
      const powerW = sport === 'bike' && hasPower ? read : null;
      const timeS = seconds.length + 1;
      seconds.push({ timeS, speedMps, distanceM, altitudeM, hr, powerW, slope, isPaused, lap });
    }
  }

  const recorded = seconds.filter((second, index) => !second.isPaused && index % everyS === 0);
  const channels = ['timeS', 'distanceM', 'hr', 'powerW', 'altitudeM'].map(name => [
    name,
    recorded.map(second => second[name]),
  ]);
  const samples = { sport, laps: lapsOf(seconds, lapping), ...Object.fromEntries(channels) };
  const { startS, ...totals } = lapOf(seconds);
  const elevationM = sumBy(seconds, second => Math.max(0, second.speedMps * second.slope));
  const { curve } = summariseRecording(samples);
  return {
    activity: { sport, elevationM, ...totals },
    recording: unpackRecording(curve),
    curve,
  };
}
