import { createSelector } from '@reduxjs/toolkit';
import { addDays, addTotals, periodStart, sportTotals } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectEfforts } from './volume.js';

// No plan under way reaches further back, so a tap leaves the totals before this as they are.
const RECENT_DAYS = 400;

const selectTotalsBetween = createSelector([selectEfforts], sportTotals);
const selectDaysAgo = (state, days) => addDays(selectToday(state), -days);

const selectAllTimeTotals = createSelector(
  [
    state => selectTotalsBetween(state, periodStart('all'), selectDaysAgo(state, RECENT_DAYS + 1)),
    state => selectTotalsBetween(state, selectDaysAgo(state, RECENT_DAYS), selectToday(state)),
  ],
  addTotals,
);

export function selectTotals(state, period) {
  if (period === 'all') return selectAllTimeTotals(state);
  const today = selectToday(state);
  return selectTotalsBetween(state, periodStart(period, today), today);
}
