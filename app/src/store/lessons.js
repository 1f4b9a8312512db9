import { createSelector } from '@reduxjs/toolkit';
import { lessonOfWeek, mondayOf } from '@tercet/core';
import { selectToday } from './device/selectors.js';
import { changeProfile } from './settings/index.js';
import { selectFollowedPlan, selectPlanSessions } from './training/index.js';

const selectProfile = state => state.records.profile.profile;

const selectUnreadLesson = createSelector(
  [
    selectFollowedPlan,
    state => selectPlanSessions(state, selectFollowedPlan(state).id),
    selectProfile,
    selectToday,
  ],
  (plan, sessions, profile, today) =>
    lessonOfWeek({ plan, sessions, read: profile?.lessonsRead ?? [] }, today),
);

/** A beginner gets one lesson a week, and none twice, whichever plan or phone it came on. */
export function selectLesson(state) {
  const readOn = selectProfile(state)?.lessonReadOn;
  const hasReadOne = readOn && mondayOf(readOn) === mondayOf(selectToday(state));
  return selectFollowedPlan(state)?.level === 'beginner' && !hasReadOne
    ? selectUnreadLesson(state)
    : undefined;
}

/** Unlike the others, this one can't wait: the swim that it is about may be today. */
export const selectSafetyLesson = state => selectLesson(state) === 'openWater' && 'openWater';

export const dismissLesson = name => (dispatch, getState) => {
  const lessonsRead = [...(selectProfile(getState())?.lessonsRead ?? []), name];
  return dispatch(changeProfile({ lessonsRead, lessonReadOn: selectToday(getState()) }));
};
