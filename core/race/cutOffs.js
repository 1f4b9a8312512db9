import { maxBy, sum, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';

// The usual minutes from the start to the end of the swim, the ride and the run.
const CUT_OFFS_MIN = { half: [70, 330, 510], ironman: [140, 630, 1020] };
// A puncture or a headwind takes the rest.
const NEAR_SHARE = 0.95;

/** The cut-off that a prediction comes closest to, if it is near: `{sport, limitS, slowS, isBeyond}`. */
export function cutOffAtRisk({ type }, { legs, transitionsS }) {
  const cutOffs = (CUT_OFFS_MIN[type] ?? []).map((minutes, index) => {
    const reachedS = end =>
      sumBy(legs.slice(0, index + 1), leg => leg[end]) + sum(transitionsS.slice(0, index));
    const [limitS, slowS] = [minutes * MINUTE_S, reachedS('slowS')];
    return {
      sport: legs[index].sport,
      limitS,
      slowS,
      isBeyond: (reachedS('fastS') + slowS) / 2 > limitS,
    };
  });
  const near = cutOffs.filter(({ slowS, limitS }) => slowS > NEAR_SHARE * limitS);
  return maxBy(near, ({ slowS, limitS }) => slowS / limitS) ?? null;
}
