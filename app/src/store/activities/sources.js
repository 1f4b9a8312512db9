import { activityRecording, decideHandedOn, linksHandedOn, recordSchemas } from '@tercet/core';
import { compact, isEqual } from 'es-toolkit';
import { listOf } from '../records/table.js';
import { write, writeFrom } from '../records/write.js';

/** The record to store, or null when it says nothing new. */
function ifChanged(kind, record, stored) {
  if (!record || !stored) return record;
  const isSame = field => isEqual(record[field] ?? null, stored[field] ?? null);
  return Object.keys(recordSchemas[kind].shape).every(isSame) ? null : record;
}

export const readCurve =
  id =>
  (_dispatch, _getState, { db }) =>
    db.readRecord('sourceCurve', id);

/** The stored curve of each of an activity's sources. They stay in the database until wanted. */
export const readCurves = activity => (dispatch, getState) => {
  const { sourceDetail } = getState().records;
  // A curve outlives an edit at the provider, until the new one is fetched.
  const isCurrent = id => sourceDetail[id]?.hasCurve || sourceDetail[id]?.hasRecording;
  return Promise.all(
    activity.sources.map(({ id }) => (isCurrent(id) ? dispatch(readCurve(id)) : undefined)),
  );
};

export const readRecording = activity => async dispatch =>
  activityRecording(activity, await dispatch(readCurves(activity)));

/** Stores `[{source?, detail?, curve?}]` in one transaction. */
export const saveSources = items => async (dispatch, getState) => {
  const { records } = getState();
  const changed = (kind, field) =>
    compact(items.map(item => ifChanged(kind, item[field], records[kind][item[field]?.id])));
  const curves = compact(items.map(item => item.curve)).map(async curve =>
    ifChanged(
      'sourceCurve',
      curve,
      records.sourceDetail[curve.id] && (await dispatch(readCurve(curve.id))),
    ),
  );
  const put = {
    source: changed('source', 'source'),
    sourceDetail: changed('sourceDetail', 'detail'),
    sourceCurve: compact(await Promise.all(curves)),
  };
  if (Object.values(put).flat().length) await dispatch(write({ put }));
};

function removalOf(ids, { source, sourceDecision, mark }) {
  const sources = listOf(source);
  return {
    put: {
      sourceDecision: decideHandedOn(ids, sources, sourceDecision),
      mark: linksHandedOn(ids, sources, sourceDecision, listOf(mark)),
    },
    remove: { source: ids, sourceDetail: ids, sourceCurve: ids },
  };
}

/** Not a delete: the athlete's decisions stay, and the sources may be imported again. */
export const removeSources = ids => async dispatch => {
  if (ids.length) await dispatch(writeFrom(({ records }) => removalOf(ids, records)));
};
