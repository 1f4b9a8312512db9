import { decideDeleted, decideUnmerged, manualRecords } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { writeUndoable } from '../records/write.js';
import { saveSources } from './sources.js';

const decide = (decision, activity) => (dispatch, getState) => {
  const sourceDecision = decision(activity.sources, getState().records.sourceDecision);
  return dispatch(writeUndoable({ put: { sourceDecision } }));
};

export const deleteActivity = activity => decide(decideDeleted, activity);

export const unmergeActivity = activity => decide(decideUnmerged, activity);

/** With `source`, the entry replaces that one. */
export const saveManualEntry = (entry, source = { externalId: uuid() }) =>
  saveSources([manualRecords(entry, source)]);
