import { noop } from 'es-toolkit';
import { activityBests } from '../activities/bests.js';
import { asLabel } from '../activities/outsideValues.js';
import { Refusal } from '../model/Refusal.js';
import { chartPoints, summariseRecording, unpackRecording } from '../recordings/index.js';
import { checkFileSize } from './fileSize.js';
import { readFit } from './fit/readFit.js';
import { timedPoints } from './timedPoints.js';
import { distancesOf } from './trackDistance.js';
import { startOf } from './trackStart.js';
import { completeTotals } from './trackTotals.js';
import { unpacked } from './unpack.js';
import { readXml } from './xml/readXml.js';

// Converters pass on a sensor's marks for no reading: 255 bpm and 65535 W.
const HIGHEST_BPM = 250;
const HIGHEST_W = 3000;

const isFit = bytes => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

function readTracks(bytes, onProgress) {
  if (isFit(bytes)) return readFit(bytes, onProgress);
  if (!bytes.length) throw new Refusal('fileEmpty');
  return readXml(bytes, onProgress);
}

function recordingOf(sport, points, startMs) {
  const column = field => points.map(point => point[field]);
  const upTo = (most, field) => points.map(point => (point[field] <= most ? point[field] : null));
  return {
    sport,
    timeS: points.map(point => (point.atMs - startMs) / 1000),
    distanceM: distancesOf(points),
    speedMps: column('speedMps'),
    // A receiver without a fix writes 0.
    altitudeM: points.map(point => point.altitudeM || null),
    hr: upTo(HIGHEST_BPM, 'hr'),
    powerW: upTo(HIGHEST_W, 'powerW'),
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

async function legOf(track, sport, pause) {
  const points = timedPoints(track.points);
  const startMs = track.startMs || points[0]?.atMs;
  if (!startMs) return null;
  await pause();
  const recording = recordingOf(sport, points, startMs);
  await pause();
  const totals = completeTotals(track.totals, recording);
  if (!totals.durationS) return null;
  await pause();
  const summary = summariseRecording(recording);
  const leg = {
    sport,
    name: asLabel(track.name),
    device: asLabel(track.device),
    ...totals,
    ...summary,
    ...outlineOf(summary),
  };
  const detail = { ...summary, hasCurve: leg.speedSeries.length > 0 };
  return { ...leg, ...startOf(track, startMs), bests: activityBests(leg, [detail]) };
}

/**
 * The activities in a FIT, TCX or GPX file, packed or not, one for each leg, without any position.
 * @param options.sport stands in where the file names none; without it, that leg's `sport` is null
 * @param options.onProgress is told the share read after each short stretch of work, and awaited
 */
export async function readActivityFile(bytes, fileName, { sport = null, onProgress = noop } = {}) {
  checkFileSize(bytes.length, fileName);
  const content = await unpacked(bytes, () => onProgress(0));
  const legs = [];
  for (const track of await readTracks(content, onProgress)) {
    const leg = await legOf(track, track.sport ?? sport, () => onProgress(1));
    if (leg) legs.push(leg);
  }
  if (!legs.length) throw new Refusal('fileWithoutActivity');
  return legs;
}
