import { createSelector } from '@reduxjs/toolkit';
import { addDays, CONSISTENCY_DAYS, consistencyBreakdown, consistencyTally } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectChartSessions, selectSessionsSince } from './volume.js';

export const selectRecentTally = createSelector(
  [state => selectSessionsSince(state, addDays(selectToday(state), 1 - CONSISTENCY_DAYS))],
  consistencyTally,
);

export const selectConsistencyBreakdown = createSelector(
  [selectChartSessions, selectToday],
  consistencyBreakdown,
);
