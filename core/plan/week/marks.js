// What the athlete's marks ask of a week. A mark holds a copy of its session, and belongs to the
// week in which that was planned, wherever it has moved since.
import { partition } from 'es-toolkit';
import { dayNumber, weekdayOf } from '../../calendar/index.js';
import { sportsOfSession } from '../../model/vocabulary.js';
import { dayLimitS, HARD_GAP_DAYS } from '../limits.js';

/** What a goal has against a session on a date. The athlete may accept these when moving it. */
export const OBJECTIONS = {
  hardBeforeRace: ({ session, date, plan }) =>
    session.intensity === 'hard' && dayNumber(plan.raceDate) - dayNumber(date) < HARD_GAP_DAYS,
  onTuneUpDay: ({ date, plan }) => plan.tuneUps?.some(race => race.date === date),
  sportNotPossible: ({ session, date, plan }) =>
    sportsOfSession(session).some(
      sport => plan.sportDays[sport]?.includes(weekdayOf(date)) === false,
    ),
  dayTooLong: ({ session, date, plan, besideS = 0 }) =>
    session.plannedDurationS + besideS > dayLimitS(plan, date),
};

/** A move stands until a later change of goal rules its day out. */
export function isRuledOut({ logbook, routineOn }, { id }) {
  const { session, movedTo: date, trainedOn, status, accepted = [] } = logbook.markOf[id] ?? {};
  if (!date || trainedOn || status) return false;
  const { plan } = routineOn(dayNumber(date)).athlete;
  return (
    weekdayOf(date) === plan.restDay ||
    date >= plan.raceDate ||
    Object.entries(OBJECTIONS).some(
      ([code, objects]) => !accepted.includes(code) && objects({ session, date, plan }),
    )
  );
}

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
  const [own, earlier] = partition(marks, mark => mark.session.revision === revision);
  return {
    booked: earlier.filter(mark => isPlaced(mark) || isSettled(mark)).map(mark => mark.session),
    placed: own.filter(isPlaced).map(mark => mark.session),
  };
}
