import { maxBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { raceLegsM } from '../model/vocabulary.js';
import { isPossibleResult, thresholdOfTest, zoneKindOfTest } from './protocols.js';
import { THRESHOLD_FIELDS } from './thresholds.js';

const EVIDENCE_DAYS = 28;
// Less than this is within the error of a power meter or of GPS.
const CLEAR_RISE = 1.02;
const LONGEST_TELLING_RUN_M = 21_097;

const runOver = distanceM => durationS => ({ distanceM, durationS });

const EFFORTS = [
  { metric: 'best20minPower', type: 'ftp20', valuesOf: avgPower20 => ({ avgPower20 }) },
  { metric: 'fastest5k', type: 'threshold_pace', valuesOf: runOver(5000) },
  { metric: 'fastest10k', type: 'threshold_pace', valuesOf: runOver(10000) },
];

export const offerEvidenceStart = today => addDays(today, -EVIDENCE_DAYS);

const effortsIn = activity =>
  EFFORTS.filter(({ metric }) => activity.bests?.[metric]).map(({ metric, type, valuesOf }) => {
    const values = valuesOf(Math.round(activity.bests[metric]));
    return { type, values, date: activity.localDate, activityId: activity.id };
  });

/** The run of a race. Off the bike it can only understate what the athlete can do. */
function runIn({ result, ...race }) {
  const values = { distanceM: raceLegsM(race).run, durationS: result.partsS.run };
  if (race.type === 'run') values.durationS = result.finishS;
  const isKnown = values.durationS && values.distanceM <= LONGEST_TELLING_RUN_M;
  return isKnown ? [{ type: 'threshold_pace', values, date: race.date }] : [];
}

/**
 * The best sign among recent `activities` and `races` that a threshold has risen, as `{test, kind, from, to}`,
 * or null. An effort counts if it came after the last test and beats what was lately `declined`.
 */
export function thresholdOffer({ activities, races = [], tests, thresholds, declined }, today) {
  const offers = [...activities.flatMap(effortsIn), ...races.flatMap(runIn)]
    .map(test => {
      const kind = zoneKindOfTest(test);
      return { test, kind, from: thresholds[THRESHOLD_FIELDS[kind]], to: thresholdOfTest(test) };
    })
    .filter(({ test, from, to }) => {
      const refused = declined[test.type];
      const isRecent =
        refused?.date >= offerEvidenceStart(today) && refused.date <= addDays(today, 1);
      return (
        to >= from * CLEAR_RISE &&
        !(isRecent && to < refused.threshold * CLEAR_RISE) &&
        !tests.some(({ type, date }) => type === test.type && date >= test.date) &&
        isPossibleResult(test)
      );
    });
  return maxBy(offers, ({ from, to }) => to / from) ?? null;
}
