import { addListener } from '@reduxjs/toolkit';
import { dueAdaptations, localDateOf, reopenedCuts } from '@tercet/core';
import { selectIsBackfilling } from '../imports/selectors.js';
import { write } from '../records/write.js';
import { selectIsRestoring } from '../sync/selectors.js';
import { changesPulled } from '../sync/syncSlice.js';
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

async function judgeCutsAgain({ payload: { apartSince } }, { dispatch, getState }) {
  const plan = selectFollowedPlan(getState());
  if (!plan || !apartSince) return;
  const adaptation = reopenedCuts(selectFacts(getState(), plan.id), localDateOf(apartSince));
  if (!adaptation.length) return;
  await dispatch(write({ put: { adaptation } }));
  await dispatch(adaptPlan());
}

const changesWhatWasDone = (_action, state, before) =>
  selectIsArriving(state) !== selectIsArriving(before) ||
  COMPLIANCE_KINDS.some(kind => state.records[kind] !== before.records[kind]);

async function adaptOnceSettled(_action, { cancelActiveListeners, delay, dispatch, extra }) {
  cancelActiveListeners();
  await delay(SETTLE_MS);
  if (!extra.signal.aborted) await dispatch(adaptPlan());
}

export const watchTraining = () => dispatch => {
  const stops = [
    { predicate: changesWhatWasDone, effect: adaptOnceSettled },
    { actionCreator: changesPulled, effect: judgeCutsAgain },
  ].map(listener => dispatch(addListener(listener)));
  return () => stops.forEach(stop => stop());
};
