import { prepareHistory } from '../activities/index.js';
import { paced, whenIdle } from '../pacing.js';
import { selectPlans, selectPlanSessions } from '../training/index.js';
import { selectFitnessForecast } from './fitness.js';
import { selectTotals } from './totals.js';

/** Works out the figures that span years before they are asked for, in the screen's idle moments. */
export const prepareProgress = () => async (dispatch, getState) => {
  const pause = paced(whenIdle);
  await dispatch(prepareHistory(pause));
  const seasons = selectPlans(getState()).map(plan => state => selectPlanSessions(state, plan.id));
  for (const select of [...seasons, selectFitnessForecast, state => selectTotals(state, 'all')]) {
    select(getState());
    await pause();
  }
};
