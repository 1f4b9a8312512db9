const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

// A receiver without a fix writes 0, 0.
export const hasPosition = ({ latitude, longitude }) =>
  Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && Boolean(latitude || longitude);

function metresBetween(a, b) {
  const across = Math.sin(((b.latitude - a.latitude) * RADIANS) / 2) ** 2;
  const along = Math.sin(((b.longitude - a.longitude) * RADIANS) / 2) ** 2;
  const narrowing = Math.cos(a.latitude * RADIANS) * Math.cos(b.latitude * RADIANS);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(across + narrowing * along)));
}

/** The distance reached at each point: by the device's own count, or else from its positions. */
export function distancesOf(points) {
  if (points.some(point => point.distanceM > 0)) return points.map(point => point.distanceM);
  let reachedM = 0;
  let previous;
  return points.map(point => {
    if (!hasPosition(point)) return null;
    if (previous) reachedM += metresBetween(previous, point);
    previous = point;
    return reachedM;
  });
}
