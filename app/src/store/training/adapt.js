import { addListener } from '@reduxjs/toolkit';
import { dueAdaptations } from '@tercet/core';
import { selectIsBackfilling } from '../imports/selectors.js';
import { write } from '../records/write.js';
import { selectIsRestoring } from '../sync/selectors.js';
import { selectFacts } from './derivedPlan.js';
import { selectFollowedPlan } from './planSelectors.js';
import { selectPlanSessions } from './sessionSelectors.js';

const SETTLE_MS = 400;
const COMPLIANCE_KINDS = ['mark', 'source', 'sourceDecision', 'timeOff', 'following'];

/** Training that is still on its way to this phone would look like training that was missed. */
const selectIsArriving = state => selectIsRestoring(state) || selectIsBackfilling(state);

/** Sets next week's factor from the last 14 days. Running it again changes nothing. */
export const adaptPlan = () => async (dispatch, getState) => {
  const state = getState();
  const plan = selectFollowedPlan(state);
  if (!plan || selectIsArriving(state)) return;
  const due = dueAdaptations(selectFacts(state, plan.id), selectPlanSessions(state, plan.id));
  if (due.length) await dispatch(write({ put: { adaptation: due } }));
};

/** Adapts after each import, sync or mark that changes what was done, once they have settled. */
export const watchTraining =
  () =>
  (dispatch, _getState, { signal }) =>
    dispatch(
      addListener({
        predicate: (_action, state, before) =>
          selectIsArriving(state) !== selectIsArriving(before) ||
          COMPLIANCE_KINDS.some(kind => state.records[kind] !== before.records[kind]),
        async effect(_action, listener) {
          listener.cancelActiveListeners();
          await listener.delay(SETTLE_MS);
          if (!signal.aborted) await dispatch(adaptPlan());
        },
      }),
    );
