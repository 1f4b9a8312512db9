// What the athlete's marks ask of a week. A mark holds a copy of its session, and belongs to the
// week in which that was planned, wherever it has moved since.
import { partition } from 'es-toolkit';
import { dayNumber, weekdayOf } from '../../calendar/index.js';
import { isRaceDay, sportsOfSession } from '../../model/vocabulary.js';
import { isComingBack } from '../adapting/absences.js';
import { goalOfDay, isRestDay } from '../goal/ownWeeks.js';
import { dayLimitS, HARD_GAP_DAYS } from '../limits.js';

/** What a goal has against a session on a date. The athlete may accept these when moving it. */
export const OBJECTIONS = {
  hardBeforeRace: ({ session, date, plan }) =>
    session.intensity === 'hard' &&
    !plan.noRace &&
    dayNumber(plan.raceDate) - dayNumber(date) < HARD_GAP_DAYS,
  onTuneUpDay: ({ date, plan }) => plan.tuneUps?.some(race => race.date === date),
  sportNotPossible: ({ session, date, plan }) =>
    sportsOfSession(session).some(
      sport => plan.sportDays[sport]?.includes(weekdayOf(date)) === false,
    ),
  dayTooLong: ({ session, date, plan, besideS = 0 }) =>
    session.plannedDurationS + besideS > dayLimitS(plan, date),
};

/** A move stands until a later change of goal, or of that week, rules its day out. */
export function rulesOutMove(plan, { session, movedTo: date, trainedOn, status, accepted }) {
  if (!date || trainedOn || status) return false;
  return (
    isRestDay(plan, date) ||
    isRaceDay(plan, date) ||
    date > plan.raceDate ||
    Object.entries(OBJECTIONS).some(
      ([code, objects]) => !accepted?.includes(code) && objects({ session, date, plan }),
    )
  );
}

export function isRuledOut({ logbook, routineOn }, { id }) {
  const mark = logbook.markOf[id];
  if (!mark?.movedTo) return false;
  const { plan } = routineOn(dayNumber(mark.movedTo)).athlete;
  return rulesOutMove(goalOfDay(plan, logbook.facts.ownWeeks, mark.movedTo), mark);
}

/** What the athlete placed stands, unless an absence has come before it since. */
export function standsAsPlaced({ logbook, comebacks }, session) {
  const { placed, accepted } = logbook.markOf[session.id] ?? {};
  return (
    Boolean(placed) &&
    (accepted?.includes('comingBack') || !isComingBack(comebacks, placed, logbook.dayOf(session)))
  );
}

const sessionOf = mark => mark.placed ?? mark.session;
const isPlaced = mark => Boolean(mark.movedTo || mark.placed);
const isSettled = mark => Boolean(mark.status || mark.trainedOn);

/**
 * The sessions of a week's marks, beside those that it `has`. One from an earlier schedule is
 * `booked`: the week is planned around it. One that is `placed` under this schedule changes no other.
 */
export function markedSessions(season, { monday }, has) {
  const { logbook, revision, untilDay } = season;
  const marks = (logbook.marksIn[monday] ?? []).filter(
    ({ id, session }) =>
      !session.tuneUpId &&
      dayNumber(session.date) < untilDay &&
      !has.some(other => other.id === id) &&
      !isRuledOut(season, session),
  );
  const [own, earlier] = partition(
    marks,
    ({ session }) => session.added || session.revision === revision,
  );
  return {
    booked: earlier.filter(mark => isPlaced(mark) || isSettled(mark)).map(sessionOf),
    placed: own.filter(isPlaced).map(sessionOf),
  };
}
