import { generatePlan, Refusal } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { selectIsPremium } from '../premium/index.js';
import { write, writeUndoable } from '../records/write.js';
import { followPlan, selectFollowedPlan, selectNextFollowing } from '../training/index.js';
import { selectActivePlans, selectCanAddPlan, selectCanFollowPlan } from './selectors.js';

export const createPlan =
  (goal, { follow = true } = {}) =>
  async (dispatch, getState, { clock }) => {
    if (!selectCanAddPlan(getState())) throw new Refusal('planLimit');
    const { plan, phases, sessions } = generatePlan(goal, selectToday(getState()), {
      planId: uuid(),
      createdAt: clock.now().toISOString(),
    });
    const put = { plan: [plan], phase: phases, session: sessions };
    if (follow) put.following = [selectNextFollowing(getState(), plan.id)];
    await dispatch(write({ put, replan: plan.id }));
    return plan;
  };

/** Follows another active plan, or brings one back from the archive. */
export const switchToPlan = planId => async (dispatch, getState) => {
  if (!selectCanFollowPlan(getState(), planId)) throw new Refusal('planLimit');
  await dispatch(followPlan(planId));
};

export const archivePlans = planIds => async (dispatch, getState) => {
  const put = { plan: planIds.map(id => ({ ...getState().records.plan[id], status: 'archived' })) };
  if (planIds.includes(selectFollowedPlan(getState())?.id)) {
    put.following = [selectNextFollowing(getState(), null)];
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
