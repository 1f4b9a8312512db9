import { decideDeleted, decideUnmerged, manualRecords } from '@tercet/core';
import { v4 as uuid } from 'uuid';
import { writeUndoable } from '../records/write.js';
import { restoreSources } from './importFile.js';
import { selectActivity } from './selectors.js';
import { saveSources } from './sources.js';

const decide = (decision, activity) => (dispatch, getState) => {
  const sourceDecision = decision(activity.sources, getState().records.sourceDecision);
  return dispatch(writeUndoable({ put: { sourceDecision } }));
};

export const deleteActivity = activity => decide(decideDeleted, activity);

export const unmergeActivity = activity => decide(decideUnmerged, activity);

/** With `source`, the entry replaces that one, even if it was deleted while being edited. */
export const saveManualEntry = (entry, source) => async (dispatch, getState) => {
  if (source && !selectActivity(getState(), source.id)) await dispatch(restoreSources([source.id]));
  await dispatch(saveSources([manualRecords(entry, source ?? { externalId: uuid() })]));
};
