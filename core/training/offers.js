// What the coach suggests after misses. Nothing changes until the athlete accepts.
import { mapValues, range, without } from 'es-toolkit';
import { addDays, dateOfDay, datesBetween, weekdayOf } from '../calendar/index.js';
import { shareASport } from '../model/index.js';
import { openDayOf } from '../plan/adapting/logbook.js';
import { isBlocked } from '../plan/goal/problems.js';
import { changeProblems } from '../plan/index.js';
import { moveJudge } from './moves.js';
import { sessionsBetween } from './tally.js';

const MAKE_UP_DAYS = 4;
const WEEKS_RUNNING = 3;
// The week before is short of this session, so the fortnight grows no steeper than was planned.
const HARMLESS = ['steepWeek', 'addsToRecovery'];

const lastJudgedDate = facts => dateOfDay(openDayOf(facts) - 1);

/** A day's hard session, and one of the same sport, make way. A long one, a test or a club's doesn't. */
function makeUpOn(date, session, facts) {
  const there = facts.sessions.filter(each => each.date === date && each.status !== 'skipped');
  const replaced = there.filter(each => shareASport(each, session) || each.intensity === 'hard');
  const isInTheWay = each =>
    each.long ||
    each.test ||
    each.tuneUpId ||
    (replaced.includes(each) && (each.status === 'done' || each.regular));
  if (there.some(isInTheWay)) return undefined;
  const judge = moveJudge(session, { ...facts, sessions: without(facts.sessions, ...replaced) });
  const { refusal, warnings } = judge(date);
  if (refusal || warnings.some(code => !HARMLESS.includes(code))) return undefined;
  return { id: `makeUp:${session.id}`, session, date, replaced };
}

/** `{id, session, date, replaced}`: a long session missed lately, and the nearest day that holds it. */
export function makeUpOffer(facts) {
  const { sessions, replies, today } = facts;
  const missed = sessionsBetween(sessions, addDays(today, -MAKE_UP_DAYS), lastJudgedDate(facts))
    .filter(({ id, long, status }) => long && status === 'missed' && !replies[`makeUp:${id}`])
    // Nothing is made up on the way back from illness or a race.
    .filter(({ adjustment }) => adjustment !== 'comeback')
    .sort((a, b) => b.plannedDurationS - a.plannedDurationS);
  for (const session of missed) {
    for (const date of datesBetween(today, addDays(session.date, MAKE_UP_DAYS))) {
      const offer = makeUpOn(date, session, facts);
      if (offer) return offer;
    }
  }
  return undefined;
}

/** The schedule without a weekday, with as many of its sessions as the other days can take. */
function scheduleWithout(plan, weekday, lostCount, today) {
  const sportDays = mapValues(plan.sportDays, days => without(days, weekday));
  const fixedSessions = plan.fixedSessions?.filter(regular => regular.weekday !== weekday);
  return [plan.sessionsPerWeek - lostCount, plan.sessionsPerWeek]
    .map(sessionsPerWeek => ({
      sportDays,
      sessionsPerWeek,
      ...(fixedSessions && { fixedSessions }),
    }))
    .find(changes => !isBlocked(changeProblems(plan, changes, today)));
}

/** `{id, weekday, changes}`: a weekday missed three weeks running, and a week without it. */
export function weekdayOffer(facts) {
  const { plan, sessions, replies, today } = facts;
  const lately = sessionsBetween(sessions, addDays(today, -7 * WEEKS_RUNNING), addDays(today, 6));
  const on = date => sessionsBetween(lately, date, date).filter(({ excused }) => !excused);
  const wasMissed = date =>
    on(date).length > 0 && on(date).every(({ status }) => status !== 'done');
  for (const date of datesBetween(addDays(today, -7), lastJudgedDate(facts)).reverse()) {
    const weekday = weekdayOf(date);
    const id = `weekday:${plan.id}:${weekday}`;
    const next = on(addDays(date, 7));
    const isHabit = range(WEEKS_RUNNING).every(weeks => wasMissed(addDays(date, -7 * weeks)));
    const changes =
      isHabit &&
      next.length > 0 &&
      !replies[id] &&
      scheduleWithout(plan, weekday, next.length, today);
    if (changes) return { id, weekday, changes };
  }
  return undefined;
}
