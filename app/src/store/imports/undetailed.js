// A provider's activities are listed first. Their curves and best efforts follow, newest first.
import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { CONNECTIONS, selectConnection, selectSourcesFrom } from './selectors.js';
import { selectFollowedSources } from './strava/selectors.js';

const EVERYDAY_IMPORT_DAYS = 3;
const NONE = [];

const selectListed = (state, provider) =>
  provider === 'strava' ? selectFollowedSources(state) : selectSourcesFrom(state, provider);

const selectLacking = createSelector(
  [selectListed, state => state.records.sourceDetail, (_state, _provider, before) => before],
  (sources, details, before) =>
    sources.filter(({ id, startAt }) => (!before || startAt < before) && !details[id]),
);

/** Of a health store, those that it hasn't been asked for: another phone's are never found in it. */
export function selectUndetailed(state, provider) {
  const { recordingsBefore } = selectConnection(state, provider);
  if (provider === 'health' && !recordingsBefore) return NONE;
  return selectLacking(state, provider, recordingsBefore);
}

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
