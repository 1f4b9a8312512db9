import { groupBy, sumBy } from 'es-toolkit';
import { mondayOf } from '../calendar/index.js';
import { sportsOfPlan } from '../model/index.js';
import { planWeeks } from '../plan/index.js';
import { doneSportS } from './outcome.js';
import { consistencyOf, countsAsTraining, tallySessions } from './tally.js';

/** Every week of a plan, with its sessions and their tally. */
export function talliedWeeks(plan, sessions) {
  const byWeek = groupBy(sessions, session => mondayOf(session.date));
  return planWeeks(plan).map(week => {
    const own = byWeek[week.monday] ?? [];
    return { ...week, sessions: own, ...tallySessions(own) };
  });
}

/** What the athlete put into a plan. */
export function seasonSummary(plan, sessions) {
  const training = sessions.filter(countsAsTraining);
  const weeks = talliedWeeks(plan, training);
  return {
    ...tallySessions(training),
    consistency: consistencyOf(training),
    weekCount: weeks.filter(week => week.number > 0 && week.sessions.length > 0).length,
    sports: sportsOfPlan(plan).map(sport => ({
      sport,
      doneS: sumBy(training, session => doneSportS(session, sport)),
      longestS: Math.max(0, ...training.map(session => doneSportS(session, sport))),
    })),
  };
}
