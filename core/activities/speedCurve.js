import { round } from 'es-toolkit';

const MOST_POINTS = 240;
const SHORTEST_SLICE_S = 10;

/** The average speed in each equal slice of a recording: as much as a phone's chart can show. */
export function speedCurve({ times, values }) {
  if (!(values.at(-1) > values[0])) return [];
  const spanS = times.at(-1) - times[0];
  const count = Math.min(MOST_POINTS, Math.max(2, Math.floor(spanS / SHORTEST_SLICE_S)));
  const sliceS = spanS / count;
  let index = 1;
  let previousM = values[0];

  return Array.from({ length: count }, (_, slice) => {
    const endS = times[0] + (slice + 1) * sliceS;
    while (index < times.length - 1 && times[index] < endS) index++;
    const share = (endS - times[index - 1]) / (times[index] - times[index - 1]);
    const reachedM = values[index - 1] + share * (values[index] - values[index - 1]);
    const speedMps = Math.max(0, reachedM - previousM) / sliceS;
    previousM = reachedM;
    return { t: Math.max(0, Math.round(endS - sliceS / 2)), v: round(speedMps, 2) };
  });
}
