// A log holds one kind of reading as `{source: {date: value}}`. A source is one app measuring in
// one way, and no two are ever mixed: SDNN and RMSSD differ, and so do a ring and a watch.
import { groupBy, mapValues, meanBy, memoize, pickBy, round, sortBy, union } from 'es-toolkit';
import { HOUR_S, localDateOf } from '../calendar/index.js';

const later = (hours, instant) => new Date(Date.parse(instant) + hours * HOUR_S * 1000);

/** Stages may overlap a sample that spans the whole night. */
function secondsAsleep(stretches) {
  let [totalMs, reachedMs] = [0, 0];
  const spans = stretches.map(({ at, endAt }) => [Date.parse(at), Date.parse(endAt)]);
  for (const [startMs, endMs] of sortBy(spans, [0])) {
    totalMs += Math.max(0, endMs - Math.max(startMs, reachedMs));
    reachedMs = Math.max(reachedMs, endMs);
  }
  return totalMs / 1000;
}

// A kind's day begins `hoursEarly` before midnight.
const KINDS = {
  hrv: {
    // From 22:00 to 10:00. By day it follows coffee, stairs and training more than recovery.
    counts: ({ at, value }) => value > 0 && later(2, at).getHours() < 12,
    hoursEarly: 2,
    ofDay: samples => Math.exp(meanBy(samples, ({ value }) => Math.log(value))),
    believable: [3, 400],
  },
  restingHr: {
    counts: ({ value }) => value > 0,
    hoursEarly: 0,
    ofDay: samples => Math.min(...samples.map(({ value }) => value)),
    believable: [25, 130],
  },
  sleep: {
    counts: () => true,
    // Sleep that begins after 18:00 belongs to the next morning.
    hoursEarly: 6,
    ofDay: secondsAsleep,
    // Less is a nap, or a watch whose battery ran out.
    believable: [2 * HOUR_S, 16 * HOUR_S],
  },
};

export const RECOVERY_KINDS = Object.keys(KINDS);

/** The log of a health store's samples: `{source, at, value}`, or for sleep `{source, at, endAt}`. */
export function recoveryLog(kind, samples) {
  const { counts, hoursEarly, ofDay, believable } = KINDS[kind];
  // A ring takes a hundred samples a night, and formatting a date is slow.
  const dateAt = memoize(localDateOf);
  const dateOf = ({ at }) => dateAt(later(hoursEarly, at).setHours(12, 0, 0, 0));
  return mapValues(
    groupBy(samples.filter(counts), sample => sample.source),
    ofSource =>
      pickBy(
        mapValues(groupBy(ofSource, dateOf), ofDate => round(ofDay(ofDate), 1)),
        value => value >= believable[0] && value <= believable[1],
      ),
  );
}

/** `log` from `keptFrom` on, with all since `freshFrom` replaced by what `fresh` holds. */
export function renewedLog(log, fresh, { keptFrom, freshFrom }) {
  const sources = union(Object.keys(log), Object.keys(fresh)).map(source => [
    source,
    {
      ...pickBy(log[source] ?? {}, (_value, date) => date >= keptFrom && date < freshFrom),
      ...pickBy(fresh[source] ?? {}, (_value, date) => date >= freshFrom),
    },
  ]);
  return Object.fromEntries(sources.filter(([, days]) => Object.keys(days).length > 0));
}

export const lastDateIn = log => Object.values(log).flatMap(Object.keys).sort().at(-1);
