// Two phones that are apart can each make "the" plan. Once they meet, the athlete chooses.
import { createSelector } from '@reduxjs/toolkit';
import { idsOf } from '@tercet/core';
import { uniqBy } from 'es-toolkit';
import { selectIsPremium } from '../premium/index.js';
import { selectAll } from '../records/selectors.js';
import { writeFrom } from '../records/write.js';
import { selectFollowingFromToday } from '../training/index.js';
import { selectActivePlans } from './selectors.js';

/** The active plans that were taken up with no knowledge of each other, if there are any. */
export const selectRivalPlans = createSelector([selectActivePlans], plans => {
  const rivals = plans.filter(plan => plan.isOnlyPlan !== false);
  return rivals.length > 1 && rivals.some(plan => plan.isOnlyPlan) ? rivals : undefined;
});

/** Without Premium, the others are archived. */
export const chooseAmongRivals = ({ id: planId, startDate }) =>
  writeFrom(state => {
    const otherIds = idsOf(selectRivalPlans(state)).filter(id => id !== planId);
    const setAside = selectIsPremium(state) ? { isOnlyPlan: false } : { status: 'archived' };
    const interruptions = selectAll('following')(state).filter(
      each => otherIds.includes(each.planId) && each.startDate >= startDate,
    );
    const following = [
      ...interruptions.map(each => ({ ...each, planId })),
      ...selectFollowingFromToday(state, planId),
    ];
    return {
      put: {
        plan: otherIds.map(id => ({ ...state.records.plan[id], ...setAside })),
        following: uniqBy(following, each => each.id),
      },
    };
  });
