import { HOUR_S, MINUTE_S } from '../../calendar/index.js';
import { pathLengthM } from './distance.js';

const STRAY_GAP_MS = 6 * HOUR_S * 1000;
const LONGEST_STRAY_MS = MINUTE_S * 1000;
const ZIGZAG_RATIO = 1.01;

/** A few points hours from all the others come from a clock not yet set, or a fix that was kept. */
function withoutStrays(ordered) {
  const stretches = [];
  ordered.forEach((point, index) => {
    if (!index || point.atMs - ordered[index - 1].atMs > STRAY_GAP_MS) stretches.push([]);
    stretches.at(-1).push(point);
  });
  const lasting = stretches.filter(each => each.at(-1).atMs - each[0].atMs > LONGEST_STRAY_MS);
  return lasting.length ? lasting.flat() : ordered;
}

/**
 * A track's points in time order. Where that zigzags along a path that the file's own order follows,
 * it is the times that were shuffled, and they are dealt out again.
 */
export function timedPoints(points) {
  const timed = points.filter(point => point.atMs);
  if (timed.every((point, index) => !(point.atMs < timed[index - 1]?.atMs)))
    return withoutStrays(timed);

  const ordered = withoutStrays([...timed].sort((a, b) => a.atMs - b.atMs));
  const kept = new Set(ordered);
  const written = timed.filter(point => kept.has(point));
  if (pathLengthM(ordered) <= ZIGZAG_RATIO * pathLengthM(written)) return ordered;
  return written.map((point, index) => ({ ...point, atMs: ordered[index].atMs }));
}
