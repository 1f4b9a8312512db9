import { Refusal, previewReschedule, reschedulePlan, restartPlan } from '@tercet/core';
import { isEqual, pick } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { selectMarks, selectPrescription } from './derivedPlan.js';
import {
  selectFollowedPlan,
  selectLastPlan,
  selectNextFollowing,
  selectPhases,
} from './planSelectors.js';
import { selectCurrentHours, selectPlanSessions } from './sessionSelectors.js';

const storedPlan = (state, planId) => ({
  plan: state.records.plan[planId],
  phases: selectPhases(state, planId),
  sessions: selectPrescription(state, planId),
});

/** What a rebuild must leave in place: sessions that are done, skipped or moved by hand. */
const fixedSessions = (state, planId) =>
  selectPlanSessions(state, planId).flatMap(({ id, prescribed, date, status }) => {
    const mark = state.records.mark[id];
    if (status === 'done') return [{ ...prescribed, date, status }];
    if (!mark?.status && !mark?.movedTo) return [];
    return [{ ...prescribed, date, status: mark.status ?? 'planned' }];
  });

const savePlan =
  ({ plan, phases, sessions, released = [] }, { reason, figures }, following = []) =>
  (dispatch, getState, { clock }) => {
    const kept = new Set(sessions.map(({ id }) => id).filter(id => !released.includes(id)));
    const isStale = mark =>
      !kept.has(mark.id) && mark.status !== 'done' && !mark.linkedSourceIds?.length;
    // A moved session stays stored in the week that prescribed it, whose volume the next builds on.
    const session = sessions.map(each => getState().records.session[each.id] ?? each);
    const when = { at: clock.now().toISOString(), date: selectToday(getState()) };
    const planChange = [{ id: uuid(), planId: plan.id, ...when, reason, figures }];
    return dispatch(
      write({
        put: { plan: [plan], phase: phases, session, planChange, following },
        remove: {
          mark: selectMarks(getState(), plan.id)
            .filter(isStale)
            .map(mark => mark.id),
        },
        replan: plan.id,
      }),
    );
  };

/** Works out what a change of schedule would do, and writes nothing. */
export const previewScheduleChange = (changes, options) => (_dispatch, getState) => {
  const state = getState();
  const today = selectToday(state);
  const planId = selectFollowedPlan(state)?.id;
  if (!planId) throw new Refusal('noPlanFollowed');
  const current = storedPlan(state, planId);
  const fixed = fixedSessions(state, planId);
  const result = reschedulePlan(current, changes, today, { ...options, fixed });
  return { ...previewReschedule(current, result, today), changes, options, current, result };
};

export const applyScheduleChange =
  ({ changes, options }) =>
  async dispatch => {
    // Worked out again, since an import or midnight may have come while the preview was open.
    const { current, result } = dispatch(previewScheduleChange(changes, options));
    const fields = Object.keys(changes).filter(
      key => !isEqual(current.plan[key], result.plan[key]),
    );
    const figures = { from: pick(current.plan, fields), to: pick(result.plan, fields) };
    await dispatch(savePlan(result, { reason: 'schedule', figures }));
  };

/** Follows a plan from today, rebuilt from the athlete's current hours; or, with null, none. */
export const followPlan = planId => async (dispatch, getState) => {
  const state = getState();
  const following = [selectNextFollowing(state, planId)];
  if (!planId) return dispatch(write({ put: { following } }));
  if (planId === selectFollowedPlan(state)?.id) return undefined;

  const today = selectToday(state);
  const current = storedPlan(state, planId);
  if (current.plan.raceDate <= today) throw new Refusal('planIsOver');
  const weeklyHours =
    selectCurrentHours(state) ?? (selectLastPlan(state) ?? current.plan).weeklyHours;
  const result = restartPlan(current, { weeklyHours }, today, {
    fixed: fixedSessions(state, planId),
  });
  const active = { ...result, plan: { ...result.plan, status: 'active' } };
  return dispatch(savePlan(active, { reason: 'restart', figures: { weeklyHours } }, following));
};
