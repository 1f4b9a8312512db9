import { Refusal, idsOf } from '@tercet/core';
import { errorCodeOf } from '../../api/backend.js';
import { postSync } from '../../api/sync.js';
import { countOutbox } from './countOutbox.js';
import { doubtEverything, offerDoubted, rewindForStamps } from './offers.js';
import { narrowDown } from './refusedEntries.js';
import { selectIsRestoring, selectSyncPosition } from './selectors.js';
import { changesPulled } from './syncSlice.js';
import { isOverQuota, takeReply } from './takeReply.js';

const TOO_LARGE = 413;

/** One request: the oldest entries go up, and the next page comes down. */
const exchange =
  entryLimit =>
  async (dispatch, getState, { db, backend }) => {
    const entries = (await db.outbox.readOldest()).slice(0, entryLimit);
    const pull = entries.length === (await db.outbox.countUnsent());
    const { cursor, lastEntryId } = selectSyncPosition(getState());
    try {
      const reply = await postSync(backend, { position: { cursor, lastEntryId }, entries, pull });
      const hasNews = await dispatch(takeReply(entries, reply));
      const faultyIds = idsOf(reply.refused.filter(refusal => !isOverQuota(refusal)));
      await dispatch(narrowDown(entries.filter(({ id }) => faultyIds.includes(id))));
      return { hasNews, isCaughtUp: selectSyncPosition(getState()).cursor === reply.latest };
    } catch (error) {
      if (errorCodeOf(error) === 'app_outdated') throw new Refusal('appOutdated');
      if (errorCodeOf(error) === 'history_lost') await dispatch(doubtEverything());
      else if (error.response?.status === TOO_LARGE && entries.length) {
        if (entries.length > 1) return dispatch(exchange(1));
        await db.outbox.settle({ answers: [{ id: entries[0].id, state: 'refused' }] });
        await dispatch(narrowDown(entries));
      } else throw error;
      return {};
    }
  };

export const syncRecords =
  () =>
  async (dispatch, getState, { db }) => {
    let hasNews = selectIsRestoring(getState());
    for (let isDone = false; !isDone;) {
      const outcome = await dispatch(exchange());
      hasNews ||= outcome.hasNews;
      const isIdle = outcome.isCaughtUp && (await db.outbox.countUnsent()) === 0;
      isDone = isIdle && !(await dispatch(offerDoubted())) && !(await dispatch(rewindForStamps()));
      await dispatch(countOutbox());
    }
    if (hasNews) dispatch(changesPulled());
  };
