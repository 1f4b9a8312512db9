// What any file or provider must pass before it is stored.
import { round } from 'es-toolkit';
import { DAY_S } from '../calendar/index.js';

const LONGEST_LABEL = 100;
export const MONTH_S = 31 * DAY_S;
const MOST = {
  durationS: MONTH_S,
  elapsedS: MONTH_S,
  distanceM: 1e7,
  elevationM: 1e5,
  calories: 1e5,
  avgHr: 230,
  avgPowerW: 2000,
};

/** A rounded figure, or null: devices write 0, nothing or nonsense for what they didn't measure. */
export const measured = (field, value, decimals) =>
  (value > 0 && value <= MOST[field] && round(value, decimals)) || null;

/** A name on one line that can be stored, cut between whole characters. */
export function asLabel(text) {
  const line = `${text ?? ''}`
    .slice(0, 4 * LONGEST_LABEL)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return line.length > LONGEST_LABEL ? [...line].slice(0, LONGEST_LABEL).join('') : line || null;
}

/** Any app can write to a provider, also a workout of no length or from the year 1. */
export const isRealWorkout = ({ durationS, localDate }) =>
  durationS > 0 && durationS <= MONTH_S && localDate > '1950' && localDate < '2200';
