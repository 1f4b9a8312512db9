import { splitChange, touchedBy } from '@tercet/core';
import { v4 as uuid } from 'uuid';

const PUT = 'INSERT OR REPLACE INTO records (kind, id, body) VALUES (?, ?, ?)';
const PUT_FROM_ENTRY = `
  INSERT OR REPLACE INTO records (kind, id, body)
  SELECT kinds.key, record.value ->> '$.id', record.value
  FROM outbox, json_each(change, '$.put') AS kinds, json_each(kinds.value) AS record
  WHERE outbox.id = ?`;
const REMOVE = 'DELETE FROM records WHERE kind = ? AND id = ?';
const STAMP = `INSERT OR REPLACE INTO stamps (kind, id, stamps)
               SELECT ?, value ->> '$.id', value -> '$.stamps' FROM json_each(?)`;
const SET_LOCAL = 'INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)';
const ENQUEUE = 'INSERT INTO outbox (id, size, change) VALUES (?, ?, ?)';
const PUT_IMAGE = `INSERT OR REPLACE INTO images (id, state, purpose, type, base64)
                   VALUES (?, ?, ?, ?, ?)`;
const DROP_OLD_AVATARS = "DELETE FROM images WHERE purpose = 'avatar' AND id IS NOT ?";

const LARGE_ENTRY_SIZE = 1_000_000;
const LARGE_ENTRY_RECORDS = 2000;
const RECORDS_PER_PIECE = 50;

const forEachKind = (itemsByKind, statement) =>
  Object.entries(itemsByKind).flatMap(([kind, items]) => items.map(item => statement(kind, item)));

export const imageStatement = ({ id, purpose, type, base64 }, state) => [
  PUT_IMAGE,
  [id, state, purpose, type, base64],
];

/** All of a change but the rows of the records that it puts, which must follow. */
const leadingStatements = ({ put = {}, remove = {}, stamps = {}, local = {}, image }) => [
  ...forEachKind(remove, (kind, id) => [REMOVE, [kind, id]]),
  ...Object.entries(stamps).map(([kind, stamped]) => [STAMP, [kind, JSON.stringify(stamped)]]),
  ...Object.entries(local).map(([key, value]) => [SET_LOCAL, [key, JSON.stringify(value ?? null)]]),
  ...(image ? [imageStatement(image, 'unsent')] : []),
  ...(put.avatar || remove.avatar ? [[DROP_OLD_AVATARS, [put.avatar?.[0]?.mediaId ?? null]]] : []),
];

export const rowStatements = change => [
  ...leadingStatements(change),
  ...forEachKind(change.put ?? {}, (kind, record) => [
    PUT,
    [kind, record.id, JSON.stringify(record)],
  ]),
];

/** A long import goes in pieces that a weak connection can carry. */
function entriesOf({ put, remove, edited, stamps }) {
  const change = { put, remove, edited, stamps };
  const count = touchedBy(change).length;
  if (!count) return [];
  const whole = JSON.stringify(change);
  const texts =
    whole.length > LARGE_ENTRY_SIZE || count > LARGE_ENTRY_RECORDS
      ? splitChange(change, RECORDS_PER_PIECE).map(piece => JSON.stringify(piece))
      : [whole];
  return texts.map(text => ({ id: uuid(), text }));
}

const enqueue = ({ id, text }) => [ENQUEUE, [id, text.length, text]];

export const entryStatements = change => entriesOf(change).map(enqueue);

/** SQLite takes the records out of their outbox entry, so they are printed and handed over once. */
export const changeStatements = change => [
  ...leadingStatements(change),
  ...entriesOf(change).flatMap(entry => [enqueue(entry), [PUT_FROM_ENTRY, [entry.id]]]),
];
