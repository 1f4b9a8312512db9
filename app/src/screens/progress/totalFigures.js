import { HOUR_S } from '@tercet/core';

/** From 100 hours up, the minutes are noise. */
export function totalTime({ durationS }, format) {
  const figure = format.duration(durationS);
  if (durationS < 100 * HOUR_S) return figure;
  const value = format.number(durationS / HOUR_S);
  return { value, unit: figure.unit, text: figure.text.replace(figure.value, value) };
}

/** From 100 km up, swimming is counted in kilometres or miles like the rest. */
export const totalDistance = ({ distanceM, sport }, format) =>
  format.distance(distanceM, distanceM < 100_000 ? sport : undefined);
