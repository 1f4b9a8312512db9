import { dayNumber } from '../calendar/index.js';
import { sessionDistanceM, sportSeconds } from '../workouts/measures.js';
import { byWeek, totalS } from './season/totals.js';
import { planWeeks } from './season/weeks.js';

const most = (items, measure) => items.reduce((best, item) => Math.max(best, measure(item)), 0);

export const longestS = (sessions, sport) =>
  most(sessions, session => sportSeconds(session, sport));

export const longestSwimM = sessions =>
  most(sessions, session => (session.sport === 'swim' ? sessionDistanceM(session) : 0));

/** The figures that tell an athlete what a plan will ask of them. */
export function summarisePlan({ plan, sessions }) {
  const sessionsIn = byWeek(sessions);
  const weeks = planWeeks(plan).map(week => ({
    ...week,
    durationS: totalS(sessionsIn(dayNumber(week.monday))),
  }));

  return {
    weeks,
    weekCount: weeks.at(-1).number,
    startS: weeks.find(week => week.number === 1).durationS,
    peakS: most(weeks, week => week.durationS),
    longest: {
      swimM: longestSwimM(sessions),
      bikeS: longestS(sessions, 'bike'),
      runS: longestS(sessions, 'run'),
    },
  };
}
