import { Refusal, editedParts, idsOf, touchedBy, touchesRecords } from '@tercet/core';
import { completed } from './completed.js';
import { LOADED_KINDS, changeQueued, changeWritten } from './recordsSlice.js';

/** `write` for an edit, which must build on the writes that are still ahead of it. */
export const writeFrom =
  draftFrom =>
  (dispatch, getState, { db }) =>
    db.inTurn(async () => {
      const change = completed(draftFrom(getState()), getState().records);
      await db.write(change);
      if (touchesRecords(change) || change.image) dispatch(changeQueued());
      dispatch(changeWritten(change));
    });

/**
 * The one write path: rows and their outbox entry in one transaction, and only then Redux.
 * A change is `{put: {kind: records}, remove: {kind: ids}, local: {key: value}}`,
 * and may bring an `image` to upload.
 */
export const write = draft => writeFrom(() => draft);

/** The change that puts all that another touches as it is in `records`. */
function inverseOf({ put = {}, remove = {} }, records) {
  const inverse = { put: {}, remove: {} };
  for (const kind of LOADED_KINDS.filter(name => put[name] || remove[name])) {
    const ids = [...idsOf(put[kind]), ...(remove[kind] ?? [])];
    inverse.put[kind] = ids.map(id => records[kind][id]).filter(Boolean);
    inverse.remove[kind] = ids.filter(id => !records[kind][id]);
  }
  return inverse;
}

/** Writes a change, and resolves to `{undo}`: the thunk that takes it back, unless edited since. */
export const writeUndoable = change => async (dispatch, getState) => {
  const inverse = inverseOf(change, getState().records);
  await dispatch(write(change));
  const written = getState().records;
  return {
    undo: writeFrom(({ records }) => {
      const isEdited = ({ kind, id }) =>
        editedParts(kind, written[kind][id], records[kind][id]).length > 0;
      if (touchedBy(inverse).some(isEdited)) throw new Refusal('changedSince');
      return inverse;
    }),
  };
};
