import { dueAdaptations } from '@tercet/core';
import { write } from '../records/write.js';
import { selectFacts } from './derivedPlan.js';
import { selectFollowedPlan } from './planSelectors.js';
import { selectPlanSessions } from './sessionSelectors.js';

/** Sets next week's factor from the last 14 days. Running it again changes nothing. */
export const adaptPlan = () => async (dispatch, getState) => {
  const state = getState();
  const plan = selectFollowedPlan(state);
  if (!plan) return;
  const due = dueAdaptations(selectFacts(state, plan.id), selectPlanSessions(state, plan.id));
  if (due.length) await dispatch(write({ put: { adaptation: due } }));
};
