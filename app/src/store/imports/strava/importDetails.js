import { tryStep } from '../connection.js';
import { importSourceDetails } from './details.js';
import { selectFollowedSources } from './selectors.js';
import { withStrava } from './withStrava.js';

function lackingDetails(state, sourceIds) {
  const { sourceDetail } = state.records;
  const lacking = sourceIds.filter(id => !sourceDetail[id] || sourceDetail[id].retryAt);
  return lacking.flatMap(id => selectFollowedSources(state).find(source => source.id === id) ?? []);
}

/** For an activity that is opened: fetches what its Strava sources lack, ahead of the backfill. */
export const importDetails = sourceIds => async (dispatch, getState) => {
  if (!lackingDetails(getState(), sourceIds).length) return;
  const fetchAll = strava => async () => {
    for (const source of lackingDetails(getState(), sourceIds)) {
      await dispatch(importSourceDetails(strava, source));
    }
  };
  await dispatch(tryStep('strava', withStrava(fetchAll)));
};
