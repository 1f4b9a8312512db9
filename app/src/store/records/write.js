import { touchesRecords } from '@tercet/core';
import { completed } from './completed.js';
import { LOADED_KINDS, changeQueued, changeWritten } from './recordsSlice.js';

/**
 * The one write path: rows and their outbox entry in one transaction, and only then Redux.
 * A change is `{put: {kind: records}, remove: {kind: ids}, local: {key: value}, replan: planId}`,
 * and may bring an `image` to upload.
 */
export const write =
  draft =>
  (dispatch, getState, { db }) =>
    db.inTurn(async () => {
      const change = completed(draft, getState().records);
      await db.write(change);
      dispatch(changeWritten(change));
      if (touchesRecords(change) || change.image) dispatch(changeQueued(change));
    });

function inverseOf({ put = {}, remove = {} }, records) {
  const inverse = { put: {}, remove: {} };
  for (const kind of LOADED_KINDS.filter(name => put[name] || remove[name])) {
    const ids = [...(put[kind] ?? []).map(record => record.id), ...(remove[kind] ?? [])];
    inverse.put[kind] = ids.map(id => records[kind][id]).filter(Boolean);
    inverse.remove[kind] = ids.filter(id => !records[kind][id]);
  }
  return inverse;
}

/** Writes a change, and resolves to `{undo}`: the thunk that takes it back. */
export const writeUndoable = change => async (dispatch, getState) => {
  const inverse = inverseOf(change, getState().records);
  await dispatch(write(change));
  return { undo: write(inverse) };
};
