import { sortBy, uniqBy } from 'es-toolkit';

// Some apps write a workout's total as one sample, which says nothing of how it went.
const FEWEST_SAMPLES = 10;

function recordingOf(channel, { startAt, endAt }, samples) {
  const [startMs, endMs] = [Date.parse(startAt), Date.parse(endAt)];
  const within = samples.filter(({ atMs }) => atMs >= startMs && atMs <= endMs);
  const points = uniqBy(sortBy(within, ['atMs']), ({ atMs }) => atMs);
  if (points.length < FEWEST_SAMPLES) return null;
  return {
    timeS: points.map(({ atMs }) => (atMs - startMs) / 1000),
    [channel]: points.map(({ value }) => value),
  };
}

/** From `{atMs, value}` samples. A negative speed means that it was unknown. */
export const speedRecording = (workout, samples) =>
  recordingOf(
    'speedMps',
    workout,
    samples.filter(({ value }) => value >= 0),
  );

export const pulseRecording = (workout, samples) => recordingOf('hr', workout, samples);
export const altitudeRecording = (workout, samples) => recordingOf('altitudeM', workout, samples);
export const powerRecording = (workout, samples) => recordingOf('powerW', workout, samples);

export const lapsOf = ({ startAt }, stretches) =>
  stretches.map(({ fromMs, toMs, distanceM }) => ({
    startS: (fromMs - Date.parse(startAt)) / 1000,
    elapsedS: (toMs - fromMs) / 1000,
    distanceM: distanceM || null,
  }));

/** From `{fromMs, toMs, distanceM}` stretches. The gaps between them are rests. */
export function distanceRecording(workout, stretches) {
  let coveredM = 0;
  let reachedMs = 0;
  const samples = [];
  for (const { fromMs, toMs, distanceM } of sortBy(stretches, ['toMs'])) {
    if (fromMs > reachedMs) samples.push({ atMs: fromMs, value: coveredM });
    coveredM += distanceM;
    reachedMs = toMs;
    samples.push({ atMs: toMs, value: coveredM });
  }
  return recordingOf('distanceM', workout, samples);
}
