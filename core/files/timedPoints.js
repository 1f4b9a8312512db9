import { HOUR_S, MINUTE_S } from '../calendar/index.js';

const STRAY_GAP_MS = 6 * HOUR_S * 1000;
const LONGEST_STRAY_MS = MINUTE_S * 1000;

/**
 * A track's points in time order, less the few that lie hours from all the others: those come from
 * a clock that was not yet set, or from a fix that the phone had kept.
 */
export function timedPoints(points) {
  const ordered = points.filter(point => point.atMs).sort((a, b) => a.atMs - b.atMs);
  const stretches = [];
  ordered.forEach((point, index) => {
    if (!index || point.atMs - ordered[index - 1].atMs > STRAY_GAP_MS) stretches.push([]);
    stretches.at(-1).push(point);
  });
  const lasting = stretches.filter(each => each.at(-1).atMs - each[0].atMs > LONGEST_STRAY_MS);
  return lasting.length ? lasting.flat() : ordered;
}
