import { sortBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';

const AMOUNT = '(\\d+(?:\\.\\d+)?)';
const HOURS = '(?:hours?|heures?|stunden?|std|hrs?|h)';
const MINUTES = "(?:minute[sn]?|mins?|mn|m|['’′])";
const SECONDS = '(?:seconde?s?|sekunden?|se[ck]s?|s|["”]|[\'’′]{2})';
const WORDED = new RegExp(
  `^(?:${AMOUNT}${HOURS})?(?:${AMOUNT}${MINUTES})?(?:${AMOUNT}${SECONDS}|([0-5]?\\d))?$`,
);
const CLOCK = /^(\d+)[:.]([0-5]\d)(?:[:.]([0-5]\d))?$/;
const STOPWATCH = /^(\d+):([0-5]\d\.\d+)$/;
const BARE = new RegExp(`^${AMOUNT}$`);

// How much nearer to the typical time one reading must be to win without asking.
const CLEAR_MARGIN = 2;

function readingsOf(typed) {
  if (STOPWATCH.test(typed)) {
    const [minutes, seconds] = typed.split(':').map(Number);
    return [minutes * MINUTE_S + seconds];
  }
  if (CLOCK.test(typed)) {
    const parts = typed.split(/[:.]/).map(Number);
    const total = parts.reduce((sum, part) => sum * 60 + part);
    return parts.length === 3 ? [total] : [total, total * 60];
  }
  if (BARE.test(typed)) return [1, MINUTE_S, HOUR_S].map(unitS => Number(typed) * unitS);

  const worded = typed && WORDED.exec(typed);
  if (!worded) return [];
  const [, hours = 0, minutes, seconds = 0, remainder = 0] = worded;
  const remainderS = remainder * (minutes === undefined ? MINUTE_S : 1);
  return [hours * HOUR_S + (minutes ?? 0) * MINUTE_S + Number(seconds) + remainderS];
}

/**
 * Seconds from a time as people type it: `6:00`, `6.00`, `360`, `1h30`, `90 min`, `1:30:00`.
 * `6:00` can be minutes or hours; the reading that is clearly nearer to `typicalS` wins.
 */
export function parseDuration(text, { typicalS }) {
  const typed = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    .replaceAll(',', '.');
  const readings = typed.length > 40 ? [] : readingsOf(typed);
  if (readings.length === 0) throw new Refusal('notATime');

  const remoteness = value => Math.max(value / typicalS, typicalS / value);
  const [best, second] = sortBy(readings, [remoteness]);
  if (second && remoteness(second) < CLEAR_MARGIN * remoteness(best)) {
    throw new Refusal('ambiguousTime', { text: text.trim() });
  }
  return Math.round(best);
}
