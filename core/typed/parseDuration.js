import { sortBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';

const AMOUNT = '(\\d+(?:\\.\\d+)?)';
const HOURS = '(?:hours?|heures?|stunden?|std|hrs?|h)';
const MINUTES = "(?:minute[sn]?|mins?|mn|m|')";
const SECONDS = '(?:seconde?s?|sekunden?|se[ck]s?|s|")';
const WORDED = new RegExp(
  `^(?:${AMOUNT}${HOURS})?(?:${AMOUNT}${MINUTES})?(?:${AMOUNT}${SECONDS}|([0-5]?\\d))?$`,
);
const CLOCK = /^(\d+)[:.]([0-5]\d)(?:[:.]([0-5]\d))?$/;
const STOPWATCH = /^\d+(?::[0-5]\d){1,2}\.\d+$/;
const CLOCK_IN_UNIT = new RegExp(`^(\\d+[:.][0-5]\\d)(?:(?::([0-5]\\d))?(${HOURS})|${MINUTES})$`);
const CLOCK_WITHOUT_COLON = /^(\d\d?)([0-5]\d)$/;
const BARE = new RegExp(`^${AMOUNT}$`);

// How much nearer to the typical time one reading must be to win without asking.
const CLEAR_MARGIN = 2;

const plainly = text =>
  text
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b(?:and|et|und)\b|(?<=[a-z])[.,]+/g, ' ')
    .replace(/(\d)\s+(?=\d)/g, '$1:')
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replace(/^(\d+)'(\d\d)"(\d\d?)$/, '$1:$2.$3');

const inSixtieths = parts => parts.map(Number).reduce((sum, part) => sum * 60 + part);

function readingsOf(typed) {
  if (STOPWATCH.test(typed)) return [inSixtieths(typed.split(':'))];
  if (CLOCK.test(typed)) {
    const parts = typed.split(/[:.]/);
    const total = inSixtieths(parts);
    return parts.length === 3 ? [total] : [total, total * 60];
  }
  if (BARE.test(typed)) return [1, MINUTE_S, HOUR_S].map(unitS => Number(typed) * unitS);
  if (CLOCK_IN_UNIT.test(typed)) {
    const [, clock, seconds = 0, inHours] = CLOCK_IN_UNIT.exec(typed);
    // `1.30 h` is an hour and a half to many, but `1.25 h` an hour and a quarter.
    if (/\.(?!00)/.test(clock)) throw new Refusal('decimalOrClock');
    return [inSixtieths(clock.split(/[:.]/)) * (inHours ? MINUTE_S : 1) + Number(seconds)];
  }

  const worded = typed && WORDED.exec(typed);
  if (!worded) return [];
  const [, hours = 0, minutes, seconds = 0, remainder = 0] = worded;
  const remainderS = remainder * (minutes === undefined ? MINUTE_S : 1);
  return [hours * HOUR_S + (minutes ?? 0) * MINUTE_S + Number(seconds) + remainderS];
}

/**
 * Seconds from a time as people type it: `6:00`, `6.00`, `360`, `1h30`, `90 min`, `1:30:00`.
 * `6:00` can be minutes or hours; the reading that is clearly nearer to `typicalS` wins.
 * `330` is refused where 3:30 would be nearer still.
 */
export function parseDuration(text, { typicalS }) {
  const typed = plainly(text);
  const readings = typed.length > 40 ? [] : readingsOf(typed);
  if (readings.length === 0) throw new Refusal('notATime');

  const remoteness = value => Math.max(value / typicalS, typicalS / value);
  const [best, second] = sortBy(readings, [remoteness]);
  const withColon = readingsOf(typed.replace(CLOCK_WITHOUT_COLON, '$1:$2'));
  if (
    (second && remoteness(second) < CLEAR_MARGIN * remoteness(best)) ||
    withColon.some(reading => remoteness(reading) < remoteness(best))
  ) {
    throw new Refusal('ambiguousTime', { text: text.trim() });
  }
  return Math.round(best);
}
