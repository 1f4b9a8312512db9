// A table is one kind's records by id. Listing the keys of a large object is several times slower
// than filling a new one, so each table remembers the list that it was made from.
import { keyBy, memoize } from 'es-toolkit';

export const listOf = memoize(table => Object.values(table), { cache: new WeakMap() });

export function tableOf(list) {
  const table = keyBy(list, record => record.id);
  listOf.cache.set(table, list);
  return table;
}

export function changedTable(table, put = [], removedIds = []) {
  const putById = new Map(put.map(record => [record.id, record]));
  const removed = new Set(removedIds);
  const kept = listOf(table).filter(({ id }) => !putById.has(id) && !removed.has(id));
  return tableOf(kept.concat([...putById.values()]));
}
