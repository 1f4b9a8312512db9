// Figures that span years would freeze the screen if a selector had to derive every season at once.
import { periodStart, weekNumberOf } from '@tercet/core';
import { activitiesOfWeek } from '../activities/history.js';
import { selectFacts } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { paced } from '../pacing.js';
import { selectPlans, selectPlanSessions } from '../training/index.js';
import { selectFitnessStart } from './fitness.js';

const prepareSince = from => async (_dispatch, getState) => {
  const pause = paced();
  const weeks = [...selectFacts(getState()).index.byWeek.keys()];
  for (const week of weeks.filter(each => each >= weekNumberOf(from))) {
    activitiesOfWeek(selectFacts(getState()), week);
    await pause();
  }
  for (const { id, raceDate } of selectPlans(getState())) {
    if (raceDate >= from) selectPlanSessions(getState(), id);
    await pause();
  }
};

export const prepareTotals = period => (dispatch, getState) =>
  dispatch(prepareSince(periodStart(period, selectToday(getState()))));

export const prepareFitness = () => (dispatch, getState) =>
  dispatch(prepareSince(selectFitnessStart(getState())));
