import { memoize } from 'es-toolkit';
import { POOL_LENGTHS_M, YARD_M } from '../model/vocabulary.js';
import { thresholdsOn } from '../zones/thresholds.js';

const SECONDS_PER_100_OFF_CSS = { Z1: 20, Z2: 11, Z3: 5, Z4: 0, Z5: -4, Z6: -8 };
const DRILL_SLOWNESS = 1.15;
const ANY_DATE = '2000-01-01';

function measurePool(name, cssMps) {
  const lengthM = POOL_LENGTHS_M[name];
  const unitM = name.endsWith('yd') ? YARD_M : 1;
  const cssSPer100 = 100 / cssMps;
  const measured = new WeakMap();

  /** A distance in this pool's unit, as the metres of whole lengths. */
  const metres = distance => Math.ceil((distance * unitM) / lengthM - 1e-9) * lengthM;

  function seconds(distanceM, zone, byFeel) {
    const slowness = byFeel && zone <= 'Z2' ? DRILL_SLOWNESS : 1;
    const paceSPer100 = (cssSPer100 + SECONDS_PER_100_OFF_CSS[zone]) * slowness;
    return Math.round((distanceM * paceSPer100) / 100);
  }

  /** The metres and seconds of one repeat of an effort from the library. */
  function measure(effort, zone) {
    const known = measured.get(effort);
    if (known?.zone === zone) return known;
    const distanceM = metres(effort.distance);
    const size = { zone, distanceM, durationS: seconds(distanceM, zone, effort.byFeel) };
    measured.set(effort, size);
    return size;
  }

  return { metres, seconds, measure };
}

const poolsOf = memoize(name => memoize(cssMps => measurePool(name, cssMps)));
const estimatedCssMps = memoize(level => thresholdsOn([], ANY_DATE, { level }).cssMps);

/** Distances in a pool, and the time that they take at a tested speed, or else at a level's. */
export const poolFor = ({ pool = '25m', level, cssMps = estimatedCssMps(level) }) =>
  poolsOf(pool)(cssMps);
