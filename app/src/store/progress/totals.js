import { createSelector } from '@reduxjs/toolkit';
import { addDays, addTotals, MINUTE_S, periodStart, roundedParts, sportTotals } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectWeek } from '../training/index.js';
import { selectOutings } from './volume.js';

// No plan under way reaches further back, so a tap leaves the totals before this as they are.
const RECENT_DAYS = 400;

const selectTotalsBetween = createSelector([selectOutings], sportTotals);
const selectDaysAgo = (state, days) => addDays(selectToday(state), -days);

const selectAllTimeTotals = createSelector(
  [
    state => selectTotalsBetween(state, periodStart('all'), selectDaysAgo(state, RECENT_DAYS + 1)),
    state => selectTotalsBetween(state, selectDaysAgo(state, RECENT_DAYS), selectToday(state)),
  ],
  addTotals,
);

function selectExactTotals(state, period) {
  if (period === 'all') return selectAllTimeTotals(state);
  const today = selectToday(state);
  return selectTotalsBetween(state, periodStart(period, today), today);
}

export const selectTotals = createSelector([selectExactTotals], ({ sports, ...overall }) => {
  const partsS = roundedParts(
    sports.map(({ durationS }) => durationS),
    MINUTE_S,
  );
  return { ...overall, sports: sports.map((total, at) => ({ ...total, durationS: partsS[at] })) };
});

/** A week wherever it is summed up. `doneS` is all its training, planned or not. */
export const selectWeekTotal = createSelector(
  [selectWeek, (state, monday) => selectTotalsBetween(state, monday, addDays(monday, 6))],
  ({ doneCount, plannedCount, plannedS }, { durationS }) => ({
    doneCount,
    plannedCount,
    plannedS,
    doneS: durationS,
  }),
);
