import { prepareHistory } from '../activities/index.js';
import { paced } from '../activities/paced.js';
import { selectPlans, selectPlanSessions } from '../training/index.js';
import { selectFitnessForecast } from './fitness.js';
import { selectTotals } from './totals.js';

/** Works out the figures that span years before they are asked for, without freezing the screen. */
export const prepareProgress = () => async (dispatch, getState) => {
  await dispatch(prepareHistory());
  const seasons = selectPlans(getState()).map(plan => state => selectPlanSessions(state, plan.id));
  const pause = paced();
  for (const select of [...seasons, selectFitnessForecast, state => selectTotals(state, 'all')]) {
    select(getState());
    await pause();
  }
};
