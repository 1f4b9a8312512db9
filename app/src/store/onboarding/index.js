import { createSelector } from '@reduxjs/toolkit';
import { addDays, daysBetween, HABIT_DAYS, habitsOf, kindOfZoneSet, outingsOf } from '@tercet/core';
import { pick, pickBy } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { selectFollowedPlan, selectPlans, selectSessionsBetween } from '../training/index.js';
import { selectThresholds } from '../zones/index.js';

const HISTORY_OFFER_DAYS = 14;
const KEPT_ANSWERS = ['type', 'raceDate', 'raceDistanceM', 'course', 'sportLevels', 'tuneUps'];

/** `{step, answers, params}` of an onboarding that was begun on this phone and not finished. */
export const selectOnboardingDraft = state => state.local.onboardingDraft;

export const saveOnboardingDraft = onboardingDraft => write({ local: { onboardingDraft } });

const lately = selectBetween => state =>
  selectBetween(state, addDays(selectToday(state), -HABIT_DAYS), addDays(selectToday(state), -1));

/** Sessions that were only marked Done count too, once there are recordings to go by. */
export const selectHabits = createSelector(
  [lately(selectActivitiesBetween), lately(selectSessionsBetween), selectToday],
  (activities, sessions, today) => {
    const recorded = habitsOf(activities, today);
    if (!recorded) return null;
    const { weeklyHours, longestRecent } = habitsOf(outingsOf(activities, sessions), today).goal;
    return { ...recorded, goal: { ...recorded.goal, weeklyHours, longestRecent } };
  },
);

/** What accepted habits answer. A tested threshold is never replaced by a likely one. */
export function selectHabitAnswers(state, { goal, thresholds }, { longestRecent }) {
  const { estimated } = selectThresholds(state);
  const untested = pickBy(thresholds, (_threshold, name) => estimated[kindOfZoneSet(name)]);
  return {
    ...goal,
    longestRecent: { ...longestRecent, ...goal.longestRecent },
    usedHabits: { goal, thresholds: untested },
  };
}

/** The athlete's first plan while it is young, if they skipped their history and haven't declined since. */
export function selectPlanWithoutHistory(state) {
  const plan = selectFollowedPlan(state);
  const isOpen =
    plan?.skippedHistory && !state.local.historyOfferAnswered && selectPlans(state).length === 1;
  return isOpen && daysBetween(plan.startDate, selectToday(state)) < HISTORY_OFFER_DAYS && plan;
}

export const declineHistory = () => write({ local: { historyOfferAnswered: true } });

/** Readies onboarding to make a plan again from its third step, and resolves to that screen's params. */
export const restartFromHistory = (plan, habits, texts) => async (dispatch, getState) => {
  const answers = {
    ...pick(plan, KEPT_ANSWERS),
    ...texts,
    ...selectHabitAnswers(getState(), habits, plan),
  };
  const params = { replacing: [plan.id] };
  await dispatch(
    write({ local: { historyOfferAnswered: true, onboardingDraft: { step: 2, answers, params } } }),
  );
  return params;
};
