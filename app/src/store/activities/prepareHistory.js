import { paced } from '../pacing.js';
import { activitiesOfWeek } from './history.js';
import { selectFacts, selectPersonalRecords } from './selectors.js';

/** Merges every week ahead of a selector that needs them all, without freezing the screen. */
export const prepareHistory =
  (pause = paced()) =>
  async (_dispatch, getState) => {
    for (const week of selectFacts(getState()).index.byWeek.keys()) {
      activitiesOfWeek(selectFacts(getState()), week);
      await pause();
    }
  };

export const findPersonalRecords = () => async (dispatch, getState) => {
  await dispatch(prepareHistory());
  return selectPersonalRecords(getState());
};
