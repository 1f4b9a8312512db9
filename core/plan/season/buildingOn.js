import { memoize, omit, sumBy } from 'es-toolkit';
import { dayNumber, HOUR_S } from '../../calendar/index.js';
import { sportsOfPlan } from '../../model/vocabulary.js';
import { roundToStepS, UNBROKEN_RUN_S } from '../../workouts/limits.js';
import { runLearningWeeks } from '../goal/athlete.js';
import { demandsOf } from '../goal/demands.js';
import { LOOKBACK_DAYS } from '../limits.js';

// The same figures give the same plan, and so spare the planner its groundwork.
const withFitness = memoize(
  plan => memoize(fitness => ({ ...plan, ...fitness }), { getCacheKey: JSON.stringify }),
  {
    cache: new WeakMap(),
  },
);

/** A plan that takes over starts from the training before it, not from what was told months ago. */
export function buildingOn(plan, outings) {
  if (!plan.takesOverOn) return plan;
  const eve = dayNumber(plan.startDate) - 1;
  const before = outings.filter(
    ({ day, sport }) =>
      day < eve && day >= eve - LOOKBACK_DAYS && sportsOfPlan(plan).includes(sport),
  );
  const longestS = sport =>
    roundToStepS(
      Math.max(0, ...before.map(outing => (outing.sport === sport ? outing.durationS : 0))),
    );
  const trainedHours = (7 * sumBy(before, outing => outing.durationS)) / LOOKBACK_DAYS / HOUR_S;
  const mostHours = Math.max(plan.weeklyHours, demandsOf(plan).peakS / HOUR_S);
  const hours = Math.max(Math.min(trainedHours, mostHours), plan.weeklyHours / 2);
  // Weeks with only a short jog make no learner of a runner.
  const leastRunS = runLearningWeeks(plan) ? 0 : UNBROKEN_RUN_S;
  return withFitness(plan)({
    weeklyHours: Math.round(2 * hours) / 2,
    longestRecent: {
      ...omit(plan.longestRecent ?? {}, longestS('swim') ? ['swimM'] : []),
      ...(longestS('bike') && { bikeS: longestS('bike') }),
      ...(longestS('run') && { runS: Math.max(longestS('run'), leastRunS) }),
    },
  });
}
