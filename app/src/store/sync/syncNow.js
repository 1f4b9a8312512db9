import { weakMapMemoize } from '@reduxjs/toolkit';
import { Refusal } from '@tercet/core';
import { limitAsync } from 'es-toolkit';
import { failureOf } from '../../api/backend.js';
import { revokeEndedSessions } from '../account/signOut.js';
import { downloadAvatar } from '../media/avatar.js';
import { uploadImages } from '../media/images.js';
import { write } from '../records/write.js';
import { countOutbox } from './countOutbox.js';
import { requeueRefused } from './refusedEntries.js';
import { selectSyncProblem } from './selectors.js';
import { syncRecords } from './syncRecords.js';
import { syncFailed, syncSucceeded } from './syncSlice.js';

const ACCOUNT_STEPS = [syncRecords, uploadImages, countOutbox, downloadAvatar];

const syncOnce =
  () =>
  async (dispatch, _getState, { db, signal, crashReports }) => {
    try {
      for (const step of db ? ACCOUNT_STEPS : []) await dispatch(step());
      await dispatch(revokeEndedSessions());
      dispatch(syncSucceeded());
      return true;
    } catch (error) {
      const isExpected = signal.aborted || error.isAxiosError || error instanceof Refusal;
      if (!isExpected) crashReports.record(error);
      dispatch(syncFailed(error instanceof Refusal ? error.code : failureOf(error)));
      return false;
    }
  };

/** One sync at a time for each store, and all who ask meanwhile share the next. */
const syncerOf = weakMapMemoize(dispatch => {
  let next;
  const inTurn = limitAsync(() => {
    next = undefined;
    return dispatch(syncOnce());
  }, 1);
  return () => (next ??= inTurn());
});

/** Never rejects. Resolves to whether everything got through; if not, a retry is scheduled. */
export const syncNow = () => dispatch => syncerOf(dispatch)();

/** Also offers the server again what it has refused. */
export const syncEverything =
  () =>
  async (dispatch, getState, { db }) => {
    await db.images.requeueRefused();
    await dispatch(requeueRefused());
    await dispatch(countOutbox());
    if (!(await dispatch(syncNow()))) throw new Refusal(selectSyncProblem(getState()));
  };

export const dismissRescue = () => write({ local: { rescue: null } });
