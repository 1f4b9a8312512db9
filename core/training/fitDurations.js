import { minBy, sumBy } from 'es-toolkit';
import { DURATION_STEP_S, floorToStepS } from '../workouts/index.js';

/**
 * Brings `[{durationS, minS, maxS}]` as near to a total as their limits allow, without passing it
 * on the way up. Each five minutes go to whichever has changed least, so that the total is exact,
 * which rounding every session alone would not give.
 */
export function fitDurations(items, totalS) {
  const changeS = floorToStepS(totalS - sumBy(items, item => item.durationS));
  const stepS = Math.sign(changeS) * DURATION_STEP_S;
  const fitted = items.map(item => ({ ...item, nextS: item.durationS + stepS }));
  for (let left = changeS / stepS; left > 0; left--) {
    const free = fitted.filter(({ nextS, minS, maxS }) => minS <= nextS && nextS <= maxS);
    if (!free.length) break;
    minBy(free, item => Math.abs((item.nextS - stepS / 2) / item.durationS - 1)).nextS += stepS;
  }
  return fitted.map(item => item.nextS - stepS);
}
