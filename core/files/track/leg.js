// A track is what any format says of one leg: `{sport, startMs, totals, laps, points}` and its names.
import { activityBests } from '../../activities/bests.js';
import { asLabel } from '../../activities/outsideValues.js';
import { withoutLeaps } from '../../recordings/distance.js';
import { chartPoints, summariseSensors, unpackRecording } from '../../recordings/index.js';
import { seriesOf } from '../../recordings/series.js';
import { profileOf } from './altitude.js';
import { distancesOf } from './distance.js';
import { timedPoints } from './points.js';
import { startOf } from './start.js';
import { completeTotals } from './totals.js';

function samplesOf(points, startMs) {
  const column = field => points.map(point => point[field]);
  return {
    timeS: points.map(point => (point.atMs - startMs) / 1000),
    distanceM: distancesOf(points),
    speedMps: column('speedMps'),
    // A receiver without a fix writes 0.
    altitudeM: points.map(point => point.altitudeM || null),
    hr: column('hr'),
    powerW: column('powerW'),
  };
}

/** A leg's curves as plain `[{t, v}]`, and its laps. */
function outlineOf({ curve = {} }) {
  const recording = unpackRecording(curve);
  const points = chartPoints(recording);
  const series = channel => points.flatMap(({ t, [channel]: v }) => (v == null ? [] : { t, v }));
  return {
    speedSeries: series('speedMps'),
    hrSeries: series('hr'),
    powerSeries: series('powerW'),
    laps: recording.laps,
  };
}

/** Null for a track that records nothing. `pause` is awaited between the stages of the work. */
export async function legOf(track, sport, pause) {
  const inTurn = work => Promise.resolve(pause()).then(work);
  const points = await inTurn(() => timedPoints(track.points));
  const startMs = track.startMs || points[0]?.atMs;
  if (!startMs) return null;

  const samples = await inTurn(() => samplesOf(points, startMs));
  const covered = await inTurn(() => withoutLeaps(sport, seriesOf(samples, 'distanceM')));
  const profile = await inTurn(() => profileOf(seriesOf(samples, 'altitudeM')));
  const totals = await inTurn(() =>
    completeTotals(sport, track.totals, { samples, covered, profile }),
  );
  if (!totals.durationS) return null;

  const sensors = {
    stated: track.totals,
    distance: samples,
    speed: samples,
    hr: samples,
    power: samples,
    altitude: profile,
    laps: track.laps?.map(lap => ({ ...lap, startS: (lap.atMs - startMs) / 1000 })),
  };
  const summary = await inTurn(() => summariseSensors(sport, sensors, pause));
  const leg = {
    sport,
    name: asLabel(track.name),
    device: asLabel(track.device),
    ...(track.incomplete && { incomplete: true }),
    ...startOf(track, startMs),
    ...totals,
    ...summary,
    ...(await inTurn(() => outlineOf(summary))),
  };
  return {
    ...leg,
    bests: activityBests(leg, [{ ...summary, hasCurve: leg.speedSeries.length > 0 }]),
  };
}
