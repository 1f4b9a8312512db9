import { SHOULD_AUTOBATCH, createAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '@tercet/core';
import { changedTable } from './table.js';

/** Speed curves stay in the database until they are shown. */
export const LOADED_KINDS = RECORD_KINDS.filter(kind => kind !== 'sourceCurve');

// Screens hear of some changes with the next frame. By then a new plan's form is gone and needn't be
// drawn again, and an import's write has ended, so that the two don't add up to one pause.
const mayWait = ({ put = {} }) => Boolean(put.plan ?? put.planChange) || put.source?.length > 1;
const asAction = change => ({ payload: change, meta: { [SHOULD_AUTOBATCH]: mayWait(change) } });

/** A change made here or on another phone. */
export const changeWritten = createAction('records/changeWritten', asAction);
export const changeQueued = createAction('records/changeQueued', prepareAutoBatched());
/** `{put}`: stored records that the launch had left for later. */
export const olderRecordsRead = createAction('records/olderRecordsRead');
export const allRecordsRead = createAction('records/allRecordsRead');

const NO_RECORDS = Object.fromEntries(LOADED_KINDS.map(kind => [kind, {}]));

// Plain reducers: Immer would walk and freeze ten years of records on the first tap.
export function recordsReducer(state = NO_RECORDS, action) {
  if (!changeWritten.match(action) && !olderRecordsRead.match(action)) return state;
  const { put = {}, remove = {} } = action.payload;
  return LOADED_KINDS.filter(kind => put[kind]?.length || remove[kind]?.length).reduce(
    (records, kind) => ({
      ...records,
      [kind]: changedTable(records[kind], put[kind], remove[kind]),
    }),
    state,
  );
}

export const hasAllRecordsReducer = (state = false, action) =>
  state || allRecordsRead.match(action);

export function localReducer(state = {}, action) {
  const values = changeWritten.match(action) && action.payload.local;
  return values ? { ...state, ...values } : state;
}
