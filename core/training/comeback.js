import { range, uniq } from 'es-toolkit';
import { addDays, daysBetween } from '../calendar/index.js';
import { ENDURANCE_SPORTS, sportsOfSession } from '../model/index.js';
import { hasLongTaper } from '../plan/index.js';
import { sportSeconds } from '../workouts/index.js';
import { climbsOf, mostS, shareMakingUp } from './longSessionsBack.js';
import { sessionsBetween } from './tally.js';
import { absenceOf, blocksSport, timeOffCovers } from './timeOff.js';

export const LONG_ABSENCE_DAYS = 7;
const MEDIUM_ABSENCE_DAYS = 4;
// By then every long session is back.
const CLIMB_WEEKS = 10;

/** Shares of the planned time: for each seven days after a long absence, else by training day. */
const RAMPS = [
  { name: 'weeks', fromDays: LONG_ABSENCE_DAYS, withinDays: 14, shares: [0.5, 0.75] },
  {
    name: 'days',
    fromDays: MEDIUM_ABSENCE_DAYS,
    withinDays: 7,
    shares: [1 / 3, 1 / 3, 2 / 3, 2 / 3],
  },
  { name: 'day', fromDays: 2, withinDays: 4, shares: [0.5] },
  { name: 'none', fromDays: 0, withinDays: 1, shares: [] },
];

export const comebackRamp = days => RAMPS.find(ramp => days >= ramp.fromDays);

/** The last day of an absence's ramp; null while it is open-ended. */
export const comebackEnd = ({ endDate, days }) =>
  endDate && addDays(endDate, comebackRamp(days).withinDays);

const afterRace = race => ({
  reason: 'race',
  startDate: race.raceDate,
  endDate: race.raceDate,
  days: hasLongTaper(race) ? LONG_ABSENCE_DAYS : MEDIUM_ABSENCE_DAYS,
  blockedSports: ENDURANCE_SPORTS,
});

/** All that an athlete comes back from: time off, and the races of earlier plans. */
export const absencesOf = ({ timeOff, earlierRaces }) => [
  ...timeOff.map(record => absenceOf(record, timeOff)),
  ...earlierRaces.map(afterRace),
];

const daysBack = ({ endDate }, legs, first, last) =>
  sessionsBetween(legs, addDays(endDate, first), addDays(endDate, last));

function stepsByWeek(absence, { shares }, touched) {
  const weeks = range(CLIMB_WEEKS).map(week =>
    daysBack(absence, touched, 7 * week + 1, 7 * week + 7),
  );
  // An absence before the plan began is in the hours that the plan starts from.
  const isWithinPlan = absence.endDate >= touched[0].date;
  const climbs = isWithinPlan ? climbsOf(absence, touched, weeks[0], shares[0]) : [];
  return weeks.flatMap((legs, week) => {
    const share = shares[week] ? shareMakingUp(climbs, week, legs, shares[week]) : Infinity;
    return legs.map(leg => ({ ...leg, share, mostS: mostS(climbs, week, leg) }));
  });
}

function stepsByDay(absence, { shares, withinDays }, touched) {
  const mustRecover = ['illness', 'injury', 'race'].includes(absence.reason);
  if (!mustRecover && !touched.some(leg => timeOffCovers(absence, leg.date))) return [];

  const coming = daysBack(absence, touched, 1, withinDays);
  const trainingDates = uniq(coming.map(leg => leg.date));
  return coming.flatMap(({ id, sport, date }) => {
    // One easy day for each day unwell, even once the sessions are back at their full length.
    const staysEasy = mustRecover && daysBetween(absence.endDate, date) <= absence.days;
    const share = shares[trainingDates.indexOf(date)] ?? (staysEasy ? 1 : undefined);
    return share ? [{ id, sport, share, mostS: Infinity }] : [];
  });
}

const legsOf = ({ prescribed, date }) =>
  sportsOfSession(prescribed).map(sport => ({
    id: prescribed.id,
    date,
    sport,
    lengthS: sportSeconds(prescribed, sport),
  }));

function rampSteps(absence, slots) {
  const ramp = comebackRamp(absence.days);
  const touched = slots.flatMap(legsOf).filter(({ sport }) => blocksSport(absence, sport));
  if (!touched.length) return [];
  return (ramp.name === 'weeks' ? stepsByWeek : stepsByDay)(absence, ramp, touched);
}

/**
 * For each session that follows an absence, by sport: the most that remains of it, as a `share` and
 * as `mostS`. Either is Infinity where it sets no limit. Of two comebacks, the gentler wins.
 */
export function comebackLimits(absences, slots) {
  const bearsOnSlots = ({ endDate }) =>
    endDate && addDays(endDate, 7 * CLIMB_WEEKS) >= slots[0]?.date;
  const steps = absences.filter(bearsOnSlots).flatMap(each => rampSteps(each, slots));
  const limits = new Map();
  for (const step of steps) {
    const bySport = limits.get(step.id) ?? {};
    const other = bySport[step.sport] ?? step;
    bySport[step.sport] = {
      share: Math.min(step.share, other.share),
      mostS: Math.min(step.mostS, other.mostS),
    };
    limits.set(step.id, bySport);
  }
  return limits;
}
