import { decideMerged, decideUnmerged, linksDropped, manualRecords, twinPairs } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { listOf } from '../records/table.js';
import { writeFrom } from '../records/write.js';
import { selectActivitiesAround } from './selectors.js';

const recordsOf = (entry, previous) => manualRecords(entry, previous ?? { externalId: uuid() });

function twinsOf(state, source) {
  const decisions = state.records.sourceDecision;
  const isApart = (a, b) => decisions[a.id]?.separateFrom?.includes(b.id);
  const isSettled = other =>
    other.id === source.id || isApart(source, other) || isApart(other, source);
  const open = selectActivitiesAround(state, source.localDate).filter(
    activity => !activity.sources.some(isSettled),
  );
  const twins = twinPairs([source, ...open.flatMap(activity => activity.sources)])
    .filter(({ a, b }) => a === source || b === source)
    .map(({ a, b }) => open.find(({ sources }) => sources.includes(a) || sources.includes(b)));
  return uniq(twins);
}

/** The activity that an entry would merge with, unless the athlete has already said. */
export const selectTwinOfEntry = (state, entry, previous) =>
  twinsOf(state, recordsOf(entry, previous).source)[0];

function decisionsOn(source, twins, decisions, isSame) {
  if (twins.length === 0) return decisions[source.id] ? [decisions[source.id]] : [];
  if (isSame) return decideMerged([source, ...twins[0].sources], decisions);
  return decideUnmerged([source, ...twins.flatMap(twin => twin.sources)], decisions).slice(0, 1);
}

/**
 * With `previous`, the entry replaces that source, even if it was deleted while being edited. It
 * merges with its twin only where the athlete said that it `isSame`.
 */
export const saveManualEntry = (entry, previous, { isSame } = {}) =>
  writeFrom(state => {
    const { sourceDecision, mark } = state.records;
    const { source, detail } = recordsOf(entry, previous);
    const decided = decisionsOn(source, twinsOf(state, source), sourceDecision, isSame);
    const put = {
      source: [source],
      sourceDetail: [detail],
      sourceDecision: decided.map(decision => ({ ...decision, deleted: false })),
      mark: previous?.sport === source.sport ? [] : linksDropped([source.id], listOf(mark)),
    };
    return { put };
  });
