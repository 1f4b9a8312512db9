import {
  Refusal,
  countsAsTraining,
  derivePlan,
  fixedSessions,
  followedPeriods,
  previewReschedule,
  reschedulePlan,
  restartPlan,
  withRebuild,
} from '@tercet/core';
import { difference, isEqual, pick } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { write } from '../records/write.js';
import { selectFacts } from './derivedPlan.js';
import {
  selectFollowedPlan,
  selectFollowing,
  selectLastPlan,
  selectNextFollowing,
  selectPhases,
} from './planSelectors.js';
import { selectCurrentHours, selectPlanSessions } from './sessionSelectors.js';

/** Runs `reschedulePlan` or `restartPlan` on a stored plan, around what must stay of it. */
function rebuild(state, planId, replan, changes, options) {
  const { plan, sessions, marks, today } = selectFacts(state, planId);
  const current = { plan, phases: selectPhases(state, planId), sessions };
  const fixed = fixedSessions(selectPlanSessions(state, planId), marks);
  return replan(current, changes, today, { ...options, fixed });
}

const saveRebuild =
  (result, change, following = []) =>
  (dispatch, getState, { clock }) => {
    const facts = selectFacts(getState(), result.plan.id);
    const { plan, sessions, marks } = withRebuild(facts, result);
    const at = clock.now().toISOString();
    const planChange = [{ id: uuid(), planId: plan.id, at, date: facts.today, ...change }];
    return dispatch(
      write({
        put: { plan: [plan], phase: result.phases, session: sessions, planChange, following },
        remove: { mark: difference(facts.marks, marks).map(mark => mark.id) },
        replan: plan.id,
      }),
    );
  };

function reschedule(state, { changes, options }) {
  const plan = selectFollowedPlan(state);
  if (!plan) throw new Refusal('noPlanFollowed');
  return rebuild(state, plan.id, reschedulePlan, changes, options);
}

/** What a change of schedule would do to the weeks as the athlete sees them. It writes nothing. */
export const previewScheduleChange = (changes, options) => (_dispatch, getState) => {
  const state = getState();
  const result = reschedule(state, { changes, options });
  const facts = selectFacts(state, result.plan.id);
  const periods = followedPeriods(result.plan, selectFollowing(state));
  const derived = derivePlan({ ...withRebuild(facts, result), periods });
  const current = {
    plan: facts.plan,
    sessions: selectPlanSessions(state, facts.plan.id).filter(countsAsTraining),
  };
  const changed = { ...result, sessions: derived.sessions.filter(countsAsTraining) };
  const comparison = previewReschedule(current, changed, facts.today);
  return { ...comparison, changes, options, current, result, facts };
};

export const applyScheduleChange = preview => async (dispatch, getState) => {
  // An import or midnight may have come while the preview was open.
  const isFresh =
    preview.facts && preview.facts === selectFacts(getState(), selectFollowedPlan(getState())?.id);
  const result = isFresh ? preview.result : reschedule(getState(), preview);
  const [before, after] = [selectFollowedPlan(getState()), result.plan];
  const fields = Object.keys(preview.changes).filter(key => !isEqual(before[key], after[key]));
  const figures = { from: pick(before, fields), to: pick(after, fields) };
  await dispatch(saveRebuild(result, { reason: 'schedule', figures }));
};

/** Follows a plan from today, rebuilt from the athlete's current hours. */
export const followPlan = planId => async (dispatch, getState) => {
  const state = getState();
  if (planId === selectFollowedPlan(state)?.id) return;

  const weeklyHours = selectCurrentHours(state) ?? selectLastPlan(state)?.weeklyHours;
  const result = rebuild(state, planId, restartPlan, { weeklyHours });
  const plan = { ...result.plan, status: 'active' };
  const change = { reason: 'restart', figures: { weeklyHours: plan.weeklyHours } };
  await dispatch(saveRebuild({ ...result, plan }, change, [selectNextFollowing(state, planId)]));
};
