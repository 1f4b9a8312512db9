import { filterChange, mergeChanges, touchesRecords } from '@tercet/core';
import { changeWritten } from '../records/recordsSlice.js';
import { sparingRefused } from './refusedEntries.js';
import { selectSyncPosition } from './selectors.js';

// Activities come in page by page. The rest waits for the last page, or half a re-plan could show.
const standsAlone = kind => kind.startsWith('source');

const isOverQuota = ({ problems }) => problems.includes('quota_exceeded');

async function intakeOf(reply, records, { db, clock }) {
  const { cursor, latest, lastEntryId } = reply;
  const local = { syncPosition: { cursor, latest, lastEntryId } };
  if (reply.refused.length) local.wasAccountFull = reply.refused.some(isOverQuota);
  const refusedEntries = await db.outbox.readRefused();
  const changeOf = pulled => ({ ...sparingRefused(pulled, refusedEntries, records), local });

  if (cursor < latest) {
    const hold = filterChange(reply, kind => !standsAlone(kind));
    return { change: changeOf(filterChange(reply, standsAlone)), hold };
  }
  local.syncedAt = clock.now().toISOString();
  const held = await db.outbox.readHeld();
  return { change: changeOf(mergeChanges([...held, reply])), releasesHeld: true };
}

/** Stores the server's reply to `entries` in one transaction. */
export const takeReply = (entries, reply) => (dispatch, getState, context) =>
  context.db.inTurn(async () => {
    const { outbox } = context.db;
    const refusedIds = reply.refused.map(entry => entry.id);
    const answers = entries.map(({ id }) => ({
      id,
      state: refusedIds.includes(id) ? 'refused' : 'sent',
    }));
    const unsentCount = (await outbox.countUnsent()) - entries.length;

    // Such a page could overwrite what the server hasn't taken yet, so it is fetched again later.
    const isEarly = (unsentCount > 0 || refusedIds.length > 0) && touchesRecords(reply);
    const { cursor } = selectSyncPosition(getState());
    const page = isEarly ? { ...reply, cursor, put: {}, remove: {} } : reply;
    const intake = await intakeOf(page, getState().records, context);

    await outbox.settle({ answers, ...intake });
    dispatch(changeWritten(intake.change));
    return {
      isDone: unsentCount === 0 && page.cursor === page.latest,
      hasNews: touchesRecords(intake.change),
    };
  });
