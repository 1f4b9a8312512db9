// A sample athlete's plan, and what they made of it.
import { addDays, datesBetween, generatePlan, mondayOf, sportsOfSession } from '@tercet/core';
import { range } from 'es-toolkit';
import { nameOf } from './routine.js';

const MISSES_EVERY = 11;

/** The `plan` that a character follows with its `sessions`, their `ownWeeks`, and any plan that is `waiting`. */
export function planUnderWay(today, { goal, weeksDone, weeksInAll, roster, nextRace }) {
  const startDate = addDays(mondayOf(today), -7 * weeksDone);
  const raceDate = addDays(startDate, 7 * weeksInAll - 1);
  const ownWeeks = range(1, roster ? weeksInAll - 1 : 1, 2).map(week => ({
    ...roster,
    id: addDays(startDate, 7 * week),
    kept: [],
  }));
  const { plan, sessions } = generatePlan({ ...goal, raceDate }, startDate, {
    planId: 'sample-plan',
    createdAt: `${startDate}T06:00:00.000Z`,
    facts: roster && { ownWeeks },
  });
  const waiting = nextRace && {
    ...plan,
    id: 'sample-next-plan',
    raceName: nextRace.raceName,
    raceDate: addDays(raceDate, 7 * nextRace.weeksLater),
    waits: true,
    createdAt: `${startDate}T07:00:00.000Z`,
  };
  return { plan, sessions, ownWeeks, waiting };
}

/** The records of a plan's days before today, for an athlete who opened the app on each. */
export const livedDays = ({ plan, sessions }, today) =>
  datesBetween(plan.startDate, [addDays(today, -1), plan.raceDate].sort()[0]).map(date => ({
    id: date,
    planId: plan.id,
    sessions: sessions.filter(session => session.date === date),
    doneCount: sessions.filter(session => session.date === date).length,
    seenOn: date,
    storedOn: addDays(date, 1),
  }));

/** Nobody stops the watch on the minute: unbroken easy blocks run a little long or short. */
const loosely = (block, random) =>
  block.repeat === 1 && block.zone <= 'Z2'
    ? { ...block, durationS: random.around(block.durationS, 0.07) }
    : block;

function kindOf(sport, { long, intensity }) {
  if (sport === 'bike') return long ? 'longRide' : 'shortRide';
  if (sport === 'swim') return 'swim';
  if (long) return 'longRun';
  return intensity === 'easy' ? 'easyRun' : 'fastRun';
}

/** Most of the sessions before today. */
export const sessionsDone = (sessions, today) =>
  sessions
    .filter(({ date }) => date < today)
    .filter(({ long, test }, index) => long || test || index % MISSES_EVERY !== MISSES_EVERY - 1);

/** An outing for each session, and two for a brick. */
export const outingsOf = (sessions, random) =>
  sessions.flatMap(({ date, order, test, ...session }) =>
    sportsOfSession(session).map((sport, leg) => ({
      date,
      order,
      test,
      sport,
      name: leg > 0 ? 'Off the bike' : nameOf(kindOf(sport, session), random),
      followsOn: leg > 0,
      blocks: session.blocks
        .filter(block => (block.sport ?? sport) === sport)
        .map(block => loosely(block, random)),
    })),
  );
