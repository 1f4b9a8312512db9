import { errorCodeOf } from '../../api/backend.js';
import { postSync } from '../../api/sync.js';
import { changeWritten } from '../records/recordsSlice.js';
import { countOutbox } from './countOutbox.js';
import { selectIsRestoring, selectSyncPosition } from './selectors.js';
import { changesPulled } from './syncSlice.js';
import { takeReply } from './takeReply.js';

const TOO_LARGE = 413;

/** One request: the oldest entries go up, and the next page comes down. */
const exchange =
  () =>
  async (dispatch, getState, { db, backend }) => {
    const entries = await db.outbox.readOldest();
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
        const answers = entries.map(({ id }) => ({ id, state: 'refused' }));
        await db.outbox.settle({ answers, change: {} });
      } else throw error;
      return { isDone: false };
    }
  };

export const syncRecords = () => async (dispatch, getState) => {
  let hasNews = selectIsRestoring(getState());
  let outcome;
  do {
    outcome = await dispatch(exchange());
    hasNews ||= outcome.hasNews;
    await dispatch(countOutbox());
  } while (!outcome.isDone);
  if (hasNews) dispatch(changesPulled());
};
