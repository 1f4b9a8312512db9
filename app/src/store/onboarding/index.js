import { createSelector } from '@reduxjs/toolkit';
import { addDays, HABIT_DAYS, habitsOf } from '@tercet/core';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { write } from '../records/write.js';
import { selectSessionsBetween } from '../training/index.js';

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
    const marked = sessions
      .filter(({ status, activityId }) => status === 'done' && !activityId)
      .map(({ sport, date, doneS }) => ({ sport, localDate: date, durationS: doneS }));
    const { weeklyHours, longestRecent } = habitsOf([...activities, ...marked], today).goal;
    return { ...recorded, goal: { ...recorded.goal, weeklyHours, longestRecent } };
  },
);
