import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  CONSISTENCY_DAYS,
  CURRENT_HOURS_DAYS,
  addDays,
  consistencyOf,
  countsAsTraining,
  currentWeeklyHours,
  inSessionOrder,
  moveJudge,
  seasonSummary,
  talliedWeeks,
  sessionsBetween,
  tallySessions,
} from '@tercet/core';
import { memoize } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import { selectDerivedPlan, selectFacts } from './derivedPlan.js';
import { selectPeriods, selectPlan } from './planSelectors.js';

/** All of one plan's sessions, also the excused and those on days when it was not followed. */
export const selectPlanSessions = (state, planId) => selectDerivedPlan(state, planId).sessions;

export function selectSession(state, id) {
  const prescribed = state.records.session[id] ?? state.records.mark[id]?.session;
  return selectPlanSessions(state, prescribed?.planId).find(session => session.id === id);
}

const trainingIn = memoize(range => {
  const [from, to] = range.split('/');
  const collect = (...seasons) =>
    seasons
      .flatMap(sessions => sessionsBetween(sessions, from, to).filter(countsAsTraining))
      .sort(inSessionOrder);
  return lruMemoize(collect, { resultEqualityCheck: shallowEqual });
});

/** The athlete's training between two dates, from whichever plans were followed then. */
export function selectSessionsBetween(state, from, to) {
  const beganOn = plan => selectPeriods(state, plan.id)[0]?.from ?? plan.startDate;
  const plans = selectAll('plan')(state).filter(
    plan => from <= plan.raceDate && beganOn(plan) <= to,
  );
  return trainingIn(`${from}/${to}`)(...plans.map(plan => selectPlanSessions(state, plan.id)));
}

export const selectSessionsOn = (state, date) => selectSessionsBetween(state, date, date);

export const selectSessionOfActivity = (state, activity) =>
  selectSessionsOn(state, activity.localDate).find(session =>
    session.activities.some(({ id }) => id === activity.id),
  );

export const selectWeek = createSelector(
  [(state, monday) => selectSessionsBetween(state, monday, addDays(monday, 6))],
  sessions => ({ sessions, ...tallySessions(sessions) }),
);

const lastDays = (state, count) => [addDays(selectToday(state), 1 - count), selectToday(state)];

export const selectConsistency = state =>
  consistencyOf(selectSessionsBetween(state, ...lastDays(state, CONSISTENCY_DAYS)));

export function selectCurrentHours(state) {
  const range = lastDays(state, CURRENT_HOURS_DAYS).map(date => addDays(date, -1));
  const activities = selectActivitiesBetween(state, ...range);
  return currentWeeklyHours(selectSessionsBetween(state, ...range), activities, selectToday(state));
}

export const selectSeasonWeeks = createSelector([selectPlan, selectPlanSessions], talliedWeeks);
export const selectSeasonSummary = createSelector([selectPlan, selectPlanSessions], seasonSummary);

/** A function from a date to `{refusal, warnings}` for moving this session there. */
export const selectMoveJudge = createSelector(
  [
    (_state, session) => session,
    (state, session) => selectFacts(state, session.planId),
    (state, session) => selectPlanSessions(state, session.planId),
  ],
  (session, facts, sessions) => moveJudge(session, { ...facts, sessions }),
);

/** Whether a session is a test whose result has yet to be entered. */
export const selectLacksResult = (state, { test, date }) =>
  Boolean(test) && !selectAll('test')(state).some(each => each.type === test && each.date >= date);
