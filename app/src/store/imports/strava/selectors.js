import { createSelector } from '@reduxjs/toolkit';
import { selectIsOnline } from '../../device/selectors.js';
import { selectIsRestoring } from '../../sync/selectors.js';
import { selectConnection, selectSourcesFrom } from '../selectors.js';

/** A new phone first gets what the account already has, which costs none of Strava's quota. */
export const selectMayAskStrava = state => selectIsOnline(state) && !selectIsRestoring(state);

/** What came from the Strava athlete who is connected now, less what was deleted in Tercet. */
export const selectFollowedSources = createSelector(
  [
    state => selectSourcesFrom(state, 'strava'),
    state => selectConnection(state, 'strava').athleteId,
    state => state.records.sourceDecision,
  ],
  (sources, athleteId, decisions) =>
    sources.filter(
      ({ id, ownerId }) => athleteId && ownerId === athleteId && !decisions[id]?.deleted,
    ),
);
