import { attempt } from 'es-toolkit';
import { Refusal } from '../model/Refusal.js';
import { YARD_M } from '../model/vocabulary.js';
import { thresholdOfRunMps } from './riegel.js';

const FTP_SHARE_OF_20_MINUTES = 0.95;
const PACE_LIMITS_S_PER_KM = [150, 720];
const THRESHOLD_LIMITS = {
  power: [40, 570],
  hr: [100, 210],
  pace: PACE_LIMITS_S_PER_KM.map(pace => 1000 / pace).reverse(),
  swim: [100 / 290, 100 / 50],
};

function requireWithin(code, field, value, [min, max]) {
  if (!(value >= min && value <= max)) throw new Refusal(code, { field, min, max });
}

/** For each type of test: its zones, its threshold, the way back, and the results that can't be. */
const PROTOCOLS = {
  ftp20: {
    kind: 'power',
    threshold: ({ avgPower20 }) => FTP_SHARE_OF_20_MINUTES * avgPower20,
    valuesFor: ftpW => ({ avgPower20: ftpW / FTP_SHARE_OF_20_MINUTES }),
    check: ({ avgPower20 }) => requireWithin('testPower', 'avgPower20', avgPower20, [40, 600]),
  },
  lthr: {
    kind: 'hr',
    threshold: ({ avgHr }) => avgHr,
    valuesFor: avgHr => ({ avgHr }),
    check: ({ avgHr }) => requireWithin('testHeartRate', 'avgHr', avgHr, THRESHOLD_LIMITS.hr),
  },
  // Either the pace of a 30-minute test, or the distance and time of a race.
  threshold_pace: {
    kind: 'pace',
    threshold: ({ paceSPerKm, distanceM, durationS }) =>
      distanceM ? thresholdOfRunMps(distanceM, durationS) : 1000 / paceSPerKm,
    valuesFor: speedMps => ({ paceSPerKm: 1000 / speedMps }),
    check({ paceSPerKm, distanceM, durationS }) {
      if (distanceM) {
        const limitsS = PACE_LIMITS_S_PER_KM.map(pace => (pace * distanceM) / 1000);
        requireWithin('testTime', 'durationS', durationS, limitsS);
      } else {
        requireWithin('testPace', 'paceSPerKm', paceSPerKm, PACE_LIMITS_S_PER_KM);
      }
    },
  },
  // `yards` is 1 where the 400 and the 200 were swum in yards.
  css: {
    kind: 'swim',
    threshold: ({ t400, t200, yards }) => (200 * (yards ? YARD_M : 1)) / (t400 - t200),
    valuesFor: cssMps => ({ t400: 400 / cssMps, t200: 200 / cssMps }),
    check({ t400, t200 }) {
      requireWithin('testTime', 't400', t400, [190, 1200]);
      requireWithin('testTime', 't200', t200, [85, 600]);
      if (t400 < 2 * t200) throw new Refusal('swimTestSlow200', { field: 't200' });
      if (t400 > 3 * t200) throw new Refusal('swimTestFarApart', { field: 't200' });
    },
  },
};

export const zoneKindOfTest = ({ type }) => PROTOCOLS[type].kind;

/** The test that sets each of the five zone sets. */
export const TEST_OF_ZONE_SET = {
  power: { type: 'ftp20' },
  pace: { type: 'threshold_pace' },
  swim: { type: 'css' },
  hr: { type: 'lthr', sport: 'run' },
  bikeHr: { type: 'lthr', sport: 'bike' },
};

export function testsOfZoneSet(tests, name) {
  const { type, sport } = TEST_OF_ZONE_SET[name];
  return tests.filter(test => test.type === type && (test.sport ?? sport) === sport);
}

/** A threshold that the athlete knows, as a test. Throws a Refusal where nobody could have it. */
export function knownThresholdTest(name, threshold, date) {
  const test = TEST_OF_ZONE_SET[name];
  const { kind, valuesFor } = PROTOCOLS[test.type];
  requireWithin('zoneBoundRange', name, threshold, THRESHOLD_LIMITS[kind]);
  return { ...test, date, known: true, values: valuesFor(threshold) };
}

export const isPossibleThreshold = (name, threshold) =>
  !attempt(() => knownThresholdTest(name, threshold))[0];

/** Watts, beats a minute or metres a second, by the type of test. */
export const thresholdOfTest = ({ type, values }) => PROTOCOLS[type].threshold(values);

export function isPossibleResult({ type, values }) {
  const [refusal] = attempt(() => PROTOCOLS[type].check(values));
  return !refusal;
}

/** Throws a Refusal, which names the `field` at fault, unless somebody could have had this result. */
export function checkTest({ type, date, values }, today) {
  PROTOCOLS[type].check(values);
  if (date > today) throw new Refusal('testInFuture', { field: 'date' });
}
