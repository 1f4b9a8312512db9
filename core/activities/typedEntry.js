import { attempt } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/Refusal.js';
import { parseDuration, parseNumber } from '../typed/index.js';

const TYPICAL_MINUTES = { swim: 40, bike: 90, run: 50, strength: 40, other: 60 };
const LONGEST_M = 999_000;
const HIGHEST_M = 25_000;

const OWN_FIELDS = {
  swim: ['distanceM'],
  bike: ['distanceM', 'elevationM', 'avgPowerW'],
  run: ['distanceM', 'elevationM'],
  strength: [],
  other: ['distanceM', 'elevationM'],
};

export const entryFieldsOf = sport => [
  'date',
  'time',
  'durationS',
  ...OWN_FIELDS[sport],
  'avgHr',
  'calories',
];

function readDuration(text, sport) {
  // A bare 15 is a commute, never a fifteen-hour ride.
  const spelled = /^\s*\d{2,}\s*$/.test(text) ? `${text} min` : text;
  const durationS = parseDuration(spelled, { typicalS: TYPICAL_MINUTES[sport] * MINUTE_S });
  if (durationS < MINUTE_S || durationS > 24 * HOUR_S) throw new Refusal('entryDuration');
  return durationS;
}

function readDate(date, today) {
  if (date > today) throw new Refusal('entryInFuture');
  return date;
}

function readTime({ date, time }, today, timeNow) {
  if (date === today && time > timeNow) throw new Refusal('entryLaterToday');
  return time;
}

function readAmount(text, range) {
  if (!text?.trim()) return null;
  // Where a figure can reach thousands, nobody means `1,500` as one and a half.
  const [, thousands] = attempt(() => parseNumber(text, { ...range, min: 1000 }));
  return thousands ?? parseNumber(text, range);
}

function readLength(text, { name, metres }, mostM) {
  const amount = readAmount(text, { unit: name, max: Math.floor(mostM / metres) });
  return amount && amount * metres;
}

/**
 * A workout as the athlete typed it, in their units (each `{name, metres}`). `timeNow` is `HH:mm`.
 * @returns `{entry, refusals}`, with a Refusal under each field that is at fault
 */
export function readTypedEntry(typed, { today, timeNow, distanceUnit, elevationUnit }) {
  const { sport } = typed;
  const readers = {
    date: () => readDate(typed.date, today),
    time: () => readTime(typed, today, timeNow),
    durationS: () => readDuration(typed.durationS, sport),
    distanceM: () => readLength(typed.distanceM, distanceUnit, LONGEST_M),
    elevationM: () => readLength(typed.elevationM, elevationUnit, HIGHEST_M),
    avgHr: () => readAmount(typed.avgHr, { unit: 'bpm', min: 30, max: 230 }),
    avgPowerW: () => readAmount(typed.avgPowerW, { unit: 'W', max: 999 }),
    calories: () => readAmount(typed.calories, { unit: 'kcal', max: 25_000 }),
  };
  const entry = { sport };
  const refusals = {};
  for (const field of entryFieldsOf(sport)) {
    const [refusal, value] = attempt(readers[field]);
    if (refusal) refusals[field] = refusal;
    else entry[field] = value;
  }
  return { entry, refusals };
}
