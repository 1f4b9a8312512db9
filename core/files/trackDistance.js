import { sumBy } from 'es-toolkit';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
// How far the fix of a device on a trainer or a treadmill strays.
const WANDER_M = 30;
const LONG_GAP_S = 120;
const LIFT_SPEED_RATIO = 1.5;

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

/** A long gap was a tunnel when crossed at the athlete's own speed, and otherwise a lift. */
function withoutLifts(steps) {
  const recorded = steps.filter(step => step.seconds <= LONG_GAP_S);
  const averageMps = sumBy(recorded, step => step.metres) / sumBy(recorded, step => step.seconds);
  return steps.map(({ metres, seconds }) =>
    seconds > LONG_GAP_S && metres / seconds > LIFT_SPEED_RATIO * averageMps ? 0 : metres,
  );
}

function distancesFromPositions(points) {
  const fixes = points.filter(hasPosition);
  if (fixes.every(fix => metresBetween(fixes[0], fix) <= WANDER_M)) return points.map(() => null);
  const stepsM = withoutLifts(
    fixes.map((fix, index) => {
      const previous = fixes[index - 1] ?? fix;
      return { metres: metresBetween(previous, fix), seconds: (fix.atMs - previous.atMs) / 1000 };
    }),
  );
  let reachedM = 0;
  let taken = 0;
  return points.map(point => (hasPosition(point) ? (reachedM += stepsM[taken++]) : null));
}

/** The distance reached at each point: by the device's own count, or else from its positions. */
export const distancesOf = points =>
  points.some(point => point.distanceM > 0)
    ? countedDistances(points)
    : distancesFromPositions(points);
