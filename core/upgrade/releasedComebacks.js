// How release 1.0 eased the sessions after time off. Frozen: it only reads old data.
import { clamp, range, sortBy, sum, sumBy, uniq } from 'es-toolkit';
import { MINUTE_S, addDays, daysBetween } from '../calendar/index.js';
import { ENDURANCE_SPORTS, sportsOfSession } from '../model/index.js';
import { blocksSport, hasLongTaper } from '../plan/index.js';
import { sessionsBetween } from '../training/tally.js';
import { timeOffCovers } from '../training/timeOff.js';
import {
  MIN_SESSION_S,
  easeWorkout,
  resizeWorkout,
  roundToStepS,
  shortenBrick,
  sportSeconds,
} from '../workouts/index.js';
import { RUN_LOOKBACK_DAYS } from './releasedWeeks.js';

/** A record stretched over those that adjoin it: a cold straight after a trip is one absence. */
function absenceOf(record, timeOff) {
  const alike = timeOff.filter(other =>
    record.blockedSports.every(sport => blocksSport(other, sport)),
  );
  const stretches = [];
  for (const { startDate, endDate } of sortBy(alike, ['startDate'])) {
    const last = stretches.at(-1);
    if (!last || (last.endDate && addDays(last.endDate, 1) < startDate)) {
      stretches.push({ startDate, endDate });
    } else if (last.endDate && (endDate === null || endDate > last.endDate)) {
      last.endDate = endDate;
    }
  }
  const { startDate, endDate } = stretches.find(each => timeOffCovers(each, record.startDate));
  const days = endDate ? daysBetween(startDate, endDate) + 1 : Infinity;
  return { ...record, startDate, endDate, days };
}

// After a week or more away, a sport's longest sessions climb back a step every seven days.
// A leg is one sport's part of a session: `{id, date, sport, lengthS}`.

// The lowest start and the step, as shares of the longest session before the absence.
const CLIMBS = { usual: { start: 0.5, step: 0.2 }, careful: { start: 1 / 3, step: 0.15 } };
const CAREFUL_FROM_DAYS = 14;
const LEAST_STEP_MINUTES = { swim: 15, bike: 30, run: 10 };

const longestS = (legs, sport) =>
  Math.max(0, ...legs.filter(leg => leg.sport === sport).map(leg => leg.lengthS));

/** A plan's first week stands for the training before it. */
function legsBefore({ startDate }, legs) {
  const lastDate = [addDays(startDate, -1), addDays(legs[0].date, 6)].sort().at(-1);
  return sessionsBetween(legs, addDays(lastDate, 1 - RUN_LOOKBACK_DAYS), lastDate);
}

/** For each sport that stopped. It starts from the `first` legs back, at their `share`. */
function climbsOf(absence, legs, first, share) {
  const isCareful = absence.reason === 'injury' || absence.days >= CAREFUL_FROM_DAYS;
  const { start, step } = isCareful ? CLIMBS.careful : CLIMBS.usual;
  const before = legsBefore(absence, legs);
  return absence.blockedSports.flatMap(sport => {
    const formerS = longestS(before, sport);
    if (!formerS) return [];
    return {
      sport,
      startS: clamp(longestS(first, sport) * share, formerS * start, formerS * share),
      stepS: Math.max(formerS * step, LEAST_STEP_MINUTES[sport] * MINUTE_S),
    };
  });
}

/** The longest that a leg may be after so many steps. */
function mostS(climbs, steps, { sport }) {
  const climb = climbs.find(each => each.sport === sport);
  return climb ? roundToStepS(climb.startS + steps * climb.stepS) : Infinity;
}

/** The share with which shorter legs make up for what the climbs take from `share` of all. */
function shareMakingUp(climbs, steps, legs, share) {
  const overS = leg => share * leg.lengthS - mostS(climbs, steps, leg);
  const lostS = sumBy(legs, leg => Math.max(overS(leg), 0));
  const othersS = sumBy(legs, leg => (overS(leg) < 0 ? leg.lengthS : 0));
  return othersS ? Math.min(share + lostS / othersS, 1) : share;
}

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

const comebackRamp = days => RAMPS.find(ramp => days >= ramp.fromDays);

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

// One session of a comeback. Each leg of a brick goes by its own sport.

const NO_LIMIT = { share: Infinity, mostS: Infinity };

/**
 * Rounds the sessions of a comeback so that they add up to their share. Half of a short session is
 * less than any session can be, so some of those become rest: null.
 */
function fitSingle(session, [wantedS], soFar) {
  const dueS = soFar.owedS + wantedS;
  const lengthS = dueS < MIN_SESSION_S / 2 ? 0 : Math.max(MIN_SESSION_S, roundToStepS(dueS));
  soFar.owedS = dueS - lengthS;
  return lengthS ? resizeWorkout(session, Math.min(lengthS, session.plannedDurationS)) : null;
}

function fitBrick(session, legsS, soFar) {
  const brick = shortenBrick(session, ...legsS);
  soFar.owedS += sum(legsS) - brick.plannedDurationS;
  return brick;
}

export function afterTimeOff({ comebacks }, { coached, excused }, soFar) {
  if (excused || !comebacks.has(coached.id)) return undefined;
  const legs = sportsOfSession(coached).map(sport => ({
    ...(comebacks.get(coached.id)[sport] ?? NO_LIMIT),
    lengthS: sportSeconds(coached, sport),
  }));
  // Once the easy days are over, only training that is still too long is touched.
  const isTooLong = legs.some(leg => leg.lengthS > leg.mostS) && !coached.tuneUpId;
  if (legs.every(leg => leg.share === Infinity) && !isTooLong) return undefined;
  if (coached.tuneUpId) return { coached, excused: 'comeback' };

  const eased = easeWorkout(coached, 'easy');
  const legsS = legs.map(leg => Math.min(Math.min(leg.share, 1) * leg.lengthS, leg.mostS));
  const back = (coached.sport === 'brick' ? fitBrick : fitSingle)(eased, legsS, soFar);
  return back ? { coached: back, adjustment: 'comeback' } : { coached: eased, excused: 'comeback' };
}
