import { noop } from 'es-toolkit';
import { activityBests } from '../activities/bests.js';
import { summariseRecording } from '../activities/recording.js';
import { Refusal } from '../model/Refusal.js';
import { readFit } from './fit/readFit.js';
import { distancesOf } from './trackDistance.js';
import { startOf } from './trackStart.js';
import { completeTotals } from './trackTotals.js';
import { readXml } from './xml/readXml.js';

const LARGEST_MB = 25;
const LONGEST_LABEL = 100;

const isFit = bytes => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

/** One line that can be stored, cut between whole characters. */
function label(text) {
  const line = `${text ?? ''}`.slice(0, 4 * LONGEST_LABEL).replace(/[\s\p{Cc}]+/gu, ' ');
  return [...line].slice(0, LONGEST_LABEL).join('').trim() || null;
}

/** Refuses by size alone, so that a huge file need never be opened. */
export function checkFileSize(byteCount) {
  if (byteCount > LARGEST_MB * 2 ** 20) {
    throw new Refusal('fileTooLarge', { largestMb: LARGEST_MB });
  }
}

function readTracks(bytes, fileName, onProgress) {
  if (isFit(bytes)) return readFit(bytes, onProgress);
  if (/\.(zip|gz)$/i.test(fileName)) throw new Refusal('filePacked');
  if (!bytes.length) throw new Refusal('fileEmpty');
  return readXml(bytes, onProgress);
}

function recordingOf(sport, points, startMs) {
  const column = field => points.map(point => point[field]);
  return {
    sport,
    timeS: points.map(point => (point.atMs - startMs) / 1000),
    distanceM: distancesOf(points),
    speedMps: column('speedMps'),
    altitudeM: column('altitudeM'),
    hr: column('hr'),
    powerW: column('powerW'),
  };
}

async function legOf(track, sport, pause) {
  const points = track.points.filter(point => point.atMs).sort((a, b) => a.atMs - b.atMs);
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
    name: label(track.name),
    device: label(track.device),
    ...totals,
    ...summary,
  };
  const detail = { ...summary, hasCurve: summary.speedSeries.length > 0 };
  return { ...leg, ...startOf(track, startMs), bests: activityBests(leg, [detail]) };
}

/**
 * The activities in a FIT, TCX or GPX file, one for each leg, without any position.
 * @param options.sport stands in where the file names none; without it, that leg's `sport` is null
 * @param options.onProgress is told the share read after each short stretch of work, and awaited
 */
export async function readActivityFile(bytes, fileName, { sport = null, onProgress = noop } = {}) {
  checkFileSize(bytes.length);
  const legs = [];
  for (const track of await readTracks(bytes, fileName, onProgress)) {
    const leg = await legOf(track, track.sport ?? sport, () => onProgress(1));
    if (leg) legs.push(leg);
  }
  if (!legs.length) throw new Refusal('fileWithoutActivity');
  return legs;
}
