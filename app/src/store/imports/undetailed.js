// A provider's activities are listed first. Their curves and best efforts follow, newest first.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { addDays } from '@tercet/core';
import { dropWhile } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { CONNECTIONS, selectConnection, selectSourcesFrom } from './selectors.js';
import { selectFollowedSources } from './strava/selectors.js';

const EVERYDAY_IMPORT_DAYS = 3;
const NONE = [];

const selectListed = (state, provider) =>
  provider === 'strava' ? selectFollowedSources(state) : selectSourcesFrom(state, provider);

const newestFirst = (one, other) => (one.startAt < other.startAt) - (one.startAt > other.startAt);

const selectNewestFirst = createSelector([selectSourcesFrom], sources =>
  [...sources].sort(newestFirst),
);

const selectStartingBefore = createSelector(
  [selectNewestFirst, (_state, _provider, before) => before],
  (sources, before) => dropWhile(sources, ({ startAt }) => startAt >= before),
  { memoize: lruMemoize },
);

/** Newest first, whose recordings the health store hasn't been asked for. It may not hold them all. */
export function selectUnaskedWorkouts(state) {
  const { recordingsBefore } = selectConnection(state, 'health');
  return recordingsBefore ? selectStartingBefore(state, 'health', recordingsBefore) : NONE;
}

const selectLackingOnStrava = createSelector(
  [selectFollowedSources, state => state.records.sourceDetail],
  (sources, details) => sources.filter(({ id }) => !details[id]),
);

const selectUndetailed = (state, provider) =>
  provider === 'strava' ? selectLackingOnStrava(state) : selectUnaskedWorkouts(state);

export const selectDetailProgress = createSelector(
  [selectListed, selectUndetailed],
  (sources, undetailed) => ({ total: sources.length, done: sources.length - undetailed.length }),
);

function lacksOldDetails(state, provider) {
  const oldBefore = addDays(selectToday(state), -EVERYDAY_IMPORT_DAYS);
  return selectUndetailed(state, provider).some(({ localDate }) => localDate < oldBefore);
}

/** Whether old best efforts are still to come, so that what looks like a record may be none. */
export const selectIsHistoryArriving = state =>
  CONNECTIONS.some(provider => {
    const { status, hasHistory, resumeAt } = selectConnection(state, provider);
    const goesOn = status === 'connected' || Boolean(resumeAt);
    return goesOn && (!hasHistory || lacksOldDetails(state, provider));
  });
