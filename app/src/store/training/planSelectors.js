import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { followedPeriods, nextFollowing, timeOffCovers, withPlanStatus } from '@tercet/core';
import { groupBy, isEqual, memoize, orderBy, sortBy } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';

/** A selector that keeps its last result for as long as a new one is equal to it. */
export const stableSelector = (inputs, combine, resultEqualityCheck = shallowEqual) =>
  createSelector(inputs, combine, { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck } });

/** `(state, key)`, with a selector of its own for each key, so that none evicts another. */
export function selectorByKey(createFor) {
  const selectorFor = memoize(createFor);
  return (state, key) => selectorFor(key)(state);
}

/** One plan's records of a kind, which keep their identity while only other plans change. */
export function ofPlan(kind, planIdOf = record => record.planId) {
  const selectGroups = createSelector([selectAll(kind)], all => groupBy(all, planIdOf));
  return selectorByKey(planId => stableSelector([selectGroups], groups => groups[planId] ?? []));
}

export const selectPlan = selectorByKey(planId =>
  stableSelector(
    [state => state.records.plan[planId], selectToday],
    (plan, today) => plan && withPlanStatus(plan, today),
  ),
);

export const selectPlans = createSelector([selectAll('plan'), selectToday], (plans, today) =>
  orderBy(plans, ['createdAt'], ['desc']).map(plan => withPlanStatus(plan, today)),
);

export const selectFollowing = createSelector([selectAll('following')], all =>
  sortBy(all, ['startDate']),
);

export const selectNextFollowing = (state, planId) =>
  nextFollowing(selectFollowing(state), planId, selectToday(state));

/** The plan that the athlete chose last, also once it is completed. */
export function selectLastPlan(state) {
  const plan = selectPlan(state, selectFollowing(state).at(-1)?.planId);
  return plan?.status === 'archived' ? undefined : plan;
}

export function selectFollowedPlan(state) {
  const plan = selectLastPlan(state);
  return plan?.status === 'active' ? plan : undefined;
}

export const selectPeriods = selectorByKey(planId =>
  stableSelector(
    [state => state.records.plan[planId], selectFollowing],
    (plan, following) => (plan ? followedPeriods(plan, following) : []),
    isEqual,
  ),
);

const selectPlanPhases = ofPlan('phase');
const selectSortedPhases = createSelector([selectPlanPhases], all => sortBy(all, ['startDate']));

export const selectPhases = (state, planId = selectFollowedPlan(state)?.id) =>
  selectSortedPhases(state, planId);

export const selectTimeOff = createSelector([selectAll('timeOff')], all =>
  orderBy(all, ['startDate', 'id'], ['desc']),
);

export const selectTimeOffOn = (state, date) =>
  selectTimeOff(state).find(record => timeOffCovers(record, date));
