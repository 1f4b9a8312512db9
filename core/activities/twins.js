import { groupBy } from 'es-toolkit';
import { byId } from './order.js';

const START_TOLERANCE_MS = 5 * 60_000;
const TOLERANCE = 0.1;

const relativeGap = (a, b) => (a === b ? 0 : Math.abs(a - b) / Math.max(a, b));

// Providers disagree on what a pause is, so each kind of duration meets only its own kind.
const durationGap = (a, b) =>
  Math.min(relativeGap(a.durationS, b.durationS), relativeGap(a.elapsedS, b.elapsedS));

const distanceGap = (a, b) =>
  a.distanceM && b.distanceM ? relativeGap(a.distanceM, b.distanceM) : 0;

const closestFirst = (x, y) => x.gap - y.gap || byId(x.a, y.a) || byId(x.b, y.b);

function twinsByStart(sources) {
  const timed = sources
    .filter(source => !source.startHidden)
    .map(source => ({ source, startMs: Date.parse(source.startAt) }))
    .sort((x, y) => x.startMs - y.startMs || byId(x.source, y.source));
  const pairs = [];
  timed.forEach(({ source: a, startMs }, index) => {
    for (let next = index + 1; timed[next]?.startMs <= startMs + START_TOLERANCE_MS; next++) {
      const b = timed[next].source;
      const gap = durationGap(a, b);
      if (a.sport === b.sport && gap <= TOLERANCE) pairs.push({ a, b, gap, byDay: false });
    }
  });
  return pairs.sort(closestFirst);
}

function twinsByDay(sources) {
  const untimed = sources.filter(source => source.startHidden);
  if (!untimed.length) return [];
  const days = groupBy(sources, source => source.localDate);
  return untimed
    .flatMap(a =>
      days[a.localDate]
        .filter(b => b !== a && b.sport === a.sport)
        .filter(b => durationGap(a, b) <= TOLERANCE && distanceGap(a, b) <= TOLERANCE)
        .map(b => ({ a, b, gap: durationGap(a, b) + distanceGap(a, b), byDay: true })),
    )
    .sort(closestFirst);
}

/** Every pair of sources that could be one workout, the most convincing first. */
export const twinPairs = sources => twinsByStart(sources).concat(twinsByDay(sources));

/** Whether two workouts of a sport share time. A few minutes are only two clocks that differ. */
export function overlap(a, b) {
  if (a.sport !== b.sport || a.startHidden || b.startHidden) return false;
  const [startA, startB] = [Date.parse(a.startAt), Date.parse(b.startAt)];
  const endMs = Math.min(startA + a.elapsedS * 1000, startB + b.elapsedS * 1000);
  return endMs - Math.max(startA, startB) > START_TOLERANCE_MS;
}
