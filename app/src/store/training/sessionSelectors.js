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
import { selectCalendar, selectFacts, selectPast } from './facts.js';
import {
  selectFirstDate,
  selectFollowedPlan,
  selectHandovers,
  selectPlan,
  selectPlans,
} from './planSelectors.js';

const NONE = [];

/** All of one plan's sessions, also the excused and, for reading, those of a plan not followed. */
export function selectPlanSessions(state, planId) {
  const plan = selectPlan(state, planId);
  if (!plan) return NONE;
  return plan.raceDate < selectToday(state)
    ? selectPast(state, planId)
    : selectCalendar(state, planId).sessions;
}

/** A session's id begins with its plan's. */
export function selectSession(state, id) {
  const plan = selectPlans(state).find(each => id?.startsWith(`${each.id}.`));
  return selectPlanSessions(state, plan?.id).find(session => session.id === id);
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
  const plans = selectPlans(state).filter(
    plan => from <= plan.raceDate && selectFirstDate(state, plan) <= to,
  );
  const followed = selectFollowedPlan(state);
  const isAhead = plan =>
    plan.id === followed?.id ||
    selectHandovers(state).some(({ planId, startDate }) => planId === plan.id && startDate <= to);
  const sessionsOf = plan => (isAhead(plan) ? selectPlanSessions : selectPast)(state, plan.id);
  return trainingIn(`${from}/${to}`)(...plans.map(sessionsOf));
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
