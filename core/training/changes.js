import { uniqBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { absencesOf, comebackEnd, comebackRamp } from './comeback.js';
import { isLongRun } from './moves.js';
import { sessionsBetween } from './tally.js';

/** An answer is to one factor: declining a cut says nothing about a later rise of that week. */
export const replyTo = ({ id, factor }, replies) =>
  replies[id]?.factor === factor ? replies[id] : undefined;

function adaptedWeek({ adaptation, beforeS, afterS }, replies) {
  if (!adaptation) return [];
  const { id, date, weekStart, factor, doneS, plannedS, days } = adaptation;
  const change = { id, date, factor, until: addDays(weekStart, 6) };
  const figures = { doneS, plannedS, days, beforeS, afterS };
  // An athlete who was told of a change must also hear that it is off.
  if (factor === 1 && replies[id]?.keepOriginal === false) {
    return { ...change, reason: 'withdrawn', figures: { ...figures, weekStart } };
  }
  // A factor that the limits leave nothing of, such as a rise in the taper, is no change.
  if (afterS === beforeS) return [];
  return { ...change, weekStart, reason: factor < 1 ? 'cut' : 'raise', figures };
}

function heldBackRuns(sessions, today) {
  const runs = sessions.filter(session => isLongRun(session) && session.followed);
  return runs.slice(1).flatMap((run, index) => {
    const previous = runs[index];
    const fellShort =
      previous.date < today &&
      previous.doneS < previous.coached.plannedDurationS &&
      !previous.excused;
    if (!fellShort || run.adjustment !== 'runLimit') return [];
    const figures = {
      missedDate: previous.date,
      runDate: run.date,
      beforeS: run.prescribed.plannedDurationS,
      afterS: run.plannedDurationS,
    };
    const date = addDays(previous.date, 1);
    return [{ id: `runLimit:${previous.id}`, date, until: run.date, reason: 'runLimit', figures }];
  });
}

function comebacks(sessions, absences, today) {
  const ended = absences.filter(({ endDate }) => endDate && endDate < today);
  return uniqBy(ended, absence => absence.endDate).flatMap(absence => {
    const { reason, endDate, days, blockedSports } = absence;
    const date = addDays(endDate, 1);
    const until = comebackEnd(absence);
    const eased = sessionsBetween(sessions, date, until);
    if (!eased.some(each => [each.adjustment, each.excused].includes('comeback'))) return [];
    const figures = { days, ramp: comebackRamp(days).name, sports: blockedSports };
    if (reason === 'race') figures.raceDate = endDate;
    return [{ id: `comeback:${endDate}`, date, until, reason: 'comeback', figures }];
  });
}

/** Each change made unasked: its figures, the last day that it touches, and the athlete's reply. */
export const automaticChanges = (facts, { sessions, weeks }, replies) =>
  [
    ...comebacks(sessions, absencesOf(facts), facts.today),
    ...weeks.flatMap(week => adaptedWeek(week, replies)),
    ...heldBackRuns(sessions, facts.today),
  ].map(change => ({ seen: false, keepOriginal: false, ...replyTo(change, replies), ...change }));
