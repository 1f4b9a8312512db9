import { clamp, compact, sortBy, sum } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../../calendar/index.js';
import { isTriathlon, RACE_DISTANCES_M } from '../../model/vocabulary.js';
import { thresholdsOn } from '../../zones/thresholds.js';
import { SESSIONS_PER_WEEK } from '../limits.js';
import { allows, fullRoomOf, usualDays } from '../rhythm/availability.js';
import { demandsOf } from './demands.js';
import { longestNeeded } from './longestNeeded.js';
import { fewestSessions, leastWeekS } from './regulars.js';

const FEWEST_FOR_A_LONG_RACE = 4;
const TRAINING_DAYS = 6;
// Under a ceiling, the long sessions get their time first, and each other one needs this.
const OTHER_SESSION_S = 45 * MINUTE_S;
const USUAL_SESSIONS = {
  sprint: { beginner: 5, intermediate: 6, advanced: 8 },
  olympic: { beginner: 6, intermediate: 6, advanced: 9 },
  half: { beginner: 6, intermediate: 8, advanced: 9 },
  ironman: { beginner: 7, intermediate: 9, advanced: 10 },
  run: { beginner: 3, intermediate: 5, advanced: 6 },
  bike: { beginner: 3, intermediate: 4, advanced: 5 },
  swim: { beginner: 3, intermediate: 4, advanced: 5 },
};

/** The most sessions that a goal's days hold without scraps. */
export const fullSessionsPerWeek = goal =>
  Math.max(fullRoomOf(usualDays(goal)), SESSIONS_PER_WEEK.min);

/** The long ride and run keep their days to themselves, unless the long swim fits on no other. */
function besideLongDays(goal) {
  if (!isTriathlon(goal.type)) return fullSessionsPerWeek(goal);
  const days = usualDays(goal);
  const [first, second, ...others] = sortBy(
    days.filter(day => day.room),
    [day => -day.limitS, day => -day.index],
  );
  const doubles = compact([first, second]).filter(day => fullRoomOf([day]) > 1);
  const { leastS } = longestNeeded(goal, 'swim', thresholdsOn([], goal.raceDate, goal));
  const swimsThere =
    doubles.some(day => allows(day, 'swim')) &&
    !others.some(day => allows(day, 'swim') && day.limitS >= leastS);
  return fullRoomOf(days) - doubles.length + Number(swimsThere);
}

function underCeiling(goal) {
  const { longS, peakS } = demandsOf(goal);
  const mostS = (goal.maxWeeklyHours ?? Infinity) * HOUR_S;
  if (mostS >= peakS) return Infinity;
  const longs = Object.values(longS);
  const count = longs.length + Math.round((mostS - sum(longs)) / OTHER_SESSION_S);
  return Math.min(Math.max(count, 2 * longs.length), Math.floor(mostS / OTHER_SESSION_S));
}

/**
 * What such an athlete usually does, or more if their hours need it. It is never more than the hours
 * fill: at half an hour each, or at 40 minutes once a day has two.
 */
function usualSessionsPerWeek({ type, level, raceDistanceM, weeklyHours }) {
  const fewest =
    raceDistanceM >= RACE_DISTANCES_M[type]?.[2] ? FEWEST_FOR_A_LONG_RACE : SESSIONS_PER_WEEK.min;
  const sessionHours = type === 'run' || type === 'swim' ? 1 : 2;
  const needed = Math.min(Math.floor(weeklyHours / sessionHours), TRAINING_DAYS);
  const usual = Math.max(USUAL_SESSIONS[type]?.[level] ?? 0, fewest, needed);
  const filled = Math.floor(clamp(TRAINING_DAYS, weeklyHours * 1.5, weeklyHours * 2));
  return clamp(filled, SESSIONS_PER_WEEK.min, usual);
}

/** The usual count, or as many as the athlete's days and most hours hold as full sessions. */
export function defaultSessionsPerWeek(goal) {
  const held = Math.min(besideLongDays({ sportDays: {}, ...goal }), underCeiling(goal));
  return Math.max(
    Math.min(usualSessionsPerWeek(goal), held),
    SESSIONS_PER_WEEK.min,
    fewestSessions(goal),
  );
}

/** The hours that no week of a goal's plan passes, if the athlete sets no ceiling. */
export const usualMostHours = goal =>
  Math.ceil(
    2 * Math.max(demandsOf(goal).peakS / HOUR_S, goal.weeklyHours, leastWeekS(goal) / HOUR_S),
  ) / 2;
