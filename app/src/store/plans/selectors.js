import { createSelector } from '@reduxjs/toolkit';
import { canAddPlan } from '@tercet/core';
import { selectIsPremium } from '../premium/index.js';
import { selectFollowedPlan, selectPlan, selectPlans } from '../training/index.js';

export const selectActivePlans = createSelector([selectPlans], plans =>
  plans.filter(plan => plan.status === 'active'),
);

export const selectCanAddPlan = state => canAddPlan(selectPlans(state), selectIsPremium(state));

/** Plans left active by a lapse stay readable, but a free athlete can't switch between them. */
export const selectCanFollowPlan = (state, planId) =>
  selectCanAddPlan(state) ||
  (selectPlan(state, planId).status === 'active' && !selectFollowedPlan(state));
