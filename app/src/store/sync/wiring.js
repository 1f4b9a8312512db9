import { delay } from 'es-toolkit';
import { watchSession } from '../account/signOut.js';
import { showStoredAvatar } from '../media/avatar.js';
import { mediaReducer } from '../media/mediaSlice.js';
import { countOutbox } from './countOutbox.js';
import { requeueRefused } from './refusedEntries.js';
import { scheduleSyncs } from './scheduleSyncs.js';
import { syncNow } from './syncNow.js';
import { syncReducer } from './syncSlice.js';

const PATIENCE_MS = 3000;

export const reducers = { sync: syncReducer, media: mediaReducer };

export const watch =
  () =>
  (dispatch, _getState, { db }) => {
    if (db) dispatch(watchSession());
    // Signed out, all that a sync does is revoke the last session.
    else dispatch(syncNow());
    return dispatch(scheduleSyncs());
  };

/** A slow server holds up no other feature: the sync goes on, and `changesPulled` wakes them. */
export const catchUp = () => async dispatch => {
  for (const step of [showStoredAvatar, requeueRefused, countOutbox]) await dispatch(step());
  const waiting = new AbortController();
  await Promise.race([dispatch(syncNow()), delay(PATIENCE_MS, { signal: waiting.signal })]);
  waiting.abort();
};
