// A goal's `fixedSessions` are the athlete's regular sessions: a club swim, a group ride.
import { sortBy, sumBy } from 'es-toolkit';
import { WEEKDAYS } from '../../calendar/index.js';
import { sportsOfPlan } from '../../model/vocabulary.js';
import { HARD_GAP_DAYS, WORTHWHILE_SESSION_S } from '../limits.js';

const daysApart = (a, b) => Math.min(Math.abs(a.index - b.index), 7 - Math.abs(a.index - b.index));

/** In the week's order, each with its day's `index`. The second of two hard ones in 48 hours `isEased`. */
export function regularsOf({ fixedSessions }) {
  const placed = (fixedSessions ?? []).map(each => ({
    ...each,
    index: WEEKDAYS.indexOf(each.weekday),
  }));
  const hard = [];
  return sortBy(placed, ['index']).map(regular => {
    if (regular.intensity !== 'hard') return regular;
    if (hard.some(other => daysApart(other, regular) < HARD_GAP_DAYS))
      return { ...regular, intensity: 'moderate', isEased: true };
    hard.push(regular);
    return regular;
  });
}

export const sportsWithoutRegular = goal =>
  sportsOfPlan(goal).filter(sport => !goal.fixedSessions?.some(each => each.sport === sport));

/** The regular sessions, and one of each other sport. */
export const fewestSessions = goal =>
  (goal.fixedSessions?.length ?? 0) + sportsWithoutRegular(goal).length;

/** The shortest loading week: the regular sessions, and a worthwhile length for each other one. */
export const leastWeekS = ({ sessionsPerWeek, fixedSessions }) =>
  sessionsPerWeek * WORTHWHILE_SESSION_S +
  sumBy(fixedSessions ?? [], ({ durationS }) => durationS - WORTHWHILE_SESSION_S);
