import { generatePlan, plannerFacts, Refusal, takingOverOn } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import {
  keepOwnWeeksOf,
  selectFactsForNew,
  selectFollowedPlan,
  selectFollowingFromToday,
  selectMarksAtChange,
  selectPlan,
} from '../training/index.js';
import {
  selectActivePlans,
  selectAsArchived,
  selectCanAddPlan,
  selectCanFollowPlan,
} from './selectors.js';

/**
 * The plan that a goal would give this athlete, with their training, time off and any new `tests`:
 * from today or, where it waits its turn, from `takesOverOn`.
 */
export function previewPlan(state, goal, { tests = [], takesOverOn, ...options } = {}) {
  const plan = takesOverOn
    ? takingOverOn(goal, takesOverOn)
    : { ...goal, startDate: selectToday(state) };
  const facts = plannerFacts(selectFactsForNew(state, plan));
  return generatePlan(plan, plan.startDate, {
    ...options,
    facts: { ...facts, tests: [...facts.tests, ...tests] },
  });
}

const hasNoOtherPlan = (state, planIds) =>
  selectActivePlans(state).every(({ id }) => planIds.includes(id));

/** One that isn't followed waits its turn. The plans that it is `replacing` are archived with it. */
export const createPlan =
  (goal, { follow = true, tests = [], replacing = [] } = {}) =>
  async (dispatch, getState, { clock }) => {
    if (!selectCanAddPlan(getState(), replacing)) throw new Refusal('planLimit');
    const createdAt = clock.now().toISOString();
    const test = tests.map(result => ({ ...result, id: uuid(), createdAt }));
    const { plan } = previewPlan(getState(), goal, { planId: uuid(), createdAt, tests: test });
    const following = follow ? selectFollowingFromToday(getState(), plan.id) : [];
    const made = {
      ...plan,
      waits: !goal.noRace,
      isOnlyPlan: hasNoOtherPlan(getState(), replacing),
    };
    const plans = [...selectAsArchived(getState(), replacing), made];
    const mark = follow ? selectMarksAtChange(getState()) : [];
    await dispatch(write({ put: { plan: plans, following, mark, test } }));
    await dispatch(keepOwnWeeksOf(plan.id));
    return plan;
  };

/** Follows another active plan, or brings one back from the archive. It goes on from what was done. */
export const switchToPlan = planId => async (dispatch, getState) => {
  const state = getState();
  const today = selectToday(state);
  if (planId === selectFollowedPlan(state)?.id) return;
  if (!selectCanFollowPlan(state, planId)) throw new Refusal('planLimit');
  const { startDate, raceDate } = selectPlan(state, planId);
  if (raceDate < today) throw new Refusal('raceIsOver');
  // A plan that was waiting, or made under a wrong clock, starts later than today.
  const plan = {
    ...state.records.plan[planId],
    status: 'active',
    isOnlyPlan: hasNoOtherPlan(state, [planId]),
    startDate: [startDate, today].sort()[0],
  };
  const following = selectFollowingFromToday(state, planId);
  await dispatch(write({ put: { plan: [plan], following, mark: selectMarksAtChange(state) } }));
  await dispatch(keepOwnWeeksOf(planId));
};
