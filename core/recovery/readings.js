// A log holds one kind of reading as `{source: {date: value}}`. A source is one app measuring in
// one way, and no two are ever mixed: SDNN and RMSSD differ, and so do a ring and a watch.
import dayjs from 'dayjs';
import { groupBy, mapValues, meanBy, pickBy, round, sortBy, union } from 'es-toolkit';
import { HOUR_S, localDateOf } from '../calendar/index.js';

const dateIn = (hours, instant) => localDateOf(dayjs(instant).add(hours, 'hour'));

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

const KINDS = {
  hrv: {
    // From 22:00 to 10:00. By day it follows coffee, stairs and training more than recovery.
    counts: ({ at, value }) => value > 0 && dayjs(at).add(2, 'hour').hour() < 12,
    dateOf: ({ at }) => dateIn(2, at),
    ofDay: samples => Math.exp(meanBy(samples, ({ value }) => Math.log(value))),
    believable: [3, 400],
  },
  restingHr: {
    counts: ({ value }) => value > 0,
    dateOf: ({ at }) => localDateOf(at),
    ofDay: samples => Math.min(...samples.map(({ value }) => value)),
    believable: [25, 130],
  },
  sleep: {
    counts: () => true,
    // Sleep that begins after 18:00 belongs to the next morning.
    dateOf: ({ at }) => dateIn(6, at),
    ofDay: secondsAsleep,
    // Less is a nap, or a watch whose battery ran out.
    believable: [2 * HOUR_S, 16 * HOUR_S],
  },
};

export const RECOVERY_KINDS = Object.keys(KINDS);

/** The log of a health store's samples: `{source, at, value}`, or for sleep `{source, at, endAt}`. */
export function recoveryLog(kind, samples) {
  const { counts, dateOf, ofDay, believable } = KINDS[kind];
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
