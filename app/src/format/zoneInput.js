// Turns what is typed on the zone screens into the units that records hold.
import {
  checkTest,
  checkZoneBounds,
  kindOfZoneSet,
  knownThresholdTest,
  parseDuration,
  parseNumber,
} from '@tercet/core';
import { attempt } from 'es-toolkit';
import { isPaceKind, zoneFigure } from './zoneFigures.js';

// A measure is `{unit, isTime, read(text), show(value)}`.
const amountOf = (format, kind) => {
  const show = value => zoneFigure(format, kind, value);
  const { unit } = show(1);
  // The check that follows knows what is possible, and says so in the athlete's terms.
  return { unit, show, read: text => parseNumber(text, { unit, min: -Infinity, max: Infinity }) };
};

const timeNear = (format, typicalS) => ({
  isTime: true,
  read: text => parseDuration(text, { typicalS }),
  show: seconds => ({ value: format.clock(seconds), text: format.clock(seconds) }),
});

function speedNear(format, kind, typicalMps) {
  const metres =
    kind === 'swim' ? 100 * format.distanceUnit('swim').metres : format.distanceUnit('run').metres;
  const show = mps => zoneFigure(format, kind, mps);
  const { unit } = show(1);
  const bare = text => text.replace(/\s/g, '').toLowerCase();
  const withoutUnit = text =>
    text.replace(/(?:min\s*)?(\/.*)/i, (typed, per) => (bare(per) === bare(unit) ? '' : typed));
  return {
    unit,
    show,
    isTime: true,
    read: text => metres / parseDuration(withoutUnit(text), { typicalS: metres / typicalMps }),
  };
}

function secondsPerKm(format) {
  const speed = speedNear(format, 'pace', 3);
  return { ...speed, read: text => 1000 / speed.read(text), show: pace => speed.show(1000 / pace) };
}

const TEST_FIELDS = {
  ftp20: format => ({ avgPower20: amountOf(format, 'power') }),
  lthr: format => ({ avgHr: amountOf(format, 'hr') }),
  threshold_pace: (format, { distanceM }) =>
    distanceM
      ? { durationS: timeNear(format, distanceM / 3) }
      : { paceSPerKm: secondsPerKm(format) },
  css: format => ({ t400: timeNear(format, 480), t200: timeNear(format, 225) }),
};

/** The measure of each field of a test. `given` are its values that are chosen, not typed. */
export const testFields = (format, type, given) => TEST_FIELDS[type](format, given);

const measureNear = (format, kind, typical) =>
  isPaceKind(kind) ? speedNear(format, kind, typical) : amountOf(format, kind);

/** The measure of each bound of a zone set. */
export const boundFields = (format, { kind, bounds }) =>
  bounds.map(bound => measureNear(format, kind, bound));

const TYPICAL_THRESHOLD_MPS = { pace: 3, swim: 0.85 };

/** The measure of a zone set's threshold. */
export const thresholdField = (format, name) =>
  measureNear(format, kindOfZoneSet(name), TYPICAL_THRESHOLD_MPS[name]);

function readFields(fields, texts, check) {
  const values = {};
  const refusals = {};
  for (const [name, { read }] of Object.entries(fields)) {
    const [refusal, value] = attempt(() => read(texts[name] ?? ''));
    if (refusal) refusals[name] = refusal;
    values[name] = value;
  }
  if (Object.keys(refusals).length > 0) return { refusals };
  const [refusal, result] = attempt(() => check(values));
  return refusal ? { refusals: { [refusal.values.field]: refusal } } : { refusals, result };
}

/** `{result, refusals}`: the test if it is possible, or else the Refusal of each field at fault. */
export const readTest = ({ type, date, given, fields, texts }, today) =>
  readFields(fields, texts, typed => {
    const test = { type, date, values: { ...given, ...typed } };
    checkTest(test, today);
    return test;
  });

/** Likewise for the five bounds of a kind of zone. */
export const readBounds = (kind, fields, texts) =>
  readFields(fields, texts, typed => {
    const bounds = Object.values(typed);
    checkZoneBounds(kind, bounds);
    return bounds;
  });

/** `{results, refusals}` for thresholds typed as they are, by zone set. Blank ones are left out. */
export function readKnownNumbers(format, texts, today) {
  const results = [];
  const refusals = {};
  for (const name of Object.keys(texts).filter(each => texts[each].trim())) {
    const [refusal, result] = attempt(() =>
      knownThresholdTest(name, thresholdField(format, name).read(texts[name]), today),
    );
    if (refusal) refusals[name] = refusal;
    else results.push(result);
  }
  return { results, refusals };
}
