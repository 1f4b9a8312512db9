import { keyBy, partition } from 'es-toolkit';
import { daysBetween, weekdayOf } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { dayLimitS, HARD_GAP_DAYS } from '../limits.js';
import { inCalendarOrder, sessionIdPrefix } from '../records.js';

function objections(plan, session) {
  const { date } = session;
  const isOff = sport => plan.sportDays[sport]?.includes(weekdayOf(date)) === false;
  const clashes = race =>
    Math.abs(daysBetween(date, race.date)) < (session.intensity === 'hard' ? HARD_GAP_DAYS : 1);
  const tuneUps = plan.tuneUps ?? [];
  return [
    weekdayOf(date) === plan.restDay,
    date > plan.raceDate,
    clashes({ date: plan.raceDate }),
    tuneUps.some(tuneUp => tuneUp.id !== session.tuneUpId && clashes(tuneUp)),
    Boolean(session.tuneUpId) && !tuneUps.some(tuneUp => tuneUp.id === session.tuneUpId),
    sportsOfSession(session).some(isOff),
    session.plannedDurationS > dayLimitS(plan, date),
  ];
}

/** A move stands unless the new plan has an objection that the athlete didn't already accept. */
function mayStay(session, before, after, fromDate) {
  if (session.date < fromDate || session.status === 'done' || session.status === 'skipped') {
    return true;
  }
  const accepted = objections(before, session);
  return objections(after, session).every((objects, index) => !objects || accepted[index]);
}

/**
 * Sorts a plan's stored sessions for a rebuild from a date:
 * `stored` stay in the plan, `kept` are those and any other fixed ones with their status,
 * `replaced` go, and `released` names the moves that no longer stand.
 */
export function sortOutSessions(current, plan, fromDate, fixed) {
  const [staying, released] = partition(fixed, session =>
    mayStay(session, current.plan, plan, fromDate),
  );
  const stayingById = keyBy(staying, session => session.id);
  const [stored, replaced] = partition(
    current.sessions,
    session => session.date < fromDate || session.id in stayingById,
  );
  return {
    stored: stored.map(session => {
      const date = stayingById[session.id]?.date ?? session.date;
      return date === session.date ? session : { ...session, date };
    }),
    kept: inCalendarOrder([...stored.filter(({ id }) => !(id in stayingById)), ...staying]),
    replaced,
    released: released.map(session => session.id),
  };
}

/** The next revision, past any that another phone used for a session that is now fixed. */
export function nextRevision(plan, fixed) {
  let revision = (plan.revision ?? 0) + 1;
  const isTaken = ({ id }) => id.startsWith(sessionIdPrefix(plan.id, revision));
  while (fixed.some(isTaken)) revision += 1;
  return revision;
}
