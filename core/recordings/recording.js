// A recording is what the app reads of a stored curve: `{stepS, laps, weightedPowerW}`, and for each
// channel that was measured the mean in every step of clock time. Null stands for no reading.
import { mean, range, round, sortBy } from 'es-toolkit';
import { unpackLaps } from './laps.js';
import { unpack } from './packing.js';

export const CHANNELS = ['speedMps', 'hr', 'powerW', 'altitudeM'];

const MOST_POINTS = 240;
const SHORTEST_POINT_S = 10;

/** The first release kept speed alone, at the middles of equal slices. */
function fromSpeedSeries(points) {
  const [first, last] = [points[0], points.at(-1)];
  const stepS = (last?.t - first?.t) / (points.length - 1);
  if (!(stepS > 0)) return { stepS: SHORTEST_POINT_S, laps: [] };
  const before = Array(Math.min(MOST_POINTS, Math.floor(first.t / stepS))).fill(null);
  return { stepS, speedMps: [...before, ...points.map(point => point.v)], laps: [] };
}

export function unpackRecording({ stepS, channels, laps, weightedPowerW, speedSeries = [] }) {
  if (!stepS) return fromSpeedSeries(speedSeries);
  return { stepS, ...unpack(channels), laps: unpackLaps(laps), weightedPowerW };
}

function onSteps(stepS, channel, { stepS: ownStepS, lateS, [channel]: figures }) {
  const count = Math.round((lateS + figures.length * ownStepS) / stepS);
  const figureAt = step => figures[Math.floor(((step + 0.5) * stepS - lateS) / ownStepS)];
  return range(Math.max(0, count)).map(step => figureAt(step) ?? null);
}

/**
 * An activity's recording, or null. Each part comes from the first source that has it, as power
 * from a bike computer and the pulse from a watch. `curves` run beside `activity.sources`.
 */
export function activityRecording({ startAt, sources }, curves) {
  const lateS = source =>
    source.startHidden ? 0 : Math.round((Date.parse(source.startAt) - Date.parse(startAt)) / 1000);
  const stored = sources.flatMap((source, index) =>
    curves[index] ? { ...curves[index], lateS: lateS(source) } : [],
  );
  const recordings = sortBy(stored, [curve => Number(!curve.stepS)]).map(curve => ({
    ...unpackRecording(curve),
    lateS: curve.lateS,
  }));
  if (!recordings.length) return null;

  const { stepS } = recordings[0];
  const lapped = recordings.find(each => each.laps.length > 1) ?? recordings[0];
  const merged = {
    stepS,
    laps: lapped.laps.map(lap => ({ ...lap, startS: Math.max(0, lap.startS + lapped.lateS) })),
    weightedPowerW: recordings.find(each => each.powerW)?.weightedPowerW,
  };
  for (const channel of CHANNELS) {
    const holder = recordings.find(each => each[channel]);
    if (holder) merged[channel] = onSteps(stepS, channel, holder);
  }
  return merged;
}

/** As many points `{t, ...channels}` as a phone's chart can show, each the mean of a few steps. */
export function chartPoints(recording) {
  const channels = CHANNELS.filter(channel => recording[channel]);
  const count = Math.max(0, ...channels.map(channel => recording[channel].length));
  const size = Math.ceil(Math.max(count / MOST_POINTS, SHORTEST_POINT_S / recording.stepS));
  return range(0, count, size).map(first => {
    const end = Math.min(count, first + size);
    const point = { t: Math.round(((first + end) / 2) * recording.stepS) };
    for (const channel of channels) {
      const readings = recording[channel].slice(first, end).filter(figure => figure !== null);
      point[channel] = readings.length ? round(mean(readings), 2) : null;
    }
    return point;
  });
}
