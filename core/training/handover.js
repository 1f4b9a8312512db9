// A plan for a later race waits its turn, and takes over the day after the race before it.
import { sortBy } from 'es-toolkit';
import { addDays, dayNumber } from '../calendar/index.js';
import { sportsOfSession } from '../model/index.js';
import { RACE_WEEKS_AHEAD } from '../plan/limits.js';
import { sportSeconds } from '../workouts/index.js';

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
