import { groupBy } from 'es-toolkit';
import { mondayOf } from '../calendar/index.js';
import { SESSION_SPORTS } from '../model/index.js';
import { consistencyOf } from '../training/tally.js';
import { chartMondays } from './weeklyLoad.js';

function verdictOn(consistency) {
  if (consistency === null) return 'none';
  if (consistency >= 0.8) return 'high';
  return consistency >= 0.6 ? 'fair' : 'low';
}

export function consistencyTally(sessions) {
  const { done = [], missed = [], planned = [] } = groupBy(sessions, session => session.status);
  const consistency = consistencyOf(sessions);
  return {
    done: done.length,
    missed: missed.length,
    planned: planned.length,
    consistency,
    verdict: verdictOn(consistency),
  };
}

/** Twelve weeks of consistency, week by week and for each sport that they hold. */
export function consistencyBreakdown(sessions, today) {
  const byWeek = groupBy(sessions, session => mondayOf(session.date));
  const mondays = chartMondays(Object.keys(byWeek), today, 0);
  const bySport = groupBy(
    mondays.flatMap(monday => byWeek[monday] ?? []),
    session => session.sport,
  );
  return {
    weeks: mondays.map(monday => ({ monday, ...consistencyTally(byWeek[monday] ?? []) })),
    sports: SESSION_SPORTS.filter(sport => bySport[sport]).map(sport => ({
      sport,
      ...consistencyTally(bySport[sport]),
    })),
  };
}
