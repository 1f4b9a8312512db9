import { differenceWith, isEqual } from 'es-toolkit';
import { goalProblems, problem } from '../goal/problems.js';
import { tuneUpProblems } from '../tuneUps.js';

/** The tune-ups that one version of a plan has and another hasn't. */
export const tuneUpsOnlyIn = (plan, other) =>
  differenceWith(plan.tuneUps ?? [], other.tuneUps ?? [], isEqual);

/** As `goalProblems`, for changes to a plan under way. A race date that stays may be close. */
export function changeProblems(plan, changes, today) {
  const changed = { ...plan, ...changes };
  if (changed.raceDate < today && plan.raceDate < today) return [problem('raceDate', 'raceIsOver')];
  const raceDate = changed.raceDate === plan.raceDate ? undefined : changed.raceDate;
  const problems = goalProblems({ ...changed, raceDate, weeklyHours: undefined }, today);
  if (problems.some(({ blocking }) => blocking)) return problems;
  const added = tuneUpsOnlyIn(changed, plan);
  const toJudge = (changed.tuneUps ?? []).filter(
    each => each.date >= today || added.includes(each),
  );
  return [...problems, ...tuneUpProblems(toJudge, changed, today)];
}
