// A plan for a later race waits its turn, and takes over the day after the race before it.
import { memoize, omit, sortBy, sumBy } from 'es-toolkit';
import { addDays, dayNumber, HOUR_S } from '../calendar/index.js';
import { sportsOfPlan, sportsOfSession } from '../model/index.js';
import { demandsOf } from '../plan/goal/demands.js';
import { LOOKBACK_DAYS, RACE_WEEKS_AHEAD } from '../plan/limits.js';
import { roundToStepS, sportSeconds } from '../workouts/index.js';

function handoversAfter(plan, plans) {
  if (plan?.status !== 'active') return [];
  const startDate = addDays(plan.raceDate, 1);
  const [next] = sortBy(
    plans.filter(
      ({ status, waits, raceDate }) => status === 'active' && waits && raceDate > startDate,
    ),
    ['raceDate', 'id'],
  );
  if (!next) return [];
  return [
    { id: startDate, startDate, planId: next.id, after: plan.id },
    ...handoversAfter(next, plans),
  ];
}

/**
 * The athlete's choices of plan, and the handovers that follow from the last. A handover is stored
 * once its day has come; one that a phone stored without knowing the latest is left out.
 */
export function withHandovers(choices, plans) {
  const planOf = id => plans.find(plan => plan.id === id);
  const isVoid = ({ after, planId, startDate }, index) =>
    planOf(after)?.raceDate >= startDate ||
    (after && index === choices.length - 1 && planOf(planId)?.status !== 'active');
  const made = choices.filter((choice, index) => !isVoid(choice, index));
  return [...made, ...handoversAfter(planOf(made.at(-1)?.planId), plans)];
}

/** A plan that is first followed on a handover. If its race is near, it joins its last weeks. */
export function takingOverOn(plan, date) {
  const [startDate] = [date, addDays(plan.raceDate, -7 * RACE_WEEKS_AHEAD.min)].sort();
  return { ...plan, startDate, takesOverOn: date };
}

/** Sessions that the plan before has yet to give, as the outings that they will be. */
export const expectedOutings = sessions =>
  sessions.flatMap(session =>
    sportsOfSession(session).map(sport => ({
      day: dayNumber(session.date),
      sport,
      durationS: sportSeconds(session, sport),
    })),
  );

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
  return withFitness(plan)({
    weeklyHours: Math.round(2 * hours) / 2,
    longestRecent: {
      ...omit(plan.longestRecent ?? {}, longestS('swim') ? ['swimM'] : []),
      ...(longestS('bike') && { bikeS: longestS('bike') }),
      ...(longestS('run') && { runS: longestS('run') }),
    },
  });
}
