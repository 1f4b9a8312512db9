import {
  Refusal,
  calendarOf,
  countsAsTraining,
  followedPeriods,
  planChange,
  plannerFacts,
  previewReschedule,
} from '@tercet/core';
import { unionBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { writeFrom } from '../records/write.js';
import { selectMarksAtChange } from './diary.js';
import { selectFacts } from './facts.js';
import { selectChoices, selectFollowedPlan, selectOwnChanges } from './planSelectors.js';
import { selectPlanSessions } from './sessionSelectors.js';

function tryChange(state, { changes, options }, clock) {
  const plan = selectFollowedPlan(state);
  if (!plan) throw new Refusal('noPlanFollowed');
  const stored = selectFacts(state, plan.id);
  const marks = unionBy(selectMarksAtChange(state), stored.marks, mark => mark.id);
  const facts = { ...stored, marks };
  const record = { ...options, id: uuid(), at: clock.now().toISOString() };
  return { facts, ...planChange(plan, changes, plannerFacts(facts), record) };
}

/** What a change of schedule would do to the weeks as the athlete sees them. It writes nothing. */
export const previewScheduleChange =
  (changes, options) =>
  (_dispatch, getState, { clock }) => {
    const { facts, plan, notices } = tryChange(getState(), { changes, options }, clock);
    const shown = selectPlanSessions(getState(), plan.id);
    const current = { plan: facts.plan, sessions: shown.filter(countsAsTraining) };
    const periods = followedPeriods(plan, selectChoices(getState()));
    const sessions = calendarOf({ ...facts, plan, periods }).sessions.filter(countsAsTraining);
    const result = { plan, sessions, notices };
    return {
      ...previewReschedule(current, result, facts.today),
      changes,
      options,
      current,
      result,
    };
  };

/** Judged again, since an import or midnight may have come while the preview was open. */
export const applyScheduleChange =
  preview =>
  (dispatch, _getState, { clock }) =>
    dispatch(
      writeFrom(state => {
        const { change } = tryChange(state, preview, clock);
        const misdated = selectOwnChanges(state, change.planId).filter(
          ({ date }) => date > change.date,
        );
        const redated = misdated.map(each => ({ ...each, date: change.date }));
        return { put: { planChange: [...redated, change], mark: selectMarksAtChange(state) } };
      }),
    );
