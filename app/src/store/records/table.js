// A table is one kind's records by id. Listing the keys of a large object is several times slower
// than filling a new one, so each table remembers the list that it was made from.
import { keyBy, memoize } from 'es-toolkit';

const idOf = record => record.id;

export const listOf = memoize(table => Object.values(table), { cache: new WeakMap() });

export function tableOf(list) {
  const table = keyBy(list, idOf);
  listOf.cache.set(table, list);
  return table;
}

export function changedTable(table, put = [], removedIds = []) {
  const goneIds = new Set([...put.map(idOf), ...removedIds]);
  const kept = listOf(table).filter(record => !goneIds.has(record.id));
  return tableOf(kept.concat(Object.values(keyBy(put, idOf))));
}
