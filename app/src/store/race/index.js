import { createSelector } from '@reduxjs/toolkit';
import { forecastOn, judgeTargetTime, recentTrainingStart } from '@tercet/core';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { write, writeFrom } from '../records/write.js';
import { selectPlan, selectReadiness, selectSessionsBetween } from '../training/index.js';
import { selectThresholds } from '../zones/index.js';

export * from './results.js';

const recent = selectBetween => state =>
  selectBetween(state, recentTrainingStart(selectToday(state)), selectToday(state));

/** `{prediction, target}`, where `target` is absent if the plan has no target time. */
export const selectForecast = createSelector(
  [
    selectPlan,
    selectThresholds,
    recent(selectActivitiesBetween),
    recent(selectSessionsBetween),
    selectReadiness,
    selectToday,
  ],
  (plan, thresholds, activities, sessions, readiness, today) => {
    const prediction = forecastOn(today, plan, { plan, activities, sessions, thresholds });
    const target = plan.targetTime
      ? judgeTargetTime(plan, { prediction, thresholds, readiness }, today)
      : undefined;
    return { prediction, target };
  },
);

export const setTargetTime = (planId, targetTime) =>
  writeFrom(({ records }) => ({ put: { plan: [{ ...records.plan[planId], targetTime }] } }));

const tickKey = (planId, item) => `raceChecklist/${planId}/${item}`;

export const selectIsTicked = (state, planId, item) => state.local[tickKey(planId, item)] === true;

export const setTicked = (planId, item, ticked) =>
  write({ local: { [tickKey(planId, item)]: ticked } });

/** The course and the athlete's weight shape the forecast, and change no session. */
export const setRaceConditions = (planId, { course, bodyWeightKg }) =>
  writeFrom(({ records }) => ({
    put: { plan: [{ ...records.plan[planId], course, bodyWeightKg }] },
  }));
