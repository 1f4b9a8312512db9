// After the server was restored from a backup, the phone pulls everything again, and then offers
// each copy of its own that the server lacks or has otherwise. The stamps decide which parts stand.
import { editedParts, filterChange, idsOf, recordKey } from '@tercet/core';
import { groupBy, isEqual, keyBy, mapValues } from 'es-toolkit';
import { changeWritten } from '../records/recordsSlice.js';
import { write } from '../records/write.js';
import { selectSyncPosition } from './selectors.js';

export const doubtEverything =
  () =>
  (dispatch, _getState, { db }) =>
    db.inTurn(async () => {
      const change = { local: { syncPosition: null } };
      await db.doubts.raise(change);
      dispatch(changeWritten(change));
    });

/** What was pulled, less the records of which this phone has yet to offer another copy. */
export async function sparingDoubted(pulled, db) {
  if (!(await db.doubts.exist())) return pulled;
  const spared = new Set();
  for (const [kind, stamped] of Object.entries(pulled.stamps)) {
    const [stamps, records] = [stamped, pulled.put[kind] ?? []].map(list =>
      keyBy(list, ({ id }) => id),
    );
    for (const own of await db.doubts.readAmong(kind, idsOf(stamped))) {
      const isSame =
        isEqual(own.stamps, stamps[own.id].stamps) &&
        editedParts(kind, own.record, records[own.id]).length === 0;
      if (!isSame) spared.add(recordKey(kind, own.id));
    }
  }
  return filterChange(pulled, (kind, id) => !spared.has(recordKey(kind, id)));
}

function offerOf(copies) {
  const byKind = groupBy(copies, ({ kind }) => kind);
  const section = itemOf => mapValues(byKind, list => list.flatMap(itemOf));
  return {
    put: section(({ record }) => record ?? []),
    remove: section(({ id, record }) => (record ? [] : id)),
    stamps: section(({ id, stamps }) => ({ id, stamps })),
  };
}

/** Queues the next offer. Resolves to whether there was one. */
export const offerDoubted =
  () =>
  (_dispatch, _getState, { db }) =>
    db.inTurn(async () => {
      const copies = await db.doubts.readNext();
      if (copies.length) await db.doubts.endWith(offerOf(copies), copies);
      return copies.length > 0;
    });

/** A file of release 1.0 pulls everything once more, for its stamps. Resolves to whether it must. */
export const rewindForStamps = () => async (dispatch, getState) => {
  if (!getState().local.hasGuessedStamps) return false;
  const syncPosition = { ...selectSyncPosition(getState()), cursor: 0 };
  await dispatch(write({ local: { syncPosition, hasGuessedStamps: false } }));
  return true;
};
