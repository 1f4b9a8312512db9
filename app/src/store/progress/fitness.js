import { createSelector } from '@reduxjs/toolkit';
import { addDays, fitnessForecast, fitnessHistory, loadTrend } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { selectFollowedPlan, selectPlans, selectSessionsBetween } from '../training/index.js';
import { selectOutingsSince } from './volume.js';

// A year is shown at most, and older training than this moves none of it by 0.01.
const DAYS_THAT_COUNT = 800;

export const selectFitnessStart = state => addDays(selectToday(state), -DAYS_THAT_COUNT);

export const selectFitnessHistory = createSelector(
  [
    state => selectOutingsSince(state, selectFitnessStart(state)),
    state => selectPlans(state).at(-1),
    selectToday,
  ],
  (outings, firstPlan, today) => fitnessHistory({ outings, firstPlan, today }),
);

function selectRaceDate(state) {
  const plan = selectFollowedPlan(state);
  return plan && !plan.noRace ? plan.raceDate : selectToday(state);
}

export const selectFitnessForecast = createSelector(
  [
    state => selectFitnessHistory(state).at(-1),
    state => selectSessionsBetween(state, selectToday(state), selectRaceDate(state)),
    selectRaceDate,
  ],
  (current, sessions, raceDate) => fitnessForecast({ current, sessions, raceDate }),
);

export const selectLoadTrend = createSelector([selectFitnessHistory], loadTrend);
