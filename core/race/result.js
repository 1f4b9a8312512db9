import { attempt, minBy, pickBy, sortBy, sum, zipObject } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';
import { isTriathlon, raceLegsM, TRIATHLON_PARTS } from '../model/vocabulary.js';
import { parseDuration } from '../typed/index.js';
import { thresholdsOn } from '../zones/thresholds.js';
import { supportedRace } from './legs.js';

// Courses and watches both mismeasure, open water most. Any further off is a warm-up or a drop-out.
const DISTANCE_LEEWAY = { swim: 0.5, bike: 0.2, run: 0.15 };
const LONGEST_TRANSITION_S = 45 * MINUTE_S;
const POSSIBLE_OF_TYPICAL = [0.35, 3];
// Official splits are each rounded to the second.
const ROUNDING_S = 5;

/** The parts that a race's time divides into. A race of one sport has none. */
export const racePartsOf = ({ type }) => (isTriathlon(type) ? TRIATHLON_PARTS : []);

function legAmong(activities, sport, legM) {
  const offBy = ({ distanceM }) =>
    distanceM ? Math.abs(distanceM / legM - 1) : DISTANCE_LEEWAY[sport];
  const alike = activities.filter(each => each.sport === sport);
  const leg = minBy(sortBy(alike, [each => -each.elapsedS]), offBy);
  return leg && offBy(leg) <= DISTANCE_LEEWAY[sport] ? leg : undefined;
}

function transitionS(before, after) {
  if (![before, after].every(leg => leg && !leg.startHidden && !leg.isManual)) return undefined;
  const gapS = (Date.parse(after.startAt) - Date.parse(before.startAt)) / 1000 - before.elapsedS;
  return gapS >= 0 && gapS <= LONGEST_TRANSITION_S ? Math.round(gapS) : undefined;
}

/**
 * What a day's recordings say of a race, by the clock, which doesn't stop when the athlete does.
 * `finishS` is undefined unless they cover all of it.
 */
export function recordedResult(race, activities) {
  const legs = Object.entries(raceLegsM(race)).map(leg => legAmong(activities, ...leg));
  if (!isTriathlon(race.type)) return { finishS: legs[0]?.elapsedS, partsS: {} };
  const timesS = legs
    .flatMap((leg, at) => [transitionS(legs[at - 1], leg), leg?.elapsedS])
    .slice(1);
  return {
    finishS: timesS.includes(undefined) ? undefined : sum(timesS),
    partsS: pickBy(zipObject(TRIATHLON_PARTS, timesS), Number.isFinite),
  };
}

function typicalTimesS({ type, raceDistanceM, date }) {
  const race = { type, raceDistanceM, level: 'intermediate' };
  const { finishS, legs, transitionsS } = supportedRace(race, thresholdsOn([], date, race));
  const legsS = Object.fromEntries(legs.map(({ sport, durationS }) => [sport, durationS]));
  return { finish: finishS, ...legsS, t1: transitionsS[0], t2: transitionsS[1] };
}

function readTime(text, field, typicalS) {
  const timeS = parseDuration(text, { typicalS });
  const [leastS, mostS] = ['t1', 't2'].includes(field)
    ? [0, HOUR_S]
    : POSSIBLE_OF_TYPICAL.map(share => share * typicalS);
  if (timeS < leastS || timeS > mostS) throw new Refusal('impossibleResult');
  return timeS;
}

/** Any one time follows from the others. */
function completed({ finish, ...partsS }, parts) {
  const sumS = sum(Object.values(partsS));
  const missing = parts.filter(part => !(part in partsS));
  const hasAll = parts.length > 0 && missing.length === 0;
  if (finish === undefined && !hasAll) throw new Refusal('resultLacksFinish');
  const finishS = finish ?? sumS;
  const restS = finishS - sumS;
  if (hasAll ? Math.abs(restS) > ROUNDING_S : restS < 0) throw new Refusal('resultParts', { sumS });
  return { finishS, partsS: missing.length === 1 ? { ...partsS, [missing[0]]: restS } : partsS };
}

/** `{result, refusals}` from the typed `finish` and parts: a result, or a Refusal by each field at fault. */
export function readResult(race, texts) {
  const parts = racePartsOf(race);
  const typicalS = typicalTimesS(race);
  const timesS = {};
  const refusals = {};
  for (const field of ['finish', ...parts].filter(each => texts[each]?.trim())) {
    const [refusal, timeS] = attempt(() => readTime(texts[field], field, typicalS[field]));
    if (refusal) refusals[field] = refusal;
    timesS[field] = timeS;
  }
  if (Object.keys(refusals).length > 0) return { refusals };
  const [refusal, result] = attempt(() => completed(timesS, parts));
  return refusal ? { refusals: { finish: refusal } } : { refusals, result };
}

/** Whether a finish was `faster` than a forecast's range, `within` it or `slower`, and by how much. */
export function againstForecast(finishS, { fastS, slowS }) {
  const stepS = slowS < HOUR_S ? 10 : MINUTE_S;
  const gapS = Math.max(fastS - finishS, finishS - slowS);
  if (gapS < stepS) return { verdict: 'within', gapS: 0 };
  return { verdict: finishS < fastS ? 'faster' : 'slower', gapS };
}
