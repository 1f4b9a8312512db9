import { createSelector } from '@reduxjs/toolkit';
import { addDays, canAddPlan } from '@tercet/core';
import { selectIsPremium } from '../premium/index.js';
import { selectFollowedPlan, selectHandovers, selectPlan, selectPlans } from '../training/index.js';

export const selectActivePlans = createSelector([selectPlans], plans =>
  plans.filter(plan => plan.status === 'active'),
);

/** The records to write for archiving these plans. */
export const selectAsArchived = (state, planIds) =>
  selectActivePlans(state)
    .filter(({ id }) => planIds.includes(id))
    .map(({ id }) => ({ ...state.records.plan[id], status: 'archived' }));

export const selectCanAddPlan = (state, replacing = []) =>
  canAddPlan(
    selectPlans(state).filter(({ id }) => !replacing.includes(id)),
    selectIsPremium(state),
  );

/** The plan that is followed, and those that wait their turn. */
export const selectSeasonPlans = createSelector(
  [selectFollowedPlan, selectHandovers, selectPlans],
  (followed, handovers, plans) =>
    followed
      ? [followed, ...handovers.map(({ planId }) => plans.find(({ id }) => id === planId))]
      : [],
);

/** The plan that one for a race on this date would wait for, if any. */
export const selectPlanBefore = (state, raceDate) =>
  selectSeasonPlans(state).findLast(plan => addDays(plan.raceDate, 1) < raceDate);

/** Plans left active by a lapse stay readable, but a free athlete can't switch between them. */
export const selectCanFollowPlan = (state, planId) =>
  selectCanAddPlan(state) ||
  (selectPlan(state, planId).status === 'active' && !selectFollowedPlan(state));
