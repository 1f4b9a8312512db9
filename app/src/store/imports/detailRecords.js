import { betterBests } from '@tercet/core';

const RECORDED_FIELDS = ['sport', 'distanceM', 'elapsedS', 'avgPowerW'];

/** False after a crop or a change of sport, which outdates the curve and the best efforts. */
export const isSameRecording = (stored, source) =>
  RECORDED_FIELDS.every(field => stored?.[field] === source[field]);

/**
 * What to store of a recording that was read again. A provider may have thinned it out or lost it
 * since, so nothing that is `stored` gives way to less.
 */
export function renewed(stored, { detail, curve }) {
  if (!stored) return { detail, curve };
  const isLost = flag => stored[flag] && !detail[flag];
  if (isLost('hasCurve') || isLost('hasRecording')) {
    return { detail: { ...stored, calories: detail.calories ?? stored.calories } };
  }
  return { detail: { ...detail, bests: betterBests(detail.bests, stored.bests) }, curve };
}
