// A change is `{put: {kind: [records]}, remove: {kind: [ids]}}`, each part optional. An outbox entry
// adds `edited: {kind: [{id, parts}]}`; a pulled page and an offer add `stamps: {kind: [{id, stamps}]}`.
import { chunk, mapValues, pick, pickBy, sortBy } from 'es-toolkit';
import { RECORD_KINDS } from '../model/index.js';

const SECTIONS = ['put', 'remove', 'edited', 'stamps'];

const idOf = item => item.id ?? item;
const filled = itemsByKind => pickBy(itemsByKind, items => items.length);
const sectionsOf = change => pickBy(pick(change, SECTIONS), Boolean);

export const recordKey = (kind, id) => `${kind} ${id}`;

/** `{kind, id}` for each record that a change puts or removes. */
export const touchedBy = ({ put = {}, remove = {} }) =>
  [remove, put].flatMap(itemsByKind =>
    Object.entries(itemsByKind).flatMap(([kind, items]) =>
      items.map(item => ({ kind, id: idOf(item) })),
    ),
  );

export const touchesRecords = ({ put = {}, remove = {} }) =>
  [...Object.values(put), ...Object.values(remove)].some(items => items.length);

/** The part of a change for which `keep(kind, id)` holds. */
export const filterChange = (change, keep) =>
  mapValues(sectionsOf(change), itemsByKind =>
    filled(mapValues(itemsByKind, (items, kind) => items.filter(item => keep(kind, idOf(item))))),
  );

/** All that a change says of each record, by the record's key. */
function byRecord(change) {
  const records = new Map();
  for (const [section, itemsByKind] of Object.entries(sectionsOf(change))) {
    for (const [kind, items] of Object.entries(itemsByKind)) {
      for (const item of items) {
        const key = recordKey(kind, idOf(item));
        records.set(key, { ...records.get(key), kind, [section]: item });
      }
    }
  }
  return records;
}

function changeOf(records, like) {
  const change = mapValues(sectionsOf(like), () => ({}));
  for (const { kind, ...items } of records) {
    for (const [section, item] of Object.entries(items)) (change[section][kind] ??= []).push(item);
  }
  return change;
}

/** One page with the effect of several in a row. */
export const joinPages = pages =>
  changeOf(
    new Map(pages.flatMap(page => [...byRecord(page)])).values(),
    Object.assign({}, ...pages),
  );

/** A change in pieces of `size` records. Removals come last, after all that takes their place. */
export function splitChange(change, size) {
  const records = sortBy(
    [...byRecord(change).values()],
    [record => Number('remove' in record), ({ kind }) => RECORD_KINDS.indexOf(kind)],
  );
  return chunk(records, size).map(piece => changeOf(piece, change));
}
