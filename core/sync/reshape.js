import { chunk, isEmptyObject, mapValues, omit, pick, pickBy } from 'es-toolkit';
import { RECORD_KINDS } from '../model/index.js';
import { PLAN_PART_KINDS } from './changes.js';

const RECORDS_PER_PIECE = 50;

const filled = (itemsByKind = {}) => pickBy(itemsByKind, items => items.length);

export const touchesRecords = ({ put, remove }) =>
  !isEmptyObject({ ...filled(put), ...filled(remove) });

/** The part of a change for which `keep(kind, id, record?)` holds. */
export const filterChange = ({ put, remove }, keep) => ({
  put: filled(mapValues(put, (items, kind) => items.filter(item => keep(kind, item.id, item)))),
  remove: filled(mapValues(remove, (ids, kind) => ids.filter(id => keep(kind, id)))),
});

/** One change with the effect of several in a row. */
export function mergeChanges(changes) {
  const outcomes = {};
  const settle = (kind, id, record) => (outcomes[kind] ??= new Map()).set(id, record);
  for (const { put, remove } of changes) {
    for (const [kind, ids] of Object.entries(remove)) ids.forEach(id => settle(kind, id, null));
    for (const [kind, records] of Object.entries(put)) {
      records.forEach(record => settle(kind, record.id, record));
    }
  }
  return {
    put: filled(mapValues(outcomes, byId => [...byId.values()].filter(Boolean))),
    remove: filled(mapValues(outcomes, byId => [...byId.keys()].filter(id => !byId.get(id)))),
  };
}

/** A long import in pieces that a weak connection can carry. A re-plan stays in one piece. */
export function splitChange({ put, remove, replan }) {
  const whole = replan ? ['plan', ...PLAN_PART_KINDS] : [];
  const rest = omit(put, whole);
  return [
    { put: pick(put, whole), remove, replan },
    ...RECORD_KINDS.flatMap(kind =>
      chunk(rest[kind] ?? [], RECORDS_PER_PIECE).map(records => ({ put: { [kind]: records } })),
    ),
  ].filter(touchesRecords);
}
