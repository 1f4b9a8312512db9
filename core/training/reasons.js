// Why a plan differs from what the athlete expected, in the figures that their calendar shows.
import { sumBy } from 'es-toolkit';
import { addDays, dateOfDay, dayNumber, mondayOf } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { factorFor, isTooMuch } from '../plan/adapting/compliance.js';
import { LONG_ABSENCE_DAYS } from '../plan/index.js';
import { sportSeconds } from '../workouts/index.js';
import { countsAsTraining, sessionsBetween, tallySessions } from './tally.js';

const plannedBetween = (sessions, from, to) =>
  tallySessions(sessionsBetween(sessions, from, to).filter(countsAsTraining)).plannedS;

function adaptedWeek({ adaptation, time }, all, { replies }) {
  if (!adaptation || adaptation.isUnread) return [];
  const { id, date, days, weekStart, factor, keepOriginal, doneS, trainedS } = adaptation;
  // An athlete who was told of a change must also hear that it is off.
  const isWithdrawn =
    factor === 1 && replies[id]?.keepOriginal === false && replies[id].factor !== 1;
  if (factor === 1 && !isWithdrawn && !isTooMuch(adaptation)) return [];

  const until = addDays(weekStart, 6);
  const sessions = sessionsBetween(all, addDays(date, -days), until);
  // After late news the planner's past can differ from the one that was shown.
  const shownS = plannedBetween(sessions, addDays(date, -days), addDays(date, -1));
  const isOverdone = isTooMuch(adaptation) && isTooMuch({ trainedS, plannedS: shownS });
  const isAsShown =
    adaptation.plannedS > 0 && (factor === 1 || factorFor(doneS, shownS) === factor);
  const figures = { doneS, days, trainedS, plannedS: isAsShown ? shownS : adaptation.plannedS };
  if (!isAsShown && factor !== 1) figures.isRecounted = true;
  const change = { id, date, factor, until, figures };
  const tooMuch = { ...change, reason: 'tooMuch', figures: { ...figures, plannedS: shownS } };

  const own = sessionsBetween(sessions, weekStart, until).filter(
    session => countsAsTraining(session) && mondayOf(session.coached.date) === weekStart,
  );
  const appliedS = sumBy(own, session => session.factorS ?? 0);
  const factorS = keepOriginal ? time.factorS - appliedS : appliedS;
  // A factor that the limits leave nothing of, such as a rise in the taper, is no change.
  if (!(factorS * (factor - 1) > 0)) {
    if (isOverdone) return tooMuch;
    return isWithdrawn
      ? { ...change, reason: 'withdrawn', figures: { ...figures, weekStart } }
      : [];
  }
  const beforeS = plannedBetween(sessions, weekStart, until) - (keepOriginal ? 0 : factorS);
  const told =
    factor > 1 && isOverdone ? tooMuch : { ...change, reason: factor < 1 ? 'cut' : 'raise' };
  return { ...told, weekStart, figures: { ...told.figures, beforeS, afterS: beforeS + factorS } };
}

/** A long session that fell short, or is skipped, holds back the next one of its sport. */
function heldBack(sport, { sessions, season }, today) {
  const longs = sessions.filter(each => each.long && sportsOfSession(each)[0] === sport);
  return longs.slice(1).flatMap((next, index) => {
    if (next.coached.adjustment !== 'growth' || next.excused) return [];
    const { id, date, coached, excused } = longs[index];
    const builtOnS = season.logbook.longest.on(sport, dayNumber(date));
    if (excused || builtOnS >= sportSeconds(coached, sport)) return [];
    const [beforeS, afterS] = [next.fullS, next.coached.plannedDurationS];
    return {
      id: `growth:${id}`,
      date: date < today ? addDays(date, 1) : today,
      until: next.date,
      reason: 'growth',
      figures: { sport, missedDate: date, nextDate: next.date, beforeS, afterS },
    };
  });
}

function wayBack({ to, days, ramp, sports, reason, isFullStop }, { sessions, season }, today) {
  if (to >= season.logbook.today) return [];
  const [endDate, date, until] = [to, to + 1, to + ramp.easyDays].map(dateOfDay);
  const eased = sessionsBetween(sessions, until < today ? date : today, until);
  if (!eased.some(each => [each.adjustment, each.excused].includes('comeback'))) return [];
  const stopped = season.athlete.sports.filter(sport => sports.includes(sport));
  const figures = { days, endDate, isFullStop, cause: reason, ramp: ramp.name, sports: stopped };
  // A silent break ends a day later each day, and is still the same one.
  const id = `comeback:${reason === 'silence' ? addDays(date, -days) : endDate}`;
  return stopped.length ? { id, date, until, reason: 'comeback', figures } : [];
}

function tuneUpOff({ id, tuneUpId, excused, date }, { timeOff, today }) {
  if (!tuneUpId || !excused || date < today) return [];
  // Time off with no end yet says nothing of a race that is weeks away.
  const isOpenEnded = timeOff.some(off => !off.endDate && off.startDate <= date);
  if (isOpenEnded && date > addDays(today, LONG_ABSENCE_DAYS)) return [];
  const figures = { raceDate: date, cause: excused === 'comeback' ? 'comeback' : 'timeOff' };
  return { id: `off:${id}`, date: today, until: date, reason: 'tuneUpOff', figures };
}

/** Each change made unasked: its figures, the last day that it touches, and the athlete's reply. */
export function automaticChanges(facts, calendar) {
  const { replies, today } = facts;
  const { season, sessions } = calendar;
  return [
    ...sessions.flatMap(session => tuneUpOff(session, facts)),
    ...season.comebacks.flatMap(comeback => wayBack(comeback, calendar, today)),
    ...season.weeks.flatMap(week => adaptedWeek(week, sessions, facts)),
    ...season.athlete.sports.flatMap(sport => heldBack(sport, calendar, today)),
  ].map(change => {
    const reply = replies[change.id]?.factor === change.factor && replies[change.id];
    return { seen: false, keepOriginal: false, ...reply, ...change };
  });
}
