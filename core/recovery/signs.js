import { maxBy, mean, median, sumBy } from 'es-toolkit';
import { HOUR_S, addDays, datesBetween } from '../calendar/index.js';
import { RECOVERY_KINDS } from './readings.js';

const WEEK_DAYS = 7;
const BASELINE_DAYS = 30;
const TREND_DAYS = 84;
export const RECOVERY_HISTORY_DAYS = TREND_DAYS + WEEK_DAYS + BASELINE_DAYS;

// Three readings a week.
const FEWEST = { week: 3, baseline: 12 };
const SIGNS_FOR_AN_OFFER = 2;

const logsOf = values => values.map(Math.log);

function deviation(values) {
  const middle = mean(values);
  return Math.sqrt(sumBy(values, value => (value - middle) ** 2) / (values.length - 1));
}

// `lastDays(n)` gives the readings of the last n days. Past `limit`, a value is a sign.
const RULES = {
  hrv: {
    current: lastDays =>
      lastDays(WEEK_DAYS).length >= FEWEST.week
        ? Math.exp(mean(logsOf(lastDays(WEEK_DAYS))))
        : undefined,
    usual: baseline => Math.exp(mean(logsOf(baseline))),
    limit: (usual, baseline) => usual * Math.exp(-0.5 * deviation(logsOf(baseline))),
    // As they are shown, so that 59 against 59 is never called low.
    isPast: (value, limit, usual) => value < limit && Math.round(value) < Math.round(usual),
  },
  restingHr: {
    // A watch may write the day's figure only in the evening.
    current: lastDays => lastDays(2).at(-1),
    usual: baseline => Math.round(mean(baseline)),
    limit: usual => usual + 5,
    isPast: (value, limit) => value >= limit,
  },
  sleep: {
    current: lastDays => lastDays(1)[0],
    usual: median,
    limit: usual => usual - 2 * HOUR_S,
    isPast: (value, limit) => value <= limit,
  },
};

function readSource(kind, days, date) {
  const rule = RULES[kind];
  const upTo = (last, count) =>
    datesBetween(addDays(last, 1 - count), last).flatMap(each => days[each] ?? []);
  const value = rule.current(count => upTo(date, count));
  // The week under judgement is no part of its own baseline, which a bad week would drag along.
  const baseline = upTo(addDays(date, -WEEK_DAYS), BASELINE_DAYS);
  const reading = { kind, date, value, baselineCount: baseline.length };
  if (value === undefined) return { ...reading, state: 'unread' };
  if (baseline.length < FEWEST.baseline) return { ...reading, state: 'learning' };
  const usual = rule.usual(baseline);
  const limit = rule.limit(usual, baseline);
  return { ...reading, usual, limit, state: rule.isPast(value, limit, usual) ? 'sign' : 'usual' };
}

/** By the source that has a current value, and of those the fullest baseline. */
const readingOn = (logs, kind, date) =>
  maxBy(
    [{}, ...Object.values(logs[kind] ?? {})].map(days => readSource(kind, days, date)),
    ({ state, baselineCount }) => (state === 'unread' ? -1 : baselineCount),
  );

/**
 * One morning's `readings`, each `{kind, state, value?, usual?, limit?}`, from a log for each kind.
 * `state` is `unread`, `learning` while there is no baseline, `usual` or `sign`.
 */
export function recoveryOn(logs, date) {
  const readings = RECOVERY_KINDS.map(kind => readingOn(logs, kind, date));
  const signs = readings.filter(({ state }) => state === 'sign');
  return { readings, isStrained: signs.length >= SIGNS_FOR_AN_OFFER };
}

/** One kind's reading on each day of the last twelve weeks, from the first that has a value. */
export function recoveryTrend(logs, kind, today) {
  const days = datesBetween(addDays(today, 1 - TREND_DAYS), today).map(date =>
    readingOn(logs, kind, date),
  );
  const first = days.findIndex(({ state }) => state !== 'unread');
  return first < 0 ? [] : days.slice(first);
}
