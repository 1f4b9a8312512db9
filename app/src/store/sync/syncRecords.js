import { errorCodeOf } from '../../api/backend.js';
import { postSync } from '../../api/sync.js';
import { changeWritten } from '../records/recordsSlice.js';
import { countOutbox } from './countOutbox.js';
import {
  selectIsRestoring,
  selectSyncedAt,
  selectSyncPosition,
  selectUnsentCount,
} from './selectors.js';
import { changesPulled } from './syncSlice.js';
import { takeReply } from './takeReply.js';

const TOO_LARGE = 413;

/** One request: the oldest entries go up, and the next page comes down. */
const exchange =
  entryLimit =>
  async (dispatch, getState, { db, backend }) => {
    const entries = (await db.outbox.readOldest()).slice(0, entryLimit);
    const pull = entries.length === (await db.outbox.countUnsent());
    const { cursor, lastEntryId } = selectSyncPosition(getState());
    try {
      const reply = await postSync(backend, { cursor, lastEntryId, entries, pull });
      return await dispatch(takeReply(entries, reply));
    } catch (error) {
      if (errorCodeOf(error) === 'history_lost') {
        const change = { local: { syncPosition: null } };
        await db.outbox.startOver(change);
        dispatch(changeWritten(change));
      } else if (error.response?.status === TOO_LARGE && entries.length) {
        if (entries.length > 1) return dispatch(exchange(1));
        await db.outbox.settle({ answers: [{ id: entries[0].id, state: 'refused' }], change: {} });
      } else throw error;
      return { isDone: false };
    }
  };

export const syncRecords = () => async (dispatch, getState) => {
  const apartSince = selectUnsentCount(getState()) ? selectSyncedAt(getState()) : undefined;
  let hasNews = selectIsRestoring(getState());
  let outcome;
  do {
    outcome = await dispatch(exchange());
    hasNews ||= outcome.hasNews;
    await dispatch(countOutbox());
  } while (!outcome.isDone);
  if (hasNews) dispatch(changesPulled({ apartSince }));
};
