// Why a plan differs from what the athlete expected, in the figures that their calendar shows.
import { sumBy } from 'es-toolkit';
import { addDays, dateOfDay } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { factorFor } from '../plan/adapting/compliance.js';
import { countsAsTraining, sessionsBetween, tallySessions } from './tally.js';

const plannedBetween = (sessions, from, to) =>
  tallySessions(sessionsBetween(sessions, from, to).filter(countsAsTraining)).plannedS;

/** After late news the planner's past can differ a little from the one that was shown. */
function complianceFigures({ date, days, factor, doneS, plannedS }, sessions) {
  const shownS = plannedBetween(sessions, addDays(date, -days), addDays(date, -1));
  return {
    doneS,
    days,
    plannedS: plannedS && factorFor(doneS, shownS) === factor ? shownS : plannedS,
  };
}

function adaptedWeek({ adaptation }, sessions, { replies, today }) {
  if (!adaptation || adaptation.isUnread) return [];
  const { id, date, weekStart, factor, keepOriginal, isTooMuch, trainedS } = adaptation;
  // An athlete who was told of a change must also hear that it is off.
  const isWithdrawn =
    factor === 1 && replies[id]?.keepOriginal === false && replies[id].factor !== 1;
  if (factor === 1 && !isWithdrawn && !isTooMuch) return [];

  const until = addDays(weekStart, 6);
  const change = { id, date, factor, until };
  const figures = { ...complianceFigures(adaptation, sessions), trainedS };
  const week = sessionsBetween(
    sessions,
    keepOriginal && today > weekStart ? today : weekStart,
    until,
  );
  const factorS = sumBy(week.filter(countsAsTraining), session => session.factorS ?? 0);
  if (factor === 1 || !factorS) {
    if (isTooMuch) return { ...change, reason: 'tooMuch', figures };
    // A factor that the limits leave nothing of, such as a rise in the taper, is no change.
    return isWithdrawn
      ? { ...change, reason: 'withdrawn', figures: { ...figures, weekStart } }
      : [];
  }
  const beforeS = plannedBetween(sessions, weekStart, until) - (keepOriginal ? 0 : factorS);
  const rise = isTooMuch ? 'tooMuch' : 'raise';
  const sizes = { beforeS, afterS: beforeS + factorS };
  return {
    ...change,
    weekStart,
    reason: factor < 1 ? 'cut' : rise,
    figures: { ...figures, ...sizes },
  };
}

/** A long session that fell short holds back the next one of its sport. */
function heldBack(sport, sessions, today) {
  const longs = sessions.filter(each => each.long && sportsOfSession(each)[0] === sport);
  return longs.slice(1).flatMap((next, index) => {
    const { id, date, doneS, coached, excused } = longs[index];
    const fellShort = date < today && doneS < coached.plannedDurationS && !excused;
    if (!fellShort || next.coached.adjustment !== 'growth' || next.excused) return [];
    const [beforeS, afterS] = [next.fullS, next.coached.plannedDurationS];
    const figures = { sport, missedDate: date, nextDate: next.date, beforeS, afterS };
    return {
      id: `growth:${id}`,
      date: addDays(date, 1),
      until: next.date,
      reason: 'growth',
      figures,
    };
  });
}

function wayBack({ to, days, ramp, sports, reason }, { sessions, season }, today) {
  if (to >= season.logbook.today) return [];
  const [endDate, date, until] = [to, to + 1, to + ramp.easyDays].map(dateOfDay);
  const eased = sessionsBetween(sessions, until < today ? date : today, until);
  if (!eased.some(each => [each.adjustment, each.excused].includes('comeback'))) return [];
  const stopped = season.athlete.sports.filter(sport => sports.includes(sport));
  const isFullStop = stopped.length === season.athlete.sports.length;
  const figures = { days, endDate, isFullStop, cause: reason, ramp: ramp.name, sports: stopped };
  // A silent break ends a day later each day, and is still the same one.
  const id = `comeback:${reason === 'silence' ? addDays(date, -days) : endDate}`;
  return stopped.length ? { id, date, until, reason: 'comeback', figures } : [];
}

function tuneUpOff({ id, tuneUpId, excused, date }, today) {
  if (!tuneUpId || !excused || date < today) return [];
  const figures = { raceDate: date, cause: excused === 'comeback' ? 'comeback' : 'timeOff' };
  return { id: `off:${id}`, date: today, until: date, reason: 'tuneUpOff', figures };
}

/** Each change made unasked: its figures, the last day that it touches, and the athlete's reply. */
export function automaticChanges(facts, calendar) {
  const { replies, today } = facts;
  const { season, sessions } = calendar;
  return [
    ...sessions.flatMap(session => tuneUpOff(session, today)),
    ...season.comebacks.flatMap(comeback => wayBack(comeback, calendar, today)),
    ...season.weeks.flatMap(week => adaptedWeek(week, sessions, facts)),
    ...season.athlete.sports.flatMap(sport => heldBack(sport, sessions, today)),
  ].map(change => {
    const reply = replies[change.id]?.factor === change.factor && replies[change.id];
    return { seen: false, keepOriginal: false, ...reply, ...change };
  });
}
