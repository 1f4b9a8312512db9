import { sumBy } from 'es-toolkit';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
// How far the fix of a device on a trainer or a treadmill strays.
const WANDER_M = 30;
const LONG_GAP_S = 120;
const SEGMENT_GAP_S = 15;
const OWN_SPEED_RATIO = 1.5;

// A receiver without a fix writes 0, 0.
export const hasPosition = ({ latitude, longitude }) =>
  Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && Boolean(latitude || longitude);

function metresBetween(a, b) {
  const across = Math.sin(((b.latitude - a.latitude) * RADIANS) / 2) ** 2;
  const along = Math.sin(((b.longitude - a.longitude) * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(a.latitude * RADIANS) * Math.cos(b.latitude * RADIANS);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(across + narrowing * along)));
}

/** Some apps write 0 at a point where they have no count. */
function countedDistances(points) {
  const firstMoved = points.findIndex(point => point.distanceM > 0);
  return points.map(({ distanceM }, index) => (index < firstMoved ? distanceM : distanceM || null));
}

const stepsOf = fixes =>
  fixes.map((fix, index) => {
    const previous = fixes[index - 1] ?? fix;
    const seconds = (fix.atMs - previous.atMs) / 1000;
    const isGap = seconds > (previous.endsSegment ? SEGMENT_GAP_S : LONG_GAP_S);
    return { metres: metresBetween(previous, fix), seconds, isGap };
  });

export const pathLengthM = points =>
  sumBy(stepsOf(points.filter(hasPosition)), step => step.metres);

/** A gap was a tunnel when crossed at the athlete's own speed, and otherwise a stroll or a lift. */
function withoutPauses(steps) {
  const recorded = steps.filter(step => !step.isGap);
  const averageMps = sumBy(recorded, step => step.metres) / sumBy(recorded, step => step.seconds);
  // A tracker that reports every few minutes has nothing but gaps.
  const isSparse = recorded.length <= steps.length / 2;
  return steps.map(({ metres, seconds, isGap }) => {
    const ratio = metres / seconds / averageMps;
    return isGap && !isSparse && Math.max(ratio, 1 / ratio) > OWN_SPEED_RATIO ? 0 : metres;
  });
}

function distancesFromPositions(points) {
  const fixes = points.filter(hasPosition);
  if (fixes.every(fix => metresBetween(fixes[0], fix) <= WANDER_M)) return points.map(() => null);
  const stepsM = withoutPauses(stepsOf(fixes));
  let reachedM = 0;
  let taken = 0;
  return points.map(point => (hasPosition(point) ? (reachedM += stepsM[taken++]) : null));
}

/** The distance reached at each point: by the device's own count, or else from its positions. */
export const distancesOf = points =>
  points.some(point => point.distanceM > 0)
    ? countedDistances(points)
    : distancesFromPositions(points);
