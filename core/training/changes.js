import { uniqBy } from 'es-toolkit';
import { addDays } from '../calendar/index.js';
import { adaptationChangeId } from './adaptation.js';
import { comebackEnd, comebackRamp } from './comeback.js';
import { isLongRun } from './moves.js';
import { sessionsBetween } from './tally.js';
import { absenceOf } from './timeOff.js';

/** A factor that the limits leave nothing of, such as a rise in the taper, is no change. */
const adaptedWeeks = weeks =>
  weeks
    .filter(week => week.afterS !== week.beforeS)
    .map(({ adaptation, beforeS, afterS }) => {
      const { date, weekStart, factor, doneS, plannedS, days } = adaptation;
      return {
        id: adaptationChangeId(adaptation),
        date,
        weekStart,
        until: addDays(weekStart, 6),
        reason: factor < 1 ? 'cut' : 'raise',
        figures: { factor, doneS, plannedS, days, beforeS, afterS },
      };
    });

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

function comebacks(sessions, timeOff, today) {
  const ended = timeOff
    .map(each => absenceOf(each, timeOff))
    .filter(({ endDate }) => endDate && endDate < today);
  return uniqBy(ended, absence => absence.endDate).flatMap(absence => {
    const { endDate, days, blockedSports } = absence;
    const date = addDays(endDate, 1);
    const until = comebackEnd(absence);
    const eased = sessionsBetween(sessions, date, until);
    if (!eased.some(each => [each.adjustment, each.excused].includes('comeback'))) return [];
    const figures = { days, ramp: comebackRamp(days).name, sports: blockedSports };
    return [{ id: `comeback:${endDate}`, date, until, reason: 'comeback', figures }];
  });
}

/** Each change that the coach made unasked, with its figures and the last day that it touches. */
export const automaticChanges = ({ timeOff, today }, { sessions, weeks }) => [
  ...comebacks(sessions, timeOff, today),
  ...adaptedWeeks(weeks),
  ...heldBackRuns(sessions, today),
];
