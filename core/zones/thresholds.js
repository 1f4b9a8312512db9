import { mapValues, memoize, sortBy, uniqBy } from 'es-toolkit';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import { dayNumber, MINUTE_S } from '../calendar/index.js';
import { LEVELS } from '../model/vocabulary.js';
import { TEST_OF_ZONE_SET, testsOfZoneSet, thresholdOfTest } from './protocols.js';

export const THRESHOLD_FIELDS = {
  hr: 'lthrBpm',
  bikeHr: 'bikeLthrBpm',
  pace: 'runSpeedMps',
  power: 'ftpW',
  swim: 'cssMps',
};

// Deliberately low: a first target that feels easy does no harm.
const ESTIMATES = {
  beginner: { power: 140, hr: 160, pace: 1000 / 390, swim: 100 / 150 },
  intermediate: { power: 200, hr: 165, pace: 1000 / 315, swim: 100 / 115 },
  advanced: { power: 260, hr: 168, pace: 1000 / 260, swim: 100 / 95 },
};

// The longest recent session that an intermediate and an advanced athlete has at least.
const LEAST_LONGEST = {
  swim: { field: 'swimM', least: [400, 1000] },
  bike: { field: 'bikeS', least: [30 * MINUTE_S, 60 * MINUTE_S] },
  run: { field: 'runS', least: [25 * MINUTE_S, 40 * MINUTE_S] },
};

/** What the athlete can do in a sport outranks the level that they gave. */
export function levelInSport(plan, sport) {
  const stated = plan?.sportLevels?.[sport] ?? plan?.level ?? 'beginner';
  const { field, least } = LEAST_LONGEST[sport] ?? {};
  const longest = plan?.longestRecent?.[field];
  if (longest == null) return stated;
  return LEVELS[Math.min(LEVELS.indexOf(stated), least.filter(each => longest >= each).length)];
}

export const newestTestsFirst = tests => sortBy(tests, ['date', 'createdAt']).reverse();

// Every activity of a long history asks for its thresholds, so each list of tests is sorted once.
const timelinesOf = memoize(
  tests =>
    mapValues(TEST_OF_ZONE_SET, (_test, name) => {
      const ofSet = newestTestsFirst(testsOfZoneSet(tests, name));
      const lastOfEachDay = uniqBy(ofSet, test => test.date).reverse();
      return {
        days: lastOfEachDay.map(test => dayNumber(test.date)),
        results: lastOfEachDay.map(thresholdOfTest),
      };
    }),
  { cache: new WeakMap() },
);

// The earliest test also covers the time before it.
const resultOn = ({ days, results }, day) => results[Math.max(sortedLastIndex(days, day) - 1, 0)];

/** The thresholds that held on a date: from tests, or else estimated from the plan's level. */
export function thresholdsOn(tests, date, plan) {
  const timelines = timelinesOf(tests);
  const day = dayNumber(date);
  const power = resultOn(timelines.power, day);
  const hr = resultOn(timelines.hr, day);
  const bikeHr = resultOn(timelines.bikeHr, day);
  const pace = resultOn(timelines.pace, day);
  const swim = resultOn(timelines.swim, day);
  return {
    ftpW: power ?? ESTIMATES[levelInSport(plan, 'bike')].power,
    lthrBpm: hr ?? bikeHr ?? ESTIMATES[levelInSport(plan, 'run')].hr,
    bikeLthrBpm: bikeHr ?? hr ?? ESTIMATES[levelInSport(plan, 'bike')].hr,
    runSpeedMps: pace ?? ESTIMATES[levelInSport(plan, 'run')].pace,
    cssMps: swim ?? ESTIMATES[levelInSport(plan, 'swim')].swim,
    estimated: { power: !power, hr: !hr && !bikeHr, pace: !pace, swim: !swim },
  };
}
