// What the athlete's marks ask of a week. A mark holds a copy of its session, and belongs to the
// week in which that was planned, wherever it has moved since.
import { partition, sortBy } from 'es-toolkit';
import { dayNumber, weekdayOf } from '../../calendar/index.js';
import { isRaceDay, sportsOfSession } from '../../model/vocabulary.js';
import { isAway, isComingBack } from '../adapting/absences.js';
import { goalOfDay, isRestDay } from '../goal/ownWeeks.js';
import { dayLimitS, HARD_GAP_DAYS } from '../limits.js';
import { dueDateOf } from '../records.js';
import { bookingAtChange } from './bookedSessions.js';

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

// A comeback can have shortened what was placed, and the mark's copy is what was trained.
const sessionOf = ({ session, placed, trainedOn }) => (placed && !trainedOn ? placed : session);
const isPlaced = mark => Boolean(mark.movedTo || mark.placed);
const isSettled = mark => Boolean(mark.status || mark.trainedOn);
export const isKept = mark => isPlaced(mark) || isSettled(mark);

export const objectionsTo = (session, date, plan) =>
  Object.keys(OBJECTIONS).filter(code => OBJECTIONS[code]({ session, date, plan }));

function objectsToItsDay(plan, mark) {
  const date = dueDateOf(sessionOf(mark), mark);
  return (
    isRestDay(plan, date) ||
    isRaceDay(plan, date) ||
    date > plan.raceDate ||
    objectionsTo(sessionOf(mark), date, plan).some(code => !mark.accepted?.includes(code))
  );
}

/** What the athlete moved or placed stands until a change of goal, or of that week, rules its day out. */
export const rulesOut = (plan, mark) =>
  isPlaced(mark) && !isSettled(mark) && objectsToItsDay(plan, mark);

function goalOfItsDay({ logbook, routineOn }, mark) {
  const date = dueDateOf(sessionOf(mark), mark);
  return goalOfDay(routineOn(dayNumber(date)).athlete.plan, logbook.facts.ownWeeks, date);
}

export function isRuledOut(season, { id }) {
  const mark = season.logbook.markOf[id];
  return Boolean(mark) && isPlaced(mark) && rulesOut(goalOfItsDay(season, mark), mark);
}

/** A new schedule was laid out around this session, so it stays though its Done is taken back. */
const holdsItsBooking = (season, mark) =>
  bookingAtChange(season, mark) && !objectsToItsDay(goalOfItsDay(season, mark), mark);

/** What the athlete placed stands, unless an absence has since come on its day, or before it. */
export function standsAsPlaced({ logbook, comebacks }, session) {
  const { placed, accepted } = logbook.markOf[session.id] ?? {};
  const day = logbook.dayOf(session);
  if (!placed || isAway(comebacks, placed, day)) return false;
  return accepted?.includes('comingBack') || !isComingBack(comebacks, placed, day);
}

/** A brick's run that time off once left alone stays a session, if the athlete moved, swapped or did it. */
export function hasLeftItsBrick(season, run) {
  const mark = season.logbook.markOf[run.id];
  return Boolean(mark) && isKept(mark) && !isRuledOut(season, run);
}

/**
 * The sessions of a week's marks, beside those that it `has`. One from an earlier schedule is
 * `booked`: the week is planned around it. One that is `placed` under this schedule, or among those
 * `carried` over by an update, changes no other.
 */
export function markedSessions(season, { monday }, has, carried = []) {
  const { logbook, revision, untilDay } = season;
  const marks = (logbook.marksIn[monday] ?? []).filter(
    ({ id, session }) =>
      !session.tuneUpId &&
      dayNumber(session.date) < untilDay &&
      !has.some(other => other.id === id) &&
      !isRuledOut(season, session),
  );
  // Marks come in the order of their last edits, which must not decide a week's layout.
  const [own, earlier] = partition(
    sortBy(marks, ['id']),
    ({ id, session }) =>
      session.added || session.revision === revision || carried.some(each => each.id === id),
  );
  return {
    booked: earlier.filter(mark => isKept(mark) || holdsItsBooking(season, mark)).map(sessionOf),
    placed: own.filter(isPlaced).map(sessionOf),
  };
}
