import { generatePlan, plannerFacts, Refusal } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { selectIsPremium } from '../premium/index.js';
import { write, writeUndoable } from '../records/write.js';
import {
  selectFactsForNew,
  selectFollowedPlan,
  selectFollowingFromToday,
  selectPlan,
} from '../training/index.js';
import { selectActivePlans, selectCanAddPlan, selectCanFollowPlan } from './selectors.js';

/** The plan that a goal would give this athlete, with their training, time off and any new `tests`. */
export function previewPlan(state, goal, { tests = [], ...options } = {}) {
  const startDate = selectToday(state);
  const facts = plannerFacts(selectFactsForNew(state, { ...goal, startDate }));
  return generatePlan(goal, startDate, {
    ...options,
    facts: { ...facts, tests: [...facts.tests, ...tests] },
  });
}

const hasNoOtherPlan = (state, planId) => selectActivePlans(state).every(({ id }) => id === planId);

export const createPlan =
  (goal, { follow = true, tests = [] } = {}) =>
  async (dispatch, getState, { clock }) => {
    if (!selectCanAddPlan(getState())) throw new Refusal('planLimit');
    const createdAt = clock.now().toISOString();
    const test = tests.map(result => ({ ...result, id: uuid(), createdAt }));
    const { plan } = previewPlan(getState(), goal, { planId: uuid(), createdAt, tests: test });
    const following = follow ? selectFollowingFromToday(getState(), plan.id) : [];
    const isOnlyPlan = hasNoOtherPlan(getState(), plan.id);
    await dispatch(write({ put: { plan: [{ ...plan, isOnlyPlan }], following, test } }));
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
  // Only a wrong clock makes a plan that starts later than today.
  const plan = {
    ...state.records.plan[planId],
    status: 'active',
    isOnlyPlan: hasNoOtherPlan(state, planId),
    startDate: [startDate, today].sort()[0],
  };
  await dispatch(
    write({ put: { plan: [plan], following: selectFollowingFromToday(state, planId) } }),
  );
};

export const archivePlans = planIds => async (dispatch, getState) => {
  const put = { plan: planIds.map(id => ({ ...getState().records.plan[id], status: 'archived' })) };
  if (planIds.includes(selectFollowedPlan(getState())?.id)) {
    put.following = selectFollowingFromToday(getState(), null);
  }
  const { undo } = await dispatch(writeUndoable({ put }));
  const activeCount = selectActivePlans(getState()).length;

  return {
    async undo() {
      const placeIsTaken = selectActivePlans(getState()).length > activeCount;
      if (placeIsTaken && !selectIsPremium(getState())) throw new Refusal('planLimit');
      await dispatch(undo);
    },
  };
};
