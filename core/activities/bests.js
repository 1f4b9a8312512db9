import { groupBy } from 'es-toolkit';
import { PERSONAL_RECORDS, beats, believableSpeedMps, isPossible } from './metrics.js';
import { twinPairs } from './twins.js';

// The shares of a record's distance at which an average pace counts. 3.1 mi is 5 km, and a longer
// run holds a stretch at least as fast as its average. A longer swim is made of sets and rests.
const COUNTING_SHARES = { run: { least: 0.9975, most: Infinity }, swim: { least: 1, most: 1.03 } };
const RECORDS_BY_SPORT = groupBy(PERSONAL_RECORDS, record => record.sport);

const timeOver = (record, { distanceM, elapsedS }) =>
  Math.round(elapsedS * Math.min(record.distanceM / distanceM, 1));

/** What a workout's totals claim, believable or not. A recording says it better. */
function claimOf(record, totals, hasCurve) {
  if (record.metric === 'longestRide') return totals.distanceM;
  if (!record.distanceM || hasCurve) return null;
  const ratio = totals.distanceM / record.distanceM;
  const { least, most } = COUNTING_SHARES[record.sport];
  return ratio >= least && ratio <= most ? timeOver(record, totals) : null;
}

function isBelievable(activity) {
  const { sport, distanceM } = activity;
  if (sport === 'bike') return believableSpeedMps(activity) !== null;
  return RECORDS_BY_SPORT[sport].every(
    record =>
      distanceM < COUNTING_SHARES[sport].least * record.distanceM ||
      isPossible(record, timeOver(record, activity)),
  );
}

const improves = (record, value, best) => value > 0 && (!best || beats(record, value, best));

/** An activity's best efforts: from any of its recordings or, where it has none, its totals. */
export function activityBests(activity, details) {
  const bests = {};
  const hasCurve = details.some(detail => detail?.hasCurve);
  RECORDS_BY_SPORT[activity.sport]?.forEach(record => {
    const consider = value => {
      if (improves(record, value, bests[record.metric]) && isPossible(record, value)) {
        bests[record.metric] = value;
      }
    };
    const claim = claimOf(record, activity, hasCurve);
    if (claim && isBelievable(activity)) consider(claim);
    details.forEach(detail => consider(detail?.bests[record.metric]));
  });
  return bests;
}

const isWhole = ({ distanceM, elapsedS }) => distanceM > 0 && elapsedS > 0;

/** Runs and swims whose distance may come from one source, and their time from another. */
function withMixedTotals(sources) {
  if (sources.every(source => !COUNTING_SHARES[source.sport] || isWhole(source))) return [];
  return twinPairs(sources)
    .filter(({ a, b }) => (a.distanceM || b.distanceM) && !(isWhole(a) && isWhole(b)))
    .map(({ a }) => a);
}

function isPromising(source, detail, bests) {
  const records = RECORDS_BY_SPORT[source.sport] ?? [];
  for (let index = 0; index < records.length; index++) {
    const record = records[index];
    const found = detail?.bests[record.metric];
    const claim = claimOf(record, source, detail?.hasCurve);
    if (found && improves(record, found, bests[record.metric])) return true;
    if (claim && improves(record, claim, bests[record.metric])) return true;
  }
  return false;
}

/**
 * Those of a week's sources that must be merged to find any effort that improves on `bests`.
 * Merging takes several times as long as this, and few weeks hold a record.
 */
export function contenders(bests, sources, { details, decisions }) {
  // Only the athlete's word makes one workout of two sports.
  if (sources.some(({ id }) => decisions[id]?.sport || decisions[id]?.sameAs)) return sources;
  const promising = sources.filter(source => isPromising(source, details[source.id], bests));
  const sports = promising.concat(withMixedTotals(sources)).map(({ sport }) => sport);
  return sports.length ? sources.filter(({ sport }) => sports.includes(sport)) : [];
}
