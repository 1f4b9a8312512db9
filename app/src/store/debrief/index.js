// The offers that feel, recovery and yesterday's training bring to Today.
import { createAction, createSelector } from '@reduxjs/toolkit';
import { addDays, easeOffer, hardEffort, lingeringPain, PAIN_LINGERS_DAYS } from '@tercet/core';
import { isEqual, sum } from 'es-toolkit';
import { readRecording, selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { selectRecovery } from '../recovery/index.js';
import { selectFollowedPlan, selectSessionsBetween, selectTimeOff } from '../training/index.js';
import { selectTargetContext } from '../zones/index.js';

const yesterdayWeighed = createAction('debrief/yesterdayWeighed');

export const yesterdayReducer = (state = {}, action) =>
  yesterdayWeighed.match(action) && !isEqual(action.payload, state) ? action.payload : state;

/** Recordings stay in the database, so no selector can work this out. */
export const weighYesterday = () => async (dispatch, getState) => {
  const state = getState();
  const plan = selectFollowedPlan(state);
  if (!plan) return;
  const date = addDays(selectToday(state), -1);
  // What was measured counts, whatever the athlete said they train with.
  const { equipment, ...context } = selectTargetContext(state, { planId: plan.id });
  const seconds = selectActivitiesBetween(state, date, date).map(
    async activity =>
      hardEffort(activity, await dispatch(readRecording(activity)), context)?.hardS ?? 0,
  );
  dispatch(yesterdayWeighed({ date, hardS: sum(await Promise.all(seconds)) }));
};

const selectHardS = state =>
  state.yesterday.date === addDays(selectToday(state), -1) ? state.yesterday.hardS : 0;

const selectLastWeek = state =>
  selectSessionsBetween(state, addDays(selectToday(state), -PAIN_LINGERS_DAYS), selectToday(state));

// Its answer stays on this phone. One that was synced would tell of the readings behind it.
export const selectEaseOffer = createSelector(
  [selectLastWeek, selectToday, selectRecovery, selectHardS, state => state.local.easeDeclinedOn],
  (sessions, today, { isStrained }, hardS, declinedOn) =>
    declinedOn === today ? undefined : easeOffer(sessions, today, { isStrained, hardS }),
);

export const declineEasing = () => (dispatch, getState) =>
  dispatch(write({ local: { easeDeclinedOn: selectToday(getState()) } }));

export const painQuestionOf = session => ({ id: `pain:${session.id}` });

export const selectLingeringPain = createSelector(
  [selectLastWeek, selectTimeOff, selectToday, state => state.records.changeReply],
  (sessions, timeOff, today, replies) =>
    lingeringPain(sessions, timeOff, today).find(hurt => !replies[painQuestionOf(hurt).id]),
);
