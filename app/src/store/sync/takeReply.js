import { filterChange, joinPages, touchesRecords } from '@tercet/core';
import { changeWritten } from '../records/recordsSlice.js';
import { sparingDoubted } from './offers.js';
import { sparingRefused } from './refusedEntries.js';
import { selectSyncPosition } from './selectors.js';

// Activities come in page by page. The rest waits for the last page, or half a change could show.
const standsAlone = kind => kind.startsWith('source');

export const isOverQuota = ({ problems }) => problems.includes('quota_exceeded');

async function intakeOf(reply, { db, clock }) {
  const { cursor, latest, lastEntryId } = reply;
  const local = { syncPosition: { cursor, latest, lastEntryId } };
  if (reply.refused.length) local.wasAccountFull = reply.refused.some(isOverQuota);
  const refusedEntries = await db.outbox.readRefused();
  const changeOf = async pulled => ({
    ...(await sparingDoubted(sparingRefused(pulled, refusedEntries), db)),
    local,
  });

  if (cursor < latest) {
    const hold = filterChange(reply, kind => !standsAlone(kind));
    return { change: await changeOf(filterChange(reply, standsAlone)), hold };
  }
  local.syncedAt = clock.now().toISOString();
  const held = await db.outbox.readHeld();
  return { change: await changeOf(joinPages([...held, reply])), isCaughtUp: true };
}

/** Stores the server's reply to `entries` in one transaction. Resolves to whether it brought news. */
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
    const page = isEarly ? { ...reply, cursor, put: {}, remove: {}, stamps: {} } : reply;
    const intake = await intakeOf(page, context);

    await outbox.settle({ answers, ...intake });
    dispatch(changeWritten(intake.change));
    return touchesRecords(intake.change);
  });
