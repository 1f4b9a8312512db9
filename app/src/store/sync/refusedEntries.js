// The server refuses an entry mostly when it is older than the app, and takes it once updated. Until
// then the entry's records stay on this phone as the athlete left them.
import { filterChange, recordKey, splitChange, touchedBy } from '@tercet/core';

const PIECES = 10;

export function sparingRefused(pulled, refusedEntries) {
  const keys = refusedEntries.flatMap(touchedBy).map(({ kind, id }) => recordKey(kind, id));
  const spared = new Set(keys);
  return filterChange(pulled, (kind, id) => !spared.has(recordKey(kind, id)));
}

/** The entry with its records as they are now, so that it undoes no later edit. */
async function asItStands({ edited = {}, stamps, ...entry }, db) {
  const change = { put: {}, remove: {}, edited, stamps };
  for (const { kind, id } of touchedBy(entry)) {
    const record = await db.readRecord(kind, id);
    (change[record ? 'put' : 'remove'][kind] ??= []).push(record ?? id);
  }
  return change;
}

export const requeueRefused =
  () =>
  (_dispatch, _getState, { db }) =>
    db.inTurn(async () => {
      for (const entry of await db.outbox.readRefused()) {
        await db.outbox.replace(entry.id, [await asItStands(entry, db)]);
      }
    });

/** Sends refused entries again in ever smaller pieces, so that one bad record holds back no other. */
export const narrowDown =
  entries =>
  (_dispatch, _getState, { db }) =>
    db.inTurn(async () => {
      const changes = entries.map(({ text }) => JSON.parse(text));
      for (const entry of changes.filter(each => touchedBy(each).length > 1)) {
        const size = Math.ceil(touchedBy(entry).length / PIECES);
        await db.outbox.replace(entry.id, splitChange(await asItStands(entry, db), size));
      }
    });
