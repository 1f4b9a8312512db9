import { Refusal, recordSchemas } from '@tercet/core';
import { mapValues } from 'es-toolkit';
import { LOADED_KINDS, changeWritten } from './recordsSlice.js';

function leftOutOfReplan(records, kind, { put, replan }) {
  const kept = new Set(put[kind].map(record => record.id));
  return Object.values(records[kind])
    .filter(record => record.planId === replan && !kept.has(record.id))
    .map(record => record.id);
}

function completed(change, records) {
  const put = mapValues(change.put ?? {}, (items, kind) =>
    items.map(item => recordSchemas[kind].parse(item)),
  );
  if (!change.replan) return { ...change, put };
  const phase = leftOutOfReplan(records, 'phase', change);
  const session = leftOutOfReplan(records, 'session', change);
  return { ...change, put, remove: { ...change.remove, phase, session } };
}

/**
 * The one write path: rows and their outbox entry in one transaction, and only then Redux.
 * A change is `{put: {kind: records}, remove: {kind: ids}, local: {key: value}, replan: planId}`.
 */
export const write =
  draft =>
  async (dispatch, getState, { db, crashReports }) => {
    const change = completed(draft, getState().records);
    try {
      await db.write(change);
    } catch (error) {
      crashReports.record(error);
      throw new Refusal('writeFailed');
    }
    dispatch(changeWritten(change));
  };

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
