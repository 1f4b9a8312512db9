// What each race asks for. A list holds a beginner's, an intermediate's and an advanced figure.
//
//   weeks   the usual length of a plan
//   hours   the biggest week
//   long    the longest session: metres for a swim, minutes for a ride or run
//   zones   the zone nearest to race pace
import { mapValues, minBy } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../../calendar/index.js';
import { LEVELS } from '../../model/vocabulary.js';
import { MAX_SESSION_S, roundToStepS } from '../../workouts/limits.js';
import { poolFor } from '../../workouts/pool.js';
import { levelInSport } from '../../zones/thresholds.js';

const TRIATHLONS = {
  sprint: {
    weeks: 12,
    hours: [4.5, 7, 10],
    long: { swim: [1200, 2000, 2800], bike: [75, 95, 120], run: [45, 55, 70] },
    zones: { swim: 'Z4', bike: 'Z4', run: 'Z4' },
  },
  olympic: {
    weeks: 16,
    hours: [7.5, 10, 13],
    long: { swim: [2000, 2600, 3200], bike: [120, 150, 180], run: [70, 80, 95] },
    zones: { swim: 'Z4', bike: ['Z3', 'Z3', 'Z4'], run: ['Z3', 'Z4', 'Z4'] },
  },
  half: {
    weeks: 20,
    longTaper: true,
    hours: [10.5, 13, 16],
    long: { swim: [2400, 3000, 3600], bike: [225, 240, 270], run: [110, 120, 120] },
    zones: { swim: 'Z3', bike: 'Z3', run: ['Z2', 'Z3', 'Z3'] },
  },
  ironman: {
    weeks: [30, 24, 24],
    longTaper: true,
    hours: [13, 16, 20],
    long: { swim: [3900, 4100, 4500], bike: [330, 345, 360], run: [150, 165, 165] },
    zones: { swim: 'Z3', bike: 'Z2', run: 'Z2' },
  },
};

// prettier-ignore
const SINGLE_SPORTS = {
  run: [
    { distanceM: 5000, weeks: 8, hours: [2.25, 4, 5.5], long: [45, 65, 80], zone: ['Z4', 'Z5', 'Z5'] },
    { distanceM: 10000, weeks: 10, hours: [3.25, 4.75, 6], long: [70, 80, 90], zone: 'Z4' },
    { distanceM: 21097, weeks: 12, hours: [4.5, 5.75, 6.75], long: 120, zone: ['Z3', 'Z4', 'Z4'] },
    { distanceM: 42195, weeks: 18, hours: [6.5, 7.25, 8], long: [180, 175, 170], zone: ['Z2', 'Z3', 'Z3'], longTaper: true },
  ],
  bike: [
    { distanceM: 40000, weeks: 8, hours: [4, 7, 10], long: [105, 140, 180], zone: ['Z3', 'Z4', 'Z4'] },
    { distanceM: 100000, weeks: 10, hours: [6.5, 9, 12], long: [210, 225, 240], zone: 'Z3' },
    { distanceM: 160000, weeks: 14, hours: [9, 11, 14], long: [300, 315, 330], zone: 'Z2', longTaper: true },
  ],
  swim: [
    { distanceM: 750, weeks: 8, hours: [2, 3, 4], long: [1200, 1900, 2500], zone: 'Z4' },
    { distanceM: 1500, weeks: 12, hours: [2.5, 4, 5], long: [2000, 2800, 3500], zone: 'Z4' },
    { distanceM: 3800, weeks: 16, hours: [4, 5, 6.5], long: [4000, 4400, 4800], zone: 'Z3' },
    { distanceM: 5000, weeks: 16, hours: [4, 5.5, 7], long: [4200, 5000, 5500], zone: 'Z3', longTaper: true },
  ],
};

// Rests, drills and easy lengths make a swim last longer than its distance in zone 2.
const SWIM_OVERHEAD = 1.08;

function raceOf({ type, raceDistanceM }) {
  if (TRIATHLONS[type]) return TRIATHLONS[type];
  const race = minBy(SINGLE_SPORTS[type], row => Math.abs(row.distanceM - raceDistanceM));
  return { ...race, long: { [type]: race.long }, zones: { [type]: race.zone } };
}

const atLevel = (figure, level) => (Array.isArray(figure) ? figure[LEVELS.indexOf(level)] : figure);

export const hasLongTaper = goal => raceOf(goal).longTaper === true;

export const swimSessionS = (distanceM, level, cssMps) =>
  poolFor({ level, cssMps }).seconds(distanceM, 'Z2') * SWIM_OVERHEAD;

/** A first-timer's longest session: metres for a swim, minutes for a ride or run. */
export const firstTimersLongest = goal =>
  mapValues(raceOf(goal).long, figure => atLevel(figure, 'beginner'));

export function demandsOf(goal) {
  const race = raceOf(goal);
  const sessionS = (figure, sport) => {
    const seconds =
      sport === 'swim' ? swimSessionS(figure, levelInSport(goal, sport)) : figure * MINUTE_S;
    return Math.min(roundToStepS(seconds), MAX_SESSION_S[sport]);
  };
  const own = (figure, sport) => atLevel(figure, levelInSport(goal, sport));
  return {
    usualWeeks: atLevel(race.weeks, goal.level),
    peakS: atLevel(race.hours, goal.level) * HOUR_S,
    longS: mapValues(race.long, (figure, sport) => sessionS(own(figure, sport), sport)),
    raceZones: mapValues(race.zones, own),
  };
}
