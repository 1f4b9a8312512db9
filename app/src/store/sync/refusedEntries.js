// The server refuses an entry mostly when it is older than the app, and takes it once updated. Until
// then the entry's records stay on this phone as the athlete left them.
import { PLAN_PART_KINDS, filterChange, idsOf } from '@tercet/core';
import { compact, difference, mapValues, uniq } from 'es-toolkit';
import { idsInPlans } from '../records/completed.js';

function idsTouched({ put = {}, remove = {}, replan }, records) {
  const ids = mapValues({ ...put, ...remove }, (_, kind) =>
    idsOf(put[kind]).concat(remove[kind] ?? []),
  );
  for (const kind of replan ? PLAN_PART_KINDS : []) {
    ids[kind] = idsInPlans(records[kind], [replan]).concat(ids[kind] ?? []);
  }
  return mapValues(ids, uniq);
}

export const sparingRefused = (pulled, refusedEntries, records) =>
  refusedEntries.reduce((change, entry) => {
    const touched = mapValues(idsTouched(entry, records), ids => new Set(ids));
    const isReplanned = (kind, record) =>
      PLAN_PART_KINDS.includes(kind) && record && record.planId === entry.replan;
    return filterChange(
      change,
      (kind, id, record) => !touched[kind]?.has(id) && !isReplanned(kind, record),
    );
  }, pulled);

/** The entry with its records as they are now, so that it undoes no later edit. */
async function asItStands(entry, records, db) {
  const change = { put: {}, remove: {}, replan: records.plan[entry.replan]?.id };
  for (const [kind, ids] of Object.entries(idsTouched(entry, records))) {
    change.put[kind] = compact(await Promise.all(ids.map(id => db.readRecord(kind, id))));
    change.remove[kind] = difference(ids, idsOf(change.put[kind]));
  }
  return change;
}

export const requeueRefused =
  () =>
  (_dispatch, getState, { db }) =>
    db.inTurn(async () => {
      for (const entry of await db.outbox.readRefused()) {
        await db.outbox.replace(entry.id, await asItStands(entry, getState().records, db));
      }
    });
