import { createSelector } from '@reduxjs/toolkit';
import { addDays, CHART_WEEKS, outingsOf, mondayOf, weeklyLoad } from '@tercet/core';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';
import { selectSessionsBetween } from '../training/index.js';

const selectMonday = (state, weeksAhead) => addDays(mondayOf(selectToday(state)), 7 * weeksAhead);

export const selectSessionsSince = (state, from) =>
  selectSessionsBetween(state, from, selectToday(state));

export const selectChartSessions = state =>
  selectSessionsBetween(state, selectMonday(state, -CHART_WEEKS), selectMonday(state, CHART_WEEKS));

export const selectOutings = createSelector(
  [selectActivitiesBetween, selectSessionsBetween],
  outingsOf,
);

export const selectOutingsSince = (state, from) => selectOutings(state, from, selectToday(state));

export const selectWeeklyLoad = createSelector(
  [
    state => selectOutingsSince(state, selectMonday(state, -CHART_WEEKS)),
    selectChartSessions,
    selectToday,
  ],
  (outings, sessions, today) => weeklyLoad({ outings, sessions, today }),
);

export const selectHasProgress = state =>
  ['plan', 'source'].some(kind => selectAll(kind)(state).length > 0);
