import { differenceWith, isEqual } from 'es-toolkit';
import { addDays } from '../../calendar/index.js';
import { goalProblems, isBlocked, problem } from '../goal/problems.js';
import { LONGEST_PLAN_WEEKS, RACE_WEEKS_AHEAD } from '../limits.js';
import { tuneUpProblems } from '../tuneUps.js';

/** The tune-ups that one version of a plan has and another hasn't. */
export const tuneUpsOnlyIn = (plan, other) =>
  differenceWith(plan.tuneUps ?? [], other.tuneUps ?? [], isEqual);

/** The dates that a race can move to: any ahead that leaves its plan all four phases. */
export const raceDateRange = ({ startDate }, today) => ({
  min: [addDays(today, 1), addDays(startDate, 7 * RACE_WEEKS_AHEAD.min)].sort().at(-1),
  max: addDays(startDate, 7 * LONGEST_PLAN_WEEKS),
});

function raceDateProblems(plan, today) {
  const { min, max } = raceDateRange(plan, today);
  const weeks = { min: RACE_WEEKS_AHEAD.min, max: LONGEST_PLAN_WEEKS };
  const isInRange = plan.raceDate >= min && plan.raceDate <= max;
  return isInRange ? [] : [problem('raceDate', 'newRaceDateOutOfRange', weeks)];
}

/** As `goalProblems`, for changes to a plan under way. */
export function changeProblems(plan, changes, today) {
  const changed = { ...plan, ...changes };
  if (changed.raceDate < today && plan.raceDate < today) return [problem('raceDate', 'raceIsOver')];
  const problems = [
    ...(changed.raceDate === plan.raceDate ? [] : raceDateProblems(changed, today)),
    ...goalProblems({ ...changed, raceDate: undefined, weeklyHours: undefined }, today),
  ];
  if (isBlocked(problems)) return problems;
  const added = tuneUpsOnlyIn(changed, plan);
  const toJudge = (changed.tuneUps ?? []).filter(
    each => each.date >= today || added.includes(each),
  );
  return [...problems, ...tuneUpProblems(toJudge, changed, today)];
}
